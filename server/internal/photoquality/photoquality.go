// Package photoquality finds the photos that are too blurred or too dark to show damage.
//
// docs/api.md gives the method by which the thresholds were set, and the resulting error rates.
package photoquality

import (
	"image"
	"slices"
)

// Issue is a value of the contract's QualityIssue.
type Issue string

// The issues.
const (
	Blurred Issue = "blurred"
	Dark    Issue = "dark"
)

const (
	minimumSharpness  = 0.14
	minimumBrightness = 60

	brightnessSamplesPerSide = 96
	brightnessPercentile     = 99
)

// Measurement holds the scores of a photo.
type Measurement struct {
	// Sharpness is the ratio of fine to coarse detail in the sharpest area. It is 1 without any edge.
	Sharpness float64
	// IsShaken reports blur along one direction.
	IsShaken bool
	// Brightness is the level of the highlights, from 0 to 255.
	Brightness int
}

// MeasureImage scores an opaque image.
func MeasureImage(source image.Image) Measurement {
	plane := reduceToLuma(source)
	return Measurement{Sharpness: measureSharpness(plane), IsShaken: isShaken(plane), Brightness: measureBrightness(source)}
}

// ListIssues returns the thresholds that the photo misses.
func (m Measurement) ListIssues() []Issue {
	var issues []Issue
	if m.Sharpness < minimumSharpness || m.IsShaken {
		issues = append(issues, Blurred)
	}
	if m.Brightness < minimumBrightness {
		issues = append(issues, Dark)
	}
	return issues
}

// measureBrightness reads highlights, which a well-lit black car has too, and the strongest channel,
// since deep blue or red paint has little luma.
func measureBrightness(source image.Image) int {
	const side = brightnessSamplesPerSide
	bounds := source.Bounds()
	levels := make([]int, 0, side*side)
	for row := range side {
		for column := range side {
			red, green, blue, _ := source.At(bounds.Min.X+column*bounds.Dx()/side, bounds.Min.Y+row*bounds.Dy()/side).RGBA()
			levels = append(levels, int(max(red, green, blue)>>8))
		}
	}
	slices.Sort(levels)
	return levels[len(levels)*brightnessPercentile/100]
}
