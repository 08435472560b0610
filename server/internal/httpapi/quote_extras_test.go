package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestEachQuoteShowsItsRepairersNextFreeSlot(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	firstSlot := testsupport.StartTime.Add(day)
	c.Book(firstSlot).RequireStatus(http.StatusCreated)
	blockSlot(c.Shop, firstSlot.Add(time.Hour), 1).RequireStatus(http.StatusOK)
	c.Server.CreateShop(testsupport.WithDistanceKm(1))
	c.Server.CreateRepairer(testsupport.WithDistanceKm(2))
	guest := c.Server.NewGuest()

	quotes := guest.ListQuotes(guest.CreateAnalysedRequest(guest.NewRequestInput()).ID, "").Items

	nextMorning := firstSlot.Add(23 * time.Hour)
	assert.Equal(t, []*time.Time{&nextMorning, &firstSlot, nil}, lo.Map(quotes, func(quote api.Quote, _ int) *time.Time { return quote.NextSlotStart }))
}

func TestTotalWithoutAnItemIsTheQuoteOnceItIsDropped(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.CreateOffer(server.CreateRepairer())
	guest := server.NewGuest()
	input := guest.NewRequestInput(guest.NewItemInput("bonnet"), guest.NewItemInput("wing"))
	guest.CreateAnalysedRequest(input)
	share := guest.ListQuotes(input.ID, "").Items[0].ItemShares[1]
	require.Equal(t, input.Items[1].ID, share.ItemID)

	input.Version, input.Items = 2, input.Items[:1]
	guest.SaveRequest(input)

	assert.Equal(t, *share.TotalWithoutCents, guest.ListQuotes(input.ID, "").Items[0].TotalCents)
}

func TestOneRepairerIsQuotedUnderTheSavedRadiusAlone(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	distantID := c.Server.CreateRepairer(testsupport.WithDistanceKm(45))
	query := "repairerId=" + distantID.String()
	assert.Empty(t, c.Driver.ListQuotes(c.Input.ID, query).Items)

	c.Driver.ListQuotes(c.Input.ID, "radiusKm=60&services=pickup")

	assert.Equal(t, []uuid.UUID{distantID}, listRepairerIDs(c.Driver.ListQuotes(c.Input.ID, query)))
}

func TestQuotingOneRepairerKeepsTheSavedSearch(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Driver.ListQuotes(c.Input.ID, "sort=cheapest&radiusKm=60&services=pickup")

	c.Driver.ListQuotes(c.Input.ID, "repairerId="+c.Shop.ID.String())

	assert.Equal(t, api.QuoteSearch{Sort: "cheapest", Services: []api.Service{"pickup"}, RadiusKm: 60}, c.Driver.GetRequest(c.Input.ID).Search)
}
