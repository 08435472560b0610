package database_test

import (
	"errors"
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
}

func TestURLOverridesPoolTimeouts(t *testing.T) {
	t.Parallel()

	config, err := database.ParseURL("postgres://galbe@127.0.0.1/galbe?connect_timeout=3&pool_ping_timeout=5s")

	require.NoError(t, err)
	assert.Equal(t, 3*time.Second, config.ConnConfig.ConnectTimeout)
	assert.Equal(t, 5*time.Second, config.PingTimeout)
}
