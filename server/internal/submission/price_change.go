package submission

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// PriceChange is extra work that a repairer found once it had the car.
type PriceChange struct {
	dbgen.PriceChange

	Photos []media.Photo
}

func (c PriceChange) isPending() bool {
	return c.Status == repaircase.PriceChangePending
}

// PriceChangeInput is a PriceChange as the repairer describes it.
type PriceChangeInput struct {
	AmountCents int64
	Reason      string
	PhotoKeys   []uuid.UUID
}

// CreatePriceChange asks the driver to approve extra work.
// Errors: ValidationFailed, PriceChangePending, MediaNotFound.
func (s *Service) CreatePriceChange(ctx context.Context, call ShopCall, input PriceChangeInput) (ShopCase, error) {
	apply := func(tx database.Tx, request *repaircase.Request, transition *repaircase.Transition) error {
		var parser form.Parser
		transition.Text = parser.ParseText("reason", input.Reason)
		if err := parser.Err(); err != nil {
			return err
		}
		change, err := tx.InsertPriceChange(ctx, dbgen.InsertPriceChangeParams{
			ID: uuid.New(), SubmissionID: call.SubmissionID, AmountCents: input.AmountCents, Reason: transition.Text, CreatedAt: transition.OccurredAt,
		})
		if err != nil {
			return database.WrapError(err, "insert price change")
		}
		request.PriceChange = &change
		return media.AttachCasePhotos(ctx, tx, call.Caller, media.Attachment{
			SubmissionID: call.SubmissionID, PriceChangeID: &change.ID, Field: "photoKeys", Keys: input.PhotoKeys,
		})
	}
	return s.runShopAction(ctx, call, shopAction{trigger: repaircase.TriggerRequestPriceChange, input: input, apply: apply})
}

// WithdrawPriceChange drops the change that the driver has not answered, so that the repair can be finished.
func (s *Service) WithdrawPriceChange(ctx context.Context, call ShopCall) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerWithdrawPriceChange, nil)
}

// AnswerPriceChange approves or refuses a pending change. Repeating an answer changes nothing.
// Errors: InvalidTransition.
func (s *Service) AnswerPriceChange(ctx context.Context, caller auth.Caller, id uuid.UUID, isApproved bool) (Case, error) {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return Case{}, err
	}
	change, err := s.db.GetPriceChange(ctx, id)
	if err != nil {
		return Case{}, database.WrapLookupError(err, "price change", id)
	}
	answered, err := s.updateCase(ctx, caller, change.RequestID, func(tx database.Tx, request *repaircase.Request, now time.Time) error {
		if request.PriceChange == nil || request.PriceChange.ID != id {
			return requireSameAnswer(ctx, tx, id, isApproved)
		}
		trigger := lo.Ternary(isApproved, repaircase.TriggerApprovePriceChange, repaircase.TriggerRefusePriceChange)
		return repaircase.ApplyTrigger(ctx, tx, request, trigger, now)
	})
	if problem.HasCode(err, problem.NotFound) {
		err = problem.NewNotFoundError("price change", id)
	}
	return answered, err
}

// requireSameAnswer reads the change under its request's lock, since a concurrent call may have answered it.
func requireSameAnswer(ctx context.Context, tx database.Tx, id uuid.UUID, isApproved bool) error {
	change, err := tx.GetPriceChange(ctx, id)
	if err == nil && change.Status != lo.Ternary(isApproved, repaircase.PriceChangeApproved, repaircase.PriceChangeRefused) {
		return problem.Errorf(problem.InvalidTransition, "price change %s is already %s", id, change.Status)
	}
	return database.WrapError(err, "get price change")
}

// loadRepairRecords returns the price changes and the photos of the repaired car, both by submission id.
func loadRepairRecords(
	ctx context.Context, queries *dbgen.Queries, submissionIDs []uuid.UUID,
) (map[uuid.UUID][]PriceChange, map[uuid.UUID][]media.Photo, error) {
	rows, err := queries.ListPriceChanges(ctx, submissionIDs)
	if err != nil {
		return nil, nil, database.WrapError(err, "list price changes")
	}
	changeIDs := lo.Map(rows, func(row dbgen.PriceChange, _ int) uuid.UUID { return row.ID })
	photosByParentID, err := media.LoadCasePhotos(ctx, queries, slices.Concat(submissionIDs, changeIDs))
	changesBySubmissionID := lo.GroupByMap(rows, func(row dbgen.PriceChange) (uuid.UUID, PriceChange) {
		return row.SubmissionID, PriceChange{PriceChange: row, Photos: photosByParentID[row.ID]}
	})
	return changesBySubmissionID, photosByParentID, err
}
