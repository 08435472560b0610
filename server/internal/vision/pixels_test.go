package vision

import (
	"image"
	"image/color"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestPackRGBOrdersPixelsByRow(t *testing.T) {
	photo := image.NewNRGBA(image.Rect(0, 0, 2, 2))
	photo.Set(0, 0, color.NRGBA{1, 2, 3, 255})
	photo.Set(1, 0, color.NRGBA{4, 5, 6, 255})
	photo.Set(0, 1, color.NRGBA{7, 8, 9, 255})
	photo.Set(1, 1, color.NRGBA{10, 11, 12, 255})

	assert.Equal(t, []uint8{1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12}, packRGB(photo))
}

func TestPackRGBReadsOnlyTheBoundsOfASubImage(t *testing.T) {
	photo := image.NewRGBA(image.Rect(0, 0, 4, 4))
	photo.Set(2, 3, color.RGBA{10, 20, 30, 255})

	assert.Equal(t, []uint8{10, 20, 30}, packRGB(photo.SubImage(image.Rect(2, 3, 3, 4))))
}

func TestPackRGBConvertsYCbCr(t *testing.T) {
	photo := image.NewYCbCr(image.Rect(0, 0, 1, 1), image.YCbCrSubsampleRatio420)
	photo.Y[0], photo.Cb[0], photo.Cr[0] = 76, 85, 255

	assert.Equal(t, []uint8{254, 0, 0}, packRGB(photo))
}
