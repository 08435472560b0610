package httpapi_test

import (
	"context"
	"net/http"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/testsupport"
)

// roundTripCounter counts the single statements and the batches of a pool.
type roundTripCounter struct{ count atomic.Int64 }

func (c *roundTripCounter) TraceQueryStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceQueryStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (c *roundTripCounter) TraceBatchStart(ctx context.Context, _ *pgx.Conn, _ pgx.TraceBatchStartData) context.Context {
	c.count.Add(1)
	return ctx
}

func (*roundTripCounter) TraceQueryEnd(context.Context, *pgx.Conn, pgx.TraceQueryEndData)     {}
func (*roundTripCounter) TraceBatchQuery(context.Context, *pgx.Conn, pgx.TraceBatchQueryData) {}
func (*roundTripCounter) TraceBatchEnd(context.Context, *pgx.Conn, pgx.TraceBatchEndData)     {}

func (c *roundTripCounter) countDuring(call func()) int {
	c.count.Store(0)
	call()
	return int(c.count.Load())
}

func newCountedServer(t *testing.T) (*testsupport.Server, *roundTripCounter) {
	t.Helper()
	var counter roundTripCounter
	return testsupport.NewServer(t, func(dependencies *app.Dependencies) {
		config := dependencies.DB.Pool.Config()
		config.ConnConfig.Tracer = &counter
		db, err := database.ConnectWithConfig(t.Context(), config)
		require.NoError(t, err)
		t.Cleanup(db.Close)
		dependencies.DB = db
	}), &counter
}

func TestFirstSearchTakesSixRoundTripsForAnyNumberOfRepairers(t *testing.T) {
	t.Parallel()
	for _, repairerCount := range []int{1, 40} {
		server, counter := newCountedServer(t)
		for range repairerCount {
			repairerID := server.CreateRepairer()
			server.CreateOffer(repairerID)
			server.SetTemplate(repairerID, 9*60, 12*60, 60, 1)
		}
		driver := server.NewDriver()
		request := driver.CreateAnalysedRequest(driver.NewRequestInput())
		// This loads the directory.
		driver.Get("/promotions?postcode=" + testsupport.Postcode).RequireStatus(http.StatusOK)

		assert.Equal(t, 6, counter.countDuring(func() {
			require.Equal(t, repairerCount, driver.ListQuotes(request.ID, "sort=cheapest").MatchCount)
		}))
	}
}

func TestBookingTakesAtMostElevenRoundTrips(t *testing.T) {
	t.Parallel()
	server, counter := newCountedServer(t)
	c := testsupport.NewCase(server.NewDriver(), server.CreateShop(), api.RequestStatusAccepted)
	c.Driver = c.Driver.WithIdempotencyKey()

	// One of them notifies the mail workers, which River skips when it has just done so.
	assert.LessOrEqual(t, counter.countDuring(func() { c.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated) }), 11)
}
