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
	list, err := s.findQuotes(ctx, request)
	if err != nil {
		return nil, err
	}
	return api.ListQuotes200JSONResponse{
		Location:   encodeLocation(list.Location),
		RadiusKm:   api.RadiusKm(list.RadiusKm),
		MatchCount: list.MatchCount,
		Items:      convertSlice(list.Quotes, encodeQuote),
	}, nil
}

func (s *Server) findQuotes(ctx context.Context, request api.ListQuotesRequestObject) (estimate.QuoteList, error) {
	if repairerID := request.Params.RepairerID; repairerID != nil {
		return s.Estimates.ListRepairerQuotes(ctx, auth.GetCaller(ctx), request.RequestID, *repairerID)
	}
	return s.Estimates.ListQuotes(ctx, auth.GetCaller(ctx), request.RequestID, estimate.Search{
		Sort:     estimate.Sort(lo.FromPtrOr(request.Params.Sort, api.QuoteSortClosest)),
		Services: enum.Convert[repairer.ServiceType](lo.FromPtr(request.Params.Services)),
		RadiusKm: int(lo.FromPtrOr(request.Params.RadiusKm, repairer.DefaultRadiusKm)),
	})
}

func encodeSearch(search estimate.Search) api.QuoteSearch {
	return api.QuoteSearch{
		Sort: api.QuoteSort(search.Sort), Services: enum.Convert[api.Service](search.Services), RadiusKm: api.RadiusKm(search.RadiusKm),
	}
}

func encodeQuote(quote estimate.Quote) api.Quote {
	encoded := api.Quote{
		ID:                     quote.ID,
		Repairer:               encodeRepairerSummary(quote.Repairer),
		DistanceKm:             quote.DistanceKm,
		Lines:                  convertSlice(quote.Price.Lines, encodeQuoteLine),
		TotalCents:             quote.Price.TotalCents,
		UndiscountedTotalCents: quote.Price.UndiscountedTotalCents,
		ItemShares:             convertSlice(quote.Price.ItemShares, encodeItemShare),
		NextSlotStart:          encodeOptionalTime(quote.NextSlotStart),
	}
	encoded.MinimumTotalCents, encoded.MaximumTotalCents = pricing.CalculateAdjustmentRange(quote.Price.TotalCents)
	if quote.Price.Offer != nil {
		encoded.Offer = new(encodeOffer(*quote.Price.Offer))
	}
	return encoded
}

func encodeItemShare(share estimate.ItemShare) api.ItemShare {
	return api.ItemShare{
		ItemID:            share.ItemID,
		Zone:              api.Zone(share.Panel.Zone),
		GlassPanel:        lo.EmptyableToPtr(api.GlassPanel(share.Panel.GlassPanel)),
		AmountCents:       share.AmountCents,
		TotalWithoutCents: share.TotalWithoutCents,
	}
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
