package media_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/internal/media"
	"galbe.fr/server/internal/photo"
	"galbe.fr/server/internal/testsupport"
)

func createPendingFile(t *testing.T, server *testsupport.Server, name string) {
	t.Helper()
	require.NoError(t, os.WriteFile(filepath.Join(server.MediaDirectory, "pending", name), nil, 0o600))
}

// createInterruptedUpload leaves a marker and two renditions without a row.
func createInterruptedUpload(t *testing.T, server *testsupport.Server) {
	t.Helper()
	key := uuid.New()
	createPendingFile(t, server, key.String())
	require.NoError(t, server.MediaStore.Save(key, photo.Renditions{}))
}

func deleteInterruptedUploads(t *testing.T, server *testsupport.Server) {
	t.Helper()
	require.NoError(t, media.DeleteInterruptedUploads(t.Context(), server.DB, server.MediaStore))
}

func TestUploadInProgressKeepsItsFiles(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	createInterruptedUpload(t, server)
	server.AgeMediaFiles(50 * time.Minute)

	deleteInterruptedUploads(t, server)

	assert.Len(t, server.ListMediaFiles(), 3)
}

func TestAbandonedTemporaryFileIsDeleted(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	createPendingFile(t, server, "."+uuid.NewString()+"-full.jpg123")
	server.AgeMediaFiles(2 * time.Hour)

	deleteInterruptedUploads(t, server)

	assert.Empty(t, server.ListMediaFiles())
}

func TestPhotoWithARowOutlivesItsMarker(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	guest := server.NewGuest()
	uploaded := guest.UploadPhoto()
	createPendingFile(t, server, uploaded.Key.String())
	server.AgeMediaFiles(2 * time.Hour)

	deleteInterruptedUploads(t, server)

	guest.Get(uploaded.URL).RequireStatus(http.StatusOK)
	assert.Len(t, server.ListMediaFiles(), 2)
}

func TestEmptyDatabaseDeletesNoAcknowledgedPhoto(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	server.NewGuest().UploadPhoto()
	server.AgeMediaFiles(2 * time.Hour)
	server.ExecuteSQL("DELETE FROM media")

	deleteInterruptedUploads(t, server)

	assert.Len(t, server.ListMediaFiles(), 2)
}

func TestReplicasDeleteTheSameUploadsWithoutAnError(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	for range 20 {
		createInterruptedUpload(t, server)
	}
	server.AgeMediaFiles(2 * time.Hour)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error { return media.DeleteInterruptedUploads(t.Context(), server.DB, server.MediaStore) })
	}

	require.NoError(t, group.Wait())
	assert.Empty(t, server.ListMediaFiles())
}

func TestOneRunDeletesAtMost500Uploads(t *testing.T) {
	t.Parallel()
	server := testsupport.NewServer(t)
	for _, name := range lo.Times(510, func(int) string { return uuid.NewString() }) {
		createPendingFile(t, server, name)
	}
	server.AgeMediaFiles(2 * time.Hour)

	deleteInterruptedUploads(t, server)

	assert.Len(t, server.ListMediaFiles(), 10)
}
