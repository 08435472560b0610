package repaircase

import (
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/pricing"
)

// Details are the optional facts of a request. A field is zero when the driver did not give it.
type Details struct {
	Vehicle Vehicle
	// CompletionDeadline is the date by which the driver needs the car back.
	CompletionDeadline *time.Time
}

// Vehicle describes a car without identifying it.
type Vehicle struct {
	Make  string
	Model string
	Class pricing.VehicleClass
}

// GetSubmittedDetails returns the details that a submission's repairer sees.
func GetSubmittedDetails(submission dbgen.Submission) Details {
	return newDetails(submission.VehicleMake, submission.VehicleModel, submission.VehicleClass, submission.CompletionDeadline)
}

func newDetails(vehicleMake, vehicleModel string, vehicleClass *string, completionDeadline *time.Time) Details {
	return Details{
		Vehicle:            Vehicle{Make: vehicleMake, Model: vehicleModel, Class: pricing.VehicleClass(lo.FromPtr(vehicleClass))},
		CompletionDeadline: completionDeadline,
	}
}
