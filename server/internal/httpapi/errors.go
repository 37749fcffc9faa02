package httpapi

import (
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"gabayhalal/server/api"
)

const defaultRetryDelay = time.Minute

func abortWithError(c *gin.Context, status int, code api.ErrorCode, message string, invalidFields ...string) {
	c.Header("Cache-Control", "no-store")
	c.AbortWithStatusJSON(status, api.APIError{
		Code:    code,
		Message: message,
		Fields:  append([]string{}, invalidFields...),
	})
}

// abortAsUnavailable answers 503, which the app retries. It treats any 4xx as final.
func abortAsUnavailable(c *gin.Context, code api.ErrorCode, message string, retryDelay time.Duration) {
	c.Header("Retry-After", strconv.Itoa(int(math.Ceil(retryDelay.Seconds()))))
	abortWithError(c, http.StatusServiceUnavailable, code, message)
}
