package repaircase

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/problem"
)

const guestRequestLifetime = 7 * 24 * time.Hour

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

// Request is a request without its items. Change its Status through ApplyTransition only.
type Request struct {
	ID     uuid.UUID
	Status Status
	Reason Reason
	// Version is the client's edit counter.
	Version int
	// ItemsRevision rises with every edit and correction. A quote for an earlier one has lapsed.
	ItemsRevision int
	// Location is nil until the driver gives one. Its Point is the driver's own position when known.
	Location  *geo.Postcode
	CreatedAt time.Time
	ExpiresAt time.Time
}

// CreateRequestIfAbsent inserts a draft owned by caller unless id exists, and reports whether it did.
func CreateRequestIfAbsent(
	ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, reason Reason, version int, now time.Time,
) (bool, error) {
	rowCount, err := tx.InsertRequestIfAbsent(ctx, dbgen.InsertRequestIfAbsentParams{
		ID:         id,
		DeviceHash: caller.DeviceHash,
		Status:     string(Draft),
		Reason:     string(reason),
		Version:    version,
		CreatedAt:  now,
		ExpiresAt:  now.Add(guestRequestLifetime),
	})
	if err != nil {
		return false, fmt.Errorf("insert request: %w", err)
	}
	if rowCount == 0 {
		return false, nil
	}
	return true, insertEvent(ctx, tx, id, Transition{To: Draft, Actor: ActorDriver, OccurredAt: now}, nil)
}

// LockRequest locks caller's request until tx ends, and applies the deadlines that have passed at
// now. A transaction that also locks a repairer must lock it first. Errors: NotFound.
func LockRequest(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, error) {
	row, err := tx.LockRequest(ctx, id)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Request{}, fmt.Errorf("lock request: %w", err)
	}
	if !caller.IsOwner(auth.Owner{DeviceHash: row.DeviceHash}) {
		return Request{}, problem.Errorf(problem.NotFound, "request %s does not exist", id)
	}
	request := newRequest(row)
	if err := applyDeadlines(ctx, tx, &request, now); err != nil {
		return Request{}, err
	}
	return request, nil
}

// applyDeadlines dates each event at its deadline, so the timeline is the same whenever it runs.
func applyDeadlines(ctx context.Context, tx database.Tx, request *Request, now time.Time) error {
	if now.Before(request.ExpiresAt) || !slices.Contains(statusesBeforeBooking, request.Status) {
		return nil
	}
	return ApplyTransition(ctx, tx, request, Transition{To: Expired, Actor: ActorServer, OccurredAt: request.ExpiresAt})
}

func newRequest(row dbgen.Request) Request {
	request := Request{
		ID:            row.ID,
		Status:        Status(row.Status),
		Reason:        Reason(row.Reason),
		Version:       row.Version,
		ItemsRevision: row.ItemsRevision,
		CreatedAt:     row.CreatedAt,
		ExpiresAt:     row.ExpiresAt,
	}
	if row.Postcode != nil {
		request.Location = &geo.Postcode{Code: *row.Postcode, City: *row.City, Point: geo.Point{Lat: *row.Lat, Lng: *row.Lng}}
	}
	return request
}
