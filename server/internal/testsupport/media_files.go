package testsupport

import (
	"os"
	"path/filepath"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

// ListMediaFiles returns the path of every file in the media directory, temporary ones included.
func (s *Server) ListMediaFiles() []string {
	return lo.Must(filepath.Glob(filepath.Join(s.MediaDirectory, "*", "*")))
}

// AgeMediaFiles dates every file in the media directory age ago.
func (s *Server) AgeMediaFiles(age time.Duration) {
	s.tb.Helper()
	for _, path := range s.ListMediaFiles() {
		require.NoError(s.tb, os.Chtimes(path, time.Time{}, time.Now().Add(-age)))
	}
}
