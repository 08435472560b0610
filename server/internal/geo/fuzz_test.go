package geo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/geo"
)

func FuzzFoundCommuneIsFoundAgain(f *testing.F) {
	table, err := geo.LoadTable()
	require.NoError(f, err)
	f.Add("69 003", "Lyon 3ème")
	f.Add("42000", "st etienne")
	f.Add("97400", "")
	f.Fuzz(func(t *testing.T, postcode, city string) {
		expected, err := table.FindCommune(postcode, city)
		if err != nil {
			return
		}
		actual, err := table.FindCommune(expected.Code, expected.City)
		require.NoError(t, err)
		assert.Equal(t, expected, actual)
	})
}
