// Package account manages users, their sessions and their passwords.
package account

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/samber/lo"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/ratelimit"
)

var (
	signInLimit        = ratelimit.Limit{Name: "sign-in", MaxAttemptCount: 10, Window: 15 * time.Minute}
	passwordCheckLimit = ratelimit.Limit{Name: "password check", MaxAttemptCount: 10, Window: 15 * time.Minute}
	resetRequestLimit  = ratelimit.Limit{Name: "reset request", MaxAttemptCount: 5, Window: time.Hour}
	resetConfirmLimit  = ratelimit.Limit{Name: "reset confirmation", MaxAttemptCount: 15, Window: time.Hour}
	// resetRecipientLimit bounds the emails and the guesses that many addresses can aim at one account.
	resetRecipientLimit = ratelimit.Limit{Name: "reset email", MaxAttemptCount: 20, Window: 24 * time.Hour}
	// clientAddressLimit is only a ceiling, since a mobile carrier puts many phones behind one address.
	clientAddressLimit = ratelimit.Limit{Name: "authentication from one address", MaxAttemptCount: 1000, Window: 15 * time.Minute}
)

// Service implements the use cases of accounts. A clientAddress is the caller's network address.
type Service struct {
	db     *database.DB
	clock  clock.Clock
	hasher *PasswordHasher
}

// NewService returns a Service.
func NewService(db *database.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock, hasher: NewPasswordHasher()}
}

// ProfileUpdate changes the fields that are not nil.
type ProfileUpdate struct {
	Name     *string
	Phone    *string
	Language *string
	// AllowsTraining can be true for a driver only.
	AllowsTraining *bool
}

// GetUser returns the signed-in user.
func (s *Service) GetUser(ctx context.Context, caller auth.Caller) (dbgen.User, error) {
	user, err := s.db.GetUser(ctx, caller.UserID)
	return user, wrapCallerError(err)
}

// UpdateUser changes the signed-in user's profile. Errors: ValidationFailed.
func (s *Service) UpdateUser(ctx context.Context, caller auth.Caller, update ProfileUpdate) (dbgen.User, error) {
	var parser form.Parser
	row := dbgen.UpdateUserParams{ID: caller.UserID, Language: update.Language, AllowsTraining: update.AllowsTraining}
	if lo.FromPtr(update.AllowsTraining) && caller.Role != auth.RoleDriver {
		parser.AddError("allowsTraining", problem.FieldInvalid)
	}
	if update.Name != nil {
		row.Name = new(parser.ParseLine("name", *update.Name))
	}
	if update.Phone != nil {
		row.Phone = new(parsePhone(&parser, caller.Role, *update.Phone))
	}
	if err := parser.Err(); err != nil {
		return dbgen.User{}, err
	}
	user, err := s.db.UpdateUser(ctx, row)
	return user, wrapCallerError(err)
}

// LockUser locks the signed-in user, which serialises its writes with the deletion of its account.
// Errors: Unauthenticated.
func LockUser(ctx context.Context, tx database.Tx, caller auth.Caller) (dbgen.User, error) {
	user, err := tx.LockUser(ctx, caller.UserID)
	return user, wrapCallerError(err)
}

// wrapCallerError handles an account that was deleted after its session was checked.
func wrapCallerError(err error) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.Errorf(problem.Unauthenticated, "the account does not exist")
	}
	return database.WrapError(err, "get user")
}

func parsePhone(parser *form.Parser, role auth.Role, input string) string {
	if role == auth.RoleDriver {
		return parser.ParseMobile("phone", input)
	}
	return parser.ParsePhone("phone", input)
}

// countAttempt counts against limit for email and clientAddress together, and against the ceiling.
func (s *Service) countAttempt(ctx context.Context, limit ratelimit.Limit, email, clientAddress string, now time.Time) error {
	if err := clientAddressLimit.CountAttempt(ctx, s.db.Queries, now, clientAddress); err != nil {
		return err
	}
	return limit.CountAttempt(ctx, s.db.Queries, now, email, clientAddress)
}

// findUserByEmail returns the zero User when there is none.
func findUserByEmail(ctx context.Context, queries *dbgen.Queries, email string) (dbgen.User, error) {
	user, err := queries.GetUserByEmail(ctx, email)
	if errors.Is(err, pgx.ErrNoRows) {
		return dbgen.User{}, nil
	}
	return user, database.WrapError(err, "get user by email")
}
