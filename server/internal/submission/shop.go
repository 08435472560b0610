package submission

import (
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// ShopCall identifies a repairer's action on one of its submissions. Each action fails with
// InvalidTransition unless the state table allows it.
type ShopCall struct {
	Caller       auth.Caller
	Key          idempotency.Key
	SubmissionID uuid.UUID
}

// shopInput is the body of an action.
type shopInput interface {
	// applyTo validates the input and writes it to a submission and its planned transition.
	applyTo(submission *dbgen.Submission, transition *repaircase.Transition) error
}

// shopAction is a trigger and what it writes beside its transition.
type shopAction struct {
	trigger repaircase.Trigger
	// input is the body, which is part of an idempotency key's scope.
	input any
	// apply runs between the planning and the recording of the transition.
	apply func(tx database.Tx, request *repaircase.Request, transition *repaircase.Transition) error
}

// GetShopCase returns a submission to its repairer.
func (s *Service) GetShopCase(ctx context.Context, caller auth.Caller, id uuid.UUID) (ShopCase, error) {
	if err := caller.RequireShop(); err != nil {
		return ShopCase{}, err
	}
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (ShopCase, error) {
		if _, _, err := repaircase.LockSubmission(ctx, tx, caller, id, now); err != nil {
			return ShopCase{}, err
		}
		return loadShopCase(ctx, tx, id, now)
	})
}

// AcceptSubmission agrees to do the repair. Errors: ValidationFailed, AdjustmentOutOfRange.
func (s *Service) AcceptSubmission(ctx context.Context, call ShopCall, acceptance Acceptance) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerAccept, acceptance)
}

// DeclineSubmission refuses a request, or withdraws an acceptance. Errors: ValidationFailed.
func (s *Service) DeclineSubmission(ctx context.Context, call ShopCall, decline Decline) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerDecline, decline)
}

// ReleaseBooking frees the slot, so that the driver picks another. Errors: ValidationFailed.
func (s *Service) ReleaseBooking(ctx context.Context, call ShopCall, reason string) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerRelease, reasonInput(reason))
}

// ReceiveVehicle starts the repair.
func (s *Service) ReceiveVehicle(ctx context.Context, call ShopCall) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerReceive, nil)
}

// RecordNoShow cancels a case whose driver did not come.
func (s *Service) RecordNoShow(ctx context.Context, call ShopCall) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerNoShow, nil)
}

// CancelRepair cancels a repair in progress. Errors: ValidationFailed.
func (s *Service) CancelRepair(ctx context.Context, call ShopCall, reason string) (ShopCase, error) {
	return s.applyShopTrigger(ctx, call, repaircase.TriggerCancelRepair, reasonInput(reason))
}

func (s *Service) applyShopTrigger(ctx context.Context, call ShopCall, trigger repaircase.Trigger, input shopInput) (ShopCase, error) {
	apply := func(_ database.Tx, request *repaircase.Request, transition *repaircase.Transition) error {
		if input == nil {
			return nil
		}
		return input.applyTo(request.Submission, transition)
	}
	return s.runShopAction(ctx, call, shopAction{trigger: trigger, input: input, apply: apply})
}

func (s *Service) runShopAction(ctx context.Context, call ShopCall, action shopAction) (ShopCase, error) {
	now, id := s.clock.Now(), call.SubmissionID
	return database.RunShopTransaction(ctx, s.db, call.Caller, func(tx database.Tx) (ShopCase, error) {
		request, _, err := repaircase.LockSubmission(ctx, tx, call.Caller, id, now)
		if err != nil {
			return ShopCase{}, err
		}
		scope := idempotency.Call{Caller: call.Caller, Key: call.Key, Operation: string(action.trigger), Input: []any{id, action.input}}
		_, err = idempotency.RunOnce(ctx, tx, scope, now, func(uuid.UUID) error {
			// The request's status is withheld, since it can describe another repairer's submission.
			if !request.IsLatestSubmission(id) || !request.Status.HasActiveSubmission() {
				return problem.Errorf(problem.InvalidTransition, "submission %s is closed", id)
			}
			return applyShopAction(ctx, tx, &request, action, now)
		})
		if err != nil {
			return ShopCase{}, err
		}
		return loadShopCase(ctx, tx, id, now)
	})
}

func applyShopAction(ctx context.Context, tx database.Tx, request *repaircase.Request, action shopAction, now time.Time) error {
	transition, err := request.GetState().PlanTransition(action.trigger, now)
	if err != nil {
		return err
	}
	if err := action.apply(tx, request, &transition); err != nil {
		return err
	}
	return repaircase.RecordTransition(ctx, tx, request, transition)
}

// reasonInput is the text that a release or a cancellation requires.
type reasonInput string

func (r reasonInput) applyTo(_ *dbgen.Submission, transition *repaircase.Transition) error {
	var parser form.Parser
	transition.Text = parser.ParseText("reason", string(r))
	return parser.Err()
}
