// Package schedule turns a repairer's weekly template, days off and bookings into drop-off slots.
package schedule

import (
	"slices"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/problem"
)

// The booking window.
const (
	// WindowDayCount counts today.
	WindowDayCount = 21
	// MinimumNotice is elapsed time, and a slot exactly that far ahead is bookable.
	MinimumNotice = 24 * time.Hour
)

// Range is an opening range of one weekday. Its bounds are wall-clock minutes after midnight in
// Paris, up to 1440.
type Range struct {
	Weekday     time.Weekday
	StartMinute int
	EndMinute   int
	SlotLength  time.Duration
	// Capacity is the number of cars received per slot.
	Capacity int
}

// Interval includes Start and excludes End.
type Interval struct {
	Start time.Time
	End   time.Time
}

// Overlaps reports whether two intervals share an instant.
func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

// Calendar is everything that decides a repairer's slots.
type Calendar struct {
	// Ranges of one weekday are in order and do not overlap.
	Ranges []Range
	// DaysOff are dates in the form of clock.ToDate.
	DaysOff []time.Time
	// Occupied has one interval per car that is expected.
	Occupied []Interval
}

// Slot is a drop-off appointment.
type Slot struct {
	Interval

	RemainingCapacity int
}

// Day holds the slots of a date that are far enough ahead, full ones included.
type Day struct {
	Date  time.Time
	Slots []Slot
}

// ListFreeSlots returns the slots that can be booked.
func (d Day) ListFreeSlots() []Slot {
	return lo.Filter(d.Slots, func(slot Slot, _ int) bool { return slot.RemainingCapacity > 0 })
}

// GenerateDays returns every day of the booking window at now.
func (c Calendar) GenerateDays(now time.Time) []Day {
	today, earliestStart := clock.ToDate(now), now.Add(MinimumNotice)
	return lo.Times(WindowDayCount, func(offset int) Day {
		date := today.AddDate(0, 0, offset)
		slots := slices.DeleteFunc(c.generateSlots(date), func(slot Slot) bool { return slot.Start.Before(earliestStart) })
		return Day{Date: date, Slots: slots}
	})
}

// FindFreeSlot returns the bookable slot that begins at start. Errors: SlotTaken, SlotUnavailable.
func (c Calendar) FindFreeSlot(start, now time.Time) (Slot, error) {
	slots := lo.FlatMap(c.GenerateDays(now), func(day Day, _ int) []Slot { return day.Slots })
	slot, found := lo.Find(slots, func(slot Slot) bool { return slot.Start.Equal(start) })
	if !found {
		return Slot{}, problem.Errorf(problem.SlotUnavailable, "no bookable slot starts at %s", start.Format(time.RFC3339))
	}
	if slot.RemainingCapacity == 0 {
		return Slot{}, problem.Errorf(problem.SlotTaken, "the slot at %s has no remaining capacity", start.Format(time.RFC3339))
	}
	return slot, nil
}

// generateSlots divides each range by elapsed time, so a slot keeps its length across a clock change.
func (c Calendar) generateSlots(date time.Time) []Slot {
	if slices.ContainsFunc(c.DaysOff, date.Equal) {
		return nil
	}
	var slots []Slot
	for _, opening := range c.Ranges {
		if opening.Weekday != date.Weekday() {
			continue
		}
		start, closing := clock.ToInstant(date, opening.StartMinute), clock.ToInstant(date, opening.EndMinute)
		for end := start.Add(opening.SlotLength); !end.After(closing); start, end = end, end.Add(opening.SlotLength) {
			interval := Interval{Start: start, End: end}
			remainingCapacity := max(0, opening.Capacity-lo.CountBy(c.Occupied, interval.Overlaps))
			slots = append(slots, Slot{Interval: interval, RemainingCapacity: remainingCapacity})
		}
	}
	return slots
}

// CalculateReadyDate returns the date repairDays working days, Monday to Friday, after a drop-off.
func CalculateReadyDate(slotStart time.Time, repairDays int) time.Time {
	date := clock.ToDate(slotStart)
	for repairDays > 0 {
		date = date.AddDate(0, 0, 1)
		if date.Weekday() != time.Saturday && date.Weekday() != time.Sunday {
			repairDays--
		}
	}
	return date
}
