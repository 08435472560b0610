package pricing

const maxDiscountPercent = 50

// DiscountKind tells how to read Discount.Value.
type DiscountKind string

// The discount kinds.
const (
	DiscountPercent DiscountKind = "pct"
	DiscountFixed   DiscountKind = "fixed"
)

// Discount is the reduction that an offer grants.
type Discount struct {
	Kind DiscountKind `json:"kind"`
	// Value is a percentage, or cents before tax.
	Value int64 `json:"value"`
}

func (d Discount) calculateAmount(subtotal microcents) microcents {
	amount := fromCents(d.Value)
	if d.Kind == DiscountPercent {
		amount = subtotal.scaleByHundredths(d.Value)
	}
	return min(amount, subtotal.scaleByHundredths(maxDiscountPercent))
}

// selectDiscount returns the index and amount of the first of the largest discounts.
func selectDiscount(discounts []Discount, subtotal microcents) (selectedIndex int, selectedAmount microcents) {
	selectedIndex = NoDiscount
	for index, discount := range discounts {
		if amount := discount.calculateAmount(subtotal); amount > selectedAmount {
			selectedIndex, selectedAmount = index, amount
		}
	}
	return selectedIndex, selectedAmount
}
