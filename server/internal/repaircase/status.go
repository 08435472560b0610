// Package repaircase owns the life cycle of a request: its statuses, transitions, events, deadlines
// and the emails that they cause.
//
// A transaction locks in this order: a user, repairers by id, requests by id. The lock on a request
// guards its submissions, bookings and messages.
package repaircase

import (
	"slices"

	"galbe.fr/server/internal/problem"
)

// Status is the state of a request.
type Status string

// The statuses.
const (
	Draft            Status = "draft"
	Analysed         Status = "analysed"
	Quoted           Status = "quoted"
	AwaitingRepairer Status = "awaiting_repairer"
	Accepted         Status = "accepted"
	Declined         Status = "declined"
	Booked           Status = "booked"
	InRepair         Status = "in_repair"
	Completed        Status = "completed"
	Cancelled        Status = "cancelled"
	Expired          Status = "expired"
)

var (
	statusesBeforeBooking = []Status{Draft, Analysed, Quoted, AwaitingRepairer, Accepted, Declined}
	openStatuses          = slices.Concat(statusesBeforeBooking, []Status{Booked, InRepair})
)

// IsOpen reports whether a request can still change status.
func (s Status) IsOpen() bool {
	return slices.Contains(openStatuses, s)
}

// IsEditable reports whether the driver can change the items and the location.
func (s Status) IsEditable() bool {
	return s == Draft || s.IsQuotable()
}

// IsQuotable reports whether the driver can search for quotes.
func (s Status) IsQuotable() bool {
	return s == Analysed || s == Quoted || s == Declined
}

// HasActiveSubmission reports whether a repairer is handling the request.
func (s Status) HasActiveSubmission() bool {
	return s == AwaitingRepairer || s == Accepted || s.hasActiveBooking()
}

func (s Status) hasActiveBooking() bool {
	return s == Booked || s == InRepair
}

// NewStatusError returns the InvalidTransition of an operation that status does not allow.
func NewStatusError(status Status, operation string) error {
	return problem.Errorf(problem.InvalidTransition, "status %s does not allow %s", status, operation)
}

// Actor is the party that causes a transition.
type Actor string

// The actors.
const (
	ActorDriver   Actor = "driver"
	ActorRepairer Actor = "repairer"
	ActorServer   Actor = "server"
)

// EventKind is a value of the contract's CaseEventKind.
type EventKind string

// The event kinds.
const (
	EventSubmitted       EventKind = "submitted"
	EventAccepted        EventKind = "accepted"
	EventDeclined        EventKind = "declined"
	EventWithdrawn       EventKind = "withdrawn"
	EventBooked          EventKind = "booked"
	EventRescheduled     EventKind = "rescheduled"
	EventReleased        EventKind = "released"
	EventVehicleReceived EventKind = "vehicle_received"
	EventCompleted       EventKind = "completed"
	EventCancelled       EventKind = "cancelled"
	EventNoShow          EventKind = "no_show"
	EventExpired         EventKind = "expired"

	EventPriceChangeRequested EventKind = "price_change_requested"
	EventPriceChangeApproved  EventKind = "price_change_approved"
	EventPriceChangeRefused   EventKind = "price_change_refused"
	EventPriceChangeWithdrawn EventKind = "price_change_withdrawn"
)

// The stored statuses of a booking. The contract has no released booking.
const (
	BookingBooked    = "booked"
	BookingDone      = "done"
	BookingCancelled = "cancelled"
	BookingNoShow    = "no_show"
	BookingReleased  = "released"
)

// The decline reasons that rules depend on. Only the server gives the last two.
const (
	DeclineUnderestimated = "damage_underestimated"
	DeclineOther          = "other"
	DeclineTimeout        = "timeout"
	DeclineSuspended      = "suspended"
)
