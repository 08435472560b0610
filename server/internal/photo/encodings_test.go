package photo_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"slices"
	"testing"

	"github.com/gen2brain/h265/heic"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/testsupport"
)

var jpegEncodings = map[string]testsupport.JPEGEncoding{
	"progressive":      {IsProgressive: true},
	"CMYK":             {IsCMYK: true},
	"progressive CMYK": {IsProgressive: true, IsCMYK: true},
}

func TestJPEGEncodingKeepsItsColors(t *testing.T) {
	for name, encoding := range jpegEncodings {
		t.Run(name, func(t *testing.T) {
			actual := requireDecoded(t, testsupport.GenerateJPEG(2048, 1024, encoding))

			assert.Equal(t, image.Pt(1600, 800), actual.Bounds().Size())
			assert.Equal(t, [4]int{0, 1, 2, 3}, listQuadrants(actual))
		})
	}
}

func TestCostlyEncodingIsRefusedBelow64Megapixels(t *testing.T) {
	const side = 6000
	encodePNG := func(bitDepth, interlace byte) []byte {
		size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, side), side)
		return append([]byte("\x89PNG\r\n\x1a\n"), encodePNGChunk("IHDR", append(size, bitDepth, 6, 0, 0, interlace))...)
	}
	progressive := testsupport.GenerateJPEG(side, side, jpegEncodings["progressive"])
	baselineThumbnail := testsupport.GenerateJPEG(16, 16, testsupport.JPEGEncoding{})
	for name, content := range map[string][]byte{
		"progressive JPEG":                           progressive,
		"progressive JPEG with stray bytes":          slices.Concat(progressive[:2], []byte{0xFF, 0x00, 0x12, 0xFF, 0xD0, 0xFF}, progressive[2:]),
		"progressive JPEG with a baseline thumbnail": testsupport.InsertAPP1Segment(progressive, "Exif\x00\x00", baselineThumbnail),
		"CMYK JPEG":      testsupport.GenerateJPEG(side, side, jpegEncodings["CMYK"]),
		"16-bit PNG":     encodePNG(16, 0),
		"interlaced PNG": encodePNG(8, 1),
	} {
		t.Run(name, func(t *testing.T) {
			_, err := photo.Inspect(bytes.NewReader(content))

			assert.ErrorContains(t, err, string(problem.MediaTooLarge))
		})
	}
}

func FuzzFileIsDecodedOrRefused(f *testing.F) {
	source := testsupport.GenerateImage(32, 32)
	var heicFile bytes.Buffer
	require.NoError(f, heic.Encode(&heicFile, source, heic.EncodeOptions{}))
	f.Add(heicFile.Bytes())
	f.Add(testsupport.InsertOrientation(testsupport.EncodeJPEG(f, source), 6))
	f.Add(testsupport.EncodePNG(f, source))
	f.Add(testsupport.GenerateJPEG(32, 32, jpegEncodings["progressive CMYK"]))
	f.Fuzz(func(t *testing.T, content []byte) {
		inspected, err := photo.Inspect(bytes.NewReader(content))
		// Large images would only slow the fuzzer down.
		if err == nil && inspected.PixelCount <= 1<<16 {
			_, err = inspected.Decode()
		}
		assert.True(t, err == nil || problem.HasCode(err, problem.MediaUnsupported) || problem.HasCode(err, problem.MediaTooLarge), err)
	})
}
