package httpapi

import (
	"bytes"
	"context"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
)

func (s *Server) GetCase(ctx context.Context, request api.GetCaseRequestObject) (api.GetCaseResponseObject, error) {
	stored, err := s.Submissions.GetCase(ctx, auth.GetCaller(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return api.GetCase200JSONResponse{CaseJSONResponse: encodeCase(stored)}, nil
}

func (s *Server) GetCaseSummary(ctx context.Context, request api.GetCaseSummaryRequestObject) (api.GetCaseSummaryResponseObject, error) {
	content, err := s.Summaries.RenderSummary(ctx, auth.GetCaller(ctx), request.RequestID, string(request.Params.Language))
	if err != nil {
		return nil, err
	}
	return api.GetCaseSummary200ApplicationPdfResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, nil
}

func (s *Server) ListCases(ctx context.Context, request api.ListCasesRequestObject) (api.ListCasesResponseObject, error) {
	cases, err := s.Submissions.ListCases(ctx, auth.GetCaller(ctx), decodePageQuery(request.Params.Cursor, request.Params.Limit))
	if err != nil {
		return nil, err
	}
	return api.ListCases200JSONResponse{
		Items: convertSlice(cases.Items, encodeCaseSummary), NextCursor: lo.EmptyableToPtr(cases.NextCursor),
	}, nil
}

func (s *Server) GetBadges(ctx context.Context, _ api.GetBadgesRequestObject) (api.GetBadgesResponseObject, error) {
	badges, err := s.Submissions.GetBadges(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetBadges200JSONResponse{PendingCount: int(badges.PendingCount), UnreadMessageCount: int(badges.UnreadMessageCount)}, nil
}

func (s *Server) SubmitRequest(ctx context.Context, request api.SubmitRequestRequestObject) (api.SubmitRequestResponseObject, error) {
	key := decodeKey(request.Params.IdempotencyKey)
	submitted, err := s.Submissions.SubmitRequest(ctx, auth.GetCaller(ctx), key, request.RequestID, request.Body.QuoteID)
	if err != nil {
		return nil, err
	}
	return api.SubmitRequest200JSONResponse{CaseJSONResponse: encodeCase(submitted)}, nil
}

func (s *Server) SetNotificationEmail(
	ctx context.Context, request api.SetNotificationEmailRequestObject,
) (api.SetNotificationEmailResponseObject, error) {
	updated, err := s.Submissions.SetGuestEmail(ctx, auth.GetCaller(ctx), request.RequestID, request.Body.Email, string(request.Body.Language))
	if err != nil {
		return nil, err
	}
	return api.SetNotificationEmail200JSONResponse{CaseJSONResponse: encodeCase(updated)}, nil
}

func (s *Server) WithdrawSubmission(
	ctx context.Context, request api.WithdrawSubmissionRequestObject,
) (api.WithdrawSubmissionResponseObject, error) {
	withdrawn, err := s.Submissions.WithdrawSubmission(ctx, auth.GetCaller(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return api.WithdrawSubmission200JSONResponse{CaseJSONResponse: encodeCase(withdrawn)}, nil
}

func (s *Server) CancelRequest(ctx context.Context, request api.CancelRequestRequestObject) (api.CancelRequestResponseObject, error) {
	cancelled, err := s.Submissions.CancelRequest(ctx, auth.GetCaller(ctx), request.RequestID)
	if err != nil {
		return nil, err
	}
	return api.CancelRequest200JSONResponse{CaseJSONResponse: encodeCase(cancelled)}, nil
}

func (s *Server) CloseRequest(ctx context.Context, request api.CloseRequestRequestObject) (api.CloseRequestResponseObject, error) {
	isCompleted := request.Body.Outcome == api.ClosureInputOutcomeCompleted
	closed, err := s.Submissions.CloseRequest(ctx, auth.GetCaller(ctx), request.RequestID, isCompleted)
	if err != nil {
		return nil, err
	}
	return api.CloseRequest200JSONResponse{CaseJSONResponse: encodeCase(closed)}, nil
}
