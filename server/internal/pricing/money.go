package pricing

const (
	taxPercent        = 20
	adjustmentPercent = 30
	centsPerEuro      = 100
	microcentsPerCent = 1_000_000
)

// microcents is an amount in millionths of a cent. A quote takes at most three successive
// hundredths of a price (hours or markup, discount, tax), so this unit keeps every step exact.
type microcents int64

func fromCents(cents int64) microcents {
	return microcents(cents * microcentsPerCent)
}

func (m microcents) scaleByHundredths(hundredths int64) microcents {
	return m * microcents(hundredths) / 100
}

// roundToMultiple rounds a non-negative amount half up to a multiple of stepCents, and returns cents.
func (m microcents) roundToMultiple(stepCents int64) int64 {
	step := fromCents(stepCents)
	return int64((m+step/2)/step) * stepCents
}

func (m microcents) roundToCent() int64 {
	return m.roundToMultiple(1)
}

func (m microcents) addTax() microcents {
	return m.scaleByHundredths(100 + taxPercent)
}

// toTotalCents adds tax and rounds to whole euros.
func (m microcents) toTotalCents() int64 {
	return m.addTax().roundToMultiple(centsPerEuro)
}

// AddTax returns amountCents with tax, rounded half up to the cent.
func AddTax(amountCents int64) int64 {
	return fromCents(amountCents).addTax().roundToCent()
}

// CalculateAdjustmentRange returns the lowest and highest whole-euro prices within 30% of totalCents.
func CalculateAdjustmentRange(totalCents int64) (minimumCents, maximumCents int64) {
	const divisor = 100 * centsPerEuro
	minimumEuros := (totalCents*(100-adjustmentPercent) + divisor - 1) / divisor
	maximumEuros := totalCents * (100 + adjustmentPercent) / divisor
	return minimumEuros * centsPerEuro, maximumEuros * centsPerEuro
}

// IsAdjustmentAllowed reports whether adjustedCents is within 30% of totalCents, bounds included.
func IsAdjustmentAllowed(totalCents, adjustedCents int64) bool {
	toleranceCents := totalCents * adjustmentPercent / 100
	return adjustedCents >= totalCents-toleranceCents && adjustedCents <= totalCents+toleranceCents
}
