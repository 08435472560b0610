package vision

import (
	"image"
	"image/draw"
)

// packRGB returns the photo's pixels row by row, three bytes each. Transparent pixels become black.
func packRGB(photo image.Image) []uint8 {
	bounds := photo.Bounds()
	width := bounds.Dx()
	packed := make([]uint8, 0, width*bounds.Dy()*3)
	// draw.Draw has fast conversions to RGBA only. A single reused row stays in the CPU cache.
	row := image.NewRGBA(image.Rect(0, 0, width, 1))
	for y := bounds.Min.Y; y < bounds.Max.Y; y++ {
		draw.Draw(row, row.Rect, photo, image.Pt(bounds.Min.X, y), draw.Src)
		for pixels := row.Pix; len(pixels) >= 4; pixels = pixels[4:] {
			packed = append(packed, pixels[0], pixels[1], pixels[2])
		}
	}
	return packed
}
