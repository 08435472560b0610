package httpapi

import (
	"fmt"
	"io"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
)

const maxDrainBytes = 64 << 20

// logRequests logs the route pattern and never the URL or headers, which hold personal data.
func (s *Server) logRequests(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		start := time.Now()
		recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
		next.ServeHTTP(recorder, r)
		s.Logger.InfoContext(r.Context(), "request",
			"method", r.Method,
			"route", getRoutePattern(r),
			"status", recorder.Status(),
			"duration_ms", time.Since(start).Milliseconds())
	})
}

// getRoutePattern also finds the route of a request that a middleware answered before routing.
func getRoutePattern(r *http.Request) string {
	routeContext := chi.RouteContext(r.Context())
	if pattern := routeContext.RoutePattern(); pattern != "" {
		return pattern
	}
	return routeContext.Routes.Find(chi.NewRouteContext(), r.Method, r.URL.Path)
}

func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

// drainBody reads what a handler left of the body. Otherwise the connection is reset while the
// client is still sending, and it sees a network error instead of a 401 or a 413.
func drainBody(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body := r.Body
		next.ServeHTTP(w, r)
		_, _ = io.CopyN(io.Discard, body, maxDrainBytes)
	})
}
