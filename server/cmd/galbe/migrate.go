package main

import (
	"context"

	"github.com/spf13/cobra"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/database"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			return runWithDatabase(command.Context(), func(*database.DB) error { return nil })
		},
	}
}

// runWithDatabase calls run with the database at DATABASE_URL, once it is migrated.
func runWithDatabase(ctx context.Context, run func(*database.DB) error) error {
	settings, err := config.LoadDatabase()
	if err != nil {
		return err
	}
	db, err := app.OpenDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer db.Close()
	return run(db)
}
