package database

import (
	"context"
	"database/sql"
	"fmt"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"galbe.fr/server/migrations"
)

const (
	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 600

	// A River release with a newer schema needs a further migration, made by newRiverMigration.
	riverMigrationVersion = 6
	riverSchemaVersion    = 8
)

// Migrate applies the pending migrations. An advisory lock serialises replicas that start together.
// It uses connections of its own, since building an index can outlast the statement timeout.
func (db *DB) Migrate(ctx context.Context) error {
	migrationDB, err := ConnectWithoutTimeout(ctx, db.Pool.Config())
	if err != nil {
		return err
	}
	defer migrationDB.Close()
	return migrationDB.applyMigrations(ctx)
}

func (db *DB) applyMigrations(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	sqlDB := stdlib.OpenDBFromPool(db.Pool)
	defer sqlDB.Close()

	provider, err := goose.NewProvider(goose.DialectPostgres, sqlDB, migrations.Files,
		goose.WithSessionLocker(locker), goose.WithAllowOutofOrder(true), goose.WithGoMigrations(db.newRiverMigration(riverMigrationVersion, riverSchemaVersion)))
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// newRiverMigration returns the goose migration version, which takes River's tables to schemaVersion.
func (db *DB) newRiverMigration(version int64, schemaVersion int) *goose.Migration {
	return goose.NewGoMigration(version, &goose.GoFunc{RunDB: func(ctx context.Context, _ *sql.DB) error {
		migrator, err := rivermigrate.New(riverpgxv5.New(db.Pool), nil)
		if err != nil {
			return err
		}
		_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, &rivermigrate.MigrateOpts{TargetVersion: schemaVersion})
		return err
	}}, nil)
}
