package repaircase

import (
	"time"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/problem"
)

// Trigger is a cause of a transition. Each one has a single actor.
type Trigger string

// The triggers.
const (
	TriggerAnalyse        Trigger = "analyse"
	TriggerQuote          Trigger = "quote"
	TriggerReopenDraft    Trigger = "reopen_draft"
	TriggerRevise         Trigger = "revise"
	TriggerSubmit         Trigger = "submit"
	TriggerAccept         Trigger = "accept"
	TriggerDecline        Trigger = "decline"
	TriggerTimeOut        Trigger = "time_out"
	TriggerSuspend        Trigger = "suspend"
	TriggerWithdraw       Trigger = "withdraw"
	TriggerBook           Trigger = "book"
	TriggerReschedule     Trigger = "reschedule"
	TriggerRelease        Trigger = "release"
	TriggerReceive        Trigger = "receive"
	TriggerFinish         Trigger = "finish"
	TriggerCancel         Trigger = "cancel"
	TriggerNoShow         Trigger = "no_show"
	TriggerCancelRepair   Trigger = "cancel_repair"
	TriggerCloseCompleted Trigger = "close_completed"
	TriggerCloseCancelled Trigger = "close_cancelled"
	TriggerDeleteAccount  Trigger = "delete_account"
	TriggerExpire         Trigger = "expire"

	TriggerRequestPriceChange  Trigger = "request_price_change"
	TriggerApprovePriceChange  Trigger = "approve_price_change"
	TriggerRefusePriceChange   Trigger = "refuse_price_change"
	TriggerWithdrawPriceChange Trigger = "withdraw_price_change"
)

const (
	// ResponseTimeout is how long a repairer has to answer a submission.
	ResponseTimeout = 48 * time.Hour
	// ChangeNotice is how long before its slot a driver can still move or cancel a booking.
	ChangeNotice = 24 * time.Hour

	unreceivedClosureDelay = 48 * time.Hour
	unfinishedClosureDelay = 14 * 24 * time.Hour
)

// guard returns the reason why a rule does not apply to state at now, or nil.
type guard func(state State, now time.Time) error

type rule struct {
	from  []Status
	to    Status
	actor Actor
	// kind is empty for the steps of an estimate, which the timeline omits.
	kind   EventKind
	guards []guard
}

// rulesByTrigger is the whole state table.
var rulesByTrigger = map[Trigger]rule{
	TriggerAnalyse:        {[]Status{Draft}, Analysed, ActorServer, "", nil},
	TriggerQuote:          {[]Status{Analysed}, Quoted, ActorServer, "", nil},
	TriggerReopenDraft:    {[]Status{Analysed, Quoted, Declined}, Draft, ActorDriver, "", nil},
	TriggerRevise:         {[]Status{Quoted, Declined}, Analysed, ActorDriver, "", nil},
	TriggerSubmit:         {[]Status{Quoted, Declined}, AwaitingRepairer, ActorDriver, EventSubmitted, nil},
	TriggerAccept:         {[]Status{AwaitingRepairer}, Accepted, ActorRepairer, EventAccepted, []guard{requireApprovedRepairer}},
	TriggerDecline:        {[]Status{AwaitingRepairer, Accepted}, Declined, ActorRepairer, EventDeclined, nil},
	TriggerTimeOut:        {[]Status{AwaitingRepairer}, Declined, ActorServer, EventDeclined, []guard{requireDeadline(TriggerTimeOut)}},
	TriggerSuspend:        {[]Status{AwaitingRepairer, Accepted}, Declined, ActorServer, EventDeclined, nil},
	TriggerWithdraw:       {[]Status{AwaitingRepairer, Accepted}, Quoted, ActorDriver, EventWithdrawn, nil},
	TriggerBook:           {[]Status{Accepted}, Booked, ActorDriver, EventBooked, []guard{requireAccount, requireApprovedRepairer}},
	TriggerReschedule:     {[]Status{Booked}, Booked, ActorDriver, EventRescheduled, []guard{requireChangeNotice, requireApprovedRepairer}},
	TriggerRelease:        {[]Status{Booked}, Accepted, ActorRepairer, EventReleased, nil},
	TriggerReceive:        {[]Status{Booked}, InRepair, ActorRepairer, EventVehicleReceived, []guard{requireSlotDay}},
	TriggerFinish:         {[]Status{InRepair}, Completed, ActorRepairer, EventCompleted, []guard{requireNoPendingPriceChange}},
	TriggerCancel:         {append([]Status{Booked}, statusesBeforeBooking...), Cancelled, ActorDriver, EventCancelled, []guard{requireChangeNotice}},
	TriggerNoShow:         {[]Status{Booked}, Cancelled, ActorRepairer, EventNoShow, []guard{requireSlotEnd}},
	TriggerCancelRepair:   {[]Status{InRepair}, Cancelled, ActorRepairer, EventCancelled, nil},
	TriggerCloseCompleted: {[]Status{Booked, InRepair}, Completed, ActorDriver, EventCompleted, []guard{requireClosureDelay}},
	TriggerCloseCancelled: {[]Status{Booked, InRepair}, Cancelled, ActorDriver, EventCancelled, []guard{requireClosureDelay}},
	TriggerDeleteAccount:  {openStatuses, Cancelled, ActorServer, EventCancelled, nil},
	TriggerExpire:         {statusesBeforeBooking, Expired, ActorServer, EventExpired, []guard{requireDeadline(TriggerExpire)}},

	TriggerRequestPriceChange:  {[]Status{InRepair}, InRepair, ActorRepairer, EventPriceChangeRequested, []guard{requireNoPendingPriceChange}},
	TriggerApprovePriceChange:  {[]Status{InRepair}, InRepair, ActorDriver, EventPriceChangeApproved, []guard{requirePendingPriceChange}},
	TriggerRefusePriceChange:   {[]Status{InRepair}, InRepair, ActorDriver, EventPriceChangeRefused, []guard{requirePendingPriceChange}},
	TriggerWithdrawPriceChange: {[]Status{InRepair}, InRepair, ActorRepairer, EventPriceChangeWithdrawn, []guard{requirePendingPriceChange}},
}

