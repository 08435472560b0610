package mail

import (
	"strings"
	"time"

	"github.com/samber/lo"
	"golang.org/x/text/language"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/longdate"
	"galbe.fr/server/internal/money"
)

// wording can hold the placeholders {shop}, {customer}, {reference} and {slot}.
type wording struct {
	subject string
	heading string
	intro   string
	outro   string
	// noteLabel replaces the locale's, for a note that a repairer did not write.
	noteLabel string
}

// locale holds the texts and formats of one language.
type locale struct {
	tag        language.Tag
	timeLayout string
	// dateTimeSeparator joins a date and a time.
	dateTimeSeparator string
	// labelSeparator follows a label in the text part.
	labelSeparator     string
	noteLabel          string
	footer             string
	driverEventTitle   string
	repairerEventTitle string
	labels             map[field]string
	declineReasons     map[string]string
	wordings           map[Kind]wording
}

func selectLocale(languageCode string) locale {
	return lo.Ternary(languageCode == "en", english, french)
}

// newReplacer fills placeholders in one pass, so a name that looks like one stays text.
func (l locale) newReplacer(facts Facts) *strings.Replacer {
	return strings.NewReplacer(
		"{shop}", facts.ShopName,
		"{customer}", facts.CustomerName,
		"{reference}", facts.Reference,
		"{slot}", l.formatFacts(facts)[fieldSlot],
	)
}

// formatFacts returns the text of each field. It is empty when facts lacks the value.
func (l locale) formatFacts(facts Facts) map[field]string {
	values := map[field]string{
		fieldReference:        facts.Reference,
		fieldShop:             facts.ShopName,
		fieldShopAddress:      facts.ShopAddress,
		fieldShopPhone:        form.FormatPhone(facts.ShopPhone),
		fieldCustomer:         facts.CustomerName,
		fieldCustomerPhone:    form.FormatPhone(facts.CustomerPhone),
		fieldCustomerEmail:    facts.CustomerEmail,
		fieldVehicle:          facts.Vehicle,
		fieldPlate:            facts.Plate,
		fieldCity:             facts.City,
		fieldEstimate:         money.FormatPrice(l.tag, facts.QuotedTotalCents),
		fieldAgreedPrice:      money.FormatPrice(l.tag, facts.TotalCents),
		fieldExtraAmount:      money.FormatPrice(l.tag, facts.ExtraCents),
		fieldPriceIfApproved:  money.FormatPrice(l.tag, facts.TotalCents+facts.ExtraCents),
		fieldResponseDeadline: l.formatDateTime(facts.ResponseDeadline),
		fieldDeclineReason:    l.declineReasons[facts.DeclineReason],
		fieldResetCode:        facts.ResetCode,
	}
	if facts.TotalCents != facts.QuotedTotalCents {
		values[fieldFormerEstimate] = values[fieldEstimate]
	}
	if appointment := facts.Appointment; appointment != nil {
		values[fieldSlot] = l.formatDateTime(appointment.Start)
		values[fieldCancelledSlot] = values[fieldSlot]
		values[fieldReadyDate] = longdate.FormatDateWithWeekday(l.tag, appointment.ReadyOn)
	}
	return values
}

func (l locale) formatDateTime(instant time.Time) string {
	instant = instant.In(clock.Paris)
	return longdate.FormatDateWithWeekday(l.tag, instant) + l.dateTimeSeparator + instant.Format(l.timeLayout)
}
