package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

const withdrawAction = "withdraw-price-change"

func TestWithdrawalLetsTheRepairFinishAtTheAgreedPrice(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)

	c.RequireShopAction(withdrawAction, nil)
	finished := c.RequireShopAction("finish", api.CompletionInput{})

	assert.Equal(t, new(quotedCents), finished.Submission.FinalTotalCents)
	assert.Equal(t, api.PriceChangeStatusWithdrawn, finished.Submission.PriceChanges[0].Status)
}

func TestTimelineShowsTheWithdrawnAmount(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)

	c.RequireShopAction(withdrawAction, nil)

	event := lo.LastOrEmpty(c.GetCase().Events)
	assert.Equal(t, api.CaseEventKindPriceChangeWithdrawn, event.Kind)
	assert.Equal(t, api.ActorRepairer, event.Actor)
	assert.Equal(t, new(extraCents), event.TotalCents)
}

func TestWithdrawalIsEmailedToTheDriver(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)
	inbox := startEmptyInbox(c)

	c.RequireShopAction(withdrawAction, nil)

	emails := inbox.TakeEmails()
	require.Len(t, emails, 1)
	assert.Equal(t, []string{c.Driver.User.Email}, emails[0].Recipients)
	assert.Contains(t, emails[0].Text, "The extra work is withdrawn")
	assert.Contains(t, emails[0].Text, "€371")
}

func TestWithdrawnChangeCannotBeApproved(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	change := requestPriceChange(c)

	c.RequireShopAction(withdrawAction, nil)

	answerPriceChange(c.Driver, change, true).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestApprovedChangeCannotBeWithdrawn(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	settlePriceChange(c, true)

	c.PostAsShop(withdrawAction, nil).RequireProblem(http.StatusConflict, api.ProblemCodeInvalidTransition)
}

func TestRetriedWithdrawalLeavesALaterChangePending(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	requestPriceChange(c)
	client, path := c.Shop.WithIdempotencyKey(), "/submissions/"+c.SubmissionID.String()+"/"+withdrawAction
	client.Post(path, nil).RequireStatus(http.StatusOK)
	requestPriceChange(c)

	retried := testsupport.Decode[api.ShopCase](client.Post(path, nil), http.StatusOK)

	assert.Equal(t, api.PriceChangeStatusPending, retried.Submission.PriceChanges[1].Status)
}

func TestConcurrentApprovalAndWithdrawalHaveOneWinner(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "in_repair")
	expectedCents := quotedCents
	for range 5 {
		change := requestPriceChange(c)

		responses := testsupport.SendConcurrently(2, func(index int) *testsupport.Response {
			if index == 0 {
				return answerPriceChange(c.Driver, change, true)
			}
			return c.PostAsShop(withdrawAction, nil)
		})

		require.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, []int{responses[0].Status, responses[1].Status})
		if responses[0].Status == http.StatusOK {
			expectedCents += extraCents
		}
		assert.Equal(t, &expectedCents, c.GetCase().Submission.MaximumFinalTotalCents)
	}
}
