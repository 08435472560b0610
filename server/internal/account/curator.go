package account

import (
	"context"
	"unicode/utf8"

	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/form"
	"galbe.fr/server/internal/problem"
)

// The length of a password in characters. The contract applies the same bounds to the API.
const (
	MinPasswordLength = 10
	MaxPasswordLength = 128
)

// CreateCurator creates an account of the role that sign-up refuses. It has no phone number.
// Errors: ValidationFailed, EmailInUse.
func (s *Service) CreateCurator(ctx context.Context, email, name, password, language string) (dbgen.User, error) {
	var parser form.Parser
	user := dbgen.User{
		ID:        uuid.New(),
		Role:      string(auth.RoleCurator),
		Email:     parser.ParseEmail("email", email),
		Name:      parser.ParseLine("name", name),
		Language:  language,
		CreatedAt: s.clock.Now(),
	}
	if length := utf8.RuneCountInString(password); length < MinPasswordLength {
		parser.AddError("password", problem.FieldTooShort)
	} else if length > MaxPasswordLength {
		parser.AddError("password", problem.FieldTooLong)
	}
	if language != "en" && language != "fr" {
		parser.AddError("language", problem.FieldInvalid)
	}
	err := parser.Err()
	if err != nil {
		return dbgen.User{}, err
	}
	if user.PasswordHash, err = s.hasher.HashPassword(ctx, password); err != nil {
		return dbgen.User{}, err
	}
	return user, insertUser(ctx, s.db.Queries, user)
}
