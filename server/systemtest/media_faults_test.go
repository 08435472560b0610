package systemtest

import (
	"net/http"
	"runtime"
	"syscall"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// listMessagePhotoParts uses the purpose that the model does not check.
func listMessagePhotoParts(content []byte) []testsupport.FormPart {
	return []testsupport.FormPart{
		{Name: "purpose", Content: []byte(api.MediaPurposeMessage)},
		{Name: "file", FileName: "photo.jpg", Content: content},
	}
}

func uploadMessagePhoto(client *testsupport.Client, content []byte) *testsupport.Response {
	return client.PostForm("/media", listMessagePhotoParts(content)...)
}

// startReplicaWithFullDisk makes every write past a file's first block fail, as on a full disk. Filling
// a real file system would need root.
func (d *deployment) startReplicaWithFullDisk() *process {
	d.t.Helper()
	return startProcess(d.t, d.listSettings(), "/bin/sh", "-c", `ulimit -f 1 && exec "$0" serve`, getBinaryPath(d.t))
}

func TestFullMediaDirectoryRefusesAnUploadAndKeepsNoPartOfIt(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	replica := d.startReplicaWithFullDisk()

	response := uploadMessagePhoto(d.NewGuest().WithBaseURL(replica.waitForURL()), testsupport.GenerateJPEG(640, 480, testsupport.JPEGEncoding{}))

	response.RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeStorageFull)
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
	replica.waitForLog(`"level":"ERROR".*save photo.*file too large.*"request_id":"` + response.Header.Get("X-Request-Id"))
	assert.Zero(t, d.CountRows("media"))
	assert.Empty(t, d.ListMediaFiles())
}

func TestFullTemporaryDirectoryRefusesALargeUploadLikewise(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	guest := d.NewGuest().WithBaseURL(d.startReplicaWithFullDisk().waitForURL())

	uploadMessagePhoto(guest, make([]byte, 1100<<10)).RequireProblem(http.StatusServiceUnavailable, api.ProblemCodeStorageFull)
}

func TestFullMediaDirectoryStillServesPhotosAndBookings(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	c := d.createAcceptedCases(1, 1)[0]

	replica := d.startReplicaWithFullDisk()

	c.Driver.WithBaseURL(replica.waitForURL()).Get("/media/" + c.Input.Items[0].PhotoKeys[0].String()).RequireStatus(http.StatusOK)
	bookSlot(c, replica).RequireStatus(http.StatusCreated)
}

func TestFilesOfAnUploadKilledBeforeItsRowAreDeleted(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	replica := d.startReplica()
	guest := d.NewGuest().WithBaseURL(replica.waitForURL())
	unblock := d.lockTable("media", "EXCLUSIVE")
	contentType, body := testsupport.EncodeForm(t, listMessagePhotoParts(smallPhoto)...)
	go func() { _, _ = guest.TrySend(http.MethodPost, "/media", contentType, body) }() // The kill makes it fail.
	d.WaitUntil(`EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND query LIKE '-- name: InsertMedia %')`)
	replica.kill()
	d.dropReplicaConnections()
	unblock()
	require.Len(t, d.ListMediaFiles(), 3)

	d.AgeMediaFiles(2 * time.Hour)
	d.ageJobs(2 * time.Hour)
	d.startReplica()

	assert.Eventually(t, func() bool { return len(d.ListMediaFiles()) == 0 }, waitTimeout, pollInterval)
}

// This test is not parallel, so it runs while the test process is small: on Linux, a child's peak memory
// starts at its parent's.
func TestCostliestAcceptedPhotosKeepTheServerUnder500MB(t *testing.T) {
	d := newDeployment(t)
	replica := d.startReplica()
	guest := d.NewGuest().WithBaseURL(replica.waitForURL())

	for _, file := range [][]byte{
		testsupport.GenerateJPEG(8000, 8000, testsupport.JPEGEncoding{}),
		testsupport.GenerateJPEG(4128, 4128, testsupport.JPEGEncoding{IsProgressive: true}),
		testsupport.GenerateJPEG(5648, 5648, testsupport.JPEGEncoding{IsCMYK: true}),
	} {
		uploadMessagePhoto(guest, file).RequireStatus(http.StatusCreated)
	}

	replica.kill()
	// macOS reports bytes, and Linux kibibytes.
	peakBytes := replica.waitForExit().SysUsage().(*syscall.Rusage).Maxrss * lo.Ternary[int64](runtime.GOOS == "darwin", 1, 1024)
	t.Logf("peak resident memory: %d MB", peakBytes/1e6)
	assert.Less(t, peakBytes, int64(500e6))
}
