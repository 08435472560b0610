package repaircase

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/enum"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/schedule"
)

// Reason is why the driver wants an estimate.
type Reason string

// The reasons.
const (
	ReasonImpact      Reason = "impact"
	ReasonLeaseReturn Reason = "lease_return"
	ReasonRenovation  Reason = "renovation"
	ReasonGlass       Reason = "glass"
	ReasonAppraisal   Reason = "appraisal"
)

// Sort is the order of quotes, which package estimate implements.
type Sort string

// Search is the driver's choice of order, filters and radius.
type Search struct {
	Sort     Sort
	Services []repairer.ServiceType
	RadiusKm int
}

// Equal reports whether two searches are the same.
func (s Search) Equal(other Search) bool {
	return s.Sort == other.Sort && s.RadiusKm == other.RadiusKm && slices.Equal(s.Services, other.Services)
}

// Request is a locked request without its items. Change its Status through RecordTransition only.
type Request struct {
	ID        uuid.UUID
	Reference string
	Owner     auth.Owner
	Status    Status
	Reason    Reason
	// Version is the client's edit counter.
	Version int
	// ItemsRevision rises with every edit and correction. A quote for an earlier one has lapsed.
	ItemsRevision int
	// Location is nil until the driver gives one. Its Point is the driver's own position when known.
	Location *geo.Postcode
	// Search is the latest search for quotes.
	Search  Search
	Details Details
	// GuestEmail is where a guest is told of the reply, in GuestLanguage. It can be empty.
	GuestEmail    string
	GuestLanguage string
	CreatedAt     time.Time
	ExpiresAt     time.Time
	// Submission is the latest one, or nil.
	Submission *dbgen.Submission
	// Booking is nil unless Submission has one that was not released.
	Booking *dbgen.Booking
	// PriceChange is the change that was pending in this transaction, or nil.
	PriceChange *dbgen.PriceChange

	isRepairerApproved bool
	hasDeadline        bool
}

// IsGuest reports whether a device owns the request.
func (r *Request) IsGuest() bool {
	return r.Owner.DeviceHash != nil
}

// IsLatestSubmission reports whether the request's status describes the submission submissionID.
func (r *Request) IsLatestSubmission(submissionID uuid.UUID) bool {
	return r.Submission != nil && r.Submission.ID == submissionID
}

// GetState returns the input of the state machine.
func (r *Request) GetState() State {
	var state State
	if r.Submission != nil {
		hasPendingPriceChange := r.PriceChange != nil && r.PriceChange.Status == PriceChangePending
		state = NewSubmissionState(*r.Submission, r.Booking, r.isRepairerApproved, hasPendingPriceChange)
	}
	state.Status, state.IsGuest, state.ExpiresAt = r.Status, r.IsGuest(), r.ExpiresAt
	return state
}

// NewSubmissionState returns the part of a State that decides what a submission's repairer can do.
// booking can be nil.
func NewSubmissionState(submission dbgen.Submission, booking *dbgen.Booking, isRepairerApproved, hasPendingPriceChange bool) State {
	state := State{
		Status:                lo.ValueOr(lo.Invert(submissionStatusesByStatus), submission.Status, Status(submission.Status)),
		ResponseDeadline:      submission.ResponseDeadline,
		IsRepairerApproved:    isRepairerApproved,
		HasPendingPriceChange: hasPendingPriceChange,
	}
	if booking != nil {
		state.Slot = schedule.Interval{Start: booking.SlotStart, End: booking.SlotEnd}
		state.ExpectedReadyOn = booking.ExpectedReadyOn
	}
	return state
}

// SetSubmission makes a new submission to an approved repairer the latest one.
func (r *Request) SetSubmission(submission dbgen.Submission) {
	r.Submission, r.Booking, r.isRepairerApproved = &submission, nil, true
}

// CreateRequestIfAbsent inserts a draft owned by caller unless id exists, and reports whether it did.
// Errors: Forbidden.
func CreateRequestIfAbsent(
	ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, reason Reason, version int, now time.Time,
) (bool, error) {
	if err := caller.RequireDriverOrGuest(); err != nil {
		return false, err
	}
	owner := caller.ToOwner()
	rowCount, err := tx.InsertRequestIfAbsent(ctx, dbgen.InsertRequestIfAbsentParams{
		ID:         id,
		UserID:     owner.UserID,
		DeviceHash: owner.DeviceHash,
		Status:     string(Draft),
		Reason:     string(reason),
		Version:    version,
		CreatedAt:  now,
		ExpiresAt:  lo.Ternary(caller.IsSignedIn(), calculateExpiry(Draft, now), now.Add(guestRequestLifetime)),
	})
	if err != nil || rowCount == 0 {
		return false, database.WrapError(err, "insert request")
	}
	err = tx.InsertCaseEvent(ctx, dbgen.InsertCaseEventParams{
		RequestID: id, ToStatus: string(Draft), Actor: string(ActorDriver), OccurredAt: now,
	})
	return true, database.WrapError(err, "insert case event")
}

func newRequest(row dbgen.Request) Request {
	request := Request{
		ID:            row.ID,
		Reference:     FormatReference(row.Number),
		Owner:         auth.Owner{UserID: row.UserID, DeviceHash: row.DeviceHash},
		Status:        Status(row.Status),
		Reason:        Reason(row.Reason),
		Version:       row.Version,
		ItemsRevision: row.ItemsRevision,
		Search: Search{
			Sort: Sort(row.SearchSort), Services: enum.Convert[repairer.ServiceType](row.SearchServices), RadiusKm: row.SearchRadiusKm,
		},
		Details:       newDetails(row.VehicleMake, row.VehicleModel, row.VehicleClass, row.CompletionDeadline),
		GuestEmail:    lo.FromPtr(row.GuestEmail),
		GuestLanguage: lo.FromPtr(row.GuestLanguage),
		CreatedAt:     row.CreatedAt,
		ExpiresAt:     row.ExpiresAt,
		hasDeadline:   row.DeadlineAt != nil,
	}
	if row.Postcode != nil {
		request.Location = &geo.Postcode{Code: *row.Postcode, City: *row.City, Point: geo.Point{Lat: *row.Lat, Lng: *row.Lng}}
	}
	return request
}
