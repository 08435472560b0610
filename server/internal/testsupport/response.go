package testsupport

import (
	"encoding/json"
	"net/http"
	"slices"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
)

var getContractRouter = sync.OnceValues(api.NewContractRouter)

// Response is a response that conforms to the contract.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	tb testing.TB
}

// RequireStatus stops the test unless the status is expected.
func (r *Response) RequireStatus(expected int) {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.Status, "body: %.500s", r.Body)
}

// RequireProblem stops the test unless the response is the expected problem, and returns its field
// errors by field.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) FieldErrors {
	r.tb.Helper()
	problem := Decode[api.Problem](r, expectedStatus)
	require.Equal(r.tb, expectedCode, problem.Code, "body: %s", r.Body)
	return lo.SliceToMap(lo.FromPtr(problem.Fields), func(field api.FieldError) (string, api.FieldErrorCode) {
		return field.Field, field.Code
	})
}

// RequireValidationErrors stops the test unless the response is validation_failed with exactly expected.
func (r *Response) RequireValidationErrors(expected FieldErrors) {
	r.tb.Helper()
	require.Equal(r.tb, expected, r.RequireProblem(http.StatusUnprocessableEntity, api.ProblemCodeValidationFailed))
}

// FieldErrors maps a field to its error code.
type FieldErrors = map[string]api.FieldErrorCode

// Decode stops the test unless the status is expectedStatus, and returns the JSON body.
func Decode[Body any](response *Response, expectedStatus int) Body {
	response.tb.Helper()
	response.RequireStatus(expectedStatus)
	var body Body
	require.NoError(response.tb, json.Unmarshal(response.Body, &body))
	return body
}

func (r *Response) requireContract(request *http.Request) {
	r.tb.Helper()
	router, err := getContractRouter()
	require.NoError(r.tb, err)
	route, pathParameters, err := router.FindRoute(request)
	if err != nil {
		require.Contains(r.tb, []int{http.StatusNotFound, http.StatusMethodNotAllowed}, r.Status,
			"%s %s is not in the contract", request.Method, request.URL.Path)
		return
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   slices.Contains([]string{"image/jpeg", "application/pdf"}, r.Header.Get("Content-Type")),
		},
	}
	require.NoError(r.tb, openapi3filter.ValidateResponse(r.tb.Context(), input.SetBodyBytes(r.Body)))
}
