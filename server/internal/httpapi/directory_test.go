package httpapi

import (
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/publish"
)

func (server *testServer) publishPlaces(t *testing.T, places ...directory.Place) {
	t.Helper()
	server.database.SeedPlaces(t, places...)
	_, err := publish.Publish(t.Context(), server.database.Store, publish.Options{Now: server.now})
	require.NoError(t, err)
	server.cache.refresh(t.Context())
}

func TestDirectoryCallsAnswer503BeforeTheFirstPublish(t *testing.T) {
	server := newTestServer(t)
	server.cache.refresh(t.Context())

	assertError(t, server.get("/directory/version"), http.StatusServiceUnavailable, api.ErrorCodeNotPublished)
	assertError(t, server.get("/directory/snapshot"), http.StatusServiceUnavailable, api.ErrorCodeNotPublished)
}

func TestVersionDescribesTheLatestPublish(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a"))
	server.publishPlaces(t, directorytest.NewPlace("b"))

	version := decodeBody[api.DirectoryVersion](t, server.get("/directory/version"), "DirectoryVersion")

	assert.Equal(t, api.DirectoryVersion{Version: 2, PublishedAt: server.now, PlaceCount: 2}, version)
}

func TestSnapshotMatchesTheOpenAPISchema(t *testing.T) {
	server := newTestServer(t)
	server.database.SeedPlaces(t, directorytest.NewMosque("mosque"))
	maghrib := directorytest.NewIqamahTime("mosque", api.PrayerMaghrib, "")
	maghrib.OffsetMinutes = new(0)
	server.database.SeedIqamahTimes(t, maghrib)
	server.publishPlaces(t, directorytest.NewPlace("merged", func(place *directory.Place) {
		place.Status, place.MergedIntoID = directory.StatusRemoved, "mosque"
	}))

	response := server.get("/directory/snapshot")

	snapshot := decodeBody[api.Snapshot](t, response, "Snapshot")
	assert.Equal(t, "Masjid mosque", snapshot.Places[0].Name)
	assert.Equal(t, new(0), snapshot.IqamahTimes[0].OffsetMinutes)
	assert.Equal(t, map[string]string{"merged": "mosque"}, snapshot.PlaceRedirects)
}

func TestSnapshotWithoutTimetablesOrRedirectsHasNoNull(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a", func(place *directory.Place) { place.Badges, place.Tags = nil, nil }))

	assert.NotContains(t, server.get("/directory/snapshot").Body.String(), "null")
}

func TestSnapshotEncodingsHaveTheSameContent(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a"))

	decompressor, err := gzip.NewReader(server.get("/directory/snapshot", "Accept-Encoding", "gzip").Body)
	require.NoError(t, err)
	decompressed, err := io.ReadAll(decompressor)

	require.NoError(t, err)
	assert.Equal(t, server.get("/directory/snapshot").Body.String(), string(decompressed))
}

func TestSnapshotEncodingFollowsAcceptEncoding(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a"))

	for acceptEncoding, expectedEncoding := range map[string]string{
		"gzip": "gzip", "br, GZIP, deflate": "gzip", "br;q=1.0, gzip;q=0.8": "gzip", "gzip; q=1.0": "gzip",
		"": "", "br": "", "gzip;q=0": "", "gzip;q=0.000, identity": "",
	} {
		response := server.get("/directory/snapshot", "Accept-Encoding", acceptEncoding)

		assert.Equal(t, expectedEncoding, response.Header().Get("Content-Encoding"), acceptEncoding)
	}
}

func TestSnapshotIsNotModifiedUntilTheNextPublish(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a"))
	entityTag := server.get("/directory/snapshot").Header().Get("ETag")

	assert.Equal(t, http.StatusNotModified, server.get("/directory/snapshot", "If-None-Match", entityTag).Code)
	server.publishPlaces(t, directorytest.NewPlace("b"))
	assert.Equal(t, http.StatusOK, server.get("/directory/snapshot", "If-None-Match", entityTag).Code)
}

func TestHealthReportsAnUnreachableDatabase(t *testing.T) {
	server := newTestServer(t)
	server.publishPlaces(t, directorytest.NewPlace("a"))
	require.NoError(t, server.database.Close())
	server.cache.refresh(t.Context())

	health := decodeBody[api.Health](t, server.get("/healthz"), "Health")

	assert.Equal(t, api.Health{DatabaseReachable: false, DirectoryVersion: new(1)}, health)
}
