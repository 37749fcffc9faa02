package cli

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
)

func newPlaceWithStatus(id string, status directory.Status) directory.Place {
	return directorytest.NewPlace(id, func(place *directory.Place) { place.Status = status })
}

func newMergedPlace(id, keptID string) directory.Place {
	place := newPlaceWithStatus(id, directory.StatusRemoved)
	place.MergedIntoID = keptID
	return place
}

func getPlaceIDs(places []directory.Place) []string {
	ids := []string{}
	for _, place := range places {
		ids = append(ids, place.ID)
	}
	return ids
}

func (runner *runner) listPlaceIDs(status string) []string {
	return getPlaceIDs(runJSON[[]directory.Place](runner, "places", "list", "--status", status))
}

func newRunnerWithEachStatus(t *testing.T) *runner {
	runner := newRunner(t)
	runner.database.SeedPlaces(t,
		newPlaceWithStatus("draft", directory.StatusDraft),
		newPlaceWithStatus("live", directory.StatusLive),
		newPlaceWithStatus("removed", directory.StatusRemoved),
	)
	return runner
}

func TestPlacesListFiltersByStatus(t *testing.T) {
	runner := newRunnerWithEachStatus(t)

	assert.Equal(t, []string{"draft"}, runner.listPlaceIDs("draft"))
	assert.Equal(t, []string{"draft", "live", "removed"}, runner.listPlaceIDs("all"))
}

func TestPlacesListRefusesAnUnknownStatus(t *testing.T) {
	assert.Contains(t, newRunner(t).requireFailure("places", "list", "--status", "drafts").stderr, "[draft live removed]")
}

func TestEmptyListsPrintAnEmptyJSONArray(t *testing.T) {
	runner := newRunner(t)

	assert.Equal(t, "[]\n", runner.requireSuccess("places", "list", "--json").stdout)
	assert.Equal(t, "[]\n", runner.requireSuccess("submissions", "list", "--json").stdout)
	assert.Equal(t, "[]\n", runner.requireSuccess("versions", "--json").stdout)
}

func TestPlacesShowIncludesIqamahTimes(t *testing.T) {
	runner := newRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewMosque("a"))
	runner.database.SeedIqamahTimes(t, directorytest.NewIqamahTime("a", api.PrayerIsha, "19:30"))

	assert.Regexp(t, `(?s)name +Masjid a\n.*iqamah +isha 19:30`, runner.requireSuccess("places", "show", "a").stdout)
}

func TestPlacesApproveAllLeavesRemovedPlaces(t *testing.T) {
	runner := newRunnerWithEachStatus(t)

	runner.requireSuccess("places", "approve", "--all")

	assert.Equal(t, []string{"draft", "live"}, runner.listPlaceIDs("live"))
}

func TestPlacesApproveRestoresARemovedPlace(t *testing.T) {
	runner := newRunnerWithEachStatus(t)

	runner.requireSuccess("places", "approve", "removed", "removed")

	assert.Equal(t, []string{"live", "removed"}, runner.listPlaceIDs("live"))
}

func TestPlacesApproveRefusesAMergedPlace(t *testing.T) {
	runner := newRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("kept"), newMergedPlace("merged", "kept"))

	assert.Contains(t, runner.requireFailure("places", "approve", "merged").stderr, `merged into "kept"`)
}

func TestPlacesRemoveWithAnUnknownIDChangesNothing(t *testing.T) {
	runner := newRunnerWithEachStatus(t)

	result := runner.requireFailure("places", "remove", "live", "unknown")

	assert.Contains(t, result.stderr, `place "unknown": not found`)
	assert.Equal(t, []string{"live"}, runner.listPlaceIDs("live"))
}

func TestUnknownSubcommandFails(t *testing.T) {
	assert.Contains(t, newRunner(t).requireFailure("places", "lst").stderr, `unknown command "lst"`)
}
