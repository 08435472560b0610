package geo_test

import (
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/geo"
)

func TestCommuneIsFoundAsPeopleTypeIt(t *testing.T) {
	table := lo.Must(geo.LoadTable())
	for _, testCase := range []struct{ postcode, typed, expected string }{
		{"42000", "ST ETIENNE", "Saint-Étienne"},
		{"42000", "saint-e\u0301tienne cedex 1", "Saint-Étienne"},
		{"69003", "Lyon", "Lyon 3e"},
		{"69003", "lyon 3ème arrondissement", "Lyon 3e"},
		{"94240", "l’hay les roses", "L'Haÿ-les-Roses"},
		{"94200", "Ivry s/Seine", "Ivry-sur-Seine"},
		{"76600", "Havre", "Le Havre"},
	} {
		actual, err := table.FindCommune(testCase.postcode, testCase.typed)
		require.NoError(t, err)
		assert.Equal(t, testCase.expected, actual.City)
	}
}

func TestCommunesOfOnePostcodeHaveTheirOwnPositions(t *testing.T) {
	table := lo.Must(geo.LoadTable())

	mende, badaroux := lo.Must(table.FindCommune("48000", "Mende")), lo.Must(table.FindCommune("48000", "Badaroux"))

	assert.InDelta(t, 4, geo.CalculateDistanceKm(mende.Point, badaroux.Point), 1.5)
}

func TestUnknownCommuneKeepsItsNameAtThePostcodePosition(t *testing.T) {
	table := lo.Must(geo.LoadTable())
	expected := lo.Must(table.FindPostcode("48000"))
	expected.City = "Causse d’Auge"

	assert.Equal(t, expected, lo.Must(table.FindCommune("48000", "Causse d’Auge")))
}

func TestEveryPostcodeHasAMetropolitanDepartment(t *testing.T) {
	table := lo.Must(geo.LoadTable())

	assert.Equal(t, []string{"01", "2A", "2B"}, []string{table.GetDepartment("01000"), table.GetDepartment("20000"), table.GetDepartment("20200")})
	assert.Len(t, table.ListDepartments(), 96)
	assert.NotContains(t, table.ListDepartments(), "")
}
