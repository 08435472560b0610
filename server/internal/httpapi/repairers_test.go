package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
)

func getRepairer(server *testsupport.Server, repairerID uuid.UUID) api.Repairer {
	return testsupport.Decode[api.Repairer](server.NewAnonymousClient().Get("/repairers/"+repairerID.String()), http.StatusOK)
}

func listPromotedOfferIDs(server *testsupport.Server, query string) []uuid.UUID {
	list := testsupport.Decode[api.ListPromotions200JSONResponse](server.NewAnonymousClient().Get("/promotions?"+query), http.StatusOK)
	return lo.Map(list.Items, func(promotion api.Promotion, _ int) uuid.UUID { return promotion.Offer.ID })
}

func TestProfileHasAddressRatingAndPhotos(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	repairerID := server.CreateRepairer(testsupport.WithRating(9, 2))
	key := server.CreateShopPhoto(repairerID)

	assert.Equal(t, api.Repairer{
		Summary: api.RepairerSummary{
			ID: repairerID, BusinessName: "Carrosserie Témoin", City: "Lyon 3e", Lat: 45.7612, Lng: 4.8518,
			Services: []api.Service{api.ServiceBodywork, api.ServiceGlass}, RatingAvg: new(4.5), RatingCount: 2,
		},
		Address:  "1 rue de la Villette",
		Postcode: "69003",
		Photos:   []api.Photo{{Key: key, URL: "/media/" + key.String(), Width: 64, Height: 48}},
		Offers:   []api.Offer{},
	}, getRepairer(server, repairerID))
}

func TestUnratedRepairerHasNoAverage(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)

	assert.Nil(t, getRepairer(server, server.CreateRepairer()).Summary.RatingAvg)
}

func TestFixedOfferStatesTheSavingWithTax(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	repairerID := server.CreateRepairer()
	server.CreateOffer(repairerID, func(row *dbgen.UpsertOfferParams) { row.Kind, row.Value = "fixed", 50_00 })

	offers := getRepairer(server, repairerID).Offers

	require.Len(t, offers, 1)
	assert.Equal(t, new(int64(50_00)), offers[0].AmountCents)
	assert.Equal(t, new(int64(60_00)), offers[0].AmountInclTaxCents)
}

func TestOnlyCurrentOffersAreListed(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	repairerID := server.CreateRepairer()
	server.CreateOffer(repairerID)
	server.Clock.Advance(48 * time.Hour)
	server.CreateOffer(repairerID, func(row *dbgen.UpsertOfferParams) { row.Active = false })
	server.CreateOffer(repairerID, func(row *dbgen.UpsertOfferParams) { row.StartsOn = row.EndsOn })
	expected := []uuid.UUID{server.CreateOffer(repairerID)}

	assert.Len(t, getRepairer(server, repairerID).Offers, 1)
	assert.Equal(t, expected, listPromotedOfferIDs(server, ""))
	assert.Equal(t, expected, listPromotedOfferIDs(server, "postcode=69003"))
}

func TestPromotionsAreTheTenNewestOrNearest(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	offerIDs := lo.Times(11, func(index int) uuid.UUID {
		server.Clock.Advance(time.Minute)
		return server.CreateOffer(server.CreateRepairer(testsupport.WithDistanceKm(float64(index))))
	})

	assert.Equal(t, offerIDs[:10], listPromotedOfferIDs(server, "postcode=69003"))
	slices.Reverse(offerIDs)
	assert.Equal(t, offerIDs[:10], listPromotedOfferIDs(server, ""))
}

func TestPromotionsForAPostcodeAreWithin30Km(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateOffer(server.CreateRepairer(testsupport.WithDistanceKm(31)))

	assert.Empty(t, listPromotedOfferIDs(server, "postcode=69003"))
}

func TestUnapprovedRepairerAppearsNowhere(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	for _, status := range []repairer.Status{repairer.StatusPending, repairer.StatusSuspended, repairer.StatusRejected} {
		repairerID := fixture.CreateRepairer(testsupport.WithStatus(status))
		fixture.CreateOffer(repairerID)
		fixture.guest.Get("/repairers/"+repairerID.String()).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
	}

	assert.Zero(t, fixture.listQuotes("radiusKm=60").MatchCount)
	assert.Empty(t, listPromotedOfferIDs(fixture.Server, ""))
	assert.Empty(t, listPromotedOfferIDs(fixture.Server, "postcode=69003"))
}
