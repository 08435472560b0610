package account

import (
	"context"
	"fmt"
	"runtime"
	"time"

	"github.com/matthewhartstonge/argon2"
	"golang.org/x/sync/semaphore"
	"golang.org/x/text/unicode/norm"

	"galbe.fr/server/internal/problem"
)

const hashQueueTimeout = 5 * time.Second

// hashConfig is OWASP's recommendation for Argon2id: 19 MiB, two passes, one lane.
var hashConfig = argon2.Config{
	Mode: argon2.ModeArgon2id, Version: argon2.Version13,
	MemoryCost: 19 * 1024, TimeCost: 2, Parallelism: 1, HashLength: 32, SaltLength: 16,
}

// PasswordHasher computes at most one hash per processor at a time, which bounds its memory. Call it
// outside transactions, since it can queue.
type PasswordHasher struct {
	semaphore *semaphore.Weighted
}

// NewPasswordHasher returns a PasswordHasher.
func NewPasswordHasher() *PasswordHasher {
	return &PasswordHasher{semaphore: semaphore.NewWeighted(int64(runtime.GOMAXPROCS(0)))}
}

// HashPassword returns a salted hash in the PHC string format. Errors: ServerBusy.
func (h *PasswordHasher) HashPassword(ctx context.Context, password string) (string, error) {
	if err := h.acquire(ctx); err != nil {
		return "", err
	}
	defer h.semaphore.Release(1)
	hash, err := hashConfig.HashEncoded(normalisePassword(password))
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

// VerifyPassword reports whether password matches hash. An empty hash matches nothing and takes as
// long, so the response time does not reveal that an account is missing. Errors: ServerBusy.
func (h *PasswordHasher) VerifyPassword(ctx context.Context, password, hash string) (bool, error) {
	if hash == "" {
		_, err := h.HashPassword(ctx, password)
		return false, err
	}
	if err := h.acquire(ctx); err != nil {
		return false, err
	}
	defer h.semaphore.Release(1)
	isMatch, err := argon2.VerifyEncoded(normalisePassword(password), []byte(hash))
	if err != nil {
		return false, fmt.Errorf("verify password: %w", err)
	}
	return isMatch, nil
}

func (h *PasswordHasher) acquire(ctx context.Context) error {
	queueCtx, cancel := context.WithTimeout(ctx, hashQueueTimeout)
	defer cancel()
	err := h.semaphore.Acquire(queueCtx, 1)
	if err != nil && ctx.Err() == nil {
		return problem.Errorf(problem.ServerBusy, "no password hashing capacity within %s", hashQueueTimeout)
	}
	return err
}

// normalisePassword makes an accented letter the same on every keyboard.
func normalisePassword(password string) []byte {
	return []byte(norm.NFKC.String(password))
}
