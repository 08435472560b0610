package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/photo"
)

const (
	// interruptedUploadAge is far above the duration of a request, and the clock skew of a file server.
	interruptedUploadAge = time.Hour
	pendingBatchSize     = 500
)

// storePhoto writes the files before the row, so that every row has its files. A marker stands from
// before the files until after the row, by which DeleteInterruptedUploads finds what a crash leaves.
func (s *Service) storePhoto(ctx context.Context, row dbgen.InsertMediaParams, renditions photo.Renditions) error {
	markerPath := filepath.Join(s.store.getPendingDirectory(), row.Key.String())
	if err := os.WriteFile(markerPath, nil, fileMode); err != nil {
		return fmt.Errorf("create upload marker: %w", err)
	}
	if err := s.store.Save(row.Key, renditions); err != nil {
		return errors.Join(err, os.Remove(markerPath))
	}
	if err := s.db.InsertMedia(ctx, row); err != nil {
		// The row may have been committed all the same, so the files are left to DeleteInterruptedUploads.
		return fmt.Errorf("insert media: %w", err)
	}
	if err := os.Remove(markerPath); err != nil {
		return fmt.Errorf("remove upload marker: %w", err)
	}
	return nil
}

// DeleteInterruptedUploads removes one batch of the files of uploads that never got their row. It
// deletes only a photo that has a marker, which an acknowledged upload has not, so an empty or older
// database cannot make it delete the others. Replicas can run it concurrently.
func DeleteInterruptedUploads(ctx context.Context, db *database.DB, store *Store) error {
	directory, err := os.Open(store.getPendingDirectory())
	if err != nil {
		return fmt.Errorf("open pending uploads: %w", err)
	}
	defer directory.Close()
	entries, err := directory.Readdir(pendingBatchSize)
	if err != nil && !errors.Is(err, io.EOF) {
		return fmt.Errorf("list pending uploads: %w", err)
	}
	// A modification time follows the host's clock, not the injected one.
	return errors.Join(lo.Map(entries, func(entry fs.FileInfo, _ int) error {
		if time.Since(entry.ModTime()) < interruptedUploadAge {
			return nil
		}
		return deletePendingEntry(ctx, db, store, entry.Name())
	})...)
}

// deletePendingEntry removes a temporary file, or a marker after its photo when that has no row.
func deletePendingEntry(ctx context.Context, db *database.DB, store *Store, name string) error {
	if key, err := uuid.Parse(name); err == nil {
		hasRow, err := db.HasMedia(ctx, key)
		if err != nil {
			return database.WrapError(err, "find media")
		}
		if !hasRow {
			if err := store.Delete(key); err != nil {
				return err
			}
		}
	}
	return removeIfExists(filepath.Join(store.getPendingDirectory(), name))
}
