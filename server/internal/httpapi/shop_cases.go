package httpapi

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vision"
)

func (s *Server) GetShopCase(ctx context.Context, request api.GetShopCaseRequestObject) (api.GetShopCaseResponseObject, error) {
	stored, err := s.Submissions.GetShopCase(ctx, auth.GetCaller(ctx), request.SubmissionID)
	if err != nil {
		return nil, err
	}
	return api.GetShopCase200JSONResponse{ShopCaseJSONResponse: encodeShopCase(stored)}, nil
}

func (s *Server) ListShopCases(ctx context.Context, request api.ListShopCasesRequestObject) (api.ListShopCasesResponseObject, error) {
	query := decodePageQuery(request.Params.Cursor, request.Params.Limit)
	cases, err := s.Submissions.ListShopCases(ctx, auth.GetCaller(ctx), submission.ShopView(request.Params.View), query)
	if err != nil {
		return nil, err
	}
	return api.ListShopCases200JSONResponse{
		Items: convertSlice(cases.Items, encodeShopCaseSummary), NextCursor: lo.EmptyableToPtr(cases.NextCursor),
	}, nil
}

func (s *Server) AcceptSubmission(
	ctx context.Context, request api.AcceptSubmissionRequestObject,
) (api.AcceptSubmissionResponseObject, error) {
	call := newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey)
	accepted, err := s.Submissions.AcceptSubmission(ctx, call, submission.Acceptance{
		RepairDays:         request.Body.RepairDays,
		AdjustedTotalCents: request.Body.AdjustedTotalCents,
		AdjustmentReason:   lo.FromPtr(request.Body.AdjustmentReason),
	})
	if err != nil {
		return nil, err
	}
	return api.AcceptSubmission200JSONResponse{ShopCaseJSONResponse: encodeShopCase(accepted)}, nil
}

func (s *Server) DeclineSubmission(
	ctx context.Context, request api.DeclineSubmissionRequestObject,
) (api.DeclineSubmissionResponseObject, error) {
	call := newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey)
	declined, err := s.Submissions.DeclineSubmission(ctx, call, submission.Decline{
		Reason:    string(request.Body.Reason),
		Text:      lo.FromPtr(request.Body.Text),
		Proposals: convertSlice(lo.FromPtr(request.Body.Proposals), decodeProposal),
	})
	if err != nil {
		return nil, err
	}
	return api.DeclineSubmission200JSONResponse{ShopCaseJSONResponse: encodeShopCase(declined)}, nil
}

func (s *Server) ReleaseBooking(ctx context.Context, request api.ReleaseBookingRequestObject) (api.ReleaseBookingResponseObject, error) {
	released, err := s.Submissions.ReleaseBooking(ctx, newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey), request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.ReleaseBooking200JSONResponse{ShopCaseJSONResponse: encodeShopCase(released)}, nil
}

func (s *Server) ReceiveVehicle(ctx context.Context, request api.ReceiveVehicleRequestObject) (api.ReceiveVehicleResponseObject, error) {
	received, err := s.Submissions.ReceiveVehicle(ctx, newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey))
	if err != nil {
		return nil, err
	}
	return api.ReceiveVehicle200JSONResponse{ShopCaseJSONResponse: encodeShopCase(received)}, nil
}

func (s *Server) FinishRepair(ctx context.Context, request api.FinishRepairRequestObject) (api.FinishRepairResponseObject, error) {
	call, body := newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey), lo.FromPtr(request.Body)
	finished, err := s.Submissions.FinishRepair(ctx, call, submission.Completion{
		FinalTotalCents: body.FinalTotalCents,
		AfterPhotoKeys:  lo.FromPtr(body.AfterPhotoKeys),
		Labels:          convertSlice(lo.FromPtr(body.Labels), decodeProposal),
	})
	if err != nil {
		return nil, err
	}
	return api.FinishRepair200JSONResponse{ShopCaseJSONResponse: encodeShopCase(finished)}, nil
}

func (s *Server) RecordNoShow(ctx context.Context, request api.RecordNoShowRequestObject) (api.RecordNoShowResponseObject, error) {
	cancelled, err := s.Submissions.RecordNoShow(ctx, newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey))
	if err != nil {
		return nil, err
	}
	return api.RecordNoShow200JSONResponse{ShopCaseJSONResponse: encodeShopCase(cancelled)}, nil
}

func (s *Server) CancelRepair(ctx context.Context, request api.CancelRepairRequestObject) (api.CancelRepairResponseObject, error) {
	cancelled, err := s.Submissions.CancelRepair(ctx, newShopCall(ctx, request.SubmissionID, request.Params.IdempotencyKey), request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.CancelRepair200JSONResponse{ShopCaseJSONResponse: encodeShopCase(cancelled)}, nil
}

func newShopCall(ctx context.Context, submissionID uuid.UUID, keyHeader *string) submission.ShopCall {
	return submission.ShopCall{Caller: auth.GetCaller(ctx), Key: decodeKey(keyHeader), SubmissionID: submissionID}
}

func decodeProposal(input api.DamageProposal) submission.Proposal {
	return submission.Proposal{ItemID: input.ItemID, Damage: pricing.Damage{Type: vision.DamageType(input.DamageType), Severity: input.Severity}}
}
