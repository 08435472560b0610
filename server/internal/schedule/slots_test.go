package schedule_test

import (
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/testsupport"
)

func TestMain(m *testing.M) { testsupport.RunWithSeed(m) }

func parseParisTime(text string) time.Time {
	return lo.Must(time.ParseInLocation("2006-01-02 15:04", text, clock.Paris))
}

func newDailyRanges(startMinute, endMinute, lengthMinutes, capacity int) []schedule.Range {
	return lo.Times(7, func(weekday int) schedule.Range {
		return schedule.Range{
			Weekday: time.Weekday(weekday), StartMinute: startMinute, EndMinute: endMinute,
			SlotLength: time.Duration(lengthMinutes) * time.Minute, Capacity: capacity,
		}
	})
}

// listStarts returns the UTC start times of one day of the window.
func listStarts(ranges []schedule.Range, now string, dayOffset int) []string {
	slots := schedule.Calendar{Ranges: ranges}.GenerateDays(parseParisTime(now))[dayOffset].Slots
	return lo.Map(slots, func(slot schedule.Slot, _ int) string { return slot.Start.UTC().Format("15:04") })
}

func TestSlotsFollowTheClockChanges(t *testing.T) {
	ranges := newDailyRanges(9*60, 12*60, 60, 1)

	assert.Equal(t, "08:00", listStarts(ranges, "2027-03-24 08:00", 2)[0])
	assert.Equal(t, "07:00", listStarts(ranges, "2027-03-24 08:00", 5)[0])
	assert.Equal(t, "07:00", listStarts(ranges, "2027-10-27 08:00", 2)[0])
	assert.Equal(t, "08:00", listStarts(ranges, "2027-10-27 08:00", 6)[0])
}

func TestNoticeIsElapsedTimeAcrossAClockChange(t *testing.T) {
	assert.Equal(t, []string{"09:00"}, listStarts(newDailyRanges(9*60, 12*60, 60, 1), "2027-03-27 09:30", 1))
}

func TestSlotExactly24HoursAheadIsOffered(t *testing.T) {
	assert.Equal(t, []string{"09:00", "10:00"}, listStarts(newDailyRanges(9*60, 12*60, 60, 1), "2027-01-11 10:00", 1))
}

func TestPartialSlotIsDropped(t *testing.T) {
	starts := listStarts(newDailyRanges(9*60, 17*60, 35, 1), "2027-01-11 10:00", 2)

	require.Len(t, starts, 13)
	assert.Equal(t, "15:00", starts[12])
}

func TestRangeCanEndAtMidnight(t *testing.T) {
	assert.Equal(t, []string{"21:00", "22:00"}, listStarts(newDailyRanges(22*60, 24*60, 60, 1), "2027-01-11 10:00", 2))
}

func TestReadyDateSkipsTheWeekend(t *testing.T) {
	assert.Equal(t, "2027-01-18", schedule.CalculateReadyDate(parseParisTime("2027-01-14 09:00"), 2).Format(time.DateOnly))
}

func TestReadyDateSkipsPublicHolidays(t *testing.T) {
	for name, testCase := range map[string]struct{ dropOff, expected string }{
		"Easter Monday":                      {"2027-03-25 09:00", "2027-03-30"},
		"Ascension":                          {"2027-05-05 09:00", "2027-05-10"},
		"14 July":                            {"2027-07-12 09:00", "2027-07-15"},
		"a holiday on a Saturday, not moved": {"2027-04-29 09:00", "2027-05-03"},
		"a drop-off on a holiday":            {"2027-11-11 09:00", "2027-11-15"},
	} {
		assert.Equal(t, testCase.expected, schedule.CalculateReadyDate(parseParisTime(testCase.dropOff), 2).Format(time.DateOnly), name)
	}
}

// checkSlots calls check with random calendars, around both clock changes and midsummer.
func checkSlots(t *testing.T, check func(t *rapid.T, calendar schedule.Calendar, now time.Time, slots []schedule.Slot)) {
	t.Helper()
	rapid.Check(t, func(t *rapid.T) {
		origin := rapid.SampledFrom([]string{"2027-03-20 00:00", "2027-07-01 00:00", "2027-10-23 00:00"}).Draw(t, "origin")
		drawDelay := rapid.Map(rapid.IntRange(0, 10*24*60), func(minutes int) time.Duration { return time.Duration(minutes) * time.Minute })
		now := parseParisTime(origin).Add(drawDelay.Draw(t, "now"))
		split, length := rapid.IntRange(30, 600).Draw(t, "split"), rapid.IntRange(30, 240).Draw(t, "length")
		calendar := schedule.Calendar{
			Ranges:  append(newDailyRanges(0, split, 30, 2), newDailyRanges(split, 24*60, length, 2)...),
			DaysOff: []time.Time{clock.ToDate(now.Add(drawDelay.Draw(t, "dayOff")))},
			Occupied: lo.Map(rapid.SliceOf(drawDelay).Draw(t, "bookings"), func(delay time.Duration, _ int) schedule.Interval {
				return schedule.Interval{Start: now.Add(delay), End: now.Add(delay + 2*time.Hour)}
			}),
		}
		check(t, calendar, now, lo.FlatMap(calendar.GenerateDays(now), func(day schedule.Day, _ int) []schedule.Slot { return day.Slots }))
	})
}

func TestSlotsAreOrderedAndNeverOverlap(t *testing.T) {
	checkSlots(t, func(t *rapid.T, _ schedule.Calendar, _ time.Time, slots []schedule.Slot) {
		for index := 1; index < len(slots); index++ {
			require.False(t, slots[index].Start.Before(slots[index-1].End), slots[index].Start)
		}
	})
}

func TestSlotsStayInTheWindowAndOffDaysOff(t *testing.T) {
	checkSlots(t, func(t *rapid.T, calendar schedule.Calendar, now time.Time, slots []schedule.Slot) {
		require.GreaterOrEqual(t, slots[0].Start.Sub(now), 24*time.Hour)
		require.Equal(t, clock.ToDate(now).AddDate(0, 0, 20), clock.ToDate(slots[len(slots)-1].Start))
		require.False(t, lo.SomeBy(slots, func(slot schedule.Slot) bool { return clock.ToDate(slot.Start).Equal(calendar.DaysOff[0]) }))
	})
}

func TestSlotCanBeBookedExactlyItsRemainingCapacity(t *testing.T) {
	checkSlots(t, func(t *rapid.T, calendar schedule.Calendar, now time.Time, slots []schedule.Slot) {
		slot := rapid.SampledFrom(slots).Draw(t, "slot")
		for range slot.RemainingCapacity {
			_, err := calendar.FindFreeSlot(slot.Start, now)
			require.NoError(t, err)
			calendar.Occupied = append(calendar.Occupied, slot.Interval)
		}
		_, err := calendar.FindFreeSlot(slot.Start, now)
		require.ErrorContains(t, err, "slot_taken")
	})
}
