package repairer

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/offer"
)

// DefaultRadiusKm is the search radius until the driver widens it.
const DefaultRadiusKm = 30

// Criteria select the repairers within RadiusKm of Center that offer all of Services.
type Criteria struct {
	Center   geo.Point
	RadiusKm int
	Services []ServiceType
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
	radiusKm := float64(criteria.RadiusKm)
	southWest, northEast := geo.CalculateBoundingBox(criteria.Center, radiusKm)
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
		repairer := newRepairer(row)
		if distanceKm := geo.CalculateDistanceKm(criteria.Center, repairer.Point); distanceKm <= radiusKm {
			matches = append(matches, Match{Repairer: repairer, DistanceKm: distanceKm})
			repairerIDs = append(repairerIDs, repairer.ID)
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
