// Package ratelimit counts attempts in PostgreSQL, so that replicas share each limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
)

// Limit allows MaxAttemptCount attempts per subject in a Window that starts at the first attempt.
type Limit struct {
	Name            string
	MaxAttemptCount int
	Window          time.Duration
}

// CountAttempt records an attempt by the subject that subjectParts identify together. An attempt
// counted in a transaction is forgotten when it rolls back. Errors: RateLimited.
func (l Limit) CountAttempt(ctx context.Context, queries *dbgen.Queries, now time.Time, subjectParts ...string) error {
	counter, err := queries.CountAttempt(ctx, dbgen.CountAttemptParams{
		KeyHash: l.hashKey(subjectParts), Now: now, ExpiresAt: now.Add(l.Window),
	})
	if err != nil || counter.AttemptCount <= l.MaxAttemptCount {
		return database.WrapError(err, "count attempt")
	}
	return &problem.Error{
		Code:       problem.RateLimited,
		Detail:     fmt.Sprintf("%s exceeds maximum %d attempts in %s", l.Name, l.MaxAttemptCount, l.Window),
		RetryAfter: counter.ExpiresAt.Sub(now),
	}
}

// ClearAttempts forgets the attempts of a subject.
func (l Limit) ClearAttempts(ctx context.Context, queries *dbgen.Queries, subjectParts ...string) error {
	return database.WrapError(queries.DeleteAttemptCounter(ctx, l.hashKey(subjectParts)), "delete attempt counter")
}

func (l Limit) hashKey(subjectParts []string) []byte {
	hash := sha256.Sum256(fmt.Appendf(nil, "%q%q", l.Name, subjectParts))
	return hash[:]
}
