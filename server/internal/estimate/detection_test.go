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
		"a confident close-up beats vague views whose confidences add up to more": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Other, 1, 0.45), predict(vision.Dent, 2, 0.6), predict(vision.Other, 1, 0.45)},
			newDetection(vision.Dent, 2, 0.6),
		},
		"two confident photos outweigh one, which lowers their confidence": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Dent, 2, 0.5), predict(vision.Scratch, 1, 0.75), predict(vision.Dent, 3, 0.75)},
			newDetection(vision.Dent, 3, 0.75*1.25/2),
		},
		"two photos that disagree confidently leave the item unsure": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Dent, 2, 0.9), predict(vision.Scratch, 1, 0.9)},
			newDetection(vision.Dent, 2, 0.45),
		},
		"unsure photos of an undamaged car do not add up to a confident result": {
			pricing.ZoneWing,
			[]vision.Prediction{predict(vision.Scratch, 1, 0.3), predict(vision.Scratch, 1, 0.4), predict(vision.Scratch, 1, 0.35)},
			newDetection(vision.Scratch, 1, 0.4),
		},
		"a crack and broken glass agree in the glass zone": {
			pricing.ZoneGlass,
			[]vision.Prediction{predict(vision.Crack, 2, 0.7), predict(vision.BrokenGlass, 3, 0.8)},
			newDetection(vision.BrokenGlass, 3, 0.8),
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
