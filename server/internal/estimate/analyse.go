package estimate

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
)

// AnalyseRequest gives a result to each item that has none. An item stays without one when the
// model failed on all its photos. Errors: InvalidTransition, ServerBusy.
func (s *Service) AnalyseRequest(ctx context.Context, caller auth.Caller, id uuid.UUID) (Request, error) {
	// Classification can queue, so it runs before the transaction takes a connection and a lock.
	if err := s.media.ClassifyRequestPhotos(ctx, caller, id); err != nil {
		return Request{}, err
	}
	return s.editRequest(ctx, caller, id, func(tx database.Tx, request *Request, now time.Time) error {
		isChanged := false
		for index := range request.Items {
			if item := &request.Items[index]; item.Assess() == nil {
				item.Detection = item.detectDamage()
				isChanged = isChanged || item.Detection != nil
			}
		}
		if !isChanged {
			return nil
		}
		return saveRevision(ctx, tx, request, now)
	})
}

// CorrectItem makes damage the priced result of an item. Choosing the model's own result again
// removes the correction. Errors: InvalidTransition.
func (s *Service) CorrectItem(ctx context.Context, caller auth.Caller, id, itemID uuid.UUID, damage pricing.Damage) (Request, error) {
	return s.editRequest(ctx, caller, id, func(tx database.Tx, request *Request, now time.Time) error {
		index := slices.IndexFunc(request.Items, func(item Item) bool { return item.ID == itemID })
		if index < 0 {
			return problem.Errorf(problem.NotFound, "item %s does not exist", itemID)
		}
		item := &request.Items[index]
		if assessment := item.Assess(); assessment != nil && assessment.Damage == damage {
			return nil
		}
		item.Correction = &damage
		if lo.FromPtr(item.getDefaultDamage()) == damage {
			item.Correction = nil
		}
		return saveRevision(ctx, tx, request, now)
	})
}
