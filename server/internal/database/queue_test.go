package database_test

import (
	"errors"
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/testsupport"
)

const roleConstraint = "users_role_check"

func newUser(role string) dbgen.InsertUserIfAbsentParams {
	id := uuid.New()
	return dbgen.InsertUserIfAbsentParams{ID: id, Role: role, Email: id.String() + "@galbe.test", Name: "Camille", Language: "fr"}
}

func queueUser(t *testing.T, tx database.Tx, user dbgen.InsertUserIfAbsentParams) (getRowCount func() (int64, error)) {
	t.Helper()
	return database.QueueQuery(t.Context(), tx, (*dbgen.Queries).InsertUserIfAbsent, user)
}

// sendersByName has a call for each way in which a transaction can send its queue.
var sendersByName = map[string]func(*testing.T, database.Tx) error{
	"exec": func(t *testing.T, tx database.Tx) error {
		t.Helper()
		return tx.DeleteUser(t.Context(), uuid.New())
	},
	"one row": func(t *testing.T, tx database.Tx) error {
		t.Helper()
		_, err := tx.CountPendingEmails(t.Context())
		return err
	},
	"many rows": func(t *testing.T, tx database.Tx) error {
		t.Helper()
		_, err := tx.ListVehicles(t.Context(), uuid.New())
		return err
	},
	"copy": func(t *testing.T, tx database.Tx) error {
		t.Helper()
		_, err := tx.InsertSlotTemplates(t.Context(), nil)
		return err
	},
	"commit": func(*testing.T, database.Tx) error { return nil },
}

func TestQueuedWriteIsCommitted(t *testing.T) {
	t.Parallel()
	db := testsupport.NewDatabase(t)
	for name, send := range sendersByName {
		user := newUser("driver")

		require.NoError(t, db.RunTransaction(t.Context(), func(tx database.Tx) error {
			queueUser(t, tx, user)
			return send(t, tx)
		}), name)

		_, err := db.GetUser(t.Context(), user.ID)
		assert.NoError(t, err, name)
	}
}

func TestFailedQueuedWriteRollsBack(t *testing.T) {
	t.Parallel()
	db := testsupport.NewDatabase(t)
	for name, send := range sendersByName {
		valid := newUser("driver")

		err := db.RunTransaction(t.Context(), func(tx database.Tx) error {
			queueUser(t, tx, valid)
			queueUser(t, tx, newUser("unknown"))
			return send(t, tx)
		})

		assert.True(t, database.IsConstraintViolation(err, roleConstraint), "%s: %v", name, err)
		assert.ErrorContains(t, err, "InsertUserIfAbsent", name)
		_, err = db.GetUser(t.Context(), valid.ID)
		assert.ErrorIs(t, err, pgx.ErrNoRows, name)
	}
}

func TestFailedTransactionDiscardsItsQueue(t *testing.T) {
	t.Parallel()
	db, user, expectedErr := testsupport.NewDatabase(t), newUser("driver"), errors.New("use case failed")

	err := db.RunTransaction(t.Context(), func(tx database.Tx) error {
		queueUser(t, tx, user)
		return expectedErr
	})

	require.ErrorIs(t, err, expectedErr)
	_, err = db.GetUser(t.Context(), user.ID)
	assert.ErrorIs(t, err, pgx.ErrNoRows)
}

func TestQueuedStatementsRunInOrder(t *testing.T) {
	t.Parallel()
	user := newUser("driver")

	require.NoError(t, testsupport.NewDatabase(t).RunTransaction(t.Context(), func(tx database.Tx) error {
		getBefore := database.QueueQuery(t.Context(), tx, (*dbgen.Queries).GetUser, user.ID)
		queueUser(t, tx, user)
		getAfter := database.QueueQuery(t.Context(), tx, (*dbgen.Queries).GetUser, user.ID)

		after, err := getAfter()
		assert.Equal(t, user.Email, after.Email)
		_, beforeErr := getBefore()
		assert.ErrorIs(t, beforeErr, pgx.ErrNoRows)
		return err
	}))
}

func TestMissingRowAfterAQueuedWriteKeepsTheTransaction(t *testing.T) {
	t.Parallel()

	rowCount, err := database.RunTransactionWithResult(t.Context(), testsupport.NewDatabase(t), func(tx database.Tx) (int64, error) {
		getRowCount := queueUser(t, tx, newUser("driver"))
		_, err := tx.GetUser(t.Context(), uuid.New())
		assert.ErrorIs(t, err, pgx.ErrNoRows)
		return getRowCount()
	})

	require.NoError(t, err)
	assert.EqualValues(t, 1, rowCount)
}
