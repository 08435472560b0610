package estimate

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
)

const maxQuoteCount = 3

// Sort is the order of quotes.
type Sort = repaircase.Sort

// The sorts.
const (
	SortClosest   Sort = "closest"
	SortCheapest  Sort = "cheapest"
	SortBestRated Sort = "best_rated"
)

// Price is the snapshot that a quote stores as JSON.
type Price struct {
	pricing.Quote

	// Offer is the offer that the discount line comes from, or nil.
	Offer      *offer.Offer `json:"offer,omitempty"`
	ItemShares []ItemShare  `json:"itemShares,omitempty"`
}

// ItemShare is the part of a price that one item accounts for.
type ItemShare struct {
	pricing.Share

	ItemID uuid.UUID     `json:"itemId"`
	Panel  pricing.Panel `json:"panel"`
}

// Quote is the price of a request at one repairer.
type Quote struct {
	ID         uuid.UUID
	Repairer   repairer.Repairer
	DistanceKm float64
	Price      Price
	// NextSlotStart is nil on a submitted quote, and when the repairer has no free slot.
	NextSlotStart *time.Time
}

// CalculatePrice prices repairs at rates with the best of offers.
func CalculatePrice(repairs []pricing.Repair, rates pricing.Rates, offers []offer.Offer) Price {
	quote, discountIndex := pricing.CalculateQuote(repairs, rates, listDiscounts(offers))
	if discountIndex == pricing.NoDiscount {
		return Price{Quote: quote}
	}
	return Price{Quote: quote, Offer: &offers[discountIndex]}
}

func listDiscounts(offers []offer.Offer) []pricing.Discount {
	return lo.Map(offers, func(current offer.Offer, _ int) pricing.Discount { return current.Discount })
}

func calculateItemShares(request Request, match repairer.Match) []ItemShare {
	shares := pricing.CalculateShares(request.listRepairs(), match.Repairer.Rates, listDiscounts(match.Offers))
	return lo.ZipBy2(request.Items, shares, func(item Item, share pricing.Share) ItemShare {
		return ItemShare{Share: share, ItemID: item.ID, Panel: item.Panel}
	})
}

// newQuote prices request at one repairer.
func newQuote(request Request, match repairer.Match) Quote {
	quote := Quote{
		Repairer:   match.Repairer,
		DistanceKm: match.DistanceKm,
		Price:      CalculatePrice(request.listRepairs(), match.Repairer.Rates, match.Offers),
	}
	quote.ID = deriveQuoteID(request, quote)
	quote.Price.ItemShares = calculateItemShares(request, match)
	return quote
}

// rankQuotes returns the best quotes of request under its saved sort. Ties go to the closest repairer.
func rankQuotes(request Request, matches []repairer.Match) []Quote {
	repairs := request.listRepairs()
	best := selectLowest(matches, func(match repairer.Match) float64 {
		switch request.Search.Sort {
		case SortCheapest:
			return float64(pricing.CalculateTotalCents(repairs, match.Repairer.Rates, listDiscounts(match.Offers)))
		case SortBestRated:
			return -match.Repairer.Rating.CalculateAverage()
		default:
			return match.DistanceKm
		}
	})
	return lo.Map(best, func(match repairer.Match, _ int) Quote { return newQuote(request, match) })
}

// selectLowest returns in order the maxQuoteCount matches with the lowest key, without sorting the others.
func selectLowest(matches []repairer.Match, calculateKey func(repairer.Match) float64) []repairer.Match {
	type entry struct {
		key   float64
		match repairer.Match
	}
	compareEntries := func(a, b entry) int {
		return cmp.Or(cmp.Compare(a.key, b.key), repairer.CompareDistances(a.match, b.match))
	}
	var lowest []entry
	for _, match := range matches {
		current := entry{key: calculateKey(match), match: match}
		if len(lowest) == maxQuoteCount && current.key > lowest[maxQuoteCount-1].key {
			continue
		}
		if index, _ := slices.BinarySearchFunc(lowest, current, compareEntries); index < maxQuoteCount {
			lowest = lo.Slice(slices.Insert(lowest, index, current), 0, maxQuoteCount)
		}
	}
	return lo.Map(lowest, func(selected entry, _ int) repairer.Match { return selected.match })
}

var servicesByReason = map[repaircase.Reason]repairer.ServiceType{
	repaircase.ReasonImpact:      repairer.Bodywork,
	repaircase.ReasonLeaseReturn: repairer.Bodywork,
	repaircase.ReasonRenovation:  repairer.Bodywork,
	repaircase.ReasonGlass:       repairer.Glass,
	repaircase.ReasonAppraisal:   repairer.Appraisal,
}

// listRequiredServices returns what a repairer must offer to cover reason and every repair.
func listRequiredServices(reason repaircase.Reason, repairs []pricing.Repair) []repairer.ServiceType {
	services := []repairer.ServiceType{servicesByReason[reason]}
	for _, repair := range repairs {
		switch {
		case repair.GlassTime > 0:
			services = append(services, repairer.Glass)
		case repair.IsPaintless:
			services = append(services, repairer.PaintlessDentRepair)
		default:
			services = append(services, repairer.Bodywork)
		}
	}
	return lo.Uniq(services)
}
