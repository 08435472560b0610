package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repairer"
)

func (s *Server) ListPromotions(ctx context.Context, request api.ListPromotionsRequestObject) (api.ListPromotionsResponseObject, error) {
	promotions, err := s.Repairers.ListPromotions(ctx, lo.FromPtr(request.Params.Postcode))
	if err != nil {
		return nil, err
	}
	return api.ListPromotions200JSONResponse{Items: convertSlice(promotions, encodePromotion)}, nil
}

func encodePromotion(promotion repairer.Promotion) api.Promotion {
	return api.Promotion{Offer: encodeOffer(promotion.Offer), Repairer: encodeRepairerSummary(promotion.Repairer)}
}

func encodeOffer(current offer.Offer) api.Offer {
	encoded := api.Offer{
		ID:    current.ID,
		Title: current.Title,
		Body:  current.Body,
		Kind:  api.OfferKind(current.Discount.Kind),
		From:  types.Date{Time: current.StartsOn},
		To:    types.Date{Time: current.EndsOn},
	}
	if value := current.Discount.Value; current.Discount.Kind == pricing.DiscountPercent {
		encoded.Percent = new(int(value))
	} else {
		encoded.AmountCents, encoded.AmountInclTaxCents = &value, new(pricing.AddTax(value))
	}
	return encoded
}
