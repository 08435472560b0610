package submission

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/ratelimit"
	"galbe.fr/server/internal/repaircase"
)

var guestEmailLimit = ratelimit.Limit{Name: "guest email", MaxAttemptCount: 10, Window: 24 * time.Hour}

// GetCase returns a request that has been submitted at least once.
func (s *Service) GetCase(ctx context.Context, caller auth.Caller, id uuid.UUID) (Case, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Case, error) {
		request, err := repaircase.LockRequest(ctx, tx, caller, id, now)
		if err != nil {
			return Case{}, err
		}
		return s.loadCase(ctx, tx, request, now)
	})
}

// WithdrawSubmission takes a request back from its repairer. Errors: InvalidTransition.
func (s *Service) WithdrawSubmission(ctx context.Context, caller auth.Caller, id uuid.UUID) (Case, error) {
	return s.applyDriverTrigger(ctx, caller, id, repaircase.TriggerWithdraw)
}

// CancelRequest cancels a case and its booking. Errors: InvalidTransition, CancellationTooLate.
func (s *Service) CancelRequest(ctx context.Context, caller auth.Caller, id uuid.UUID) (Case, error) {
	return s.applyDriverTrigger(ctx, caller, id, repaircase.TriggerCancel)
}

// CloseRequest records the outcome that the repairer left open. Errors: InvalidTransition.
func (s *Service) CloseRequest(ctx context.Context, caller auth.Caller, id uuid.UUID, isCompleted bool) (Case, error) {
	return s.applyDriverTrigger(ctx, caller, id, lo.Ternary(isCompleted, repaircase.TriggerCloseCompleted, repaircase.TriggerCloseCancelled))
}

// SetGuestEmail sets where a guest is told of the reply. Errors: ValidationFailed, InvalidTransition, RateLimited.
func (s *Service) SetGuestEmail(ctx context.Context, caller auth.Caller, id uuid.UUID, email, language string) (Case, error) {
	if caller.IsSignedIn() {
		return Case{}, problem.Errorf(problem.Forbidden, "an account receives emails at its own address")
	}
	var parser form.Parser
	email = parser.ParseEmail("email", email)
	if err := parser.Err(); err != nil {
		return Case{}, err
	}
	return s.updateCase(ctx, caller, id, func(tx database.Tx, request *repaircase.Request, now time.Time) error {
		if !request.Status.IsOpen() {
			return repaircase.NewStatusError(request.Status, "a notification email")
		}
		if email != request.GuestEmail {
			if err := guestEmailLimit.CountAttempt(ctx, tx.Queries, now, email); err != nil {
				return err
			}
		}
		request.GuestEmail, request.GuestLanguage = email, language
		err := tx.SetGuestEmail(ctx, dbgen.SetGuestEmailParams{ID: id, GuestEmail: &email, GuestLanguage: &language})
		return database.WrapError(err, "set guest email")
	})
}

// applyDriverTrigger succeeds without a change when it repeats the latest transition.
func (s *Service) applyDriverTrigger(ctx context.Context, caller auth.Caller, id uuid.UUID, trigger repaircase.Trigger) (Case, error) {
	return s.updateCase(ctx, caller, id, func(tx database.Tx, request *repaircase.Request, now time.Time) error {
		return repaircase.ApplyTriggerOnce(ctx, tx, request, trigger, now)
	})
}

// updateCase calls update in a transaction that has locked the case.
func (s *Service) updateCase(
	ctx context.Context, caller auth.Caller, id uuid.UUID, update func(tx database.Tx, request *repaircase.Request, now time.Time) error,
) (Case, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Case, error) {
		request, err := repaircase.LockCase(ctx, tx, caller, id, now)
		if err != nil {
			return Case{}, err
		}
		if err := update(tx, &request, now); err != nil {
			return Case{}, err
		}
		return s.loadCase(ctx, tx, request, now)
	})
}
