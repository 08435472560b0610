package systemtest

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// The SMTP server refuses with replies that quote the recipients, so the errors of jobs are covered too.
func TestLogsOfEveryOperationHoldNoCredentialOrPersonalData(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.importForecast()
	d.inbox.IsRefusing.Store(true)
	replica := d.startReplica()
	secrets := []string{"@example.test", testsupport.Password, newPassword, testsupport.Vehicle.Plate, `"` + resetCode}

	for _, o := range listOperations(t) {
		s, client := d.createScenarioFor(o, o.policy.owners[0])
		response := o.newRequest(s)(client.WithBaseURL(replica.waitForURL()))
		response.RequireStatus(o.successStatus)
		replica.waitForLog(`"request_id":"` + response.Header.Get("X-Request-Id"))

		var session api.Session
		_ = json.Unmarshal(response.Body, &session) // Most responses hold no session.
		secrets = append(secrets, session.Token, strings.TrimPrefix(client.Header.Get("Authorization"), "Bearer "), client.Header.Get("X-Device-Id"))
		secrets = append(secrets, s.listPersonalData()...)
	}

	log := replica.getLog()
	require.Contains(t, log, "SMTP code 451")
	assert.Empty(t, lo.Filter(lo.Uniq(lo.Compact(secrets)), func(secret string, _ int) bool { return strings.Contains(log, secret) }))
}
