package seed_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/testsupport"
)

func TestSeededMarket(t *testing.T) {
	server := testsupport.NewServer(t)
	for range 2 {
		require.NoError(t, seed.LoadData(t.Context(), server.DB, server.MediaStore, server.Clock.Now()))
	}
	guest := server.NewGuest()
	request := guest.CreateAnalysedRequest(guest.NewRequestInput())
	searchQuotes := func(postcode, query string) api.QuoteList {
		guest.Put(testsupport.FormatRequestPath(request.ID, "/location"), api.LocationInput{Postcode: &postcode}).RequireStatus(http.StatusOK)
		return guest.ListQuotes(request.ID, query)
	}
	cityPostcodes := []string{"75011", "69003", "13008"}

	t.Run("each city has three repairers within 10 km for each kind of work", func(t *testing.T) {
		for _, postcode := range cityPostcodes {
			quotes := searchQuotes(postcode, "services=glass&services=paintless_dent_repair").Items
			require.Len(t, quotes, 3, postcode)
			assert.Less(t, quotes[2].DistanceKm, 10.0, postcode)
			assert.Len(t, searchQuotes(postcode, "services=appraisal").Items, 3, postcode)
		}
	})
	t.Run("each sort has another first repairer", func(t *testing.T) {
		for _, postcode := range cityPostcodes {
			names := lo.UniqMap([]string{"closest", "cheapest", "best_rated"}, func(sort string, _ int) string {
				return searchQuotes(postcode, "sort="+sort).Items[0].Repairer.BusinessName
			})
			assert.Len(t, names, 3, postcode)
		}
	})
	t.Run("Mende has one repairer, and a second within 60 km", func(t *testing.T) {
		assert.Equal(t, 1, searchQuotes("48000", "").MatchCount)
		assert.Equal(t, 2, searchQuotes("48000", "radiusKm=60").MatchCount)
	})
	t.Run("Brest has no repairer", func(t *testing.T) {
		assert.Zero(t, searchQuotes("29200", "radiusKm=60").MatchCount)
	})
	t.Run("a shop's photos are served", func(t *testing.T) {
		repairerID := searchQuotes("48000", "").Items[0].Repairer.ID
		photos := testsupport.Decode[api.Repairer](guest.Get("/repairers/"+repairerID.String()), http.StatusOK).Photos
		require.Len(t, photos, 3)
		assert.Equal(t, http.StatusOK, server.NewAnonymousClient().Get(photos[2].URL).Status)
	})
}
