package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/problem"
)

const (
	maxJSONBodyBytes = 256 << 10
	// maxUploadBodyBytes leaves room for the other fields and the multipart framing.
	maxUploadBodyBytes = photo.MaxFileBytes + 64<<10
)

var uuidFormatOption = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))

// validateRequests puts the caller in the context, applies the rate limits, and checks credentials, parameters and
// JSON bodies against the contract. A multipart body is left to its handler, which does not hold it in memory.
func (s *Server) validateRequests(routes routeTable) func(http.Handler) http.Handler {
	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			route, pathParameters := routes.findRoute(r)
			if route == nil {
				// A request for no operation passes through, and chi answers 404 or 405.
				next.ServeHTTP(w, r)
				return
			}
			caller, err := s.identifyCaller(r, route.Operation)
			r = r.WithContext(auth.WithCaller(r.Context(), caller))
			if err == nil {
				err = validateParameters(r, route, pathParameters)
			}
			if err == nil {
				err = s.countCall(r.Context(), route.Operation.OperationID)
			}
			if err == nil {
				err = validateBody(w, r, route.Operation.RequestBody)
			}
			if err != nil {
				s.writeError(w, r, err)
				return
			}
			next.ServeHTTP(w, r)
		})
	}
}

func validateParameters(r *http.Request, route *routers.Route, pathParameters map[string]string) error {
	// The validator reads the whole body while it checks credentials, so it receives none.
	bodilessRequest := r.WithContext(r.Context())
	bodilessRequest.Body = http.NoBody
	err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
		Request:    bodilessRequest,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:      checkSecurityScheme,
			ExcludeRequestBody:      true,
			MultiError:              true,
			SkipSettingDefaults:     true,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{uuidFormatOption},
		},
	})
	if err == nil {
		return nil
	}
	if _, found := errors.AsType[*openapi3filter.SecurityRequirementsError](err); found {
		return problem.Errorf(problem.Unauthenticated, "credentials are missing or malformed")
	}
	return problem.NewValidationError(listFieldErrors(err)...)
}

// validateBody replaces a JSON body with its sanitised form, and limits the size of any other.
func validateBody(w http.ResponseWriter, r *http.Request, declaredBody *openapi3.RequestBodyRef) error {
	if declaredBody == nil {
		return nil
	}
	mediaType := declaredBody.Value.Content["application/json"]
	if mediaType == nil {
		r.Body = http.MaxBytesReader(w, r.Body, maxUploadBodyBytes)
		return nil
	}
	content, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxJSONBodyBytes))
	if _, found := errors.AsType[*http.MaxBytesError](err); found {
		return problem.Errorf(problem.BodyTooLarge, "body exceeds maximum %d bytes", maxJSONBodyBytes)
	}
	if err != nil {
		return problem.Errorf(problem.ValidationFailed, "read body: %v", err)
	}
	if len(content) == 0 && !declaredBody.Value.Required {
		return nil
	}
	content, err = validateJSON(content, mediaType.Schema.Value)
	r.Body = io.NopCloser(bytes.NewReader(content))
	return err
}

func validateJSON(content []byte, schema *openapi3.Schema) ([]byte, error) {
	var value any
	if err := json.Unmarshal(content, &value); err != nil {
		return nil, problem.Errorf(problem.ValidationFailed, "decode JSON body: %v", err)
	}
	value = sanitiseValue(value, schema)
	if err := schema.VisitJSON(value, openapi3.MultiErrors(), uuidFormatOption); err != nil {
		return nil, problem.NewValidationError(listFieldErrors(err)...)
	}
	sanitised, err := json.Marshal(value)
	if err != nil {
		return nil, fmt.Errorf("encode sanitised body: %w", err)
	}
	return sanitised, nil
}
