package repaircase

import (
	"slices"
	"time"

	"galbe.fr/server/internal/schedule"
)

const (
	guestRequestLifetime    = 7 * 24 * time.Hour
	acceptedRequestLifetime = 14 * 24 * time.Hour
	requestLifetime         = 30 * 24 * time.Hour
)

// State is everything that decides a request's transitions. Its methods are pure.
type State struct {
	Status    Status
	IsGuest   bool
	ExpiresAt time.Time

	// These describe the latest submission.
	ResponseDeadline      time.Time
	IsRepairerApproved    bool
	HasPendingPriceChange bool

	// These describe its booking.
	Slot            schedule.Interval
	ExpectedReadyOn time.Time
}

// Transition is an allowed change of status.
type Transition struct {
	Trigger    Trigger
	From       Status
	To         Status
	Actor      Actor
	Kind       EventKind
	OccurredAt time.Time
	// ExpiresAt is the request's expiry after the transition.
	ExpiresAt time.Time
	// Text is the reason that a repairer typed.
	Text string
}

// Deadline is a trigger that the server fires at an instant.
type Deadline struct {
	Trigger Trigger
	At      time.Time
}

// PlanTransition returns what trigger does at now. The deadlines up to now must have been applied.
// Errors: InvalidTransition, CancellationTooLate, RepairerUnavailable, PriceChangePending.
func (s State) PlanTransition(trigger Trigger, now time.Time) (Transition, error) {
	rule := rulesByTrigger[trigger]
	if !slices.Contains(rule.from, s.Status) {
		return Transition{}, NewStatusError(s.Status, string(trigger))
	}
	for _, check := range rule.guards {
		if err := check(s, now); err != nil {
			return Transition{}, err
		}
	}
	transition := Transition{
		Trigger: trigger, From: s.Status, To: rule.to, Actor: rule.actor, Kind: rule.kind, OccurredAt: now, ExpiresAt: s.ExpiresAt,
	}
	if trigger == TriggerRelease && !s.IsRepairerApproved {
		transition.To = Declined
	}
	if !s.IsGuest && transition.To.IsOpen() {
		transition.ExpiresAt = calculateExpiry(transition.To, now)
	}
	return transition, nil
}

// Allows reports whether PlanTransition succeeds.
func (s State) Allows(trigger Trigger, now time.Time) bool {
	_, err := s.PlanTransition(trigger, now)
	return err == nil
}

// FindNextDeadline returns the earliest deadline. A request has none from its booking on.
func (s State) FindNextDeadline() (Deadline, bool) {
	if s.Status == AwaitingRepairer && s.ResponseDeadline.Before(s.ExpiresAt) {
		return Deadline{Trigger: TriggerTimeOut, At: s.ResponseDeadline}, true
	}
	return Deadline{Trigger: TriggerExpire, At: s.ExpiresAt}, slices.Contains(statusesBeforeBooking, s.Status)
}

// calculateExpiry returns the expiry of an account's request that enters status at now.
func calculateExpiry(status Status, now time.Time) time.Time {
	if status == Accepted {
		return now.Add(acceptedRequestLifetime)
	}
	return now.Add(requestLifetime)
}
