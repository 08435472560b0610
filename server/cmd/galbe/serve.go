package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/spf13/cobra"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/metrics"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply the pending migrations, then serve the API and run the jobs until SIGINT or SIGTERM",
		Args:  cobra.NoArgs,
		RunE:  func(command *cobra.Command, _ []string) error { return runServer(command.Context()) },
	}
}

func runServer(ctx context.Context) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	sender, err := mail.NewSender(settings.SMTPURL, settings.MailFrom)
	if err != nil {
		return err
	}
	model, err := app.LoadModel()
	if err != nil {
		return err
	}
	defer model.Close()
	db, err := app.OpenDatabase(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer db.Close()
	store, err := media.NewStore(settings.MediaDirectory)
	if err != nil {
		return err
	}
	registry := metrics.NewRegistry(db)
	dependencies := app.Dependencies{
		DB:             db,
		MediaStore:     store,
		Classifier:     model,
		MailSender:     sender,
		TrustedProxies: settings.TrustedProxies,
		Metrics:        registry,
		Clock:          clock.System{},
		Logger:         slog.New(slog.NewJSONHandler(os.Stderr, nil)),
	}
	handler, err := app.NewHandler(dependencies)
	if err != nil {
		return err
	}
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return app.Run(ctx, settings.HTTPAddress, handler, dependencies) })
	if settings.MetricsAddress != "" {
		group.Go(func() error {
			return app.ServeHTTP(ctx, "METRICS_ADDRESS", settings.MetricsAddress, metrics.NewHandler(registry), dependencies.Logger)
		})
	}
	return group.Wait()
}
