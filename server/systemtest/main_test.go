// Package systemtest tests the release binary: its faults, its operation and its access control.
package systemtest

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"sync"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

var (
	outputDirectory string
	// The build runs inside a test, so that `go test` sees the files that it reads and caches no stale result.
	buildBinaryOnce = sync.OnceValues(buildBinary)
)

func TestMain(m *testing.M) {
	outputDirectory = lo.Must(os.MkdirTemp("", "galbe-systemtest-"))
	defer os.RemoveAll(outputDirectory)
	m.Run()
}

func getBinaryPath(t *testing.T) string {
	t.Helper()
	binaryPath, err := buildBinaryOnce()
	require.NoError(t, err)
	return binaryPath
}

// buildBinary builds from a copy of the module and deletes that copy, so that the binary can depend on
// no file of the checkout.
func buildBinary() (string, error) {
	binaryPath, sourceDirectory := filepath.Join(outputDirectory, "galbe"), filepath.Join(outputDirectory, "source")
	if err := os.CopyFS(sourceDirectory, os.DirFS("..")); err != nil {
		return "", fmt.Errorf("copy module: %w", err)
	}
	build := exec.CommandContext(context.Background(), "go", "build", "-C", sourceDirectory, "-ldflags=-w", "-o", binaryPath, "./cmd/galbe")
	if output, err := build.CombinedOutput(); err != nil {
		return "", fmt.Errorf("build galbe: %w\n%s", err, output)
	}
	return binaryPath, os.RemoveAll(sourceDirectory)
}
