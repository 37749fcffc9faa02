// Package httpapi serves the API of api/openapi.yaml. No other package uses Gin.
package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/errgroup"

	"gabayhalal/server/api"
)

const (
	readHeaderTimeout = 10 * time.Second
	readTimeout       = 30 * time.Second
	writeTimeout      = 2 * time.Minute
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 32 << 10
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// Options holds the dependencies and settings of a Server.
type Options struct {
	Snapshots   SnapshotSource
	Submissions SubmissionSink
	// SubmissionRateLimit is the number of submissions per minute and client address.
	SubmissionRateLimit int
	TrustedProxies      []string
	Logger              *slog.Logger
	Now                 func() time.Time
}

// Server answers directory requests from memory and stores submissions.
type Server struct {
	router *gin.Engine
	cache  *snapshotCache
	logger *slog.Logger
}

// NewServer registers the routes.
func NewServer(options Options) (*Server, error) {
	router := gin.New()
	// Gin trusts every proxy until it is told otherwise.
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("TRUSTED_PROXIES: %w", err)
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.Use(logRequests(options.Logger), recoverPanics(options.Logger))
	router.NoRoute(func(c *gin.Context) {
		abortWithError(c, http.StatusNotFound, api.ErrorCodeNotFound, "The API has no such method and path.")
	})

	limiter, err := newRateLimiter(options.SubmissionRateLimit, options.Now)
	if err != nil {
		return nil, err
	}
	cache := &snapshotCache{source: options.Snapshots, logger: options.Logger}
	readMethods := []string{http.MethodGet, http.MethodHead}
	router.Match(readMethods, "/directory/version", cache.handleVersion)
	router.Match(readMethods, "/directory/snapshot", cache.handleSnapshot)
	router.Match(readMethods, "/healthz", cache.handleHealth)
	router.POST("/submissions", limiter.limitRate, newSubmissionHandler(options.Submissions, options.Logger))
	return &Server{router: router, cache: cache, logger: options.Logger}, nil
}

// Serve answers requests on listener until ctx is cancelled, and then waits for
// the requests in progress.
func (server *Server) Serve(ctx context.Context, listener net.Listener) error {
	httpServer := &http.Server{
		Handler:           server.router,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	server.cache.refresh(ctx)
	server.logger.Info("listening", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			return err
		}
		return nil
	})
	group.Go(func() error {
		server.cache.pollUntilCancelled(ctx)
		server.logger.Info("shutting down")
		shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return httpServer.Shutdown(shutdownContext)
	})
	return group.Wait()
}
