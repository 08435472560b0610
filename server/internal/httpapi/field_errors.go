package httpapi

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/samber/lo"

	"galbe.fr/server/internal/problem"
)

var fieldCodesByKeyword = map[string]problem.FieldCode{
	"required":    problem.FieldRequired,
	"minLength":   problem.FieldTooShort,
	"minItems":    problem.FieldTooShort,
	"maxLength":   problem.FieldTooLong,
	"maxItems":    problem.FieldTooLong,
	"minimum":     problem.FieldOutOfRange,
	"maximum":     problem.FieldOutOfRange,
	"uniqueItems": problem.FieldDuplicate,
}

// listFieldErrors flattens the error tree of the contract validator.
func listFieldErrors(err error) []problem.FieldError {
	switch typed := err.(type) { //nolint:errorlint // errors.As would skip the levels that hold the field names.
	case openapi3.MultiError:
		return lo.FlatMap(typed, func(child error, _ int) []problem.FieldError { return listFieldErrors(child) })
	case *openapi3filter.RequestError:
		fields := listFieldErrors(typed.Err)[:1]
		if typed.Parameter != nil {
			fields[0].Field = typed.Parameter.Name
		}
		return fields
	case *openapi3.SchemaError:
		return []problem.FieldError{{
			Field: strings.Join(typed.JSONPointer(), "."),
			Code:  lo.ValueOr(fieldCodesByKeyword, typed.SchemaField, problem.FieldInvalid),
		}}
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			return []problem.FieldError{{Code: problem.FieldRequired}}
		}
		return []problem.FieldError{{Code: problem.FieldInvalid}}
	}
}
