package media

import (
	"errors"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/google/renameio/v2"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/internal/photo"
)

const (
	directoryMode = 0o750
	fileMode      = 0o640
	shardCount    = 256
	// pendingDirectoryName holds the temporary files and the markers of the uploads in progress.
	pendingDirectoryName = "pending"
)

// Size selects a rendition of a photo.
type Size string

// The sizes.
const (
	SizeFull      Size = "full"
	SizeThumbnail Size = "thumbnail"
)

// Store keeps the files of photos in a directory that replicas can share. The first byte of a key
// names its subdirectory.
type Store struct {
	directory string
}

// NewStore creates directory and its subdirectories when they are missing.
func NewStore(directory string) (*Store, error) {
	shardNames := lo.Times(shardCount, func(shard int) string { return fmt.Sprintf("%02x", shard) })
	for _, name := range append(shardNames, pendingDirectoryName) {
		if err := os.MkdirAll(filepath.Join(directory, name), directoryMode); err != nil {
			return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
		}
	}
	if err := syncDirectory(directory); err != nil {
		return nil, fmt.Errorf("sync MEDIA_DIRECTORY: %w", err)
	}
	return &Store{directory: directory}, nil
}

// Save writes both renditions atomically. They are on stable storage when it returns.
func (s *Store) Save(key uuid.UUID, renditions photo.Renditions) error {
	var group errgroup.Group
	for size, content := range map[Size][]byte{SizeFull: renditions.Full, SizeThumbnail: renditions.Thumbnail} {
		group.Go(func() error {
			return renameio.WriteFile(s.getPath(key, size), content, fileMode, renameio.WithTempDir(s.getPendingDirectory()))
		})
	}
	err := group.Wait()
	if err == nil {
		err = syncDirectory(s.getShardDirectory(key))
	}
	if err != nil {
		return errors.Join(fmt.Errorf("save photo %s: %w", key, err), s.Delete(key))
	}
	return nil
}

// Open opens a rendition. The error wraps fs.ErrNotExist when there is none.
func (s *Store) Open(key uuid.UUID, size Size) (*os.File, error) {
	return os.Open(s.getPath(key, size))
}

// Delete removes both renditions. A missing file is not an error.
func (s *Store) Delete(key uuid.UUID) error {
	for _, size := range []Size{SizeFull, SizeThumbnail} {
		if err := removeIfExists(s.getPath(key, size)); err != nil {
			return fmt.Errorf("delete photo %s: %w", key, err)
		}
	}
	return nil
}

func (s *Store) getPendingDirectory() string {
	return filepath.Join(s.directory, pendingDirectoryName)
}

func (s *Store) getShardDirectory(key uuid.UUID) string {
	return filepath.Join(s.directory, key.String()[:2])
}

func (s *Store) getPath(key uuid.UUID, size Size) string {
	return filepath.Join(s.getShardDirectory(key), fmt.Sprintf("%s-%s.jpg", key, size))
}

func removeIfExists(path string) error {
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}

// syncDirectory makes the creation and renaming of the directory's entries durable.
func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}
