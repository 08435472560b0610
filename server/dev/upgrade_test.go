package main

import (
	"fmt"
	"os/exec"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/testsupport"
)

// releaseDumpPath is a pg_dump of release 0.1.0, seeded with -sample-cases, with a session of each role.
const releaseDumpPath = "testdata/release-0.1.0.dump"

type tableColumns struct {
	Table   string
	Columns string
}

func restoreRelease(t *testing.T) *database.DB {
	t.Helper()
	databaseURL := testsupport.CreateEmptyDatabase(t)
	output, err := exec.CommandContext(t.Context(), "pg_restore", "--no-owner", "--dbname", databaseURL, releaseDumpPath).CombinedOutput()
	require.NoError(t, err, string(output))
	poolConfig, err := database.ParseURL(databaseURL)
	require.NoError(t, err)
	db, err := database.ConnectWithConfig(t.Context(), poolConfig)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func queryRows[Row any](t *testing.T, db *database.DB, query string, scanRow pgx.RowToFunc[Row]) []Row {
	t.Helper()
	rows, err := db.Pool.Query(t.Context(), query)
	require.NoError(t, err)
	collected, err := pgx.CollectRows(rows, scanRow)
	require.NoError(t, err)
	return collected
}

func readTables(t *testing.T, db *database.DB, tables []tableColumns) map[string][]string {
	t.Helper()
	rowsByTable := make(map[string][]string)
	for _, table := range tables {
		query := fmt.Sprintf("SELECT ROW(%s)::text FROM %s ORDER BY 1", table.Columns, table.Table)
		rowsByTable[table.Table] = queryRows(t, db, query, pgx.RowTo[string])
	}
	return rowsByTable
}

func TestUpgradeKeepsEveryStoredValue(t *testing.T) {
	db := restoreRelease(t)
	tables := queryRows(t, db, `
		SELECT table_name::text, string_agg(quote_ident(column_name), ', ') FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'goose_db_version' GROUP BY table_name`,
		pgx.RowToStructByPos[tableColumns])
	expected := readTables(t, db, tables)
	require.NotEmpty(t, expected["bookings"])

	require.NoError(t, db.Migrate(t.Context()))

	assert.Equal(t, expected, readTables(t, db, tables))
}

func TestUpgradeGivesEachSessionItsRole(t *testing.T) {
	db := restoreRelease(t)

	require.NoError(t, db.Migrate(t.Context()))

	assert.ElementsMatch(t, []string{"driver", "repairer", "curator"}, queryRows(t, db, "SELECT role FROM sessions", pgx.RowTo[string]))
}

func TestUpgradeCopiesTheDetailsOfSubmittedPhotos(t *testing.T) {
	db := restoreRelease(t)
	expected := queryRows(t, db, `
		SELECT ROW(key, width, height, prediction -> 'Region', quality_issues)::text
		FROM submission_photos JOIN media ON key = media_key`, pgx.RowTo[string])
	require.NotEmpty(t, expected)

	require.NoError(t, db.Migrate(t.Context()))

	assert.ElementsMatch(t, expected, queryRows(t, db,
		"SELECT ROW(media_key, width, height, region, quality_issues)::text FROM submission_photos", pgx.RowTo[string]))
}
