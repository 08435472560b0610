package media

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
)

// Attachment shares photos between the parties to a submission. With neither MessageID nor
// PriceChangeID, they show the repaired car.
type Attachment struct {
	SubmissionID  uuid.UUID
	MessageID     *uuid.UUID
	PriceChangeID *uuid.UUID
	// Field names Keys in errors.
	Field string
	Keys  []uuid.UUID
}

// AttachCasePhotos attaches photos that caller uploaded with PurposeMessage.
// Errors: ValidationFailed, MediaNotFound.
func AttachCasePhotos(ctx context.Context, tx database.Tx, caller auth.Caller, attachment Attachment) error {
	if len(attachment.Keys) == 0 {
		return nil
	}
	var rows []dbgen.InsertCasePhotosParams
	for position, key := range attachment.Keys {
		if slices.Contains(attachment.Keys[:position], key) {
			return problem.NewFieldError(fmt.Sprintf("%s.%d", attachment.Field, position), problem.FieldDuplicate)
		}
		rows = append(rows, dbgen.InsertCasePhotosParams{
			SubmissionID: attachment.SubmissionID, MessageID: attachment.MessageID, PriceChangeID: attachment.PriceChangeID,
			Position: position, MediaKey: key,
		})
	}
	if err := RequireAttachablePhotos(ctx, tx, caller, PurposeMessage, attachment.Field, attachment.Keys); err != nil {
		return err
	}
	_, err := tx.InsertCasePhotos(ctx, rows)
	return database.WrapError(err, "insert case photos")
}

// LoadCasePhotos returns photos by the id of their message or price change, and those of a repaired
// car by the id of its submission.
func LoadCasePhotos(ctx context.Context, queries *dbgen.Queries, parentIDs []uuid.UUID) (map[uuid.UUID][]Photo, error) {
	rows, err := queries.ListCasePhotos(ctx, parentIDs)
	photosByParentID := lo.GroupByMap(rows, func(row dbgen.ListCasePhotosRow) (uuid.UUID, Photo) { return row.ParentID, NewPhoto(row.Media) })
	return photosByParentID, database.WrapError(err, "list case photos")
}
