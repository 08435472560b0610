package estimate

import (
	"github.com/samber/lo"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

// Detection is what the model found on an item.
type Detection struct {
	pricing.Damage

	Confidence float64 `json:"confidence"`
}

// DetectDamage combines the predictions of an item's photos. Each photo votes for a type with its
// confidence, and the most confident photo of the winning type gives the result. It returns nil
// without predictions.
func DetectDamage(zone pricing.Zone, predictions []vision.Prediction) *Detection {
	if len(predictions) == 0 {
		return nil
	}
	detections := make([]Detection, len(predictions))
	votesByType := make(map[vision.DamageType]float64)
	for index, prediction := range predictions {
		detections[index] = interpretPrediction(zone, prediction)
		votesByType[detections[index].Type] += detections[index].Confidence
	}
	return new(lo.MaxBy(detections, func(candidate, best Detection) bool {
		if candidate.Type == best.Type {
			return candidate.Confidence > best.Confidence
		}
		return votesByType[candidate.Type] > votesByType[best.Type]
	}))
}

// interpretPrediction restricts a prediction to the damage that zone can have.
func interpretPrediction(zone pricing.Zone, prediction vision.Prediction) Detection {
	detection := Detection{
		Damage:     pricing.Damage{Type: prediction.DamageType, Severity: prediction.Severity},
		Confidence: prediction.Confidence,
	}
	// A non-vehicle reaches an item only when its classification failed at upload.
	if !prediction.IsVehicle {
		detection.Confidence = 0
	}
	if zone == pricing.ZoneGlass && detection.Type != vision.Crack && detection.Type != vision.BrokenGlass {
		probabilities := prediction.TypeProbabilities
		detection.Type = vision.Crack
		if probabilities[vision.BrokenGlass] > probabilities[vision.Crack] {
			detection.Type = vision.BrokenGlass
		}
		detection.Confidence = min(detection.Confidence, probabilities[detection.Type])
	}
	return detection
}
