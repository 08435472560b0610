package systemtest

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// sessionEndingOperations answer 401 to a repeat, since they have revoked its token.
var sessionEndingOperations = []string{"signOut", "deleteAccount"}

// growingTablesByOperation lists what a repeat adds: a photo that retention deletes, a session whose
// token replaces the lost one, or the email of a code that replaces the first.
var growingTablesByOperation = map[string]string{
	"uploadMedia": "media", "signUp": "sessions", "signIn": "sessions", "confirmPasswordReset": "sessions", "requestPasswordReset": "emails",
}

// The first response is treated as lost: the repeat uses nothing from it, and reaches another replica.
func TestEveryWriteCanBeRepeatedAfterALostResponse(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	first, second := d.startReplica(), d.startReplica()
	firstURL, secondURL := first.waitForURL(), second.waitForURL()
	for _, o := range lo.Filter(listOperations(t), func(o operation, _ int) bool { return o.method != http.MethodGet }) {
		t.Run(o.id, func(t *testing.T) {
			d := d.withSubtest(t)
			s, client := d.createScenarioFor(o, o.policy.owners[0])
			send, client := o.newRequest(s), client.WithIdempotencyKey()
			send(client.WithBaseURL(firstURL)).RequireStatus(o.successStatus)
			expectedRowCounts := d.countRowsByTable()
			if table, found := growingTablesByOperation[o.id]; found {
				expectedRowCounts[table]++
			}

			response := send(client.WithBaseURL(secondURL))

			response.RequireStatus(lo.Ternary(lo.Contains(sessionEndingOperations, o.id), http.StatusUnauthorized, o.successStatus))
			assert.Equal(t, expectedRowCounts, d.countRowsByTable())
		})
	}
}
