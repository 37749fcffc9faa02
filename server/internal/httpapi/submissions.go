package httpapi

import (
	"errors"
	"io"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/submission"
)

const maxBodyBytes = 64 << 10

func newSubmissionHandler(sink SubmissionSink, logger *slog.Logger) gin.HandlerFunc {
	writer := &batchWriter{sink: sink}
	return func(c *gin.Context) {
		body, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes))
		if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
			abortWithError(c, http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge, "The body exceeds 64 KB.")
			return
		}
		if err != nil {
			// The connection broke or timed out, so the submission itself may be valid.
			abortAsUnavailable(c, api.ErrorCodeUnavailable, "The body did not arrive completely.", defaultRetryDelay)
			return
		}
		parsed, refusal := submission.Parse(body)
		if refusal != nil {
			abortWithError(c, http.StatusBadRequest, api.ErrorCodeInvalidRequest, refusal.Message, refusal.Fields...)
			return
		}

		if err := writer.commit(parsed); err != nil {
			logger.Error("submission not stored", "error", err)
			abortAsUnavailable(c, api.ErrorCodeUnavailable, "The submission was not stored.", defaultRetryDelay)
			return
		}
		c.JSON(http.StatusCreated, api.SubmissionReceipt{ID: parsed.ID})
	}
}
