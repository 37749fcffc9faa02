package httpapi

import (
	"context"
	"errors"
	"sync"
	"time"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/store"
)

const (
	maxBatchSize = 100
	// commitTimeout is below the app's timeout of 15 s.
	commitTimeout = 10 * time.Second
)

// SubmissionSink commits all of submissions or none, and skips each id that it already has.
// Its error wraps store.ErrRowRefused if the values of a submission are the cause.
type SubmissionSink interface {
	InsertSubmissions(ctx context.Context, submissions ...*api.Submission) error
}

// batchWriter is a group commit: the submissions that arrive during one insert
// share the next. A submission that arrives alone does not wait.
type batchWriter struct {
	sink SubmissionSink
	// insertMutex allows one insert at a time.
	insertMutex sync.Mutex
	// batchMutex guards openBatch and its submissions.
	batchMutex sync.Mutex
	openBatch  *batch
}

type batch struct {
	submissions []*api.Submission
	// insertOnce runs the insert in its first caller, and gives every caller the result.
	insertOnce func() error
}

// commit returns nil only after submission is committed.
func (writer *batchWriter) commit(submission *api.Submission) error {
	writer.batchMutex.Lock()
	if writer.openBatch == nil || len(writer.openBatch.submissions) == maxBatchSize {
		created := &batch{}
		created.insertOnce = sync.OnceValue(func() error { return writer.insertBatch(created) })
		writer.openBatch = created
	}
	joined := writer.openBatch
	joined.submissions = append(joined.submissions, submission)
	writer.batchMutex.Unlock()

	err := joined.insertOnce()
	if errors.Is(err, store.ErrRowRefused) && len(joined.submissions) > 1 {
		// The refused row may be another request's.
		return writer.insertBatch(&batch{submissions: []*api.Submission{submission}})
	}
	return err
}

func (writer *batchWriter) insertBatch(pending *batch) error {
	// The batch serves several requests, so none of their contexts may cancel it.
	ctx, cancel := context.WithTimeout(context.Background(), commitTimeout)
	defer cancel()
	writer.insertMutex.Lock()
	defer writer.insertMutex.Unlock()

	writer.batchMutex.Lock()
	if writer.openBatch == pending {
		writer.openBatch = nil
	}
	writer.batchMutex.Unlock()
	return writer.sink.InsertSubmissions(ctx, pending.submissions...)
}
