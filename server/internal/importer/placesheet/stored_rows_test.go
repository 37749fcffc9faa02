package placesheet

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
)

func newStoredAmina(status directory.Status) []directory.Place {
	return []directory.Place{directorytest.NewPlace("amina", func(place *directory.Place) {
		place.Name, place.Phone, place.Website, place.Status = "Amina's Kitchen", "+639175550100", "https://example.ph", status
	})}
}

func TestAnAbsentColumnRemovesNothing(t *testing.T) {
	result := planLines(t, newStoredAmina(directory.StatusLive), "id,hoursText", "amina,24/7")
	require.Empty(t, result.errors)
	assert.Equal(t, []directory.FieldChange{{Field: "hoursText", After: "24/7"}}, result.Changes[0].Fields)
}

func TestAnEmptyCellClearsItsField(t *testing.T) {
	place := planLines(t, newStoredAmina(directory.StatusLive), "id,phone,website", "amina,,").requirePlace(t)
	assert.Empty(t, place.Phone)
	assert.Empty(t, place.Website)
}

func TestAnUnusableCellKeepsTheStoredValue(t *testing.T) {
	result := planLines(t, newStoredAmina(directory.StatusLive), "id,phone,website", "amina,6.39176E+11,http://example.ph")
	assert.Empty(t, result.Changes)
	assert.Len(t, result.warnings, 2)
}

func TestAnImportNeverChangesAStoredStatus(t *testing.T) {
	for _, status := range []directory.Status{directory.StatusDraft, directory.StatusRemoved} {
		assert.Equal(t, status, planLines(t, newStoredAmina(status), "id,hoursText,status", "amina,24/7,live").requirePlace(t).Status)
	}
}

func TestAFileWithoutIDsChangesNothingTheSecondTime(t *testing.T) {
	lines := []string{requiredHeader, aminaRow, "Amina's Kitchen,food,14.5959,120.9853,Site visit,2027-01-04"}
	first := planLines(t, nil, lines...)
	require.Len(t, first.Changes, 2)

	second := planLines(t, first.ListPlaces(), lines...)

	assert.Empty(t, second.Changes)
	assert.Equal(t, 2, second.UnchangedCount)
}

func TestARowWithoutAnIDUpdatesANearbyPlaceOfItsName(t *testing.T) {
	place := planLines(t, newStoredAmina(directory.StatusLive), requiredHeader+",phone",
		"Aminas Kitchen,food,14.5959,120.9853,Site visit,2027-01-04,").requirePlace(t)
	assert.Equal(t, "amina", place.ID)
	assert.Equal(t, "+639175550100", place.Phone)
}

func TestARowWithoutAnIDAddsADistantBranch(t *testing.T) {
	result := planLines(t, newStoredAmina(directory.StatusLive), requiredHeader, "Amina's Kitchen,food,14.61,120.9853,Site visit,2027-01-04")
	require.Len(t, result.Changes, 1)
	assert.True(t, result.Changes[0].IsNew)
}

func TestANewClaimWithTheOldSourceGetsAWarning(t *testing.T) {
	result := planLines(t, newStoredAmina(directory.StatusLive), "id,badges", "amina,all_halal")
	assert.Equal(t, []string{`row 2, column sourceLabel: the claim changed, but is still attributed to "Site visit" on 2027-01-04`}, result.warnings)
}

func TestAnOldExportDoesNotRevertANewerEdit(t *testing.T) {
	stored := newStoredAmina(directory.StatusLive)
	stored[0].UpdatedAt = directory.Date("2027-01-12").Time()
	result := planLines(t, stored, "id,phone,updatedAt", "amina,0918 555 0101,2027-01-11T00:00:00Z")
	require.Len(t, result.errors, 1)
	assert.Contains(t, result.errors[0], "row 2, column updatedAt: amina was changed at 2027-01-12T00:00:00Z")
}

func TestAReusedIDDoesNotOverwriteAnotherPlace(t *testing.T) {
	result := planLines(t, newStoredAmina(directory.StatusLive), "id,"+requiredHeader, "amina,Satti House,food,7.07,125.61,Site visit,2027-01-04")
	require.Len(t, result.errors, 1)
	assert.Contains(t, result.errors[0], `"amina" is the id of "Amina's Kitchen"`)
}
