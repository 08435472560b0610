package repairer_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

const suspendRepairer = "UPDATE repairers SET status = 'suspended' WHERE id = $1"

// directoryFixture has a directory that only learns of writes through the database, as another replica's does.
type directoryFixture struct {
	*testsupport.Server

	t         *testing.T
	directory *repairer.Directory
}

func newDirectoryFixture(t *testing.T) directoryFixture {
	t.Helper()
	return directoryFixture{Server: testsupport.NewServer(t), t: t, directory: new(repairer.Directory)}
}

func (f directoryFixture) getSnapshot(queries *dbgen.Queries) *repairer.Snapshot {
	snapshot, err := f.directory.GetSnapshot(f.t.Context(), queries, f.Clock.Now())
	require.NoError(f.t, err)
	return snapshot
}

func (f directoryFixture) listMatches() []repairer.Match {
	return f.getSnapshot(f.DB.Queries).ListMatches(repairer.Criteria{Center: testsupport.PostcodePoint, RadiusKm: repairer.DefaultRadiusKm})
}

func (f directoryFixture) listIDs() []uuid.UUID {
	return lo.Map(f.listMatches(), func(match repairer.Match, _ int) uuid.UUID { return match.Repairer.ID })
}

func TestSnapshotIsKeptWhileNothingChanges(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	fixture.CreateRepairer()
	expected := fixture.getSnapshot(fixture.DB.Queries)

	assert.Same(t, expected, fixture.getSnapshot(fixture.DB.Queries))
}

func TestNextSearchSeesEachKindOfWrite(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	require.Empty(t, fixture.listMatches())

	id := fixture.CreateRepairer()
	require.Len(t, fixture.listMatches(), 1)
	fixture.ExecuteSQL("UPDATE repairers SET body_rate_cents = 9000")
	assert.EqualValues(t, 9000, fixture.listMatches()[0].Repairer.Rates.BodyCents)
	fixture.CreateOffer(id)
	assert.Len(t, fixture.listMatches()[0].Offers, 1)
	fixture.ExecuteSQL("UPDATE offers SET active = false")
	assert.Empty(t, fixture.listMatches()[0].Offers)
	fixture.ExecuteSQL(suspendRepairer, id)
	assert.Empty(t, fixture.listMatches())
}

func TestWriteThatCommitsAfterALaterOneIsSeen(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	first, second := fixture.CreateRepairer(), fixture.CreateRepairer()

	require.NoError(t, fixture.DB.RunTransaction(t.Context(), func(tx database.Tx) error {
		_, err := tx.Conn.Exec(t.Context(), suspendRepairer, first)
		fixture.ExecuteSQL(suspendRepairer, second)
		assert.Equal(t, []uuid.UUID{first}, fixture.listIDs())
		return err
	}))

	assert.Empty(t, fixture.listIDs())
}

func TestSnapshotOfARolledBackWriteIsNotReused(t *testing.T) {
	t.Parallel()
	fixture := newDirectoryFixture(t)
	id, expectedErr := fixture.CreateRepairer(), errors.New("use case failed")

	require.ErrorIs(t, fixture.DB.RunTransaction(t.Context(), func(tx database.Tx) error {
		_, err := tx.Conn.Exec(t.Context(), suspendRepairer, id)
		require.NoError(t, err)
		fixture.getSnapshot(tx.Queries)
		return expectedErr
	}), expectedErr)

	assert.Equal(t, []uuid.UUID{id}, fixture.listIDs())
}

func TestRevisionsDoNotAccumulate(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	server.CreateOffer(server.CreateRepairer())

	assert.Equal(t, 1, server.CountRows("directory_revisions"))
}
