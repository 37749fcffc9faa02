package store

import (
	"context"
	"database/sql"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

// placeColumns has the order of scanPlaces and getPlaceValues.
var placeColumns = []string{
	"id", "category", "subcategory", "name", "address", "city", "province", "lat", "lng",
	"phone", "website", "facebook", "badges", "halal_statement", "source_label",
	"source_checked_at", "hours_text", "tags", "status", "merged_into_id",
}

// ListPlaces returns the places that have one of statuses, or all places if
// statuses is empty, ordered by id.
func (store *Store) ListPlaces(ctx context.Context, statuses ...directory.Status) ([]directory.Place, error) {
	query := store.db.WithContext(ctx)
	if len(statuses) > 0 {
		query = query.Where("status IN ?", statuses)
	}
	return scanPlaces(query)
}

// GetPlace returns the place with id, whatever its status.
func (store *Store) GetPlace(ctx context.Context, id string) (directory.Place, error) {
	places, err := scanPlaces(store.db.WithContext(ctx).Where("id = ?", id))
	if err != nil {
		return directory.Place{}, err
	}
	if len(places) == 0 {
		return directory.Place{}, fmt.Errorf("place %q: %w", id, ErrNotFound)
	}
	return places[0], nil
}

// SavePlaces inserts new places and updates those that differ from their row.
// It returns the number of rows written. The ids must be distinct.
func (transaction *Transaction) SavePlaces(ctx context.Context, places []directory.Place) (int, error) {
	db := transaction.db.WithContext(ctx)
	columns := strings.Join(placeColumns, ", ")
	if err := db.Exec("CREATE TEMPORARY TABLE staged_places AS SELECT " + columns + " FROM places LIMIT 0").Error; err != nil {
		return 0, err
	}
	err := transaction.copyRows(ctx, "staged_places", placeColumns, len(places), func(index int) []any {
		return getPlaceValues(&places[index])
	})
	if err != nil {
		return 0, err
	}
	upsert := db.Exec(fmt.Sprintf(`
		INSERT INTO places (%[1]s) SELECT %[1]s FROM staged_places
		ON CONFLICT (id) DO UPDATE SET (%[1]s) = (%[2]s) WHERE (%[3]s) IS DISTINCT FROM (%[2]s)`,
		columns, qualifyPlaceColumns("excluded"), qualifyPlaceColumns("places")))
	if upsert.Error != nil {
		return 0, upsert.Error
	}
	return int(upsert.RowsAffected), db.Exec("DROP TABLE staged_places").Error
}

func qualifyPlaceColumns(table string) string {
	return table + "." + strings.Join(placeColumns, ", "+table+".")
}

func getPlaceValues(place *directory.Place) []any {
	return []any{
		place.ID, string(place.Category), place.Subcategory, place.Name, place.Address, place.City,
		string(place.Province), place.Lat, place.Lng, place.Phone, place.Website, place.Facebook,
		directory.ConvertStrings[string](place.Badges), place.HalalStatement, place.SourceLabel,
		place.SourceCheckedAt.Time(), place.HoursText, directory.ConvertStrings[string](place.Tags),
		string(place.Status), toNullable(place.MergedIntoID),
	}
}

func scanPlaces(query *gorm.DB) ([]directory.Place, error) {
	typeMap := pgtype.NewMap()
	query = query.Table("places").Select(strings.Join(placeColumns, ", ") + ", updated_at").Order("id")
	return scanRows(query, func(rows *sql.Rows, place *directory.Place) error {
		var badges []string
		var sourceCheckedAt time.Time
		var mergedIntoID sql.NullString
		err := rows.Scan(
			&place.ID, &place.Category, &place.Subcategory, &place.Name, &place.Address, &place.City,
			&place.Province, &place.Lat, &place.Lng, &place.Phone, &place.Website, &place.Facebook,
			typeMap.SQLScanner(&badges), &place.HalalStatement, &place.SourceLabel,
			&sourceCheckedAt, &place.HoursText, typeMap.SQLScanner(&place.Tags),
			&place.Status, &mergedIntoID, &place.UpdatedAt,
		)
		place.Badges = directory.ConvertStrings[api.Badge](badges)
		place.SourceCheckedAt = directory.NewDate(sourceCheckedAt)
		place.MergedIntoID = mergedIntoID.String
		return err
	})
}
