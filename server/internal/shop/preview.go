package shop

import (
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

// PricePreview holds the totals of typical repairs, with tax.
type PricePreview struct {
	BumperRepaintCents int64
	DoorDentCents      int64
	WindscreenCents    int64
}

// PreviewPrices returns what drivers would be quoted at rates for moderate damage, without an offer.
func (s *Service) PreviewPrices(caller auth.Caller, rates pricing.Rates) (PricePreview, error) {
	if err := caller.RequireRole(auth.RoleRepairer); err != nil {
		return PricePreview{}, err
	}
	calculateTotal := func(zone pricing.Zone, damageType vision.DamageType) int64 {
		repair := pricing.PlanRepair(pricing.NewPanel(zone, ""), pricing.Damage{Type: damageType, Severity: pricing.SeverityModerate})
		quote, _ := pricing.CalculateQuote([]pricing.Repair{repair}, rates, nil)
		return quote.TotalCents
	}
	return PricePreview{
		BumperRepaintCents: calculateTotal(pricing.ZoneRearBumper, vision.Scratch),
		DoorDentCents:      calculateTotal(pricing.ZoneLeftDoor, vision.Dent),
		WindscreenCents:    calculateTotal(pricing.ZoneGlass, vision.BrokenGlass),
	}, nil
}
