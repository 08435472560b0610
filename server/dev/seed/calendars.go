package seed

import (
	"context"
	"slices"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

// sampleShopLogin is the shop of the sample cases. It receives one car per slot, so two bookings race.
const sampleShopLogin = "canuts"

// insertTemplate opens an approved shop on weekdays, and on Saturday morning when it offers weekends.
func insertTemplate(ctx context.Context, tx database.Tx, shop shop) error {
	if shop.status != "" {
		return nil
	}
	const friday, saturday, hour = 5, 6, 60
	var rows []dbgen.InsertSlotTemplatesParams
	addRange := func(weekday, startHour, endHour int) {
		rows = append(rows, dbgen.InsertSlotTemplatesParams{
			RepairerID: deriveID(shop.name), Weekday: weekday, StartMinute: startHour * hour, EndMinute: endHour * hour,
			LengthMinutes: hour, Capacity: lo.Ternary(shop.login == sampleShopLogin, 1, 2),
		})
	}
	for weekday := 1; weekday <= friday; weekday++ {
		addRange(weekday, 8, 12)
		addRange(weekday, 14, 18)
	}
	if slices.Contains(shop.services, weekend) {
		addRange(saturday, 9, 12)
	}
	_, err := tx.InsertSlotTemplates(ctx, rows)
	return err
}
