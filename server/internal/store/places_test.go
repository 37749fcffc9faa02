package store_test

import (
	"errors"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/storetest"
)

func TestMain(m *testing.M) {
	storetest.LimitParallelism()
	m.Run()
}

func TestSavePlacesRoundTripsEveryField(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	expected := directorytest.NewPlace("a", func(place *directory.Place) {
		place.Name = "Amina's \"Kitchen\" مَسْجِد"
		place.Phone = "+639175550100;+63285550100"
		place.Website, place.Facebook = "https://example.ph", "https://facebook.com/amina"
		place.Badges = []api.Badge{api.BadgeAllHalal, api.BadgeMuslimOwned}
		place.HalalStatement, place.HoursText = "Line one\nline two", "24/7"
		place.Tags = []string{"a, b", `c\"`, "NULL", "{}"}
		place.Status, place.MergedIntoID = directory.StatusRemoved, "b"
	})

	database.SeedPlaces(t, expected, directorytest.NewPlace("b"))

	actual := database.RequirePlace(t, "a")
	expected.UpdatedAt = actual.UpdatedAt
	assert.Equal(t, expected, actual)
}

func TestSavePlacesWritesOnlyChangedRows(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	unchanged := directorytest.NewPlace("a")
	changed := directorytest.NewPlace("b", func(place *directory.Place) { place.Phone = "+639175550100" })
	database.SeedPlaces(t, unchanged, changed)
	changed.Phone = ""

	err := database.RunTransaction(t.Context(), func(transaction *store.Transaction) error {
		writtenCount, err := transaction.SavePlaces(t.Context(), []directory.Place{unchanged, changed})
		assert.Equal(t, 1, writtenCount)
		return err
	})

	require.NoError(t, err)
	assert.Empty(t, database.RequirePlace(t, "b").Phone)
}

func TestFailedTransactionWritesNothing(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	expectedErr := errors.New("edit failed")

	err := database.RunTransaction(t.Context(), func(transaction *store.Transaction) error {
		_, err := transaction.SavePlaces(t.Context(), []directory.Place{directorytest.NewPlace("a")})
		require.NoError(t, err)
		return expectedErr
	})

	require.ErrorIs(t, err, expectedErr)
	_, err = database.GetPlace(t.Context(), "a")
	assert.ErrorIs(t, err, store.ErrNotFound)
}

func TestReplaceIqamahTimesKeepsOtherPlaces(t *testing.T) {
	t.Parallel()
	database := storetest.NewDatabase(t)
	database.SeedPlaces(t, directorytest.NewMosque("a"), directorytest.NewMosque("b"))
	kept := directorytest.NewIqamahTime("b", api.PrayerIsha, "19:30")
	database.SeedIqamahTimes(t, directorytest.NewIqamahTime("a", api.PrayerIsha, "19:30"), kept)
	replacement := directorytest.NewIqamahTime("a", api.PrayerMaghrib, "")
	replacement.OffsetMinutes, replacement.ValidTo = new(0), "2027-03-09"

	require.NoError(t, database.RunTransaction(t.Context(), func(transaction *store.Transaction) error {
		return transaction.ReplaceIqamahTimes(t.Context(), []string{"a"}, []directory.IqamahTime{replacement})
	}))

	actual, err := database.ListIqamahTimes(t.Context(), "a", "b")
	require.NoError(t, err)
	assert.Equal(t, []directory.IqamahTime{replacement, kept}, actual)
}
