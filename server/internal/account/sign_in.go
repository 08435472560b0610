package account

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/idempotency"
	"galbe.fr/server/internal/problem"
)

// Registration is a sign-up form as it was typed.
type Registration struct {
	Role     auth.Role
	Email    string
	Password string
	Name     string
	Phone    string
	Language string
}

var errInvalidCredentials = problem.Errorf(problem.InvalidCredentials, "no account has this email and password")

// SignUp creates an account and its first session. Errors: ValidationFailed, EmailInUse, RateLimited.
func (s *Service) SignUp(ctx context.Context, key idempotency.Key, registration Registration, clientAddress string) (Session, error) {
	now := s.clock.Now()
	var parser form.Parser
	user := dbgen.User{
		ID:        uuid.New(),
		Role:      string(registration.Role),
		Email:     parser.ParseEmail("email", registration.Email),
		Name:      parser.ParseLine("name", registration.Name),
		Phone:     parsePhone(&parser, registration.Role, registration.Phone),
		Language:  registration.Language,
		CreatedAt: now,
	}
	err := parser.Err()
	if err != nil {
		return Session{}, err
	}
	if err := clientAddressLimit.CountAttempt(ctx, s.db.Queries, now, clientAddress); err != nil {
		return Session{}, err
	}
	if user.PasswordHash, err = s.hasher.HashPassword(ctx, registration.Password); err != nil {
		return Session{}, err
	}
	call := idempotency.Call{Key: key, Operation: "signUp", Input: user.Email}
	session, err := database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Session, error) {
		if err := insertUser(ctx, tx.Queries, user); err != nil {
			return Session{}, err
		}
		if err := idempotency.RecordSuccess(ctx, tx, call, now); err != nil {
			return Session{}, err
		}
		return createSession(ctx, tx, user, now)
	})
	if problem.HasCode(err, problem.EmailInUse) {
		return s.signInIfRepeated(ctx, sessionCall{call, user.Email, registration.Password, clientAddress}, err)
	}
	return session, err
}

// insertUser stores a new account. Errors: EmailInUse.
func insertUser(ctx context.Context, queries *dbgen.Queries, user dbgen.User) error {
	rowCount, err := queries.InsertUserIfAbsent(ctx, dbgen.InsertUserIfAbsentParams{
		ID: user.ID, Role: user.Role, Email: user.Email, PasswordHash: user.PasswordHash,
		Name: user.Name, Phone: user.Phone, Language: user.Language, CreatedAt: user.CreatedAt,
	})
	if err == nil && rowCount == 0 {
		fields := []problem.FieldError{{Field: "email", Code: problem.FieldDuplicate}}
		return &problem.Error{Code: problem.EmailInUse, Detail: "an account has this email", Fields: fields}
	}
	return database.WrapError(err, "insert user")
}

// SignIn opens a session. Errors: InvalidCredentials, RateLimited.
func (s *Service) SignIn(ctx context.Context, email, password, clientAddress string) (Session, error) {
	now := s.clock.Now()
	email = form.NormaliseEmail(email)
	if err := s.countAttempt(ctx, signInLimit, email, clientAddress, now); err != nil {
		return Session{}, err
	}
	user, err := findUserByEmail(ctx, s.db.Queries, email)
	if err != nil {
		return Session{}, err
	}
	isMatch, err := s.hasher.VerifyPassword(ctx, password, user.PasswordHash)
	if err != nil {
		return Session{}, err
	}
	if !isMatch {
		return Session{}, errInvalidCredentials
	}
	return database.RunTransactionWithResult(ctx, s.db, func(tx database.Tx) (Session, error) {
		// A password reset during the verification must not leave a session of the old password.
		current, err := tx.LockUser(ctx, user.ID)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return Session{}, database.WrapError(err, "lock user")
		}
		if current.PasswordHash != user.PasswordHash {
			return Session{}, errInvalidCredentials
		}
		if err := signInLimit.ClearAttempts(ctx, tx.Queries, email, clientAddress); err != nil {
			return Session{}, err
		}
		return createSession(ctx, tx, current, now)
	})
}
