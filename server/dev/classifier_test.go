package main

import (
	"image/color"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/vision"
)

func classifyColor(red, green, blue uint8) (vision.Prediction, error) {
	return colorClassifier{}.Classify(imaging.New(8, 8, color.NRGBA{red, green, blue, 255}))
}

func TestColorSelectsTheDamage(t *testing.T) {
	for channels, expected := range map[[3]uint8]vision.Prediction{
		{200, 60, 50}:   newPrediction(vision.Dent, 2, 0.9),
		{40, 90, 220}:   newPrediction(vision.BrokenGlass, 2, 0.9),
		{240, 210, 40}:  newPrediction(vision.Dent, 1, 0.3),
		{140, 150, 160}: newPrediction(vision.Scratch, 2, 0.9),
	} {
		actual, err := classifyColor(channels[0], channels[1], channels[2])
		require.NoError(t, err)
		assert.Equal(t, expected, actual, "colour %v", channels)
	}
}

func TestGreenIsNotAVehicle(t *testing.T) {
	actual, err := classifyColor(40, 170, 70)

	require.NoError(t, err)
	assert.False(t, actual.IsVehicle)
}

func TestMagentaFails(t *testing.T) {
	_, err := classifyColor(220, 40, 200)

	assert.Error(t, err)
}
