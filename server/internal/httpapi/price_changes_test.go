package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

const (
	quotedCents int64 = 371_00
	extraCents  int64 = 85_50
)

func newPriceChangeInput(c *testsupport.Case) api.PriceChangeInput {
	return api.PriceChangeInput{AmountCents: extraCents, Reason: "Support cassé", PhotoKeys: []uuid.UUID{c.Shop.UploadMessagePhoto().Key}}
}

func requestPriceChange(c *testsupport.Case) api.PriceChange {
	return lo.LastOrEmpty(c.RequireShopAction("price-changes", newPriceChangeInput(c)).Submission.PriceChanges)
}

func answerPriceChange(client *testsupport.Client, change api.PriceChange, isApproved bool) *testsupport.Response {
	return client.Post("/price-changes/"+change.ID.String()+"/answer", api.PriceChangeAnswer{Approved: isApproved})
}

func settlePriceChange(c *testsupport.Case, isApproved bool) api.Case {
	return testsupport.Decode[api.Case](answerPriceChange(c.Driver, requestPriceChange(c), isApproved), http.StatusOK)
}

func TestPendingPriceChangeAwaitsTheDriver(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")

	change := requestPriceChange(c)

	actual := c.GetCase()
	assert.Equal(t, []api.PriceChange{change}, actual.Submission.PriceChanges)
	assert.Equal(t, api.PriceChangeStatusPending, change.Status)
	assert.Equal(t, []api.CaseAction{"answer_price_change"}, actual.Actions)
	assert.Equal(t, new(quotedCents), actual.Submission.MaximumFinalTotalCents)
}

func TestBadgeCountsAPriceChangeUntilItIsAnswered(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	change := requestPriceChange(c)
	assert.Equal(t, 1, testsupport.Get[api.Badges](c.Driver, "/badges").PendingCount)

	answerPriceChange(c.Driver, change, false).RequireStatus(http.StatusOK)

	assert.Zero(t, testsupport.Get[api.Badges](c.Driver, "/badges").PendingCount)
}

func TestPendingPriceChangeBlocksAnother(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)

	c.PostAsShop("price-changes", newPriceChangeInput(c)).RequireProblem(http.StatusConflict, api.ProblemCodePriceChangePending)
}

func TestPendingPriceChangeBlocksTheFinish(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)

	c.PostAsShop("finish", api.CompletionInput{}).RequireProblem(http.StatusConflict, api.ProblemCodePriceChangePending)
}

func TestPendingPriceChangeLeavesTheRepairerWithdrawalOrCancellation(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)

	assert.Equal(t, []api.ShopCaseAction{"withdraw_price_change", "cancel"}, c.GetShopCase().Actions)
}

func TestPriceChangeNeedsTheCarAtTheShop(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")

	c.PostAsShop("price-changes", newPriceChangeInput(c)).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestPriceChangeNeedsAReason(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	input := newPriceChangeInput(c)
	input.Reason = " \n"

	c.PostAsShop("price-changes", input).RequireValidationErrors(testsupport.FieldErrors{"reason": "required"})
}

func TestRetriedPriceChangeIsStoredOnce(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	input := newPriceChangeInput(c)
	c.Shop.Client = c.Shop.WithIdempotencyKey()
	c.RequireShopAction("price-changes", input)

	assert.Len(t, c.RequireShopAction("price-changes", input).Submission.PriceChanges, 1)
}

func TestOnlyApprovedChangesRaiseTheFinalTotal(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	settlePriceChange(c, true)
	settlePriceChange(c, false)
	settlePriceChange(c, true)

	finished := c.RequireShopAction("finish", api.CompletionInput{})

	assert.Equal(t, new(quotedCents+2*extraCents), finished.Submission.FinalTotalCents)
}

func TestTimelineShowsThePriceHistory(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	earlierCount := len(c.GetCase().Events)
	settlePriceChange(c, true)
	c.RequireShopAction("finish", api.CompletionInput{})

	actual := lo.Map(c.GetCase().Events[earlierCount:], func(event api.CaseEvent, _ int) string {
		return fmt.Sprintf("%s by %s: %d", event.Kind, event.Actor, *event.TotalCents)
	})
	assert.Equal(t, []string{
		"price_change_requested by repairer: 8550", "price_change_approved by driver: 8550", "completed by repairer: 45650",
	}, actual)
}

func TestConcurrentApprovalsCountOnce(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	change := requestPriceChange(c)

	responses := testsupport.SendConcurrently(4, func(int) *testsupport.Response { return answerPriceChange(c.Driver, change, true) })

	for _, response := range responses {
		assert.Equal(t, new(quotedCents+extraCents), testsupport.Decode[api.Case](response, http.StatusOK).Submission.MaximumFinalTotalCents)
	}
}

func TestAnswerCannotBeReversed(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	approved := settlePriceChange(c, true).Submission.PriceChanges[0]

	answerPriceChange(c.Driver, approved, false).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestRepeatedAnswerLeavesALaterChangePending(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	approved := settlePriceChange(c, true).Submission.PriceChanges[0]
	requestPriceChange(c)

	actual := testsupport.Decode[api.Case](answerPriceChange(c.Driver, approved, true), http.StatusOK)

	assert.Equal(t, api.PriceChangeStatusPending, actual.Submission.PriceChanges[1].Status)
}

func TestOnlyTheDriverAnswersAPriceChange(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	change := requestPriceChange(c)

	answerPriceChange(c.Shop.Client, change, true).RequireProblem(http.StatusForbidden, api.ProblemCodeForbidden)
	answerPriceChange(c.Server.NewDriver(), change, true).RequireProblem(http.StatusNotFound, api.ProblemCodeNotFound)
}

func TestDriverClosesAtTheApprovedPrice(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	settlePriceChange(c, true)
	requestPriceChange(c)
	c.Server.Clock.Advance(20 * day)

	closed := testsupport.Decode[api.Case](c.PostAsDriver("close", api.ClosureInput{Outcome: "completed"}), http.StatusOK)

	assert.Equal(t, new(quotedCents+extraCents), closed.Submission.FinalTotalCents)
}

func TestPendingChangeLapsesWhenTheDriverCloses(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)
	c.Server.Clock.Advance(20 * day)

	closed := testsupport.Decode[api.Case](c.PostAsDriver("close", api.ClosureInput{Outcome: "completed"}), http.StatusOK)

	assert.Equal(t, api.PriceChangeStatusLapsed, closed.Submission.PriceChanges[0].Status)
}

func TestPriceChangeIsEmailedToTheDriver(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	inbox := startEmptyInbox(c)

	requestPriceChange(c)

	emails := inbox.TakeEmails()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{c.Driver.User.Email}, emails[0].Recipients)
	for _, expected := range []string{"Extra work, incl. VAT: €85.50", "New price if you approve: €456.50", "Support cassé"} {
		assert.Contains(t, emails[0].Text, expected)
	}
}

func TestAnswerIsEmailedToTheRepairer(t *testing.T) {
	t.Parallel()
	for expected, isApproved := range map[string]bool{"Prix TTC\u00a0: 456,50\u00a0€": true, "Prix TTC\u00a0: 371\u00a0€": false} {
		c := newDriverCase(t, "in_repair")
		change := requestPriceChange(c)
		inbox := startEmptyInbox(c)

		answerPriceChange(c.Driver, change, isApproved).RequireStatus(http.StatusOK)

		emails := inbox.TakeEmails()
		require.Len(t, emails, 1)
		assert.Equal(t, []string{c.Shop.User.Email}, emails[0].Recipients)
		assert.Contains(t, emails[0].Text, expected)
	}
}
