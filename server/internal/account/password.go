package account

import (
	"context"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
)

// ChangePassword replaces the password and revokes the other sessions.
// Errors: ValidationFailed, RateLimited.
func (s *Service) ChangePassword(ctx context.Context, caller auth.Caller, currentPassword, newPassword string) error {
	const field = "currentPassword"
	verifiedHash, err := s.checkPassword(ctx, caller, field, currentPassword)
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

// checkPassword returns the stored hash when password is caller's, and an error on field otherwise.
func (s *Service) checkPassword(ctx context.Context, caller auth.Caller, field, password string) (string, error) {
	if err := passwordCheckLimit.CountAttempt(ctx, s.db.Queries, s.clock.Now(), caller.UserID.String()); err != nil {
		return "", err
	}
	user, err := s.GetUser(ctx, caller)
	if err != nil {
		return "", err
	}
	isMatch, err := s.hasher.VerifyPassword(ctx, password, user.PasswordHash)
	if err == nil && !isMatch {
		err = problem.NewFieldError(field, problem.FieldInvalid)
	}
	return user.PasswordHash, err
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
