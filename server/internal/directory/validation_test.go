package directory_test

import (
	"math"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
)

func getFieldNames(fieldErrors []directory.FieldError) []string {
	var names []string
	for _, fieldError := range fieldErrors {
		names = append(names, fieldError.Field)
	}
	return names
}

func TestValidatePlaceNamesTheInvalidField(t *testing.T) {
	type place = directory.Place
	testCases := []struct {
		name          string
		edit          func(*place)
		expectedField string
	}{
		{"id with a space", func(p *place) { p.ID = "a b" }, "id"},
		{"unknown category", func(p *place) { p.Category = "bar" }, "category"},
		{"unknown province", func(p *place) { p.Province = "Sabah" }, "province"},
		{"blank name", func(p *place) { p.Name = "   " }, "name"},
		{"name of 122 UTF-16 units", func(p *place) { p.Name = strings.Repeat("🍛", 61) }, "name"},
		{"escape character", func(p *place) { p.Address = "\x1b[2J" }, "address"},
		{"invalid UTF-8", func(p *place) { p.City = "Para\xf1aque" }, "city"},
		{"latitude outside the country", func(p *place) { p.Lat = 120.98 }, "lat"},
		{"NaN longitude", func(p *place) { p.Lng = math.NaN() }, "lng"},
		{"national phone format", func(p *place) { p.Phone = "09175550100" }, "phone"},
		{"http link", func(p *place) { p.Website = "http://example.ph" }, "website"},
		{"javascript link", func(p *place) { p.Facebook = "javascript:alert(1)" }, "facebook"},
		{"repeated badge", func(p *place) { p.Badges = []api.Badge{api.BadgeAllHalal, api.BadgeAllHalal} }, "badges"},
		{"badge without a source", func(p *place) { p.Badges, p.SourceLabel = []api.Badge{api.BadgeAllHalal}, " " }, "sourceLabel"},
		{"nonexistent date", func(p *place) { p.SourceCheckedAt = "2027-02-30" }, "sourceCheckedAt"},
		{"long tag", func(p *place) { p.Tags = []string{strings.Repeat("a", 61)} }, "tags"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			invalidPlace := directorytest.NewPlace("a", testCase.edit)

			assert.Equal(t, []string{testCase.expectedField}, getFieldNames(directory.ValidatePlace(&invalidPlace)))
		})
	}
}

func TestValidateIqamahTimeNamesTheInvalidField(t *testing.T) {
	type row = directory.IqamahTime
	testCases := []struct {
		name           string
		edit           func(*row)
		expectedFields []string
	}{
		{"offset of 0", func(r *row) { r.Time, r.OffsetMinutes = "", new(0) }, nil},
		{"range of one day", func(r *row) { r.ValidTo = r.ValidFrom }, nil},
		{"Dhuhr after midnight", func(r *row) { r.Time = "00:33" }, []string{"time"}},
		{"time and offset", func(r *row) { r.OffsetMinutes = new(5) }, []string{"time"}},
		{"neither time nor offset", func(r *row) { r.Time = "" }, []string{"time"}},
		{"offset over two hours", func(r *row) { r.Time, r.OffsetMinutes = "", new(121) }, []string{"offsetMinutes"}},
		{"second Dhuhr session", func(r *row) { r.SessionIndex = 1 }, []string{"sessionIndex"}},
		{"Jumu'ah on every day", func(r *row) { r.Prayer = api.PrayerJumuah }, []string{"days"}},
		{"reversed range", func(r *row) { r.ValidTo = "2026-12-31" }, []string{"validTo"}},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			dhuhr := directorytest.NewIqamahTime("a", api.PrayerDhuhr, "12:15")
			testCase.edit(&dhuhr)

			assert.Equal(t, testCase.expectedFields, getFieldNames(directory.ValidateIqamahTime(&dhuhr)))
		})
	}
}

func TestFindIqamahConflicts(t *testing.T) {
	type row = directory.IqamahTime
	testCases := []struct {
		name              string
		editSecond        func(*row)
		expectedConflicts [][2]int
	}{
		{"one shared day", func(r *row) { r.Days = []int{2, 3} }, [][2]int{{0, 1}}},
		{"no shared day", func(r *row) { r.Days = []int{3} }, nil},
		{"shorter range", func(r *row) { r.ValidTo = "2027-03-09" }, nil},
		{"other session", func(r *row) { r.SessionIndex = 1 }, nil},
		{"other place", func(r *row) { r.PlaceID = "b" }, nil},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			first := directorytest.NewIqamahTime("a", api.PrayerIsha, "19:30")
			first.Days = []int{1, 2}
			second := first
			testCase.editSecond(&second)

			assert.Equal(t, testCase.expectedConflicts, directory.FindIqamahConflicts([]row{first, second}))
		})
	}
}

func TestDiffPlacesIgnoresListOrder(t *testing.T) {
	before := directorytest.NewPlace("a", func(place *directory.Place) { place.Tags = []string{"beef", "rice"} })
	after := directorytest.NewPlace("a", func(place *directory.Place) { place.Tags, place.Lat = []string{"rice", "beef"}, 14.6 })

	assert.Equal(t, []directory.FieldChange{{Field: "lat", Before: "14.5958", After: "14.6"}}, directory.DiffPlaces(&before, &after))
}

func TestResolveMergesStopsAtACycle(t *testing.T) {
	placesByID := directory.IndexPlaces([]directory.Place{{ID: "a", MergedIntoID: "b"}, {ID: "b", MergedIntoID: "a"}})

	assert.Nil(t, directory.ResolveMerges(placesByID, "a"))
}
