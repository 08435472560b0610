package photoquality_test

import (
	"bytes"
	"image"
	"image/color"
	"math"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/photoquality"
	"galbe.fr/server/internal/testsupport"
)

const width, height = 1600, 1200

func drawImage(getLevel func(x, y int) float64) *image.RGBA {
	drawn := image.NewRGBA(image.Rect(0, 0, width, height))
	for y := range height {
		for x := range width {
			level := uint8(getLevel(x, y))
			drawn.SetRGBA(x, y, color.RGBA{level, level, level, 255})
		}
	}
	return drawn
}

// drawChecks draws squares of two levels, which have edges in every direction.
func drawChecks(low, high float64) *image.RGBA {
	return drawImage(func(x, y int) float64 { return lo.Ternary((x/100+y/100)%2 == 0, low, high) })
}

// drawPanel draws soft reflections between two levels, crossed by one short and sharp scratch.
func drawPanel(low, high, scratchLevel float64) *image.RGBA {
	return drawImage(func(x, y int) float64 {
		if x > 650 && x < 950 && math.Abs(float64(y)-400-float64(x)/4) < 3 {
			return scratchLevel
		}
		return low + (high-low)*(1+math.Tanh(4*math.Sin(float64(x+2*y)/200)))/2
	})
}

// drawDiscs draws discs as a camera records them while it moves lengthPixels at angle, in radians.
func drawDiscs(lengthPixels, angle float64) *image.RGBA {
	const spacing, radius, frameCount = 130, 40, 24
	sin, cos := math.Sincos(angle)
	var cell [spacing][spacing]float64
	for frame := range frameCount {
		distance := lengthPixels * float64(frame) / frameCount
		for y := -radius; y <= radius; y++ {
			for x := -radius; x <= radius; x++ {
				if x*x+y*y < radius*radius {
					cell[(spacing+y+int(distance*sin))%spacing][(spacing+x+int(distance*cos))%spacing] += 150.0 / frameCount
				}
			}
		}
	}
	return drawImage(func(x, y int) float64 { return 50 + cell[y%spacing][x%spacing] })
}

func listIssues(source image.Image) []photoquality.Issue {
	return photoquality.MeasureImage(source).ListIssues()
}

func TestUsablePhotoHasNoIssue(t *testing.T) {
	for name, source := range map[string]image.Image{
		"sharp edges":                               drawChecks(40, 200),
		"sharp round edges":                         drawDiscs(0, 0),
		"sharp edges of low contrast":               drawChecks(110, 130),
		"a scratch on a smooth panel":               drawPanel(100, 220, 250),
		"a scratch on black paint with reflections": drawPanel(8, 90, 140),
		"a black car against a small bright sky":    drawImage(func(_, y int) float64 { return lo.Ternary(y < height/20, 230.0, 12) }),
		"a flat colour":                             imaging.New(width, height, color.RGBA{200, 30, 30, 255}),
		"deep blue paint":                           imaging.New(width, height, color.RGBA{0, 0, 120, 255}),
		"one pixel":                                 imaging.New(1, 1, color.White),
		"one row":                                   imaging.New(width, 1, color.White),
	} {
		t.Run(name, func(t *testing.T) { assert.Empty(t, listIssues(source)) })
	}
}

func TestDefocusedPhotoIsBlurred(t *testing.T) {
	assert.Equal(t, []photoquality.Issue{photoquality.Blurred}, listIssues(imaging.Blur(drawChecks(40, 200), 10)))
}

func TestBlurAlongOneAxisIsFound(t *testing.T) {
	smeared := imaging.Resize(imaging.Resize(drawChecks(40, 200), width/20, height, imaging.Box), width, height, imaging.Gaussian)

	assert.Equal(t, []photoquality.Issue{photoquality.Blurred}, listIssues(smeared))
}

func TestCameraShakeIsFoundAtAnyAngle(t *testing.T) {
	for _, degrees := range []float64{0, 22, 67, 110, 158} {
		assert.Equal(t, []photoquality.Issue{photoquality.Blurred}, listIssues(drawDiscs(0.03*width, degrees*math.Pi/180)), degrees)
	}
}

func TestUnderexposedPhotoIsDark(t *testing.T) {
	assert.Equal(t, []photoquality.Issue{photoquality.Dark}, listIssues(drawChecks(5, 40)))
}

func BenchmarkMeasureImage(b *testing.B) {
	rgba := drawChecks(40, 200)
	decoded, _, err := image.Decode(bytes.NewReader(testsupport.EncodeJPEG(b, rgba)))
	require.NoError(b, err)
	for name, source := range map[string]image.Image{"YCbCr": decoded, "RGBA": rgba, "shaken": drawDiscs(0.03*width, 1)} {
		b.Run(name, func(b *testing.B) {
			for b.Loop() {
				photoquality.MeasureImage(source)
			}
		})
	}
}
