package httpapi

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"log/slog"
	"sync/atomic"
	"time"

	"gabayhalal/server/internal/snapshot"
	"gabayhalal/server/internal/store"
)

const (
	pollInterval = 500 * time.Millisecond
	pollTimeout  = 3 * time.Second
	loadTimeout  = 30 * time.Second
)

// SnapshotSource returns store.ErrNotFound before the first publish.
type SnapshotSource interface {
	GetLatestVersion(ctx context.Context) (*snapshot.Snapshot, error)
	GetLatestSnapshot(ctx context.Context) (*snapshot.Snapshot, error)
}

// snapshotCache holds the latest snapshot, and keeps it while the source fails.
type snapshotCache struct {
	source    SnapshotSource
	logger    *slog.Logger
	latest    atomic.Pointer[cachedSnapshot]
	isFailing atomic.Bool
}

type cachedSnapshot struct {
	*snapshot.Snapshot
	// entityTag is the quoted part of the ETag.
	entityTag string
}

func (cache *snapshotCache) pollUntilCancelled(ctx context.Context) {
	ticker := time.NewTicker(pollInterval)
	defer ticker.Stop()
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticker.C:
			cache.refresh(ctx)
		}
	}
}

// refresh logs the start and the end of an outage, not every failed poll.
func (cache *snapshotCache) refresh(ctx context.Context) {
	err := cache.loadIfChanged(ctx)
	if ctx.Err() != nil {
		return
	}
	isFailing := err != nil && !errors.Is(err, store.ErrNotFound)
	switch wasFailing := cache.isFailing.Swap(isFailing); {
	case isFailing && !wasFailing:
		cache.logger.Error("database unavailable", "error", err)
	case wasFailing && !isFailing:
		cache.logger.Info("database available")
	}
}

func (cache *snapshotCache) loadIfChanged(ctx context.Context) error {
	pollContext, cancelPoll := context.WithTimeout(ctx, pollTimeout)
	defer cancelPoll()
	version, err := cache.source.GetLatestVersion(pollContext)
	if err != nil {
		return err
	}
	// After a backup is restored, a number can recur with a new publication time.
	cached := cache.latest.Load()
	if cached != nil && cached.Version == version.Version && cached.PublishedAt.Equal(version.PublishedAt) {
		return nil
	}

	loadContext, cancelLoad := context.WithTimeout(ctx, loadTimeout)
	defer cancelLoad()
	latest, err := cache.source.GetLatestSnapshot(loadContext)
	if err != nil {
		return err
	}
	digest := sha256.Sum256(latest.GzipBody)
	cache.latest.Store(&cachedSnapshot{latest, fmt.Sprintf(`"%d-%x"`, latest.Version, digest[:8])})
	cache.logger.Info("snapshot loaded", "version", latest.Version, "placeCount", latest.PlaceCount)
	return nil
}
