// Package weather imports forecasts by department and serves them while they are fresh.
package weather

import (
	"context"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/problem"
)

const (
	maxForecastAge = 24 * time.Hour
	maxDayCount    = 14
)

// Condition is a value of the contract's WeatherCondition.
type Condition string

// The conditions.
const (
	Clear        Condition = "clear"
	PartlyCloudy Condition = "partly_cloudy"
	Cloudy       Condition = "cloudy"
	Fog          Condition = "fog"
	Rain         Condition = "rain"
	Snow         Condition = "snow"
	Hail         Condition = "hail"
	Thunderstorm Condition = "thunderstorm"
)

// Forecast is one day in one department. Temperatures are in degrees Celsius.
type Forecast struct {
	Department               string
	Date                     time.Time
	Condition                Condition
	MinTemperature           float64
	MaxTemperature           float64
	PrecipitationProbability int
}

// Report is the forecast of a place from today on. It has at least one day.
type Report struct {
	Location geo.Postcode
	Days     []dbgen.Forecast
}

// Service implements the use cases of forecasts.
type Service struct {
	db        *database.DB
	postcodes *geo.Table
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, postcodes *geo.Table, clock clock.Clock) *Service {
	return &Service{db: db, postcodes: postcodes, clock: clock}
}

// GetReport returns the forecast of a place's department.
// Errors: ForecastUnavailable, and those of geo.Table.ResolveLocation.
func (s *Service) GetReport(ctx context.Context, postcode *string, point *geo.Point) (Report, error) {
	location, err := s.postcodes.ResolveLocation(postcode, point)
	if err != nil {
		return Report{}, err
	}
	now, department := s.clock.Now(), s.postcodes.GetDepartment(location.Code)
	days, err := s.db.ListForecasts(ctx, dbgen.ListForecastsParams{
		Department: department, Today: clock.ToDate(now), ImportedFrom: now.Add(-maxForecastAge), RowLimit: maxDayCount,
	})
	if err == nil && len(days) == 0 {
		return Report{}, problem.Errorf(problem.ForecastUnavailable, "department %s has no forecast imported within %s", department, maxForecastAge)
	}
	return Report{Location: location, Days: days}, database.WrapError(err, "list forecasts")
}

// ImportForecasts replaces, in one transaction, all the forecasts of the departments in forecasts.
func (s *Service) ImportForecasts(ctx context.Context, forecasts []Forecast) error {
	now := s.clock.Now()
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		if err := tx.LockForecasts(ctx); err != nil {
			return database.WrapError(err, "lock forecasts")
		}
		if err := tx.DeleteReplacedForecasts(ctx, ListDepartments(forecasts)); err != nil {
			return database.WrapError(err, "delete replaced forecasts")
		}
		_, err := tx.InsertForecasts(ctx, lo.Map(forecasts, func(forecast Forecast, _ int) dbgen.InsertForecastsParams {
			return dbgen.InsertForecastsParams{
				Department: forecast.Department, Day: forecast.Date, Condition: string(forecast.Condition),
				MinTemperature: forecast.MinTemperature, MaxTemperature: forecast.MaxTemperature,
				PrecipitationProbability: forecast.PrecipitationProbability, ImportedAt: now,
			}
		}))
		return database.WrapError(err, "insert forecasts")
	})
}

// ListDepartments returns the distinct departments of forecasts.
func ListDepartments(forecasts []Forecast) []string {
	return lo.UniqMap(forecasts, func(forecast Forecast, _ int) string { return forecast.Department })
}
