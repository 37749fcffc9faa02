package cli

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/duplicate"
)

func newRunnerWithDuplicates(t *testing.T) *runner {
	runner := newRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewMosque("taqwa"), directorytest.NewMosque("taqwah"), directorytest.NewMosque("noor"))
	runner.database.SeedIqamahTimes(t, directorytest.NewIqamahTime("taqwah", api.PrayerIsha, "19:30"))
	return runner
}

func TestDuplicatesListsALikelyPair(t *testing.T) {
	pairs := runJSON[[]duplicate.Pair](newRunnerWithDuplicates(t), "places", "duplicates")
	require.Len(t, pairs, 1)
	assert.Equal(t, []string{"taqwa", "taqwah"}, []string{pairs[0].First.ID, pairs[0].Second.ID})
}

func TestMergeRedirectsTheDuplicate(t *testing.T) {
	runner := newRunnerWithDuplicates(t)
	runner.requireSuccess("places", "merge", "taqwa", "taqwah")
	merged := runner.database.RequirePlace(t, "taqwah")
	assert.Equal(t, directory.StatusRemoved, merged.Status)
	assert.Equal(t, "taqwa", merged.MergedIntoID)
}

func TestMergeCopiesTheTimetable(t *testing.T) {
	runner := newRunnerWithDuplicates(t)
	runner.requireSuccess("places", "merge", "taqwa", "taqwah")
	rules, err := runner.database.ListIqamahTimes(t.Context(), "taqwa")
	require.NoError(t, err)
	assert.Equal(t, []directory.IqamahTime{directorytest.NewIqamahTime("taqwa", api.PrayerIsha, "19:30")}, rules)
}

func TestMergeDryRunWritesNothing(t *testing.T) {
	runner := newRunnerWithDuplicates(t)
	runner.requireSuccess("places", "merge", "taqwa", "taqwah", "--dry-run")
	assert.Equal(t, directory.StatusLive, runner.database.RequirePlace(t, "taqwah").Status)
}
