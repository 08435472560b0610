package database

import (
	"context"

	"galbe.fr/server/internal/auth"
)

// RunShopTransaction is RunTransactionWithResult that first locks caller's shop.
// Errors: Forbidden, ShopRequired.
func RunShopTransaction[Result any](ctx context.Context, db *DB, caller auth.Caller, run func(Tx) (Result, error)) (Result, error) {
	var empty Result
	if err := caller.RequireShop(); err != nil {
		return empty, err
	}
	return RunTransactionWithResult(ctx, db, func(tx Tx) (Result, error) {
		if err := tx.LockRepairer(ctx, caller.RepairerID); err != nil {
			return empty, WrapError(err, "lock repairer")
		}
		return run(tx)
	})
}
