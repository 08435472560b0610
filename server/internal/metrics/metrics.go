// Package metrics exports the state of the process and of the database to Prometheus.
package metrics

import (
	"context"
	"math"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"galbe.fr/server/internal/database"
)

const queryTimeout = 2 * time.Second

// NewRegistry returns a registry with the metrics of the Go runtime, the process and db.
func NewRegistry(db *database.DB) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "galbe_database_acquired_connections", Help: "Connections of the pool that are in use."},
		func() float64 { return float64(db.Pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "galbe_database_max_connections", Help: "Size of the pool."},
		func() float64 { return float64(db.Pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "galbe_database_wait_seconds_total", Help: "Time spent waiting for a free connection."},
		func() float64 { return db.Pool.Stat().EmptyAcquireWaitTime().Seconds() })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "galbe_pending_emails", Help: "Undelivered emails of all replicas. NaN when the query fails."},
		func() float64 { return countPendingEmails(db) })
	return registry
}

// NewHandler serves registry at /metrics.
func NewHandler(registry *prometheus.Registry) http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return mux
}

func countPendingEmails(db *database.DB) float64 {
	ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
	defer cancel()
	emailCount, err := db.CountPendingEmails(ctx)
	if err != nil {
		return math.NaN()
	}
	return float64(emailCount)
}
