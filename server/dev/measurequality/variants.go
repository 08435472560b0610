package main

import (
	"bytes"
	"image"
	"image/color"
	"image/jpeg"
	"math"

	"github.com/disintegration/imaging"
)

const (
	uploadSidePixels = 1600
	jpegQuality      = 85
	// shakeAngleStep is in radians, and spreads the directions of consecutive photos evenly.
	shakeAngleStep = 2.4
)

// variant is a synthetic degradation. Its lengths are percentages of the photo's long side.
type variant struct {
	name  string
	apply func(source image.Image, photoIndex int) image.Image
}

var variants = []variant{
	{"unchanged", func(source image.Image, _ int) image.Image { return source }},
	{"enlarged to 1600 px", func(source image.Image, _ int) image.Image { return enlargeImage(source) }},
	{"defocus 0.25%", func(source image.Image, _ int) image.Image { return defocusImage(source, 0.25) }},
	{"defocus 0.5%", func(source image.Image, _ int) image.Image { return defocusImage(source, 0.5) }},
	{"defocus 0.5%, enlarged", func(source image.Image, _ int) image.Image { return enlargeImage(defocusImage(source, 0.5)) }},
	{"defocus 1%", func(source image.Image, _ int) image.Image { return defocusImage(source, 1) }},
	{"shake 1%", newShake(1, 0)},
	{"shake 2%", newShake(2, 0)},
	{"shake 3%", newShake(3, 0)},
	{"shake 3%, curved", newShake(3, math.Pi/3)},
	{"shake 5%", newShake(5, 0)},
	{"levels x 0.5", func(source image.Image, _ int) image.Image { return darkenImage(source, 0.5) }},
	{"levels x 0.2", func(source image.Image, _ int) image.Image { return darkenImage(source, 0.2) }},
	{"levels x 0.2, enlarged", func(source image.Image, _ int) image.Image { return enlargeImage(darkenImage(source, 0.2)) }},
}

func convertToPixels(source image.Image, percent float64) float64 {
	return float64(max(source.Bounds().Dx(), source.Bounds().Dy())) * percent / 100
}

func enlargeImage(source image.Image) image.Image {
	scale := uploadSidePixels / convertToPixels(source, 100)
	return imaging.Resize(source, int(math.Round(float64(source.Bounds().Dx())*scale)), 0, imaging.Linear)
}

func defocusImage(source image.Image, sigmaPercent float64) image.Image {
	return imaging.Blur(source, convertToPixels(source, sigmaPercent))
}

// newShake averages frames a pixel apart, along an arc that turns by turnAngle radians.
func newShake(lengthPercent, turnAngle float64) func(image.Image, int) image.Image {
	return func(source image.Image, photoIndex int) image.Image {
		lengthPixels := max(1, int(math.Round(convertToPixels(source, lengthPercent))))
		window := source.Bounds().Inset(lengthPixels)
		still, average := imaging.Clone(source), imaging.Crop(source, window)
		sums := make([]int, len(average.Pix))
		var x, y float64
		for frame := range lengthPixels {
			for index, level := range imaging.Crop(still, window.Add(image.Pt(int(math.Round(x)), int(math.Round(y))))).Pix {
				sums[index] += int(level)
			}
			sin, cos := math.Sincos(float64(photoIndex)*shakeAngleStep + turnAngle*float64(frame)/float64(lengthPixels))
			x, y = x+cos, y+sin
		}
		for index, sum := range sums {
			average.Pix[index] = uint8(sum / lengthPixels)
		}
		return average
	}
}

func darkenImage(source image.Image, factor float64) image.Image {
	scale := func(level uint8) uint8 { return uint8(float64(level) * factor) }
	return imaging.AdjustFunc(source, func(pixel color.NRGBA) color.NRGBA {
		return color.NRGBA{R: scale(pixel.R), G: scale(pixel.G), B: scale(pixel.B), A: pixel.A}
	})
}

// recompressImage adds the artefacts of a phone's JPEG encoder.
func recompressImage(source image.Image) (image.Image, error) {
	var buffer bytes.Buffer
	if err := imaging.Encode(&buffer, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, err
	}
	return jpeg.Decode(&buffer)
}
