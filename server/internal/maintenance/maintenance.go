// Package maintenance applies deadlines and retention periods in a periodic job. The job finds what is
// due from the stored dates and the injected clock, so a missed run loses nothing.
package maintenance

import (
	"context"
	"errors"
	"time"

	"github.com/riverqueue/river"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/repaircase"
)

const interval = time.Minute

type arguments struct{}

func (arguments) Kind() string { return "maintenance" }

// InsertOpts disables retries: the next run is the retry.
func (arguments) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

// NewPeriodicJob returns the schedule of the job. River runs it on one replica.
func NewPeriodicJob() *river.PeriodicJob {
	return river.NewPeriodicJob(river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return arguments{}, nil },
		&river.PeriodicJobOpts{RunOnStart: true})
}

// AddWorker registers the worker of the job.
func AddWorker(workers *river.Workers, db *database.DB, store *media.Store, clock clock.Clock) {
	river.AddWorker(workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[arguments]) error {
		return errors.Join(RunTasks(ctx, db, clock.Now()), media.DeleteInterruptedUploads(ctx, db, store))
	}))
}

// RunTasks does everything that the database has due at now. A task that fails does not stop the others.
func RunTasks(ctx context.Context, db *database.DB, now time.Time) error {
	return errors.Join(
		repaircase.ApplyAllDeadlines(ctx, db, now),
		media.ApplyRetention(ctx, db, now),
		database.WrapError(db.DeleteIdleSessions(ctx, now.Add(-account.SessionIdleTimeout)), "delete idle sessions"),
		database.WrapError(db.DeleteExpiredPasswordResets(ctx, now), "delete expired password resets"),
		database.WrapError(db.DeleteExpiredAttemptCounters(ctx, now), "delete expired attempt counters"),
		database.WrapError(db.DeleteExpiredIdempotencyKeys(ctx, now), "delete expired idempotency keys"),
		database.WrapError(db.DeleteExpiredEmails(ctx, now), "delete expired emails"),
	)
}
