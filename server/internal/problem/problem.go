// Package problem defines the errors that a client can act on. Any other error is internal.
package problem

import (
	"errors"
	"fmt"
	"time"
)

// Code is a value of the contract's ProblemCode. Package httpapi maps each one to a status.
type Code string

// The problem codes.
const (
	AdjustmentOutOfRange    Code = "adjustment_out_of_range"
	BodyTooLarge            Code = "body_too_large"
	CancellationTooLate     Code = "cancellation_too_late"
	EmailInUse              Code = "email_in_use"
	FinalTotalTooHigh       Code = "final_total_too_high"
	Forbidden               Code = "forbidden"
	ForecastUnavailable     Code = "forecast_unavailable"
	Internal                Code = "internal"
	InvalidCredentials      Code = "invalid_credentials" //nolint:gosec // A code, not a secret.
	InvalidTransition       Code = "invalid_transition"
	LocationOutsideCoverage Code = "location_outside_coverage"
	LocationRequired        Code = "location_required"
	MediaNotFound           Code = "media_not_found"
	MediaTooLarge           Code = "media_too_large"
	MediaUnsupported        Code = "media_unsupported"
	MethodNotAllowed        Code = "method_not_allowed"
	NotAVehicle             Code = "not_a_vehicle"
	NotFound                Code = "not_found"
	PostcodeInvalid         Code = "postcode_invalid"
	PostcodeOverseas        Code = "postcode_overseas"
	PostcodeUnknown         Code = "postcode_unknown"
	PriceChangePending      Code = "price_change_pending"
	QuoteChanged            Code = "quote_changed"
	RateLimited             Code = "rate_limited"
	RepairerUnavailable     Code = "repairer_unavailable"
	ResetCodeInvalid        Code = "reset_code_invalid"
	ReviewExists            Code = "review_exists"
	ServerBusy              Code = "server_busy"
	ShopRequired            Code = "shop_required"
	SlotTaken               Code = "slot_taken"
	SlotUnavailable         Code = "slot_unavailable"
	StorageFull             Code = "storage_full"
	ThreadClosed            Code = "thread_closed"
	Unauthenticated         Code = "unauthenticated"
	ValidationFailed        Code = "validation_failed"
	VersionConflict         Code = "version_conflict"
)

// FieldCode is a value of the contract's FieldErrorCode.
type FieldCode string

// The field error codes.
const (
	FieldRequired   FieldCode = "required"
	FieldInvalid    FieldCode = "invalid"
	FieldTooShort   FieldCode = "too_short"
	FieldTooLong    FieldCode = "too_long"
	FieldOutOfRange FieldCode = "out_of_range"
	FieldDuplicate  FieldCode = "duplicate"
	FieldNotFound   FieldCode = "not_found"
	FieldOverlap    FieldCode = "overlap"
	FieldLocked     FieldCode = "locked"
)

// FieldError locates a problem in the input.
type FieldError struct {
	// Field is a parameter name or a dotted path, such as "items.0.note".
	Field string
	Code  FieldCode
}

// Error is an error whose code, detail and fields are sent to the client.
type Error struct {
	Code   Code
	Detail string
	Fields []FieldError
	// RetryAfter is how long the client should wait, or zero.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// Errorf returns an *Error with a formatted detail.
func Errorf(code Code, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

// NewValidationError returns a ValidationFailed error that lists fields.
func NewValidationError(fields ...FieldError) error {
	return &Error{Code: ValidationFailed, Detail: "the input has invalid fields", Fields: fields}
}

// NewFieldError returns a ValidationFailed error for one field.
func NewFieldError(field string, code FieldCode) error {
	return NewValidationError(FieldError{Field: field, Code: code})
}

// NewNotFoundError returns the NotFound of a resource that is missing or belongs to another caller.
func NewNotFoundError(resource string, id fmt.Stringer) error {
	return Errorf(NotFound, "%s %s does not exist", resource, id)
}

// HasCode reports whether err is an *Error with code.
func HasCode(err error, code Code) bool {
	failure, found := errors.AsType[*Error](err)
	return found && failure.Code == code
}
