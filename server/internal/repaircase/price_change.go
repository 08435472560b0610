package repaircase

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

// The statuses of a price change.
const (
	PriceChangePending   = "pending"
	PriceChangeApproved  = "approved"
	PriceChangeRefused   = "refused"
	PriceChangeWithdrawn = "withdrawn"
	PriceChangeLapsed    = "lapsed"
)

// GetMaximumFinalTotalCents returns the agreed price plus the approved changes, or nil before acceptance.
func GetMaximumFinalTotalCents(submission dbgen.Submission) *int64 {
	if submission.AgreedTotalCents == nil {
		return nil
	}
	return new(*submission.AgreedTotalCents + submission.ApprovedChangesCents)
}

func findPendingPriceChange(ctx context.Context, tx database.Tx, submissionID uuid.UUID) (*dbgen.PriceChange, error) {
	changes, err := tx.ListPriceChanges(ctx, []uuid.UUID{submissionID})
	pending, _ := lo.Find(lo.ToSlicePtr(changes), func(change *dbgen.PriceChange) bool { return change.Status == PriceChangePending })
	return pending, database.WrapError(err, "list price changes")
}

// settlePriceChange records the driver's answer to the pending change, its withdrawal, or its lapse when the case closes.
func settlePriceChange(ctx context.Context, tx database.Tx, request *Request, transition Transition) error {
	change := request.PriceChange
	switch transition.Trigger {
	case TriggerRequestPriceChange:
		return nil
	case TriggerApprovePriceChange:
		change.Status, change.AnsweredAt = PriceChangeApproved, &transition.OccurredAt
		request.Submission.ApprovedChangesCents += change.AmountCents
	case TriggerRefusePriceChange:
		change.Status, change.AnsweredAt = PriceChangeRefused, &transition.OccurredAt
	case TriggerWithdrawPriceChange:
		change.Status = PriceChangeWithdrawn
	default:
		change.Status = PriceChangeLapsed
	}
	err := tx.UpdatePriceChange(ctx, dbgen.UpdatePriceChangeParams{ID: change.ID, Status: change.Status, AnsweredAt: change.AnsweredAt})
	return database.WrapError(err, "update price change")
}
