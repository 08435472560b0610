package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/maintenance"
	"galbe.fr/server/internal/media"
)

const (
	defaultWorkerCount = 2
	mailWorkerCount    = 4
	// stuckJobTimeout is how long the job of a killed process waits to run again.
	stuckJobTimeout = 2 * time.Minute
)

// StartWorkers runs the background jobs until stop is called, which lets those in progress finish.
func StartWorkers(ctx context.Context, dependencies Dependencies) (stop func() error, err error) {
	workers := river.NewWorkers()
	mail.AddWorker(workers, dependencies.DB, dependencies.MailSender, dependencies.Clock, dependencies.Logger, dependencies.Metrics)
	media.AddWorker(workers, dependencies.DB, dependencies.MediaStore)
	maintenance.AddWorker(workers, dependencies.DB, dependencies.MediaStore, dependencies.Clock)
	client, err := river.NewClient(riverpgxv5.New(dependencies.DB.Pool), &river.Config{
		Logger:       dependencies.Logger,
		Workers:      workers,
		PeriodicJobs: []*river.PeriodicJob{maintenance.NewPeriodicJob()},
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: defaultWorkerCount},
			mail.Queue:         {MaxWorkers: mailWorkerCount},
		},
		RescueStuckJobsAfter: stuckJobTimeout,
		SoftStopTimeout:      shutdownTimeout,
	})
	if err != nil {
		return nil, fmt.Errorf("create job workers: %w", err)
	}
	ctx = context.WithoutCancel(ctx)
	if err := client.Start(ctx); err != nil {
		return nil, fmt.Errorf("start job workers: %w", err)
	}
	return func() error { return client.Stop(ctx) }, nil
}

// Run serves handler on address and runs the background jobs, until ctx is cancelled.
func Run(ctx context.Context, address string, handler http.Handler, dependencies Dependencies) error {
	stopWorkers, err := StartWorkers(ctx, dependencies)
	if err != nil {
		return err
	}
	return errors.Join(ServeHTTP(ctx, "HTTP_ADDRESS", address, handler, dependencies.Logger), stopWorkers())
}
