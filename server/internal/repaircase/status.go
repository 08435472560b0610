// Package repaircase owns the life cycle of a request: its statuses, transitions, events and expiry.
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

// Actor is the party that causes a transition.
type Actor string

// The actors.
const (
	ActorDriver Actor = "driver"
	ActorServer Actor = "server"
)

var statusesBeforeBooking = []Status{Draft, Analysed, Quoted, AwaitingRepairer, Accepted, Declined}

type transitionRule struct {
	from  []Status
	to    Status
	actor Actor
}

var transitionRules = []transitionRule{
	{from: []Status{Draft}, to: Analysed, actor: ActorServer},
	{from: []Status{Analysed}, to: Quoted, actor: ActorServer},
	{from: []Status{Analysed, Quoted, Declined}, to: Draft, actor: ActorDriver},
	{from: []Status{Quoted, Declined}, to: Analysed, actor: ActorDriver},
	{from: statusesBeforeBooking, to: Expired, actor: ActorServer},
}

// ValidateTransition checks that actor may move a request between two statuses.
// Errors: InvalidTransition.
func ValidateTransition(from, to Status, actor Actor) error {
	for _, rule := range transitionRules {
		if rule.to == to && rule.actor == actor && slices.Contains(rule.from, from) {
			return nil
		}
	}
	return problem.Errorf(problem.InvalidTransition, "%s cannot change status %s to %s", actor, from, to)
}

// RequireStatus checks that actual is one of expected. Errors: InvalidTransition.
func RequireStatus(actual Status, expected ...Status) error {
	if !slices.Contains(expected, actual) {
		return problem.Errorf(problem.InvalidTransition, "status %s is not one of %v", actual, expected)
	}
	return nil
}
