package database

import (
	"cmp"
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// pipeline is a transaction that sends its queued statements in the same round trip as the next
// statement that is not queued. PostgreSQL runs them all in order, as if each had been sent alone.
type pipeline struct {
	pgx.Tx

	queued []queuedStatement
}

type queuedStatement struct {
	sql       string
	arguments []any
	// readResult consumes the statement's result. Its error ends the round trip.
	readResult func(pgx.BatchResults) error
}

// send starts a round trip with the queued statements and then those of last. The caller reads the
// results of last, and closes them.
func (p *pipeline) send(ctx context.Context, last ...queuedStatement) (pgx.BatchResults, error) {
	queued := p.queued
	p.queued = nil
	var batch pgx.Batch
	for _, statement := range append(queued, last...) {
		batch.Queue(statement.sql, statement.arguments...)
	}
	results := p.SendBatch(ctx, &batch)
	for _, statement := range queued {
		if err := statement.readResult(results); err != nil {
			_ = results.Close() // It repeats err.
			return nil, err
		}
	}
	return results, nil
}

// flush sends the queued statements, if there are any.
func (p *pipeline) flush(ctx context.Context) error {
	if len(p.queued) == 0 {
		return nil
	}
	results, err := p.send(ctx)
	if err != nil {
		return err
	}
	return results.Close()
}

func (p *pipeline) Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error) {
	if len(p.queued) == 0 {
		return p.Tx.Exec(ctx, sql, arguments...)
	}
	results, err := p.send(ctx, queuedStatement{sql: sql, arguments: arguments})
	if err != nil {
		return pgconn.CommandTag{}, err
	}
	tag, err := results.Exec()
	return tag, cmp.Or(err, results.Close())
}

func (p *pipeline) Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error) {
	if len(p.queued) == 0 {
		return p.Tx.Query(ctx, sql, arguments...)
	}
	results, err := p.send(ctx, queuedStatement{sql: sql, arguments: arguments})
	if err != nil {
		return nil, err
	}
	rows, err := results.Query()
	if err != nil {
		_ = results.Close() // It repeats err.
		return nil, err
	}
	return lastRows{Rows: rows, results: results}, nil
}

func (p *pipeline) QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row {
	if len(p.queued) == 0 {
		return p.Tx.QueryRow(ctx, sql, arguments...)
	}
	results, err := p.send(ctx, queuedStatement{sql: sql, arguments: arguments})
	return scanFunc(func(destinations ...any) error {
		if err != nil {
			return err
		}
		scanErr := results.QueryRow().Scan(destinations...)
		return cmp.Or(results.Close(), scanErr)
	})
}

func (p *pipeline) CopyFrom(ctx context.Context, table pgx.Identifier, columns []string, source pgx.CopyFromSource) (int64, error) {
	if err := p.flush(ctx); err != nil {
		return 0, err
	}
	return p.Tx.CopyFrom(ctx, table, columns, source)
}

// lastRows are the last result of a round trip, which closing them ends.
type lastRows struct {
	pgx.Rows

	results pgx.BatchResults
}

func (r lastRows) Close() {
	r.Rows.Close()
	_ = r.results.Close() // Its error breaks the connection, so the next statement or the commit fails.
}

// scanFunc is a pgx.Row.
type scanFunc func(destinations ...any) error

func (f scanFunc) Scan(destinations ...any) error { return f(destinations...) }
