// Package longdate writes dates for people to read.
package longdate

import (
	"time"

	"github.com/goodsign/monday"
	"github.com/samber/lo"
	"golang.org/x/text/language"
)

// FormatDate writes the calendar day of date, in French or else in English: "1er février 2027".
func FormatDate(tag language.Tag, date time.Time) string {
	isOrdinal := tag == language.French && date.Day() == 1
	return monday.Format(date, lo.Ternary(isOrdinal, "2er January 2006", "2 January 2006"), selectLocale(tag))
}

// FormatDateWithWeekday is FormatDate after the day of the week.
func FormatDateWithWeekday(tag language.Tag, date time.Time) string {
	return monday.Format(date, "Monday", selectLocale(tag)) + " " + FormatDate(tag, date)
}

func selectLocale(tag language.Tag) monday.Locale {
	return lo.Ternary[monday.Locale](tag == language.French, monday.LocaleFrFR, monday.LocaleEnGB)
}
