// Package offer manages the promotional offers of repairers.
package offer

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/pricing"
)

// Offer is a discount that a repairer grants between two inclusive dates. Quotes store it as JSON.
type Offer struct {
	ID       uuid.UUID        `json:"id"`
	Title    string           `json:"title"`
	Body     string           `json:"body"`
	Discount pricing.Discount `json:"discount"`
	StartsOn time.Time        `json:"startsOn"`
	EndsOn   time.Time        `json:"endsOn"`
}

// NewOffer converts a row.
func NewOffer(row dbgen.Offer) Offer {
	return Offer{
		ID:       row.ID,
		Title:    row.Title,
		Body:     row.Body,
		Discount: pricing.Discount{Kind: pricing.DiscountKind(row.Kind), Value: row.Value},
		StartsOn: row.StartsOn,
		EndsOn:   row.EndsOn,
	}
}

// ListCurrent returns, by repairer id and newest first, the offers that apply on the day of now.
func ListCurrent(ctx context.Context, queries *dbgen.Queries, repairerIDs []uuid.UUID, now time.Time) (map[uuid.UUID][]Offer, error) {
	rows, err := queries.ListCurrentOffers(ctx, dbgen.ListCurrentOffersParams{RepairerIds: repairerIDs, Today: clock.ToDate(now)})
	if err != nil {
		return nil, fmt.Errorf("list current offers: %w", err)
	}
	offersByRepairerID := make(map[uuid.UUID][]Offer)
	for _, row := range rows {
		offersByRepairerID[row.RepairerID] = append(offersByRepairerID[row.RepairerID], NewOffer(row))
	}
	return offersByRepairerID, nil
}
