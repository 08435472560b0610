package pricing_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

var (
	lowRates       = pricing.Rates{BodyCents: 55_00, PaintCents: 90_00, GlassCents: 50_00, MarkupPercent: 0}
	referenceRates = pricing.Rates{BodyCents: 70_00, PaintCents: 115_00, GlassCents: 65_00, MarkupPercent: 10}
	highRates      = pricing.Rates{BodyCents: 100_00, PaintCents: 155_00, GlassCents: 90_00, MarkupPercent: 15}
)

func planRepair(zone pricing.Zone, damageType vision.DamageType, severity int) pricing.Repair {
	return pricing.PlanRepair(pricing.NewPanel(zone, ""), pricing.Damage{Type: damageType, Severity: severity})
}

func calculateTotalCents(rates pricing.Rates, repairs ...pricing.Repair) int64 {
	quote, _ := pricing.CalculateQuote(repairs, rates, nil)
	return quote.TotalCents
}

// bumperAndDoor costs 758 euros before tax at the reference rates.
var bumperAndDoor = []pricing.Repair{
	planRepair(pricing.ZoneRearBumper, vision.Scratch, 2),
	planRepair(pricing.ZoneLeftDoor, vision.Dent, 2),
}

func TestTotalsMatchThePriceTable(t *testing.T) {
	single := func(zone pricing.Zone, damageType vision.DamageType, severity int) []pricing.Repair {
		return []pricing.Repair{planRepair(zone, damageType, severity)}
	}
	for name, testCase := range map[string]struct {
		repairs []pricing.Repair
		// expectedEuros is at the low, reference and high rates.
		expectedEuros [3]int64
	}{
		"door polish":             {single(pricing.ZoneLeftDoor, vision.Scratch, 1), [3]int64{66, 84, 120}},
		"bonnet, paintless":       {single(pricing.ZoneBonnet, vision.Dent, 1), [3]int64{86, 109, 156}},
		"rear bumper repaint":     {single(pricing.ZoneRearBumper, vision.Scratch, 2), [3]int64{290, 371, 505}},
		"door repaint":            {single(pricing.ZoneRightDoor, vision.Paint, 2), [3]int64{290, 371, 505}},
		"roof repaint":            {single(pricing.ZoneRoof, vision.Paint, 2), [3]int64{455, 581, 790}},
		"door, deep scratch":      {single(pricing.ZoneLeftDoor, vision.Scratch, 3), [3]int64{422, 539, 745}},
		"door repair":             {single(pricing.ZoneLeftDoor, vision.Dent, 2), [3]int64{422, 539, 745}},
		"door replacement":        {single(pricing.ZoneLeftDoor, vision.Dent, 3), [3]int64{1012, 1189, 1432}},
		"rear bumper replacement": {single(pricing.ZoneRearBumper, vision.Crack, 3), [3]int64{757, 892, 1072}},
		"wing replacement":        {single(pricing.ZoneWing, vision.Dent, 3), [3]int64{566, 680, 851}},
		"bonnet replacement":      {single(pricing.ZoneBonnet, vision.Dent, 3), [3]int64{963, 1134, 1359}},
		"windscreen chip":         {single(pricing.ZoneGlass, vision.Crack, 1), [3]int64{66, 82, 107}},
		"windscreen":              {single(pricing.ZoneGlass, vision.BrokenGlass, 2), [3]int64{558, 638, 720}},
		"side window":             {single(pricing.ZoneLeftDoor, vision.BrokenGlass, 2), [3]int64{228, 265, 309}},
		"complete mirror":         {single(pricing.ZoneMirror, vision.Crack, 3), [3]int64{382, 440, 511}},
		"headlamp":                {single(pricing.ZoneFrontBumper, vision.BrokenGlass, 2), [3]int64{786, 876, 948}},
		"rear bumper and door":    {bumperAndDoor, [3]int64{713, 910, 1250}},
	} {
		t.Run(name, func(t *testing.T) {
			for index, rates := range []pricing.Rates{lowRates, referenceRates, highRates} {
				assert.Equal(t, testCase.expectedEuros[index]*100, calculateTotalCents(rates, testCase.repairs...), "rates %+v", rates)
			}
		})
	}
}

