package cli

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/importer/importertest"
)

const (
	placesHeader = "id,name,category,province,lat,lng,sourceLabel,sourceCheckedAt"
	aminaRow     = "amina,Amina's Kitchen,food,NCR,14.5958,120.9853,Site visit,2027-01-04"
)

var repositoryRoot = filepath.Join("..", "..", "..")

func listWorkingPlaces(runner *runner) []directory.Place {
	return runJSON[[]directory.Place](runner, "places", "list")
}

func writeMosqueExtract(t *testing.T, extraTags string) string {
	return importertest.WriteFile(t, "mosques.json", `{"osm3s": {"timestamp_osm_base": "2027-01-10T00:00:00Z"}, "elements": [
		{"type": "way", "id": 7, "center": {"lat": 14.5958, "lon": 120.9853}, "tags": {"building": "mosque"`+extraTags+`}},
		{"type": "node", "id": 8, "lat": 5.03, "lon": 118.3, "tags": {"building": "mosque"}}]}`)
}

func newRunnerWithBoundaries(t *testing.T) *runner {
	runner := newRunner(t)
	runner.variables["BOUNDARIES_DIRECTORY"] = importertest.GetBoundariesDirectory()
	return runner
}

func TestImportPlacesWritesNothingWhenARowHasAnError(t *testing.T) {
	runner := newRunner(t)
	path := importertest.WriteFile(t, "places.csv", placesHeader, aminaRow, "satti,Satti,food,Sulu,121,6.05,Site visit,2027-01-04")

	result := runner.requireFailure("import", "places", path)

	assert.Contains(t, result.stderr, "row 3, column lat: lat 121 and lng 6.05 are probably swapped")
	assert.Empty(t, listWorkingPlaces(runner))
}

func TestImportPlacesDryRunShowsTheDiffAndWritesNothing(t *testing.T) {
	runner := newRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("amina"))

	result := runner.requireSuccess("import", "places", importertest.WriteFile(t, "places.csv", placesHeader, aminaRow), "--dry-run")

	assert.Contains(t, result.stdout, `name: "Kitchen amina" -> "Amina's Kitchen"`)
	assert.Equal(t, "Kitchen amina", runner.database.RequirePlace(t, "amina").Name)
}

func TestImportPlacesKeepsAPlaceThatTheFileLacks(t *testing.T) {
	runner := newRunner(t)
	runner.database.SeedPlaces(t, directorytest.NewPlace("satti"))
	runner.requireSuccess("import", "places", importertest.WriteFile(t, "places.csv", placesHeader, aminaRow))
	assert.Len(t, listWorkingPlaces(runner), 2)
}

func TestExportThenImportChangesNothing(t *testing.T) {
	runner := newRunnerWithBoundaries(t)
	runner.database.SeedPlaces(t, directorytest.NewMosque("noor"), directorytest.NewPlace("amina", func(place *directory.Place) {
		place.Name, place.Phone, place.City, place.Address = `=HYPERLINK("x")`, "+639175550100", "", "N/A"
		place.HalalStatement, place.Tags, place.Status = "Two\r\n\r\nparagraphs ", []string{"rice, fried"}, directory.StatusDraft
	}))
	weekendIsha := directorytest.NewIqamahTime("noor", api.PrayerIsha, "19:30")
	weekendIsha.Days = []int{6, 0}
	maghrib := directorytest.NewIqamahTime("noor", api.PrayerMaghrib, "")
	maghrib.OffsetMinutes = new(0)
	runner.database.SeedIqamahTimes(t, weekendIsha, maghrib)

	for _, kind := range []string{"places", "iqamah"} {
		for _, extension := range []string{".csv", ".xlsx"} {
			path := filepath.Join(t.TempDir(), kind+extension)
			runner.requireSuccess("export", kind, path)
			assert.Contains(t, runner.requireSuccess("import", kind, path).stdout, "No changes.", path)
		}
	}
}

func TestImportOSMReportsWhatItSkipped(t *testing.T) {
	result := newRunnerWithBoundaries(t).requireSuccess("import", "osm", writeMosqueExtract(t, ""))
	assert.Contains(t, result.stdout, "Skipped 1: outside the Philippines\n1 added, 0 changed, 0 unchanged.")
}

func TestImportOSMChangesNothingTheSecondTime(t *testing.T) {
	runner := newRunnerWithBoundaries(t)
	runner.requireSuccess("import", "osm", writeMosqueExtract(t, ""))
	assert.Contains(t, runner.requireSuccess("import", "osm", writeMosqueExtract(t, "")).stdout, "No changes.")
}

func TestImportOSMKeepsAConsoleEdit(t *testing.T) {
	runner := newRunnerWithBoundaries(t)
	runner.requireSuccess("import", "osm", writeMosqueExtract(t, ""))
	require.NoError(t, runner.database.Execute(t, "UPDATE places SET name = 'Masjid Al-Noor'"))

	runner.requireSuccess("import", "osm", writeMosqueExtract(t, `, "name": "Noor", "opening_hours": "24/7"`))

	place := runner.database.RequirePlace(t, "osm-way-7")
	assert.Equal(t, []string{"Masjid Al-Noor", "24/7"}, []string{place.Name, place.HoursText})
}

func TestImportOSMNeedsBoundaries(t *testing.T) {
	assert.Contains(t, newRunner(t).requireFailure("import", "osm", writeMosqueExtract(t, "")).stderr, "BOUNDARIES_DIRECTORY")
}

func TestTheTemplatesImportWithoutAWarning(t *testing.T) {
	runner := newRunner(t)
	templates := filepath.Join(repositoryRoot, "docs", "templates")
	for _, arguments := range [][]string{
		{"import", "places", filepath.Join(templates, "places.csv")},
		{"import", "iqamah", filepath.Join(templates, "iqamah-rules.csv")},
		{"import", "iqamah", filepath.Join(templates, "iqamah-calendar.csv"), "--place", "example-masjid"},
	} {
		assert.Empty(t, runner.requireSuccess(arguments...).stderr)
	}
	assert.Contains(t, runner.requireSuccess("publish").stdout, "Published version 1 with 2 places.")
}
