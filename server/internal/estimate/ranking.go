package estimate

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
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
// Only the cheapest sort needs the offers and the price of every candidate.
func rankQuotes(ctx context.Context, tx database.Tx, request Request, candidates []repairer.Candidate, now time.Time) ([]Quote, error) {
	switch request.Search.Sort {
	case SortClosest:
		candidates = selectLowest(candidates, func(candidate repairer.Candidate) float64 { return candidate.DistanceKm })
	case SortBestRated:
		candidates = selectLowest(candidates, func(candidate repairer.Candidate) float64 { return -candidate.Rating.CalculateAverage() })
	default:
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, tx.Queries, repairer.ListIDs(candidates), now)
	if err != nil {
		return nil, err
	}
	if request.Search.Sort == SortCheapest {
		repairs := request.listRepairs()
		candidates = selectLowest(candidates, func(candidate repairer.Candidate) float64 {
			return float64(pricing.CalculateTotalCents(repairs, candidate.Rates, listDiscounts(offersByRepairerID[candidate.ID])))
		})
	}
	matches, err := repairer.LoadMatches(ctx, tx.Queries, candidates, offersByRepairerID)
	return lo.Map(matches, func(match repairer.Match, _ int) Quote { return newQuote(request, match) }), err
}

// selectLowest returns in order the maxQuoteCount candidates with the lowest key, without sorting the others.
func selectLowest(candidates []repairer.Candidate, calculateKey func(repairer.Candidate) float64) []repairer.Candidate {
	type entry struct {
		key       float64
		candidate repairer.Candidate
	}
	compareEntries := func(a, b entry) int {
		return cmp.Or(cmp.Compare(a.key, b.key), repairer.CompareDistances(a.candidate, b.candidate))
	}
	var lowest []entry
	for _, candidate := range candidates {
		current := entry{key: calculateKey(candidate), candidate: candidate}
		if index, _ := slices.BinarySearchFunc(lowest, current, compareEntries); index < maxQuoteCount {
			lowest = lo.Slice(slices.Insert(lowest, index, current), 0, maxQuoteCount)
		}
	}
	return lo.Map(lowest, func(selected entry, _ int) repairer.Candidate { return selected.candidate })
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
	return services
}
