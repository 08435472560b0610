package httpapi

import (
	"context"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/submission"
)

func (s *Server) CreatePriceChange(
	ctx context.Context, request api.CreatePriceChangeRequestObject,
) (api.CreatePriceChangeResponseObject, error) {
	call := newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey)
	updated, err := s.Submissions.CreatePriceChange(ctx, call, submission.PriceChangeInput{
		AmountCents: request.Body.AmountCents, Reason: request.Body.Reason, PhotoKeys: request.Body.PhotoKeys,
	})
	if err != nil {
		return nil, err
	}
	return api.CreatePriceChange200JSONResponse{ShopCaseJSONResponse: encodeShopCase(updated)}, nil
}

func (s *Server) WithdrawPriceChange(
	ctx context.Context, request api.WithdrawPriceChangeRequestObject,
) (api.WithdrawPriceChangeResponseObject, error) {
	updated, err := s.Submissions.WithdrawPriceChange(ctx, newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey))
	if err != nil {
		return nil, err
	}
	return api.WithdrawPriceChange200JSONResponse{ShopCaseJSONResponse: encodeShopCase(updated)}, nil
}

func (s *Server) AnswerPriceChange(
	ctx context.Context, request api.AnswerPriceChangeRequestObject,
) (api.AnswerPriceChangeResponseObject, error) {
	answered, err := s.Submissions.AnswerPriceChange(ctx, auth.GetCaller(ctx), request.PriceChangeID, request.Body.Approved)
	if err != nil {
		return nil, err
	}
	return api.AnswerPriceChange200JSONResponse{CaseJSONResponse: encodeCase(answered)}, nil
}

func encodePriceChange(change submission.PriceChange) api.PriceChange {
	return api.PriceChange{
		ID:          change.ID,
		Status:      api.PriceChangeStatus(change.Status),
		AmountCents: change.AmountCents,
		Reason:      change.Reason,
		Photos:      convertSlice(change.Photos, encodePhoto),
		CreatedAt:   change.CreatedAt.UTC(),
		AnsweredAt:  encodeOptionalTime(change.AnsweredAt),
	}
}
