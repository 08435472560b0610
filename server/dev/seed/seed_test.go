package seed_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/testsupport"
)

func signIn(server *testsupport.Server, login string) *testsupport.Client {
	guest := server.NewGuest()
	response := guest.Post("/auth/sign-in", api.SignInInput{Email: login + "@galbe.test", Password: seed.Password})
	return guest.WithSession(testsupport.Decode[api.Session](response, http.StatusOK))
}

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
	t.Run("the curator has one shop to review", func(t *testing.T) {
		assert.Len(t, testsupport.Get[api.CuratedShopPage](signIn(server, "curator"), "/curation/repairers?status=pending").Items, 1)
	})
	t.Run("a shop's profile is valid as it stands", func(t *testing.T) {
		for _, login := range []string{"canuts", "part-dieu"} {
			owner := signIn(server, login)
			shop := testsupport.Get[api.Shop](owner, "/shop")
			assert.Equal(t, shop, owner.SaveShop(api.ShopInput{
				BusinessName: shop.BusinessName, RegNumber: shop.RegNumber, Phone: shop.Phone, Address: shop.Address,
				Postcode: shop.Postcode, City: shop.City, Coordinates: shop.Coordinates, Rates: shop.Rates, Services: shop.Services,
				PhotoKeys: lo.Map(shop.Photos, func(photo api.Photo, _ int) uuid.UUID { return photo.Key }), CharterAccepted: true,
			}))
		}
	})
	t.Run("each rating is the sum of its reviews", func(t *testing.T) {
		assert.Zero(t, server.CountRows(`repairers WHERE (rating_count, rating_sum) <>
			(SELECT count(*), coalesce(sum(stars), 0) FROM reviews WHERE repairer_id = repairers.id)`))
	})
	t.Run("the sample weather covers a week", func(t *testing.T) {
		require.NoError(t, seed.LoadSampleWeather(t.Context(), server.DB, server.Clock))
		assert.Len(t, testsupport.Get[api.Weather](guest, "/weather?postcode=29200").Days, 7)
	})
	t.Run("a shop's photos are served", func(t *testing.T) {
		repairerID := searchQuotes("48000", "").Items[0].Repairer.ID
		photos := testsupport.Decode[api.Repairer](guest.Get("/repairers/"+repairerID.String()), http.StatusOK).Photos
		require.Len(t, photos, 3)
		assert.Equal(t, http.StatusOK, server.NewAnonymousClient().Get(photos[2].URL).Status)
	})
}
