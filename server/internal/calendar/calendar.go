// Package calendar lets a repairer edit its weekly template, days off and slot blocks. An edit holds
// the repairer's lock, as a booking does, and never cancels a booking.
package calendar

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/submission"
)

// Service implements the use cases of a shop's calendar. Each one fails with Forbidden or ShopRequired
// unless the caller has a shop, in any status.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Overview is a calendar with the future bookings that it no longer covers, by slot.
type Overview struct {
	schedule.Calendar

	Conflicts []submission.Submission
}

// GetOverview returns the calendar of caller's shop.
func (s *Service) GetOverview(ctx context.Context, caller auth.Caller) (Overview, error) {
	if err := caller.RequireShop(); err != nil {
		return Overview{}, err
	}
	return loadOverview(ctx, s.db.Queries, caller.RepairerID, s.clock.Now())
}

// AddDayOff closes the shop on date, which is from today to a year ahead. Errors: ValidationFailed.
func (s *Service) AddDayOff(ctx context.Context, caller auth.Caller, date time.Time) (Overview, error) {
	return s.editCalendar(ctx, caller, func(tx database.Tx, now time.Time) error {
		if today := clock.ToDate(now); date.Before(today) || date.After(today.AddDate(1, 0, 0)) {
			return problem.NewFieldError("date", problem.FieldOutOfRange)
		}
		return database.WrapError(tx.InsertDayOff(ctx, dbgen.InsertDayOffParams{RepairerID: caller.RepairerID, Day: date}), "insert day off")
	})
}

// RemoveDayOff reopens the shop on date.
func (s *Service) RemoveDayOff(ctx context.Context, caller auth.Caller, date time.Time) (Overview, error) {
	return s.editCalendar(ctx, caller, func(tx database.Tx, _ time.Time) error {
		return database.WrapError(tx.DeleteDayOff(ctx, dbgen.DeleteDayOffParams{RepairerID: caller.RepairerID, Day: date}), "delete day off")
	})
}

func (s *Service) editCalendar(ctx context.Context, caller auth.Caller, edit func(database.Tx, time.Time) error) (Overview, error) {
	now := s.clock.Now()
	return database.RunShopTransaction(ctx, s.db, caller, func(tx database.Tx) (Overview, error) {
		if err := edit(tx, now); err != nil {
			return Overview{}, err
		}
		return loadOverview(ctx, tx.Queries, caller.RepairerID, now)
	})
}

func loadOverview(ctx context.Context, queries *dbgen.Queries, repairerID uuid.UUID, now time.Time) (Overview, error) {
	calendar, err := schedule.LoadCalendar(ctx, queries, repairerID, uuid.Nil, now)
	if err != nil {
		return Overview{}, err
	}
	bookings, err := queries.ListFutureBookings(ctx, dbgen.ListFutureBookingsParams{RepairerID: repairerID, Now: now})
	if err != nil {
		return Overview{}, database.WrapError(err, "list future bookings")
	}
	conflictIDs := lo.FilterMap(bookings, func(booking dbgen.ListFutureBookingsRow, _ int) (uuid.UUID, bool) {
		return booking.SubmissionID, calendar.HasConflict(booking.SlotStart)
	})
	conflicts, err := submission.LoadSubmissions(ctx, queries, conflictIDs, repaircase.ActorRepairer, now)
	return Overview{Calendar: calendar, Conflicts: conflicts}, err
}
