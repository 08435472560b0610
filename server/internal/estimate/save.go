package estimate

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// Draft is a version of a request as the driver wrote it.
type Draft struct {
	ID      uuid.UUID
	Version int
	Reason  repaircase.Reason
	Items   []DraftItem
}

// DraftItem is an item of a Draft.
type DraftItem struct {
	ID        uuid.UUID
	Panel     pricing.Panel
	Note      string
	PhotoKeys []uuid.UUID
}

// SaveRequest creates the request of draft, or replaces its content when draft has a higher version.
// Repeating the stored version returns the stored request.
// Errors: ValidationFailed, VersionConflict, InvalidTransition, MediaNotFound.
func (s *Service) SaveRequest(ctx context.Context, caller auth.Caller, draft Draft) (Request, error) {
	if fields := draft.findDuplicates(); len(fields) > 0 {
		return Request{}, problem.NewValidationError(fields...)
	}
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Request, error) {
		isCreated, err := repaircase.CreateRequestIfAbsent(ctx, tx, caller, draft.ID, draft.Reason, draft.Version, now)
		if err != nil {
			return Request{}, err
		}
		request, err := LockRequest(ctx, tx, caller, draft.ID, now)
		if err != nil {
			return Request{}, err
		}
		if isCreated || draft.Version > request.Version {
			err = applyDraft(ctx, tx, caller, &request, draft, now)
		} else if draft.Version < request.Version || !draft.hasContentOf(request) {
			err = problem.Errorf(problem.VersionConflict, "version %d conflicts with stored version %d", draft.Version, request.Version)
		}
		return request, err
	})
}

func applyDraft(ctx context.Context, tx database.Tx, caller auth.Caller, request *Request, draft Draft, now time.Time) error {
	if err := request.requireEditable(); err != nil {
		return err
	}
	request.Version = draft.Version
	if draft.hasContentOf(*request) {
		return saveContent(ctx, tx, *request)
	}
	items, err := resolveItems(ctx, tx, caller, draft.Items)
	if err != nil {
		return err
	}
	for index := range items {
		restoreResult(&items[index], request.Items)
	}
	request.Reason, request.Items = draft.Reason, items
	return saveRevision(ctx, tx, request, now)
}

// resolveItems replaces the photo keys with the photos, which caller must have uploaded.
func resolveItems(ctx context.Context, tx database.Tx, caller auth.Caller, draftItems []DraftItem) ([]Item, error) {
	keys := lo.FlatMap(draftItems, func(item DraftItem, _ int) []uuid.UUID { return item.PhotoKeys })
	photosByKey, err := media.LockAttachablePhotos(ctx, tx, caller, media.PurposeDamage, keys)
	if err != nil {
		return nil, err
	}
	items := make([]Item, len(draftItems))
	var missingFields []problem.FieldError
	for itemIndex, draftItem := range draftItems {
		items[itemIndex] = Item{ID: draftItem.ID, Panel: draftItem.Panel, Note: draftItem.Note}
		for keyIndex, key := range draftItem.PhotoKeys {
			photo, found := photosByKey[key]
			if !found {
				missingFields = append(missingFields, newPhotoKeyError(itemIndex, keyIndex, problem.FieldNotFound))
			}
			items[itemIndex].Photos = append(items[itemIndex].Photos, photo)
		}
	}
	if len(missingFields) > 0 {
		return nil, &problem.Error{Code: problem.MediaNotFound, Detail: "a photo key does not exist", Fields: missingFields}
	}
	return items, nil
}

// restoreResult keeps the result of a stored item whose photos are unchanged. The detection is
// computed again because it depends on the zone.
func restoreResult(item *Item, storedItems []Item) {
	stored, found := lo.Find(storedItems, func(stored Item) bool { return stored.ID == item.ID })
	if !found || !lo.ElementsMatch(stored.listPhotoKeys(), item.listPhotoKeys()) {
		return
	}
	item.Correction = stored.Correction
	if stored.Detection != nil {
		item.Detection = item.detectDamage()
	}
}

func (d Draft) hasContentOf(request Request) bool {
	return d.Reason == request.Reason && slices.EqualFunc(d.Items, request.Items, func(draftItem DraftItem, item Item) bool {
		return draftItem.ID == item.ID && draftItem.Panel == item.Panel && draftItem.Note == item.Note &&
			slices.Equal(draftItem.PhotoKeys, item.listPhotoKeys())
	})
}

func (d Draft) findDuplicates() []problem.FieldError {
	var fields []problem.FieldError
	for itemIndex, item := range d.Items {
		if slices.ContainsFunc(d.Items[:itemIndex], func(earlier DraftItem) bool { return earlier.ID == item.ID }) {
			fields = append(fields, problem.FieldError{Field: fmt.Sprintf("items.%d.id", itemIndex), Code: problem.FieldDuplicate})
		}
		for keyIndex, key := range item.PhotoKeys {
			if slices.Contains(item.PhotoKeys[:keyIndex], key) {
				fields = append(fields, newPhotoKeyError(itemIndex, keyIndex, problem.FieldDuplicate))
			}
		}
	}
	return fields
}

func newPhotoKeyError(itemIndex, keyIndex int, code problem.FieldCode) problem.FieldError {
	return problem.FieldError{Field: fmt.Sprintf("items.%d.photoKeys.%d", itemIndex, keyIndex), Code: code}
}
