package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repairer"
)

func (s *Server) ListQuotes(ctx context.Context, request api.ListQuotesRequestObject) (api.ListQuotesResponseObject, error) {
	radiusKm := lo.FromPtrOr(request.Params.RadiusKm, repairer.DefaultRadiusKm)
	list, err := s.Estimates.ListQuotes(ctx, auth.GetCaller(ctx), request.RequestID, estimate.Search{
		Sort:     estimate.Sort(lo.FromPtrOr(request.Params.Sort, api.QuoteSortClosest)),
		Services: enum.Convert[repairer.ServiceType](lo.FromPtr(request.Params.Services)),
		RadiusKm: int(radiusKm),
	})
	if err != nil {
		return nil, err
	}
	return api.ListQuotes200JSONResponse{
		Location:   encodeLocation(list.Location),
		RadiusKm:   radiusKm,
		MatchCount: list.MatchCount,
		Items:      convertSlice(list.Quotes, encodeQuote),
	}, nil
}

func encodeQuote(quote estimate.Quote) api.Quote {
	encoded := api.Quote{
		ID:                     quote.ID,
		Repairer:               encodeRepairerSummary(quote.Repairer),
		DistanceKm:             quote.DistanceKm,
		Lines:                  convertSlice(quote.Price.Lines, encodeQuoteLine),
		TotalCents:             quote.Price.TotalCents,
		UndiscountedTotalCents: quote.Price.UndiscountedTotalCents,
	}
	encoded.MinimumTotalCents, encoded.MaximumTotalCents = pricing.CalculateAdjustmentRange(quote.Price.TotalCents)
	if quote.Price.Offer != nil {
		encoded.Offer = new(encodeOffer(*quote.Price.Offer))
	}
	return encoded
}

func encodeQuoteLine(line pricing.Line) api.QuoteLine {
	return api.QuoteLine{
		Kind:        api.QuoteLineKind(line.Kind),
		AmountCents: line.AmountCents,
		Hours:       lo.EmptyableToPtr(line.Time.Hours()),
		RateCents:   lo.EmptyableToPtr(line.RateCents),
		PartName:    lo.EmptyableToPtr(api.PartName(line.PartName)),
	}
}
