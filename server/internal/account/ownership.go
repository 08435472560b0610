package account

import (
	"context"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/repaircase"
)

// AttachRequests moves what caller's device owns to its account. Errors: Forbidden.
func (s *Service) AttachRequests(ctx context.Context, caller auth.Caller) error {
	if err := caller.RequireRole(auth.RoleDriver); err != nil {
		return err
	}
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		if _, err := LockUser(ctx, tx, caller); err != nil {
			return err
		}
		return repaircase.AttachRequests(ctx, tx, caller, s.clock.Now())
	})
}

// EraseDevice erases what caller's device owns, and nothing of its account.
func (s *Service) EraseDevice(ctx context.Context, caller auth.Caller) error {
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		return repaircase.EraseDriverData(ctx, tx, auth.Owner{DeviceHash: caller.DeviceHash}, s.clock.Now())
	})
}

// DeleteAccount cancels caller's open cases, erases its data and deletes the user, with its sessions,
// vehicles and unsent emails. Errors: ValidationFailed, RateLimited.
func (s *Service) DeleteAccount(ctx context.Context, caller auth.Caller, password string) error {
	if _, err := s.checkPassword(ctx, caller, "password", password); err != nil {
		return err
	}
	now := s.clock.Now()
	return s.db.RunTransaction(ctx, func(tx database.Tx) error {
		if _, err := tx.LockUserForDeletion(ctx, caller.UserID); err != nil {
			return wrapCallerError(err)
		}
		if caller.RepairerID != uuid.Nil {
			if err := repaircase.EraseRepairerData(ctx, tx, caller.RepairerID, now); err != nil {
				return err
			}
		}
		if err := repaircase.EraseDriverData(ctx, tx, caller.ToOwner(), now); err != nil {
			return err
		}
		return database.WrapError(tx.DeleteUser(ctx, caller.UserID), "delete user")
	})
}
