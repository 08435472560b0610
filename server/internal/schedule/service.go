package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

const weekdayCount = 7

// Service implements the use cases of calendars.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListDays returns the booking window of an approved repairer. Errors: NotFound.
func (s *Service) ListDays(ctx context.Context, repairerID uuid.UUID) ([]Day, error) {
	now := s.clock.Now()
	if _, err := s.db.GetApprovedRepairer(ctx, repairerID); err != nil {
		return nil, database.WrapLookupError(err, "repairer", repairerID)
	}
	calendar, err := LoadCalendar(ctx, s.db.Queries, repairerID, uuid.Nil, now)
	if err != nil {
		return nil, err
	}
	return calendar.GenerateDays(now), nil
}

// LoadCalendar reads a repairer's calendar from now on. The booking excludedBookingID, which is being
// moved, occupies nothing. A caller that books from the result must hold the repairer's lock.
func LoadCalendar(ctx context.Context, queries *dbgen.Queries, repairerID, excludedBookingID uuid.UUID, now time.Time) (Calendar, error) {
	templateRows, err := queries.ListSlotTemplates(ctx, repairerID)
	if err != nil {
		return Calendar{}, database.WrapError(err, "list slot templates")
	}
	daysOff, err := queries.ListDaysOff(ctx, dbgen.ListDaysOffParams{RepairerID: repairerID, FirstDay: clock.ToDate(now)})
	if err != nil {
		return Calendar{}, database.WrapError(err, "list days off")
	}
	bookingRows, err := queries.ListBookedIntervals(ctx, dbgen.ListBookedIntervalsParams{
		RepairerID: repairerID, EndsAfter: now, ExcludedBookingID: excludedBookingID,
	})
	if err != nil {
		return Calendar{}, database.WrapError(err, "list booked intervals")
	}
	blockRows, err := queries.ListSlotBlocks(ctx, dbgen.ListSlotBlocksParams{RepairerID: repairerID, EndsAfter: now})
	if err != nil {
		return Calendar{}, database.WrapError(err, "list slot blocks")
	}
	return Calendar{
		Ranges:  lo.Map(templateRows, func(row dbgen.SlotTemplate, _ int) Range { return newRange(row) }),
		DaysOff: daysOff,
		Occupied: lo.Map(bookingRows, func(row dbgen.ListBookedIntervalsRow, _ int) Interval {
			return Interval{Start: row.SlotStart, End: row.SlotEnd}
		}),
		Blocked: lo.FlatMap(blockRows, func(row dbgen.SlotBlock, _ int) []Interval {
			return slices.Repeat([]Interval{{Start: row.SlotStart, End: row.SlotEnd}}, row.BlockedCount)
		}),
	}, nil
}

func newRange(row dbgen.SlotTemplate) Range {
	return Range{
		Weekday:     ParseISOWeekday(row.Weekday),
		StartMinute: row.StartMinute,
		EndMinute:   row.EndMinute,
		SlotLength:  time.Duration(row.LengthMinutes) * time.Minute,
		Capacity:    row.Capacity,
	}
}

// GetISOWeekday returns the weekday as it is stored and sent: 1 for Monday, and 7 for Sunday.
func (r Range) GetISOWeekday() int {
	return lo.Ternary(r.Weekday == time.Sunday, weekdayCount, int(r.Weekday))
}

// ParseISOWeekday is the inverse of GetISOWeekday.
func ParseISOWeekday(number int) time.Weekday {
	return time.Weekday(number % weekdayCount)
}
