package duplicate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/duplicate"
)

func TestMergeFillsOnlyEmptyFields(t *testing.T) {
	kept, other := directorytest.NewPlace("a"), directorytest.NewPlace("b")
	other.Address, other.Phone = "Another Street", "+639175550100"
	require.NoError(t, duplicate.Merge(&kept, &other))
	assert.Equal(t, []string{"12 Sample Street", "+639175550100"}, []string{kept.Address, kept.Phone})
}

func TestMergeReplacesAGeneratedName(t *testing.T) {
	kept, other := directorytest.NewMosque("a"), directorytest.NewMosque("Taqwa")
	kept.Name = "Mosque in Manila"
	require.NoError(t, duplicate.Merge(&kept, &other))
	assert.Equal(t, "Masjid Taqwa", kept.Name)
}

func TestMergeMovesOnlyAnApprovedClaim(t *testing.T) {
	for status, expectedSource := range map[directory.Status]string{directory.StatusLive: "Menu", directory.StatusDraft: "Site visit"} {
		kept, other := directorytest.NewPlace("a"), directorytest.NewPlace("b")
		other.Badges, other.SourceLabel, other.Status = []api.Badge{api.BadgeAllHalal}, "Menu", status
		require.NoError(t, duplicate.Merge(&kept, &other))
		assert.Equal(t, status == directory.StatusLive, kept.HasClaim())
		assert.Equal(t, expectedSource, kept.SourceLabel)
	}
}

func TestMergeRefusesToLoseAPublishedPlace(t *testing.T) {
	for expected, edit := range map[string]func(kept, other *directory.Place){
		"into itself":       func(kept, other *directory.Place) { other.ID = kept.ID },
		"removed or merged": func(kept, _ *directory.Place) { kept.Status = directory.StatusRemoved },
		"already merged":    func(_, other *directory.Place) { other.MergedIntoID = "c" },
		"is a draft":        func(kept, _ *directory.Place) { kept.Status = directory.StatusDraft },
		"has no reminders":  func(_, other *directory.Place) { other.Category = api.CategoryMosque },
	} {
		kept, other := directorytest.NewPlace("a"), directorytest.NewPlace("b")
		edit(&kept, &other)
		assert.ErrorContains(t, duplicate.Merge(&kept, &other), expected)
	}
}

func TestMergeIqamahTimesAddsOnlyMissingPrayers(t *testing.T) {
	keptIsha := directorytest.NewIqamahTime("a", api.PrayerIsha, "19:30")
	merged := duplicate.MergeIqamahTimes("a", []directory.IqamahTime{keptIsha}, []directory.IqamahTime{
		directorytest.NewIqamahTime("b", api.PrayerIsha, "20:00"), directorytest.NewIqamahTime("b", api.PrayerFajr, "05:20"),
	})
	assert.Equal(t, []directory.IqamahTime{keptIsha, directorytest.NewIqamahTime("a", api.PrayerFajr, "05:20")}, merged)
}
