// Package idempotency lets a client retry a write whose response it lost.
package idempotency

import (
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

const keyLifetime = 7 * 24 * time.Hour

// Key is a client's Idempotency-Key. An empty one makes every call a first call.
type Key string

// Call is the scope of a key: two calls are the same when all these fields are.
type Call struct {
	Caller    auth.Caller
	Key       Key
	Operation string
	// Input holds the parameters and the body. It must encode as JSON.
	Input any
}

// RunOnce calls write unless the same call has succeeded before. write receives a new id for what it
// creates, and RunOnce returns the first call's id. The key is stored by tx, so a failed call leaves
// none, and a concurrent retry waits for the outcome. No response is stored, hence no personal data.
func RunOnce(ctx context.Context, tx database.Tx, call Call, now time.Time, write func(resultID uuid.UUID) error) (uuid.UUID, error) {
	// Ids in order of time are inserted into the same page of an index.
	newID := uuid.Must(uuid.NewV7())
	if call.Key == "" {
		return newID, write(newID)
	}
	hash, err := call.hashScope()
	if err != nil {
		return uuid.Nil, err
	}
	resultID, err := tx.ClaimIdempotencyKey(ctx, dbgen.ClaimIdempotencyKeyParams{
		KeyHash: hash, ResultID: newID, ExpiresAt: now.Add(keyLifetime),
	})
	if err != nil || resultID != newID {
		return resultID, database.WrapError(err, "claim idempotency key")
	}
	return newID, write(newID)
}

// RecordSuccess stores the key of a call that tx performs, for HasSucceeded.
func RecordSuccess(ctx context.Context, tx database.Tx, call Call, now time.Time) error {
	_, err := RunOnce(ctx, tx, call, now, func(uuid.UUID) error { return nil })
	return err
}

// HasSucceeded reports whether the key of call is stored.
func HasSucceeded(ctx context.Context, queries *dbgen.Queries, call Call) (bool, error) {
	hash, err := call.hashScope()
	if err != nil || call.Key == "" {
		return false, err
	}
	isStored, err := queries.HasIdempotencyKey(ctx, hash)
	return isStored, database.WrapError(err, "find idempotency key")
}

func (c Call) hashScope() ([]byte, error) {
	scope, err := json.Marshal([]any{c.Caller.ToOwner(), c.Key, c.Operation, c.Input})
	if err != nil {
		return nil, fmt.Errorf("encode input of %s: %w", c.Operation, err)
	}
	hash := sha256.Sum256(scope)
	return hash[:], nil
}
