package httpapi

import (
	"bytes"
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.LimitParallelism()
	m.Run()
}

// testServer handles requests in process, with a database of its own and a stopped clock.
type testServer struct {
	*Server
	database *storetest.Database
	log      bytes.Buffer
	now      time.Time
}

func newTestServer(t *testing.T, edits ...func(*Options)) *testServer {
	t.Helper()
	t.Parallel()
	server := &testServer{database: storetest.NewDatabase(t), now: time.Date(2027, time.January, 15, 4, 0, 0, 0, time.UTC)}
	options := Options{
		Snapshots:           server.database,
		Submissions:         server.database,
		SubmissionRateLimit: 60,
		Logger:              slog.New(slog.NewJSONHandler(&server.log, nil)),
		Now:                 func() time.Time { return server.now },
	}
	for _, edit := range edits {
		edit(&options)
	}
	var err error
	server.Server, err = NewServer(options)
	require.NoError(t, err)
	return server
}

// send takes headers as name and value pairs. The client's address is 192.0.2.1.
func (server *testServer) send(method, path string, body []byte, headers ...string) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, bytes.NewReader(body))
	for index := 0; index < len(headers); index += 2 {
		request.Header.Set(headers[index], headers[index+1])
	}
	response := httptest.NewRecorder()
	server.router.ServeHTTP(response, request)
	return response
}

func (server *testServer) get(path string, headers ...string) *httptest.ResponseRecorder {
	return server.send(http.MethodGet, path, nil, headers...)
}

// decodeBody first checks the response against the OpenAPI schema schemaName.
func decodeBody[T any](t *testing.T, response *httptest.ResponseRecorder, schemaName string) T {
	t.Helper()
	var document any
	require.NoError(t, json.Unmarshal(response.Body.Bytes(), &document))
	require.NoError(t, api.GetSchema(schemaName).VisitJSON(document))
	var value T
	decoder := json.NewDecoder(bytes.NewReader(response.Body.Bytes()))
	decoder.DisallowUnknownFields()
	require.NoError(t, decoder.Decode(&value))
	return value
}

func assertError(t *testing.T, response *httptest.ResponseRecorder, expectedStatus int, expectedCode api.ErrorCode) {
	t.Helper()
	assert.Equal(t, expectedStatus, response.Code)
	assert.Equal(t, expectedCode, decodeBody[api.APIError](t, response, "ApiError").Code)
}

func TestUnknownPathGetsAJSONError(t *testing.T) {
	server := newTestServer(t)

	assertError(t, server.get("/places"), http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestPanicGetsAJSONErrorWithoutDetail(t *testing.T) {
	server := newTestServer(t, func(options *Options) { options.Submissions = nil })

	response := server.postSubmission(t, newSubmission())

	assertError(t, response, http.StatusInternalServerError, api.ErrorCodeInternal)
	assert.NotContains(t, response.Body.String(), "nil pointer")
}

func TestNewServerRefusesAnInvalidProxy(t *testing.T) {
	_, err := NewServer(Options{TrustedProxies: []string{"proxy.example"}})

	assert.ErrorContains(t, err, "TRUSTED_PROXIES")
}
