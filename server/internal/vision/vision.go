// Package vision recognises car body damage in a photo with an embedded ONNX model.
//
// The model is trained by tools/training and described in docs/recognition.md.
package vision

import "image"

// DamageType is the kind of damage that a photo shows.
type DamageType string

// The damage types that a Classifier reports.
const (
	Scratch     DamageType = "scratch"
	Dent        DamageType = "dent"
	Crack       DamageType = "crack"
	BrokenGlass DamageType = "broken_glass"
	Paint       DamageType = "paint"
	Other       DamageType = "other"
)

// Region is a rectangle in the upright image. Coordinates run from 0 to 1, from the top left corner.
type Region struct {
	X0, Y0, X1, Y1 float64
}

// Prediction is the result of classifying one photo.
type Prediction struct {
	// IsVehicle is false only when the photo is confidently not of a vehicle.
	IsVehicle bool
	// DamageType is the most probable type, even when no damage is visible.
	DamageType DamageType
	// Severity is 1 (minor), 2 (moderate) or 3 (severe).
	Severity int
	// Confidence, from 0 to 1, estimates the probability that the photo shows damage of DamageType.
	// It is low for an undamaged vehicle.
	Confidence float64
	// TypeProbabilities has an entry for every DamageType. The entries sum to 1.
	TypeProbabilities map[DamageType]float64
	// Region is the damaged area, or nil when the model marks nothing.
	Region *Region
}

// Classifier recognises damage in an upright photo.
type Classifier interface {
	Classify(image.Image) (Prediction, error)
}
