package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/problem"
)

const (
	resetCodeLifetime        = 30 * time.Minute
	resetCodeMaxAttemptCount = 5
	resetCodeCount           = 1_000_000
)

var errResetCodeInvalid = problem.Errorf(problem.ResetCodeInvalid, "the reset code is wrong, used or expired")

// RequestPasswordReset emails a code, which replaces any earlier one. It succeeds for an unknown
// email too. Errors: ValidationFailed, RateLimited.
func (s *Service) RequestPasswordReset(ctx context.Context, email, clientAddress string) error {
	now := s.clock.Now()
	var parser form.Parser
	email = parser.ParseEmail("email", email)
	if err := parser.Err(); err != nil {
		return err
	}
	if err := s.countAttempt(ctx, resetRequestLimit, email, clientAddress, now); err != nil {
		return err
	}
	if err := resetRecipientLimit.CountAttempt(ctx, s.db.Queries, now, email); err != nil {
		return err
	}
	// Six digits are too few for a fast hash. Hashing first also gives unknown emails the same delay.
	code := fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(resetCodeCount))))
	codeHash, err := s.hasher.HashPassword(ctx, code)
	if err != nil {
		return err
	}
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		user, err := findUserByEmail(ctx, tx.Queries, email)
		if err != nil || user.ID == uuid.Nil {
			return err
		}
		err = tx.UpsertPasswordReset(ctx, dbgen.UpsertPasswordResetParams{UserID: user.ID, CodeHash: codeHash, ExpiresAt: now.Add(resetCodeLifetime)})
		if err != nil {
			return database.WrapError(err, "upsert password reset")
		}
		return mail.QueueEmail(ctx, tx, mail.Email{
			Kind: mail.KindPasswordReset, Recipient: mail.NewRecipient(user), Facts: mail.Facts{ResetCode: code}, Lifetime: resetCodeLifetime,
		}, now)
	})
}

// ConfirmPasswordReset sets a new password, revokes every session and opens a new one.
// Errors: ResetCodeInvalid, RateLimited.
func (s *Service) ConfirmPasswordReset(ctx context.Context, key idempotency.Key, email, code, password, clientAddress string) (Session, error) {
	email, code = form.NormaliseEmail(email), form.RemoveSeparators(code)
	call := sessionCall{idempotency.Call{Key: key, Operation: "confirmPasswordReset", Input: []string{email, code}}, email, password, clientAddress}
	session, err := s.resetPassword(ctx, call, code)
	if problem.HasCode(err, problem.ResetCodeInvalid) {
		return s.signInIfRepeated(ctx, call, err)
	}
	return session, err
}

func (s *Service) resetPassword(ctx context.Context, call sessionCall, code string) (Session, error) {
	now := s.clock.Now()
	if err := s.countAttempt(ctx, resetConfirmLimit, call.email, call.clientAddress, now); err != nil {
		return Session{}, err
	}
	reset, err := s.checkResetCode(ctx, call.email, code, now)
	if err != nil {
		return Session{}, err
	}
	passwordHash, err := s.hasher.HashPassword(ctx, call.password)
	if err != nil {
		return Session{}, err
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Session, error) {
		user, err := tx.LockUser(ctx, reset.UserID)
		if err != nil {
			return Session{}, wrapCallerError(err)
		}
		rowCount, err := tx.ConsumePasswordReset(ctx, dbgen.ConsumePasswordResetParams(reset))
		if err != nil {
			return Session{}, database.WrapError(err, "consume password reset")
		}
		if rowCount == 0 {
			return Session{}, errResetCodeInvalid
		}
		if err := setPassword(ctx, tx, user.ID, passwordHash, nil); err != nil {
			return Session{}, err
		}
		if err := signInLimit.ClearAttempts(ctx, tx.Queries, call.email, call.clientAddress); err != nil {
			return Session{}, err
		}
		if err := idempotency.RecordSuccess(ctx, tx, call.Call, now); err != nil {
			return Session{}, err
		}
		return createSession(ctx, tx, user, now)
	})
}

// checkResetCode commits the attempt before verifying it, so concurrent guesses all count.
func (s *Service) checkResetCode(ctx context.Context, email, code string, now time.Time) (dbgen.CountPasswordResetAttemptRow, error) {
	reset, err := s.db.CountPasswordResetAttempt(ctx, dbgen.CountPasswordResetAttemptParams{
		Email: email, Now: now, MaxAttemptCount: resetCodeMaxAttemptCount,
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return reset, database.WrapError(err, "count reset attempt")
	}
	isMatch, err := s.hasher.VerifyPassword(ctx, code, reset.CodeHash)
	if err == nil && !isMatch {
		err = errResetCodeInvalid
	}
	return reset, err
}
