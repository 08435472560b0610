package repaircase

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/media"
)

// AttachRequests moves the requests and photos of caller's device to its account. An open request
// gets the lifetime of an account's, and one that has expired stays expired.
func AttachRequests(ctx context.Context, tx database.Tx, caller auth.Caller, now time.Time) error {
	rows, err := tx.LockOwnedRequests(ctx, dbgen.LockOwnedRequestsParams{DeviceHash: caller.DeviceHash})
	if err != nil {
		return database.WrapError(err, "lock requests")
	}
	for _, row := range rows {
		if err := attachRequest(ctx, tx, caller, row, now); err != nil {
			return err
		}
	}
	err = tx.SetMediaUser(ctx, dbgen.SetMediaUserParams{DeviceHash: caller.DeviceHash, UserID: &caller.UserID})
	return database.WrapError(err, "attach photos")
}

func attachRequest(ctx context.Context, tx database.Tx, caller auth.Caller, row dbgen.Request, now time.Time) error {
	request, err := loadRequest(ctx, tx, row, now)
	if err != nil {
		return err
	}
	request.Owner = caller.ToOwner()
	if err := tx.SetRequestUser(ctx, dbgen.SetRequestUserParams{ID: request.ID, UserID: request.Owner.UserID}); err != nil {
		return database.WrapError(err, "set request user")
	}
	if request.Status.IsOpen() {
		request.ExpiresAt = calculateExpiry(request.Status, now)
	}
	saveState(ctx, tx, &request, lo.Ternary(request.Status.IsOpen(), now, row.UpdatedAt))
	return nil
}

// EraseDriverData cancels owner's open requests with notice, and erases its photos, messages, notes,
// positions and vehicles. What remains belongs to nobody, and keeps the repairers' statistics.
func EraseDriverData(ctx context.Context, tx database.Tx, owner auth.Owner, now time.Time) error {
	if err := tx.LockOwnerRepairers(ctx, dbgen.LockOwnerRepairersParams(owner)); err != nil {
		return database.WrapError(err, "lock repairers")
	}
	rows, err := tx.LockOwnedRequests(ctx, dbgen.LockOwnedRequestsParams(owner))
	if err != nil {
		return database.WrapError(err, "lock requests")
	}
	ids := lo.Map(rows, func(row dbgen.Request, _ int) uuid.UUID { return row.ID })
	if err := tx.DeleteRequestEmails(ctx, ids); err != nil {
		return database.WrapError(err, "delete pending emails")
	}
	for index := range rows {
		rows[index].GuestEmail = nil // A guest that leaves is sent no notice.
	}
	isOpen := func(request Request) bool { return request.Status.IsOpen() }
	if err := applyToRequests(ctx, tx, rows, TriggerDeleteAccount, now, isOpen); err != nil {
		return err
	}
	if err := deletePhotos(ctx, tx, ids...); err != nil {
		return err
	}
	if err := tx.AnonymiseRequests(ctx, dbgen.AnonymiseRequestsParams{RequestIds: ids, Now: now}); err != nil {
		return database.WrapError(err, "anonymise requests")
	}
	return media.DeleteOwnedPhotos(ctx, tx, owner)
}

// EraseRepairerData cancels a repairer's active cases with notice, delists it, ends its offers, and
// erases its contact data, photos and messages. Its name stays on the cases of its drivers.
func EraseRepairerData(ctx context.Context, tx database.Tx, repairerID uuid.UUID, now time.Time) error {
	if err := tx.LockRepairer(ctx, repairerID); err != nil {
		return database.WrapError(err, "lock repairer")
	}
	rows, err := tx.LockSubmittedRequests(ctx, repairerID)
	if err != nil {
		return database.WrapError(err, "lock requests")
	}
	if err := tx.DeleteShopEmails(ctx, repairerID); err != nil {
		return database.WrapError(err, "delete pending emails")
	}
	err = applyToRequests(ctx, tx, rows, TriggerDeleteAccount, now, func(request Request) bool {
		return request.Status.HasActiveSubmission() && request.Submission.RepairerID == repairerID
	})
	if err != nil {
		return err
	}
	photoKeys, err := tx.DelistRepairer(ctx, dbgen.DelistRepairerParams{RepairerID: repairerID, Now: now})
	if err != nil {
		return database.WrapError(err, "delist repairer")
	}
	return media.DeleteUnattachedPhotos(ctx, tx, photoKeys)
}

// DeclineUnbookedRequests declines the awaiting and accepted submissions of a repairer that is being
// suspended. tx must hold the repairer's lock.
func DeclineUnbookedRequests(ctx context.Context, tx database.Tx, repairerID uuid.UUID, now time.Time) error {
	rows, err := tx.LockUnbookedRequests(ctx, repairerID)
	if err != nil {
		return database.WrapError(err, "lock requests")
	}
	return applyToRequests(ctx, tx, rows, TriggerSuspend, now, func(request Request) bool {
		return request.GetState().Allows(TriggerSuspend, now) && request.Submission.RepairerID == repairerID
	})
}

// applyToRequests fires trigger on the requests that are affected once their deadlines are applied.
func applyToRequests(
	ctx context.Context, tx database.Tx, lockedRows []dbgen.Request, trigger Trigger, now time.Time, isAffected func(Request) bool,
) error {
	for _, row := range lockedRows {
		if !row.IsOpen {
			continue
		}
		request, err := loadRequest(ctx, tx, row, now)
		if err == nil && isAffected(request) {
			err = ApplyTrigger(ctx, tx, &request, trigger, now)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
