package httpapi

import (
	"context"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/geo"
)

func (s *Server) GetPostcode(_ context.Context, request api.GetPostcodeRequestObject) (api.GetPostcodeResponseObject, error) {
	postcode, err := s.Postcodes.FindPostcode(request.Postcode)
	if err != nil {
		return nil, err
	}
	return api.GetPostcode200JSONResponse(encodeLocation(postcode)), nil
}

func encodeLocation(postcode geo.Postcode) api.Location {
	return api.Location{Postcode: postcode.Code, City: postcode.City, Lat: postcode.Point.Lat, Lng: postcode.Point.Lng}
}
