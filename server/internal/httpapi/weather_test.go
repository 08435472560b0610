package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/weather"
)

// importForecasts imports one department, on dates in days from testsupport.StartTime.
func importForecasts(t *testing.T, server *testsupport.Server, department string, dayOffsets ...int) {
	t.Helper()
	forecasts := lo.Map(dayOffsets, func(offset, _ int) weather.Forecast {
		return weather.Forecast{Department: department, Date: clock.ToDate(testsupport.StartTime).AddDate(0, 0, offset), Condition: weather.Rain}
	})
	require.NoError(t, weather.NewService(server.DB, lo.Must(geo.LoadTable()), server.Clock).ImportForecasts(t.Context(), forecasts))
}

func listForecastDates(server *testsupport.Server, query string) []string {
	days := testsupport.Get[api.Weather](server.NewAnonymousClient(), "/weather?"+query).Days
	return lo.Map(days, func(day api.ForecastDay, _ int) string { return day.Date.String() })
}

func TestForecastOfTheDepartmentStartsToday(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	importForecasts(t, server, "2A", 1, -1, 0)

	assert.Equal(t, []string{"2027-01-11", "2027-01-12"}, listForecastDates(server, "postcode=20000"))
	assert.Equal(t, []string{"2027-01-11", "2027-01-12"}, listForecastDates(server, "lat=41.92&lng=8.74"))
	server.NewAnonymousClient().Get("/weather?postcode=20200").RequireProblem(http.StatusNotFound, api.ProblemCodeForecastUnavailable)
}

func TestForecastIsUnavailableAfter24Hours(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	importForecasts(t, server, "69", 0, 1)

	server.Clock.Set(testsupport.StartTime.Add(24 * time.Hour))
	assert.Equal(t, []string{"2027-01-12"}, listForecastDates(server, "postcode=69003"))

	server.Clock.Set(testsupport.StartTime.Add(24*time.Hour + time.Second))
	server.NewAnonymousClient().Get("/weather?postcode=69003").RequireProblem(http.StatusNotFound, api.ProblemCodeForecastUnavailable)
}

func TestImportReplacesOnlyItsDepartments(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	importForecasts(t, server, "69", 0, 1)
	importForecasts(t, server, "75", 0)

	importForecasts(t, server, "69", 2)

	assert.Equal(t, []string{"2027-01-13"}, listForecastDates(server, "postcode=69003"))
	assert.Equal(t, []string{"2027-01-11"}, listForecastDates(server, "postcode=75011"))
}

func TestWeatherNeedsAWholeLocation(t *testing.T) {
	t.Parallel()
	client := testsupport.NewServer(t).NewAnonymousClient()

	client.Get("/weather").RequireValidationErrors(testsupport.FieldErrors{"postcode": "required"})
	client.Get("/weather?lat=45").RequireValidationErrors(testsupport.FieldErrors{"lng": "required"})
}
