package database

import (
	"context"

	"github.com/riverqueue/river"
)

// InsertJob queues a job that runs only if the transaction commits.
func (tx Tx) InsertJob(ctx context.Context, arguments river.JobArgs) error {
	_, err := tx.jobs.InsertTx(ctx, tx.Conn, arguments, nil)
	return WrapError(err, "insert job "+arguments.Kind())
}
