package schedule

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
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
	calendar, err := LoadCalendar(ctx, s.db.Queries, repairerID, uuid.Nil, now)
	if err != nil {
		return nil, err
	}
	if !calendar.isRepairerApproved {
		return nil, problem.NewNotFoundError("repairer", repairerID)
	}
	return calendar.GenerateDays(now), nil
}

// LoadCalendar reads a repairer's calendar from now on. The booking excludedBookingID, which is being
// moved, occupies nothing. A caller that books from the result must hold the repairer's lock.
func LoadCalendar(ctx context.Context, queries *dbgen.Queries, repairerID, excludedBookingID uuid.UUID, now time.Time) (Calendar, error) {
	calendars, err := loadCalendars(ctx, queries, []uuid.UUID{repairerID}, excludedBookingID, now)
	if err != nil {
		return Calendar{}, err
	}
	return calendars[0], nil
}

// ListNextSlotStarts is Calendar.FindNextSlotStart for each of repairerIDs, in that order.
// It runs one query, whatever their number.
func ListNextSlotStarts(ctx context.Context, queries *dbgen.Queries, repairerIDs []uuid.UUID, now time.Time) ([]*time.Time, error) {
	calendars, err := loadCalendars(ctx, queries, repairerIDs, uuid.Nil, now)
	return lo.Map(calendars, func(calendar Calendar, _ int) *time.Time { return calendar.FindNextSlotStart(now) }), err
}

func loadCalendars(
	ctx context.Context, queries *dbgen.Queries, repairerIDs []uuid.UUID, excludedBookingID uuid.UUID, now time.Time,
) ([]Calendar, error) {
	rows, err := queries.ListCalendarEntries(ctx, dbgen.ListCalendarEntriesParams{
		RepairerIds: repairerIDs, Now: now, Today: clock.ToDate(now), ExcludedBookingID: excludedBookingID,
	})
	if err != nil {
		return nil, database.WrapError(err, "list calendar entries")
	}
	calendars := make([]Calendar, len(repairerIDs))
	for _, row := range rows {
		calendars[slices.Index(repairerIDs, row.RepairerID)].addEntry(row)
	}
	for _, calendar := range calendars {
		slices.SortFunc(calendar.DaysOff, time.Time.Compare)
		slices.SortFunc(calendar.Ranges, func(a, b Range) int { return cmp.Or(a.GetISOWeekday()-b.GetISOWeekday(), a.StartMinute-b.StartMinute) })
	}
	return calendars, nil
}

func (c *Calendar) addEntry(row dbgen.ListCalendarEntriesRow) {
	interval := Interval{Start: row.StartsAt, End: row.EndsAt}
	switch row.Kind {
	case "range":
		c.Ranges = append(c.Ranges, Range{
			Weekday:     ParseISOWeekday(row.Weekday),
			StartMinute: row.StartMinute,
			EndMinute:   row.EndMinute,
			SlotLength:  time.Duration(row.LengthMinutes) * time.Minute,
			Capacity:    row.CarCount,
		})
	case "approval":
		c.isRepairerApproved = true
	case "day_off":
		c.DaysOff = append(c.DaysOff, row.StartsAt.UTC())
	case "booking":
		c.Occupied = append(c.Occupied, interval)
	case "block":
		c.Blocked = append(c.Blocked, slices.Repeat([]Interval{interval}, row.CarCount)...)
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
