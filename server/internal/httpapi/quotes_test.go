package httpapi_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

// quoteFixture is a guest's analysed request for a rear bumper repaint.
type quoteFixture struct {
	*testsupport.Server

	guest   *testsupport.Client
	request api.RepairRequest
}

func newQuoteFixture(t *testing.T) quoteFixture {
	t.Helper()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	return quoteFixture{Server: server, guest: guest, request: guest.CreateAnalysedRequest(guest.NewRequestInput())}
}

func (f quoteFixture) listQuotes(query string) api.QuoteList {
	return f.guest.ListQuotes(f.request.ID, query)
}

func listRepairerIDs(list api.QuoteList) []uuid.UUID {
	return lo.Map(list.Items, func(quote api.Quote, _ int) uuid.UUID { return quote.Repairer.ID })
}

func TestQuoteIsItemisedWithItsOffer(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	offerID := server.CreateOffer(server.CreateRepairer(testsupport.WithDistanceKm(3)))
	guest := server.NewGuest()
	bumper := guest.NewItemInput(api.ZoneRearBumper)
	server.Classifier.SetPrediction(testsupport.NewPrediction(vision.Dent, 2, 0.9))
	request := guest.CreateAnalysedRequest(guest.NewRequestInput(bumper, guest.NewItemInput(api.ZoneLeftDoor)))

	actual := guest.ListQuotes(request.ID, "").Items[0]

	assert.Equal(t, []api.QuoteLine{
		{Kind: api.QuoteLineKindBodywork, AmountCents: 252_00, Hours: new(3.6), RateCents: new(int64(70_00))},
		{Kind: api.QuoteLineKindPaint, AmountCents: 506_00, Hours: new(4.4), RateCents: new(int64(115_00))},
		{Kind: api.QuoteLineKindDiscount, AmountCents: -75_80},
		{Kind: api.QuoteLineKindTax, AmountCents: 136_44},
		{Kind: api.QuoteLineKindRounding, AmountCents: 36},
	}, actual.Lines)
	assert.Equal(t, []int64{819_00, 910_00, 574_00, 1064_00},
		[]int64{actual.TotalCents, actual.UndiscountedTotalCents, actual.MinimumTotalCents, actual.MaximumTotalCents})
	assert.Equal(t, offerID, actual.Offer.ID)
	assert.InDelta(t, 3, actual.DistanceKm, 0.001)
}

func TestSortComesBeforeTakingTheBestThree(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	createRepairer := func(distanceKm float64, bodyRateCents int64, ratingSum, ratingCount int) uuid.UUID {
		return fixture.CreateRepairer(testsupport.WithDistanceKm(distanceKm), testsupport.WithBodyRateCents(bodyRateCents),
			testsupport.WithRating(ratingSum, ratingCount))
	}
	unrated, expensive := createRepairer(1, 80_00, 0, 0), createRepairer(2, 90_00, 49, 10)
	average, remote := createRepairer(3, 70_00, 10, 10), createRepairer(4, 60_00, 45, 10)

	for query, expected := range map[string][]uuid.UUID{
		"":                {unrated, expensive, average},
		"sort=cheapest":   {remote, average, unrated},
		"sort=best_rated": {expensive, remote, average},
	} {
		list := fixture.listQuotes(query)
		assert.Equal(t, expected, listRepairerIDs(list), query)
		assert.Equal(t, 4, list.MatchCount)
	}
}

func TestTiesGoByDistanceThenID(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	createRepairer := func(firstByte byte, distanceKm float64) uuid.UUID {
		return fixture.CreateRepairer(testsupport.WithDistanceKm(distanceKm), func(row *dbgen.UpsertRepairerParams) { row.ID[0] = firstByte })
	}
	third, second, first := createRepairer(1, 5), createRepairer(3, 2), createRepairer(2, 2)

	assert.Equal(t, []uuid.UUID{first, second, third}, listRepairerIDs(fixture.listQuotes("sort=cheapest")))
}

func TestRadiusIs30KmUntilWidened(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	near, far := fixture.CreateRepairer(testsupport.WithDistanceKm(29.9)), fixture.CreateRepairer(testsupport.WithDistanceKm(30.1))
	fixture.CreateRepairer(testsupport.WithDistanceKm(60.1))
	// 55 km north and 54 km east: inside the bounding box of the 60 km circle.
	fixture.CreateRepairer(testsupport.WithDistanceKm(55), func(row *dbgen.UpsertRepairerParams) { row.Lng += 0.7 })

	assert.Equal(t, []uuid.UUID{near}, listRepairerIDs(fixture.listQuotes("")))
	assert.Equal(t, []uuid.UUID{near, far}, listRepairerIDs(fixture.listQuotes("radiusKm=60")))
}

func TestEveryFilterMustMatch(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	fixture.CreateRepairer(testsupport.WithServices(repairer.Bodywork, repairer.Pickup))
	expected := fixture.CreateRepairer(testsupport.WithServices(repairer.Bodywork, repairer.Pickup, repairer.Weekend))

	assert.Equal(t, []uuid.UUID{expected}, listRepairerIDs(fixture.listQuotes("services=pickup&services=weekend")))
}

