package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// startEmptyInbox delivers and discards the emails that the case has caused so far.
func startEmptyInbox(c *testsupport.Case) *testsupport.Inbox {
	inbox := c.Server.StartWorkers()
	inbox.TakeEmails()
	return inbox
}

func TestBookingEmailsBothPartiesInTheirLanguage(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	inbox := startEmptyInbox(c)

	c.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated)

	emails := inbox.TakeEmails()
	require.Len(t, emails, 2)
	for address, expected := range map[string]string{c.Driver.User.Email: "14 January 2027 at 09:00", c.Shop.User.Email: "14 janvier 2027 à 09\u00a0h\u00a000"} {
		email := testsupport.FilterEmails(emails, address)[0]
		assert.Contains(t, email.Text, expected)
		assert.Contains(t, email.HTML, expected)
		assert.Contains(t, string(email.Attachments[0].Content), "DTSTART:20270114T080000Z\r\n")
	}
}

func TestTransitionSendsItsEmails(t *testing.T) {
	t.Parallel()
	delayAction := func(action caseAction, delay time.Duration) caseAction {
		return func(c *testsupport.Case) *testsupport.Response { c.Server.Clock.Advance(delay); return action(c) }
	}
	getBadges := func(c *testsupport.Case) *testsupport.Response {
		c.Server.RunMaintenance()
		return c.Driver.Get("/badges")
	}
	reschedule := func(c *testsupport.Case) *testsupport.Response { return c.Reschedule(testsupport.SlotTime.Add(day)) }
	for name, testCase := range map[string]struct {
		from             api.RequestStatus
		action           caseAction
		expectedSubjects []string
	}{
		"submit":     {"quoted", caseActions["submit"], []string{"Nouvelle demande"}},
		"reminder":   {"awaiting_repairer", delayAction(getBadges, day), []string{"Rappel"}},
		"timeout":    {"awaiting_repairer", delayAction(getBadges, 2*day), []string{"No reply"}},
		"accept":     {"awaiting_repairer", caseActions["accept"], []string{"accepted"}},
		"decline":    {"awaiting_repairer", caseActions["decline"], []string{"declined"}},
		"reschedule": {"booked", reschedule, []string{"rescheduled", "déplacé"}},
		"cancel":     {"booked", caseActions["cancel"], []string{"cancelled", "annulé"}},
		"release":    {"booked", caseActions["release"], []string{"cancelled your slot", "annulé"}},
		"finish":     {"in_repair", caseActions["finish"], []string{"is ready"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := newDriverCase(t, testCase.from)
			inbox := startEmptyInbox(c)

			testCase.action(c).RequireStatus(http.StatusOK)

			subjects := lo.Map(inbox.TakeEmails(), func(email testsupport.Email, _ int) string { return email.GetHeader("Subject") })
			require.Len(t, subjects, len(testCase.expectedSubjects))
			for _, expected := range testCase.expectedSubjects {
				assert.Contains(t, subjects[0]+subjects[len(subjects)-1], expected)
			}
		})
	}
}

func TestBookingStandsWhileSMTPRefuses(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "accepted")
	inbox := startEmptyInbox(c)
	inbox.IsRefusing.Store(true)

	c.Book(testsupport.SlotTime).RequireStatus(http.StatusCreated)
	c.Server.WaitUntil("(SELECT count(*) FROM river_job WHERE errors IS NOT NULL) = 2")
	inbox.IsRefusing.Store(false)

	assert.Len(t, inbox.TakeEmails(), 2)
	assert.Zero(t, c.Server.CountRows("river_job WHERE river_job::text LIKE '%@example.test%'"))
}

func TestNamesStayTextInEmails(t *testing.T) {
	t.Parallel()
	const shopName, driverName = "Carrosserie Lefèvre, Père & Fils", `<b>Zoé</b>, "x@example.test"`
	c := newDriverCase(t, "awaiting_repairer")
	c.Server.ExecuteSQL("UPDATE repairers SET business_name = $1", shopName)
	c.Driver.SendJSON(http.MethodPatch, "/me", api.UserUpdate{Name: new(driverName)}).RequireStatus(http.StatusOK)

	c.RequireShopAction("decline", api.DeclineInput{Reason: "other", Text: new("<b>Complet</b>")})

	email := testsupport.FilterEmails(c.Server.StartWorkers().TakeEmails(), c.Driver.User.Email)[0]
	addresses := lo.Must(email.AddressList("To"))
	require.Len(t, addresses, 1)
	assert.Equal(t, driverName, addresses[0].Name)
	assert.Contains(t, email.GetHeader("Subject"), shopName)
	assert.Contains(t, email.HTML, "&lt;b&gt;Complet")
}

func TestGuestEmailHoldsNoUserText(t *testing.T) {
	t.Parallel()
	c := newGuestCase(t, "awaiting_repairer")
	input := api.NotificationEmailInput{Email: "guest@example.test", Language: "en"}
	c.Driver.Put(testsupport.FormatRequestPath(c.Input.ID, "/notification-email"), input).RequireStatus(http.StatusOK)

	response := c.PostAsShop("decline", api.DeclineInput{Reason: "other", Text: new("Complet")})

	assert.NotContains(t, string(response.Body), input.Email)
	assert.NotRegexp(t, "Complet|Témoin", testsupport.FilterEmails(c.Server.StartWorkers().TakeEmails(), input.Email)[0].Text)
}
