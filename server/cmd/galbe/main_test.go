package main

import (
	"bytes"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"galbe.fr/server/internal/testsupport"
	"galbe.fr/server/internal/vision"
)

func runCommand(t *testing.T, arguments ...string) error {
	t.Helper()
	command := newRootCommand()
	command.SetArgs(arguments)
	return command.ExecuteContext(t.Context())
}

func TestAnalysePrintsOneLinePerFile(t *testing.T) {
	directory := t.TempDir()
	missingPath, photoPath := filepath.Join(directory, "missing.jpg"), filepath.Join(directory, "door.jpg")
	rotated := testsupport.InsertOrientation(testsupport.EncodeJPEG(t, testsupport.GenerateImage(1800, 900)), 6)
	require.NoError(t, os.WriteFile(photoPath, rotated, 0o600))
	prediction := testsupport.NewPrediction(vision.Dent, 2, 0.75)
	prediction.Region = &vision.Region{X0: 0, Y0: 0.25, X1: 0.5, Y1: 1}
	var classifier testsupport.FakeClassifier
	classifier.SetPrediction(prediction)
	var output bytes.Buffer

	require.NoError(t, analyseFiles(&output, &classifier, []string{missingPath, photoPath}))

	lines := strings.Split(strings.TrimSpace(output.String()), "\n")
	require.Len(t, lines, 2)
	assert.JSONEq(t, fmt.Sprintf(`{"path": "%s", "error": "open %[1]s: no such file or directory"}`, missingPath), lines[0])
	assert.JSONEq(t, fmt.Sprintf(`{
		"path": %q, "width": 800, "height": 1600, "isVehicle": true, "damageType": "dent", "severity": 2,
		"confidence": 0.75, "region": {"x0": 0, "y0": 0.25, "x1": 0.5, "y1": 1}
	}`, photoPath), lines[1])
}

func TestMissingPrerequisiteIsOneLineThatNamesItsSetting(t *testing.T) {
	for name, testCase := range map[string]struct {
		setting, value string
		arguments      []string
	}{
		"no database address":  {"DATABASE_URL", "", []string{"migrate"}},
		"no PostgreSQL server": {"DATABASE_URL", "postgres:///galbe?host=" + t.TempDir(), []string{"migrate"}},
		"no media directory":   {"MEDIA_DIRECTORY", "", []string{"serve"}},
		"no library path":      {"ONNXRUNTIME_LIBRARY", "", []string{"analyse", "door.jpg"}},
		"no library file":      {"ONNXRUNTIME_LIBRARY", filepath.Join(t.TempDir(), "missing.so"), []string{"analyse", "door.jpg"}},
	} {
		t.Run(name, func(t *testing.T) {
			t.Setenv(testCase.setting, testCase.value)

			err := runCommand(t, testCase.arguments...)

			require.ErrorContains(t, err, testCase.setting)
			assert.NotContains(t, err.Error(), "\n")
		})
	}
}
