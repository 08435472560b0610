package main

import (
	"github.com/spf13/cobra"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/config"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply the pending migrations",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.LoadDatabase()
			if err != nil {
				return err
			}
			db, err := app.OpenDatabase(command.Context(), settings)
			if err != nil {
				return err
			}
			db.Close()
			return nil
		},
	}
}
