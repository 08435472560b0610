package geo_test

import (
	"fmt"
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/geo"
)

func loadTable(t testing.TB) *geo.Table {
	t.Helper()
	table, err := geo.LoadTable()
	require.NoError(t, err)
	return table
}

func listPostcodes(t *testing.T, table *geo.Table) []geo.Postcode {
	t.Helper()
	var postcodes []geo.Postcode
	for number := range 100_000 {
		if postcode, err := table.FindPostcode(fmt.Sprintf("%05d", number)); err == nil {
			postcodes = append(postcodes, postcode)
		}
	}
	require.NotEmpty(t, postcodes)
	return postcodes
}

func TestFindPostcodeReturnsCityAndPosition(t *testing.T) {
	table := loadTable(t)
	for _, expected := range []geo.Postcode{
		{Code: "01000", City: "Bourg-en-Bresse", Point: geo.Point{Lat: 46.205, Lng: 5.226}},
		{Code: "06000", City: "Nice", Point: geo.Point{Lat: 43.70, Lng: 7.27}},
		{Code: "13008", City: "Marseille 8e", Point: geo.Point{Lat: 43.27, Lng: 5.38}},
		{Code: "20000", City: "Ajaccio", Point: geo.Point{Lat: 41.92, Lng: 8.74}},
		{Code: "69003", City: "Lyon 3e", Point: geo.Point{Lat: 45.76, Lng: 4.85}},
		{Code: "75001", City: "Paris 1er", Point: geo.Point{Lat: 48.86, Lng: 2.34}},
		{Code: "75116", City: "Paris 16e", Point: geo.Point{Lat: 48.86, Lng: 2.28}},
	} {
		t.Run(expected.Code, func(t *testing.T) {
			actual, err := table.FindPostcode(expected.Code)

			require.NoError(t, err)
			assert.Equal(t, expected.Code, actual.Code)
			assert.Equal(t, expected.City, actual.City)
			assert.Less(t, geo.CalculateDistanceKm(expected.Point, actual.Point), 1.0)
		})
	}
}

func TestFindPostcodeIgnoresSeparators(t *testing.T) {
	table := loadTable(t)
	for name, input := range map[string]string{
		"space":                 "69 003",
		"surrounding spaces":    "\t69003 \n",
		"no-break space":        "69\u00a0003",
		"narrow no-break space": "69\u202f003",
		"zero-width space":      "\u200b69003",
		"dot":                   "69.003",
		"hyphen":                "69-003",
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := table.FindPostcode(input)

			require.NoError(t, err)
			assert.Equal(t, "69003", actual.Code)
		})
	}
}

func TestFindPostcodeRejectsInput(t *testing.T) {
	table := loadTable(t)
	testCases := []struct {
		name, input string
		expected    error
	}{
		{"empty", "", geo.ErrInvalidPostcode},
		{"missing leading zero", "6000", geo.ErrInvalidPostcode},
		{"six digits", "690030", geo.ErrInvalidPostcode},
		{"letter", "2A000", geo.ErrInvalidPostcode},
		{"Réunion", "97400", geo.ErrOverseasPostcode},
		{"New Caledonia", "98800", geo.ErrOverseasPostcode},
		{"CEDEX", "69422", geo.ErrUnknownPostcode},
		{"unassigned", "00000", geo.ErrUnknownPostcode},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := table.FindPostcode(testCase.input)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestEveryPostcodeIsInMetropolitanFrance(t *testing.T) {
	for _, postcode := range listPostcodes(t, loadTable(t)) {
		lat, lng := postcode.Point.Lat, postcode.Point.Lng
		assert.True(t, lat > 41.3 && lat < 51.1 && lng > -5.2 && lng < 9.6, "%+v", postcode)
	}
}

func TestEveryPostcodeIsWithinCoverage(t *testing.T) {
	table := loadTable(t)
	for _, postcode := range listPostcodes(t, table) {
		_, err := table.FindNearestPostcode(postcode.Point)

		assert.NoError(t, err, "%+v", postcode)
	}
}

func TestFindNearestPostcode(t *testing.T) {
	table := loadTable(t)
	testCases := []struct {
		name         string
		point        geo.Point
		expectedCode string
	}{
		{"Part-Dieu station, Lyon", geo.Point{Lat: 45.7606, Lng: 4.8594}, "69003"},
		{"Place Léon-Blum, Paris", geo.Point{Lat: 48.8580, Lng: 2.3800}, "75011"},
		{"Bonifacio, Corsica", geo.Point{Lat: 41.3874, Lng: 9.1593}, "20169"},
		{"lowest of the codes that share Toulouse", geo.Point{Lat: 43.6045, Lng: 1.4440}, "31000"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := table.FindNearestPostcode(testCase.point)

			require.NoError(t, err)
			assert.Equal(t, testCase.expectedCode, actual.Code)
		})
	}
}

func TestFindNearestPostcodeSkipsApproximatePositions(t *testing.T) {
	table := loadTable(t)
	// The position of this suburb is the centroid of Greater Lyon.
	suburb, err := table.FindPostcode("69450")
	require.NoError(t, err)

	actual, err := table.FindNearestPostcode(suburb.Point)

	require.NoError(t, err)
	assert.Equal(t, "69003", actual.Code)
}

func TestFindNearestPostcodeRejectsPositionOutsideCoverage(t *testing.T) {
	table := loadTable(t)
	for name, point := range map[string]geo.Point{
		"Brussels":       {Lat: 50.85, Lng: 4.35},
		"Fort-de-France": {Lat: 14.60, Lng: -61.07},
		"zero value":     {},
		"out of range":   {Lat: paris.Lat + 360, Lng: paris.Lng},
		"not a number":   {Lat: math.NaN(), Lng: math.NaN()},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := table.FindNearestPostcode(point)

			assert.ErrorIs(t, err, geo.ErrOutsideCoverage)
		})
	}
}

func BenchmarkFindNearestPostcode(b *testing.B) {
	table := loadTable(b)
	for b.Loop() {
		if _, err := table.FindNearestPostcode(paris); err != nil {
			b.Fatal(err)
		}
	}
}
