package repaircase

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

// Transition is a change of status.
type Transition struct {
	To         Status
	Actor      Actor
	OccurredAt time.Time
}

// ApplyTransition changes the status of a locked request and records the case event.
// Errors: InvalidTransition.
func ApplyTransition(ctx context.Context, tx database.Tx, request *Request, transition Transition) error {
	if err := ValidateTransition(request.Status, transition.To, transition.Actor); err != nil {
		return err
	}
	if err := tx.SetRequestStatus(ctx, dbgen.SetRequestStatusParams{ID: request.ID, Status: string(transition.To)}); err != nil {
		return fmt.Errorf("set request status: %w", err)
	}
	fromStatus := string(request.Status)
	request.Status = transition.To
	return insertEvent(ctx, tx, request.ID, transition, &fromStatus)
}

func insertEvent(ctx context.Context, tx database.Tx, requestID uuid.UUID, transition Transition, fromStatus *string) error {
	err := tx.InsertCaseEvent(ctx, dbgen.InsertCaseEventParams{
		RequestID:  requestID,
		FromStatus: fromStatus,
		ToStatus:   string(transition.To),
		Actor:      string(transition.Actor),
		OccurredAt: transition.OccurredAt,
	})
	if err != nil {
		return fmt.Errorf("insert case event: %w", err)
	}
	return nil
}
