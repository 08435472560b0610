package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestChangedPriceOffersAQuoteThatCanBeSubmitted(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Server.CreateOffer(c.Shop.ID)

	refusal := testsupport.Decode[api.Problem](c.Submit(), http.StatusConflict)

	require.Equal(t, api.ProblemCodeQuoteChanged, refusal.Code)
	c.QuoteID = refusal.Quote.ID
	assert.EqualValues(t, 334_00, testsupport.Decode[api.Case](c.Submit(), http.StatusOK).Submission.Quote.TotalCents)
}

func TestSuspendedRepairerReceivesNoSubmission(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Server.ExecuteSQL("UPDATE repairers SET status = 'suspended'")

	c.Submit().RequireProblem(http.StatusConflict, api.ProblemCodeRepairerUnavailable)
}

func TestConcurrentSubmissionRetriesSubmitOnce(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "quoted")
	c.Driver = c.Driver.WithIdempotencyKey()

	for _, response := range testsupport.SendConcurrently(8, func(int) *testsupport.Response { return c.Submit() }) {
		response.RequireStatus(http.StatusOK)
	}

	assert.Equal(t, 1, c.Server.CountRows("submissions"))
}

func TestLaterEditsNeverReachAnEarlierRepairer(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	caseActions["decline"](c).RequireStatus(http.StatusOK)
	expected := c.GetShopCase()
	c.Input.Version, c.Input.Items = 2, []api.DamageItemInput{c.Driver.NewItemInput(api.ZoneRoof)}
	c.Server.ExecuteSQL("UPDATE repairers SET body_rate_cents = 9000")

	newPhoto := c.Driver.SaveRequest(c.Input).Items[0].Photos[0]
	c.PostAsDriver("cancel", nil).RequireStatus(http.StatusOK)

	assert.Equal(t, expected, c.GetShopCase())
	c.Shop.Get(expected.Items[0].Photos[0].URL).RequireStatus(http.StatusOK)
	c.Shop.Get(newPhoto.URL).RequireStatus(http.StatusNotFound)
}

func TestAdjustmentStaysWithin30PercentWithAReason(t *testing.T) {
	t.Parallel()
	for expectedStatus, amounts := range map[int][]int64{http.StatusOK: {637_00, 1183_00}, http.StatusUnprocessableEntity: {636_00, 1184_00}} {
		for _, amountCents := range amounts {
			c := newGuestCase(t, "awaiting_repairer")
			c.Server.ExecuteSQL("UPDATE submissions SET total_cents = 91000")
			input := api.AcceptanceInput{RepairDays: 1, AdjustedTotalCents: &amountCents}
			c.PostAsShop("accept", input).RequireStatus(http.StatusUnprocessableEntity)

			input.AdjustmentReason = new("Support cassé")

			c.PostAsShop("accept", input).RequireStatus(expectedStatus)
		}
	}
}

func TestDeclineNeedsTheDetailsOfItsReason(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	for reason, expected := range map[api.DeclineReason]testsupport.FieldErrors{
		"other": {"text": "required"}, "damage_underestimated": {"proposals": "required"}, "timeout": {"reason": "invalid"},
	} {
		c.PostAsShop("decline", api.DeclineInput{Reason: reason}).RequireValidationErrors(expected)
	}
	proposals := []api.DamageProposal{{ItemID: c.Input.Items[0].ID, DamageType: "dent", Severity: 3}}

	c.RequireShopAction("decline", api.DeclineInput{Reason: "damage_underestimated", Proposals: &proposals})

	assert.Equal(t, proposals, c.GetCase().Submission.Decline.Proposals)
}

func TestTimeoutOffersTheNextQuote(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	nextID := c.Server.CreateRepairer(testsupport.WithDistanceKm(5))
	c.Server.Clock.Advance(50 * time.Hour)

	actual := c.GetCase()

	assert.Equal(t, testsupport.StartTime.Add(48*time.Hour), actual.Events[1].OccurredAt)
	require.Equal(t, nextID, actual.NextQuote.Repairer.ID)
	c.Submit().RequireProblem(http.StatusConflict, api.ProblemCodeRepairerUnavailable)
	c.QuoteID = actual.NextQuote.ID
	c.Submit().RequireStatus(http.StatusOK)
}

func TestTimeoutIsAppliedByWhateverComesFirst(t *testing.T) {
	t.Parallel()
	for name, isApplied := range map[string]func(*testsupport.Case) bool{
		"the job": func(c *testsupport.Case) bool {
			c.Server.RunMaintenance()
			return c.Server.CountRows("submissions WHERE decline_reason = 'timeout'") == 1
		},
		"an acceptance": func(c *testsupport.Case) bool { return caseActions["accept"](c).Status == http.StatusConflict },
		"the case list": func(c *testsupport.Case) bool {
			return testsupport.Get[api.CasePage](c.Driver, "/cases").Items[0].Status == "declined"
		},
		"the badges": func(c *testsupport.Case) bool {
			return testsupport.Get[api.Badges](c.Shop.Client, "/badges").PendingCount == 0
		},
		"the inbox": func(c *testsupport.Case) bool {
			return len(testsupport.Get[api.ShopCasePage](c.Shop.Client, "/shop/cases?view=inbox").Items) == 0
		},
	} {
		c := newGuestCase(t, "awaiting_repairer")
		c.Server.Clock.Advance(48 * time.Hour)

		assert.True(t, isApplied(c), name)
	}
}

func TestListsPaginateWithoutGapOrRepeat(t *testing.T) {
	t.Parallel()
	cancelled := newDriverCase(t, "awaiting_repairer")
	for range 3 {
		testsupport.NewCase(cancelled.Driver, cancelled.Shop, "awaiting_repairer")
	}
	cancelled.Server.Clock.Advance(time.Hour)
	cancelled.PostAsDriver("cancel", nil).RequireStatus(http.StatusOK)
	for path, client := range map[string]*testsupport.Client{"/cases?": cancelled.Driver, "/shop/cases?view=inbox&": cancelled.Shop.Client} {
		first := testsupport.Get[api.CasePage](client, path+"limit=2")
		second := testsupport.Get[api.CasePage](client, path+"limit=2&cursor="+*first.NextCursor)

		assert.Equal(t, testsupport.Get[api.CasePage](client, path).Items, append(first.Items, second.Items...))
		assert.Nil(t, second.NextCursor)
	}
	assert.Equal(t, cancelled.Input.ID, testsupport.Get[api.CasePage](cancelled.Driver, "/cases").Items[3].ID)
	cancelled.Driver.Get("/cases?cursor=x").RequireValidationErrors(testsupport.FieldErrors{"cursor": "invalid"})
}
