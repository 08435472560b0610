package main

import (
	"bytes"
	"encoding/csv"
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/api"
	"galbe.fr/server/internal/testsupport"
)

func setAllowsTraining(client *testsupport.Client, allowsTraining bool) *testsupport.Response {
	return client.SendJSON(http.MethodPatch, "/me", api.UserUpdate{AllowsTraining: &allowsTraining})
}

// completeCase finishes a repair whose scratch the repairer corrects to a severe dent when isLabelled.
func completeCase(t *testing.T, isLabelled bool) *testsupport.Case {
	t.Helper()
	server := startServer(t)
	server.Clock.Set(testsupport.StartTime)
	t.Setenv("MEDIA_DIRECTORY", server.MediaDirectory)
	c := testsupport.NewCase(server.NewDriver(), server.CreateShop(), "in_repair")
	labels := []api.DamageProposal{{ItemID: c.Input.Items[0].ID, DamageType: "dent", Severity: 3}}
	c.RequireShopAction("finish", api.CompletionInput{Labels: lo.Ternary(isLabelled, &labels, nil)})
	return c
}

func exportManifest(t *testing.T) (outputDirectory string, rows [][]string) {
	t.Helper()
	outputDirectory = t.TempDir()
	require.NoError(t, runCommand(t, "export-training-data", outputDirectory))
	content, err := os.ReadFile(filepath.Join(outputDirectory, "manifest.csv"))
	require.NoError(t, err)
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return outputDirectory, records[1:]
}

func TestExportWritesThePhotoWithTheRepairersLabel(t *testing.T) {
	c := completeCase(t, true)
	setAllowsTraining(c.Driver, true).RequireStatus(http.StatusOK)

	outputDirectory, rows := exportManifest(t)

	require.Len(t, rows, 1)
	assert.Equal(t, []string{"galbe", "1", "dent", "dent", "3", "", "dent", "0"}, rows[0][2:])
	actual, err := os.ReadFile(filepath.Join(outputDirectory, rows[0][0]))
	require.NoError(t, err)
	assert.Equal(t, c.Driver.Get(c.GetCase().Request.Items[0].Photos[0].URL).Body, actual)
}

func TestExportOmitsADriverByDefault(t *testing.T) {
	completeCase(t, true)

	_, rows := exportManifest(t)

	assert.Empty(t, rows)
}

func TestExportOmitsADriverThatOptedOutAgain(t *testing.T) {
	c := completeCase(t, true)
	setAllowsTraining(c.Driver, true).RequireStatus(http.StatusOK)
	setAllowsTraining(c.Driver, false).RequireStatus(http.StatusOK)

	_, rows := exportManifest(t)

	assert.Empty(t, rows)
}

func TestExportOmitsAnUnlabelledItem(t *testing.T) {
	setAllowsTraining(completeCase(t, false).Driver, true).RequireStatus(http.StatusOK)

	_, rows := exportManifest(t)

	assert.Empty(t, rows)
}

func TestExportRefusesADirectoryThatHoldsAnEarlierOne(t *testing.T) {
	completeCase(t, true)
	outputDirectory, _ := exportManifest(t)

	assert.ErrorContains(t, runCommand(t, "export-training-data", outputDirectory), "is not empty")
}

func TestOnlyADriverOptsInToTraining(t *testing.T) {
	setAllowsTraining(testsupport.NewServer(t).CreateShop().Client, true).RequireValidationErrors(testsupport.FieldErrors{"allowsTraining": "invalid"})
}
