// Package app assembles and runs the server. The release command, the development command and the
// tests all build it here, and differ only in the Dependencies that they pass.
package app

import (
	"cmp"
	"log/slog"
	"net/http"
	"net/netip"
	"time"

	"github.com/prometheus/client_golang/prometheus"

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
	"galbe.fr/server/internal/httpapi"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/message"
	"galbe.fr/server/internal/offer"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/requestid"
	"galbe.fr/server/internal/review"
	"galbe.fr/server/internal/schedule"
	"galbe.fr/server/internal/shop"
	"galbe.fr/server/internal/submission"
	"galbe.fr/server/internal/vehicle"
	"galbe.fr/server/internal/vision"
	"galbe.fr/server/internal/weather"
)

const defaultMediaQueueTimeout = 5 * time.Second

// Dependencies are what the services need from outside the process.
type Dependencies struct {
	DB         *database.DB
	MediaStore *media.Store
	Classifier vision.Classifier
	MailSender *mail.Sender
	Clock      clock.Clock
	Logger     *slog.Logger
	// Metrics receives the metrics of requests and jobs. It can be nil.
	Metrics prometheus.Registerer
	// TrustedProxies are the peers whose X-Forwarded-For header is believed.
	TrustedProxies []netip.Prefix
	// MediaQueueTimeout is how long a photo waits to be processed. Zero selects 5 seconds.
	MediaQueueTimeout time.Duration
}

// NewHandler creates the services and returns the handler of the API.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	server, err := NewServices(dependencies)
	if err != nil {
		return nil, err
	}
	return httpapi.NewRouter(server)
}

// NewServices creates the services.
func NewServices(dependencies Dependencies) (*httpapi.Server, error) {
	postcodes, err := geo.LoadTable()
	if err != nil {
		return nil, err
	}
	db, clock, logger := dependencies.DB, dependencies.Clock, requestid.WrapLogger(dependencies.Logger)
	mediaService := media.NewService(db, dependencies.MediaStore, dependencies.Classifier, clock, logger,
		cmp.Or(dependencies.MediaQueueTimeout, defaultMediaQueueTimeout))
	directory := new(repairer.Directory)
	estimates := estimate.NewService(db, mediaService, directory, postcodes, clock)
	submissions := submission.NewService(db, estimates, clock)
	return &httpapi.Server{
		Logger:      logger,
		Clock:       clock,
		DB:          db,
		Postcodes:   postcodes,
		Media:       mediaService,
		Estimates:   estimates,
		Repairers:   repairer.NewService(db, directory, postcodes, clock),
		Accounts:    account.NewService(db, clock),
		Vehicles:    vehicle.NewService(db, clock),
		Submissions: submissions,
		Summaries:   casesummary.NewService(submissions, mediaService),
		Schedules:   schedule.NewService(db, clock),
		Bookings:    booking.NewService(db, clock),
		Messages:    message.NewService(db, clock),
		Reviews:     review.NewService(db, clock),
		Shops:       shop.NewService(db, postcodes, clock),
		Calendars:   calendar.NewService(db, clock),
		Offers:      offer.NewService(db, clock),
		Dashboards:  dashboard.NewService(db, clock),
		Curation:    curation.NewService(db, clock),
		Articles:    article.NewService(db, clock),
		Weather:     weather.NewService(db, postcodes, clock),

		TrustedProxies: dependencies.TrustedProxies,
		Metrics:        dependencies.Metrics,
	}, nil
}
