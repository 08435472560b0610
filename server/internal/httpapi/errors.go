package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/samber/lo"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/problem"
)

const (
	busyRetryDelay = 2 * time.Second
	// statusClientClosedRequest is nginx's status for the log line of an abandoned request.
	statusClientClosedRequest = 499
)

var statusesByCode = map[problem.Code]int{
	problem.AdjustmentOutOfRange:    http.StatusUnprocessableEntity,
	problem.BodyTooLarge:            http.StatusRequestEntityTooLarge,
	problem.CancellationTooLate:     http.StatusConflict,
	problem.EmailInUse:              http.StatusConflict,
	problem.FinalTotalTooHigh:       http.StatusUnprocessableEntity,
	problem.Forbidden:               http.StatusForbidden,
	problem.ForecastUnavailable:     http.StatusNotFound,
	problem.Internal:                http.StatusInternalServerError,
	problem.InvalidCredentials:      http.StatusUnauthorized,
	problem.InvalidTransition:       http.StatusConflict,
	problem.LocationOutsideCoverage: http.StatusUnprocessableEntity,
	problem.LocationRequired:        http.StatusConflict,
	problem.MediaNotFound:           http.StatusUnprocessableEntity,
	problem.MediaTooLarge:           http.StatusRequestEntityTooLarge,
	problem.MediaUnsupported:        http.StatusUnsupportedMediaType,
	problem.MethodNotAllowed:        http.StatusMethodNotAllowed,
	problem.NotAVehicle:             http.StatusUnprocessableEntity,
	problem.NotFound:                http.StatusNotFound,
	problem.PostcodeInvalid:         http.StatusUnprocessableEntity,
	problem.PostcodeOverseas:        http.StatusUnprocessableEntity,
	problem.PostcodeUnknown:         http.StatusNotFound,
	problem.PriceChangePending:      http.StatusConflict,
	problem.QuoteChanged:            http.StatusConflict,
	problem.RateLimited:             http.StatusTooManyRequests,
	problem.RepairerUnavailable:     http.StatusConflict,
	problem.ResetCodeInvalid:        http.StatusUnprocessableEntity,
	problem.ReviewExists:            http.StatusConflict,
	problem.ServerBusy:              http.StatusServiceUnavailable,
	problem.ShopRequired:            http.StatusConflict,
	problem.SlotTaken:               http.StatusConflict,
	problem.SlotUnavailable:         http.StatusConflict,
	problem.StorageFull:             http.StatusServiceUnavailable,
	problem.ThreadClosed:            http.StatusConflict,
	problem.Unauthenticated:         http.StatusUnauthorized,
	problem.ValidationFailed:        http.StatusUnprocessableEntity,
	problem.VersionConflict:         http.StatusConflict,
}

var codesBySentinel = map[error]problem.Code{
	geo.ErrInvalidPostcode:  problem.PostcodeInvalid,
	geo.ErrOverseasPostcode: problem.PostcodeOverseas,
	geo.ErrUnknownPostcode:  problem.PostcodeUnknown,
	geo.ErrOutsideCoverage:  problem.LocationOutsideCoverage,
}

// writeError answers with the problem of err. An internal error is logged, and its text is withheld.
func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(err, context.Canceled) && r.Context().Err() != nil {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	failure, found := findProblem(err)
	if !found {
		s.Logger.ErrorContext(r.Context(), "request failed", "method", r.Method, "route", getRoutePattern(r), "error", err)
		failure = &problem.Error{Code: problem.Internal}
	}
	body := encodeProblem(failure)
	if changed, found := errors.AsType[*estimate.QuoteChangedError](err); found {
		body.Quote = new(encodeQuote(changed.Quote))
	}
	if delay := lo.Ternary(failure.Code == problem.ServerBusy, busyRetryDelay, failure.RetryAfter); delay > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(delay.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/problem+json")
	w.WriteHeader(body.Status)
	_ = json.NewEncoder(w).Encode(body) // The write fails only when the client has gone.
}

func findProblem(err error) (*problem.Error, bool) {
	for sentinel, code := range codesBySentinel {
		if errors.Is(err, sentinel) {
			return &problem.Error{Code: code, Detail: sentinel.Error()}, true
		}
	}
	return errors.AsType[*problem.Error](err)
}

func encodeProblem(failure *problem.Error) api.Problem {
	status := lo.ValueOr(statusesByCode, failure.Code, http.StatusInternalServerError)
	body := api.Problem{
		Status: status,
		Title:  http.StatusText(status),
		Code:   api.ProblemCode(failure.Code),
		Detail: lo.EmptyableToPtr(failure.Detail),
	}
	if len(failure.Fields) > 0 {
		body.Fields = new(convertSlice(failure.Fields, func(field problem.FieldError) api.FieldError {
			return api.FieldError{Field: field.Field, Code: api.FieldErrorCode(field.Code)}
		}))
	}
	return body
}
