// Package repairer finds approved repairers and reads their public profiles and promotions.
package repairer

import (
	"github.com/google/uuid"

	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/pricing"
)

// Status is a repairer's standing with the curators.
type Status string

// The statuses. Drivers see approved repairers only.
const (
	StatusPending   Status = "pending"
	StatusApproved  Status = "approved"
	StatusSuspended Status = "suspended"
	StatusRejected  Status = "rejected"
	StatusDeleted   Status = "deleted"
)

// ServiceType is a kind of work or a convenience that a repairer offers.
type ServiceType string

// The service types.
const (
	Bodywork            ServiceType = "bodywork"
	Glass               ServiceType = "glass"
	Appraisal           ServiceType = "appraisal"
	PaintlessDentRepair ServiceType = "paintless_dent_repair"
	CourtesyCar         ServiceType = "courtesy_car"
	Pickup              ServiceType = "pickup"
	Weekend             ServiceType = "weekend"
)

// Rating sums the stars of a repairer's reviews.
type Rating struct {
	Sum   int
	Count int
}

// CalculateAverage returns the mean number of stars, or 0 for an unrated repairer.
func (r Rating) CalculateAverage() float64 {
	if r.Count == 0 {
		return 0
	}
	return float64(r.Sum) / float64(r.Count)
}

// Repairer is an approved repairer.
type Repairer struct {
	ID           uuid.UUID
	BusinessName string
	Phone        string
	// Address is the number and street.
	Address  string
	Postcode string
	City     string
	Point    geo.Point
	Rates    pricing.Rates
	Services []ServiceType
	Rating   Rating
}

func newRepairer(row dbgen.ApprovedRepairer) Repairer {
	return Repairer{
		ID:           row.ID,
		BusinessName: row.BusinessName,
		Phone:        row.Phone,
		Address:      row.Address,
		Postcode:     row.Postcode,
		City:         row.City,
		Point:        geo.Point{Lat: row.Lat, Lng: row.Lng},
		Rates: pricing.Rates{
			BodyCents:     row.BodyRateCents,
			PaintCents:    row.PaintRateCents,
			GlassCents:    row.GlassRateCents,
			MarkupPercent: row.MarkupPercent,
		},
		Services: enum.Convert[ServiceType](row.Services),
		Rating:   Rating{Sum: row.RatingSum, Count: row.RatingCount},
	}
}

// NewFromProfile converts the row of a repairer that has a case, and may no longer be approved.
func NewFromProfile(row dbgen.RepairerProfile) Repairer {
	return newRepairer(dbgen.ApprovedRepairer(row))
}
