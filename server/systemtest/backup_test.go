package systemtest

import (
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func runScript(t *testing.T, settings []string, name, backupDirectory string) error {
	t.Helper()
	command := exec.CommandContext(t.Context(), filepath.Join("..", "scripts", name), backupDirectory)
	command.Env = slices.Concat(os.Environ(), settings)
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s needs psql, pg_dump and pg_restore on PATH: %w: %s", name, err, output)
	}
	return nil
}

// restoreBackup returns the settings of a new database and media directory, and the names of its files.
func restoreBackup(t *testing.T, backupDirectory string) (settings, fileNames []string) {
	t.Helper()
	mediaDirectory := filepath.Join(t.TempDir(), "media")
	settings = []string{"DATABASE_URL=" + testsupport.CreateEmptyDatabase(t), "MEDIA_DIRECTORY=" + mediaDirectory}
	require.NoError(t, runScript(t, settings, "restore.sh", backupDirectory))
	paths := lo.Must(filepath.Glob(filepath.Join(mediaDirectory, "*", "*")))
	return settings, lo.Map(paths, func(path string, _ int) string { return filepath.Base(path) })
}

func TestRestoredBackupServesTheSameCasesPhotosAndEmails(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	cases := d.createAcceptedCases(2, 1)
	booked := cases[0]
	booked.Book(slotStart).RequireStatus(http.StatusCreated)
	backupDirectory := filepath.Join(t.TempDir(), "backup")

	require.NoError(t, runScript(t, d.listSettings(), "backup.sh", backupDirectory))
	restoredSettings, _ := restoreBackup(t, backupDirectory)

	unblock := d.inbox.BlockDeliveries()
	replica := d.startReplica(restoredSettings...)
	photoPath := "/media/" + booked.Input.Items[0].PhotoKeys[0].String()
	for _, path := range []string{"/cases/" + booked.Input.ID.String(), photoPath, photoPath + "?size=thumbnail"} {
		actual := booked.Driver.WithBaseURL(replica.waitForURL()).Get(path)
		actual.RequireStatus(http.StatusOK)
		assert.Equal(t, booked.Driver.Get(path).Body, actual.Body, path)
	}
	bookSlot(cases[1], replica).RequireProblem(http.StatusConflict, api.ProblemCodeSlotTaken)
	require.Eventually(t, func() bool { return d.inbox.WaitingDeliveryCount.Load() == 2 }, waitTimeout, pollInterval)
	unblock()
}

func TestBackupHasTheFilesOfExactlyItsRowsWhilePhotosChange(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	guest := d.NewGuest()
	deletedKey := guest.UploadPhoto().Key.String()
	backupDirectory := filepath.Join(t.TempDir(), "backup")
	resumeDump := d.lockTable("forecasts", "ACCESS EXCLUSIVE")
	var backup errgroup.Group
	backup.Go(func() error { return runScript(t, d.listSettings(), "backup.sh", backupDirectory) })
	d.waitForBlockedQuery("forecasts")

	guest.SendJSON(http.MethodDelete, "/device/requests", nil).RequireStatus(http.StatusNoContent)
	d.NewGuest().UploadPhoto()
	d.StartWorkers()
	d.WaitUntil("EXISTS (SELECT FROM river_job WHERE kind = 'delete_photo_files' AND attempted_at IS NOT NULL AND state <> 'running')")
	resumeDump()

	require.NoError(t, backup.Wait())
	_, fileNames := restoreBackup(t, backupDirectory)
	assert.Equal(t, []string{deletedKey + "-full.jpg", deletedKey + "-thumbnail.jpg"}, fileNames)
}

func TestBackupSurvivesAMissingFile(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	d.NewGuest().UploadPhoto()
	require.NoError(t, os.Remove(d.ListMediaFiles()[0]))
	backupDirectory := filepath.Join(t.TempDir(), "backup")

	require.NoError(t, runScript(t, d.listSettings(), "backup.sh", backupDirectory))

	_, fileNames := restoreBackup(t, backupDirectory)
	assert.Len(t, fileNames, 1)
}

func TestBackupFailsWhenTheDumpDoes(t *testing.T) {
	t.Parallel()
	d := newDeployment(t)
	toolDirectory := t.TempDir()
	require.NoError(t, os.Symlink(lo.Must(exec.LookPath("false")), filepath.Join(toolDirectory, "pg_dump")))
	settings := append(d.listSettings(), "PATH="+toolDirectory+":"+os.Getenv("PATH"))

	assert.ErrorContains(t, runScript(t, settings, "backup.sh", filepath.Join(t.TempDir(), "backup")), "is incomplete")
}
