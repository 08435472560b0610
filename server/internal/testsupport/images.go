package testsupport

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

// QuadrantColors are the colours of GenerateImage: top left, top right, bottom left, bottom right.
var QuadrantColors = [4]color.RGBA{{220, 30, 30, 255}, {30, 200, 30, 255}, {30, 30, 220, 255}, {230, 220, 40, 255}}

// GenerateImage returns an image of four QuadrantColors, which reveals any rotation or mirroring.
func GenerateImage(width, height int) *image.RGBA {
	generated := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			generated.SetRGBA(x, y, QuadrantColors[2*(2*y/height)+2*x/width])
		}
	}
	return generated
}

// EncodeJPEG returns source as a JPEG file.
func EncodeJPEG(tb testing.TB, source image.Image) []byte {
	tb.Helper()
	var file bytes.Buffer
	require.NoError(tb, jpeg.Encode(&file, source, &jpeg.Options{Quality: 90}))
	return file.Bytes()
}

// EncodePNG returns source as a PNG file.
func EncodePNG(tb testing.TB, source image.Image) []byte {
	tb.Helper()
	var file bytes.Buffer
	require.NoError(tb, png.Encode(&file, source))
	return file.Bytes()
}

// EncodeEXIF returns a big-endian TIFF block whose only tag is Orientation.
func EncodeEXIF(orientation byte) []byte {
	return []byte{
		'M', 'M', 0, 42, 0, 0, 0, 8, // Header and offset of the first directory.
		0, 1, // Entry count.
		0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, // Orientation, one SHORT.
		0, 0, 0, 0, // No next directory.
	}
}

// InsertAPP1Segment returns jpegFile with a first APP1 segment, the container of EXIF and XMP.
func InsertAPP1Segment(jpegFile []byte, identifier string, payload []byte) []byte {
	const startOfImageLength = 2
	return slices.Concat(jpegFile[:startOfImageLength], encodeSegment(0xE1, append([]byte(identifier), payload...)), jpegFile[startOfImageLength:])
}

// InsertOrientation returns jpegFile with an EXIF orientation.
func InsertOrientation(jpegFile []byte, orientation byte) []byte {
	return InsertAPP1Segment(jpegFile, "Exif\x00\x00", EncodeEXIF(orientation))
}
