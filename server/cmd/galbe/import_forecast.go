package main

import (
	"fmt"
	"os"
	"time"

	"github.com/samber/lo"
	"github.com/spf13/cobra"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/weather"
)

func newImportForecastCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "import-forecast FILE",
		Short: "Replace the forecasts of the departments in a CSV file",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			content, err := os.ReadFile(arguments[0])
			if err != nil {
				return err
			}
			postcodes, err := geo.LoadTable()
			if err != nil {
				return err
			}
			forecasts, err := weather.ParseFile(content, postcodes.ListDepartments())
			if err != nil {
				return fmt.Errorf("%s: %w; nothing was imported", arguments[0], err)
			}
			return runWithDatabase(command.Context(), func(db *database.DB) error {
				if err := weather.NewService(db, postcodes, clock.System{}).ImportForecasts(command.Context(), forecasts); err != nil {
					return err
				}
				_, err := fmt.Fprintln(command.OutOrStdout(), summariseImport(forecasts))
				return err
			})
		},
	}
}

// summariseImport shows the dates as they were read, which exposes a single month-first date.
func summariseImport(forecasts []weather.Forecast) string {
	dates := lo.Map(forecasts, func(forecast weather.Forecast, _ int) time.Time { return forecast.Date })
	return fmt.Sprintf("Imported forecasts from %s to %s (rows: %d, departments: %d)",
		lo.Earliest(dates...).Format(time.DateOnly), lo.Latest(dates...).Format(time.DateOnly),
		len(forecasts), len(weather.ListDepartments(forecasts)))
}
