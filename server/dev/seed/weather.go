package seed

import (
	"context"
	"math"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/weather"
)

// sampleDays repeat in each department. A temperature offset is relative to the season's mean.
var sampleDays = []struct {
	condition         weather.Condition
	temperatureOffset float64
	probability       int
}{
	{weather.PartlyCloudy, 1, 10},
	{weather.Clear, 2, 0},
	{weather.Cloudy, 0, 30},
	{weather.Rain, -1, 85},
	{weather.Thunderstorm, 1, 70},
	{weather.Fog, -3, 15},
	{weather.Clear, -1, 5},
}

// LoadSampleWeather replaces every department's forecast with a fictitious week that starts today.
func LoadSampleWeather(ctx context.Context, db *database.DB, source clock.Clock) error {
	postcodes, err := geo.LoadTable()
	if err != nil {
		return err
	}
	const yearlyMean, yearlyAmplitude, dailyAmplitude, coldestYearDay, yearDayCount = 13, 8, 4, 15, 365
	today := clock.ToDate(source.Now())
	seasonalMean := math.Round(yearlyMean - yearlyAmplitude*math.Cos(2*math.Pi*float64(today.YearDay()-coldestYearDay)/yearDayCount))
	var forecasts []weather.Forecast
	for departmentIndex, department := range postcodes.ListDepartments() {
		for offset := range sampleDays {
			sample := sampleDays[(departmentIndex+offset)%len(sampleDays)]
			mean := seasonalMean + sample.temperatureOffset
			forecasts = append(forecasts, weather.Forecast{
				Department: department, Date: today.AddDate(0, 0, offset), Condition: sample.condition,
				MinTemperature: mean - dailyAmplitude, MaxTemperature: mean + dailyAmplitude, PrecipitationProbability: sample.probability,
			})
		}
	}
	return weather.NewService(db, postcodes, source).ImportForecasts(ctx, forecasts)
}
