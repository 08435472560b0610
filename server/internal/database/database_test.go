package database_test

import (
	"errors"
	"net/url"
	"runtime"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/testsupport"
)

func TestReplicasCanMigrateTogether(t *testing.T) {
	t.Parallel()
	databaseURL := testsupport.CreateEmptyDatabase(t)
	var group errgroup.Group
	for range 3 {
		db, err := database.Connect(t.Context(), databaseURL)
		require.NoError(t, err)
		t.Cleanup(db.Close)
		group.Go(func() error { return db.Migrate(t.Context()) })
	}

	assert.NoError(t, group.Wait())
}

func TestFailedTransactionRollsBack(t *testing.T) {
	t.Parallel()
	db, key, expectedErr := testsupport.NewDatabase(t), uuid.New(), errors.New("use case failed")

	err := db.RunTransaction(t.Context(), func(tx database.Tx) error {
		require.NoError(t, tx.InsertMedia(t.Context(), dbgen.InsertMediaParams{Key: key, Purpose: "damage", Width: 1, Height: 1}))
		return expectedErr
	})

	require.ErrorIs(t, err, expectedErr)
	_, err = db.GetMediaAccess(t.Context(), dbgen.GetMediaAccessParams{Key: key})
	assert.ErrorIs(t, err, pgx.ErrNoRows)
}

func TestPoolTimeoutsHaveDefaults(t *testing.T) {
	t.Parallel()

	config, err := database.ParseURL("postgres://galbe@127.0.0.1/galbe")

	require.NoError(t, err)
	assert.Equal(t, 10*time.Second, config.ConnConfig.ConnectTimeout)
	assert.Equal(t, 2*time.Second, config.PingTimeout)
	assert.Equal(t, "30s", config.ConnConfig.RuntimeParams["statement_timeout"])
}

func TestURLOverridesPoolTimeouts(t *testing.T) {
	t.Parallel()

	config, err := database.ParseURL("postgres://galbe@127.0.0.1/galbe?connect_timeout=3&pool_ping_timeout=5s")

	require.NoError(t, err)
	assert.Equal(t, 3*time.Second, config.ConnConfig.ConnectTimeout)
	assert.Equal(t, 5*time.Second, config.PingTimeout)
}

func TestPoolHasAtLeastSixteenConnectionsUnlessTheURLSetsItsSize(t *testing.T) {
	t.Parallel()

	for query, expected := range map[string]int{"": max(16, runtime.NumCPU()), "?pool_max_conns=3": 3} {
		config, err := database.ParseURL("postgres://galbe@127.0.0.1/galbe" + query)

		require.NoError(t, err)
		assert.EqualValues(t, expected, config.MaxConns, query)
	}
}

func connectWithStatementTimeout(t *testing.T, timeout string) *database.DB {
	t.Helper()
	databaseURL, err := url.Parse(testsupport.CreateEmptyDatabase(t))
	require.NoError(t, err)
	query := databaseURL.Query()
	query.Set("statement_timeout", timeout)
	databaseURL.RawQuery = query.Encode()
	db, err := database.Connect(t.Context(), databaseURL.String())
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func TestSlowStatementIsCancelled(t *testing.T) {
	t.Parallel()

	_, err := connectWithStatementTimeout(t, "500ms").Pool.Exec(t.Context(), "SELECT pg_sleep(20)")

	assert.ErrorContains(t, err, "SQLSTATE 57014")
}

func TestMigrationOutlastsTheStatementTimeout(t *testing.T) {
	t.Parallel()
	db := connectWithStatementTimeout(t, "500ms")
	// The first migration creates this domain too, so it waits for the transaction to end.
	blocker, err := db.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = blocker.Exec(t.Context(), "CREATE DOMAIN language AS text")
	require.NoError(t, err)
	var group errgroup.Group

	group.Go(func() error { return db.Migrate(t.Context()) })

	assert.Eventually(t, func() bool {
		return db.Pool.QueryRow(t.Context(), `SELECT FROM pg_stat_activity
			WHERE datname = current_database() AND wait_event_type = 'Lock' AND query_start < now() - interval '1 second'`).Scan() == nil
	}, 30*time.Second, 100*time.Millisecond)
	require.NoError(t, blocker.Rollback(t.Context()))
	assert.NoError(t, group.Wait())
}
