// Package review stores the reviews of completed bookings and keeps each repairer's rating.
package review

import (
	"context"
	"errors"
	"regexp"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
)

// Review is a review as anyone can read it.
type Review struct {
	ID    uuid.UUID
	Stars int
	Text  string
	// AuthorName is a first name and an initial. It is empty once the account is deleted.
	AuthorName string
	CreatedAt  time.Time
}

// FindByBooking returns the review of booking, or nil. booking can be nil.
func FindByBooking(ctx context.Context, tx database.Tx, booking *dbgen.Booking) (*Review, error) {
	if booking == nil {
		return nil, nil
	}
	row, err := tx.GetBookingReview(ctx, &booking.ID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	return new(newReview(row.Review, row.AuthorName)), database.WrapError(err, "get review")
}

func newReview(row dbgen.Review, authorName *string) Review {
	return Review{ID: row.ID, Stars: row.Stars, Text: row.Text, AuthorName: abbreviateName(lo.FromPtr(authorName)), CreatedAt: row.CreatedAt}
}

// familyNameFirstPattern matches the order of French forms, "MARTIN Camille". Fewer than four capitals
// are taken for initials or a title.
var familyNameFirstPattern = regexp.MustCompile(`^(\p{Lu})[\p{Lu}'’ -]{3,} (\p{Lu}\p{Ll}\S*)`)

// abbreviateName turns "Camille Martin" and "MARTIN Camille" into "Camille M.".
func abbreviateName(name string) string {
	if groups := familyNameFirstPattern.FindStringSubmatch(name); groups != nil {
		return groups[2] + " " + groups[1] + "."
	}
	words := strings.Fields(name)
	if len(words) < 2 {
		return name
	}
	return words[0] + " " + strings.ToUpper(lo.Substring(words[len(words)-1], 0, 1)) + "."
}
