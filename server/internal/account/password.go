package account

import (
	"context"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
)

// ChangePassword replaces the password and revokes the other sessions. Repeating it succeeds.
// Errors: ValidationFailed, RateLimited.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Caller, currentPassword, newPassword string) error {
	const field = "currentPassword"
	// After a call whose response was lost, newPassword is the current one.
	verifiedHash, err := s.checkPassword(ctx, caller, field, currentPassword, newPassword)
	if err != nil {
		return err
	}
	newHash, err := s.hasher.HashPassword(ctx, newPassword)
	if err != nil {
		return err
	}
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		user, err := LockUser(ctx, tx, caller)
		if err != nil {
			return err
		}
		if user.PasswordHash != verifiedHash {
			return problem.NewFieldError(field, problem.FieldInvalid)
		}
		return setPassword(ctx, tx, caller.UserID, newHash, caller.SessionHash)
	})
}

// checkPassword returns the stored hash when one of candidates is caller's password, and an error on field otherwise.
func (s *Service) checkPassword(ctx context.Context, caller auth.Caller, field string, candidates ...string) (string, error) {
	if err := passwordCheckLimit.CountAttempt(ctx, s.db.Queries, s.clock.Now(), caller.UserID.String()); err != nil {
		return "", err
	}
	user, err := s.GetUser(ctx, caller)
	if err != nil {
		return "", err
	}
	for _, candidate := range candidates {
		if isMatch, err := s.hasher.VerifyPassword(ctx, candidate, user.PasswordHash); err != nil || isMatch {
			return user.PasswordHash, err
		}
	}
	return "", problem.NewFieldError(field, problem.FieldInvalid)
}

// setPassword also revokes any reset code, and every session but keptSessionHash, which can be nil.
func setPassword(ctx context.Context, tx database.Tx, userID uuid.UUID, passwordHash string, keptSessionHash []byte) error {
	if err := tx.SetUserPassword(ctx, dbgen.SetUserPasswordParams{ID: userID, PasswordHash: passwordHash}); err != nil {
		return database.WrapError(err, "set password")
	}
	if err := tx.DeletePasswordReset(ctx, userID); err != nil {
		return database.WrapError(err, "delete password reset")
	}
	err := tx.DeleteOtherSessions(ctx, dbgen.DeleteOtherSessionsParams{UserID: userID, KeptTokenHash: keptSessionHash})
	return database.WrapError(err, "delete sessions")
}
