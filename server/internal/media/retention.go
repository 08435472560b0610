package media

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

const (
	unattachedPhotoLifetime = 24 * time.Hour
	retentionBatchSize      = 500
	backupRetryDelay        = time.Minute
)

// ScheduleRetentionCheck marks the photos of a request whose items are about to be replaced, so that
// those left unattached are deleted in turn.
func ScheduleRetentionCheck(ctx context.Context, tx database.Tx, requestID uuid.UUID, now time.Time) error {
	err := tx.ScheduleRetentionCheck(ctx, dbgen.ScheduleRetentionCheckParams{
		RequestID: requestID, CheckAt: new(now.Add(unattachedPhotoLifetime)),
	})
	return database.WrapError(err, "schedule retention check")
}

// ApplyRetention deletes the photos that are still unattached when their retention check is due.
func ApplyRetention(ctx context.Context, db *database.DB, now time.Time) error {
	for {
		checkedCount, err := database.RunTransactionWithResult(ctx, db, func(tx database.Tx) (int, error) {
			keys, err := tx.ClaimRetentionChecks(ctx, dbgen.ClaimRetentionChecksParams{Now: now, RowLimit: retentionBatchSize})
			if err != nil {
				return 0, database.WrapError(err, "claim retention checks")
			}
			return len(keys), DeleteUnattachedPhotos(ctx, tx, keys)
		})
		if err != nil || checkedCount < retentionBatchSize {
			return err
		}
	}
}

// DeleteOwnedPhotos is DeleteUnattachedPhotos for everything that owner uploaded.
func DeleteOwnedPhotos(ctx context.Context, tx database.Tx, owner auth.Owner) error {
	keys, err := tx.ListOwnedMediaKeys(ctx, dbgen.ListOwnedMediaKeysParams(owner))
	if err != nil {
		return database.WrapError(err, "list media")
	}
	return DeleteUnattachedPhotos(ctx, tx, keys)
}

// DeleteUnattachedPhotos deletes those of keys that nothing shows. A job removes their files once tx commits.
func DeleteUnattachedPhotos(ctx context.Context, tx database.Tx, keys []uuid.UUID) error {
	deletedKeys, err := tx.DeleteUnattachedMedia(ctx, keys)
	if err != nil || len(deletedKeys) == 0 {
		return database.WrapError(err, "delete media")
	}
	return tx.InsertJobs(ctx, deleteFilesArguments{Keys: deletedKeys})
}

type deleteFilesArguments struct {
	Keys []uuid.UUID `json:"keys"`
}

func (deleteFilesArguments) Kind() string { return "delete_photo_files" }

// AddWorker registers the worker that removes the files of deleted photos from store. It waits for the
// end of a backup, whose dump can still hold their rows.
func AddWorker(workers *river.Workers, db *database.DB, store *Store) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, job *river.Job[deleteFilesArguments]) error {
		return db.RunTransaction(ctx, func(tx database.Tx) error {
			isLocked, err := tx.TryLockPhotoFiles(ctx)
			if err != nil {
				return database.WrapError(err, "lock photo files")
			}
			if !isLocked {
				return river.JobSnooze(backupRetryDelay)
			}
			return errors.Join(lo.Map(job.Args.Keys, func(key uuid.UUID, _ int) error { return store.Delete(key) })...)
		})
	}))
}
