// Package testsupport runs the real server on a database of its own for each test, and provides
// clients and factories. It needs DATABASE_URL, whose database does not have to exist.
package testsupport

import (
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"testing"

	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/migrations"
)

// poolSize keeps parallel tests within PostgreSQL's default of 100 connections.
const poolSize = 4

// NewDatabase returns a migrated database that is dropped when the test passes.
func NewDatabase(tb testing.TB) *database.DB {
	tb.Helper()
	poolConfig, err := database.ParseURL(createDatabase(tb, schemaMigrator{}))
	require.NoError(tb, err)
	poolConfig.MaxConns = poolSize
	db, err := database.ConnectWithConfig(tb.Context(), poolConfig)
	require.NoError(tb, err)
	tb.Cleanup(db.Close)
	return db
}

// CreateEmptyDatabase returns the URL of a database without a schema.
func CreateEmptyDatabase(tb testing.TB) string {
	tb.Helper()
	return createDatabase(tb, pgtestdb.NoopMigrator{})
}

func createDatabase(tb testing.TB, migrator pgtestdb.Migrator) string {
	tb.Helper()
	databaseURL := os.Getenv("DATABASE_URL")
	require.NotEmpty(tb, databaseURL, "DATABASE_URL must be the address of a PostgreSQL server")
	address, err := url.Parse(databaseURL)
	require.NoError(tb, err, "DATABASE_URL must be a URL")
	poolConfig, err := database.ParseURL(databaseURL)
	require.NoError(tb, err)
	// Reusing the role of DATABASE_URL keeps pgtestdb from adding one with a published password.
	role := pgtestdb.Role{Username: poolConfig.ConnConfig.User, Password: url.PathEscape(poolConfig.ConnConfig.Password)}
	return pgtestdb.Custom(tb, pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      address.Hostname(),
		Port:                      strconv.Itoa(int(poolConfig.ConnConfig.Port)),
		User:                      role.Username,
		Password:                  role.Password,
		Database:                  "postgres",
		Options:                   address.RawQuery,
		TestRole:                  &role,
		ForceTerminateConnections: true,
	}, migrator).URL()
}

// schemaMigrator builds the template database that pgtestdb clones.
type schemaMigrator struct{}

func (schemaMigrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (schemaMigrator) Migrate(ctx context.Context, _ *sql.DB, template pgtestdb.Config) error {
	db, err := app.OpenDatabase(ctx, config.Database{DatabaseURL: template.URL()})
	if err != nil {
		return err
	}
	db.Close()
	return nil
}
