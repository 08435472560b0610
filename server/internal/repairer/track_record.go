package repairer

import (
	"context"
	"math"
	"time"

	"github.com/google/uuid"

	"galbe.fr/server/internal/database"
)

// minimumSampleCount keeps a figure hidden while one or two jobs would decide it.
const minimumSampleCount = 5

// TrackRecord holds what a repairer's past submissions show. A figure is nil below minimumSampleCount.
type TrackRecord struct {
	// MedianReplyMinutes is rounded up, and is at least 1.
	MedianReplyMinutes *int
	// PriceAdherenceRate is the share of jobs whose final total was at most the quote. A job that the
	// repairer cancelled after drop-off counts as a miss.
	PriceAdherenceRate *float64
}

func loadTrackRecord(ctx context.Context, tx database.Tx, repairerID uuid.UUID) (record TrackRecord, err error) {
	row, err := tx.GetTrackRecord(ctx, repairerID)
	if row.ReplyCount >= minimumSampleCount {
		record.MedianReplyMinutes = new(max(1, int(math.Ceil(row.MedianReplySeconds/time.Minute.Seconds()))))
	}
	if row.CompletedCount >= minimumSampleCount {
		record.PriceAdherenceRate = new(float64(row.WithinEstimateCount) / float64(row.CompletedCount+row.CancelledRepairCount))
	}
	return record, database.WrapError(err, "get track record")
}
