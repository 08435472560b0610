// Package estimate takes a request from its damage items to quotes.
package estimate

import (
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/repairer"
)

// Service implements the use cases of an estimate. Each one fails with NotFound unless the caller
// owns the request.
type Service struct {
	db        *database.DB
	media     *media.Service
	directory *repairer.Directory
	postcodes *geo.Table
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, media *media.Service, directory *repairer.Directory, postcodes *geo.Table, clock clock.Clock) *Service {
	return &Service{db: db, media: media, directory: directory, postcodes: postcodes, clock: clock}
}

// GetRequest returns a request, which is expired when its deadline has passed.
func (s *Service) GetRequest(ctx context.Context, caller auth.Caller, id uuid.UUID) (Request, error) {
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Request, error) {
		return LockRequest(ctx, tx, caller, id, s.clock.Now())
	})
}

// editRequest calls edit in a transaction that has locked the request and checked that it is editable.
func (s *Service) editRequest(
	ctx context.Context, caller auth.Caller, id uuid.UUID, edit func(tx database.Tx, request *Request, now time.Time) error,
) (Request, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Request, error) {
		request, err := LockRequest(ctx, tx, caller, id, now)
		if err != nil {
			return Request{}, err
		}
		if err := request.requireEditable(); err != nil {
			return Request{}, err
		}
		err = edit(tx, &request, now)
		return request, err
	})
}
