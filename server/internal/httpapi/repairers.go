package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/repairer"
)

func (s *Server) GetRepairer(ctx context.Context, request api.GetRepairerRequestObject) (api.GetRepairerResponseObject, error) {
	profile, err := s.Repairers.GetProfile(ctx, request.RepairerID)
	if err != nil {
		return nil, err
	}
	return api.GetRepairer200JSONResponse{
		Summary:  encodeRepairerSummary(profile.Repairer),
		Address:  profile.Repairer.Address,
		Postcode: profile.Repairer.Postcode,
		Photos:   convertSlice(profile.Photos, encodePhoto),
		Offers:   convertSlice(profile.Offers, encodeOffer),

		MedianReplyMinutes: profile.TrackRecord.MedianReplyMinutes,
		PriceAdherenceRate: profile.TrackRecord.PriceAdherenceRate,
	}, nil
}

func encodeRepairerSummary(shop repairer.Repairer) api.RepairerSummary {
	return api.RepairerSummary{
		ID:           shop.ID,
		BusinessName: shop.BusinessName,
		City:         shop.City,
		Lat:          shop.Point.Lat,
		Lng:          shop.Point.Lng,
		Services:     enum.Convert[api.Service](shop.Services),
		RatingAvg:    lo.EmptyableToPtr(shop.Rating.CalculateAverage()),
		RatingCount:  shop.Rating.Count,
	}
}
