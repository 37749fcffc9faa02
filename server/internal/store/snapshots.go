package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"gabayhalal/server/internal/snapshot"
)

// ListVersions returns every snapshot without its body, newest first.
func (store *Store) ListVersions(ctx context.Context) ([]snapshot.Snapshot, error) {
	versions := []snapshot.Snapshot{}
	err := store.db.WithContext(ctx).Omit("gzip_body").Order("version DESC").Find(&versions).Error
	return versions, err
}

// GetLatestVersion returns the newest snapshot without its body.
func (store *Store) GetLatestVersion(ctx context.Context) (*snapshot.Snapshot, error) {
	return getNewestSnapshot(store.db.WithContext(ctx).Omit("gzip_body"), "latest version")
}

// GetLatestSnapshot returns the newest snapshot.
func (store *Store) GetLatestSnapshot(ctx context.Context) (*snapshot.Snapshot, error) {
	return getNewestSnapshot(store.db.WithContext(ctx), "latest version")
}

// GetSnapshot returns the snapshot with the number version.
func (store *Store) GetSnapshot(ctx context.Context, version int) (*snapshot.Snapshot, error) {
	query := store.db.WithContext(ctx).Where("version = ?::bigint", version)
	return getNewestSnapshot(query, fmt.Sprintf("version %d", version))
}

// GetSnapshotAt returns the snapshot that was the newest at instant.
func (store *Store) GetSnapshotAt(ctx context.Context, instant time.Time) (*snapshot.Snapshot, error) {
	query := store.db.WithContext(ctx).Where("published_at <= ?", instant)
	return getNewestSnapshot(query, fmt.Sprintf("version at %s", instant))
}

// InsertSnapshot stores a new version.
func (transaction *Transaction) InsertSnapshot(ctx context.Context, published *snapshot.Snapshot) error {
	return transaction.db.WithContext(ctx).Create(published).Error
}

func getNewestSnapshot(query *gorm.DB, description string) (*snapshot.Snapshot, error) {
	var newest snapshot.Snapshot
	if err := query.Order("version DESC").Take(&newest).Error; err != nil {
		return nil, translateNotFound(err, description)
	}
	return &newest, nil
}

func translateNotFound(err error, description string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return fmt.Errorf("%s: %w", description, ErrNotFound)
	}
	return err
}
