package pricing

import "github.com/samber/lo"

// VehicleClass sets the price level of parts. The empty class is priced as ClassCompact.
type VehicleClass string

// The vehicle classes.
const (
	ClassCity    VehicleClass = "city"
	ClassCompact VehicleClass = "compact"
	ClassSUV     VehicleClass = "suv"
	ClassPremium VehicleClass = "premium"
)

var partPricePercentsByClass = map[VehicleClass]int64{"": 100, ClassCity: 80, ClassCompact: 100, ClassSUV: 125, ClassPremium: 170}

// HasPricesOf reports whether both classes give the same quotes.
func (c VehicleClass) HasPricesOf(other VehicleClass) bool {
	return partPricePercentsByClass[c] == partPricePercentsByClass[other]
}

// ScaleParts returns the repair with the part prices of class. The result is exact, since every part
// of a compact car costs whole euros.
func (r Repair) ScaleParts(class VehicleClass) Repair {
	r.Parts = lo.Map(r.Parts, func(part Part, _ int) Part {
		return Part{Name: part.Name, PriceCents: part.PriceCents * partPricePercentsByClass[class] / 100}
	})
	return r
}
