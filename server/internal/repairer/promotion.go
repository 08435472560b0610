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
	var promotions []Promotion
	for _, radiusKm := range promotionRadiiKm {
		promotions, err = s.listNearestPromotions(ctx, Criteria{Center: area.Point, RadiusKm: radiusKm})
		if err != nil || len(promotions) == maxPromotionCount {
			break
		}
	}
	return promotions, err
}

func (s *Service) listNearestPromotions(ctx context.Context, criteria Criteria) ([]Promotion, error) {
	candidates, err := ListCandidates(ctx, s.db.Queries, criteria)
	if err != nil {
		return nil, err
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, s.db.Queries, ListIDs(candidates), s.clock.Now())
	if err != nil {
		return nil, err
	}
	candidates = lo.Filter(candidates, func(candidate Candidate, _ int) bool { return lo.HasKey(offersByRepairerID, candidate.ID) })
	slices.SortFunc(candidates, CompareDistances)
	matches, err := LoadMatches(ctx, s.db.Queries, lo.Slice(candidates, 0, maxPromotionCount), offersByRepairerID)
	if err != nil {
		return nil, err
	}
	var promotions []Promotion
	for _, match := range matches {
		for _, current := range match.Offers {
			promotions = append(promotions, Promotion{Offer: current, Repairer: match.Repairer})
		}
	}
	return lo.Slice(promotions, 0, maxPromotionCount), nil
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
