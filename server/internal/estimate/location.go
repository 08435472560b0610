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
	"galbe.fr/server/internal/problem"
)

// LocationInput holds exactly one of a typed postcode and a position.
type LocationInput struct {
	Postcode *string
	Point    *geo.Point
}

// SetLocation sets where to look for repairers.
// Errors: ValidationFailed, InvalidTransition, and those of package geo.
func (s *Service) SetLocation(ctx context.Context, caller auth.Caller, id uuid.UUID, input LocationInput) (Request, error) {
	location, err := s.resolveLocation(input)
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

func (s *Service) resolveLocation(input LocationInput) (geo.Postcode, error) {
	switch {
	case input.Postcode == nil && input.Point == nil:
		return geo.Postcode{}, problem.NewValidationError(problem.FieldError{Field: "postcode", Code: problem.FieldRequired})
	case input.Postcode != nil && input.Point != nil:
		return geo.Postcode{}, problem.NewValidationError(problem.FieldError{Field: "coordinates", Code: problem.FieldInvalid})
	case input.Postcode != nil:
		return s.postcodes.FindPostcode(*input.Postcode)
	default:
		location, err := s.postcodes.FindNearestPostcode(*input.Point)
		location.Point = *input.Point
		return location, err
	}
}
