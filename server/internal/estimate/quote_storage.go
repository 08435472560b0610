package estimate

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/schedule"
)

// publishQuotes stores the quotes that a driver is about to see, ranked from firstRank on, and sets
// their NextSlotStart. It takes one round trip, whatever their number.
func publishQuotes(ctx context.Context, tx database.Tx, request Request, quotes []Quote, firstRank int, now time.Time) error {
	rows := dbgen.UpsertQuotesParams{RequestID: request.ID, ItemsRevision: request.ItemsRevision, CreatedAt: now}
	for index, quote := range quotes {
		price, err := json.Marshal(quote.Price)
		if err != nil {
			return fmt.Errorf("encode quote price: %w", err)
		}
		rows.Ids = append(rows.Ids, quote.ID)
		rows.RepairerIds = append(rows.RepairerIds, quote.Repairer.ID)
		rows.DistancesKm = append(rows.DistancesKm, quote.DistanceKm)
		rows.Ranks = append(rows.Ranks, firstRank+index)
		rows.TotalsCents = append(rows.TotalsCents, quote.Price.TotalCents)
		rows.Prices = append(rows.Prices, price)
	}
	database.QueueExec(ctx, tx, (*dbgen.Queries).UpsertQuotes, rows)
	starts, err := schedule.ListNextSlotStarts(ctx, tx.Queries, rows.RepairerIds, now)
	if err != nil {
		return err
	}
	for index := range quotes {
		quotes[index].NextSlotStart = starts[index]
	}
	return nil
}
