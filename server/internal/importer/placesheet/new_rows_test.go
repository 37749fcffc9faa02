package placesheet

import (
	"math"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

func TestANewRowIsLiveWithTheLocationOfItsCoordinates(t *testing.T) {
	place := planLines(t, nil, requiredHeader, aminaRow).requirePlace(t)
	assert.Equal(t, directory.Place{
		ID: place.ID, Name: "Amina's Kitchen", Category: api.CategoryFood, Lat: 14.5958, Lng: 120.9853,
		City: "Manila", Province: api.ProvinceMetroManila, SourceLabel: "Site visit", SourceCheckedAt: "2027-01-04",
		Status: directory.StatusLive,
	}, *place)
	assert.Regexp(t, `^place-[0-9a-f]{12}$`, place.ID)
}

func TestHeadersAndValuesMayBeTypedFreely(t *testing.T) {
	expected := planLines(t, nil, requiredHeader, aminaRow).requirePlace(t)
	actual := planLines(t, nil,
		"Name;CATEGORY;Latitude;Longitude;Source Label;source_checked_at",
		"Amina's  Kitchen;Restaurant;14,5958;120,9853;Site visit;4 Jan 2027").requirePlace(t)
	assert.Equal(t, expected, actual)
}

func TestListsAndSubcategoriesAreNormalised(t *testing.T) {
	place := planAmina(t, "badges,tags,subcategory", `"All halal, Muslim-owned",beef; pastil;beef,Fast Food`).requirePlace(t)
	assert.Equal(t, []api.Badge{api.BadgeAllHalal, api.BadgeMuslimOwned}, place.Badges)
	assert.Equal(t, []string{"beef", "pastil"}, place.Tags)
	assert.Equal(t, "fast_food", place.Subcategory)
}

func TestAnExportedDraftStaysADraft(t *testing.T) {
	assert.Equal(t, directory.StatusDraft, planAmina(t, "status", "draft").requirePlace(t).Status)
}

func TestAnUnusablePhoneIsLeftOutWithAWarning(t *testing.T) {
	result := planAmina(t, "phone", "555-0100 / 9175550100")
	assert.Equal(t, "+639175550100", result.requirePlace(t).Phone)
	assert.Equal(t, []string{`row 2, column phone: "555-0100" is not a complete, current Philippine number; it is left out`}, result.warnings)
}

func TestAnHTTPLinkIsLeftOutWithAWarning(t *testing.T) {
	result := planAmina(t, "website", "http://example.ph")
	assert.Empty(t, result.requirePlace(t).Website)
	assert.Equal(t, []string{`row 2, column website: "http://example.ph" is not an https address; it is left out`}, result.warnings)
}

func TestAFacebookURLInTheWebsiteColumnIsStoredAsFacebook(t *testing.T) {
	place := planAmina(t, "website", "facebook.com/amina").requirePlace(t)
	assert.Empty(t, place.Website)
	assert.Equal(t, "https://facebook.com/amina", place.Facebook)
}

func TestACityAndProvinceTakeTheDirectorySpelling(t *testing.T) {
	result := planAmina(t, "city,province", "MANILA CITY,NCR")
	assert.Equal(t, "Manila", result.requirePlace(t).City)
	assert.Equal(t, api.ProvinceMetroManila, result.requirePlace(t).Province)
	assert.Empty(t, result.warnings)
}

func TestALocationThatContradictsTheCoordinatesIsKeptWithAWarning(t *testing.T) {
	result := planAmina(t, "city,province", "Jolo,Sulu")
	assert.Equal(t, api.ProvinceSulu, result.requirePlace(t).Province)
	assert.Equal(t, []string{
		`row 2, column city: "Jolo" contradicts the coordinates, which lie in Manila`,
		`row 2, column province: "Sulu" contradicts the coordinates, which lie in Metro Manila`,
	}, result.warnings)
}

func TestAProvinceInTheCityColumnIsReplaced(t *testing.T) {
	assert.Equal(t, "Manila", planAmina(t, "city", "Metro Manila").requirePlace(t).City)
}

func TestARowWithAProvinceNeedsNoBoundaries(t *testing.T) {
	place := planLinesWith(t, nil, nil, requiredHeader+",city,province", aminaRow+",Kidapawan City,north cotabato").requirePlace(t)
	assert.Equal(t, "Kidapawan", place.City)
	assert.Equal(t, api.ProvinceCotabato, place.Province)
}

func TestARowWithoutAProvinceNeedsBoundaries(t *testing.T) {
	for _, header := range []string{requiredHeader, requiredHeader + ",province"} {
		result := planLinesWith(t, nil, nil, header, aminaRow)
		require.Len(t, result.errors, 1)
		assert.Contains(t, result.errors[0], "BOUNDARIES_DIRECTORY")
	}
}

func TestEveryErrorIsListedOnceByRowAndColumn(t *testing.T) {
	result := planLines(t, nil, requiredHeader+",badges",
		"Swapped,food,120.9853,14.5958,Site visit,2027-01-04",
		",diner,14.59,120.98,Site visit,soon",
		"At Sea,food,12,116,,2027-01-04",
		"Vague,food,north,120.98,Site visit,2027-01-04,halal",
		"#REF!,food,14.59,120.98,Site visit,2027-01-04",
		aminaRow, aminaRow)
	assert.Equal(t, []string{
		"row 2, column lat: lat 120.9853 and lng 14.5958 are probably swapped",
		"row 3, column name: a value is required",
		`row 3, column sourceCheckedAt: "soon" is not a date with a day, a month and a year, such as 2027-01-15`,
		`row 3, column category: "diner" is not one of [food mosque stay business]`,
		"row 4, column sourceLabel: a value is required",
		"row 4, column lat: 12, 116 is over 10 km from Philippine land",
		`row 5, column lat: "north" is not a coordinate in decimal degrees, such as 14.5958`,
		`row 5, column badges: "halal" is not one of [all_halal halal_options muslim_owned vegetarian]`,
		"row 6, column name: #REF! is a formula error; format the cell as text and type it again",
		`row 8, column name: "Amina's Kitchen" is the same place as row 7`,
	}, result.errors)
}

func TestAMissingColumnIsReportedOnce(t *testing.T) {
	result := planLines(t, nil, "name,category,lat,lng", "Amina,food,14.59,120.98", "Satti,food,14.6,120.98")
	assert.Equal(t, []string{
		"column sourceLabel: the column is missing; a new place, as in row 2, needs it",
		"column sourceCheckedAt: the column is missing; a new place, as in row 2, needs it",
	}, result.errors)
}

func TestParseCoordinate(t *testing.T) {
	for _, cell := range []string{"14.5958", "14,5958", "14.5958° N", "1.45958E+01", `14°35'44.88"N`} {
		degrees, err := parseCoordinate(cell)
		require.NoError(t, err, cell)
		assert.InDelta(t, 14.5958, degrees, 1e-9, cell)
	}
}

func FuzzParseCoordinate(f *testing.F) {
	f.Add("NaN")
	f.Add(`14°35'44.88"N`)
	f.Fuzz(func(t *testing.T, cell string) {
		if degrees, err := parseCoordinate(cell); err == nil {
			assert.False(t, math.IsNaN(degrees))
		}
	})
}
