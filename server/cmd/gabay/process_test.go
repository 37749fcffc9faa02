package main

import (
	"bufio"
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"os"
	"os/exec"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/storetest"
)

const (
	runMainVariable = "GABAY_TEST_RUN_MAIN"
	waitTimeout     = 30 * time.Second
	waitInterval    = 20 * time.Millisecond
)

var client = &http.Client{Timeout: waitTimeout, Transport: &http.Transport{MaxIdleConnsPerHost: 16}}

// TestMain lets the tests start the test binary as a real gabay process.
func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
	}
	storetest.LimitParallelism()
	m.Run()
}

// newCommand returns a gabay process that is killed when the test ends.
func newCommand(t *testing.T, databaseURL string, arguments ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), os.Args[0], arguments...)
	command.Env = append(os.Environ(), runMainVariable+"=1", "DATABASE_URL="+databaseURL,
		"HOST=127.0.0.1", "PORT=0", "SUBMISSION_RATE_LIMIT=1000000")
	return command
}

func runCommand(t *testing.T, databaseURL string, arguments ...string) string {
	t.Helper()
	output, err := newCommand(t, databaseURL, arguments...).CombinedOutput()
	require.NoError(t, err, "%s", output)
	return string(output)
}

type serverProcess struct {
	*exec.Cmd
	url string
}

// startServer returns after the server has logged its address.
func startServer(t *testing.T, databaseURL string) *serverProcess {
	t.Helper()
	command := newCommand(t, databaseURL, "serve")
	log, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	scanner := bufio.NewScanner(log)
	for scanner.Scan() {
		var entry struct{ Address string }
		require.NoError(t, json.Unmarshal(scanner.Bytes(), &entry), scanner.Text())
		if entry.Address != "" {
			go func() { _, _ = io.Copy(io.Discard, log) }()
			return &serverProcess{command, "http://" + entry.Address}
		}
	}
	require.FailNow(t, "the server exited before it listened")
	return nil
}

// postSubmission returns the HTTP status, or 0 if no response arrived.
func (server *serverProcess) postSubmission(submission api.Submission) int {
	body, err := json.Marshal(submission)
	if err != nil {
		return 0
	}
	response, err := client.Post(server.url+"/submissions", "application/json", bytes.NewReader(body))
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	_, _ = io.Copy(io.Discard, response.Body)
	return response.StatusCode
}

// getSnapshotVersion returns 0 if the server sends no snapshot.
func (server *serverProcess) getSnapshotVersion() int {
	response, err := client.Get(server.url + "/directory/snapshot")
	if err != nil {
		return 0
	}
	defer response.Body.Close()
	var snapshot api.Snapshot
	if json.NewDecoder(response.Body).Decode(&snapshot) != nil {
		return 0
	}
	return snapshot.Meta.Version
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !condition(); time.Sleep(waitInterval) {
		require.True(t, time.Now().Before(deadline), "timed out waiting until %s", description)
	}
}
