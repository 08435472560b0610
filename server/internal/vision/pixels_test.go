package vision

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestConvertToRGBOrdersPixelsByRow(t *testing.T) {
	photo := image.NewNRGBA(image.Rect(0, 0, 2, 2))
	photo.Set(0, 0, color.NRGBA{1, 2, 3, 255})
	photo.Set(1, 0, color.NRGBA{4, 5, 6, 255})
	photo.Set(0, 1, color.NRGBA{7, 8, 9, 255})
	photo.Set(1, 1, color.NRGBA{10, 11, 12, 255})

	assert.Equal(t, []uint8{1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12}, convertToRGB(photo).pixels)
}

func TestConvertToRGBReadsOnlyTheBoundsOfASubImage(t *testing.T) {
	photo := image.NewRGBA(image.Rect(0, 0, 4, 4))
	photo.Set(2, 3, color.RGBA{10, 20, 30, 255})

	assert.Equal(t, []uint8{10, 20, 30}, convertToRGB(photo.SubImage(image.Rect(2, 3, 3, 4))).pixels)
}

func TestConvertToRGBConvertsYCbCr(t *testing.T) {
	photo := image.NewYCbCr(image.Rect(0, 0, 1, 1), image.YCbCrSubsampleRatio420)
	photo.Y[0], photo.Cb[0], photo.Cr[0] = 76, 85, 255

	assert.Equal(t, []uint8{254, 0, 0}, convertToRGB(photo).pixels)
}

func TestConvertToRGBHalvesOnlyLargePhotos(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{
		{1600, 1200}: {800, 600},
		{801, 1001}:  {400, 500},
		{1600, 799}:  {1600, 799},
	} {
		t.Run(size.String(), func(t *testing.T) {
			actual := convertToRGB(image.NewRGBA(image.Rectangle{Max: size}))

			assert.Equal(t, expected, image.Pt(actual.width, actual.height))
			assert.Len(t, actual.pixels, expected.X*expected.Y*3)
		})
	}
}

func TestConvertToRGBAveragesBlocksWhenHalving(t *testing.T) {
	photo := image.NewRGBA(image.Rect(0, 0, 800, 800))
	photo.Set(798, 798, color.RGBA{40, 0, 255, 255})
	photo.Set(799, 798, color.RGBA{80, 0, 255, 255})
	photo.Set(798, 799, color.RGBA{120, 0, 255, 255})
	photo.Set(799, 799, color.RGBA{160, 8, 255, 255})

	pixels := convertToRGB(photo).pixels

	assert.Equal(t, []uint8{100, 2, 255}, pixels[len(pixels)-3:])
}
