package pricing

import (
	"slices"

	"github.com/samber/lo"
)

// Share is the part of a quote that one repair accounts for.
type Share struct {
	AmountCents int64 `json:"amountCents"`
	// TotalWithoutCents is the quote of the other repairs, or nil when there are none.
	TotalWithoutCents *int64 `json:"totalWithoutCents,omitempty"`
}

// CalculateShares divides the total of CalculateQuote between repairs, in proportion to their costs.
// It rounds the running sum, so the amounts are whole euros that add up to the total.
func CalculateShares(repairs []Repair, rates Rates, discounts []Discount) []Share {
	quote, _ := CalculateQuote(repairs, rates, discounts)
	costs := listBillableCosts(repairs, rates)
	totalEuros, totalCost := quote.TotalCents/centsPerEuro, int64(lo.Sum(costs))

	shares := make([]Share, len(repairs))
	var runningCost, allocatedEuros int64
	for index, cost := range costs {
		runningCost += int64(cost)
		runningEuros := (totalEuros*runningCost + totalCost/2) / totalCost
		shares[index].AmountCents = (runningEuros - allocatedEuros) * centsPerEuro
		allocatedEuros = runningEuros
		if len(repairs) > 1 {
			remaining, _ := CalculateQuote(slices.Concat(repairs[:index], repairs[index+1:]), rates, discounts)
			shares[index].TotalWithoutCents = &remaining.TotalCents
		}
	}
	return shares
}
