package estimate

import (
	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

const minimumConfidence = 0.5

// Item is the damage on one panel. Submissions store it as JSON, and its photos in a table.
type Item struct {
	ID     uuid.UUID     `json:"id"`
	Panel  pricing.Panel `json:"panel"`
	Note   string        `json:"note"`
	Photos []media.Photo `json:"-"`
	// Detection is nil until the item is analysed, and when the model failed.
	Detection *Detection `json:"detection,omitempty"`
	// Correction is the driver's own description, or nil.
	Correction *pricing.Damage `json:"correction,omitempty"`
}

// Assessment is the priced result of an item.
type Assessment struct {
	Damage pricing.Damage
	// Repair has the part prices of a compact car.
	Repair pricing.Repair
	// NeedsCheck reports a low or missing confidence. A correction does not clear it.
	NeedsCheck bool
}

// Assess returns the item's result, or nil when it has neither a detection nor a correction.
func (i Item) Assess() *Assessment {
	damage := lo.CoalesceOrEmpty(i.Correction, i.getDefaultDamage())
	if damage == nil {
		return nil
	}
	return &Assessment{Damage: *damage, Repair: pricing.PlanRepair(i.Panel, *damage), NeedsCheck: !i.isConfident()}
}

func (i Item) isConfident() bool {
	return i.Detection != nil && i.Detection.isConfident()
}

// getDefaultDamage returns what is priced without a correction, or nil without a detection.
func (i Item) getDefaultDamage() *pricing.Damage {
	if i.Detection == nil {
		return nil
	}
	damage := i.Detection.Damage
	if !i.isConfident() {
		damage.Severity = pricing.SeverityModerate
	}
	return &damage
}

func (i Item) detectDamage() *Detection {
	predictions := lo.FilterMap(i.Photos, func(photo media.Photo, _ int) (vision.Prediction, bool) {
		return lo.FromPtr(photo.Prediction), photo.Prediction != nil
	})
	return DetectDamage(i.Panel.Zone, predictions)
}

func (i Item) listPhotoKeys() []uuid.UUID {
	return lo.Map(i.Photos, func(photo media.Photo, _ int) uuid.UUID { return photo.Key })
}
