package main

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/jackc/pgx/v5"

	"galbe.fr/server/internal/database"
)

const resettableSuffix = "_e2e"

// prepareDatabase creates the database of databaseURL when it is missing. With reset, it drops it first.
func prepareDatabase(ctx context.Context, databaseURL string, reset bool) error {
	config, err := database.ParseURL(databaseURL)
	if err != nil {
		return err
	}
	name := config.ConnConfig.Database
	if name == "" {
		return errors.New("DATABASE_URL names no database")
	}
	if reset && !strings.HasSuffix(name, resettableSuffix) {
		return fmt.Errorf("-reset refuses database %q of DATABASE_URL: its name does not end in %s", name, resettableSuffix)
	}

	config.ConnConfig.Database = "postgres"
	admin, err := database.ConnectWithConfig(ctx, config)
	if err != nil {
		return err
	}
	defer admin.Close()

	identifier := pgx.Identifier{name}.Sanitize()
	if reset {
		if _, err := admin.Pool.Exec(ctx, "DROP DATABASE IF EXISTS "+identifier+" WITH (FORCE)"); err != nil {
			return fmt.Errorf("drop database %s: %w", identifier, err)
		}
	}
	var exists bool
	if err := admin.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists); err != nil {
		return fmt.Errorf("find database %s: %w", identifier, err)
	}
	if exists {
		return nil
	}
	if _, err := admin.Pool.Exec(ctx, "CREATE DATABASE "+identifier); err != nil {
		return fmt.Errorf("create database %s: %w", identifier, err)
	}
	return nil
}
