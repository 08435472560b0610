package pricing

import "github.com/samber/lo"

// NoDiscount is the discount index of a quote to which none applies.
const NoDiscount = -1

// Rates are a repairer's hourly prices before tax, and its markup on parts.
type Rates struct {
	BodyCents     int64 `json:"bodyCents"`
	PaintCents    int64 `json:"paintCents"`
	GlassCents    int64 `json:"glassCents"`
	MarkupPercent int64 `json:"markupPercent"`
}

// LineKind is a value of the contract's QuoteLineKind.
type LineKind string

// The line kinds, in the order in which a quote lists them.
const (
	LineBodywork LineKind = "bodywork"
	LinePaint    LineKind = "paint"
	LineGlass    LineKind = "glass"
	LinePart     LineKind = "part"
	LineDiscount LineKind = "discount"
	LineTax      LineKind = "tax"
	LineRounding LineKind = "rounding"
)

// Line is one row of a quote. Time and RateCents are set on labour lines, and PartName on part lines.
type Line struct {
	Kind        LineKind   `json:"kind"`
	AmountCents int64      `json:"amountCents"`
	Time        Centihours `json:"centihours,omitempty"`
	RateCents   int64      `json:"rateCents,omitempty"`
	PartName    PartName   `json:"partName,omitempty"`
}

// Quote is an itemised price. Its lines add up to TotalCents, which is in whole euros with tax.
type Quote struct {
	Rates                  Rates  `json:"rates"`
	Lines                  []Line `json:"lines"`
	TotalCents             int64  `json:"totalCents"`
	UndiscountedTotalCents int64  `json:"undiscountedTotalCents"`
}

// CalculateQuote prices repairs at rates with the largest of discounts, and returns that discount's
// index, or NoDiscount. The total is rounded once, half up, after tax.
func CalculateQuote(repairs []Repair, rates Rates, discounts []Discount) (quote Quote, discountIndex int) {
	var lines []Line
	subtotal := itemiseRepair(mergeBillableRepairs(repairs, rates), rates, func(line Line) { lines = append(lines, line) })
	discountIndex, discount := selectDiscount(discounts, subtotal)
	if discountIndex != NoDiscount {
		lines = append(lines, Line{Kind: LineDiscount, AmountCents: -discount.roundToCent()})
	}
	net := subtotal - discount
	lines = append(lines, Line{Kind: LineTax, AmountCents: net.scaleByHundredths(taxPercent).roundToCent()})

	totalCents := net.toTotalCents()
	roundingCents := totalCents - lo.SumBy(lines, func(line Line) int64 { return line.AmountCents })
	if roundingCents != 0 {
		lines = append(lines, Line{Kind: LineRounding, AmountCents: roundingCents})
	}
	return Quote{
		Rates:                  rates,
		Lines:                  lines,
		TotalCents:             totalCents,
		UndiscountedTotalCents: subtotal.toTotalCents(),
	}, discountIndex
}

// CalculateTotalCents is the TotalCents of CalculateQuote without the lines, for ranking many repairers.
func CalculateTotalCents(repairs []Repair, rates Rates, discounts []Discount) int64 {
	subtotal := calculateCost(mergeBillableRepairs(repairs, rates), rates)
	_, discount := selectDiscount(discounts, subtotal)
	return (subtotal - discount).toTotalCents()
}

// listBillableCosts returns the cost of each repair before discount and tax. Of the repairs on one
// unique panel, all but the first of the most expensive cost zero.
func listBillableCosts(repairs []Repair, rates Rates) []microcents {
	costs := make([]microcents, len(repairs))
	for index, repair := range repairs {
		costs[index] = calculateCost(repair, rates)
		for earlierIndex, earlier := range repairs[:index] {
			if earlier.Panel == repair.Panel && repair.Panel.IsUnique() {
				costs[lo.Ternary(costs[index] > costs[earlierIndex], earlierIndex, index)] = 0
			}
		}
	}
	return costs
}

func mergeBillableRepairs(repairs []Repair, rates Rates) Repair {
	var merged Repair
	for index, cost := range listBillableCosts(repairs, rates) {
		if repair := repairs[index]; cost > 0 {
			merged.LaborTime += repair.LaborTime
			merged.PaintTime += repair.PaintTime
			merged.GlassTime += repair.GlassTime
			merged.Parts = append(merged.Parts, repair.Parts...)
		}
	}
	return merged
}

func calculateCost(repair Repair, rates Rates) microcents {
	return itemiseRepair(repair, rates, func(Line) {})
}

// itemiseRepair passes the labour and part lines to visitLine, and returns their sum before any rounding.
func itemiseRepair(repair Repair, rates Rates, visitLine func(Line)) (subtotal microcents) {
	addLine := func(line Line, amount microcents) {
		if amount > 0 {
			line.AmountCents = amount.roundToCent()
			visitLine(line)
			subtotal += amount
		}
	}
	for _, line := range []Line{
		{Kind: LineBodywork, Time: repair.LaborTime, RateCents: rates.BodyCents},
		{Kind: LinePaint, Time: repair.PaintTime, RateCents: rates.PaintCents},
		{Kind: LineGlass, Time: repair.GlassTime, RateCents: rates.GlassCents},
	} {
		addLine(line, fromCents(line.RateCents).scaleByHundredths(int64(line.Time)))
	}
	for _, part := range repair.Parts {
		addLine(Line{Kind: LinePart, PartName: part.Name}, fromCents(part.PriceCents).scaleByHundredths(100+rates.MarkupPercent))
	}
	return subtotal
}
