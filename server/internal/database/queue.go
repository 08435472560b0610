package database

import (
	"context"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"galbe.fr/server/internal/database/dbgen"
)

var errNotSent = errors.New("the queued statement has not been sent")

// QueueExec runs a method of dbgen.Queries that returns no rows, without a round trip of its own. It
// travels with the next statement of tx, or just before the commit, and that call returns its error.
// What argument points to must not change until then.
func QueueExec[Argument any](ctx context.Context, tx Tx, exec func(*dbgen.Queries, context.Context, Argument) error, argument Argument) {
	QueueQuery(ctx, tx, func(queries *dbgen.Queries, ctx context.Context, argument Argument) (struct{}, error) {
		return struct{}{}, exec(queries, ctx, argument)
	}, argument)
}

// QueueQuery is QueueExec for a method that returns rows. getResult returns what the method would
// have, and first sends the queue unless a later statement already has.
func QueueQuery[Argument, Result any](
	ctx context.Context, tx Tx, query func(*dbgen.Queries, context.Context, Argument) (Result, error), argument Argument,
) (getResult func() (Result, error)) {
	// sqlc batches only repeats of one statement. So query is called twice: now to obtain its SQL and
	// arguments, and again to scan the result.
	var recorder statementRecorder
	result, err := query(dbgen.New(&recorder), ctx, argument)
	recorder.statement.readResult = func(results pgx.BatchResults) error {
		result, err = query(dbgen.New(resultReader{results: results}), ctx, argument)
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		// sqlc starts each statement with a comment that names it.
		name, _, _ := strings.Cut(recorder.statement.sql, "\n")
		return WrapError(err, name)
	}
	tx.pipeline.queued = append(tx.pipeline.queued, recorder.statement)

	return func() (Result, error) {
		if errors.Is(err, errNotSent) {
			if flushErr := tx.pipeline.flush(ctx); flushErr != nil {
				return result, flushErr
			}
		}
		return result, err
	}
}

// withoutCopy completes a dbgen.DBTX that cannot run COPY.
type withoutCopy struct{}

func (withoutCopy) CopyFrom(context.Context, pgx.Identifier, []string, pgx.CopyFromSource) (int64, error) {
	panic("a :copyfrom query cannot be queued")
}

// statementRecorder is a dbgen.DBTX that keeps a statement instead of running it.
type statementRecorder struct {
	withoutCopy

	statement queuedStatement
}

func (r *statementRecorder) record(sql string, arguments []any) error {
	r.statement = queuedStatement{sql: sql, arguments: arguments}
	return errNotSent
}

func (r *statementRecorder) Exec(_ context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	return pgconn.CommandTag{}, r.record(sql, arguments)
}

func (r *statementRecorder) Query(_ context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	return nil, r.record(sql, arguments)
}

func (r *statementRecorder) QueryRow(_ context.Context, sql string, arguments ...any) pgx.Row {
	return scanFunc(func(...any) error { return r.record(sql, arguments) })
}

// resultReader is a dbgen.DBTX that answers a statement with the next result of a round trip.
type resultReader struct {
	withoutCopy

	results pgx.BatchResults
}

func (r resultReader) Exec(context.Context, string, ...any) (pgconn.CommandTag, error) {
	return r.results.Exec()
}

func (r resultReader) Query(context.Context, string, ...any) (pgx.Rows, error) {
	return r.results.Query()
}

func (r resultReader) QueryRow(context.Context, string, ...any) pgx.Row {
	return r.results.QueryRow()
}
