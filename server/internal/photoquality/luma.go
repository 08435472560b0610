package photoquality

import (
	"image"
	"image/color"
	"math"
)

// analysisSidePixels makes blur relative to the frame, whatever the photo's resolution.
const analysisSidePixels = 400

const tileSidePixels = 24

// JPEG's luma weights, in 256ths.
const redWeight, greenWeight, blueWeight = 77, 150, 29

// lumaPlane holds levels from 0 to 255, row by row.
type lumaPlane struct {
	levels        []float32
	width, height int
}

// listTiles returns the index of the top left pixel of each tile. Every tile is at least
// coarseStepPixels from the borders.
func (p lumaPlane) listTiles() (tiles []int) {
	for top := coarseStepPixels; top+tileSidePixels+coarseStepPixels <= p.height; top += tileSidePixels {
		for left := coarseStepPixels; left+tileSidePixels+coarseStepPixels <= p.width; left += tileSidePixels {
			tiles = append(tiles, top*p.width+left)
		}
	}
	return tiles
}

// reduceToLuma averages square blocks of source, so that its long side is near analysisSidePixels.
func reduceToLuma(source image.Image) lumaPlane {
	bounds := source.Bounds()
	blockSide := max(1, int(math.Round(float64(max(bounds.Dx(), bounds.Dy()))/analysisSidePixels)))
	plane := lumaPlane{width: bounds.Dx() / blockSide, height: bounds.Dy() / blockSide}
	plane.levels = make([]float32, plane.width*plane.height)
	row, weight := make([]uint8, bounds.Dx()), 1/float32(blockSide*blockSide)
	for y := range plane.height * blockSide {
		readLumaRow(source, bounds.Min.Y+y, row)
		levels := plane.levels[y/blockSide*plane.width:]
		for x := range plane.width {
			sum := 0
			for _, level := range row[x*blockSide : (x+1)*blockSide] {
				sum += int(level)
			}
			levels[x] += float32(sum) * weight
		}
	}
	return plane
}

// readLumaRow reads the pixels of the two types that photo.Source decodes to without an interface call.
func readLumaRow(source image.Image, y int, row []uint8) {
	left := source.Bounds().Min.X
	switch typed := source.(type) {
	case *image.YCbCr:
		copy(row, typed.Y[typed.YOffset(left, y):])
	case *image.RGBA:
		pixels := typed.Pix[typed.PixOffset(left, y):]
		for x := range row {
			pixel := pixels[4*x : 4*x+3]
			row[x] = uint8((redWeight*uint(pixel[0]) + greenWeight*uint(pixel[1]) + blueWeight*uint(pixel[2])) >> 8)
		}
	default:
		for x := range row {
			row[x] = color.GrayModel.Convert(source.At(left+x, y)).(color.Gray).Y
		}
	}
}
