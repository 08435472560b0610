package seed

import (
	"context"
	"runtime"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/dev/illustration"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/photo"
)

func derivePhotoKey(shop shop, position int) uuid.UUID {
	return deriveID(shop.name, "photo", position)
}

// savePhotoFiles draws the illustrations that store lacks.
func savePhotoFiles(store *media.Store) error {
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for shopIndex, shop := range shops {
		for position, drawScene := range illustration.Scenes {
			key := derivePhotoKey(shop, position)
			group.Go(func() error {
				if file, err := store.Open(key, media.SizeFull); err == nil {
					return file.Close()
				}
				renditions, err := photo.Encode(drawScene(shop.name, shopIndex))
				if err != nil {
					return err
				}
				return store.Save(key, renditions)
			})
		}
	}
	return group.Wait()
}

func insertPhotos(ctx context.Context, tx database.Tx, shop shop, now time.Time) error {
	for position := range illustration.Scenes {
		key := derivePhotoKey(shop, position)
		err := tx.InsertMedia(ctx, dbgen.InsertMediaParams{
			Key: key, Purpose: string(media.PurposeRepairer), UserID: new(deriveUserID(shop.login)),
			Width: illustration.Width, Height: illustration.Height, CreatedAt: now,
		})
		if err != nil {
			return err
		}
		err = tx.InsertRepairerPhoto(ctx, dbgen.InsertRepairerPhotoParams{RepairerID: deriveID(shop.name), Position: position, MediaKey: key})
		if err != nil {
			return err
		}
	}
	return nil
}
