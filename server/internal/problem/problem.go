// Package problem defines the errors that a client can act on. Any other error is internal.
package problem

import "fmt"

// Code is a value of the contract's ProblemCode. Package httpapi maps each one to a status.
type Code string

// The problem codes.
const (
	BodyTooLarge            Code = "body_too_large"
	Internal                Code = "internal"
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
	ServerBusy              Code = "server_busy"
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
