package vision

import (
	"image"
	"image/draw"
)

// minimumHalvedSide is the shortest side that halving may leave. It exceeds the network's input
// size, so that halving discards no detail that the network would see.
const minimumHalvedSide = 400

// rgbImage holds pixels row by row, three bytes each.
type rgbImage struct {
	pixels        []uint8
	width, height int
}

// convertToRGB prepares a photo for the network. Transparent pixels become black.
//
// A large photo is halved on the way, because the network's resize takes time in proportion to its input.
func convertToRGB(photo image.Image) rgbImage {
	if size := photo.Bounds().Size(); min(size.X, size.Y)/2 >= minimumHalvedSide {
		return packHalvedRGB(photo)
	}
	return packRGB(photo)
}

func packRGB(photo image.Image) rgbImage {
	width, height := photo.Bounds().Dx(), photo.Bounds().Dy()
	pixels := make([]uint8, 0, width*height*3)
	row := image.NewRGBA(image.Rect(0, 0, width, 1))
	for y := range height {
		copyRows(row, photo, y)
		for source := row.Pix; len(source) >= 4; source = source[4:] {
			pixels = append(pixels, source[0], source[1], source[2])
		}
	}
	return rgbImage{pixels: pixels, width: width, height: height}
}

// packHalvedRGB averages blocks of 2×2 pixels. It drops an odd last row or column.
func packHalvedRGB(photo image.Image) rgbImage {
	width, height := photo.Bounds().Dx()/2, photo.Bounds().Dy()/2
	pixels := make([]uint8, 0, width*height*3)
	rows := image.NewRGBA(image.Rect(0, 0, 2*width, 2))
	for y := range height {
		copyRows(rows, photo, 2*y)
		for x := range width {
			top, bottom := rows.Pix[8*x:][:8], rows.Pix[rows.Stride+8*x:][:8]
			pixels = append(pixels,
				averageValues(top[0], top[4], bottom[0], bottom[4]),
				averageValues(top[1], top[5], bottom[1], bottom[5]),
				averageValues(top[2], top[6], bottom[2], bottom[6]),
			)
		}
	}
	return rgbImage{pixels: pixels, width: width, height: height}
}

// copyRows fills rows from the photo, starting at firstRow. draw.Draw has fast conversions to RGBA only.
func copyRows(rows *image.RGBA, photo image.Image, firstRow int) {
	draw.Draw(rows, rows.Rect, photo, photo.Bounds().Min.Add(image.Pt(0, firstRow)), draw.Src)
}

func averageValues(a, b, c, d uint8) uint8 {
	return uint8((uint(a) + uint(b) + uint(c) + uint(d) + 2) / 4)
}
