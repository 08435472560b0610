package pricing_test

import (
	"math/big"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"galbe.fr/server/internal/pricing"
)

var (
	repairGenerator  = rapid.SampledFrom(lo.Flatten(listRepairsBySeverity()))
	repairsGenerator = rapid.SliceOfN(repairGenerator, 1, 6)
	ratesGenerator   = rapid.Custom(func(t *rapid.T) pricing.Rates {
		return pricing.Rates{
			BodyCents:     rapid.Int64Range(30_00, 200_00).Draw(t, "body"),
			PaintCents:    rapid.Int64Range(50_00, 300_00).Draw(t, "paint"),
			GlassCents:    rapid.Int64Range(30_00, 200_00).Draw(t, "glass"),
			MarkupPercent: rapid.Int64Range(0, 50).Draw(t, "markup"),
		}
	})
	discountGenerator = rapid.Custom(func(t *rapid.T) pricing.Discount {
		if rapid.Bool().Draw(t, "isPercent") {
			return pricing.Discount{Kind: pricing.DiscountPercent, Value: rapid.Int64Range(1, 50).Draw(t, "percent")}
		}
		return pricing.Discount{Kind: pricing.DiscountFixed, Value: rapid.Int64Range(1, 2000_00).Draw(t, "cents")}
	})
	quoteGenerator = rapid.Custom(func(t *rapid.T) pricing.Quote {
		quote, _ := pricing.CalculateQuote(repairsGenerator.Draw(t, "repairs"), ratesGenerator.Draw(t, "rates"),
			rapid.SliceOfN(discountGenerator, 0, 3).Draw(t, "discounts"))
		return quote
	})
)

func TestTotalEqualsTheFormulaInRationalArithmetic(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repairs := rapid.SliceOfNDistinct(repairGenerator, 1, 6, func(repair pricing.Repair) pricing.Panel { return repair.Panel }).
			Draw(t, "repairs")
		rates := ratesGenerator.Draw(t, "rates")
		percent := rapid.Int64Range(1, 50).Draw(t, "percent")

		euros := new(big.Rat)
		for _, repair := range repairs {
			euros.Add(euros, big.NewRat(int64(repair.LaborTime)*rates.BodyCents, 100*100))
			euros.Add(euros, big.NewRat(int64(repair.PaintTime)*rates.PaintCents, 100*100))
			euros.Add(euros, big.NewRat(int64(repair.GlassTime)*rates.GlassCents, 100*100))
			for _, part := range repair.Parts {
				euros.Add(euros, big.NewRat(part.PriceCents*(100+rates.MarkupPercent), 100*100))
			}
		}
		euros.Mul(euros, big.NewRat(100-percent, 100)).Mul(euros, big.NewRat(120, 100)).Add(euros, big.NewRat(1, 2))
		expectedEuros := new(big.Int).Quo(euros.Num(), euros.Denom()).Int64()

		actual, _ := pricing.CalculateQuote(repairs, rates, []pricing.Discount{{Kind: pricing.DiscountPercent, Value: percent}})
		assert.Equal(t, expectedEuros*100, actual.TotalCents)
	})
}

func TestLinesAddUpToTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		quote := quoteGenerator.Draw(t, "quote")

		assert.Equal(t, quote.TotalCents, lo.SumBy(quote.Lines, func(line pricing.Line) int64 { return line.AmountCents }))
	})
}

func TestRoundingLineIsUnderOneEuro(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		line, _ := lo.Find(quoteGenerator.Draw(t, "quote").Lines, func(line pricing.Line) bool { return line.Kind == pricing.LineRounding })

		assert.InDelta(t, 0, line.AmountCents, 99)
	})
}

func TestDiscountTakesAtMostHalfOfTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		quote := quoteGenerator.Draw(t, "quote")

		assert.LessOrEqual(t, quote.TotalCents, quote.UndiscountedTotalCents)
		assert.GreaterOrEqual(t, 2*quote.TotalCents+100, quote.UndiscountedTotalCents)
	})
}

func TestTotalDoesNotDependOnTheOrderOfItems(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repairs, rates := repairsGenerator.Draw(t, "repairs"), ratesGenerator.Draw(t, "rates")
		shuffled := rapid.Permutation(repairs).Draw(t, "shuffled")

		assert.Equal(t, calculateTotalCents(rates, repairs...), calculateTotalCents(rates, shuffled...))
	})
}

func TestAnotherItemNeverLowersTheTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repairs, rates := rapid.SliceOfN(repairGenerator, 2, 6).Draw(t, "repairs"), ratesGenerator.Draw(t, "rates")

		assert.GreaterOrEqual(t, calculateTotalCents(rates, repairs...), calculateTotalCents(rates, repairs[1:]...))
	})
}

func TestRankingTotalEqualsTheQuotesTotal(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		repairs, rates := repairsGenerator.Draw(t, "repairs"), ratesGenerator.Draw(t, "rates")
		discounts := rapid.SliceOfN(discountGenerator, 0, 3).Draw(t, "discounts")

		quote, _ := pricing.CalculateQuote(repairs, rates, discounts)

		assert.Equal(t, quote.TotalCents, pricing.CalculateTotalCents(repairs, rates, discounts))
	})
}