func TestDiscounts(t *testing.T) {
	tenPercent := pricing.Discount{Kind: pricing.DiscountPercent, Value: 10}
	fiftyEuros := pricing.Discount{Kind: pricing.DiscountFixed, Value: 50_00}
	for name, testCase := range map[string]struct {
		discounts          []pricing.Discount
		expectedTotalCents int64
		expectedIndex      int
	}{
		"none":                        {nil, 910_00, pricing.NoDiscount},
		"a percentage":                {[]pricing.Discount{tenPercent}, 819_00, 0},
		"a fixed amount before tax":   {[]pricing.Discount{fiftyEuros}, 850_00, 0},
		"only the largest applies":    {[]pricing.Discount{fiftyEuros, tenPercent}, 819_00, 1},
		"capped at half the subtotal": {[]pricing.Discount{{Kind: pricing.DiscountFixed, Value: 5000_00}}, 455_00, 0},
	} {
		t.Run(name, func(t *testing.T) {
			quote, actualIndex := pricing.CalculateQuote(bumperAndDoor, referenceRates, testCase.discounts)

			assert.Equal(t, testCase.expectedTotalCents, quote.TotalCents)
			assert.Equal(t, testCase.expectedIndex, actualIndex)
			assert.EqualValues(t, 910_00, quote.UndiscountedTotalCents)
		})
	}
}

func TestQuoteItemisesLabourPartsDiscountTaxAndRounding(t *testing.T) {
	repairs := []pricing.Repair{planRepair(pricing.ZoneWing, vision.Dent, 3), planRepair(pricing.ZoneGlass, vision.Crack, 1)}

	quote, _ := pricing.CalculateQuote(repairs, referenceRates, []pricing.Discount{{Kind: pricing.DiscountPercent, Value: 10}})

	assert.Equal(t, []pricing.Line{
		{Kind: pricing.LineBodywork, AmountCents: 140_00, Time: 200, RateCents: 70_00},
		{Kind: pricing.LinePaint, AmountCents: 207_00, Time: 180, RateCents: 115_00},
		{Kind: pricing.LineGlass, AmountCents: 52_00, Time: 80, RateCents: 65_00},
		{Kind: pricing.LinePart, AmountCents: 220_00, PartName: "wing"},
		{Kind: pricing.LinePart, AmountCents: 16_50, PartName: "resin"},
		{Kind: pricing.LineDiscount, AmountCents: -63_55},
		{Kind: pricing.LineTax, AmountCents: 114_39},
		{Kind: pricing.LineRounding, AmountCents: -34},
	}, quote.Lines)
}

func TestHalfAEuroRoundsUp(t *testing.T) {
	polish := planRepair(pricing.ZoneLeftDoor, vision.Scratch, 1)

	assert.EqualValues(t, 77_00, calculateTotalCents(pricing.Rates{BodyCents: 63_75}, polish), "76.50 euros")
	assert.EqualValues(t, 76_00, calculateTotalCents(pricing.Rates{BodyCents: 63_74}, polish), "76.488 euros")
}

func TestItemsOnOneBumperArePricedAsTheMostExpensive(t *testing.T) {
	repaint, replacement := planRepair(pricing.ZoneRearBumper, vision.Scratch, 2), planRepair(pricing.ZoneRearBumper, vision.Crack, 3)

	assert.EqualValues(t, 892_00, calculateTotalCents(referenceRates, repaint, replacement, repaint))
}

func TestItemsOnWingsArePricedSeparately(t *testing.T) {
	polish := planRepair(pricing.ZoneWing, vision.Scratch, 1)

	assert.EqualValues(t, 168_00, calculateTotalCents(referenceRates, polish, polish))
}

func TestAdjustmentRangeIsInWholeEurosWithinThirtyPercent(t *testing.T) {
	for totalCents, expected := range map[int64][2]int64{910_00: {637_00, 1183_00}, 819_00: {574_00, 1064_00}} {
		minimumCents, maximumCents := pricing.CalculateAdjustmentRange(totalCents)
		assert.Equal(t, expected, [2]int64{minimumCents, maximumCents})
	}
}
