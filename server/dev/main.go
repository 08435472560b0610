// Command dev runs the real server on a database that it creates and seeds. It is never deployed.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"

	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/mail"
	"galbe.fr/server/internal/media"
)

type options struct {
	useFakeClassifier bool
	resetDatabase     bool
	loadSampleCases   bool
	isEmpty           bool
}

func main() {
	var parsed options
	flag.BoolVar(&parsed.useFakeClassifier, "fake-classifier", false, "classify photos by their average colour")
	flag.BoolVar(&parsed.resetDatabase, "reset", false, "drop the database first; its name must end in "+resettableSuffix)
	flag.BoolVar(&parsed.loadSampleCases, "sample-cases", false, "also seed cases in every state")
	flag.BoolVar(&parsed.isEmpty, "empty", false, "seed nothing, as in a new installation")
	flag.Parse()
	app.RunMain("dev", func(ctx context.Context) error { return runServer(ctx, parsed) })
}

func runServer(ctx context.Context, options options) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	movableClock := &offsetClock{}
	dependencies := app.Dependencies{
		Classifier:     colorClassifier{},
		Clock:          movableClock,
		TrustedProxies: settings.TrustedProxies,
		Logger:         slog.New(slog.NewTextHandler(os.Stderr, nil)),
	}
	if dependencies.MailSender, err = mail.NewSender(settings.SMTPURL, settings.MailFrom); err != nil {
		return err
	}
	if !options.useFakeClassifier {
		model, err := app.LoadModel()
		if err != nil {
			return err
		}
		defer model.Close()
		dependencies.Classifier = model
	}

	if err := prepareDatabase(ctx, settings.DatabaseURL, options.resetDatabase); err != nil {
		return err
	}
	if dependencies.DB, err = app.OpenDatabase(ctx, settings.Database); err != nil {
		return err
	}
	defer dependencies.DB.Close()
	if dependencies.MediaStore, err = media.NewStore(settings.MediaDirectory); err != nil {
		return err
	}
	if !options.isEmpty {
		if err := seedDatabase(ctx, dependencies, options.loadSampleCases); err != nil {
			return err
		}
		fmt.Print(seed.FormatLogins())
	}
	handler, err := app.NewHandler(dependencies)
	if err != nil {
		return err
	}
	return app.Run(ctx, settings.HTTPAddress, addClockEndpoint(handler, movableClock, dependencies.DB), dependencies)
}

func seedDatabase(ctx context.Context, dependencies app.Dependencies, loadSampleCases bool) error {
	if err := seed.LoadData(ctx, dependencies.DB, dependencies.MediaStore, dependencies.Clock.Now()); err != nil {
		return err
	}
	if err := seed.LoadSampleWeather(ctx, dependencies.DB, dependencies.Clock); err != nil || !loadSampleCases {
		return err
	}
	return seed.LoadSampleCases(ctx, dependencies)
}
