package mail

import (
	"time"

	ics "github.com/arran4/golang-ical"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
)

// renderCalendar returns the iCalendar file that adds, moves or cancels the appointment of email.
func renderCalendar(email Email, method ics.Method, organiserAddress string, now time.Time) string {
	locale, facts := selectLocale(email.Recipient.Language), email.Facts
	calendar := ics.NewCalendarFor("Galbe")
	calendar.SetMethod(method)

	event := calendar.AddEvent(facts.Appointment.ID.String() + "@galbe")
	event.SetSequence(facts.Appointment.Revision)
	event.SetDtStampTime(now)
	event.SetStartAt(facts.Appointment.Start)
	event.SetEndAt(facts.Appointment.End)
	event.SetOrganizer(organiserAddress)
	event.SetStatus(lo.Ternary(method == ics.MethodCancel, ics.ObjectStatusCancelled, ics.ObjectStatusConfirmed))
	summary := lo.Ternary(email.Recipient.Role == auth.RoleRepairer, locale.repairerEventTitle, locale.driverEventTitle)
	event.SetSummary(locale.newReplacer(facts).Replace(summary))
	event.SetLocation(facts.ShopAddress)
	return calendar.Serialize(ics.WithNewLineWindows)
}
