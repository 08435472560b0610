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
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
)

// Request is a request with its items.
type Request struct {
	repaircase.Request

	Items []Item
}

// IsPanelShared reports whether item is priced together with another of items on the same panel.
func IsPanelShared(items []Item, item Item) bool {
	return item.Panel.IsUnique() && lo.CountBy(items, func(other Item) bool { return other.Panel == item.Panel }) > 1
}

func (r Request) requireEditable() error {
	if !r.Status.IsEditable() {
		return repaircase.NewStatusError(r.Status, "editing")
	}
	return nil
}

// listRepairs needs a result for every item.
func (r Request) listRepairs() []pricing.Repair {
	return lo.Map(r.Items, func(item Item, _ int) pricing.Repair { return item.Assess().Repair.ScaleParts(r.Details.Vehicle.Class) })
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
	if err := media.ScheduleRetentionCheck(ctx, tx, request.ID, now); err != nil {
		return err
	}
	if err := replaceItems(ctx, tx, request.ID, request.Items); err != nil {
		return err
	}

	isAssessed := lo.EveryBy(request.Items, func(item Item) bool { return item.Assess() != nil })
	switch status := request.Status; {
	case isAssessed && status == repaircase.Draft:
		return repaircase.ApplyTrigger(ctx, tx, &request.Request, repaircase.TriggerAnalyse, now)
	case isAssessed && status != repaircase.Analysed:
		return repaircase.ApplyTrigger(ctx, tx, &request.Request, repaircase.TriggerRevise, now)
	case !isAssessed && status != repaircase.Draft:
		return repaircase.ApplyTrigger(ctx, tx, &request.Request, repaircase.TriggerReopenDraft, now)
	default:
		return nil
	}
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
