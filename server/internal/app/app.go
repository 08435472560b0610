// Package app assembles and runs the server. The release command, the development command and the
// tests all build it here, and differ only in the Dependencies that they pass.
package app

import (
	"cmp"
	"log/slog"
	"net/http"
	"time"

	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/estimate"
	"galbe.fr/server/internal/geo"
	"galbe.fr/server/internal/httpapi"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/repairer"
	"galbe.fr/server/internal/vision"
)

const defaultMediaQueueTimeout = 5 * time.Second

// Dependencies are what the services need from outside the process.
type Dependencies struct {
	DB         *database.DB
	MediaStore *media.Store
	Classifier vision.Classifier
	Clock      clock.Clock
	Logger     *slog.Logger
	// MediaQueueTimeout is how long a photo waits to be processed. Zero selects 5 seconds.
	MediaQueueTimeout time.Duration
}

// NewHandler creates the services and returns the handler of the API.
func NewHandler(dependencies Dependencies) (http.Handler, error) {
	postcodes, err := geo.LoadTable()
	if err != nil {
		return nil, err
	}
	db, clock, logger := dependencies.DB, dependencies.Clock, dependencies.Logger
	mediaService := media.NewService(db, dependencies.MediaStore, dependencies.Classifier, clock, logger,
		cmp.Or(dependencies.MediaQueueTimeout, defaultMediaQueueTimeout))
	return httpapi.NewRouter(&httpapi.Server{
		Logger:    logger,
		DB:        db,
		Postcodes: postcodes,
		Media:     mediaService,
		Estimates: estimate.NewService(db, mediaService, postcodes, clock),
		Repairers: repairer.NewService(db, postcodes, clock),
	})
}
