package main

import (
	"net/http"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/storetest"
)

const noResponse = 0

func newPublishedDatabase(t *testing.T) *storetest.Database {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.SeedPlaces(t, directorytest.NewPlace("a"))
	runCommand(t, database.URL, "publish")
	return database
}

// blockInsert makes the next insert into table wait. It calls startInsert, and
// returns when the insert is waiting. unblock lets the insert continue.
func blockInsert(t *testing.T, database *storetest.Database, table string, startInsert func()) (unblock func()) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), database.URL)
	require.NoError(t, err)
	_, err = connection.Exec(t.Context(), "BEGIN; LOCK TABLE "+table+" IN SHARE MODE")
	require.NoError(t, err)
	startInsert()
	waitUntil(t, "the insert is blocked", func() bool {
		const query = "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		return len(storetest.QueryColumn[int](t, database, query)) > 0
	})
	return func() { require.NoError(t, connection.Close(t.Context())) }
}

func TestServerKilledUnderLoadStoresEvery201Once(t *testing.T) {
	database := newPublishedDatabase(t)
	server := startServer(t, database.URL)
	load := startSubmissionLoad(t, server)
	load.waitForResponses(t, http.StatusCreated)

	require.NoError(t, server.Process.Kill())
	load.waitForResponses(t, noResponse)
	load.server.Store(startServer(t, database.URL))
	load.waitForResponses(t, http.StatusCreated)

	load.stopAndAssertStored(t, database)
}

func TestDatabaseOutageUnderLoadStoresEvery201Once(t *testing.T) {
	database := newPublishedDatabase(t)
	proxy := startDatabaseProxy(t, database.URL)
	load := startSubmissionLoad(t, startServer(t, proxy.databaseURL))
	load.waitForResponses(t, http.StatusCreated)

	proxy.setDown(true)
	load.waitForResponses(t, http.StatusServiceUnavailable)
	proxy.setDown(false)
	load.waitForResponses(t, http.StatusCreated)

	load.stopAndAssertStored(t, database)
}

func TestDirectoryIsServedDuringADatabaseOutage(t *testing.T) {
	database := newPublishedDatabase(t)
	proxy := startDatabaseProxy(t, database.URL)
	server := startServer(t, proxy.databaseURL)

	proxy.setDown(true)

	require.Equal(t, http.StatusServiceUnavailable, server.postSubmission(directorytest.NewSubmission()))
	assert.Equal(t, 1, server.getSnapshotVersion())
}

func TestServerStartedDuringADatabaseOutageRecovers(t *testing.T) {
	database := newPublishedDatabase(t)
	proxy := startDatabaseProxy(t, database.URL)
	proxy.setDown(true)
	server := startServer(t, proxy.databaseURL)
	require.Zero(t, server.getSnapshotVersion())

	proxy.setDown(false)

	waitUntil(t, "version 1 is served", func() bool { return server.getSnapshotVersion() == 1 })
}

func TestTwoServersServeANewVersion(t *testing.T) {
	database := newPublishedDatabase(t)
	first, second := startServer(t, database.URL), startServer(t, database.URL)
	database.SeedPlaces(t, directorytest.NewPlace("b"))

	runCommand(t, database.URL, "publish")

	waitUntil(t, "both serve version 2", func() bool { return first.getSnapshotVersion() == 2 && second.getSnapshotVersion() == 2 })
}

func TestTwoServersStoreOneSubmissionOnce(t *testing.T) {
	database := newPublishedDatabase(t)
	submission := directorytest.NewSubmission()

	assert.Equal(t, http.StatusCreated, startServer(t, database.URL).postSubmission(submission))
	assert.Equal(t, http.StatusCreated, startServer(t, database.URL).postSubmission(submission))

	assert.Equal(t, []string{submission.ID}, storetest.QueryColumn[string](t, database, "SELECT id::text FROM submissions"))
}

func TestShutdownCompletesARequestInProgress(t *testing.T) {
	database := newPublishedDatabase(t)
	server := startServer(t, database.URL)
	status := make(chan int, 1)
	unblock := blockInsert(t, database, "submissions", func() {
		go func() { status <- server.postSubmission(directorytest.NewSubmission()) }()
	})

	require.NoError(t, server.Process.Signal(syscall.SIGTERM))
	waitUntil(t, "new connections are refused", func() bool { return server.getSnapshotVersion() == 0 })
	unblock()

	assert.Equal(t, http.StatusCreated, <-status)
	assert.NoError(t, server.Wait())
}

func TestPublishKilledBeforeItsCommitLeavesNoVersion(t *testing.T) {
	database := newPublishedDatabase(t)
	database.SeedPlaces(t, directorytest.NewPlace("b"))
	publish := newCommand(t, database.URL, "publish")
	unblock := blockInsert(t, database, "snapshots", func() { require.NoError(t, publish.Start()) })

	require.NoError(t, publish.Process.Kill())
	require.Error(t, publish.Wait())
	unblock()

	assert.Contains(t, runCommand(t, database.URL, "publish"), "Published version 2 with 2 places.")
}
