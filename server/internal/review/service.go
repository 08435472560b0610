package review

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/booking"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/page"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repaircase"
)

// Service implements the use cases of reviews.
type Service struct {
	db    *database.DB
	clock clock.Clock
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// CreateReview reviews caller's completed booking. Repeating the same review returns it.
// Errors: Forbidden, NotFound, InvalidTransition, ReviewExists.
func (s *Service) CreateReview(ctx context.Context, caller auth.Caller, bookingID uuid.UUID, stars int, text string) (*Review, error) {
	now := s.clock.Now()
	text = strings.TrimSpace(text)
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (*Review, error) {
		request, err := booking.LockBooking(ctx, tx, caller, bookingID, now)
		if err != nil {
			return nil, err
		}
		if request.Status != repaircase.Completed {
			return nil, repaircase.NewStatusError(request.Status, "a review")
		}
		stored, err := FindByBooking(ctx, tx, request.Booking)
		switch {
		case err != nil:
			return nil, err
		case stored != nil && stored.Stars == stars && stored.Text == text:
			return stored, nil
		case stored != nil:
			return nil, problem.Errorf(problem.ReviewExists, "booking %s has another review", bookingID)
		}
		if err := insertReview(ctx, tx, request, stars, text, now); err != nil {
			return nil, err
		}
		return FindByBooking(ctx, tx, request.Booking)
	})
}

// insertReview replaces the driver's earlier review of the repairer in its rating.
func insertReview(ctx context.Context, tx database.Tx, request repaircase.Request, stars int, text string, now time.Time) error {
	authorID, repairerID := request.Owner.UserID, request.Booking.RepairerID
	supersededStars, err := tx.SupersedeReviews(ctx, dbgen.SupersedeReviewsParams{AuthorID: authorID, RepairerID: repairerID})
	if err != nil {
		return database.WrapError(err, "supersede reviews")
	}
	err = tx.InsertReview(ctx, dbgen.InsertReviewParams{
		ID: uuid.New(), RepairerID: repairerID, BookingID: &request.Booking.ID, AuthorID: authorID, Stars: stars, Text: text, CreatedAt: now,
	})
	if err != nil {
		return database.WrapError(err, "insert review")
	}
	err = tx.AddToRating(ctx, dbgen.AddToRatingParams{
		ID: repairerID, StarCount: stars - lo.Sum(supersededStars), ReviewCount: 1 - len(supersededStars),
	})
	return database.WrapError(err, "update rating")
}

// ListReviews returns the reviews that count in an approved repairer's rating, newest first.
// Errors: NotFound, ValidationFailed.
func (s *Service) ListReviews(ctx context.Context, repairerID uuid.UUID, query page.Query) (page.Page[Review], error) {
	after, err := query.DecodeCursor(page.Highest)
	if err != nil {
		return page.Page[Review]{}, err
	}
	if _, err := s.db.GetApprovedRepairer(ctx, repairerID); err != nil {
		return page.Page[Review]{}, database.WrapLookupError(err, "repairer", repairerID)
	}
	rows, err := s.db.ListReviews(ctx, dbgen.ListReviewsParams{
		RepairerID: repairerID, CursorTime: after.Time, CursorID: after.ID, RowLimit: query.GetRowLimit(),
	})
	if err != nil {
		return page.Page[Review]{}, database.WrapError(err, "list reviews")
	}
	reviews := lo.Map(rows, func(row dbgen.ListReviewsRow, _ int) Review { return newReview(row.Review, row.AuthorName) })
	return page.New(query, reviews, func(review Review) page.Position { return page.Position{Time: review.CreatedAt, ID: review.ID} }), nil
}
