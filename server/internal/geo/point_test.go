package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/internal/geo"
)

var (
	paris = geo.Point{Lat: 48.8566, Lng: 2.3522}
	lyon  = geo.Point{Lat: 45.7640, Lng: 4.8357}
)

func TestCalculateDistanceKm(t *testing.T) {
	testCases := []struct {
		name       string
		a, b       geo.Point
		expectedKm float64
	}{
		{"same point", paris, paris, 0},
		{"Paris to Lyon", paris, lyon, 391.5},
		{"one degree of latitude", geo.Point{Lat: 45}, geo.Point{Lat: 46}, 111.2},
		{"across the prime meridian", geo.Point{Lat: 60, Lng: -0.5}, geo.Point{Lat: 60, Lng: 0.5}, 55.6},
		{"antipodes", geo.Point{Lat: 45, Lng: 5}, geo.Point{Lat: -45, Lng: -175}, 20015.1},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actualKm := geo.CalculateDistanceKm(testCase.a, testCase.b)

			assert.InDelta(t, testCase.expectedKm, actualKm, 0.1)
		})
	}
}

func TestCalculateBoundingBox(t *testing.T) {
	t.Run("each edge is radiusKm from the center", func(t *testing.T) {
		southWest, northEast := geo.CalculateBoundingBox(lyon, 50)

		for _, edge := range []geo.Point{
			{Lat: southWest.Lat, Lng: lyon.Lng},
			{Lat: northEast.Lat, Lng: lyon.Lng},
			{Lat: lyon.Lat, Lng: southWest.Lng},
			{Lat: lyon.Lat, Lng: northEast.Lng},
		} {
			assert.InDelta(t, 50, geo.CalculateDistanceKm(lyon, edge), 0.01, "edge %v", edge)
		}
	})

	t.Run("returns the south-west corner first", func(t *testing.T) {
		southWest, northEast := geo.CalculateBoundingBox(lyon, 50)

		assert.Less(t, southWest.Lat, northEast.Lat)
		assert.Less(t, southWest.Lng, northEast.Lng)
	})

	t.Run("spans all longitudes around a pole", func(t *testing.T) {
		southWest, northEast := geo.CalculateBoundingBox(geo.Point{Lat: 89.9}, 50)

		assert.Equal(t, -180.0, southWest.Lng)
		assert.Equal(t, geo.Point{Lat: 90, Lng: 180}, northEast)
	})

	t.Run("spans all longitudes across the antimeridian", func(t *testing.T) {
		southWest, northEast := geo.CalculateBoundingBox(geo.Point{Lng: 179.9}, 50)

		assert.Equal(t, -180.0, southWest.Lng)
		assert.Equal(t, 180.0, northEast.Lng)
	})
}
