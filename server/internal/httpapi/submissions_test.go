package httpapi

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"os"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/storetest"
)

var newSubmission = directorytest.NewSubmission

func (server *testServer) postSubmission(t *testing.T, submission api.Submission, headers ...string) *httptest.ResponseRecorder {
	body, err := json.Marshal(submission)
	assert.NoError(t, err)
	return server.send(http.MethodPost, "/submissions", body, headers...)
}

func (server *testServer) listStoredNames(t *testing.T) []string {
	return storetest.QueryColumn[string](t, server.database, "SELECT name FROM pending_submissions")
}

// The app's form is tested against the same file.
func TestSharedSubmissionCases(t *testing.T) {
	server := newTestServer(t)
	file, err := os.ReadFile("../../api/submission-cases.json")
	require.NoError(t, err)
	var testCases []struct {
		Name          string
		Body          json.RawMessage
		InvalidFields []string
	}
	require.NoError(t, json.Unmarshal(file, &testCases))
	require.NotEmpty(t, testCases)

	for _, testCase := range testCases {
		t.Run(testCase.Name, func(t *testing.T) {
			response := server.send(http.MethodPost, "/submissions", testCase.Body)

			if len(testCase.InvalidFields) == 0 {
				assert.Equal(t, http.StatusCreated, response.Code, response.Body.String())
				return
			}
			require.Equal(t, http.StatusBadRequest, response.Code)
			assert.ElementsMatch(t, testCase.InvalidFields, decodeBody[api.APIError](t, response, "ApiError").Fields)
		})
	}
}

func TestSubmissionIsStoredAsSent(t *testing.T) {
	server := newTestServer(t)
	sent := directorytest.NewCorrection(directorytest.NewMosque("unknown-place"), 99)
	sent.Note, sent.Email, sent.ReportType = new("Moved."), new("amina@example.ph"), new(api.ReportTypeClosed)
	sent.IqamahTimes = &[]api.SubmittedIqamahTime{{Prayer: api.PrayerMaghrib, OffsetMinutes: new(0)}}

	response := server.postSubmission(t, sent)

	require.Equal(t, http.StatusCreated, response.Code)
	record, err := server.database.GetSubmission(t.Context(), sent.ID)
	require.NoError(t, err)
	assert.Equal(t, sent, record.Submission)
}

func TestRepeatedIDChangesNothing(t *testing.T) {
	server := newTestServer(t)
	submission := newSubmission()
	server.postSubmission(t, submission)
	submission.Payload.Name = "Another name"

	response := server.postSubmission(t, submission)

	assert.Equal(t, http.StatusCreated, response.Code)
	assert.Equal(t, []string{"Pastil sa Kanto"}, server.listStoredNames(t))
}

func TestConcurrentCopiesStoreOneRow(t *testing.T) {
	server := newTestServer(t)
	submission := newSubmission()
	statuses := make([]int, 200)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.postSubmission(t, submission).Code })
	}
	group.Wait()

	assert.Equal(t, []int{http.StatusCreated}, slices.Compact(statuses))
	assert.Len(t, server.listStoredNames(t), 1)
}

func TestBodyOver64KBGets413(t *testing.T) {
	server := newTestServer(t)
	submission := newSubmission()
	submission.Note = new(strings.Repeat("a", 64<<10))

	assertError(t, server.postSubmission(t, submission), http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)
}

func TestMalformedJSONGets400(t *testing.T) {
	server := newTestServer(t)

	assertError(t, server.send(http.MethodPost, "/submissions", []byte(`{"id":`)), http.StatusBadRequest, api.ErrorCodeInvalidRequest)
}

func TestFailedInsertLogsNoPersonalData(t *testing.T) {
	server := newTestServer(t)
	require.NoError(t, server.database.Execute(t, "ALTER TABLE submissions ADD CHECK (email IS NULL)"))
	submission := newSubmission()
	submission.Email = new("amina@example.ph")

	assertError(t, server.postSubmission(t, submission), http.StatusServiceUnavailable, api.ErrorCodeUnavailable)

	assert.Contains(t, server.log.String(), "submission not stored")
	assert.NotRegexp(t, `amina|Pastil|192\.0\.2\.1`, server.log.String())
}

// newExhaustedServer allows one submission a minute, and has used up the burst of forwardedFor.
func newExhaustedServer(t *testing.T, forwardedFor string, trustedProxies ...string) *testServer {
	server := newTestServer(t, func(options *Options) { options.SubmissionRateLimit, options.TrustedProxies = 1, trustedProxies })
	for range burstMinutes {
		require.Equal(t, http.StatusCreated, server.postForwarded(t, forwardedFor).Code)
	}
	return server
}

func (server *testServer) postForwarded(t *testing.T, forwardedFor string) *httptest.ResponseRecorder {
	return server.postSubmission(t, newSubmission(), "X-Forwarded-For", forwardedFor)
}

func TestRateLimitAnswers503WithRetryAfter(t *testing.T) {
	server := newExhaustedServer(t, "")

	response := server.postForwarded(t, "")

	assertError(t, response, http.StatusServiceUnavailable, api.ErrorCodeRateLimited)
	assert.Equal(t, "60", response.Header().Get("Retry-After"))
}

func TestRateLimitRecoversWithTime(t *testing.T) {
	server := newExhaustedServer(t, "")

	server.now = server.now.Add(time.Minute)

	assert.Equal(t, http.StatusCreated, server.postForwarded(t, "").Code)
}

func TestRateLimitIgnoresForwardedAddressesByDefault(t *testing.T) {
	server := newExhaustedServer(t, "203.0.113.1")

	assert.Equal(t, http.StatusServiceUnavailable, server.postForwarded(t, "203.0.113.2").Code)
}

func TestRateLimitSeparatesClientsBehindATrustedProxy(t *testing.T) {
	server := newExhaustedServer(t, "203.0.113.1", "192.0.2.0/24")

	assert.Equal(t, http.StatusCreated, server.postForwarded(t, "203.0.113.2").Code)
}

func TestRateLimitCountsAnIPv6SubnetAsOneClient(t *testing.T) {
	server := newExhaustedServer(t, "2001:db8::1", "192.0.2.0/24")

	assert.Equal(t, http.StatusServiceUnavailable, server.postForwarded(t, "2001:db8::2").Code)
}
