package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/testsupport"
)

// newOfferInput returns a 10% offer whose dates are in days from testsupport.StartTime.
func newOfferInput(fromOffset, toOffset int) api.OfferInput {
	today := clock.ToDate(testsupport.StartTime)
	return api.OfferInput{
		Title: "Offre d’hiver", Kind: api.OfferKindPct, Percent: new(10),
		From: types.Date{Time: today.AddDate(0, 0, fromOffset)}, To: types.Date{Time: today.AddDate(0, 0, toOffset)},
	}
}

func newOfferPath() string {
	return "/shop/offers/" + uuid.NewString()
}

func listPromotedOffers(client *testsupport.Client) []api.Offer {
	promotions := testsupport.Get[struct{ Items []api.Promotion }](client, "/promotions").Items
	return lo.Map(promotions, func(promotion api.Promotion, _ int) api.Offer { return promotion.Offer })
}

func TestOfferIsCreatedThenReplacedUnderItsID(t *testing.T) {
	t.Parallel()
	shop, path, input := testsupport.NewServer(t).CreateShop(), newOfferPath(), newOfferInput(0, 5)
	shop.Put(path, input).RequireStatus(http.StatusOK)
	input.Kind, input.AmountCents = api.OfferKindFixed, new(int64(50_00))

	saved := testsupport.Decode[api.ShopOffer](shop.Put(path, input), http.StatusOK)

	assert.Equal(t, new(int64(60_00)), saved.Offer.AmountInclTaxCents)
	assert.Equal(t, []api.Offer{saved.Offer}, listPromotedOffers(shop.Client))
}

func TestEndedOfferLeavesNewQuotesButNotSubmittedOnes(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	driver, shop, path := server.NewDriver(), server.CreateShop(), newOfferPath()
	shop.Put(path, newOfferInput(0, 5)).RequireStatus(http.StatusOK)
	earlier := testsupport.NewCase(driver, shop, api.RequestStatusAwaitingRepairer)

	for range 2 {
		shop.Post(path+"/end", nil).RequireStatus(http.StatusOK)
	}

	later := testsupport.NewCase(driver, shop, api.RequestStatusAwaitingRepairer)
	assert.Equal(t, []int64{334_00, 371_00}, []int64{earlier.GetCase().Submission.Quote.TotalCents, later.GetCase().Submission.Quote.TotalCents})
	shop.Put(path, newOfferInput(0, 5)).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestWrongOfferNamesItsField(t *testing.T) {
	t.Parallel()
	shop, amountless := testsupport.NewServer(t).CreateShop(), newOfferInput(0, 1)
	amountless.Kind = api.OfferKindFixed

	shop.Put(newOfferPath(), amountless).RequireValidationErrors(testsupport.FieldErrors{"amountCents": "required"})
	shop.Put(newOfferPath(), newOfferInput(3, 2)).RequireValidationErrors(testsupport.FieldErrors{"to": "out_of_range"})
	shop.Put(newOfferPath(), newOfferInput(-3, -1)).RequireValidationErrors(testsupport.FieldErrors{"to": "out_of_range"})
}

func TestAnotherShopCannotChangeAnOffer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	path, other := "/shop/offers/"+server.CreateOffer(server.CreateRepairer()).String(), server.CreateShop()
	expected := listPromotedOffers(other.Client)

	other.Put(path, newOfferInput(0, 9)).RequireStatus(http.StatusNotFound)
	other.Post(path+"/end", nil).RequireStatus(http.StatusNotFound)

	assert.Equal(t, expected, listPromotedOffers(other.Client))
}

func TestOffersThatEndedAtParisMidnightAreListedLast(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	shop := server.CreateShop()
	for _, input := range []api.OfferInput{newOfferInput(1, 1), newOfferInput(2, 3), newOfferInput(0, 0), newOfferInput(-1, 0)} {
		server.Clock.Set(server.Clock.Now().Add(time.Minute))
		shop.Put(newOfferPath(), input).RequireStatus(http.StatusOK)
	}
	server.Clock.Set(time.Date(2027, time.January, 12, 0, 0, 0, 0, clock.Paris))

	actual := listAllPages(shop.Client, "/shop/offers?limit=1", func(offer api.ShopOffer) api.OfferStatus { return offer.Status })

	assert.Equal(t, []api.OfferStatus{"scheduled", "running", "ended", "ended"}, actual)
}
