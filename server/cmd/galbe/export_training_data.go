package main

import (
	"fmt"

	"github.com/spf13/cobra"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/trainingdata"
)

func newExportTrainingDataCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "export-training-data DIRECTORY",
		Short: "Write the labelled photos of drivers who opted in, with a training manifest",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			settings, err := config.LoadStorage()
			if err != nil {
				return err
			}
			store, err := media.NewStore(settings.MediaDirectory)
			if err != nil {
				return err
			}
			db, err := app.OpenDatabase(command.Context(), settings.Database)
			if err != nil {
				return err
			}
			defer db.Close()
			// One query lists every labelled photo.
			exportDB, err := database.ConnectWithoutTimeout(command.Context(), db.Pool.Config())
			if err != nil {
				return err
			}
			defer exportDB.Close()
			photoCount, err := trainingdata.ExportPhotos(command.Context(), exportDB, store, arguments[0])
			if err != nil {
				return err
			}
			_, err = fmt.Fprintf(command.OutOrStdout(), "Photos exported to %s: %d\n", arguments[0], photoCount)
			return err
		},
	}
}
