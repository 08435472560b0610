package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/pricing"
)

func (s *Server) ListShopOffers(ctx context.Context, request api.ListShopOffersRequestObject) (api.ListShopOffersResponseObject, error) {
	offers, err := s.Offers.ListOffers(ctx, auth.GetCaller(ctx), decodePageQuery(request.Params.Cursor, request.Params.Limit))
	return api.ListShopOffers200JSONResponse{
		Items: convertSlice(offers.Items, encodeShopOffer), NextCursor: lo.EmptyableToPtr(offers.NextCursor),
	}, err
}

func (s *Server) SaveOffer(ctx context.Context, request api.SaveOfferRequestObject) (api.SaveOfferResponseObject, error) {
	body := request.Body
	discount := pricing.Discount{Kind: pricing.DiscountKind(body.Kind), Value: lo.FromPtr(body.AmountCents)}
	if discount.Kind == pricing.DiscountPercent {
		discount.Value = int64(lo.FromPtr(body.Percent))
	}
	saved, err := s.Offers.SaveOffer(ctx, auth.GetCaller(ctx), offer.Offer{
		ID: request.OfferID, Title: body.Title, Body: lo.FromPtr(body.Body), Discount: discount, StartsOn: body.From.Time, EndsOn: body.To.Time,
	})
	if err != nil {
		return nil, err
	}
	return api.SaveOffer200JSONResponse{ShopOfferJSONResponse: api.ShopOfferJSONResponse(encodeShopOffer(saved))}, nil
}

func (s *Server) EndOffer(ctx context.Context, request api.EndOfferRequestObject) (api.EndOfferResponseObject, error) {
	ended, err := s.Offers.EndOffer(ctx, auth.GetCaller(ctx), request.OfferID)
	if err != nil {
		return nil, err
	}
	return api.EndOffer200JSONResponse{ShopOfferJSONResponse: api.ShopOfferJSONResponse(encodeShopOffer(ended))}, nil
}

func encodeShopOffer(stored offer.ShopOffer) api.ShopOffer {
	return api.ShopOffer{Offer: encodeOffer(stored.Offer), Status: api.OfferStatus(stored.Status)}
}
