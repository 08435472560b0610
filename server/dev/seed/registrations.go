package seed

import (
	"context"
	"fmt"
	"time"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	registration "galbe.fr/server/internal/shop"
)

// formatSIRET returns a made-up SIRET with valid checksums.
func formatSIRET(shopIndex int) string {
	siren := form.AppendLuhnDigit(fmt.Sprintf("000417%02d", shopIndex))
	return form.AppendLuhnDigit(siren + "0001")
}

// getRegistrationTime precedes all the reviews and cases of an approved shop.
func (s shop) getRegistrationTime(now time.Time) time.Time {
	if s.status != "" {
		return now.Add(-day)
	}
	return now.AddDate(-3, 0, 0)
}

func insertApproval(ctx context.Context, tx database.Tx, shop shop, now time.Time) error {
	if shop.status != "" {
		return nil
	}
	return tx.InsertDecision(ctx, dbgen.InsertDecisionParams{
		RepairerID: deriveID(shop.name), Kind: string(registration.Approve),
		CuratorID: new(deriveUserID(curatorLogin)), DecidedAt: shop.getRegistrationTime(now),
	})
}
