package repairer

import (
	"context"
	"fmt"
	"slices"

	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/offer"
)

const maxPromotionCount = 10

// promotionRadiiKm widen the search step by step, so that it reads few repairers where they are dense.
var promotionRadiiKm = []int{4, 12, DefaultRadiusKm}

// Promotion is a current offer and its approved repairer.
type Promotion struct {
	Offer    offer.Offer
	Repairer Repairer
}

// ListPromotions returns up to ten promotions: the nearest to postcode within the default radius,
// or the newest when postcode is empty. Errors: those of geo.Table.FindPostcode.
func (s *Service) ListPromotions(ctx context.Context, postcode string) ([]Promotion, error) {
	if postcode == "" {
		return s.listNewestPromotions(ctx)
	}
	area, err := s.postcodes.FindPostcode(postcode)
	if err != nil {
		return nil, err
	}
	snapshot, err := s.directory.GetSnapshot(ctx, s.db.Queries, s.clock.Now())
	if err != nil {
		return nil, err
	}
	var promotions []Promotion
	for _, radiusKm := range promotionRadiiKm {
		promotions = listNearestPromotions(snapshot.ListMatches(Criteria{Center: area.Point, RadiusKm: radiusKm}))
		if len(promotions) == maxPromotionCount {
			break
		}
	}
	return promotions, nil
}

func listNearestPromotions(matches []Match) []Promotion {
	matches = slices.DeleteFunc(matches, func(match Match) bool { return len(match.Offers) == 0 })
	slices.SortFunc(matches, CompareDistances)
	var promotions []Promotion
	for _, match := range lo.Slice(matches, 0, maxPromotionCount) {
		for _, current := range match.Offers {
			promotions = append(promotions, Promotion{Offer: current, Repairer: match.Repairer})
		}
	}
	return lo.Slice(promotions, 0, maxPromotionCount)
}

func (s *Service) listNewestPromotions(ctx context.Context) ([]Promotion, error) {
	rows, err := s.db.ListNewestPromotions(ctx, dbgen.ListNewestPromotionsParams{
		Today:    clock.ToDate(s.clock.Now()),
		RowLimit: maxPromotionCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list newest promotions: %w", err)
	}
	return lo.Map(rows, func(row dbgen.ListNewestPromotionsRow, _ int) Promotion {
		return Promotion{Offer: offer.NewOffer(row.Offer), Repairer: newRepairer(row.ApprovedRepairer)}
	}), nil
}
