package httpapi

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// measureRequests labels a request by its route pattern, since paths would make the series unbounded.
func (s *Server) measureRequests() func(http.Handler) http.Handler {
	durations := promauto.With(s.Metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "galbe_http_request_duration_seconds", Help: "Time to answer a request.",
	}, []string{"method", "route", "code"})
	routeLabel := promhttp.WithLabelFromRequest("route", getRoutePattern)
	return func(next http.Handler) http.Handler {
		return promhttp.InstrumentHandlerDuration(durations, next, routeLabel)
	}
}
