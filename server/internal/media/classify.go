package media

import (
	"context"
	"fmt"
	"image"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/vision"
)

// ClassifyRequestPhotos classifies caller's photos on a request that have no prediction. A photo on
// which the classifier fails again stays without one. Errors: ServerBusy.
func (s *Service) ClassifyRequestPhotos(ctx context.Context, caller auth.Caller, requestID uuid.UUID) error {
	rows, err := s.db.ListUnclassifiedRequestMedia(ctx, requestID)
	if err != nil {
		return fmt.Errorf("list unclassified media: %w", err)
	}
	for _, row := range rows {
		if !caller.IsOwner(auth.Owner{UserID: row.UserID, DeviceHash: row.DeviceHash}) {
			continue
		}
		if err := s.classifyStoredPhoto(ctx, row.Key); err != nil {
			return fmt.Errorf("classify photo %s: %w", row.Key, err)
		}
	}
	return nil
}

func (s *Service) classifyStoredPhoto(ctx context.Context, key uuid.UUID) error {
	file, err := s.store.Open(key, SizeFull)
	if err != nil {
		return err
	}
	defer file.Close()
	var prediction *vision.Prediction
	err = s.processImage(ctx, file, func(decoded image.Image) error {
		prediction = s.classifyImage(ctx, key, decoded)
		return nil
	})
	if err != nil || prediction == nil {
		return err
	}
	return s.db.SetMediaPrediction(ctx, dbgen.SetMediaPredictionParams{Key: key, Prediction: prediction})
}

// classifyImage logs a failure and returns nil, since the driver can retry or describe the damage.
func (s *Service) classifyImage(ctx context.Context, key uuid.UUID, decoded image.Image) *vision.Prediction {
	prediction, err := s.classifier.Classify(decoded)
	if err != nil {
		s.logger.ErrorContext(ctx, "classification failed", "media_key", key, "error", err)
		return nil
	}
	return &prediction
}
