package submission

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// Completion is a repairer's record of a finished repair.
type Completion struct {
	// FinalTotalCents is nil to charge the agreed price plus the approved changes.
	FinalTotalCents *int64
	AfterPhotoKeys  []uuid.UUID
	Labels          []Proposal
}

// FinishRepair completes the case.
// Errors: ValidationFailed, FinalTotalTooHigh, PriceChangePending, MediaNotFound.
func (s *Service) FinishRepair(ctx context.Context, call ShopCall, completion Completion) (ShopCase, error) {
	apply := func(tx database.Tx, request *repaircase.Request, _ *repaircase.Transition) error {
		if err := completion.applyTo(request.Submission); err != nil {
			return err
		}
		return media.AttachCasePhotos(ctx, tx, call.Caller, media.Attachment{
			SubmissionID: call.SubmissionID, Field: "afterPhotoKeys", Keys: completion.AfterPhotoKeys,
		})
	}
	return s.runShopAction(ctx, call, shopAction{trigger: repaircase.TriggerFinish, input: completion, apply: apply})
}

func (c Completion) applyTo(submission *dbgen.Submission) (err error) {
	maximumCents := *repaircase.GetMaximumFinalTotalCents(*submission)
	if c.FinalTotalCents != nil && *c.FinalTotalCents > maximumCents {
		return &problem.Error{
			Code:   problem.FinalTotalTooHigh,
			Detail: fmt.Sprintf("finalTotalCents %d exceeds maximum %d", *c.FinalTotalCents, maximumCents),
			Fields: []problem.FieldError{{Field: "finalTotalCents", Code: problem.FieldOutOfRange}},
		}
	}
	submission.FinalTotalCents = c.FinalTotalCents
	var parser form.Parser
	if submission.RepairerLabels, err = encodeProposals(&parser, "labels", c.Labels, *submission); err != nil {
		return err
	}
	return parser.Err()
}
