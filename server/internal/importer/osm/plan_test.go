package osm

import (
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/importertest"
)

// state is the stored places and their sources.
type state struct {
	places, sources []directory.Place
}

func (state state) planImport(t *testing.T, date directory.Date, elements ...Element) Plan {
	t.Helper()
	options := Options{Boundaries: importertest.LoadBoundaries(t), Today: "2027-01-15", Advance: func(int) {}}
	return PlanImport(&Extract{Elements: elements, Date: date}, state.places, state.sources, options, &diagnostic.List{})
}

// newApprovedState imports elements and approves every draft.
func newApprovedState(t *testing.T, elements ...Element) state {
	t.Helper()
	plan := state{}.planImport(t, "2027-01-01", elements...)
	places := plan.ListPlaces()
	for index := range places {
		places[index].Status = directory.StatusLive
	}
	return state{places, plan.Sources}
}

func (state state) requireUpdate(t *testing.T, element Element) *directory.Place {
	t.Helper()
	plan := state.planImport(t, "2027-01-10", element)
	require.Len(t, plan.Changes, 1)
	return plan.Changes[0].Place
}

func TestAMosqueIsLiveAndAClaimIsADraft(t *testing.T) {
	plan := state{}.planImport(t, "", newElement(1, mosqueTags), newElement(2, aminaTags))
	assert.Equal(t, directory.StatusLive, plan.Changes[0].Place.Status)
	assert.Equal(t, directory.StatusDraft, plan.Changes[1].Place.Status)
}

func TestARepeatedElementIsImportedOnce(t *testing.T) {
	assert.Len(t, state{}.planImport(t, "", newElement(1, mosqueTags), newElement(1, mosqueTags)).Changes, 1)
}

func TestAnUndatedExtractKeepsTheSourceDate(t *testing.T) {
	plan := newApprovedState(t, newElement(1, aminaTags)).planImport(t, "", newElement(1, aminaTags))
	assert.Empty(t, plan.Changes)
	assert.Empty(t, plan.Sources)
}

func TestReimportKeepsEditedFieldsAndUpdatesTheOthers(t *testing.T) {
	state := newApprovedState(t, newElement(1, aminaTags+"|phone=0917 555 0100"))
	state.places[0].Name, state.places[0].Phone = "Kusina ni Amina", ""

	place := state.requireUpdate(t, newElement(1, aminaTags+"|name=Amina Grill|phone=0918 555 0101|opening_hours=24/7"))

	assert.Equal(t, "Kusina ni Amina", place.Name)
	assert.Empty(t, place.Phone)
	assert.Equal(t, "24/7", place.HoursText)
	assert.Equal(t, directory.StatusLive, place.Status)
}

func TestReimportKeepsAnEditedPositionAsAWhole(t *testing.T) {
	state := newApprovedState(t, newElement(1, mosqueTags))
	state.places[0].Lat = 14.6
	moved := newElement(1, mosqueTags)
	moved.Position = &orb.Point{121, 14.5}

	place := state.requireUpdate(t, moved)

	assert.Equal(t, []any{14.6, 120.9853, "Manila"}, []any{place.Lat, place.Lng, place.City})
}

func TestReimportDoesNotRedateAnEditorsSource(t *testing.T) {
	state := newApprovedState(t, newElement(1, aminaTags))
	state.places[0].SourceLabel = "Phone call"
	assert.Empty(t, state.planImport(t, "2027-01-10", newElement(1, aminaTags)).Changes)
}

func TestAChangedClaimReturnsToReview(t *testing.T) {
	for value, expectedBadges := range map[string][]api.Badge{"yes": {api.BadgeHalalOptions}, "no": nil, "": nil} {
		place := newApprovedState(t, newElement(1, aminaTags)).requireUpdate(t, newElement(1, aminaTags+"|diet:halal="+value))
		assert.Equal(t, directory.StatusDraft, place.Status, value)
		assert.Equal(t, expectedBadges, place.Badges, value)
	}
}

func TestReimportDoesNotRestoreARemovedPlace(t *testing.T) {
	state := newApprovedState(t, newElement(1, aminaTags))
	state.places[0].Status = directory.StatusRemoved
	plan := state.planImport(t, "2027-01-10", newElement(1, aminaTags+"|diet:halal=yes"))
	assert.Empty(t, plan.Changes)
	assert.Len(t, plan.Skipped[SkipRemoved], 1)
}

func TestReimportDoesNotRestoreADeletedRow(t *testing.T) {
	state := newApprovedState(t, newElement(1, mosqueTags))
	state.places = nil
	assert.Empty(t, state.planImport(t, "2027-01-10", newElement(1, mosqueTags)).Changes)
}

func TestAPlaceFromASpreadsheetGainsOnlyEmptyFieldsAndNoClaim(t *testing.T) {
	state := state{places: []directory.Place{directorytest.NewPlace("osm-node-1")}}
	plan := state.planImport(t, "2027-01-10", newElement(1, aminaTags+"|opening_hours=24/7"))
	assert.Equal(t, []directory.FieldChange{{Field: "hoursText", After: "24/7"}}, plan.Changes[0].Fields)
}

func TestMissingListsOnlyTheKindThatTheExtractHolds(t *testing.T) {
	state := newApprovedState(t, newElement(1, mosqueTags), newElement(2, mosqueTags), newElement(3, aminaTags))
	plan := state.planImport(t, "2027-01-01", newElement(1, mosqueTags))
	require.Len(t, plan.Missing, 1)
	assert.Equal(t, "osm-node-2", plan.Missing[0].ID)
	assert.Empty(t, plan.Changes)
}
