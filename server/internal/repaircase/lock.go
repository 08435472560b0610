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
	"galbe.fr/server/internal/problem"
)

// LockRequest locks caller's request until tx ends, and applies the deadlines that have passed at
// now. A transaction that also locks a repairer must lock it first. Errors: Forbidden, NotFound.
func LockRequest(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, error) {
	if err := caller.RequireDriverOrGuest(); err != nil {
		return Request{}, err
	}
	row, err := tx.LockRequest(ctx, id)
	if err != nil {
		return Request{}, database.WrapLookupError(err, "request", id)
	}
	if !caller.IsOwner(auth.Owner{UserID: row.UserID, DeviceHash: row.DeviceHash}) {
		return Request{}, problem.NewNotFoundError("request", id)
	}
	return loadRequest(ctx, tx, row, now)
}

// LockCase is LockRequest that first locks the repairer of the latest submission.
// Errors: Forbidden, NotFound, InvalidTransition.
func LockCase(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, error) {
	owner := caller.ToOwner()
	getRepairerIDs := database.QueueQuery(ctx, tx, (*dbgen.Queries).LockCurrentRepairer, dbgen.LockCurrentRepairerParams{
		RequestID: id, UserID: owner.UserID, DeviceHash: owner.DeviceHash,
	})
	request, err := LockRequest(ctx, tx, caller, id, now)
	if err != nil {
		return Request{}, err
	}
	repairerIDs, err := getRepairerIDs()
	if err == nil && request.Submission != nil && !slices.Contains(repairerIDs, request.Submission.RepairerID) {
		return Request{}, problem.Errorf(problem.InvalidTransition, "request %s was submitted to another repairer during the call", id)
	}
	return request, database.WrapError(err, "lock repairer")
}

// LockSubmission locks the request of a submission whose driver or repairer is caller, and returns
// caller's part in it. The submission is not always the request's latest. Errors: Forbidden, NotFound.
func LockSubmission(ctx context.Context, tx database.Tx, caller auth.Caller, id uuid.UUID, now time.Time) (Request, Actor, error) {
	row, err := tx.GetSubmission(ctx, id)
	if err != nil {
		return Request{}, "", database.WrapLookupError(err, "submission", id)
	}
	if caller.Role != auth.RoleRepairer {
		request, err := LockRequest(ctx, tx, caller, row.Submission.RequestID, now)
		if problem.HasCode(err, problem.NotFound) {
			err = problem.NewNotFoundError("submission", id)
		}
		return request, ActorDriver, err
	}
	if row.Submission.RepairerID != caller.RepairerID {
		return Request{}, "", problem.NewNotFoundError("submission", id)
	}
	request, err := lockAnyRequest(ctx, tx, row.Submission.RequestID, now)
	return request, ActorRepairer, err
}

// lockAnyRequest is LockRequest without authorisation.
func lockAnyRequest(ctx context.Context, tx database.Tx, id uuid.UUID, now time.Time) (Request, error) {
	row, err := tx.LockRequest(ctx, id)
	if err != nil {
		return Request{}, database.WrapError(err, "lock request")
	}
	return loadRequest(ctx, tx, row, now)
}

// loadRequest completes a locked row with its submission and booking, and applies its deadlines.
func loadRequest(ctx context.Context, tx database.Tx, row dbgen.Request, now time.Time) (Request, error) {
	request := newRequest(row)
	if row.SubmissionID != nil {
		if err := loadSubmission(ctx, tx, &request, *row.SubmissionID); err != nil {
			return Request{}, err
		}
	}
	var err error
	if request.Status == InRepair {
		if request.PriceChange, err = findPendingPriceChange(ctx, tx, request.Submission.ID); err != nil {
			return Request{}, err
		}
	}
	err = applyDeadlines(ctx, tx, &request, now)
	return request, err
}

func loadSubmission(ctx context.Context, tx database.Tx, request *Request, id uuid.UUID) error {
	getSubmission := database.QueueQuery(ctx, tx, (*dbgen.Queries).GetSubmission, id)
	// An accepted request has not been booked yet, or its booking was released.
	if request.Status != AwaitingRepairer && request.Status != Accepted {
		bookings, err := tx.ListCurrentBookings(ctx, []uuid.UUID{id})
		if err != nil {
			return database.WrapError(err, "list bookings")
		}
		request.Booking = lo.FirstOrEmpty(lo.ToSlicePtr(bookings))
	}
	row, err := getSubmission()
	request.Submission, request.isRepairerApproved = &row.Submission, row.IsRepairerApproved
	return database.WrapError(err, "get submission")
}
