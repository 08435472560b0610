package estimate

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/vision"
)

// LoadItems returns the items of a request, in the driver's order.
func LoadItems(ctx context.Context, tx database.Tx, requestID uuid.UUID) ([]Item, error) {
	getItemRows := database.QueueQuery(ctx, tx, (*dbgen.Queries).ListDamageItems, requestID)
	photoRows, err := tx.ListDamageItemPhotos(ctx, requestID)
	if err != nil {
		return nil, fmt.Errorf("list damage item photos: %w", err)
	}
	itemRows, err := getItemRows()
	return newItems(itemRows, photoRows), database.WrapError(err, "list damage items")
}

func newItems(itemRows []dbgen.DamageItem, photoRows []dbgen.ListDamageItemPhotosRow) []Item {
	photosByItemID := lo.GroupByMap(photoRows, func(row dbgen.ListDamageItemPhotosRow) (uuid.UUID, media.Photo) {
		return row.ItemID, media.NewPhoto(row.Media)
	})
	return lo.Map(itemRows, func(row dbgen.DamageItem, _ int) Item { return newItem(row, photosByItemID[row.ID]) })
}

func replaceItems(ctx context.Context, tx database.Tx, requestID uuid.UUID, items []Item) error {
	var itemRows []dbgen.InsertDamageItemsParams
	var photoRows []dbgen.InsertDamageItemPhotosParams
	for itemPosition, item := range items {
		itemRows = append(itemRows, newItemRow(requestID, itemPosition, item))
		for photoPosition, photo := range item.Photos {
			photoRows = append(photoRows, dbgen.InsertDamageItemPhotosParams{
				RequestID: requestID, ItemID: item.ID, Position: photoPosition, MediaKey: photo.Key,
			})
		}
	}
	if err := tx.DeleteDamageItems(ctx, requestID); err != nil {
		return fmt.Errorf("delete damage items: %w", err)
	}
	if _, err := tx.InsertDamageItems(ctx, itemRows); err != nil {
		return fmt.Errorf("insert damage items: %w", err)
	}
	if _, err := tx.InsertDamageItemPhotos(ctx, photoRows); err != nil {
		return fmt.Errorf("insert damage item photos: %w", err)
	}
	return nil
}

func newItem(row dbgen.DamageItem, photos []media.Photo) Item {
	item := Item{
		ID:     row.ID,
		Panel:  pricing.NewPanel(pricing.Zone(row.Zone), pricing.GlassPanel(lo.FromPtr(row.GlassPanel))),
		Note:   row.Note,
		Photos: photos,
	}
	if row.DetectedType != nil {
		item.Detection = &Detection{
			Damage:     pricing.Damage{Type: vision.DamageType(*row.DetectedType), Severity: *row.DetectedSeverity},
			Confidence: *row.Confidence,
		}
	}
	if row.CorrectedType != nil {
		item.Correction = &pricing.Damage{Type: vision.DamageType(*row.CorrectedType), Severity: *row.CorrectedSeverity}
	}
	return item
}

func newItemRow(requestID uuid.UUID, position int, item Item) dbgen.InsertDamageItemsParams {
	row := dbgen.InsertDamageItemsParams{
		RequestID:  requestID,
		ID:         item.ID,
		Position:   position,
		Zone:       string(item.Panel.Zone),
		GlassPanel: lo.EmptyableToPtr(string(item.Panel.GlassPanel)),
		Note:       item.Note,
	}
	if detection := item.Detection; detection != nil {
		row.DetectedType, row.DetectedSeverity = new(string(detection.Type)), &detection.Severity
		row.Confidence = &detection.Confidence
	}
	if correction := item.Correction; correction != nil {
		row.CorrectedType, row.CorrectedSeverity = new(string(correction.Type)), &correction.Severity
	}
	return row
}
