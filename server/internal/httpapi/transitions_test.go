package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

type caseAction = func(*testsupport.Case) *testsupport.Response

func newDriverCase(t *testing.T, status api.RequestStatus) *testsupport.Case {
	t.Helper()
	server := testsupport.NewServer(t)
	return testsupport.NewCase(server.NewDriver(), server.CreateShop(), status)
}

func newGuestCase(t *testing.T, status api.RequestStatus) *testsupport.Case {
	t.Helper()
	server := testsupport.NewServer(t)
	return testsupport.NewCase(server.NewGuest(), server.CreateShop(), status)
}

func postAsDriver(action string, body any) caseAction {
	return func(c *testsupport.Case) *testsupport.Response { return c.PostAsDriver(action, body) }
}

func postAsShop(action string, body any) caseAction {
	return func(c *testsupport.Case) *testsupport.Response { return c.PostAsShop(action, body) }
}

var caseActions = map[string]caseAction{
	"submit":          (*testsupport.Case).Submit,
	"withdraw":        postAsDriver("withdraw", nil),
	"cancel":          postAsDriver("cancel", nil),
	"close completed": postAsDriver("close", api.ClosureInput{Outcome: "completed"}),
	"close cancelled": postAsDriver("close", api.ClosureInput{Outcome: "cancelled"}),
	"book":            func(c *testsupport.Case) *testsupport.Response { return c.Book(testsupport.SlotTime.Add(time.Hour)) },
	"accept":          postAsShop("accept", api.AcceptanceInput{RepairDays: 2}),
	"decline":         postAsShop("decline", api.DeclineInput{Reason: "no_capacity"}),
	"release":         postAsShop("release", api.ReasonInput{Reason: "Cabine en panne"}),
	"receive":         postAsShop("receive", nil),
	"finish":          postAsShop("finish", nil),
	"no-show":         postAsShop("no-show", nil),
	"cancel repair":   postAsShop("cancel", api.ReasonInput{Reason: "Pièce introuvable"}),
}

func TestTransitionRecordsItsEvent(t *testing.T) {
	t.Parallel()
	slot := testsupport.SlotTime
	for _, testCase := range []struct {
		from     api.RequestStatus
		action   string
		at       time.Time
		expected string // The request's status, the submission's, and the event.
	}{
		{"quoted", "submit", testsupport.StartTime, "awaiting_repairer awaiting submitted"},
		{"awaiting_repairer", "accept", testsupport.StartTime.Add(48*time.Hour - time.Second), "accepted accepted accepted"},
		{"awaiting_repairer", "decline", testsupport.StartTime, "declined declined declined"},
		{"awaiting_repairer", "withdraw", testsupport.StartTime, "quoted withdrawn withdrawn"},
		{"awaiting_repairer", "cancel", testsupport.StartTime, "cancelled cancelled cancelled"},
		{"accepted", "decline", testsupport.StartTime, "declined declined declined"},
		{"accepted", "withdraw", testsupport.StartTime, "quoted withdrawn withdrawn"},
		{"accepted", "book", testsupport.StartTime, "booked booked booked"},
		{"booked", "cancel", slot.Add(-day), "cancelled cancelled cancelled"},
		{"booked", "release", slot, "accepted accepted released"},
		{"booked", "receive", slot.Add(-9 * time.Hour), "in_repair in_repair vehicle_received"},
		{"booked", "no-show", slot.Add(time.Hour), "cancelled cancelled no_show"},
		{"booked", "close completed", slot.Add(49 * time.Hour), "completed completed completed"},
		{"in_repair", "finish", slot, "completed completed completed"},
		{"in_repair", "cancel repair", slot, "cancelled cancelled cancelled"},
		{"in_repair", "close cancelled", slot.Add(19 * day), "cancelled cancelled cancelled"},
	} {
		t.Run(testCase.action+" from "+string(testCase.from), func(t *testing.T) {
			t.Parallel()
			c := newDriverCase(t, testCase.from)
			c.Server.Clock.Set(testCase.at)

			response := caseActions[testCase.action](c)

			assert.Less(t, response.Status, 300, string(response.Body))
			actual := c.GetCase()
			assert.Equal(t, testCase.expected, string(actual.Request.Status)+" "+string(actual.Submission.Status)+" "+string(lo.LastOrEmpty(actual.Events).Kind))
		})
	}
}

func TestEveryOtherTransitionIsRefused(t *testing.T) {
	t.Parallel()
	for status, allowed := range map[api.RequestStatus][]string{
		"awaiting_repairer": {"withdraw", "cancel", "accept", "decline"},
		"accepted":          {"withdraw", "cancel", "book", "decline"},
		"booked":            {"cancel", "release"},
		"in_repair":         {"finish", "cancel repair"},
		"completed":         {},
	} {
		t.Run(string(status), func(t *testing.T) {
			t.Parallel()
			c := newDriverCase(t, status)
			for name, action := range lo.OmitByKeys(caseActions, allowed) {
				assert.Equal(t, api.ProblemCodeInvalidTransition, testsupport.Decode[api.Problem](action(c), http.StatusConflict).Code, name)
			}
		})
	}
}

func TestBookingIsFixedInside24Hours(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	assert.Equal(t, []api.CaseAction{"reschedule", "cancel"}, c.GetCase().Actions)

	c.Server.Clock.Set(testsupport.SlotTime.Add(-day + time.Second))

	c.PostAsDriver("cancel", nil).RequireProblem(http.StatusConflict, api.ProblemCodeCancellationTooLate)
	c.Reschedule(testsupport.SlotTime.Add(day)).RequireProblem(http.StatusConflict, api.ProblemCodeCancellationTooLate)
	assert.Empty(t, c.GetCase().Actions)
}

func TestReleaseByASuspendedRepairerDeclines(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "booked")
	c.Server.ExecuteSQL("UPDATE repairers SET status = 'suspended'")

	caseActions["release"](c).RequireStatus(http.StatusOK)

	assert.Equal(t, api.DeclineReasonSuspended, c.GetCase().Submission.Decline.Reason)
}

func TestCompletionStoresTheFinalTotal(t *testing.T) {
	t.Parallel()
	c := newDriverCase(t, "completed")

	assert.Equal(t, api.BookingStatusDone, c.GetCase().Booking.Status)
	assert.Equal(t, 1, c.Server.CountRows("submissions WHERE final_total_cents = 37100"))
}
