package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/shop"
)

func (s *Server) GetShop(ctx context.Context, _ api.GetShopRequestObject) (api.GetShopResponseObject, error) {
	own, err := s.Shops.GetShop(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetShop200JSONResponse{ShopJSONResponse: api.ShopJSONResponse(encodeShop(own))}, nil
}

func (s *Server) SaveShop(ctx context.Context, request api.SaveShopRequestObject) (api.SaveShopResponseObject, error) {
	body := request.Body
	saved, err := s.Shops.SaveShop(ctx, auth.GetCaller(ctx), shop.Input{
		Identity:          shop.Identity{BusinessName: body.BusinessName, RegNumber: body.RegNumber},
		Phone:             body.Phone,
		Address:           body.Address,
		Postcode:          body.Postcode,
		City:              body.City,
		Point:             (*geo.Point)(body.Coordinates),
		PhotoKeys:         body.PhotoKeys,
		Rates:             decodeRates(body.Rates),
		Services:          enum.Convert[repairer.ServiceType](body.Services),
		IsCharterAccepted: body.CharterAccepted,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveShop200JSONResponse{ShopJSONResponse: api.ShopJSONResponse(encodeShop(saved))}, nil
}

func (s *Server) PreviewPrices(ctx context.Context, request api.PreviewPricesRequestObject) (api.PreviewPricesResponseObject, error) {
	preview, err := s.Shops.PreviewPrices(auth.GetCaller(ctx), decodeRates(*request.Body))
	return api.PreviewPrices200JSONResponse(preview), err
}

func decodeRates(rates api.Rates) pricing.Rates {
	return pricing.Rates{
		BodyCents: rates.BodyRateCents, PaintCents: rates.PaintRateCents, GlassCents: rates.GlassRateCents, MarkupPercent: int64(rates.MarkupPct),
	}
}

func encodeShop(stored shop.Shop) api.Shop {
	return api.Shop{
		ID:           stored.ID,
		Status:       api.RepairerStatus(stored.Status),
		StatusNote:   lo.EmptyableToPtr(stored.StatusNote),
		BusinessName: stored.BusinessName,
		RegNumber:    stored.RegNumber,
		Phone:        stored.Phone,
		Address:      stored.Address,
		Postcode:     stored.Postcode,
		City:         stored.City,
		Coordinates:  lo.Ternary(stored.HasOwnPosition, &api.Coordinates{Lat: stored.Lat, Lng: stored.Lng}, nil),
		Photos:       convertSlice(stored.Photos, encodePhoto),
		Rates: api.Rates{
			BodyRateCents: stored.BodyRateCents, PaintRateCents: stored.PaintRateCents,
			GlassRateCents: stored.GlassRateCents, MarkupPct: int(stored.MarkupPercent),
		},
		Services:    enum.Convert[api.Service](stored.Services),
		HasTemplate: stored.HasTemplate,
		CreatedAt:   stored.CreatedAt.UTC(),
	}
}
