package store_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/storetest"
)

func TestConstraintsRefuseInvalidConsoleEdits(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.SeedPlaces(t, directorytest.NewMosque("a"), directorytest.NewMosque("b"))
	database.SeedIqamahTimes(t, directorytest.NewIqamahTime("a", api.PrayerIsha, "19:30"))

	for statement, expectedConstraint := range map[string]string{
		"UPDATE places SET province = 'Sabah'":                     "places_province_fkey",
		"UPDATE places SET lat = lng":                              "places_lat_check",
		"UPDATE places SET name = ' '":                             "places_name_check",
		"UPDATE places SET phone = '0917 555 0100'":                "places_phone_check",
		"UPDATE places SET website = 'http://example.ph'":          "places_website_check",
		"UPDATE places SET badges = '{certified}'":                 "places_badges_check",
		"UPDATE places SET tags = '{NULL}'":                        "places_tags_check",
		"UPDATE places SET merged_into_id = 'b' WHERE id = 'a'":    "merged_place_is_removed",
		"UPDATE iqamah_times SET offset_minutes = 5":               "has_time_or_offset",
		"UPDATE iqamah_times SET time = '7:30 PM'":                 "iqamah_times_time_check",
		"UPDATE iqamah_times SET days = '{7}'":                     "iqamah_times_days_check",
		"UPDATE iqamah_times SET valid_to = valid_from - 1":        "validity_range_is_ordered",
		"UPDATE iqamah_times SET prayer = 'jumuah', time= '12:15'": "jumuah_is_on_friday",
		"DELETE FROM snapshots":                                    "snapshots are immutable",
	} {
		assert.ErrorContains(t, database.Execute(t, statement), expectedConstraint, statement)
	}
}

func TestConsoleEditSetsUpdatedAt(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	require.NoError(t, database.Execute(t, `
		INSERT INTO places (id, category, name, province, lat, lng, source_checked_at, updated_at)
		VALUES ('a', 'food', 'Kitchen', 'Cebu', 10, 123, '2020-01-01', '2020-01-01')`))

	require.NoError(t, database.Execute(t, "UPDATE places SET name = 'New Kitchen'"))

	assert.WithinDuration(t, time.Now(), database.RequirePlace(t, "a").UpdatedAt, time.Hour)
}

func TestMigrateAgainKeepsTheData(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.SeedPlaces(t, directorytest.NewPlace("a"))

	_, err := store.Migrate(t.Context(), database.URL)

	require.NoError(t, err)
	assert.Equal(t, "a", database.RequirePlace(t, "a").ID)
}

func TestCheckSchemaAsksForMigrate(t *testing.T) {
	t.Parallel()

	assert.ErrorContains(t, storetest.NewEmptyDatabase(t).CheckSchema(t.Context()), "run `gabay migrate`")
}
