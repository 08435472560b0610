package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/problem"
)

const (
	deviceIDHeader = "X-Device-Id"
	deviceIDScheme = "deviceId"
	bearerScheme   = "bearer"
	// ipv6SubscriberBits is the prefix within which one subscriber can pick any address.
	ipv6SubscriberBits = 64
)

// identifyCaller returns the caller of an operation. A public operation ignores credentials, so a
// stale token never prevents signing in. Errors: Unauthenticated.
func (s *Server) identifyCaller(r *http.Request, operation *openapi3.Operation) (caller auth.Caller, err error) {
	if operation.Security != nil && len(*operation.Security) == 0 {
		return caller, nil
	}
	if header := r.Header.Get("Authorization"); header != "" {
		scheme, token, _ := strings.Cut(header, " ")
		if !strings.EqualFold(scheme, bearerScheme) {
			return caller, problem.Errorf(problem.Unauthenticated, "the Authorization scheme is not Bearer")
		}
		if caller, err = s.Accounts.Authenticate(r.Context(), token); err != nil {
			return caller, err
		}
	}
	if deviceID, err := uuid.Parse(r.Header.Get(deviceIDHeader)); err == nil && deviceID != uuid.Nil {
		caller.DeviceHash = auth.NewGuest(deviceID).DeviceHash
	}
	return caller, nil
}

// checkSecurityScheme succeeds when the caller satisfies one security scheme of the contract.
func checkSecurityScheme(ctx context.Context, input *openapi3filter.AuthenticationInput) error {
	caller, scheme := auth.GetCaller(ctx), input.SecuritySchemeName
	if scheme == deviceIDScheme && caller.HasDevice() || scheme == bearerScheme && caller.IsSignedIn() {
		return nil
	}
	return fmt.Errorf("security scheme %s is not satisfied", scheme)
}

// identifyClientAddress reads X-Forwarded-For only from the trusted proxies.
func (s *Server) identifyClientAddress() func(http.Handler) http.Handler {
	if len(s.TrustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	return middleware.ClientIPFromXFF(convertSlice(s.TrustedProxies, netip.Prefix.String)...)
}

// getClientAddress returns the network address that rate limits count.
func getClientAddress(ctx context.Context) string {
	address := middleware.GetClientIPAddr(ctx)
	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return address.String()
}
