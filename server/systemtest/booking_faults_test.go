package systemtest

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func listBookingIDs(cases []*testsupport.Case, replica *process) []uuid.UUID {
	return lo.Map(cases, func(c *testsupport.Case, _ int) uuid.UUID {
		return testsupport.Decode[api.Booking](bookSlot(c, replica), http.StatusCreated).ID
	})
}

func TestTwoHundredDriversRaceAcrossTwoReplicasForCapacityThree(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	cases := d.createAcceptedCases(200, 3)
	replicas := []*process{d.startReplica(), d.startReplica()}
	urls := []string{replicas[0].waitForURL(), replicas[1].waitForURL()}

	responses := testsupport.SendConcurrently(len(cases), func(index int) *testsupport.Response {
		return cases[index].Driver.WithBaseURL(urls[index%2]).Post("/bookings", newBookingInput(cases[index]))
	})

	var expectedRecipients []string
	for index, response := range responses {
		if response.Status == http.StatusCreated {
			expectedRecipients = append(expectedRecipients, cases[index].Driver.User.Email, cases[index].Shop.User.Email)
		} else {
			response.RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
		}
	}
	assert.Equal(t, 3, d.CountRows("bookings"))
	assert.Len(t, expectedRecipients, 6)
	assert.ElementsMatch(t, expectedRecipients, listRecipients(d.inbox.TakeEmails()))
}

// Four bookings are acknowledged before the fault, and it interrupts four more.
func TestInterruptedBookingsAreRetriedWithoutLossOrDuplicate(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		// injectFault returns the replica that serves afterwards.
		injectFault     func(*deployment, *process) *process
		allowedStatuses []int
	}{
		"server killed": {
			func(d *deployment, replica *process) *process {
				replica.kill()
				return d.startReplica()
			},
			[]int{0},
		},
		"PostgreSQL connections dropped": {
			func(d *deployment, replica *process) *process {
				d.dropReplicaConnections()
				return replica
			},
			// A booking that had no connection yet proceeds on a new one.
			[]int{http.StatusInternalServerError, http.StatusCreated},
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			d := newDeployment(t)
			cases := d.createAcceptedCases(8, 20)
			replica := d.startReplica()
			acknowledgedIDs := listBookingIDs(cases[:4], replica)
			earlierEmails := d.inbox.TakeEmails()
			unblock := d.blockTransitions()
			waitForStatuses := startBookings(cases[4:], replica)
			d.waitForBlockedTransition()

			replica = testCase.injectFault(d, replica)
			unblock()

			statuses := waitForStatuses()
			assert.Contains(t, statuses, testCase.allowedStatuses[0])
			assert.Subset(t, testCase.allowedStatuses, statuses)
			// A pool learns that an idle connection was dropped only by using it.
			for _, c := range cases {
				require.Eventually(t, func() bool { return bookSlot(c, replica).Status == http.StatusCreated }, waitTimeout, pollInterval)
			}
			assert.Equal(t, acknowledgedIDs, listBookingIDs(cases[:4], replica))
			assert.Equal(t, len(cases), d.CountRows("bookings"))
			assert.Len(t, listMessageIDs(slices.Concat(earlierEmails, d.takeEmailsAfterBackoff())), 2*len(cases))
		})
	}
}

func TestShutdownFinishesTheBookingInProgress(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	cases := d.createAcceptedCases(1, 1)
	replica := d.startReplica()
	unblock := d.blockTransitions()
	waitForStatuses := startBookings(cases, replica)
	d.waitForBlockedTransition()

	replica.startShutdown()
	unblock()

	assert.Equal(t, []int{http.StatusCreated}, waitForStatuses())
	assert.Zero(t, replica.waitForExit().ExitCode())
}
