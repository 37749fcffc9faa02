// Package input reads an editor's file within the import limits.
package input

import (
	"fmt"
	"io"
	"os"
	"path/filepath"
)

// Limits of one import.
const (
	MaxBytes    = 100 << 20
	MaxRowCount = 200_000
)

// Errors for input past a limit.
var (
	ErrTooLarge    = fmt.Errorf("the file exceeds the limit of %d MB; split it", MaxBytes>>20)
	ErrTooManyRows = fmt.Errorf("the file exceeds the limit of %d rows; split it", MaxRowCount)
)

// ReadFile returns the content of path, or ErrTooLarge.
func ReadFile(path string) ([]byte, error) {
	file, err := os.Open(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()

	content, err := io.ReadAll(io.LimitReader(file, MaxBytes+1))
	if err != nil {
		return nil, err
	}
	if len(content) > MaxBytes {
		return nil, ErrTooLarge
	}
	return content, nil
}
