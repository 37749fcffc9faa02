package cli

import (
	"fmt"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/snapshot"
)

// newPublishedRunner has published version 1 with the ten places p0 to p9.
func newPublishedRunner(t *testing.T) *runner {
	runner := newRunner(t)
	var places []directory.Place
	for index := range 10 {
		places = append(places, directorytest.NewMosque(fmt.Sprintf("p%d", index)))
	}
	runner.database.SeedPlaces(t, places...)
	runner.requireSuccess("publish")
	return runner
}

func (runner *runner) listVersionNumbers() []int {
	var numbers []int
	for _, version := range runJSON[[]snapshot.Snapshot](runner, "versions") {
		numbers = append(numbers, version.Version)
	}
	return numbers
}

func (runner *runner) getPublishedContent() *snapshot.Content {
	latest, err := runner.database.GetLatestSnapshot(runner.t.Context())
	require.NoError(runner.t, err)
	content, err := latest.Decode()
	require.NoError(runner.t, err)
	return content
}

func TestPublishIncludesOnlyLivePlaces(t *testing.T) {
	runner := newRunnerWithEachStatus(t)

	result := runner.requireSuccess("publish")

	assert.Contains(t, result.stdout, "Published version 1 with 1 place.")
	assert.Equal(t, []string{"live"}, getPlaceIDs(runner.getPublishedContent().Places))
}

func TestPublishRefusesAnEmptyDirectory(t *testing.T) {
	assert.Contains(t, newRunner(t).requireFailure("publish", "--allow-removals").stderr, "no live places")
}

func TestPublishWithoutAChangeMakesNoVersion(t *testing.T) {
	runner := newPublishedRunner(t)
	runner.requireSuccess("places", "remove", "p0")
	runner.requireSuccess("places", "approve", "p0")

	assert.Contains(t, runner.requireSuccess("publish").stdout, "No changes")
	assert.Equal(t, []int{1}, runner.listVersionNumbers())
}

func TestPublishDryRunListsChangesAndWritesNothing(t *testing.T) {
	runner := newPublishedRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("new"), newPlaceWithStatus("p0", directory.StatusRemoved), newMergedPlace("p1", "p2"))
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET city = 'Pasay' WHERE id = 'p2'"))
	runner.database.SeedIqamahTimes(t, directorytest.NewIqamahTime("p3", api.PrayerJumuah, "12:15"))

	result := runner.requireSuccess("publish", "--dry-run")

	assert.Equal(t, `+ new  Kitchen new
~ p2  Masjid p2
    city: "Manila" -> "Pasay"
~ p3  Masjid p3
    + jumuah 12:15 on days [5] from 2027-01-01
> p1  Masjid p1, merged into p2
- p0  Masjid p0
1 added, 2 changed, 1 merged, 1 removed.
Dry run: version 2 would have 9 places. Nothing was published.
`, result.stdout)
	assert.Equal(t, []int{1}, runner.listVersionNumbers())
}

func TestPublishNeedsAFlagToRemoveOverTenPercent(t *testing.T) {
	runner := newPublishedRunner(t)
	runner.requireSuccess("places", "remove", "p0", "p1")

	assert.Contains(t, runner.requireFailure("publish").stderr, "removes 2 of 10")
	assert.Contains(t, runner.requireSuccess("publish", "--allow-removals").stdout, "Published version 2 with 8 places.")
}

func TestPublishListsEveryReasonForARefusal(t *testing.T) {
	runner := newPublishedRunner(t)
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET badges = '{all_halal}', source_label = '' WHERE id = 'p0'"))
	runner.database.SeedIqamahTimes(t,
		directorytest.NewIqamahTime("p1", api.PrayerIsha, "19:30"),
		directorytest.NewIqamahTime("p1", api.PrayerIsha, "19:45"),
		directorytest.NewIqamahTime("p2", api.PrayerDhuhr, "00:33"),
	)

	result := runner.requireFailure("publish")

	assert.Contains(t, result.stderr, "p0: sourceLabel: is required")
	assert.Regexp(t, "p1: .* conflicts with", result.stderr)
	assert.Regexp(t, "p2: .* outside the range 11:00 to 15:30", result.stderr)
	assert.Equal(t, []int{1}, runner.listVersionNumbers())
}

