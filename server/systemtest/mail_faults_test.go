package systemtest

import (
	"net/http"
	"sync/atomic"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/testsupport"
)

func listRecipients(emails []testsupport.Email) []string {
	return lo.FlatMap(emails, func(email testsupport.Email, _ int) []string { return email.Recipients })
}

// listMessageIDs counts a repeated delivery once, as a mail client does.
func listMessageIDs(emails []testsupport.Email) []string {
	return lo.UniqMap(emails, func(email testsupport.Email, _ int) string { return email.GetHeader("Message-ID") })
}

func assertOneEmailPerParty(t *testing.T, c *testsupport.Case, emails []testsupport.Email) {
	t.Helper()
	assert.ElementsMatch(t, []string{c.Driver.User.Email, c.Shop.User.Email}, listRecipients(emails))
}

// blockedDelivery is an acknowledged booking whose two emails await the SMTP server's reply.
type blockedDelivery struct {
	*deployment

	bookedCase *testsupport.Case
	replica    *process
	unblock    func()
}

func startBlockedDelivery(t *testing.T) blockedDelivery {
	t.Helper()
	d := newDeployment(t)
	delivery := blockedDelivery{d, d.createAcceptedCases(1, 1)[0], d.startReplica(), d.inbox.BlockDeliveries()}
	bookSlot(delivery.bookedCase, delivery.replica).RequireStatus(http.StatusCreated)
	require.Eventually(t, func() bool { return d.inbox.WaitingDeliveryCount.Load() == 2 }, waitTimeout, pollInterval)
	return delivery
}

func TestEmailsAreDeliveredAfterAnSMTPFault(t *testing.T) {
	t.Parallel()
	for name, getFault := range map[string]func(*testsupport.Inbox) *atomic.Bool{
		"down":     func(inbox *testsupport.Inbox) *atomic.Bool { return &inbox.IsDown },
		"refusing": func(inbox *testsupport.Inbox) *atomic.Bool { return &inbox.IsRefusing },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			c := d.createAcceptedCases(1, 1)[0]
			getFault(d.inbox).Store(true)

			bookSlot(c, d.startReplica()).RequireStatus(http.StatusCreated)
			d.WaitUntil("(SELECT count(*) FROM river_job WHERE kind = 'send_email' AND errors IS NOT NULL) = 2")
			getFault(d.inbox).Store(false)

			assertOneEmailPerParty(t, c, d.takeEmailsAfterBackoff())
		})
	}
}

func TestPermanentlyRefusedEmailsAreDiscardedAndReported(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	c := d.createAcceptedCases(1, 1)[0]
	d.inbox.IsRefusingPermanently.Store(true)
	replica := d.startReplica("METRICS_ADDRESS=127.0.0.1:0")

	bookSlot(c, replica).RequireStatus(http.StatusCreated)

	d.WaitUntil("(SELECT count(*) FROM river_job WHERE kind = 'send_email' AND state = 'cancelled' AND attempt = 1) = 2")
	assert.Zero(t, d.CountRows("pending_emails"))
	assert.Contains(t, fetchMetrics(t, replica), "galbe_refused_emails_total 2")
	replica.waitForLog(`"level":"WARN","msg":"email discarded","error":"[^"@]*SMTP code 550"`)
}

func TestSlowSMTPServerDelaysOnlyTheEmails(t *testing.T) {
	t.Parallel()
	delivery := startBlockedDelivery(t)

	delivery.bookedCase.SendMessage(delivery.bookedCase.Driver.WithBaseURL(delivery.replica.waitForURL()), "À jeudi.").RequireStatus(http.StatusCreated)
	assert.Equal(t, 2, delivery.CountRows("pending_emails"))
	delivery.unblock()

	assertOneEmailPerParty(t, delivery.bookedCase, delivery.takeEmailsAfterBackoff())
}

func TestDeliveryOfAKilledServerResumesWithinThreeMinutes(t *testing.T) {
	t.Parallel()
	delivery := startBlockedDelivery(t)

	delivery.replica.kill()
	delivery.unblock()
	require.Equal(t, 2, delivery.CountRows("river_job WHERE kind = 'send_email' AND state = 'running'"))
	delivery.ageJobs(2*time.Minute + time.Second)
	delivery.startReplica()

	assertOneEmailPerParty(t, delivery.bookedCase, delivery.takeEmailsAfterBackoff())
}

func TestShutdownFinishesTheDeliveriesInProgress(t *testing.T) {
	t.Parallel()
	delivery := startBlockedDelivery(t)

	delivery.replica.startShutdown()
	delivery.unblock()

	assert.Zero(t, delivery.replica.waitForExit().ExitCode())
	assertOneEmailPerParty(t, delivery.bookedCase, delivery.inbox.TakeEmails())
}
