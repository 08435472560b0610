// Package media stores uploaded photos, classifies them and authorises their use.
package media

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/photoquality"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/vision"
)

// Purpose is what a photo can be attached to.
type Purpose string

// The purposes.
const (
	PurposeDamage   Purpose = "damage"
	PurposeRepairer Purpose = "repairer"
	// PurposeMessage also covers the photos of a price change and of a finished repair.
	PurposeMessage Purpose = "message"
)

func (p Purpose) authoriseUpload(caller auth.Caller) error {
	switch {
	case p == PurposeRepairer:
		return caller.RequireRole(auth.RoleRepairer)
	case p == PurposeMessage && caller.Role == auth.RoleRepairer:
		return caller.RequireShop()
	default:
		return caller.RequireDriverOrGuest()
	}
}

// Photo is a stored photo.
type Photo struct {
	Key    uuid.UUID
	Width  int
	Height int
	// Prediction is nil until a damage photo is classified.
	Prediction    *vision.Prediction
	QualityIssues []photoquality.Issue
}

// NewPhoto converts a row.
func NewPhoto(row dbgen.Media) Photo {
	return Photo{
		Key: row.Key, Width: row.Width, Height: row.Height, Prediction: row.Prediction,
		QualityIssues: enum.Convert[photoquality.Issue](row.QualityIssues),
	}
}

// LockAttachablePhotos returns, by key, those of keys that caller uploaded for purpose. They cannot
// be deleted until tx ends.
func LockAttachablePhotos(
	ctx context.Context, tx database.Tx, caller auth.Caller, purpose Purpose, keys []uuid.UUID,
) (map[uuid.UUID]Photo, error) {
	rows, err := tx.LockMedia(ctx, dbgen.LockMediaParams{Keys: keys, Purpose: string(purpose)})
	if err != nil {
		return nil, fmt.Errorf("lock media: %w", err)
	}
	photosByKey := make(map[uuid.UUID]Photo, len(rows))
	for _, row := range rows {
		if caller.IsOwner(auth.Owner{UserID: row.UserID, DeviceHash: row.DeviceHash}) {
			photosByKey[row.Key] = NewPhoto(row)
		}
	}
	return photosByKey, nil
}

// RequireAttachablePhotos is LockAttachablePhotos that needs every one of keys, the list named field.
// Errors: MediaNotFound.
func RequireAttachablePhotos(ctx context.Context, tx database.Tx, caller auth.Caller, purpose Purpose, field string, keys []uuid.UUID) error {
	photosByKey, err := LockAttachablePhotos(ctx, tx, caller, purpose, keys)
	if err != nil {
		return err
	}
	missingFields := lo.FilterMap(keys, func(key uuid.UUID, index int) (problem.FieldError, bool) {
		return problem.FieldError{Field: fmt.Sprintf("%s.%d", field, index), Code: problem.FieldNotFound}, !lo.HasKey(photosByKey, key)
	})
	if len(missingFields) > 0 {
		return &problem.Error{Code: problem.MediaNotFound, Detail: "a photo key does not exist", Fields: missingFields}
	}
	return nil
}