func TestPublishWarnsOfClaimsUncheckedForOverAYear(t *testing.T) {
	runner := newPublishedRunner(t)
	require.NoError(t, runner.database.Execute(t, `
		UPDATE places SET badges = '{muslim_owned}', source_checked_at = '2026-01-14' WHERE id = 'p0';
		UPDATE places SET badges = '{muslim_owned}', source_checked_at = '2026-01-15' WHERE id = 'p1';
		UPDATE places SET source_checked_at = '2020-01-01' WHERE id = 'p2'`))

	assert.Equal(t, "Warning: p0 (Masjid p0): the claim was last checked on 2026-01-14, over a year ago\n",
		runner.requireSuccess("publish").stderr)
}

func TestPublishWarnsOfTimetablesThatEndWithin30Days(t *testing.T) {
	runner := newPublishedRunner(t)
	newIsha := func(placeID string, validTo directory.Date) directory.IqamahTime {
		row := directorytest.NewIqamahTime(placeID, api.PrayerIsha, "19:30")
		row.ValidTo = validTo
		return row
	}
	runner.database.SeedIqamahTimes(t,
		newIsha("p0", "2027-02-14"), newIsha("p1", "2027-02-15"), newIsha("p2", "2027-01-20"), newIsha("p2", ""))

	assert.Equal(t, "Warning: p0 (Masjid p0): the timetable ends on 2027-02-14\n", runner.requireSuccess("publish").stderr)
}

func TestPublishResolvesChainsOfMerges(t *testing.T) {
	runner := newRunnerWithEachStatus(t)
	runner.database.SeedPlaces(t, newMergedPlace("a", "b"), newMergedPlace("b", "live"), newMergedPlace("c", "removed"))

	runner.requireSuccess("publish")

	assert.Equal(t, map[string]string{"a": "live", "b": "live"}, runner.getPublishedContent().PlaceRedirects)
}

func TestPublishLeavesOutTheTimetableOfARemovedMosque(t *testing.T) {
	runner := newPublishedRunner(t)
	runner.database.SeedIqamahTimes(t, directorytest.NewIqamahTime("p0", api.PrayerIsha, "19:30"))
	runner.requireSuccess("places", "remove", "p0")

	runner.requireSuccess("publish")

	assert.Empty(t, runner.getPublishedContent().IqamahTimes)
}

func TestPublishMinVersionSkipsNumbers(t *testing.T) {
	runner := newPublishedRunner(t)

	runner.requireSuccess("publish", "--min-version", "40")

	assert.Equal(t, []int{40, 1}, runner.listVersionNumbers())
}

func TestConcurrentPublishesMakeOneVersion(t *testing.T) {
	runner := newPublishedRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("new"))

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() { assert.Zero(t, runner.run("publish").exitCode) })
	}
	group.Wait()

	assert.Equal(t, []int{2, 1}, runner.listVersionNumbers())
}

func TestRollbackRepublishesOldContentUnderANewNumber(t *testing.T) {
	runner := newPublishedRunner(t)
	expectedContent := runner.getPublishedContent()
	runner.requireSuccess("places", "remove", "p0")
	runner.requireSuccess("publish")

	runner.requireSuccess("rollback", "1")

	assert.Equal(t, expectedContent, runner.getPublishedContent())
	assert.Regexp(t, `\n3 .* rollback to version 1\n`, runner.requireSuccess("versions").stdout)
}

func TestRollbackRefusesAnUnknownVersion(t *testing.T) {
	assert.Contains(t, newPublishedRunner(t).requireFailure("rollback", "7").stderr, "version 7: not found")
}
