package cli

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.LimitParallelism()
	m.Run()
}

// runner runs gabay commands in process against a database of its own.
type runner struct {
	t         *testing.T
	database  *storetest.Database
	variables map[string]string
	now       time.Time
}

type commandResult struct {
	exitCode int
	stdout   string
	stderr   string
}

// newRunner marks the test as parallel. Its clock reads 2027-01-15 12:00 in Manila.
func newRunner(t *testing.T) *runner {
	t.Helper()
	t.Parallel()
	database := storetest.NewDatabase(t)
	return &runner{
		t:         t,
		database:  database,
		variables: map[string]string{"DATABASE_URL": database.URL},
		now:       time.Date(2027, time.January, 15, 4, 0, 0, 0, time.UTC),
	}
}

func (runner *runner) run(arguments ...string) commandResult {
	var stdout, stderr strings.Builder
	exitCode := Run(runner.t.Context(), arguments, Environment{
		Variables: runner.variables,
		Stdout:    &stdout,
		Stderr:    &stderr,
		Now:       func() time.Time { return runner.now },
	})
	return commandResult{exitCode, stdout.String(), stderr.String()}
}

func (runner *runner) requireSuccess(arguments ...string) commandResult {
	runner.t.Helper()
	result := runner.run(arguments...)
	require.Zero(runner.t, result.exitCode, "gabay %v failed: %s", arguments, result.stderr)
	return result
}

func (runner *runner) requireFailure(arguments ...string) commandResult {
	runner.t.Helper()
	result := runner.run(arguments...)
	require.NotZero(runner.t, result.exitCode, "gabay %v succeeded: %s", arguments, result.stdout)
	return result
}

// runJSON runs a command with --json and decodes its output.
func runJSON[T any](runner *runner, arguments ...string) T {
	runner.t.Helper()
	var value T
	result := runner.requireSuccess(append(arguments, "--json")...)
	require.NoError(runner.t, json.Unmarshal([]byte(result.stdout), &value))
	return value
}
