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

// DetectDamage combines the predictions of an item's photos, or returns nil without any. Each photo
// votes for a type with its confidence, and unsure photos abstain when another is confident. The most
// confident photo of the winning type gives the result, whose confidence is never above that photo's.
func DetectDamage(zone pricing.Zone, predictions []vision.Prediction) *Detection {
	if len(predictions) == 0 {
		return nil
	}
	detections := lo.Map(predictions, func(prediction vision.Prediction, _ int) Detection { return interpretPrediction(zone, prediction) })
	confident := lo.Filter(detections, func(detection Detection, _ int) bool { return detection.isConfident() })
	if len(confident) == 0 {
		winner, _ := selectWinner(detections)
		return &winner
	}
	winner, voteShare := selectWinner(confident)
	// A cracked window and a broken one get the same repair, so photos of glass cannot disagree.
	if zone != pricing.ZoneGlass {
		winner.Confidence *= voteShare
	}
	return &winner
}

func (d Detection) isConfident() bool {
	return d.Confidence >= minimumConfidence
}

// selectWinner returns the most confident detection of the type with most votes, and that type's share of them.
func selectWinner(detections []Detection) (winner Detection, voteShare float64) {
	votesByType := make(map[vision.DamageType]float64)
	for _, detection := range detections {
		votesByType[detection.Type] += detection.Confidence
	}
	winner = lo.MaxBy(detections, func(candidate, best Detection) bool {
		if candidate.Type == best.Type {
			return candidate.Confidence > best.Confidence
		}
		return votesByType[candidate.Type] > votesByType[best.Type]
	})
	return winner, votesByType[winner.Type] / lo.SumBy(detections, func(detection Detection) float64 { return detection.Confidence })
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
