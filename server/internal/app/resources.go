package app

import (
	"context"
	"fmt"

	"galbe.fr/server/internal/config"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/vision"
)

// LoadModel loads the embedded model into the library at ONNXRUNTIME_LIBRARY.
func LoadModel() (*vision.Model, error) {
	settings, err := config.LoadRecognition()
	if err != nil {
		return nil, err
	}
	model, err := vision.NewModel(settings.ONNXRuntimeLibrary)
	if err != nil {
		return nil, fmt.Errorf("load the model with ONNXRUNTIME_LIBRARY: %w", err)
	}
	return model, nil
}

// OpenDatabase connects to the database and applies the pending migrations.
func OpenDatabase(ctx context.Context, settings config.Database) (*database.DB, error) {
	db, err := database.Connect(ctx, settings.DatabaseURL)
	if err != nil {
		return nil, err
	}
	if err := db.Migrate(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}
