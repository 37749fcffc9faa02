package httpapi

import (
	"bytes"
	"compress/gzip"
	"net/http"
	"regexp"
	"strings"

	"github.com/gin-gonic/gin"

	"gabayhalal/server/api"
)

const jsonContentType = "application/json; charset=utf-8"

// gzipCodingPattern matches an Accept-Encoding element that names gzip with a non-zero weight.
var gzipCodingPattern = regexp.MustCompile(`(?i)(^|,)\s*gzip\s*(;\s*q=0*\.?0*[1-9][0-9.]*\s*)?(,|$)`)

func (cache *snapshotCache) handleVersion(c *gin.Context) {
	if latest := cache.getLatestOrAbort(c); latest != nil {
		c.JSON(http.StatusOK, latest.DirectoryVersion)
	}
}

func (cache *snapshotCache) handleSnapshot(c *gin.Context) {
	latest := cache.getLatestOrAbort(c)
	if latest == nil {
		return
	}
	// The tag is weak because both encodings share it.
	c.Header("ETag", "W/"+latest.entityTag)
	c.Header("Vary", "Accept-Encoding")
	if condition := c.GetHeader("If-None-Match"); condition == "*" || strings.Contains(condition, latest.entityTag) {
		c.Status(http.StatusNotModified)
		return
	}
	if gzipCodingPattern.MatchString(c.GetHeader("Accept-Encoding")) {
		c.Header("Content-Encoding", "gzip")
		c.Data(http.StatusOK, jsonContentType, latest.GzipBody)
		return
	}
	decompressor, err := gzip.NewReader(bytes.NewReader(latest.GzipBody))
	if err != nil {
		cache.logger.Error("snapshot unreadable", "version", latest.Version, "error", err)
		abortWithError(c, http.StatusInternalServerError, api.ErrorCodeInternal, "The snapshot cannot be read.")
		return
	}
	const unknownLength = -1
	c.DataFromReader(http.StatusOK, unknownLength, jsonContentType, decompressor, nil)
}

func (cache *snapshotCache) handleHealth(c *gin.Context) {
	health := api.Health{DatabaseReachable: !cache.isFailing.Load()}
	if latest := cache.latest.Load(); latest != nil {
		health.DirectoryVersion = &latest.Version
	}
	c.Header("Cache-Control", "no-store")
	c.JSON(http.StatusOK, health)
}

// getLatestOrAbort answers 503 and returns nil if the cache is empty.
func (cache *snapshotCache) getLatestOrAbort(c *gin.Context) *cachedSnapshot {
	latest := cache.latest.Load()
	switch {
	case latest != nil:
		// A cache may store the response, but must revalidate it on every request.
		c.Header("Cache-Control", "public, no-cache")
	case cache.isFailing.Load():
		abortAsUnavailable(c, api.ErrorCodeUnavailable, "The directory is unavailable.", defaultRetryDelay)
	default:
		abortAsUnavailable(c, api.ErrorCodeNotPublished, "No directory has been published.", defaultRetryDelay)
	}
	return latest
}
