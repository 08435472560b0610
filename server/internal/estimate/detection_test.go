package estimate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func TestDetectDamage(t *testing.T) {
	predict := testsupport.NewPrediction
	newDetection := func(damageType vision.DamageType, severity int, confidence float64) *estimate.Detection {
		return &estimate.Detection{Damage: pricing.Damage{Type: damageType, Severity: severity}, Confidence: confidence}
	}
	dentOrBrokenGlass := predict(vision.Dent, 3, 0.6)
	dentOrBrokenGlass.TypeProbabilities[vision.BrokenGlass] = 0.3
	nonVehicle := predict(vision.Dent, 3, 0.9)
	nonVehicle.IsVehicle = false

	for name, testCase := range map[string]struct {
		zone        pricing.Zone
		predictions []vision.Prediction
		expected    *estimate.Detection
	}{
		"no prediction gives no result": {pricing.ZoneWing, nil, nil},
		"the most confident of agreeing photos gives the severity": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Dent, 1, 0.6), predict(vision.Dent, 3, 0.8)},
			newDetection(vision.Dent, 3, 0.8),
		},
		"a clear close-up outweighs two unclear views": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Other, 1, 0.2), predict(vision.Scratch, 2, 0.9), predict(vision.Other, 1, 0.3)},
			newDetection(vision.Scratch, 2, 0.9),
		},
		"two confident photos outweigh one": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Dent, 2, 0.6), predict(vision.Scratch, 1, 0.9), predict(vision.Dent, 3, 0.7)},
			newDetection(vision.Dent, 3, 0.7),
		},
		"glass damage in the glass zone keeps its confidence": {
			pricing.ZoneGlass, []vision.Prediction{predict(vision.Crack, 1, 0.7)}, newDetection(vision.Crack, 1, 0.7),
		},
		"body damage in the glass zone becomes the likelier glass damage": {
			pricing.ZoneGlass, []vision.Prediction{dentOrBrokenGlass}, newDetection(vision.BrokenGlass, 3, 0.3),
		},
		"a non-vehicle has no confidence": {pricing.ZoneWing, []vision.Prediction{nonVehicle}, newDetection(vision.Dent, 3, 0)},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, estimate.DetectDamage(testCase.zone, testCase.predictions))
		})
	}
}
