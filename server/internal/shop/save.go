package shop

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
)

// SaveShop registers caller's shop as pending, or replaces its profile. A rejected shop becomes
// pending again. Errors: ValidationFailed, MediaNotFound.
func (s *Service) SaveShop(ctx context.Context, caller auth.Caller, input Input) (Shop, error) {
	if err := caller.RequireRole(auth.RoleRepairer); err != nil {
		return Shop{}, err
	}
	row, err := input.parse(s.postcodes)
	if err != nil {
		return Shop{}, err
	}
	now := s.clock.Now()
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Shop, error) {
		stored, err := lockOwnShop(ctx, tx, caller)
		if err != nil {
			return Shop{}, err
		}
		if err := checkIdentityChange(stored, row); err != nil {
			return Shop{}, err
		}
		row.ID, row.OwnerID, row.Status, row.CreatedAt = stored.ID, &caller.UserID, stored.Status, now
		if err := tx.UpsertRepairer(ctx, row); err != nil {
			return Shop{}, WrapIdentityError(err, "upsert repairer")
		}
		if err := replacePhotos(ctx, tx, caller, row.ID, input.PhotoKeys); err != nil {
			return Shop{}, err
		}
		if repairer.Status(stored.Status) == repairer.StatusRejected {
			if err := RecordDecision(ctx, tx, stored, Decision{Kind: Resubmit}, now); err != nil {
				return Shop{}, err
			}
		}
		return LoadShop(ctx, tx.Queries, row.ID)
	})
}

// lockOwnShop returns caller's shop, or the id and status of a new one. The lock on the user makes
// concurrent first calls register one shop.
func lockOwnShop(ctx context.Context, tx database.Tx, caller auth.Caller) (dbgen.Repairer, error) {
	if _, err := account.LockUser(ctx, tx, caller); err != nil {
		return dbgen.Repairer{}, err
	}
	stored, err := tx.LockOwnedRepairer(ctx, &caller.UserID)
	if errors.Is(err, pgx.ErrNoRows) {
		return dbgen.Repairer{ID: uuid.New(), Status: string(repairer.StatusPending)}, nil
	}
	return stored, database.WrapError(err, "lock repairer")
}

func checkIdentityChange(stored dbgen.Repairer, row dbgen.UpsertRepairerParams) error {
	if status := repairer.Status(stored.Status); status == repairer.StatusPending || status == repairer.StatusRejected {
		return nil
	}
	var parser form.Parser
	if row.BusinessName != stored.BusinessName {
		parser.AddError("businessName", problem.FieldLocked)
	}
	if row.RegNumber != stored.RegNumber {
		parser.AddError("regNumber", problem.FieldLocked)
	}
	return parser.Err()
}

// replacePhotos deletes the photos that the shop no longer shows.
func replacePhotos(ctx context.Context, tx database.Tx, caller auth.Caller, repairerID uuid.UUID, keys []uuid.UUID) error {
	if err := media.RequireAttachablePhotos(ctx, tx, caller, media.PurposeRepairer, "photoKeys", keys); err != nil {
		return err
	}
	formerKeys, err := tx.DetachRepairerPhotos(ctx, repairerID)
	if err != nil {
		return database.WrapError(err, "detach repairer photos")
	}
	for index, key := range keys {
		if err := tx.InsertRepairerPhoto(ctx, dbgen.InsertRepairerPhotoParams{RepairerID: repairerID, Position: index, MediaKey: key}); err != nil {
			return database.WrapError(err, "insert repairer photo")
		}
	}
	return media.DeleteUnattachedPhotos(ctx, tx, formerKeys)
}
