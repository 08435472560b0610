package repairer

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/offer"
)

// Service implements the use cases of repairers.
type Service struct {
	db        *database.DB
	directory *Directory
	postcodes *geo.Table
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, directory *Directory, postcodes *geo.Table, clock clock.Clock) *Service {
	return &Service{db: db, directory: directory, postcodes: postcodes, clock: clock}
}

// Profile is what any driver can read about a repairer.
type Profile struct {
	Repairer    Repairer
	Photos      []media.Photo
	Offers      []offer.Offer
	TrackRecord TrackRecord
}

// GetProfile returns an approved repairer's profile. Errors: NotFound.
func (s *Service) GetProfile(ctx context.Context, repairerID uuid.UUID) (Profile, error) {
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Profile, error) {
		row, err := tx.GetApprovedRepairer(ctx, repairerID)
		if err != nil {
			return Profile{}, database.WrapLookupError(err, "repairer", repairerID)
		}
		photoRows, err := tx.ListRepairerPhotos(ctx, repairerID)
		if err != nil {
			return Profile{}, fmt.Errorf("list repairer photos: %w", err)
		}
		offersByRepairerID, err := offer.ListCurrent(ctx, tx.Queries, []uuid.UUID{repairerID}, s.clock.Now())
		if err != nil {
			return Profile{}, err
		}
		trackRecord, err := loadTrackRecord(ctx, tx, repairerID)
		return Profile{
			Repairer:    newRepairer(row),
			Photos:      lo.Map(photoRows, func(row dbgen.Media, _ int) media.Photo { return media.NewPhoto(row) }),
			Offers:      offersByRepairerID[repairerID],
			TrackRecord: trackRecord,
		}, err
	})
}
