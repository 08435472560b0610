package httpapi

import (
	"context"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/vehicle"
)

func (s *Server) ListVehicles(ctx context.Context, _ api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	vehicles, err := s.Vehicles.ListVehicles(ctx, auth.GetCaller(ctx))
	if err != nil {
		return nil, err
	}
	return api.ListVehicles200JSONResponse{Items: convertSlice(vehicles, encodeVehicle)}, nil
}

func (s *Server) SaveVehicle(ctx context.Context, request api.SaveVehicleRequestObject) (api.SaveVehicleResponseObject, error) {
	saved, err := s.Vehicles.SaveVehicle(ctx, auth.GetCaller(ctx), request.VehicleID, vehicle.Details(*request.Body))
	if err != nil {
		return nil, err
	}
	return api.SaveVehicle200JSONResponse(encodeVehicle(saved)), nil
}

func (s *Server) DeleteVehicle(ctx context.Context, request api.DeleteVehicleRequestObject) (api.DeleteVehicleResponseObject, error) {
	return api.DeleteVehicle204Response{}, s.Vehicles.DeleteVehicle(ctx, auth.GetCaller(ctx), request.VehicleID)
}

func encodeVehicle(row dbgen.Vehicle) api.Vehicle {
	return api.Vehicle{ID: row.ID, Plate: row.Plate, Make: row.Make, Model: row.Model, Year: row.Year}
}
