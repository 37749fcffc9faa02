package store

import (
	"context"
	"database/sql"
	"time"

	"github.com/jackc/pgx/v5/pgtype"

	"gabayhalal/server/internal/directory"
)

var iqamahColumns = []string{
	"place_id", "prayer", "time", "offset_minutes", "session_index", "days", "valid_from", "valid_to",
}

// iqamahOrder depends on content only, so that equal timetables are listed identically.
const iqamahOrder = `place_id, array_position('{fajr,dhuhr,asr,maghrib,isha,jumuah}', prayer),
	session_index, valid_from, valid_to, days`

// ListIqamahTimes returns the rows of placeIDs, or all rows if placeIDs is
// empty, ordered by place, prayer, session and validity range.
func (store *Store) ListIqamahTimes(ctx context.Context, placeIDs ...string) ([]directory.IqamahTime, error) {
	query := store.db.WithContext(ctx).Table("iqamah_times").Select(iqamahColumns).Order(iqamahOrder)
	if len(placeIDs) > 0 {
		query = query.Where("place_id = ANY(?)", toTextArray(placeIDs))
	}
	typeMap := pgtype.NewMap()
	return scanRows(query, func(rows *sql.Rows, row *directory.IqamahTime) error {
		var clockTime sql.NullString
		var validFrom time.Time
		var validTo sql.NullTime
		err := rows.Scan(&row.PlaceID, &row.Prayer, &clockTime, &row.OffsetMinutes, &row.SessionIndex,
			typeMap.SQLScanner(&row.Days), &validFrom, &validTo)
		row.Time = clockTime.String
		row.ValidFrom = directory.NewDate(validFrom)
		if validTo.Valid {
			row.ValidTo = directory.NewDate(validTo.Time)
		}
		return err
	})
}

// ReplaceIqamahTimes deletes every row of placeIDs and inserts rows.
func (transaction *Transaction) ReplaceIqamahTimes(ctx context.Context, placeIDs []string, rows []directory.IqamahTime) error {
	err := transaction.db.WithContext(ctx).Exec("DELETE FROM iqamah_times WHERE place_id = ANY(?)", toTextArray(placeIDs)).Error
	if err != nil {
		return err
	}
	return transaction.copyRows(ctx, "iqamah_times", iqamahColumns, len(rows), func(index int) []any {
		row := &rows[index]
		return []any{
			row.PlaceID, string(row.Prayer), toNullable(row.Time), row.OffsetMinutes, row.SessionIndex, row.Days,
			row.ValidFrom.Time(), pgtype.Date{Time: row.ValidTo.Time(), Valid: row.ValidTo != ""},
		}
	})
}

// toTextArray binds values as one parameter. GORM expands a slice to one
// parameter per element, and a statement holds at most 65,535.
func toTextArray(values []string) pgtype.Array[string] {
	return pgtype.Array[string]{
		Elements: values,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(values)), LowerBound: 1}},
		Valid:    true,
	}
}
