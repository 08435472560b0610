package calendar

import (
	"context"
	"fmt"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/schedule"
)

// SaveTemplate replaces the weekly template with ranges, in any order. Errors: ValidationFailed.
func (s *Service) SaveTemplate(ctx context.Context, caller auth.Caller, ranges []schedule.Range) (Overview, error) {
	return s.editCalendar(ctx, caller, func(tx database.Tx, _ time.Time) error {
		if err := validateRanges(ranges); err != nil {
			return err
		}
		if err := tx.DeleteSlotTemplates(ctx, caller.RepairerID); err != nil {
			return database.WrapError(err, "delete slot templates")
		}
		_, err := tx.InsertSlotTemplates(ctx, lo.Map(ranges, func(opening schedule.Range, _ int) dbgen.InsertSlotTemplatesParams {
			return dbgen.InsertSlotTemplatesParams{
				RepairerID: caller.RepairerID, Weekday: opening.GetISOWeekday(), StartMinute: opening.StartMinute, EndMinute: opening.EndMinute,
				LengthMinutes: int(opening.SlotLength.Minutes()), Capacity: opening.Capacity,
			}
		}))
		return database.WrapError(err, "insert slot templates")
	})
}

// validateRanges reports an overlap on the range that starts inside another.
func validateRanges(ranges []schedule.Range) error {
	var parser form.Parser
	for index, opening := range ranges {
		parser.FieldPrefix = fmt.Sprintf("ranges.%d.", index)
		if opening.EndMinute <= opening.StartMinute {
			parser.AddError("end", problem.FieldOutOfRange)
		} else if opening.StartMinute+int(opening.SlotLength.Minutes()) > opening.EndMinute {
			parser.AddError("end", problem.FieldTooShort)
		}
		for otherIndex, other := range ranges {
			startsLater := other.StartMinute < opening.StartMinute || other.StartMinute == opening.StartMinute && otherIndex < index
			if other.Weekday == opening.Weekday && startsLater && opening.StartMinute < other.EndMinute {
				parser.AddError("start", problem.FieldOverlap)
				break
			}
		}
	}
	return parser.Err()
}
