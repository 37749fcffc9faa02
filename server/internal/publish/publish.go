// Package publish turns the working tables into the next directory version.
package publish

import (
	"context"
	"errors"
	"fmt"
	"sync"
	"time"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/snapshot"
	"gabayhalal/server/internal/store"
)

const maxRemovalPercent = 10

// Options controls Publish and Rollback.
type Options struct {
	Now      time.Time
	IsDryRun bool
	// AllowRemovals permits Publish to drop over 10% of the published places.
	AllowRemovals bool
	// MinVersion is the lowest number that the new version may have. If it is
	// above the latest version, unchanged content is published too.
	MinVersion int
}

// Result describes a publish, also one that was refused.
type Result struct {
	// Diff compares with the previous version. It is nil if the comparison was not reached.
	Diff     *snapshot.Diff
	Warnings []string
	// Version is the version that was created or, in a dry run, would be.
	// If IsUnchanged is true, it is the existing version.
	Version     api.DirectoryVersion
	IsUnchanged bool
}

// Publish validates the live places and stores them as a new version. The
// transaction's lock orders concurrent calls, so versions have no gaps.
func Publish(ctx context.Context, database *store.Store, options Options) (result Result, err error) {
	err = database.RunTransaction(ctx, func(transaction *store.Transaction) error {
		previous, err := getPreviousVersion(ctx, transaction)
		if err != nil {
			return err
		}
		places, err := transaction.ListPlaces(ctx)
		if err != nil {
			return err
		}
		iqamahTimes, err := transaction.ListIqamahTimes(ctx)
		if err != nil {
			return err
		}
		content := snapshot.BuildContent(places, iqamahTimes)
		if err := validateContent(content); err != nil {
			return err
		}
		result.Warnings = listWarnings(content, iqamahTimes, directory.GetManilaDate(options.Now))
		return result.createVersion(ctx, transaction, previous, content, nil, options)
	})
	return result, err
}

// Rollback republishes the content of version under a new number. It does not
// change the working tables.
func Rollback(ctx context.Context, database *store.Store, version int, options Options) (result Result, err error) {
	options.AllowRemovals = true
	err = database.RunTransaction(ctx, func(transaction *store.Transaction) error {
		previous, err := getPreviousVersion(ctx, transaction)
		if err != nil {
			return err
		}
		restored, err := transaction.GetSnapshot(ctx, version)
		if err != nil {
			return err
		}
		content, err := restored.Decode()
		if err != nil {
			return err
		}
		return result.createVersion(ctx, transaction, previous, content, &version, options)
	})
	return result, err
}

func (result *Result) createVersion(
	ctx context.Context, transaction *store.Transaction,
	previous previousVersion, content *snapshot.Content, restoredVersion *int, options Options,
) error {
	previousContent, err := previous.getContent()
	if err != nil {
		return err
	}
	result.Diff = snapshot.DiffContents(previousContent, content)
	if result.Diff.IsEmpty() && previous.Version >= options.MinVersion {
		result.Version, result.IsUnchanged = previous.DirectoryVersion, true
		return nil
	}
	removedCount := len(result.Diff.Removed)
	if removedCount*100 > previous.PlaceCount*maxRemovalPercent && !options.AllowRemovals {
		return fmt.Errorf("this removes %d of %d published places, which is over %d%%; pass --allow-removals to confirm",
			removedCount, previous.PlaceCount, maxRemovalPercent)
	}
	result.Version = api.DirectoryVersion{
		Version:     max(previous.Version+1, options.MinVersion),
		PublishedAt: options.Now.UTC().Truncate(time.Second),
		PlaceCount:  len(content.Places),
	}
	if options.IsDryRun {
		return nil
	}
	published, err := snapshot.Encode(result.Version, content)
	if err != nil {
		return err
	}
	published.RestoredVersion = restoredVersion
	return transaction.InsertSnapshot(ctx, published)
}

// previousVersion is version 0, with no places, before the first publish.
type previousVersion struct {
	api.DirectoryVersion
	getContent func() (*snapshot.Content, error)
}

// getPreviousVersion decodes the content while the caller reads the next one,
// since these are the slowest steps of a publish.
func getPreviousVersion(ctx context.Context, transaction *store.Transaction) (previousVersion, error) {
	latest, err := transaction.GetLatestSnapshot(ctx)
	if errors.Is(err, store.ErrNotFound) {
		return previousVersion{getContent: func() (*snapshot.Content, error) { return &snapshot.Content{}, nil }}, nil
	}
	if err != nil {
		return previousVersion{}, err
	}
	getContent := sync.OnceValues(latest.Decode)
	go func() { _, _ = getContent() }()
	return previousVersion{latest.DirectoryVersion, getContent}, nil
}
