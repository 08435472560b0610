package httpapi_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/testsupport"
)

// queryCounter counts the statements of a pool.
type queryCounter struct{ count atomic.Int64 }

func (c *queryCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (*queryCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData) {}

func countResultsQueries(t *testing.T, repairerCount int) int64 {
	t.Helper()
	var counter queryCounter
	server := testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		config := dependencies.DB.Pool.Config()
		config.ConnConfig.Tracer = &counter
		db, err := database.ConnectWithConfig(t.Context(), config)
		require.NoError(t, err)
		t.Cleanup(db.Close)
		dependencies.DB = db
	})
	for range repairerCount {
		repairerID := server.CreateRepairer()
		server.CreateOffer(repairerID)
		server.SetTemplate(repairerID, 9*60, 12*60, 60, 1)
	}
	guest := server.NewGuest()
	request := guest.CreateAnalysedRequest(guest.NewRequestInput())
	counter.count.Store(0)
	require.Equal(t, repairerCount, guest.ListQuotes(request.ID, "").MatchCount)
	return counter.count.Load()
}

func TestResultsQueryCountDoesNotGrowWithRepairers(t *testing.T) {
	t.Parallel()
	expected := countResultsQueries(t, 1)
	t.Log("queries:", expected)

	assert.Positive(t, expected)
	assert.Equal(t, expected, countResultsQueries(t, 40))
}

func TestEachQuoteShowsItsRepairersNextFreeSlot(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	firstSlot := testsupport.StartTime.Add(day)
	c.Book(firstSlot).RequireStatus(http.StatusCreated)
	blockSlot(c.Shop, firstSlot.Add(time.Hour), 1).RequireStatus(http.StatusOK)
	c.Server.CreateShop(testsupport.WithDistanceKm(1))
	c.Server.CreateRepairer(testsupport.WithDistanceKm(2))
	guest := c.Server.NewGuest()

	quotes := guest.ListQuotes(guest.CreateAnalysedRequest(guest.NewRequestInput()).ID, "").Items

	nextMorning := firstSlot.Add(23 * time.Hour)
	assert.Equal(t, []*time.Time{&nextMorning, &firstSlot, nil}, lo.Map(quotes, func(quote api.Quote, _ int) *time.Time { return quote.NextSlotStart }))
}

func TestTotalWithoutAnItemIsTheQuoteOnceItIsDropped(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateOffer(server.CreateRepairer())
	guest := server.NewGuest()
	input := guest.NewRequestInput(guest.NewItemInput("bonnet"), guest.NewItemInput("wing"))
	guest.CreateAnalysedRequest(input)
	share := guest.ListQuotes(input.ID, "").Items[0].ItemShares[1]
	require.Equal(t, input.Items[1].ID, share.ItemID)

	input.Version, input.Items = 2, input.Items[:1]
	guest.SaveRequest(input)

	assert.Equal(t, *share.TotalWithoutCents, guest.ListQuotes(input.ID, "").Items[0].TotalCents)
}

func TestOneRepairerIsQuotedUnderTheSavedRadiusAlone(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	distantID := c.Server.CreateRepairer(testsupport.WithDistanceKm(45))
	query := "repairerId=" + distantID.String()
	assert.Empty(t, c.Driver.ListQuotes(c.Input.ID, query).Items)

	c.Driver.ListQuotes(c.Input.ID, "radiusKm=60&services=pickup")

	assert.Equal(t, []uuid.UUID{distantID}, listRepairerIDs(c.Driver.ListQuotes(c.Input.ID, query)))
}

func TestQuotingOneRepairerKeepsTheSavedSearch(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Driver.ListQuotes(c.Input.ID, "sort=cheapest&radiusKm=60&services=pickup")

	c.Driver.ListQuotes(c.Input.ID, "repairerId="+c.Shop.ID.String())

	assert.Equal(t, api.QuoteSearch{Sort: "cheapest", Services: []api.Service{"pickup"}, RadiusKm: 60}, c.Driver.GetRequest(c.Input.ID).Search)
}
