package weather_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/weather"
)

func FuzzParsedForecastsAreInRange(f *testing.F) {
	f.Add([]byte(cleanFile))
	f.Add([]byte(frenchFile))
	f.Add([]byte(header + "01,2027-02-01,hail,NaN,Inf,1e1\n"))
	f.Fuzz(func(t *testing.T, content []byte) {
		forecasts, err := weather.ParseFile(content, departments)

		assert.NotEqual(t, err == nil, len(forecasts) == 0, "a file gives either forecasts or an error")
		for _, forecast := range forecasts {
			assert.Contains(t, departments, forecast.Department)
			assert.True(t, -60 <= forecast.MinTemperature && forecast.MinTemperature <= forecast.MaxTemperature && forecast.MaxTemperature <= 60, forecast)
			assert.InDelta(t, 50, forecast.PrecipitationProbability, 50)
		}
	})
}
