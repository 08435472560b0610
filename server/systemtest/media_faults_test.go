package systemtest

import (
	"io/fs"
	"net/http"
	"os"
	"runtime"
	"syscall"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

// uploadMessagePhoto uploads with the purpose that the model does not check.
func uploadMessagePhoto(client *testsupport.Client, content []byte) *testsupport.Response {
	return client.PostForm("/media",
		testsupport.FormPart{Name: "purpose", Content: []byte(api.MediaPurposeMessage)},
		testsupport.FormPart{Name: "file", FileName: "photo.jpg", Content: content})
}

func (d *deployment) listMediaFiles() []string {
	return lo.Must(fs.Glob(os.DirFS(d.MediaDirectory), "*/*"))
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

	response.RequireProblem(http.StatusInternalServerError, api.ProblemCodeInternal)
	replica.waitForLog(`"level":"ERROR".*save photo.*file too large.*"request_id":"` + response.Header.Get("X-Request-Id"))
	assert.Zero(t, d.CountRows("media"))
	assert.Empty(t, d.listMediaFiles())
}

func TestFullMediaDirectoryStillServesPhotosAndBookings(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	c := d.createAcceptedCases(1, 1)[0]

	replica := d.startReplicaWithFullDisk()

	c.Driver.WithBaseURL(replica.waitForURL()).Get("/media/" + c.Input.Items[0].PhotoKeys[0].String()).RequireStatus(http.StatusOK)
	bookSlot(c, replica).RequireStatus(http.StatusCreated)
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
