package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"
	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/booking"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/vehicle"
)

func (s *Server) ListSlots(ctx context.Context, request api.ListSlotsRequestObject) (api.ListSlotsResponseObject, error) {
	days, err := s.Schedules.ListDays(ctx, request.RepairerID)
	if err != nil {
		return nil, err
	}
	return api.ListSlots200JSONResponse{Days: convertSlice(days, func(day schedule.Day) api.SlotDay {
		return encodeSlotDay(day, request.Params.RepairDays)
	})}, nil
}

func (s *Server) CreateBooking(ctx context.Context, request api.CreateBookingRequestObject) (api.CreateBookingResponseObject, error) {
	created, err := s.Bookings.CreateBooking(ctx, auth.GetCaller(ctx), decodeKey(request.Params.IdempotencyKey), booking.Input{
		RequestID: request.Body.RequestID,
		SlotStart: request.Body.SlotStart.UTC(),
		Vehicle:   vehicle.Details(request.Body.Vehicle),
	})
	if err != nil {
		return nil, err
	}
	return api.CreateBooking201JSONResponse(encodeBooking(created)), nil
}

func (s *Server) RescheduleBooking(
	ctx context.Context, request api.RescheduleBookingRequestObject,
) (api.RescheduleBookingResponseObject, error) {
	key := decodeKey(request.Params.IdempotencyKey)
	moved, err := s.Bookings.RescheduleBooking(ctx, auth.GetCaller(ctx), key, request.BookingID, request.Body.SlotStart.UTC())
	if err != nil {
		return nil, err
	}
	return api.RescheduleBooking200JSONResponse(encodeBooking(moved)), nil
}

func encodeSlotDay(day schedule.Day, repairDays *int) api.SlotDay {
	freeSlots := day.ListFreeSlots()
	return api.SlotDay{
		Date:   types.Date{Time: day.Date},
		IsFull: len(day.Slots) > 0 && len(freeSlots) == 0,
		ExpectedReadyDate: convertOptional(repairDays, func(dayCount int) types.Date {
			return types.Date{Time: schedule.CalculateReadyDate(day.Date, dayCount)}
		}),
		Slots: convertSlice(freeSlots, func(slot schedule.Slot) api.Slot {
			return api.Slot{Start: slot.Start, End: slot.End, RemainingCapacity: slot.RemainingCapacity}
		}),
	}
}

func encodeBooking(row dbgen.Booking) api.Booking {
	return api.Booking{
		ID:        row.ID,
		RequestID: row.RequestID,
		QuoteID:   row.QuoteID,
		// Only a late retry of createBooking can return a released booking.
		Status:            lo.Ternary(row.Status == repaircase.BookingReleased, api.BookingStatusCancelled, api.BookingStatus(row.Status)),
		SlotStart:         row.SlotStart.UTC(),
		SlotEnd:           row.SlotEnd.UTC(),
		ChangeDeadline:    row.SlotStart.Add(-repaircase.ChangeNotice).UTC(),
		ExpectedReadyDate: types.Date{Time: row.ExpectedReadyOn},
		Vehicle:           encodeBookedVehicle(row),
	}
}

func encodeBookedVehicle(row dbgen.Booking) *api.VehicleInput {
	if row.VehiclePlate == nil {
		return nil
	}
	return &api.VehicleInput{Plate: *row.VehiclePlate, Make: *row.VehicleMake, Model: *row.VehicleModel, Year: *row.VehicleYear}
}
