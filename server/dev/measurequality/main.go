// Command measurequality reports how often package photoquality flags the vehicle photos of a training
// manifest, as they are and after synthetic blur and darkening.
//
// Usage: measurequality [-split NAME] [-stride COUNT] MANIFEST
package main

import (
	"context"
	"encoding/csv"
	"errors"
	"flag"
	"fmt"
	"os"
	"path/filepath"
	"slices"

	"github.com/disintegration/imaging"
	"github.com/samber/lo"

	"galbe.fr/server/internal/app"
	"galbe.fr/server/internal/photoquality"
)

func main() {
	split := flag.String("split", "validation", "the split to measure")
	stride := flag.Int("stride", 1, "measure one photo in this many")
	flag.Parse()
	app.RunMain("measurequality", func(context.Context) error {
		if flag.NArg() != 1 || *stride < 1 {
			return errors.New("usage: measurequality [-split NAME] [-stride COUNT] MANIFEST")
		}
		paths, err := listVehiclePhotos(flag.Arg(0), *split)
		if err != nil {
			return err
		}
		return printReport(lo.Filter(paths, func(_ string, index int) bool { return index%*stride == 0 }))
	})
}

func listVehiclePhotos(manifestPath, split string) ([]string, error) {
	file, err := os.Open(manifestPath)
	if err != nil {
		return nil, err
	}
	defer file.Close()
	rows, err := csv.NewReader(file).ReadAll()
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", manifestPath, err)
	}
	return lo.FilterMap(rows, func(row []string, _ int) (string, bool) {
		values := lo.FromPairs(lo.ZipBy2(rows[0], row, func(name, value string) lo.Entry[string, string] {
			return lo.Entry[string, string]{Key: name, Value: value}
		}))
		return filepath.Join(filepath.Dir(manifestPath), values["path"]), values["split"] == split && values["is_vehicle"] == "1"
	}), nil
}

func printReport(paths []string) error {
	if len(paths) == 0 {
		return errors.New("the split has no vehicle photo")
	}
	measurements := make([][]photoquality.Measurement, len(variants))
	for photoIndex, path := range paths {
		source, err := imaging.Open(path)
		if err != nil {
			return err
		}
		for index, variant := range variants {
			degraded, err := recompressImage(variant.apply(source, photoIndex))
			if err != nil {
				return err
			}
			measurements[index] = append(measurements[index], photoquality.MeasureImage(degraded))
		}
	}
	fmt.Printf("%d photos. Percentiles are 1, 2, 5, 50, 90 and 95.\n", len(paths))
	for index, variant := range variants {
		fmt.Printf("%-28s blurred %5.1f%%  dark %5.1f%%  sharpness %.2f  brightness %.0f\n", variant.name,
			calculateFlaggedPercent(measurements[index], photoquality.Blurred),
			calculateFlaggedPercent(measurements[index], photoquality.Dark),
			listPercentiles(measurements[index], func(m photoquality.Measurement, _ int) float64 { return m.Sharpness }),
			listPercentiles(measurements[index], func(m photoquality.Measurement, _ int) float64 { return float64(m.Brightness) }))
	}
	return nil
}

func calculateFlaggedPercent(measurements []photoquality.Measurement, issue photoquality.Issue) float64 {
	flaggedCount := lo.CountBy(measurements, func(m photoquality.Measurement) bool { return slices.Contains(m.ListIssues(), issue) })
	return 100 * float64(flaggedCount) / float64(len(measurements))
}

func listPercentiles(measurements []photoquality.Measurement, getScore func(photoquality.Measurement, int) float64) []float64 {
	scores := lo.Map(measurements, getScore)
	slices.Sort(scores)
	return lo.Map([]int{1, 2, 5, 50, 90, 95}, func(percentile, _ int) float64 { return scores[len(scores)*percentile/100] })
}
