package curation

import (
	"context"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/shop"
)

// CharterItems are the commitments that a curator checks before approving a shop.
var CharterItems = []string{
	"active_business", "liability_insurance", "displayed_rates", "extra_work_consent", "workmanship_warranty", "timely_reply",
}

var curatorDecisions = []shop.DecisionKind{shop.Approve, shop.Reject, shop.Suspend, shop.Reinstate}

var emailKindsByDecision = map[shop.DecisionKind]mail.Kind{
	shop.Approve:   mail.KindShopApproved,
	shop.Reject:    mail.KindShopRejected,
	shop.Suspend:   mail.KindShopSuspended,
	shop.Reinstate: mail.KindShopReinstated,
}

// DecisionInput is a curator's decision as it was typed.
type DecisionInput struct {
	RepairerID uuid.UUID
	Kind       shop.DecisionKind
	Note       string
	Checklist  []string
}

func (i DecisionInput) validate() error {
	switch {
	case !slices.Contains(curatorDecisions, i.Kind):
		return problem.NewFieldError("kind", problem.FieldInvalid)
	case i.Kind == shop.Approve && !lo.Every(i.Checklist, CharterItems):
		return problem.NewFieldError("checklist", problem.FieldRequired)
	case (i.Kind == shop.Reject || i.Kind == shop.Suspend) && i.Note == "":
		return problem.NewFieldError("note", problem.FieldRequired)
	default:
		return nil
	}
}

// DecideShop changes a shop's status and emails its owner. A suspension also declines its awaiting
// and accepted submissions. Errors: ValidationFailed, InvalidTransition.
func (s *Service) DecideShop(ctx context.Context, caller auth.Caller, key idempotency.Key, input DecisionInput) (CuratedShop, error) {
	if err := caller.RequireRole(auth.RoleCurator); err != nil {
		return CuratedShop{}, err
	}
	input.Note = strings.TrimSpace(input.Note)
	if err := input.validate(); err != nil {
		return CuratedShop{}, err
	}
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (CuratedShop, error) {
		if _, err := account.LockUser(ctx, tx, caller); err != nil {
			return CuratedShop{}, err
		}
		if err := tx.LockRepairer(ctx, input.RepairerID); err != nil {
			return CuratedShop{}, database.WrapError(err, "lock repairer")
		}
		call := idempotency.Call{Caller: caller, Key: key, Operation: "decideShop", Input: input}
		_, err := idempotency.RunOnce(ctx, tx, call, now, func(uuid.UUID) error {
			return applyDecision(ctx, tx, input.RepairerID, shop.Decision{Kind: input.Kind, Note: input.Note, CuratorID: &caller.UserID}, now)
		})
		if err != nil {
			return CuratedShop{}, err
		}
		return loadCuratedShop(ctx, tx.Queries, input.RepairerID, now)
	})
}

func applyDecision(ctx context.Context, tx database.Tx, repairerID uuid.UUID, decision shop.Decision, now time.Time) error {
	locked, err := tx.GetRepairer(ctx, repairerID)
	if err != nil {
		return database.WrapLookupError(err, "repairer", repairerID)
	}
	if err := shop.RecordDecision(ctx, tx, locked, decision, now); err != nil {
		return err
	}
	if decision.Kind == shop.Suspend {
		if err := repaircase.DeclineUnbookedRequests(ctx, tx, repairerID, now); err != nil {
			return err
		}
	}
	owner, err := tx.GetUser(ctx, *locked.OwnerID)
	if err != nil {
		return database.WrapError(err, "get shop owner")
	}
	return mail.QueueEmail(ctx, tx, mail.Email{
		Kind:      emailKindsByDecision[decision.Kind],
		Recipient: mail.NewRecipient(owner),
		Facts:     mail.Facts{ShopName: locked.BusinessName, Note: decision.Note},
	}, now)
}