func requireAccount(state State, _ time.Time) error {
	if state.IsGuest {
		return problem.Errorf(problem.InvalidTransition, "a guest's request must be attached to an account")
	}
	return nil
}

func requireApprovedRepairer(state State, _ time.Time) error {
	if !state.IsRepairerApproved {
		return problem.Errorf(problem.RepairerUnavailable, "the repairer is not approved")
	}
	return nil
}

func requireNoPendingPriceChange(state State, _ time.Time) error {
	if state.HasPendingPriceChange {
		return problem.Errorf(problem.PriceChangePending, "the driver has not answered the pending price change")
	}
	return nil
}

func requirePendingPriceChange(state State, _ time.Time) error {
	if !state.HasPendingPriceChange {
		return problem.Errorf(problem.InvalidTransition, "no price change is pending")
	}
	return nil
}

func requireChangeNotice(state State, now time.Time) error {
	if state.Status == Booked && state.Slot.Start.Sub(now) < ChangeNotice {
		return problem.Errorf(problem.CancellationTooLate, "the slot starts in less than %s", ChangeNotice)
	}
	return nil
}

func requireSlotDay(state State, now time.Time) error {
	return requireReached(clock.ToInstant(clock.ToDate(state.Slot.Start), 0), now)
}

func requireSlotEnd(state State, now time.Time) error {
	return requireReached(state.Slot.End, now)
}

func requireClosureDelay(state State, now time.Time) error {
	if state.Status == Booked {
		return requireReached(state.Slot.End.Add(unreceivedClosureDelay), now)
	}
	endOfReadyDay := clock.ToInstant(state.ExpectedReadyOn.AddDate(0, 0, 1), 0)
	return requireReached(endOfReadyDay.Add(unfinishedClosureDelay), now)
}

func requireDeadline(trigger Trigger) guard {
	return func(state State, now time.Time) error {
		if deadline, found := state.FindNextDeadline(); found && deadline.Trigger == trigger {
			return requireReached(deadline.At, now)
		}
		return NewStatusError(state.Status, string(trigger))
	}
}

func requireReached(instant, now time.Time) error {
	if now.Before(instant) {
		return problem.Errorf(problem.InvalidTransition, "the transition is not allowed before %s", instant.UTC().Format(time.RFC3339))
	}
	return nil
}
