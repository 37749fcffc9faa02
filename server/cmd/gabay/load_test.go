package main

import (
	"context"
	"net/http"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/storetest"
)

const clientCount = 8

// submissionLoad sends submissions concurrently. Like the app, each client
// repeats a submission until it gets 201.
type submissionLoad struct {
	server atomic.Pointer[serverProcess]
	cancel context.CancelFunc
	group  sync.WaitGroup

	mutex        sync.Mutex
	createdIDs   []string
	statusCounts map[int]int
}

func startSubmissionLoad(t *testing.T, server *serverProcess) *submissionLoad {
	ctx, cancel := context.WithCancel(t.Context())
	load := &submissionLoad{cancel: cancel, statusCounts: map[int]int{}}
	load.server.Store(server)
	for range clientCount {
		load.group.Go(func() {
			for ctx.Err() == nil {
				load.sendUntilCreated(t.Context())
			}
		})
	}
	return load
}

func (load *submissionLoad) sendUntilCreated(ctx context.Context) {
	submission := directorytest.NewSubmission()
	for deadline := time.Now().Add(waitTimeout); ctx.Err() == nil && time.Now().Before(deadline); time.Sleep(waitInterval) {
		status := load.server.Load().postSubmission(submission)
		load.mutex.Lock()
		load.statusCounts[status]++
		if status == http.StatusCreated {
			load.createdIDs = append(load.createdIDs, submission.ID)
		}
		load.mutex.Unlock()
		if status == http.StatusCreated {
			return
		}
	}
}

// waitForResponses returns after 50 further attempts have ended with status.
func (load *submissionLoad) waitForResponses(t *testing.T, status int) {
	t.Helper()
	getCount := func() int {
		load.mutex.Lock()
		defer load.mutex.Unlock()
		return load.statusCounts[status]
	}
	expectedCount := getCount() + 50
	waitUntil(t, "the clients get the expected status", func() bool { return getCount() >= expectedCount })
}

// stopAndAssertStored checks that database holds each created submission once, and no other.
func (load *submissionLoad) stopAndAssertStored(t *testing.T, database *storetest.Database) {
	t.Helper()
	load.cancel()
	load.group.Wait()
	slices.Sort(load.createdIDs)
	assert.Equal(t, load.createdIDs, storetest.QueryColumn[string](t, database, "SELECT id::text FROM submissions ORDER BY submissions.id"))
	assert.Zero(t, load.statusCounts[http.StatusInternalServerError])
}
