package photo_test

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"slices"
	"testing"

	"github.com/gen2brain/h265/heic"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/testsupport"
)

// pngHeaderLength covers the signature and the IHDR chunk.
const pngHeaderLength = 33

func decodeFile(content []byte) (image.Image, error) {
	source, err := photo.Inspect(bytes.NewReader(content))
	if err != nil {
		return nil, err
	}
	return source.Decode()
}

func requireDecoded(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := decodeFile(content)
	require.NoError(t, err)
	return decoded
}

func encodeHEIC(t *testing.T, source image.Image, exif []byte) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, heic.Encode(&file, source, heic.EncodeOptions{Exif: exif}))
	return file.Bytes()
}

func encodePNGChunk(chunkType string, data []byte) []byte {
	content := append([]byte(chunkType), data...)
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), content...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(content))
}

// encodePNGHeader returns a greyscale PNG that declares a size and has no pixel data.
func encodePNGHeader(width, height uint32) []byte {
	size := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, width), height)
	return append([]byte("\x89PNG\r\n\x1a\n"), encodePNGChunk("IHDR", append(size, 8, 0, 0, 0, 0))...)
}

// listQuadrants returns, for each quadrant of actual, the index of its nearest QuadrantColors entry.
func listQuadrants(actual image.Image) [4]int {
	var palette color.Palette
	for _, quadrantColor := range testsupport.QuadrantColors {
		palette = append(palette, quadrantColor)
	}
	size := actual.Bounds().Size()
	var indexes [4]int
	for quadrant := range indexes {
		indexes[quadrant] = palette.Index(actual.At(size.X*(1+2*(quadrant%2))/4, size.Y*(1+2*(quadrant/2))/4))
	}
	return indexes
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	stored := testsupport.EncodeJPEG(t, testsupport.GenerateImage(60, 40))
	for orientation, expected := range map[byte][4]int{
		0: {0, 1, 2, 3}, 1: {0, 1, 2, 3}, 2: {1, 0, 3, 2}, 3: {3, 2, 1, 0}, 4: {2, 3, 0, 1},
		5: {0, 2, 1, 3}, 6: {2, 0, 3, 1}, 7: {3, 1, 2, 0}, 8: {1, 3, 0, 2}, 9: {0, 1, 2, 3},
	} {
		t.Run(fmt.Sprintf("orientation %d", orientation), func(t *testing.T) {
			assert.Equal(t, expected, listQuadrants(requireDecoded(t, testsupport.InsertOrientation(stored, orientation))))
		})
	}
}

func TestOrientationIsFoundAfterAnXMPSegment(t *testing.T) {
	rotated := testsupport.InsertOrientation(testsupport.EncodeJPEG(t, testsupport.GenerateImage(60, 40)), 6)
	file := testsupport.InsertAPP1Segment(rotated, "http://ns.adobe.com/xap/1.0/\x00", []byte("<x:xmpmeta/>"))

	assert.Equal(t, image.Pt(40, 60), requireDecoded(t, file).Bounds().Size())
}

func TestPNGOrientationIsApplied(t *testing.T) {
	stored := testsupport.EncodePNG(t, testsupport.GenerateImage(60, 40))
	file := slices.Concat(stored[:pngHeaderLength], encodePNGChunk("eXIf", testsupport.EncodeEXIF(6)), stored[pngHeaderLength:])

	assert.Equal(t, image.Pt(40, 60), requireDecoded(t, file).Bounds().Size())
}

func TestHEICIgnoresEXIFOrientation(t *testing.T) {
	file := encodeHEIC(t, testsupport.GenerateImage(96, 64), testsupport.EncodeEXIF(6))

	assert.Equal(t, [4]int{0, 1, 2, 3}, listQuadrants(requireDecoded(t, file)))
}

func TestDamagedEXIFIsIgnored(t *testing.T) {
	stored := testsupport.EncodeJPEG(t, testsupport.GenerateImage(60, 40))
	file := testsupport.InsertAPP1Segment(stored, "Exif\x00\x00", testsupport.EncodeEXIF(6)[:11])

	assert.Equal(t, image.Pt(60, 40), requireDecoded(t, file).Bounds().Size())
}

func TestLongSideIsAtMost1600Pixels(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{
		{1800, 1200}: {1600, 1067},
		{900, 2000}:  {720, 1600},
		{150, 103}:   {150, 103},
		{5000, 1}:    {1600, 1},
	} {
		file := testsupport.EncodeJPEG(t, image.NewGray(image.Rectangle{Max: size}))
		assert.Equal(t, expected, requireDecoded(t, file).Bounds().Size())
	}
}

func TestTransparencyBecomesWhite(t *testing.T) {
	decoded := requireDecoded(t, testsupport.EncodePNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, color.RGBA{255, 255, 255, 255}, decoded.At(4, 4))
}

func TestPNGColorModelsKeepTheirColor(t *testing.T) {
	bounds, grey := image.Rect(0, 0, 8, 8), color.RGBA{90, 90, 90, 255}
	for name, source := range map[string]draw.Image{
		"greyscale": image.NewGray(bounds),
		"16 bits":   image.NewNRGBA64(bounds),
		"palette":   image.NewPaletted(bounds, color.Palette{color.Black, grey}),
	} {
		t.Run(name, func(t *testing.T) {
			draw.Draw(source, bounds, image.NewUniform(grey), image.Point{}, draw.Src)

			assert.Equal(t, grey, requireDecoded(t, testsupport.EncodePNG(t, source)).At(4, 4))
		})
	}
}

func TestUnusableFilesAreRefused(t *testing.T) {
	source := testsupport.GenerateImage(256, 256)
	truncate := func(file []byte) []byte { return file[:len(file)*3/4] }
	for name, testCase := range map[string]struct {
		content  []byte
		expected problem.Code
	}{
		"empty":                {nil, problem.MediaUnsupported},
		"text":                 {[]byte("not a photo"), problem.MediaUnsupported},
		"GIF":                  {[]byte("GIF89a\x01\x00\x01\x00\x00\x00\x00;"), problem.MediaUnsupported},
		"truncated JPEG":       {truncate(testsupport.EncodeJPEG(t, source)), problem.MediaUnsupported},
		"truncated PNG":        {truncate(testsupport.EncodePNG(t, source)), problem.MediaUnsupported},
		"truncated HEIC":       {truncate(encodeHEIC(t, source, nil)), problem.MediaUnsupported},
		"over 64 megapixels":   {encodePNGHeader(8001, 8000), problem.MediaTooLarge},
		"over 65535 px a side": {encodePNGHeader(65536, 1), problem.MediaTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := decodeFile(testCase.content)

			assert.ErrorContains(t, err, string(testCase.expected))
		})
	}
}

func TestExactly64MegapixelsAreAccepted(t *testing.T) {
	source, err := photo.Inspect(bytes.NewReader(encodePNGHeader(8000, 8000)))

	require.NoError(t, err)
	assert.EqualValues(t, photo.MaxPixelCount, source.PixelCount)
}
