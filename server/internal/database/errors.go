package database

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"galbe.fr/server/internal/problem"
)

// WrapError names the operation that failed. It returns nil when err is nil.
func WrapError(err error, operation string) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%s: %w", operation, err)
}

// WrapLookupError is WrapError for a query by id. A missing row becomes NotFound.
func WrapLookupError(err error, resource string, id uuid.UUID) error {
	if errors.Is(err, pgx.ErrNoRows) {
		return problem.NewNotFoundError(resource, id)
	}
	return WrapError(err, "get "+resource)
}

// IsConstraintViolation reports whether err was raised by the constraint or unique index constraintName.
func IsConstraintViolation(err error, constraintName string) bool {
	failure, found := errors.AsType[*pgconn.PgError](err)
	return found && failure.ConstraintName == constraintName
}
