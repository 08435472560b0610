// Package trainingdata exports the photos that repairers labelled, in the format that tools/training reads.
package trainingdata

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/binary"
	"encoding/csv"
	"encoding/hex"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"
	"path"
	"path/filepath"
	"strconv"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/submission"
)

const (
	sourceName        = "galbe"
	imageDirectory    = "images"
	validationPercent = 15
	directoryMode     = 0o750
	fileMode          = 0o640
)

var (
	manifestHeader = []string{
		"path", "split", "source", "is_vehicle", "damage_types", "primary_type", "severity", "boxes", "source_labels", "presumed_undamaged",
	}
	provenanceHeader = []string{"path", "duplicate_group"}
)

// ExportPhotos writes images/, manifest.csv and provenance.csv for the drivers who allow training at
// this moment, and returns the number of photos. outputDirectory must be empty or absent, so that it
// keeps no photo of a driver who has opted out since an earlier export.
func ExportPhotos(ctx context.Context, db *database.DB, store *media.Store, outputDirectory string) (photoCount int, err error) {
	if entries, _ := os.ReadDir(outputDirectory); len(entries) > 0 {
		return 0, fmt.Errorf("output directory %s is not empty", outputDirectory)
	}
	rows, err := db.ListLabelledPhotos(ctx)
	if err != nil {
		return 0, database.WrapError(err, "list labelled photos")
	}
	if err := os.MkdirAll(filepath.Join(outputDirectory, imageDirectory), directoryMode); err != nil {
		return 0, fmt.Errorf("create output directory: %w", err)
	}
	manifest, provenance := [][]string{manifestHeader}, [][]string{provenanceHeader}
	for _, row := range rows {
		imagePath := path.Join(imageDirectory, row.MediaKey.String()+".jpg")
		group, split := assignGroup(row.RequestID)
		record, err := newManifestRecord(row, imagePath, split)
		if err == nil {
			err = copyPhoto(store, row.MediaKey, filepath.Join(outputDirectory, imagePath))
		}
		if err != nil {
			return 0, fmt.Errorf("export photo %s: %w", row.MediaKey, err)
		}
		manifest, provenance = append(manifest, record), append(provenance, []string{imagePath, group})
	}
	return len(rows), errors.Join(
		writeCSV(filepath.Join(outputDirectory, "provenance.csv"), provenance),
		writeCSV(filepath.Join(outputDirectory, "manifest.csv"), manifest),
	)
}

// assignGroup depends on requestID alone, so the photos of one car share a split in every export.
func assignGroup(requestID uuid.UUID) (group, split string) {
	hash := sha256.Sum256(requestID[:])
	isValidation := binary.BigEndian.Uint64(hash[:])%100 < validationPercent
	return hex.EncodeToString(hash[:8]), lo.Ternary(isValidation, "validation", "train")
}

func newManifestRecord(row dbgen.ListLabelledPhotosRow, imagePath, split string) ([]string, error) {
	var labels []submission.Proposal
	if err := json.Unmarshal(row.RepairerLabels, &labels); err != nil {
		return nil, fmt.Errorf("decode labels: %w", err)
	}
	label, _ := lo.Find(labels, func(label submission.Proposal) bool { return label.ItemID == row.ItemID })
	damageType := string(label.Damage.Type)
	return []string{imagePath, split, sourceName, "1", damageType, damageType, strconv.Itoa(label.Damage.Severity), "", damageType, "0"}, nil
}

func copyPhoto(store *media.Store, key uuid.UUID, outputPath string) error {
	file, err := store.Open(key, media.SizeFull)
	if err != nil {
		return err
	}
	defer file.Close()
	content, err := io.ReadAll(file)
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, content, fileMode)
}

func writeCSV(outputPath string, records [][]string) error {
	var content bytes.Buffer
	if err := csv.NewWriter(&content).WriteAll(records); err != nil {
		return err
	}
	return os.WriteFile(outputPath, content.Bytes(), fileMode)
}
