// Package schedule turns a repairer's weekly template, days off and bookings into drop-off slots.
package schedule

import (
	"iter"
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

// countSlots ignores clock changes.
func (r Range) countSlots() int {
	return (r.EndMinute - r.StartMinute) / int(r.SlotLength.Minutes())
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
	// Blocked has one interval per car that the repairer booked by telephone.
	Blocked []Interval

	isRepairerApproved bool
}

// Slot is a drop-off appointment.
type Slot struct {
	Interval

	Capacity     int
	BookedCount  int
	BlockedCount int
	// RemainingCapacity is zero when a calendar edit left the slot over capacity.
	RemainingCapacity int
}

// Day holds the slots of a date, full ones included.
type Day struct {
	Date     time.Time
	IsDayOff bool
	Slots    []Slot
}

// ListFreeSlots returns the slots that can be booked. The result can be Slots itself.
func (d Day) ListFreeSlots() []Slot {
	isFull := func(slot Slot) bool { return slot.RemainingCapacity == 0 }
	if !slices.ContainsFunc(d.Slots, isFull) {
		return d.Slots
	}
	return slices.DeleteFunc(slices.Clone(d.Slots), isFull)
}

// GenerateDays returns every day of the booking window at now, with the slots that are far enough ahead.
func (c Calendar) GenerateDays(now time.Time) []Day {
	return slices.AppendSeq(make([]Day, 0, WindowDayCount), c.iterateBookableDays(now))
}

// GenerateShopDays is GenerateDays for the repairer, which sees every slot that has not ended.
func (c Calendar) GenerateShopDays(now time.Time) []Day {
	return slices.Collect(c.iterateWindow(now, func(slot Slot) bool { return slot.End.After(now) }))
}

func (c Calendar) iterateBookableDays(now time.Time) iter.Seq[Day] {
	return c.iterateWindow(now, func(slot Slot) bool { return slot.Start.Sub(now) >= MinimumNotice })
}

func (c Calendar) iterateWindow(now time.Time, isListed func(Slot) bool) iter.Seq[Day] {
	return func(yield func(Day) bool) {
		today := clock.ToDate(now)
		for offset := range WindowDayCount {
			date := today.AddDate(0, 0, offset)
			slots := slices.DeleteFunc(c.generateSlots(date), func(slot Slot) bool { return !isListed(slot) })
			if !yield(Day{Date: date, IsDayOff: slices.ContainsFunc(c.DaysOff, date.Equal), Slots: slots}) {
				return
			}
		}
	}
}

// HasConflict reports whether a booking that begins at start has no slot, or one that is over capacity.
func (c Calendar) HasConflict(start time.Time) bool {
	return !slices.ContainsFunc(c.generateSlots(clock.ToDate(start)), func(slot Slot) bool {
		return slot.Start.Equal(start) && slot.BookedCount+slot.BlockedCount <= slot.Capacity
	})
}

// FindFreeSlot returns the bookable slot that begins at start. Errors: SlotTaken, SlotUnavailable.
func (c Calendar) FindFreeSlot(start, now time.Time) (Slot, error) {
	var day Day
	for day = range c.iterateBookableDays(now) {
		if !day.Date.Before(clock.ToDate(start)) {
			break
		}
	}
	slot, err := FindSlot([]Day{day}, start)
	if err == nil && slot.RemainingCapacity == 0 {
		return Slot{}, problem.Errorf(problem.SlotTaken, "the slot at %s has no remaining capacity", start.Format(time.RFC3339))
	}
	return slot, err
}

// FindSlot returns the slot of days that begins at start. Errors: SlotUnavailable.
func FindSlot(days []Day, start time.Time) (Slot, error) {
	slots := lo.FlatMap(days, func(day Day, _ int) []Slot { return day.Slots })
	slot, found := lo.Find(slots, func(slot Slot) bool { return slot.Start.Equal(start) })
	if !found {
		return Slot{}, problem.Errorf(problem.SlotUnavailable, "no bookable slot starts at %s", start.Format(time.RFC3339))
	}
	return slot, nil
}

// FindNextSlotStart returns the start of the first bookable slot, or nil when the window has none.
func (c Calendar) FindNextSlotStart(now time.Time) *time.Time {
	for day := range c.iterateBookableDays(now) {
		if slots := day.ListFreeSlots(); len(slots) > 0 {
			return &slots[0].Start
		}
	}
	return nil
}

// generateSlots divides each range by elapsed time, so a slot keeps its length across a clock change.
func (c Calendar) generateSlots(date time.Time) []Slot {
	if slices.ContainsFunc(c.DaysOff, date.Equal) {
		return nil
	}
	isOpen := func(opening Range) bool { return opening.Weekday == date.Weekday() }
	slots := make([]Slot, 0, lo.SumBy(c.Ranges, func(opening Range) int { return lo.Ternary(isOpen(opening), opening.countSlots(), 0) }))
	for _, opening := range c.Ranges {
		if !isOpen(opening) {
			continue
		}
		start, closing := clock.ToInstant(date, opening.StartMinute), clock.ToInstant(date, opening.EndMinute)
		for end := start.Add(opening.SlotLength); !end.After(closing); start, end = end, end.Add(opening.SlotLength) {
			slot := Slot{Interval: Interval{Start: start, End: end}, Capacity: opening.Capacity}
			slot.BookedCount, slot.BlockedCount = lo.CountBy(c.Occupied, slot.Overlaps), lo.CountBy(c.Blocked, slot.Overlaps)
			slot.RemainingCapacity = max(0, slot.Capacity-slot.BookedCount-slot.BlockedCount)
			slots = append(slots, slot)
		}
	}
	return slots
}
