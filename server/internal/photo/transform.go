package photo

import (
	"image"
	"image/draw"
	"math"

	"github.com/disintegration/imaging"
)

var (
	photoFilter     = imaging.CatmullRom
	thumbnailFilter = imaging.Box
)

// reduceImage scales source down so that its long side is at most maxSide. It never enlarges.
func reduceImage(source image.Image, maxSide int, filter imaging.ResampleFilter) image.Image {
	size := source.Bounds().Size()
	longSide := max(size.X, size.Y)
	if longSide <= maxSide {
		return source
	}
	scaleSide := func(side int) int {
		return max(1, int(math.Round(float64(side*maxSide)/float64(longSide))))
	}
	return imaging.Resize(convertCMYK(source), scaleSide(size.X), scaleSide(size.Y), filter)
}

// convertCMYK overwrites a CMYK image with its RGBA form. Package imaging would allocate for each CMYK
// pixel, and a copy would double the memory.
func convertCMYK(source image.Image) image.Image {
	cmyk, isCMYK := source.(*image.CMYK)
	if !isCMYK {
		return source
	}
	converted := &image.RGBA{Pix: cmyk.Pix, Stride: cmyk.Stride, Rect: cmyk.Rect}
	draw.Draw(converted, cmyk.Rect, cmyk, cmyk.Rect.Min, draw.Src)
	return converted
}

// flattenImage composes source over white. The result is an *image.YCbCr or an *image.RGBA, the
// colour types that the JPEG encoder reads without a conversion per pixel.
func flattenImage(source image.Image) image.Image {
	switch typed := source.(type) {
	case *image.YCbCr:
		return typed
	case *image.NRGBA:
		if typed.Opaque() {
			return (*image.RGBA)(typed)
		}
	}
	bounds := source.Bounds()
	flattened := image.NewRGBA(bounds)
	draw.Draw(flattened, bounds, image.White, image.Point{}, draw.Src)
	draw.Draw(flattened, bounds, source, bounds.Min, draw.Over)
	return flattened
}
