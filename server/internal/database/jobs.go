package database

import (
	"context"

	"github.com/riverqueue/river"
	"github.com/samber/lo"
)

// InsertJobs queues jobs that run only if the transaction commits.
func (tx Tx) InsertJobs(ctx context.Context, jobs ...river.JobArgs) error {
	if len(jobs) == 0 {
		return nil
	}
	rows := lo.Map(jobs, func(arguments river.JobArgs, _ int) river.InsertManyParams {
		return river.InsertManyParams{Args: arguments}
	})
	_, err := tx.jobs.InsertManyTx(ctx, tx.pipeline, rows)
	return WrapError(err, "insert job "+jobs[0].Kind())
}
