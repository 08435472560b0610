package repairer

import (
	"cmp"
	"context"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/offer"
)

// Directory keeps the approved repairers and their current offers in memory. The zero value is ready
// to use, with one database.
type Directory struct {
	current atomic.Pointer[Snapshot]
	// reloadMutex lets concurrent searches share one reload.
	reloadMutex sync.Mutex
}

// Snapshot is the content of a Directory at one moment. It is immutable.
type Snapshot struct {
	// revisionIDs were read before listings, which are therefore at least as recent.
	revisionIDs []uuid.UUID
	// offerDate is the day on which the offers of listings apply.
	offerDate time.Time
	// listings are in order of latitude.
	listings []Listing
	// points repeat the positions of listings, so that scanning a band of latitude reads little memory.
	points []geo.Point
}

// GetSnapshot returns a snapshot that has every committed write, whichever replica made it. It costs
// one query when no repairer or offer has changed, and reloads them all otherwise.
func (d *Directory) GetSnapshot(ctx context.Context, queries *dbgen.Queries, now time.Time) (*Snapshot, error) {
	revisionIDs, err := queries.ListDirectoryRevisions(ctx)
	if current := d.current.Load(); err != nil || current.isValid(revisionIDs, now) {
		return current, database.WrapError(err, "list directory revisions")
	}

	d.reloadMutex.Lock()
	defer d.reloadMutex.Unlock()
	// During the wait, another search may have loaded a later revision than revisionIDs.
	revisionIDs, err = queries.ListDirectoryRevisions(ctx)
	if current := d.current.Load(); err != nil || current.isValid(revisionIDs, now) {
		return current, database.WrapError(err, "list directory revisions")
	}
	listings, err := loadListings(ctx, queries, now)
	if err != nil {
		return nil, err
	}
	points := lo.Map(listings, func(listing Listing, _ int) geo.Point { return listing.Repairer.Point })
	loaded := &Snapshot{revisionIDs: revisionIDs, offerDate: clock.ToDate(now), listings: listings, points: points}
	d.current.Store(loaded)
	return loaded, nil
}

// ListMatches returns the repairers that meet criteria, in no order.
func (s *Snapshot) ListMatches(criteria Criteria) []Match {
	southWest, northEast := geo.CalculateBoundingBox(criteria.Center, float64(criteria.RadiusKm))
	index, _ := slices.BinarySearchFunc(s.points, southWest.Lat, func(point geo.Point, lat float64) int { return cmp.Compare(point.Lat, lat) })
	var matches []Match
	for ; index < len(s.points) && s.points[index].Lat <= northEast.Lat; index++ {
		if lng := s.points[index].Lng; lng < southWest.Lng || lng > northEast.Lng {
			continue
		}
		if match, isEligible := criteria.matchListing(&s.listings[index]); isEligible {
			matches = append(matches, match)
		}
	}
	return matches
}

func (s *Snapshot) isValid(revisionIDs []uuid.UUID, now time.Time) bool {
	return s != nil && slices.Equal(s.revisionIDs, revisionIDs) && s.offerDate.Equal(clock.ToDate(now))
}

func loadListings(ctx context.Context, queries *dbgen.Queries, now time.Time) ([]Listing, error) {
	rows, err := queries.ListApprovedRepairers(ctx)
	if err != nil {
		return nil, database.WrapError(err, "list approved repairers")
	}
	slices.SortFunc(rows, func(a, b dbgen.ApprovedRepairer) int { return cmp.Compare(a.Lat, b.Lat) })
	ids := lo.Map(rows, func(row dbgen.ApprovedRepairer, _ int) uuid.UUID { return row.ID })
	offersByRepairerID, err := offer.ListCurrent(ctx, queries, ids, now)
	// Repairers with the same services share one slice, which a search finds in the processor's cache.
	servicesByKey := make(map[string][]ServiceType)
	return lo.Map(rows, func(row dbgen.ApprovedRepairer, _ int) Listing {
		listed, key := newRepairer(row), strings.Join(row.Services, ",")
		listed.Services = lo.ValueOr(servicesByKey, key, listed.Services)
		servicesByKey[key] = listed.Services
		return Listing{Repairer: listed, Offers: offersByRepairerID[row.ID]}
	}), err
}
