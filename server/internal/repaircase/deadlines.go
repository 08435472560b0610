package repaircase

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/media"
)

// ReminderDelay is how long after an unanswered submission its repairer is reminded.
const ReminderDelay = 24 * time.Hour

const deadlineBatchSize = 200

// ApplyCallerDeadlines applies the passed deadlines of caller's cases, before a list or a count reads
// them. It costs one query when there are none.
func ApplyCallerDeadlines(ctx context.Context, db *database.DB, caller auth.Caller, now time.Time) error {
	_, err := ApplyAndCountCallerDeadlines(ctx, db, caller, now)
	return err
}

// ApplyAndCountCallerDeadlines is ApplyCallerDeadlines that returns the number of overdue requests.
func ApplyAndCountCallerDeadlines(ctx context.Context, db *database.DB, caller auth.Caller, now time.Time) (int, error) {
	owner := caller.ToOwner()
	ids, err := db.ListCallerOverdueRequests(ctx, dbgen.ListCallerOverdueRequestsParams{
		UserID: owner.UserID, DeviceHash: owner.DeviceHash, RepairerID: caller.RepairerID, Now: now,
	})
	if err != nil {
		return 0, database.WrapError(err, "list overdue requests")
	}
	return len(ids), updateRequests(ctx, db, ids, now)
}

// ApplyAllDeadlines applies every deadline that has passed at now, and queues the due reminders.
func ApplyAllDeadlines(ctx context.Context, db *database.DB, now time.Time) error {
	for {
		overdueIDs, err := db.ListOverdueRequests(ctx, dbgen.ListOverdueRequestsParams{Now: now, RowLimit: deadlineBatchSize})
		if err != nil {
			return database.WrapError(err, "list overdue requests")
		}
		unansweredIDs, err := db.ListRequestsToRemind(ctx, dbgen.ListRequestsToRemindParams{Now: now, RowLimit: deadlineBatchSize})
		if err != nil {
			return database.WrapError(err, "list requests to remind")
		}
		ids := slices.Concat(overdueIDs, unansweredIDs)
		if err := updateRequests(ctx, db, ids, now); err != nil || len(ids) < deadlineBatchSize {
			return err
		}
	}
}

// updateRequests gives each request a transaction of its own, so one that fails holds back no other.
func updateRequests(ctx context.Context, db *database.DB, ids []uuid.UUID, now time.Time) error {
	var errs []error
	for _, id := range ids {
		err := db.RunTransaction(ctx, func(tx database.Tx) error {
			request, err := lockAnyRequest(ctx, tx, id, now)
			if err != nil {
				return err
			}
			return queueDueReminder(ctx, tx, &request, now)
		})
		if err != nil {
			errs = append(errs, fmt.Errorf("apply deadlines of request %s: %w", id, err))
		}
	}
	return errors.Join(errs...)
}

func queueDueReminder(ctx context.Context, tx database.Tx, request *Request, now time.Time) error {
	rowCount, err := tx.ClaimReminder(ctx, dbgen.ClaimReminderParams{RequestID: request.ID, Now: now})
	if err != nil || rowCount == 0 {
		return database.WrapError(err, "claim reminder")
	}
	return queueEmails(ctx, tx, request, emailPlan{toRepairer: mail.KindReminder}, now)
}

// applyDeadlines dates each event at its deadline, so the timeline is the same whenever it runs.
func applyDeadlines(ctx context.Context, tx database.Tx, request *Request, now time.Time) error {
	for {
		deadline, found := request.GetState().FindNextDeadline()
		if !found || now.Before(deadline.At) {
			break
		}
		if err := ApplyTrigger(ctx, tx, request, deadline.Trigger, deadline.At); err != nil {
			return err
		}
	}
	if !request.IsGuest() || !request.hasDeadline || now.Before(request.ExpiresAt) {
		return nil
	}
	request.GuestEmail, request.GuestLanguage, request.hasDeadline = "", "", false
	if err := tx.EndGuestRetention(ctx, request.ID); err != nil {
		return database.WrapError(err, "end guest retention")
	}
	return deletePhotos(ctx, tx, request.ID)
}

// deletePhotos deletes the photos of requests, except those that another request also shows.
func deletePhotos(ctx context.Context, tx database.Tx, requestIDs ...uuid.UUID) error {
	keys, err := tx.DetachRequestPhotos(ctx, requestIDs)
	if err != nil {
		return database.WrapError(err, "detach photos")
	}
	return media.DeleteUnattachedPhotos(ctx, tx, keys)
}