func TestRepairerMustCoverTheReasonAndEveryItem(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	required := []repairer.ServiceType{repairer.Appraisal, repairer.Bodywork, repairer.Glass, repairer.PaintlessDentRepair}
	expected := server.CreateRepairer(testsupport.WithServices(required...))
	for _, missing := range required {
		server.CreateRepairer(testsupport.WithServices(lo.Without(required, missing)...))
	}
	guest := server.NewGuest()
	input := guest.NewRequestInput(guest.NewItemInput(api.ZoneBonnet), guest.NewItemInput(api.ZoneWing), guest.NewItemInput(api.ZoneGlass))
	input.Reason = api.ReasonAppraisal
	guest.CreateAnalysedRequest(input)
	guest.CorrectItem(input.ID, input.Items[0].ID, api.DamageTypeDent, 1)

	assert.Equal(t, []uuid.UUID{expected}, listRepairerIDs(guest.ListQuotes(input.ID, "")))
}

func TestRequestIsQuotedOnceAQuoteIsReturned(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)

	fixture.listQuotes("")
	assert.Equal(t, api.RequestStatusAnalysed, fixture.guest.GetRequest(fixture.request.ID).Status)

	fixture.CreateRepairer()
	fixture.listQuotes("")
	fixture.listQuotes("")
	assert.Equal(t, []string{"draft by driver", "analysed by server", "quoted by server"}, fixture.ListTransitions(fixture.request.ID))
}

func TestQuoteKeepsItsIDUntilThePriceChanges(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	repairerID := fixture.CreateRepairer()
	firstID := fixture.listQuotes("").Items[0].ID

	assert.Equal(t, firstID, fixture.listQuotes("sort=cheapest&radiusKm=60").Items[0].ID)
	fixture.CreateOffer(repairerID)
	assert.NotEqual(t, firstID, fixture.listQuotes("").Items[0].ID)
}

func TestCorrectionMakesQuotesLapse(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	fixture.CreateRepairer()
	lapsed := fixture.listQuotes("").Items[0]

	// Paint damage costs the same as the detected scratch.
	corrected := fixture.guest.CorrectItem(fixture.request.ID, fixture.request.Items[0].ID, api.DamageTypePaint, 2)

	assert.Equal(t, api.RequestStatusAnalysed, corrected.Status)
	assert.NotEqual(t, lapsed.ID, fixture.listQuotes("").Items[0].ID)
}

func TestQuoteAndSearchAreStored(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	offerID := fixture.CreateOffer(fixture.CreateRepairer())
	quote := fixture.listQuotes("sort=cheapest&services=glass&radiusKm=60").Items[0]

	var priceJSON []byte
	var search string
	err := fixture.DB.Pool.QueryRow(t.Context(), `
		SELECT price, concat_ws(' ', search_sort, search_services, search_radius_km)
		FROM quotes JOIN requests ON requests.id = request_id WHERE quotes.id = $1`, quote.ID).Scan(&priceJSON, &search)

	require.NoError(t, err)
	var price estimate.Price
	require.NoError(t, json.Unmarshal(priceJSON, &price))
	assert.Equal(t, quote.TotalCents, price.TotalCents)
	assert.EqualValues(t, 70_00, price.Rates.BodyCents)
	assert.Equal(t, offerID, price.Offer.ID)
	assert.Equal(t, "cheapest {glass} 60", search)
}

func TestOfferDatesAreInclusiveInParis(t *testing.T) {
	t.Parallel()
	fixture := newQuoteFixture(t)
	fixture.CreateOffer(fixture.CreateRepairer(), func(row *dbgen.UpsertOfferParams) { row.StartsOn = row.EndsOn })
	parisMidnight := time.Date(2027, time.January, 11, 23, 0, 0, 0, time.UTC)

	for offset, expectedTotalCents := range map[time.Duration]int64{
		-time.Second: 371_00, 0: 334_00, 24*time.Hour - time.Second: 334_00, 24 * time.Hour: 371_00,
	} {
		fixture.Clock.Set(parisMidnight.Add(offset))
		assert.Equal(t, expectedTotalCents, fixture.listQuotes("").Items[0].TotalCents, offset)
	}
}

func TestQuotesNeedAnAnalysisThenALocation(t *testing.T) {
	t.Parallel()
	guest := testsupport.NewServer(t).NewGuest()
	request := guest.SaveRequest(guest.NewRequestInput())
	path := testsupport.FormatRequestPath(request.ID, "/quotes")

	guest.Get(path).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
	guest.AnalyseRequest(request.ID)
	guest.Get(path).RequireProblem(http.StatusConflict, api.ProblemCodeLocationRequired)
}

func TestInvalidSearchNamesItsParameters(t *testing.T) {
	t.Parallel()

	testsupport.NewServer(t).NewGuest().Get("/requests/1/quotes?sort=newest&services=tyres&radiusKm=far").RequireValidationErrors(
		testsupport.FieldErrors{"requestId": "invalid", "sort": "invalid", "services": "invalid", "radiusKm": "invalid"})
}
