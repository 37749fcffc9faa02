package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"time"

	"github.com/gin-gonic/gin"

	"gabayhalal/server/api"
)

// logRequests logs the route pattern, and no address, header, query or body.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		logger.LogAttrs(c.Request.Context(), slog.LevelInfo, "request",
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("durationMicroseconds", time.Since(startTime).Microseconds()),
		)
	}
}

// recoverPanics replaces Gin's panic log, which includes the request's headers.
func recoverPanics(logger *slog.Logger) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		logger.Error("panic", "value", fmt.Sprint(panicValue), "stack", string(debug.Stack()))
		abortWithError(c, http.StatusInternalServerError, api.ErrorCodeInternal, "The server failed to handle the request.")
	})
}
