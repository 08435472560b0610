package schedule

import (
	"time"

	"github.com/rickar/cal/v2"
	"github.com/rickar/cal/v2/fr"

	"galbe.fr/server/internal/clock"
)

var workingCalendar = newWorkingCalendar()

func newWorkingCalendar() *cal.BusinessCalendar {
	calendar := cal.NewBusinessCalendar()
	calendar.AddHoliday(fr.Holidays...)
	return calendar
}

// CalculateReadyDate returns the date repairDays working days after a drop-off. Working days are
// Monday to Friday, except the national public holidays of France.
func CalculateReadyDate(dropOff time.Time, repairDays int) time.Time {
	return workingCalendar.WorkdaysFrom(clock.ToDate(dropOff), repairDays)
}
