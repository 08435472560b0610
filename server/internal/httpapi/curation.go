package httpapi

import (
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/curation"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/shop"
)

func (s *Server) ListCuratedShops(ctx context.Context, request api.ListCuratedShopsRequestObject) (api.ListCuratedShopsResponseObject, error) {
	parameters := request.Params
	shops, err := s.Curation.ListShops(ctx, auth.GetCaller(ctx), repairer.Status(parameters.Status), lo.FromPtr(parameters.Search),
		decodePageQuery(parameters.Cursor, parameters.Limit))
	return api.ListCuratedShops200JSONResponse{
		Items: convertSlice(shops.Items, encodeCuratedShopSummary), NextCursor: lo.EmptyableToPtr(shops.NextCursor),
	}, err
}

func (s *Server) GetCuratedShop(ctx context.Context, request api.GetCuratedShopRequestObject) (api.GetCuratedShopResponseObject, error) {
	curated, err := s.Curation.GetShop(ctx, auth.GetCaller(ctx), request.RepairerID)
	if err != nil {
		return nil, err
	}
	return api.GetCuratedShop200JSONResponse{CuratedShopJSONResponse: encodeCuratedShop(curated)}, nil
}

func (s *Server) DecideShop(ctx context.Context, request api.DecideShopRequestObject) (api.DecideShopResponseObject, error) {
	curated, err := s.Curation.DecideShop(ctx, auth.GetCaller(ctx), decodeKey(request.Params.IdempotencyKey), curation.DecisionInput{
		RepairerID: request.RepairerID,
		Kind:       shop.DecisionKind(request.Body.Kind),
		Note:       lo.FromPtr(request.Body.Note),
		Checklist:  enum.Convert[string](lo.FromPtr(request.Body.Checklist)),
	})
	if err != nil {
		return nil, err
	}
	return api.DecideShop200JSONResponse{CuratedShopJSONResponse: encodeCuratedShop(curated)}, nil
}

func (s *Server) SetShopIdentity(ctx context.Context, request api.SetShopIdentityRequestObject) (api.SetShopIdentityResponseObject, error) {
	curated, err := s.Curation.SetIdentity(ctx, auth.GetCaller(ctx), request.RepairerID, shop.Identity(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.SetShopIdentity200JSONResponse{CuratedShopJSONResponse: encodeCuratedShop(curated)}, nil
}

func encodeCuratedShopSummary(row dbgen.Repairer) api.CuratedShopSummary {
	return api.CuratedShopSummary{
		ID:              row.ID,
		Status:          api.RepairerStatus(row.Status),
		BusinessName:    row.BusinessName,
		RegNumber:       row.RegNumber,
		Postcode:        row.Postcode,
		City:            row.City,
		StatusChangedAt: row.StatusChangedAt.UTC(),
	}
}

func encodeCuratedShop(curated curation.CuratedShop) api.CuratedShopJSONResponse {
	return api.CuratedShopJSONResponse{
		Shop:       encodeShop(curated.Shop),
		OwnerName:  curated.Owner.Name,
		OwnerEmail: curated.Owner.Email,
		Decisions: convertSlice(curated.Decisions, func(row dbgen.ListDecisionsRow) api.Decision {
			return api.Decision{Kind: api.DecisionKind(row.Kind), Note: row.Note, CuratorName: row.CuratorName, DecidedAt: row.DecidedAt.UTC()}
		}),
		AllowedDecisions:    enum.Convert[api.DecisionKind](curated.AllowedDecisions),
		OpenSubmissionCount: curated.Submissions.UnbookedCount,
		BookingCount:        curated.Submissions.BookedCount,
	}
}
