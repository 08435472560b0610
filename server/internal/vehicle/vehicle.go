// Package vehicle keeps the vehicles of a driver's account.
package vehicle

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
)

// maxVehicleCount is how many vehicles an account keeps. A further one replaces the least recently used.
const maxVehicleCount = 20

// Details describe a vehicle.
type Details struct {
	Make  string
	Model string
	Plate string
	Year  int
}

// Parse returns the normalised details. fieldPrefix locates them in the input. Errors: ValidationFailed.
func (d Details) Parse(fieldPrefix string, now time.Time) (Details, error) {
	parser := form.Parser{FieldPrefix: fieldPrefix}
	d.Plate, d.Make, d.Model = parser.ParsePlate("plate", d.Plate), parser.ParseLine("make", d.Make), parser.ParseLine("model", d.Model)
	if d.Year > clock.ToDate(now).Year()+1 {
		parser.AddError("year", problem.FieldOutOfRange)
	}
	return d, parser.Err()
}

// Service implements the use cases of vehicles. Each one fails with Forbidden unless the caller is a driver.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// ListVehicles returns caller's vehicles, last used first.
func (s *Service) ListVehicles(ctx context.Context, caller auth.Caller) ([]dbgen.Vehicle, error) {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return nil, err
	}
	vehicles, err := s.db.ListVehicles(ctx, caller.UserID)
	return vehicles, database.WrapError(err, "list vehicles")
}

// SaveVehicle creates or replaces caller's vehicle id. Errors: ValidationFailed.
func (s *Service) SaveVehicle(ctx context.Context, caller auth.Caller, id uuid.UUID, details Details) (dbgen.Vehicle, error) {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return dbgen.Vehicle{}, err
	}
	now := s.clock.Now()
	details, err := details.Parse("", now)
	if err != nil {
		return dbgen.Vehicle{}, err
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (dbgen.Vehicle, error) {
		if _, err := account.LockUser(ctx, tx, caller); err != nil {
			return dbgen.Vehicle{}, err
		}
		return saveVehicle(ctx, tx, caller.UserID, &id, details, now)
	})
}

// DeleteVehicle removes caller's vehicle id, if it exists.
func (s *Service) DeleteVehicle(ctx context.Context, caller auth.Caller, id uuid.UUID) error {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return err
	}
	return database.WrapError(s.db.DeleteVehicle(ctx, dbgen.DeleteVehicleParams{UserID: caller.UserID, ID: id}), "delete vehicle")
}

// SaveByPlate creates or replaces the vehicle that has the plate of the parsed details. tx must have
// locked the user.
func SaveByPlate(ctx context.Context, tx database.Tx, userID uuid.UUID, details Details, now time.Time) error {
	_, err := saveVehicle(ctx, tx, userID, nil, details, now)
	return err
}

// saveVehicle identifies the vehicle by its plate when id is nil.
func saveVehicle(ctx context.Context, tx database.Tx, userID uuid.UUID, id *uuid.UUID, details Details, now time.Time) (dbgen.Vehicle, error) {
	stored, err := tx.ListVehicles(ctx, userID)
	if err != nil {
		return dbgen.Vehicle{}, database.WrapError(err, "list vehicles")
	}
	vehicle := dbgen.Vehicle{
		UserID: userID, ID: lo.FromPtrOr(id, uuid.New()),
		Plate: details.Plate, Make: details.Make, Model: details.Model, Year: details.Year, LastUsedAt: now,
	}
	if samePlate, found := lo.Find(stored, func(other dbgen.Vehicle) bool { return other.Plate == vehicle.Plate }); found {
		if id != nil && *id != samePlate.ID {
			return dbgen.Vehicle{}, problem.NewFieldError("plate", problem.FieldDuplicate)
		}
		vehicle.ID = samePlate.ID
	}
	if others := lo.Reject(stored, func(other dbgen.Vehicle, _ int) bool { return other.ID == vehicle.ID }); len(others) >= maxVehicleCount {
		if err := tx.DeleteVehicle(ctx, dbgen.DeleteVehicleParams{UserID: userID, ID: others[len(others)-1].ID}); err != nil {
			return dbgen.Vehicle{}, database.WrapError(err, "delete vehicle")
		}
	}
	database.QueueExec(ctx, tx, (*dbgen.Queries).UpsertVehicle, dbgen.UpsertVehicleParams(vehicle))
	return vehicle, nil
}
