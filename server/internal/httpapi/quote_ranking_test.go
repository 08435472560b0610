package httpapi_test

import (
	"bytes"
	"cmp"
	"fmt"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

type rankedQuote struct {
	repairerID uuid.UUID
	totalCents int64
	distanceKm float64
	rating     float64
}

var sortKeysBySort = map[string]func(rankedQuote) float64{
	"closest":    func(quote rankedQuote) float64 { return quote.distanceKm },
	"cheapest":   func(quote rankedQuote) float64 { return float64(quote.totalCents) },
	"best_rated": func(quote rankedQuote) float64 { return -quote.rating },
}

// createRandomRepairer draws from few values, so that positions, prices and ratings often tie.
func createRandomRepairer(server *testsupport.Server, random *rand.Rand) uuid.UUID {
	id := server.CreateRepairer(func(row *dbgen.UpsertRepairerParams) {
		row.Lat, row.Lng = row.Lat+float64(random.IntN(11)-5)*0.13, row.Lng+float64(random.IntN(11)-5)*0.19
		row.PaintRateCents, row.RatingCount = 100_00+random.Int64N(4)*10_00, random.IntN(3)
		row.RatingSum = row.RatingCount * (1 + random.IntN(5))
		row.Services = append(row.Services, []string{"pickup", "weekend"}[random.IntN(2)])
		row.Status = lo.Ternary(random.IntN(5) == 0, "suspended", "approved")
	})
	for range random.IntN(3) {
		server.CreateOffer(id, func(row *dbgen.UpsertOfferParams) {
			row.Value, row.StartsOn = 5+random.Int64N(3)*5, row.StartsOn.AddDate(0, 0, random.IntN(2))
		})
	}
	return id
}

// quoteEachRepairer reads the repairers from the database one by one, without the directory.
func quoteEachRepairer(t *testing.T, server *testsupport.Server, ids []uuid.UUID, criteria repairer.Criteria) []rankedQuote {
	t.Helper()
	repair := pricing.PlanRepair(pricing.NewPanel(pricing.ZoneRearBumper, ""), pricing.Damage{Type: vision.Scratch, Severity: 2})
	return lo.FilterMap(ids, func(id uuid.UUID, _ int) (rankedQuote, bool) {
		match, err := repairer.GetMatch(t.Context(), server.DB.Queries, id, criteria, server.Clock.Now())
		if problem.HasCode(err, problem.RepairerUnavailable) {
			return rankedQuote{}, false
		}
		require.NoError(t, err)
		price := estimate.CalculatePrice([]pricing.Repair{repair}, match.Repairer.Rates, match.Offers)
		return rankedQuote{id, price.TotalCents, match.DistanceKm, match.Repairer.Rating.CalculateAverage()}, true
	})
}

func TestSearchEqualsSortingEveryRepairersQuote(t *testing.T) {
	t.Parallel()
	fixture, random := newQuoteFixture(t), rand.New(rand.NewPCG(1, 2))
	ids := lo.Times(150, func(int) uuid.UUID { return createRandomRepairer(fixture.Server, random) })

	for radiusKm, service := range map[int]repairer.ServiceType{30: repairer.Bodywork, 60: repairer.Pickup} {
		criteria := repairer.Criteria{Center: testsupport.PostcodePoint, RadiusKm: radiusKm, Services: []repairer.ServiceType{service}}
		expected := quoteEachRepairer(t, fixture.Server, ids, criteria)
		for sort, getKey := range sortKeysBySort {
			slices.SortFunc(expected, func(a, b rankedQuote) int {
				return cmp.Or(cmp.Compare(getKey(a), getKey(b)), cmp.Compare(a.distanceKm, b.distanceKm), bytes.Compare(a.repairerID[:], b.repairerID[:]))
			})

			query := fmt.Sprintf("sort=%s&radiusKm=%d&services=%s", sort, radiusKm, service)
			actual := fixture.listQuotes(query)

			assert.Equal(t, len(expected), actual.MatchCount, query)
			assert.Equal(t,
				lo.Map(expected[:3], func(quote rankedQuote, _ int) string { return fmt.Sprint(quote.repairerID, quote.totalCents) }),
				lo.Map(actual.Items, func(quote api.Quote, _ int) string { return fmt.Sprint(quote.Repairer.ID, quote.TotalCents) }), query)
		}
	}
}
