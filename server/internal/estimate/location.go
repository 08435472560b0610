package estimate

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
)

// LocationInput holds exactly one of a typed postcode and a position.
type LocationInput struct {
	Postcode *string
	Point    *geo.Point
}

// SetLocation sets where to look for repairers.
// Errors: ValidationFailed, InvalidTransition, and those of package geo.
func (s *Service) SetLocation(ctx context.Context, caller auth.Caller, id uuid.UUID, input LocationInput) (Request, error) {
	location, err := s.postcodes.ResolveLocation(input.Postcode, input.Point)
	if err != nil {
		return Request{}, err
	}
	return s.editRequest(ctx, caller, id, func(tx database.Tx, request *Request, _ time.Time) error {
		request.Location = &location
		err := tx.SetRequestLocation(ctx, dbgen.SetRequestLocationParams{
			ID: id, Postcode: &location.Code, City: &location.City, Lat: &location.Point.Lat, Lng: &location.Point.Lng,
		})
		if err != nil {
			return fmt.Errorf("set request location: %w", err)
		}
		return nil
	})
}
