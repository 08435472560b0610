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

func (c Criteria) matchRepairer(repairer Repairer) (match Match, isMatch bool) {
	match = Match{Repairer: repairer, DistanceKm: geo.CalculateDistanceKm(c.Center, repairer.Point)}
	return match, match.DistanceKm <= float64(c.RadiusKm) && lo.Every(repairer.Services, c.Services) && !slices.Contains(c.ExcludedIDs, repairer.ID)
}

// Match is a repairer that meets some Criteria, with its current offers.
type Match struct {
	Repairer   Repairer
	DistanceKm float64
	Offers     []offer.Offer
}

// ListNearby returns the approved repairers that meet criteria, by distance and then id.
// It runs two queries, whatever their number.
func ListNearby(ctx context.Context, queries *dbgen.Queries, criteria Criteria, now time.Time) ([]Match, error) {
	southWest, northEast := geo.CalculateBoundingBox(criteria.Center, float64(criteria.RadiusKm))
	rows, err := queries.ListApprovedRepairersInBox(ctx, dbgen.ListApprovedRepairersInBoxParams{
		West: southWest.Lng, South: southWest.Lat, East: northEast.Lng, North: northEast.Lat,
		Services: enum.Convert[string](criteria.Services),
	})
	if err != nil {
		return nil, fmt.Errorf("list repairers in box: %w", err)
	}

	matches := make([]Match, 0, len(rows))
	repairerIDs := make([]uuid.UUID, 0, len(rows))
	for _, row := range rows {
		if match, isMatch := criteria.matchRepairer(newRepairer(row)); isMatch {
			matches = append(matches, match)
			repairerIDs = append(repairerIDs, row.ID)
		}
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, queries, repairerIDs, now)
	if err != nil {
		return nil, err
	}
	for index := range matches {
		matches[index].Offers = offersByRepairerID[matches[index].Repairer.ID]
	}
	slices.SortFunc(matches, func(a, b Match) int {
		return cmp.Or(cmp.Compare(a.DistanceKm, b.DistanceKm), bytes.Compare(a.Repairer.ID[:], b.Repairer.ID[:]))
	})
	return matches, nil
}

// GetMatch is ListNearby for one repairer. Errors: RepairerUnavailable.
func GetMatch(ctx context.Context, queries *dbgen.Queries, id uuid.UUID, criteria Criteria, now time.Time) (Match, error) {
	row, err := queries.GetApprovedRepairer(ctx, id)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Match{}, fmt.Errorf("get repairer: %w", err)
	}
	match, isMatch := criteria.matchRepairer(newRepairer(row))
	if err != nil || !isMatch {
		return Match{}, problem.Errorf(problem.RepairerUnavailable, "repairer %s is not eligible for the request", id)
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, queries, []uuid.UUID{id}, now)
	match.Offers = offersByRepairerID[id]
	return match, err
}
