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

// Now returns the current time.
func (System) Now() time.Time {
	return time.Now()
}

// ToDate returns the calendar day of instant in Paris as midnight UTC, the form of a SQL date.
func ToDate(instant time.Time) time.Time {
	year, month, day := instant.In(Paris).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
