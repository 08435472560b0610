// Package booking books and moves drop-off slots. The repairer's lock makes checking a slot's
// capacity and taking it one step.
package booking

import (
	"cmp"
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/vehicle"
)

// Service implements the use cases of bookings. Each one fails with Forbidden unless the caller is a
// signed-in driver, and with NotFound unless it owns the request.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Input is a driver's choice of slot and vehicle.
type Input struct {
	RequestID uuid.UUID
	SlotStart time.Time
	Vehicle   vehicle.Details
}

// CreateBooking books a slot for an accepted request, and saves the vehicle to the account.
// Errors: ValidationFailed, InvalidTransition, RepairerUnavailable, SlotTaken, SlotUnavailable.
func (s *Service) CreateBooking(ctx context.Context, caller auth.Caller, key idempotency.Key, input Input) (dbgen.Booking, error) {
	err := caller.RequireRole(auth.RoleDriver)
	if err != nil {
		return dbgen.Booking{}, err
	}
	now := s.clock.Now()
	if input.Vehicle, err = input.Vehicle.Parse("vehicle.", now); err != nil {
		return dbgen.Booking{}, err
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (dbgen.Booking, error) {
		checkUser := account.QueueUserLock(ctx, tx, caller)
		request, err := repaircase.LockCase(ctx, tx, caller, input.RequestID, now)
		if err := cmp.Or(checkUser(), err); err != nil {
			return dbgen.Booking{}, err
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "createBooking", Input: input}
		id, err := idempotency.RunOnce(ctx, tx, call, now, func(id uuid.UUID) error { return bookSlot(ctx, tx, &request, id, input, now) })
		if err != nil {
			return dbgen.Booking{}, err
		}
		// Only a retry after a release finds another booking, or none, on the request.
		if request.Booking != nil && request.Booking.ID == id {
			return *request.Booking, nil
		}
		return getBooking(ctx, tx, id)
	})
}

// RescheduleBooking moves a booking. It keeps its slot when the move fails.
// Errors: InvalidTransition, CancellationTooLate, RepairerUnavailable, SlotTaken, SlotUnavailable.
func (s *Service) RescheduleBooking(
	ctx context.Context, caller auth.Caller, key idempotency.Key, id uuid.UUID, slotStart time.Time,
) (dbgen.Booking, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (dbgen.Booking, error) {
		request, err := LockBooking(ctx, tx, caller, id, now)
		if err != nil {
			return dbgen.Booking{}, err
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "rescheduleBooking", Input: []any{id, slotStart}}
		_, err = idempotency.RunOnce(ctx, tx, call, now, func(uuid.UUID) error { return moveBooking(ctx, tx, &request, slotStart, now) })
		if err != nil {
			return dbgen.Booking{}, err
		}
		return getBooking(ctx, tx, id)
	})
}

// LockBooking locks the signed-in driver, and the repairer and the request of its booking id.
// Errors: Forbidden, NotFound, and InvalidTransition for a booking that was released.
func LockBooking(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (repaircase.Request, error) {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return repaircase.Request{}, err
	}
	if _, err := account.LockUser(ctx, tx, caller); err != nil {
		return repaircase.Request{}, err
	}
	booking, err := getBooking(ctx, tx, id)
	if err != nil {
		return repaircase.Request{}, err
	}
	request, err := repaircase.LockCase(ctx, tx, caller, booking.RequestID, now)
	if problem.HasCode(err, problem.NotFound) {
		err = problem.NewNotFoundError("booking", id)
	} else if err == nil && (request.Booking == nil || request.Booking.ID != id) {
		err = problem.Errorf(problem.InvalidTransition, "booking %s was released", id)
	}
	return request, err
}

func getBooking(ctx context.Context, tx database.Tx, id uuid.UUID) (dbgen.Booking, error) {
	booking, err := tx.GetBooking(ctx, id)
	return booking, database.WrapLookupError(err, "booking", id)
}
