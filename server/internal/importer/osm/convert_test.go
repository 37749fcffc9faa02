package osm

import (
	"strings"
	"testing"

	"github.com/paulmach/orb"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/importertest"
)

const (
	mosqueTags = "amenity=place_of_worship|religion=muslim"
	aminaTags  = "amenity=restaurant|name=Amina's Kitchen|diet:halal=only"
)

// newElement returns a node in Manila. tags has the form "key=value|key=value".
func newElement(id int64, tags string) Element {
	element := Element{PlaceID: formatPlaceID("node", id), Position: &orb.Point{120.9853, 14.5958}, Tags: map[string]string{}}
	for tag := range strings.SplitSeq(tags, "|") {
		key, value, _ := strings.Cut(tag, "=")
		element.Tags[key] = value
	}
	return element
}

func convertElement(t *testing.T, element Element) (*directory.Place, SkipReason) {
	t.Helper()
	converter := converter{boundaries: importertest.LoadBoundaries(t), extractDate: "2027-01-10"}
	return converter.convert(element, &diagnostic.List{})
}

func TestConvertReadsEveryField(t *testing.T) {
	place, _ := convertElement(t, newElement(7, aminaTags+"|cuisine=Filipino;coffee_shop|addr:housenumber=12|addr:street=Sample Street|"+
		"contact:phone=0917 555 0100|website=www.example.ph|contact:facebook=aminaskitchen|opening_hours=24/7|check_date=2026-05-01"))
	assert.Equal(t, &directory.Place{
		ID: "osm-node-7", Category: api.CategoryFood, Subcategory: "restaurant", Name: "Amina's Kitchen",
		Address: "12 Sample Street", City: "Manila", Province: api.ProvinceMetroManila, Lat: 14.5958, Lng: 120.9853,
		Phone: "+639175550100", Website: "https://www.example.ph", Facebook: "https://www.facebook.com/aminaskitchen",
		Badges: []api.Badge{api.BadgeAllHalal}, SourceLabel: "OpenStreetMap", SourceCheckedAt: "2026-05-01",
		HoursText: "24/7", Tags: []string{"filipino", "coffee shop"},
	}, place)
}

func TestClassify(t *testing.T) {
	for tags, expected := range map[string]string{
		mosqueTags:                               "mosque/mosque",
		mosqueTags + "|place_of_worship=musalla": "mosque/prayer_room",
		"building=mosque":                        "mosque/mosque",
		"building=mosque|amenity=school":         "/",
		"amenity=place_of_worship":               "/",
		"amenity=fast_food":                      "food/fast_food",
		"shop=bakery":                            "food/bakery",
		"tourism=hotel|amenity=restaurant":       "stay/hotel",
		"shop=butcher":                           "business/butcher",
		"craft=tailor":                           "business/service",
	} {
		category, subcategory := classifyTags(newElement(1, tags).Tags)
		assert.Equal(t, expected, string(category)+"/"+subcategory, tags)
	}
}

func TestOnlyDietHalalGivesAHalalBadge(t *testing.T) {
	for tags, expected := range map[string][]api.Badge{
		"diet:halal=only":                       {api.BadgeAllHalal},
		"diet:halal=yes":                        {api.BadgeHalalOptions},
		"diet:halal=limited":                    {api.BadgeHalalOptions},
		"diet:halal=no":                         nil,
		"name=Halal Grill|cuisine=halal":        nil,
		"diet:vegetarian=only|muslim_owned=yes": nil,
	} {
		assert.Equal(t, expected, readBadges(newElement(1, tags).Tags), tags)
	}
}

func TestAnUnnamedMosqueIsNamedAfterItsCity(t *testing.T) {
	place, _ := convertElement(t, newElement(1, mosqueTags))
	assert.Equal(t, "Mosque in Manila", place.Name)
}

