// Package httpapi serves the OpenAPI contract. A handler decodes its input, calls one service
// method and encodes the result. It returns errors unchanged, and writeError maps them.
package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/netip"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/prometheus/client_golang/prometheus"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/account"
	"galbe.fr/server/internal/article"
	"galbe.fr/server/internal/booking"
	"galbe.fr/server/internal/calendar"
	"galbe.fr/server/internal/casesummary"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/curation"
	"galbe.fr/server/internal/dashboard"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/message"
	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/requestid"
	"galbe.fr/server/internal/review"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/shop"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vehicle"
	"galbe.fr/server/internal/weather"
)

// Server implements the operations of the contract, in one file per resource.
type Server struct {
	Logger      *slog.Logger
	Clock       clock.Clock
	DB          *database.DB
	Postcodes   *geo.Table
	Media       *media.Service
	Estimates   *estimate.Service
	Repairers   *repairer.Service
	Accounts    *account.Service
	Vehicles    *vehicle.Service
	Submissions *submission.Service
	Summaries   *casesummary.Service
	Schedules   *schedule.Service
	Bookings    *booking.Service
	Messages    *message.Service
	Reviews     *review.Service
	Shops       *shop.Service
	Calendars   *calendar.Service
	Offers      *offer.Service
	Dashboards  *dashboard.Service
	Curation    *curation.Service
	Articles    *article.Service
	Weather     *weather.Service

	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// Metrics receives the metrics of requests. It can be nil.
	Metrics prometheus.Registerer
}

// NewRouter returns the handler of the whole API.
func NewRouter(server *Server) (http.Handler, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("create router: %w", err)
	}
	router := chi.NewRouter()
	router.Use(
		requestid.AssignID,
		server.measureRequests(),
		server.logRequests,
		server.recoverPanics,
		drainBody,
		middleware.SetHeader("Cache-Control", "no-store"),
		middleware.SetHeader("Vary", "Authorization, "+deviceIDHeader),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
		server.identifyClientAddress(),
		server.validateRequests(newRouteTable(contract)),
	)
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		server.writeError(w, r, problem.Errorf(problem.NotFound, "no operation has this path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		server.writeError(w, r, problem.Errorf(problem.MethodNotAllowed, "no operation has this path and method %s", r.Method))
	})

	writeDecodingError := func(w http.ResponseWriter, r *http.Request, err error) {
		server.writeError(w, r, problem.Errorf(problem.ValidationFailed, "%v", err))
	}
	strictHandler := api.NewStrictHandlerWithOptions(server, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  writeDecodingError,
		ResponseErrorHandlerFunc: server.writeError,
	})
	return api.HandlerWithOptions(strictHandler, api.ChiServerOptions{BaseRouter: router, ErrorHandlerFunc: writeDecodingError}), nil
}
