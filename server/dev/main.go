// Command dev runs the real server on a database that it creates and seeds. It is never deployed.
package main

import (
	"context"
	"flag"
	"log/slog"
	"os"

	"galbe.fr/server/dev/seed"
	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/media"
)

type options struct {
	useFakeClassifier bool
	resetDatabase     bool
}

func main() {
	var parsed options
	flag.BoolVar(&parsed.useFakeClassifier, "fake-classifier", false, "classify photos by their average colour")
	flag.BoolVar(&parsed.resetDatabase, "reset", false, "drop the database first; its name must end in "+resettableSuffix)
	flag.Parse()
	app.RunMain("dev", func(ctx context.Context) error { return runServer(ctx, parsed) })
}

func runServer(ctx context.Context, options options) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	dependencies := app.Dependencies{
		Classifier: colorClassifier{},
		Clock:      clock.System{},
		Logger:     slog.New(slog.NewTextHandler(os.Stderr, nil)),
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
	if err := seed.LoadData(ctx, dependencies.DB, dependencies.MediaStore, dependencies.Clock.Now()); err != nil {
		return err
	}
	return app.Serve(ctx, settings.HTTPAddress, dependencies)
}