func TestConvertSaysWhyItSkipsAnElement(t *testing.T) {
	for expected, element := range map[SkipReason]Element{
		SkipNoID:           newElement(-1, mosqueTags),
		SkipUnknownKind:    newElement(1, "highway=bus_stop"),
		SkipNoClaim:        newElement(1, "amenity=restaurant|name=Halal Grill"),
		SkipClosed:         newElement(1, mosqueTags+"|disused=yes"),
		SkipNoName:         newElement(1, "amenity=restaurant|diet:halal=yes"),
		SkipInvalid:        newElement(1, mosqueTags+"|name="+strings.Repeat("a", 121)),
		SkipNoCoordinates:  {PlaceID: "osm-way-1", Tags: newElement(1, mosqueTags).Tags},
		SkipOutsideCountry: {PlaceID: "osm-way-1", Tags: newElement(1, mosqueTags).Tags, Position: &orb.Point{118.3, 5.03}},
	} {
		_, reason := convertElement(t, element)
		assert.Equal(t, expected, reason)
	}
}

func TestParseExtractReadsEveryOutputForm(t *testing.T) {
	for name, content := range map[string]string{
		"out center": `{"elements": [{"type": "way", "id": 7, "center": {"lat": 14.5, "lon": 121}, "tags": {"name": "A"}}]}`,
		"out geom":   `{"elements": [{"type": "way", "id": 7, "bounds": {"minlat": 14, "minlon": 120, "maxlat": 15, "maxlon": 122}, "tags": {"name": "A"}}]}`,
		"out skel with a byte order mark": "\ufeff" + `{"elements": [{"type": "way", "id": 7, "nodes": [1, 2], "tags": {"name": "A"}},
			{"type": "node", "id": 1, "lat": 14, "lon": 120}, {"type": "node", "id": 2, "lat": 15, "lon": 122}]}`,
		"GeoJSON point": `{"features": [{"properties": {"@id": "way/7", "name": "A"}, "geometry": {"type": "Point", "coordinates": [121, 14.5]}}]}`,
		"GeoJSON polygon": `{"features": [{"id": "way/7", "properties": {"name": "A", "@relations": []},
			"geometry": {"type": "Polygon", "coordinates": [[[120, 14], [122, 14], [122, 15], [120, 14]]]}}]}`,
	} {
		t.Run(name, func(t *testing.T) {
			extract, err := parseExtract([]byte(content))
			require.NoError(t, err)
			require.Len(t, extract.Elements, 1)
			assert.Equal(t, "osm-way-7", extract.Elements[0].PlaceID)
			assert.Equal(t, &orb.Point{121, 14.5}, extract.Elements[0].Position)
			assert.Equal(t, "A", extract.Elements[0].Tags["name"])
		})
	}
}

func TestParseExtractRefusesAnIncompleteFile(t *testing.T) {
	for content, expected := range map[string]string{
		`{"elements": [{"type": "node"`: "not complete",
		`<?xml version="1.0"?>`:         "[out:json]",
		`{}`:                            "neither",
		`{"elements": [], "remark": "runtime error: Query timed out"}`: "did not finish",
	} {
		_, err := parseExtract([]byte(content))
		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParseExtract(f *testing.F) {
	f.Add([]byte(`{"elements": [{"type": "node", "id": 7, "lat": 14.6, "lon": 121, "tags": {"building": "mosque"}}]}`))
	f.Add([]byte(`{"features": [{"id": "way/7", "properties": {"building": "mosque"}, "geometry": {"type": "MultiPolygon", "coordinates": [[[[121, 14.6]]]]}}]}`))
	converter := converter{boundaries: importertest.LoadBoundaries(f), today: "2027-01-15"}
	f.Fuzz(func(t *testing.T, content []byte) {
		extract, err := parseExtract(content)
		if err != nil {
			return
		}
		for _, element := range extract.Elements {
			place, reason := converter.convert(element, &diagnostic.List{})
			assert.Equal(t, place == nil, reason != "")
		}
	})
}
