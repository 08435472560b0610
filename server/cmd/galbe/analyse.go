package main

import (
	"encoding/json"
	"fmt"
	"io"
	"os"

	"github.com/spf13/cobra"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/vision"
)

type analysisLine struct {
	Path       string            `json:"path"`
	Width      int               `json:"width"`
	Height     int               `json:"height"`
	IsVehicle  bool              `json:"isVehicle"`
	DamageType vision.DamageType `json:"damageType"`
	Severity   int               `json:"severity"`
	Confidence float64           `json:"confidence"`
	Region     *region           `json:"region,omitempty"`
}

type region struct {
	X0 float64 `json:"x0"`
	Y0 float64 `json:"y0"`
	X1 float64 `json:"x1"`
	Y1 float64 `json:"y1"`
}

type errorLine struct {
	Path  string `json:"path"`
	Error string `json:"error"`
}

func newAnalyseCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "analyse FILE...",
		Short: "Decode and classify photos as an upload does, and print one JSON line per file",
		Args:  cobra.MinimumNArgs(1),
		RunE: func(command *cobra.Command, paths []string) error {
			model, err := app.LoadModel()
			if err != nil {
				return err
			}
			defer model.Close()
			return analyseFiles(command.OutOrStdout(), model, paths)
		},
	}
}

// analyseFiles reports the failure of a file on that file's line, and continues.
func analyseFiles(output io.Writer, classifier vision.Classifier, paths []string) error {
	encoder := json.NewEncoder(output)
	for _, path := range paths {
		var line any
		line, err := analyseFile(classifier, path)
		if err != nil {
			line = errorLine{Path: path, Error: err.Error()}
		}
		if err := encoder.Encode(line); err != nil {
			return fmt.Errorf("write result of %s: %w", path, err)
		}
	}
	return nil
}

func analyseFile(classifier vision.Classifier, path string) (analysisLine, error) {
	file, err := os.Open(path)
	if err != nil {
		return analysisLine{}, err
	}
	defer file.Close()
	source, err := photo.Inspect(file)
	if err != nil {
		return analysisLine{}, err
	}
	decoded, err := source.Decode()
	if err != nil {
		return analysisLine{}, err
	}
	prediction, err := classifier.Classify(decoded)
	if err != nil {
		return analysisLine{}, err
	}
	return analysisLine{
		Path:       path,
		Width:      decoded.Bounds().Dx(),
		Height:     decoded.Bounds().Dy(),
		IsVehicle:  prediction.IsVehicle,
		DamageType: prediction.DamageType,
		Severity:   prediction.Severity,
		Confidence: prediction.Confidence,
		Region:     (*region)(prediction.Region),
	}, nil
}
