// Package shop registers a repairer's shop, edits its profile and records the changes of its status.
package shop

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
)

// Service implements the use cases of a repairer's own shop. Each one fails with Forbidden unless the
// caller is a repairer.
type Service struct {
	db        *database.DB
	postcodes *geo.Table
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, postcodes *geo.Table, clock clock.Clock) *Service {
	return &Service{db: db, postcodes: postcodes, clock: clock}
}

// Shop is a repairer in any status, as its owner and the curators see it.
type Shop struct {
	dbgen.Repairer

	Photos []media.Photo
	// StatusNote is the curator's note while the shop is rejected or suspended.
	StatusNote  string
	HasTemplate bool
}

// GetShop returns caller's shop. Errors: ShopRequired.
func (s *Service) GetShop(ctx context.Context, caller auth.Caller) (Shop, error) {
	if err := caller.RequireShop(); err != nil {
		return Shop{}, err
	}
	return LoadShop(ctx, s.db.Queries, caller.RepairerID)
}

// LoadShop reads a shop without authorisation. Errors: NotFound.
func LoadShop(ctx context.Context, queries *dbgen.Queries, id uuid.UUID) (Shop, error) {
	row, err := queries.GetRepairer(ctx, id)
	if err != nil {
		return Shop{}, database.WrapLookupError(err, "repairer", id)
	}
	photoRows, err := queries.ListRepairerPhotos(ctx, id)
	if err != nil {
		return Shop{}, database.WrapError(err, "list repairer photos")
	}
	state, err := queries.GetShopState(ctx, id)
	return Shop{
		Repairer:    row,
		Photos:      lo.Map(photoRows, func(row dbgen.Media, _ int) media.Photo { return media.NewPhoto(row) }),
		StatusNote:  state.StatusNote,
		HasTemplate: state.HasTemplate,
	}, database.WrapError(err, "get shop state")
}
