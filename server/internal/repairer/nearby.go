package repairer

import (
	"bytes"
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
)

// The search radius, before and after the driver widens it.
const (
	DefaultRadiusKm = 30
	MaxRadiusKm     = 60
)

// Criteria select the repairers within RadiusKm of Center that offer all of Services, except
// those in ExcludedIDs.
type Criteria struct {
	Center      geo.Point
	RadiusKm    int
	Services    []ServiceType
	ExcludedIDs []uuid.UUID
}

// locateRepairer applies the criteria other than Services.
func (c Criteria) locateRepairer(id uuid.UUID, position geo.Point) (distanceKm float64, isEligible bool) {
	distanceKm = geo.CalculateDistanceKm(c.Center, position)
	return distanceKm, distanceKm <= float64(c.RadiusKm) && !slices.Contains(c.ExcludedIDs, id)
}

// Candidate holds what ranks a repairer that meets some Criteria.
type Candidate struct {
	ID         uuid.UUID
	DistanceKm float64
	Rates      pricing.Rates
	Rating     Rating
}

// CompareDistances orders candidates by distance and then id.
func CompareDistances(a, b Candidate) int {
	if a.DistanceKm != b.DistanceKm {
		return cmp.Compare(a.DistanceKm, b.DistanceKm)
	}
	return bytes.Compare(a.ID[:], b.ID[:])
}

// ListIDs returns the ids of candidates.
func ListIDs(candidates []Candidate) []uuid.UUID {
	return lo.Map(candidates, func(candidate Candidate, _ int) uuid.UUID { return candidate.ID })
}

// Match is a repairer that meets some Criteria, with its current offers.
type Match struct {
	Repairer   Repairer
	DistanceKm float64
	Offers     []offer.Offer
}

// ListCandidates returns the approved repairers that meet criteria, in no order.
func ListCandidates(ctx context.Context, queries *dbgen.Queries, criteria Criteria) ([]Candidate, error) {
	southWest, northEast := geo.CalculateBoundingBox(criteria.Center, float64(criteria.RadiusKm))
	rows, err := queries.ListApprovedRepairersInBox(ctx, dbgen.ListApprovedRepairersInBoxParams{
		West: southWest.Lng, South: southWest.Lat, East: northEast.Lng, North: northEast.Lat,
		Services: enum.Convert[string](lo.Uniq(criteria.Services)),
	})
	if err != nil {
		return nil, fmt.Errorf("list repairers in box: %w", err)
	}
	return lo.FilterMap(rows, func(row dbgen.ListApprovedRepairersInBoxRow, _ int) (Candidate, bool) {
		distanceKm, isEligible := criteria.locateRepairer(row.ID, geo.Point{Lat: row.Lat, Lng: row.Lng})
		rates := pricing.Rates{
			BodyCents: row.BodyRateCents, PaintCents: row.PaintRateCents, GlassCents: row.GlassRateCents, MarkupPercent: row.MarkupPercent,
		}
		return Candidate{ID: row.ID, DistanceKm: distanceKm, Rates: rates, Rating: Rating{Sum: row.RatingSum, Count: row.RatingCount}}, isEligible
	}), nil
}

// LoadMatches completes candidates, in their order. It leaves out one that is no longer approved.
func LoadMatches(ctx context.Context, queries *dbgen.Queries, candidates []Candidate, offersByRepairerID map[uuid.UUID][]offer.Offer) ([]Match, error) {
	rows, err := queries.ListApprovedRepairers(ctx, ListIDs(candidates))
	if err != nil {
		return nil, fmt.Errorf("list repairers: %w", err)
	}
	rowsByID := lo.KeyBy(rows, func(row dbgen.ApprovedRepairer) uuid.UUID { return row.ID })
	return lo.FilterMap(candidates, func(candidate Candidate, _ int) (Match, bool) {
		row, found := rowsByID[candidate.ID]
		return Match{Repairer: newRepairer(row), DistanceKm: candidate.DistanceKm, Offers: offersByRepairerID[candidate.ID]}, found
	}), nil
}

// GetMatch returns one repairer if it meets criteria. Errors: RepairerUnavailable.
func GetMatch(ctx context.Context, queries *dbgen.Queries, id uuid.UUID, criteria Criteria, now time.Time) (Match, error) {
	row, err := queries.GetApprovedRepairer(ctx, id)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Match{}, fmt.Errorf("get repairer: %w", err)
	}
	found := newRepairer(row)
	distanceKm, isEligible := criteria.locateRepairer(id, found.Point)
	if err != nil || !isEligible || !lo.Every(found.Services, criteria.Services) {
		return Match{}, problem.Errorf(problem.RepairerUnavailable, "repairer %s is not eligible for the request", id)
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, queries, []uuid.UUID{id}, now)
	return Match{Repairer: found, DistanceKm: distanceKm, Offers: offersByRepairerID[id]}, err
}
