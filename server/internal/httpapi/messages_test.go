package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func TestReadingLeavesALaterMessageUnread(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	seen := testsupport.Decode[api.Message](c.SendMessage(c.Driver, "Bonjour"), http.StatusCreated)
	c.SendMessage(c.Driver, "Une question").RequireStatus(http.StatusCreated)

	c.PostAsShop("messages/read", api.MessageReadInput{MessageID: seen.ID}).RequireStatus(http.StatusNoContent)

	assert.Equal(t, api.Badges{PendingCount: 1, UnreadMessageCount: 1}, testsupport.Get[api.Badges](c.Shop.Client, "/badges"))
	assert.Equal(t, "Une question", testsupport.Get[api.ThreadPage](c.Shop.Client, "/shop/threads").Items[0].LastMessage.Text)
	assert.Zero(t, testsupport.Get[api.Badges](c.Driver, "/badges"))
}

func TestIdempotencyKeyIsScopedToTheBody(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	sender := c.Driver.WithIdempotencyKey()

	testsupport.SendConcurrently(8, func(index int) *testsupport.Response { return c.SendMessage(sender, []string{"Un", "Deux"}[index%2]) })

	assert.Len(t, testsupport.Get[api.MessagePage](c.Driver, c.FormatSubmissionPath("/messages")).Items, 2)
}

func TestDeclinedSubmissionClosesItsThread(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")

	caseActions["decline"](c).RequireStatus(http.StatusOK)

	c.SendMessage(c.Shop.Client, "Bonjour").RequireProblem(http.StatusConflict, api.ProblemCodeThreadClosed)
}
