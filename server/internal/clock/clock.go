// Package clock supplies the current time and the calendar of the market.
package clock

import (
	"time"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/samber/lo"
)

// Paris is the time zone of every calendar day and opening hour.
var Paris = lo.Must(time.LoadLocation("Europe/Paris"))

// Clock tells the time. A use case reads it once.
type Clock interface {
	Now() time.Time
}

// System is the host's clock.
type System struct{}

// Now returns the current time, at the precision that PostgreSQL stores.
func (System) Now() time.Time {
	return time.Now().Truncate(time.Microsecond)
}

// ToDate returns the calendar day of instant in Paris as midnight UTC, the form of a SQL date.
func ToDate(instant time.Time) time.Time {
	year, month, day := instant.In(Paris).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}

// ToInstant returns the instant at which clocks in Paris show minute minutes after the midnight that
// starts date. A time that the spring change skips gives the instant of the change.
func ToInstant(date time.Time, minute int) time.Time {
	const minutesPerHour, minutesPerDay = 60, 24 * 60
	instant := time.Date(date.Year(), date.Month(), date.Day(), 0, minute, 0, 0, Paris)
	if instant.Hour()*minutesPerHour+instant.Minute() != minute%minutesPerDay {
		instant, _ = instant.ZoneBounds()
	}
	return instant.UTC()
}
