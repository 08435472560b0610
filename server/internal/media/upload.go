package media

import (
	"context"
	"image"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/photoquality"
	"galbe.fr/server/internal/problem"
)

// UploadPhoto normalises and stores a photo for caller. A damage photo is checked and classified;
// when the classifier fails, the photo is stored without a prediction for ClassifyRequestPhotos to retry.
// Errors: Forbidden, MediaTooLarge, MediaUnsupported, NotAVehicle, ServerBusy.
func (s *Service) UploadPhoto(ctx context.Context, caller auth.Caller, purpose Purpose, file photo.File) (Photo, error) {
	if err := purpose.authoriseUpload(caller); err != nil {
		return Photo{}, err
	}
	uploaded := Photo{Key: uuid.New()}
	var renditions photo.Renditions
	err := s.processImage(ctx, file, func(decoded image.Image) error {
		uploaded.Width, uploaded.Height = decoded.Bounds().Dx(), decoded.Bounds().Dy()
		var group errgroup.Group
		group.Go(func() (err error) {
			renditions, err = photo.Encode(decoded)
			return err
		})
		if purpose == PurposeDamage {
			uploaded.Prediction = s.classifyImage(ctx, uploaded.Key, decoded)
			uploaded.QualityIssues = photoquality.MeasureImage(decoded).ListIssues()
		}
		return group.Wait()
	})
	if err != nil {
		return Photo{}, err
	}
	if uploaded.Prediction != nil && !uploaded.Prediction.IsVehicle {
		return Photo{}, problem.Errorf(problem.NotAVehicle, "the photo does not show a vehicle")
	}

	owner, now := caller.ToOwner(), s.clock.Now()
	err = s.storePhoto(ctx, dbgen.InsertMediaParams{
		Key:              uploaded.Key,
		Purpose:          string(purpose),
		UserID:           owner.UserID,
		DeviceHash:       owner.DeviceHash,
		Width:            uploaded.Width,
		Height:           uploaded.Height,
		Prediction:       uploaded.Prediction,
		QualityIssues:    enum.Convert[string](uploaded.QualityIssues),
		CreatedAt:        now,
		RetentionCheckAt: new(now.Add(unattachedPhotoLifetime)),
	}, renditions)
	return uploaded, err
}

// processImage decodes file and calls process, both within the limiter's capacity.
func (s *Service) processImage(ctx context.Context, file photo.File, process func(image.Image) error) error {
	source, err := photo.Inspect(file)
	if err != nil {
		return err
	}
	release, err := s.limiter.acquire(ctx, source.DecodingBytes)
	if err != nil {
		return err
	}
	defer release()
	decoded, err := source.Decode()
	if err != nil {
		return err
	}
	return process(decoded)
}
