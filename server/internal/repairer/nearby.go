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

	"galbe.fr/server/internal/database/dbgen"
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

// Listing is an approved repairer with its current offers. Searches share it, so it is read-only.
type Listing struct {
	Repairer Repairer
	Offers   []offer.Offer
}

// Match is a listing that meets some Criteria.
type Match struct {
	*Listing

	DistanceKm float64
}

func (c Criteria) matchListing(listing *Listing) (match Match, isEligible bool) {
	for _, service := range c.Services {
		if !slices.Contains(listing.Repairer.Services, service) {
			return Match{}, false
		}
	}
	match = Match{Listing: listing, DistanceKm: geo.CalculateDistanceKm(c.Center, listing.Repairer.Point)}
	return match, match.DistanceKm <= float64(c.RadiusKm) && !slices.Contains(c.ExcludedIDs, listing.Repairer.ID)
}

// CompareDistances orders matches by distance and then id.
func CompareDistances(a, b Match) int {
	if a.DistanceKm != b.DistanceKm {
		return cmp.Compare(a.DistanceKm, b.DistanceKm)
	}
	return bytes.Compare(a.Repairer.ID[:], b.Repairer.ID[:])
}

// GetMatch reads one repairer from the database, and returns it if it meets criteria.
// Errors: RepairerUnavailable.
func GetMatch(ctx context.Context, queries *dbgen.Queries, id uuid.UUID, criteria Criteria, now time.Time) (Match, error) {
	row, err := queries.GetApprovedRepairer(ctx, id)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Match{}, fmt.Errorf("get repairer: %w", err)
	}
	match, isEligible := criteria.matchListing(&Listing{Repairer: newRepairer(row)})
	if err != nil || !isEligible {
		return Match{}, problem.Errorf(problem.RepairerUnavailable, "repairer %s is not eligible for the request", id)
	}
	offersByRepairerID, err := offer.ListCurrent(ctx, queries, []uuid.UUID{id}, now)
	match.Offers = offersByRepairerID[id]
	return match, err
}
