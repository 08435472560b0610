package testsupport

import (
	"log/slog"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/vision"
)

// StartTime is the time on a new server's clock: Monday 11 January 2027, 10:00 in Paris.
var StartTime = time.Date(2027, time.January, 11, 9, 0, 0, 0, time.UTC)

// Server is the real API with a fake clock and a fake classifier. Its jobs wait for StartWorkers.
type Server struct {
	DB             *database.DB
	Clock          *FakeClock
	Classifier     *FakeClassifier
	MediaStore     *media.Store
	MediaDirectory string

	tb           testing.TB
	httpServer   *httptest.Server
	dependencies app.Dependencies
}

// NewServer starts a server on a new database. Each option can replace a dependency.
func NewServer(tb testing.TB, options ...func(*app.Dependencies)) *Server {
	tb.Helper()
	server := &Server{
		DB:             NewDatabase(tb),
		Clock:          &FakeClock{now: StartTime},
		Classifier:     &FakeClassifier{prediction: NewPrediction(vision.Scratch, 2, 0.9)},
		MediaDirectory: tb.TempDir(),
		tb:             tb,
	}
	var err error
	server.MediaStore, err = media.NewStore(server.MediaDirectory)
	require.NoError(tb, err)

	server.dependencies = app.Dependencies{
		DB:         server.DB,
		MediaStore: server.MediaStore,
		Classifier: server.Classifier,
		Clock:      server.Clock,
		Logger:     slog.New(slog.NewTextHandler(tb.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	applyOptions(&server.dependencies, options)
	handler, err := app.NewHandler(server.dependencies)
	require.NoError(tb, err)
	server.httpServer = httptest.NewServer(handler)
	tb.Cleanup(server.httpServer.Close)
	return server
}

// WithTest returns a view of s whose clients and factories report to the subtest tb.
func (s *Server) WithTest(tb testing.TB) *Server {
	tb.Helper()
	view := *s
	view.tb = tb
	return &view
}

func applyOptions[Value any](value *Value, options []func(*Value)) {
	for _, option := range options {
		option(value)
	}
}
