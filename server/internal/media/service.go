package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"galbe.fr/server/internal/auth"
	"galbe.fr/server/internal/clock"
	"galbe.fr/server/internal/database"
	"galbe.fr/server/internal/database/dbgen"
	"galbe.fr/server/internal/problem"
	"galbe.fr/server/internal/vision"
)

// Service implements the use cases of photos.
type Service struct {
	db         *database.DB
	store      *Store
	classifier vision.Classifier
	clock      clock.Clock
	logger     *slog.Logger
	limiter    *limiter
}

// NewService returns a Service in which a photo waits at most queueTimeout to be processed.
func NewService(
	db *database.DB, store *Store, classifier vision.Classifier, clock clock.Clock, logger *slog.Logger,
	queueTimeout time.Duration,
) *Service {
	return &Service{db: db, store: store, classifier: classifier, clock: clock, logger: logger, limiter: newLimiter(queueTimeout)}
}

// Content is an open JPEG file.
type Content struct {
	io.ReadCloser

	ByteCount int64
	// IsPublic reports that anyone may read the photo.
	IsPublic bool
}

// OpenPhoto opens a photo that caller uploaded, one that was submitted to caller's shop, one that
// was shared on caller's case, or one of an approved repairer's shop. A curator opens those of any
// shop. Errors: NotFound.
func (s *Service) OpenPhoto(ctx context.Context, caller auth.Caller, key uuid.UUID, size Size) (Content, error) {
	owner := caller.ToOwner()
	access, err := s.db.GetMediaAccess(ctx, dbgen.GetMediaAccessParams{
		Key: key, RepairerID: caller.RepairerID, UserID: owner.UserID, DeviceHash: owner.DeviceHash, Now: s.clock.Now(),
	})
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return Content{}, fmt.Errorf("get media access: %w", err)
	}
	isAuthorised := access.IsPublic || access.IsSubmitted || access.IsShared || access.IsShopPhoto && caller.Role == auth.RoleCurator ||
		caller.IsOwner(auth.Owner{UserID: access.UserID, DeviceHash: access.DeviceHash})
	if !isAuthorised || access.IsExpired {
		return Content{}, problem.NewNotFoundError("photo", key)
	}
	file, err := s.store.Open(key, size)
	if err != nil {
		return Content{}, fmt.Errorf("open photo: %w", err)
	}
	info, err := file.Stat()
	if err != nil {
		return Content{}, errors.Join(fmt.Errorf("read photo size: %w", err), file.Close())
	}
	return Content{ReadCloser: file, ByteCount: info.Size(), IsPublic: access.IsPublic}, nil
}
