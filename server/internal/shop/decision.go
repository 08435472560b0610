package shop

import (
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
)

// DecisionKind is a value of the contract's DecisionKind.
type DecisionKind string

// The decision kinds. Resubmit is the repairer's, and the others are a curator's.
const (
	Approve   DecisionKind = "approve"
	Reject    DecisionKind = "reject"
	Suspend   DecisionKind = "suspend"
	Reinstate DecisionKind = "reinstate"
	Resubmit  DecisionKind = "resubmit"
)

var transitionsByKind = map[DecisionKind]struct{ from, to repairer.Status }{
	Approve:   {repairer.StatusPending, repairer.StatusApproved},
	Reject:    {repairer.StatusPending, repairer.StatusRejected},
	Suspend:   {repairer.StatusApproved, repairer.StatusSuspended},
	Reinstate: {repairer.StatusSuspended, repairer.StatusApproved},
	Resubmit:  {repairer.StatusRejected, repairer.StatusPending},
}

// AppliesTo reports whether a shop in status can receive the decision.
func (k DecisionKind) AppliesTo(status repairer.Status) bool {
	return transitionsByKind[k].from == status
}

// Decision is a change of a shop's status.
type Decision struct {
	Kind DecisionKind
	Note string
	// CuratorID is nil for Resubmit.
	CuratorID *uuid.UUID
}

// RecordDecision appends decision to the log of a shop that tx has locked, and changes its status.
// Errors: InvalidTransition.
func RecordDecision(ctx context.Context, tx database.Tx, locked dbgen.Repairer, decision Decision, now time.Time) error {
	if !decision.Kind.AppliesTo(repairer.Status(locked.Status)) {
		return problem.Errorf(problem.InvalidTransition, "status %s does not allow %s", locked.Status, decision.Kind)
	}
	err := tx.InsertDecision(ctx, dbgen.InsertDecisionParams{
		RepairerID: locked.ID, Kind: string(decision.Kind), Note: decision.Note, CuratorID: decision.CuratorID, DecidedAt: now,
	})
	if err != nil {
		return database.WrapError(err, "insert decision")
	}
	return database.WrapError(tx.SetRepairerStatus(ctx, dbgen.SetRepairerStatusParams{
		ID: locked.ID, Status: string(transitionsByKind[decision.Kind].to), StatusChangedAt: now,
	}), "set repairer status")
}
