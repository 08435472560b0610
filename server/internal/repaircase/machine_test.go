package repaircase_test

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunWithSeed(m) }

var triggers = strings.Fields(`analyse quote reopen_draft revise submit accept decline time_out suspend withdraw book reschedule
	release receive finish cancel no_show cancel_repair close_completed close_cancelled delete_account expire`)

// expectedTargets is the product's state table: the statuses that each actor can reach from a status.
var expectedTargets = map[repaircase.Status]string{
	"draft":             "server:analysed driver:cancelled server:cancelled server:expired",
	"analysed":          "server:quoted driver:draft driver:cancelled server:cancelled server:expired",
	"quoted":            "driver:draft driver:analysed driver:awaiting_repairer driver:cancelled server:cancelled server:expired",
	"declined":          "driver:draft driver:analysed driver:awaiting_repairer driver:cancelled server:cancelled server:expired",
	"awaiting_repairer": "repairer:accepted repairer:declined server:declined driver:quoted driver:cancelled server:cancelled server:expired",
	"accepted":          "repairer:declined server:declined driver:quoted driver:booked driver:cancelled server:cancelled server:expired",
	"booked":            "driver:booked repairer:accepted repairer:declined repairer:in_repair driver:cancelled repairer:cancelled driver:completed server:cancelled",
	"in_repair":         "repairer:completed repairer:cancelled driver:completed driver:cancelled server:cancelled",
	"completed":         "", "cancelled": "", "expired": "",
}

func formatTarget(transition repaircase.Transition) string {
	return fmt.Sprintf("%s:%s", transition.Actor, transition.To)
}

func TestMachineAllowsExactlyTheStateTable(t *testing.T) {
	now := testsupport.StartTime
	for status, expected := range expectedTargets {
		var actual []string
		for _, date := range []time.Time{now.AddDate(0, -1, 0), now.AddDate(0, 1, 0)} {
			for _, isApproved := range []bool{true, false} {
				state := repaircase.State{
					Status: status, IsRepairerApproved: isApproved, ExpiresAt: date, ResponseDeadline: date,
					Slot: schedule.Interval{Start: date, End: date}, ExpectedReadyOn: clock.ToDate(date),
				}
				for _, trigger := range triggers {
					if transition, err := state.PlanTransition(repaircase.Trigger(trigger), now); err == nil {
						actual = append(actual, formatTarget(transition))
					}
				}
			}
		}
		require.ElementsMatch(t, strings.Fields(expected), lo.Uniq(actual), status)
	}
}

// checkWalks calls check with each transition of random lives of a request, deadlines included.
func checkWalks(t *testing.T, check func(t *rapid.T, before repaircase.State, transition repaircase.Transition)) {
	t.Helper()
	rapid.Check(t, func(t *rapid.T) {
		now := testsupport.StartTime
		state := repaircase.State{
			Status:  rapid.SampledFrom([]repaircase.Status{"quoted", "accepted"}).Draw(t, "status"),
			IsGuest: rapid.Bool().Draw(t, "isGuest"), IsRepairerApproved: true, ExpiresAt: now.AddDate(0, 0, 7),
		}
		for state.Status.IsOpen() {
			allowed := lo.Filter(triggers, func(trigger string, _ int) bool { return state.Allows(repaircase.Trigger(trigger), now) })
			trigger := repaircase.Trigger(rapid.SampledFrom(allowed).Draw(t, "trigger"))
			at := now
			now = now.Add(time.Duration(rapid.IntRange(1, 100).Draw(t, "hours")) * time.Hour)
			if deadline, found := state.FindNextDeadline(); found && !at.Before(deadline.At) {
				trigger, at = deadline.Trigger, deadline.At
			}
			transition, err := state.PlanTransition(trigger, at)
			require.NoError(t, err)
			check(t, state, transition)
			state.Status, state.ExpiresAt, state.ResponseDeadline = transition.To, transition.ExpiresAt, at.Add(48*time.Hour)
			if transition.To == repaircase.Booked {
				state.Slot = schedule.Interval{Start: at.Add(30 * time.Hour), End: at.Add(31 * time.Hour)}
				state.ExpectedReadyOn = clock.ToDate(state.Slot.End)
			}
		}
	})
}

func TestEveryLifeStaysInTheStateTable(t *testing.T) {
	checkWalks(t, func(t *rapid.T, before repaircase.State, transition repaircase.Transition) {
		require.Contains(t, strings.Fields(expectedTargets[before.Status]), formatTarget(transition))
	})
}

func TestGuestNeitherBooksNorPostponesItsExpiry(t *testing.T) {
	checkWalks(t, func(t *rapid.T, before repaircase.State, transition repaircase.Transition) {
		if before.IsGuest {
			require.NotEqual(t, repaircase.Booked, transition.To)
			require.Equal(t, before.ExpiresAt, transition.ExpiresAt)
		}
	})
}

func TestAccountExpiryRestartsAtEachTransition(t *testing.T) {
	checkWalks(t, func(t *rapid.T, before repaircase.State, transition repaircase.Transition) {
		if !before.IsGuest && transition.To.IsOpen() {
			expectedDays := lo.Ternary(transition.To == repaircase.Accepted, 14, 30)
			require.Equal(t, transition.OccurredAt.AddDate(0, 0, expectedDays), transition.ExpiresAt)
		}
	})
}
