package store

import (
	"context"
	"database/sql"

	"github.com/goccy/go-json"

	"gabayhalal/server/internal/directory"
)

// ListOSMSources returns each place as the last OpenStreetMap import read it.
func (store *Store) ListOSMSources(ctx context.Context) ([]directory.Place, error) {
	query := store.db.WithContext(ctx).Table("osm_sources").Select("source_values")
	return scanRows(query, func(rows *sql.Rows, source *directory.Place) error {
		var values []byte
		if err := rows.Scan(&values); err != nil {
			return err
		}
		return json.Unmarshal(values, source)
	})
}

// SaveOSMSources inserts or replaces the rows of sources.
func (transaction *Transaction) SaveOSMSources(ctx context.Context, sources []directory.Place) error {
	ids := make([]string, len(sources))
	for index := range sources {
		ids[index] = sources[index].ID
	}
	if err := transaction.db.WithContext(ctx).Exec("DELETE FROM osm_sources WHERE place_id = ANY(?)", toTextArray(ids)).Error; err != nil {
		return err
	}
	return transaction.copyRows(ctx, "osm_sources", []string{"place_id", "source_values"}, len(sources), func(index int) []any {
		return []any{ids[index], &sources[index]}
	})
}
