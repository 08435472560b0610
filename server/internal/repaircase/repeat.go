package repaircase

import (
	"context"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
)

// ApplyTriggerOnce is ApplyTrigger that changes nothing when the request's latest event is already
// trigger's, so that a call whose response was lost can be repeated. trigger must change the status.
func ApplyTriggerOnce(ctx context.Context, tx database.Tx, request *Request, trigger Trigger, now time.Time) error {
	if rule := rulesByTrigger[trigger]; request.Status == rule.to {
		events, err := tx.ListCaseEvents(ctx, request.ID)
		latest := lo.LastOrEmpty(events)
		if err != nil || latest.Actor == string(rule.actor) && lo.FromPtr(latest.Kind) == string(rule.kind) {
			return database.WrapError(err, "list case events")
		}
	}
	return ApplyTrigger(ctx, tx, request, trigger, now)
}
