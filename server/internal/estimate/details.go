package estimate

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// SetDetails replaces the vehicle and the deadline of an open request. A class with other prices
// makes earlier quotes lapse. While a repairer has the request, only the deadline can change, and
// that repairer sees it. Errors: ValidationFailed, InvalidTransition.
func (s *Service) SetDetails(ctx context.Context, caller auth.Caller, id uuid.UUID, input repaircase.Details) (Request, error) {
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Request, error) {
		request, err := LockRequest(ctx, tx, caller, id, now)
		if err != nil {
			return Request{}, err
		}
		previous := request.Details
		if request.Details, err = parseDetails(input, previous, now); err != nil {
			return Request{}, err
		}
		vehicle := request.Details.Vehicle
		if !request.Status.IsOpen() || (vehicle != previous.Vehicle && !request.Status.IsEditable()) {
			return Request{}, repaircase.NewStatusError(request.Status, "this change of details")
		}
		err = tx.SetRequestDetails(ctx, dbgen.SetRequestDetailsParams{
			ID: id, VehicleMake: vehicle.Make, VehicleModel: vehicle.Model, VehicleClass: lo.EmptyableToPtr(string(vehicle.Class)),
			CompletionDeadline: request.Details.CompletionDeadline,
		})
		if err != nil || vehicle.Class.HasPricesOf(previous.Vehicle.Class) {
			return request, database.WrapError(err, "set request details")
		}
		err = saveRevision(ctx, tx, &request, now)
		return request, err
	})
}

// parseDetails accepts a past deadline only when it is the stored one, which a client sends back unchanged.
func parseDetails(input, stored repaircase.Details, now time.Time) (repaircase.Details, error) {
	var parser form.Parser
	input.Vehicle.Make = parser.ParseOptionalLine("vehicleMake", input.Vehicle.Make)
	input.Vehicle.Model = parser.ParseOptionalLine("vehicleModel", input.Vehicle.Model)
	deadline := input.CompletionDeadline
	if deadline != nil && deadline.Before(clock.ToDate(now)) && !deadline.Equal(lo.FromPtr(stored.CompletionDeadline)) {
		parser.AddError("completionDeadline", problem.FieldOutOfRange)
	}
	return input, parser.Err()
}
