package main

import (
	"errors"
	"image"
	"image/color"

	"github.com/disintegration/imaging"

	"galbe.fr/server/internal/vision"
)

// channelMargin is how far a channel must exceed the weakest one to count as present.
const channelMargin = 40

// colorClassifier lets a browser flow choose the result through the average colour of its photo.
type colorClassifier struct{}

// hue tells which channels stand out in a colour.
type hue struct{ red, green, blue bool }

func (colorClassifier) Classify(photo image.Image) (vision.Prediction, error) {
	switch findHue(imaging.Resize(photo, 1, 1, imaging.Box).NRGBAAt(0, 0)) {
	case hue{red: true}:
		return newPrediction(vision.Dent, 2, 0.9), nil
	case hue{blue: true}:
		return newPrediction(vision.BrokenGlass, 2, 0.9), nil
	case hue{red: true, green: true}:
		return newPrediction(vision.Dent, 1, 0.3), nil
	case hue{green: true}:
		prediction := newPrediction(vision.Other, 1, 0.2)
		prediction.IsVehicle = false
		return prediction, nil
	case hue{red: true, blue: true}:
		return vision.Prediction{}, errors.New("fake classifier fails on a magenta image")
	default:
		return newPrediction(vision.Scratch, 2, 0.9), nil
	}
}

// findHue keeps the channels that are nearer to the strongest one than to the weakest.
func findHue(average color.NRGBA) hue {
	weakest, strongest := int(min(average.R, average.G, average.B)), int(max(average.R, average.G, average.B))
	threshold := max(weakest+channelMargin, (weakest+strongest)/2)
	return hue{red: int(average.R) > threshold, green: int(average.G) > threshold, blue: int(average.B) > threshold}
}

func newPrediction(damageType vision.DamageType, severity int, confidence float64) vision.Prediction {
	damageTypes := []vision.DamageType{vision.Scratch, vision.Dent, vision.Crack, vision.BrokenGlass, vision.Paint, vision.Other}
	probabilities := make(map[vision.DamageType]float64, len(damageTypes))
	for _, other := range damageTypes {
		probabilities[other] = (1 - confidence) / float64(len(damageTypes)-1)
	}
	probabilities[damageType] = confidence
	return vision.Prediction{
		IsVehicle: true, DamageType: damageType, Severity: severity, Confidence: confidence, TypeProbabilities: probabilities,
		Region: &vision.Region{X0: 0.3, Y0: 0.3, X1: 0.7, Y1: 0.7},
	}
}
