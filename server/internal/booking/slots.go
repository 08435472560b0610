package booking

import (
	"context"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/vehicle"
)

func bookSlot(ctx context.Context, tx database.Tx, request *repaircase.Request, id uuid.UUID, input Input, now time.Time) error {
	transition, err := request.GetState().PlanTransition(repaircase.TriggerBook, now)
	if err != nil {
		return err
	}
	submission := request.Submission
	slot, err := findFreeSlot(ctx, tx, submission.RepairerID, id, input.SlotStart, now)
	if err != nil {
		return err
	}
	getInserted := database.QueueQuery(ctx, tx, (*dbgen.Queries).InsertBooking, dbgen.InsertBookingParams{
		ID:              id,
		SubmissionID:    submission.ID,
		RequestID:       request.ID,
		QuoteID:         submission.QuoteID,
		RepairerID:      submission.RepairerID,
		SlotStart:       slot.Start,
		SlotEnd:         slot.End,
		ExpectedReadyOn: schedule.CalculateReadyDate(slot.Start, *submission.RepairDays),
		VehiclePlate:    &input.Vehicle.Plate,
		VehicleMake:     &input.Vehicle.Make,
		VehicleModel:    &input.Vehicle.Model,
		VehicleYear:     &input.Vehicle.Year,
		CreatedAt:       now,
	})
	if err := vehicle.SaveByPlate(ctx, tx, *request.Owner.UserID, input.Vehicle, now); err != nil {
		return err
	}
	booking, err := getInserted()
	if err != nil {
		return database.WrapError(err, "insert booking")
	}
	request.Booking = &booking
	return repaircase.RecordTransition(ctx, tx, request, transition)
}

func moveBooking(ctx context.Context, tx database.Tx, request *repaircase.Request, slotStart, now time.Time) error {
	booking := request.Booking
	transition, err := request.GetState().PlanTransition(repaircase.TriggerReschedule, now)
	if err != nil || booking.SlotStart.Equal(slotStart) {
		return err
	}
	slot, err := findFreeSlot(ctx, tx, booking.RepairerID, booking.ID, slotStart, now)
	if err != nil {
		return err
	}
	booking.SlotStart, booking.SlotEnd = slot.Start, slot.End
	booking.ExpectedReadyOn = schedule.CalculateReadyDate(slot.Start, *request.Submission.RepairDays)
	return repaircase.RecordTransition(ctx, tx, request, transition)
}

func findFreeSlot(ctx context.Context, tx database.Tx, repairerID, bookingID uuid.UUID, start, now time.Time) (schedule.Slot, error) {
	calendar, err := schedule.LoadCalendar(ctx, tx.Queries, repairerID, bookingID, now)
	if err != nil {
		return schedule.Slot{}, err
	}
	return calendar.FindFreeSlot(start, now)
}
