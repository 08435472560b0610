// Package submission takes a request from its submission to a repairer to the end of the repair, and
// shows the resulting case to each party.
package submission

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/segmentio/encoding/json"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/pricing"
	"galbe.fr/server/internal/repaircase"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/vision"
)

// Service implements the use cases of cases. Each one fails with Forbidden for the wrong role, and
// with NotFound unless the caller is a party to the case.
type Service struct {
	db        *database.DB
	estimates *estimate.Service
	clock     clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, estimates *estimate.Service, clock clock.Clock) *Service {
	return &Service{db: db, estimates: estimates, clock: clock}
}

// Submission is one attempt with one repairer, as one party reads it.
type Submission struct {
	dbgen.Submission

	Reference string
	// Quote and Items are as they were submitted.
	Quote     estimate.Quote
	Items     []estimate.Item
	Proposals []Proposal
	// Labels are the repairer's reading of the items that it repaired.
	Labels       []Proposal
	PriceChanges []PriceChange
	AfterPhotos  []media.Photo
	// ShopActions are what the repairer can do now.
	ShopActions []Action
	// Booking is nil when there is none, or it was released.
	Booking *dbgen.Booking
	// Customer is nil without a Booking, and once the driver's account is deleted.
	Customer           *Customer
	IsThreadOpen       bool
	UnreadMessageCount int
}

// Proposal is a repairer's own reading of an item. Submissions store it as JSON.
type Proposal struct {
	ItemID uuid.UUID      `json:"itemId"`
	Damage pricing.Damage `json:"damage"`
}

// Customer is the driver's contact data.
type Customer struct {
	Email string
	Name  string
	Phone string
}

// LoadSubmissions returns the submissions ids, in that order, with the unread counts of reader.
// It runs five queries, whatever their number.
func LoadSubmissions(ctx context.Context, queries *dbgen.Queries, ids []uuid.UUID, reader repaircase.Actor, now time.Time) ([]Submission, error) {
	rows, err := queries.ListSubmissionDetails(ctx, dbgen.ListSubmissionDetailsParams{Ids: ids, Reader: string(reader)})
	if err != nil {
		return nil, database.WrapError(err, "list submissions")
	}
	photoRows, err := queries.ListSubmissionPhotos(ctx, ids)
	if err != nil {
		return nil, database.WrapError(err, "list submission photos")
	}
	bookings, err := queries.ListCurrentBookings(ctx, ids)
	if err != nil {
		return nil, database.WrapError(err, "list bookings")
	}
	changesBySubmissionID, afterPhotosBySubmissionID, err := loadRepairRecords(ctx, queries, ids)
	if err != nil {
		return nil, err
	}
	type itemKey struct{ submissionID, itemID uuid.UUID }
	photosByItem := lo.GroupByMap(photoRows, func(row dbgen.SubmissionPhoto) (itemKey, media.Photo) {
		return itemKey{row.SubmissionID, row.ItemID}, newSubmittedPhoto(row)
	})
	bookingsBySubmissionID := lo.KeyBy(lo.ToSlicePtr(bookings), func(booking *dbgen.Booking) uuid.UUID { return booking.SubmissionID })

	submissions := make([]Submission, len(rows))
	for index, row := range rows {
		submission, err := newSubmission(row, bookingsBySubmissionID[row.Submission.ID], changesBySubmissionID[row.Submission.ID], now)
		if err != nil {
			return nil, fmt.Errorf("decode submission %s: %w", row.Submission.ID, err)
		}
		for itemIndex, item := range submission.Items {
			submission.Items[itemIndex].Photos = photosByItem[itemKey{submission.ID, item.ID}]
		}
		submission.AfterPhotos = afterPhotosBySubmissionID[submission.ID]
		submissions[index] = submission
	}
	return submissions, nil
}

// newSubmittedPhoto returns a photo whose Prediction has only the Region.
func newSubmittedPhoto(row dbgen.SubmissionPhoto) media.Photo {
	return media.NewPhoto(dbgen.Media{
		Key: row.MediaKey, Width: row.Width, Height: row.Height, Prediction: &vision.Prediction{Region: row.Region}, QualityIssues: row.QualityIssues,
	})
}

func newSubmission(row dbgen.ListSubmissionDetailsRow, booking *dbgen.Booking, changes []PriceChange, now time.Time) (Submission, error) {
	stored := row.Submission
	state := repaircase.NewSubmissionState(stored, booking, row.IsRepairerApproved, lo.SomeBy(changes, PriceChange.isPending))
	submission := Submission{
		Submission:         stored,
		Reference:          repaircase.FormatReference(row.RequestNumber),
		Quote:              estimate.Quote{ID: stored.QuoteID, Repairer: repairer.NewFromProfile(row.RepairerProfile), DistanceKm: stored.DistanceKm},
		PriceChanges:       changes,
		ShopActions:        listAllowedActions(state, repairerActions, now),
		Booking:            booking,
		IsThreadOpen:       repaircase.IsThreadOpen(stored, now),
		UnreadMessageCount: int(row.UnreadMessageCount),
	}
	if booking != nil && row.DriverName != nil {
		submission.Customer = &Customer{Name: *row.DriverName, Phone: *row.DriverPhone, Email: *row.DriverEmail}
	}
	err := errors.Join(
		json.Unmarshal(stored.PriceSnapshot, &submission.Quote.Price),
		json.Unmarshal(stored.ItemsSnapshot, &submission.Items),
		json.Unmarshal(stored.DeclineProposals, &submission.Proposals),
		json.Unmarshal(stored.RepairerLabels, &submission.Labels),
	)
	return submission, err
}
