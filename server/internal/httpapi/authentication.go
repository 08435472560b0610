package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
)

const (
	deviceIDHeader = "X-Device-Id"
	deviceIDScheme = "deviceId"
)

// identifyCaller puts the caller in the context. It refuses nothing: the contract's security
// requirements decide which operations accept an anonymous caller.
func identifyCaller(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		var caller auth.Caller
		if deviceID, err := uuid.Parse(r.Header.Get(deviceIDHeader)); err == nil && deviceID != uuid.Nil {
			caller = auth.NewGuest(deviceID)
		}
		next.ServeHTTP(w, r.WithContext(auth.WithCaller(r.Context(), caller)))
	})
}

// checkSecurityScheme succeeds when the caller satisfies one security scheme of the contract.
func checkSecurityScheme(ctx context.Context, input *openapi3filter.AuthenticationInput) error {
	if input.SecuritySchemeName == deviceIDScheme && auth.GetCaller(ctx).HasDevice() {
		return nil
	}
	return fmt.Errorf("security scheme %s is not satisfied", input.SecuritySchemeName)
}
