package pricing_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

func TestSharesAddUpToTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repairs, rates := repairsGenerator.Draw(t, "repairs"), ratesGenerator.Draw(t, "rates")
		discounts := rapid.SliceOfN(discountGenerator, 0, 2).Draw(t, "discounts")

		shares := pricing.CalculateShares(repairs, rates, discounts)

		quote, _ := pricing.CalculateQuote(repairs, rates, discounts)
		assert.Equal(t, quote.TotalCents, lo.SumBy(shares, func(share pricing.Share) int64 { return share.AmountCents }))
	})
}

func TestCheaperItemOnASharedPanelHasNoShare(t *testing.T) {
	polish, repaint := planRepair(pricing.ZoneRearBumper, vision.Scratch, 1), planRepair(pricing.ZoneRearBumper, vision.Scratch, 2)

	assert.Equal(t, []pricing.Share{
		{AmountCents: 0, TotalWithoutCents: new(int64(371_00))},
		{AmountCents: 371_00, TotalWithoutCents: new(int64(84_00))},
	}, pricing.CalculateShares([]pricing.Repair{polish, repaint}, referenceRates, nil))
}

func TestOnlyItemHasNoTotalWithoutIt(t *testing.T) {
	repairs := []pricing.Repair{planRepair(pricing.ZoneRearBumper, vision.Scratch, 2)}

	assert.Equal(t, []pricing.Share{{AmountCents: 371_00}}, pricing.CalculateShares(repairs, referenceRates, nil))
}

func TestVehicleClassScalesEveryPartExactly(t *testing.T) {
	percentsByClass := map[pricing.VehicleClass]int64{"": 100, "city": 80, "compact": 100, "suv": 125, "premium": 170}
	for class, percent := range percentsByClass {
		for _, repair := range lo.Flatten(listRepairsBySeverity()) {
			for index, part := range repair.ScaleParts(class).Parts {
				assert.Equal(t, repair.Parts[index].PriceCents*percent, part.PriceCents*100, "%s %s", class, part.Name)
			}
		}
	}
}
