package vision

import (
	"image"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testGridSide = 20

// createHeatMap returns a grid without damage, except for the given logit in each rectangle of cells.
func createHeatMap(patches map[image.Rectangle]float32) heatMap {
	logits := slices.Repeat([]float32{-6}, testGridSide*testGridSide)
	for cells, logit := range patches {
		for y := cells.Min.Y; y < cells.Max.Y; y++ {
			for x := cells.Min.X; x < cells.Max.X; x++ {
				logits[y*testGridSide+x] = logit
			}
		}
	}
	return newHeatMap(logits)
}

func assertRegion(t *testing.T, expected Region, actual *Region) {
	t.Helper()
	require.NotNil(t, actual)
	assert.InDeltaSlice(t,
		[]float64{expected.X0, expected.Y0, expected.X1, expected.Y1},
		[]float64{actual.X0, actual.Y0, actual.X1, actual.Y1}, 1e-3)
}

func TestFindRegionCoversAUniformPatch(t *testing.T) {
	actual := createHeatMap(map[image.Rectangle]float32{image.Rect(2, 10, 8, 14): 4}).findRegion()

	assertRegion(t, Region{X0: 0.1, Y0: 0.5, X1: 0.4, Y1: 0.7}, actual)
}

func TestFindRegionMarksNothingForAWeakResponse(t *testing.T) {
	assert.Nil(t, createHeatMap(map[image.Rectangle]float32{image.Rect(2, 10, 8, 14): 0}).findRegion())
}

func TestFindRegionIgnoresAWeakerSeparatePatch(t *testing.T) {
	actual := createHeatMap(map[image.Rectangle]float32{
		image.Rect(2, 2, 8, 8):     4,
		image.Rect(14, 14, 18, 18): 5,
	}).findRegion()

	assertRegion(t, Region{X0: 0.7, Y0: 0.7, X1: 0.9, Y1: 0.9}, actual)
}

func TestFindRegionIsCentredOnTheStrongestCells(t *testing.T) {
	actual := createHeatMap(map[image.Rectangle]float32{
		image.Rect(6, 8, 10, 12):  3,
		image.Rect(10, 8, 12, 12): 9,
	}).findRegion()

	assertRegion(t, Region{X0: 0.4, Y0: 0.4, X1: 0.7, Y1: 0.6}, actual)
}

func TestFindRegionEnlargesASingleCell(t *testing.T) {
	actual := createHeatMap(map[image.Rectangle]float32{image.Rect(10, 10, 11, 11): 4}).findRegion()

	assertRegion(t, Region{X0: 0.485, Y0: 0.485, X1: 0.565, Y1: 0.565}, actual)
}

func TestFindRegionStaysInsideThePhoto(t *testing.T) {
	actual := createHeatMap(map[image.Rectangle]float32{image.Rect(19, 0, 20, 1): 4}).findRegion()

	assertRegion(t, Region{X0: 0.95, Y0: 0, X1: 1, Y1: 0.05}, actual)
}
