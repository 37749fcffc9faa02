package httpapi

import (
	"context"
	"errors"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/store"
)

// alternatingSink is slow enough for batches to form, and fails every second insert.
type alternatingSink struct {
	batchSizes []int
	committed  sync.Map
}

func (sink *alternatingSink) InsertSubmissions(_ context.Context, submissions ...*api.Submission) error {
	time.Sleep(5 * time.Millisecond)
	sink.batchSizes = append(sink.batchSizes, len(submissions))
	if len(sink.batchSizes)%2 == 0 {
		return errors.New("insert failed")
	}
	for _, submission := range submissions {
		sink.committed.Store(submission, true)
	}
	return nil
}

func commitConcurrently(sink *alternatingSink, checkResult func(*api.Submission, error)) {
	writer := &batchWriter{sink: sink}
	var group sync.WaitGroup
	for range 10 * maxBatchSize {
		group.Go(func() {
			submission := &api.Submission{}
			checkResult(submission, writer.commit(submission))
		})
	}
	group.Wait()
}

func TestCommitSucceedsExactlyWhenItsBatchIsCommitted(t *testing.T) {
	sink := &alternatingSink{}

	commitConcurrently(sink, func(submission *api.Submission, err error) {
		_, isCommitted := sink.committed.Load(submission)
		assert.Equal(t, isCommitted, err == nil)
	})
}

func TestConcurrentCommitsShareBoundedBatches(t *testing.T) {
	sink := &alternatingSink{}

	commitConcurrently(sink, func(*api.Submission, error) {})

	assert.Greater(t, slices.Max(sink.batchSizes), 1)
	assert.LessOrEqual(t, slices.Max(sink.batchSizes), maxBatchSize)
}

// refusingSink fails every insert that includes the id "refused".
type refusingSink struct{}

func (refusingSink) InsertSubmissions(_ context.Context, submissions ...*api.Submission) error {
	if slices.ContainsFunc(submissions, func(submission *api.Submission) bool { return submission.ID == "refused" }) {
		time.Sleep(time.Millisecond)
		return store.ErrRowRefused
	}
	return nil
}

func TestARefusedRowFailsOnlyItsOwnCommit(t *testing.T) {
	writer := &batchWriter{sink: refusingSink{}}
	var group sync.WaitGroup
	for range maxBatchSize / 2 {
		group.Go(func() { assert.Error(t, writer.commit(&api.Submission{ID: "refused"})) })
		group.Go(func() { assert.NoError(t, writer.commit(&api.Submission{ID: "accepted"})) })
	}
	group.Wait()
}
