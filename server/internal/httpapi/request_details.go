package httpapi

import (
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
)

func (s *Server) SetRequestDetails(
	ctx context.Context, request api.SetRequestDetailsRequestObject,
) (api.SetRequestDetailsResponseObject, error) {
	updated, err := s.Estimates.SetDetails(ctx, auth.GetCaller(ctx), request.RequestID, repaircase.Details{
		Vehicle: repaircase.Vehicle{
			Make:  lo.FromPtr(request.Body.VehicleMake),
			Model: lo.FromPtr(request.Body.VehicleModel),
			Class: pricing.VehicleClass(lo.FromPtr(request.Body.VehicleClass)),
		},
		CompletionDeadline: convertOptional(request.Body.CompletionDeadline, func(date types.Date) time.Time { return date.Time }),
	})
	if err != nil {
		return nil, err
	}
	return api.SetRequestDetails200JSONResponse{RepairRequestJSONResponse: encodeRequest(updated)}, nil
}

func encodeDetails(details repaircase.Details) api.RequestDetails {
	return api.RequestDetails{
		VehicleMake:        lo.EmptyableToPtr(details.Vehicle.Make),
		VehicleModel:       lo.EmptyableToPtr(details.Vehicle.Model),
		VehicleClass:       lo.EmptyableToPtr(api.VehicleClass(details.Vehicle.Class)),
		CompletionDeadline: convertOptional(details.CompletionDeadline, func(date time.Time) types.Date { return types.Date{Time: date} }),
	}
}
