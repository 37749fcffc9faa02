// Package importertest provides files and boundaries for the importers' tests.
package importertest

import (
	"os"
	"path/filepath"
	"runtime"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/importer/diagnostic"
)

// WriteFile saves lines in a temporary file called name and returns its path.
func WriteFile(t testing.TB, name string, lines ...string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(strings.Join(lines, "\n")), 0o600))
	return path
}

// GetBoundariesDirectory returns a directory with rectangles for Manila,
// Parañaque, Davao City and Sitangkai.
func GetBoundariesDirectory() string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "..", "..", "boundary", "testdata")
}

// LoadBoundaries indexes GetBoundariesDirectory.
func LoadBoundaries(t testing.TB) *boundary.Index {
	t.Helper()
	index, err := boundary.Load(GetBoundariesDirectory())
	require.NoError(t, err)
	return index
}

// FormatEntries returns each entry as the command prints it.
func FormatEntries(entries []diagnostic.Entry) []string {
	var lines []string
	for _, entry := range entries {
		lines = append(lines, entry.String())
	}
	return lines
}
