package estimate

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repaircase"
)

// Request is a request with its items.
type Request struct {
	repaircase.Request

	Items []Item
}

// IsPanelShared reports whether item is priced together with another item on the same panel.
func (r Request) IsPanelShared(item Item) bool {
	return item.Panel.IsUnique() && lo.CountBy(r.Items, func(other Item) bool { return other.Panel == item.Panel }) > 1
}

func (r Request) requireEditable() error {
	return repaircase.RequireStatus(r.Status, repaircase.Draft, repaircase.Analysed, repaircase.Quoted, repaircase.Declined)
}

// LockRequest is repaircase.LockRequest with the request's items.
func LockRequest(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, error) {
	header, err := repaircase.LockRequest(ctx, tx, caller, id, now)
	if err != nil {
		return Request{}, err
	}
	items, err := LoadItems(ctx, tx, id)
	return Request{Request: header, Items: items}, err
}

// saveRevision stores the changed reason and items, which makes earlier quotes lapse. The request
// becomes analysed when every item has a result, and a draft otherwise.
func saveRevision(ctx context.Context, tx database.Tx, request *Request, now time.Time) error {
	request.ItemsRevision++
	if err := saveContent(ctx, tx, *request); err != nil {
		return err
	}
	if err := replaceItems(ctx, tx, request.ID, request.Items); err != nil {
		return err
	}

	transition := repaircase.Transition{To: repaircase.Draft, Actor: repaircase.ActorDriver, OccurredAt: now}
	if lo.EveryBy(request.Items, func(item Item) bool { return item.Assess() != nil }) {
		transition.To = repaircase.Analysed
	}
	if transition.To == request.Status {
		return nil
	}
	if request.Status == repaircase.Draft {
		transition.Actor = repaircase.ActorServer
	}
	return repaircase.ApplyTransition(ctx, tx, &request.Request, transition)
}

func saveContent(ctx context.Context, tx database.Tx, request Request) error {
	err := tx.UpdateRequestContent(ctx, dbgen.UpdateRequestContentParams{
		ID: request.ID, Reason: string(request.Reason), Version: request.Version, ItemsRevision: request.ItemsRevision,
	})
	if err != nil {
		return fmt.Errorf("update request: %w", err)
	}
	return nil
}
