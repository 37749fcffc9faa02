package osm

import (
	"cmp"
	"strings"
	"unicode/utf8"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
)

const sourceLabel = "OpenStreetMap"

// SkipReason says why an element yields no place.
type SkipReason string

// The reasons, as the report prints them.
const (
	SkipNoID           SkipReason = "not a node, way or relation with an id"
	SkipUnknownKind    SkipReason = "not a mosque, eatery, lodging or business"
	SkipNoClaim        SkipReason = "no diet:halal claim"
	SkipNoCoordinates  SkipReason = `no coordinates (end the query with "out center")`
	SkipOutsideCountry SkipReason = "outside the Philippines"
	SkipClosed         SkipReason = "tagged as closed or disused"
	SkipNoName         SkipReason = "no name"
	SkipInvalid        SkipReason = "an invalid value (see the warnings)"
	SkipRemoved        SkipReason = "removed by an editor"
)

// converter turns the elements of one extract into places.
type converter struct {
	boundaries  *boundary.Index
	extractDate directory.Date
	today       directory.Date
	// sources holds the places of earlier imports.
	sources map[string]*directory.Place
}

// convert returns the place as OpenStreetMap describes it, without a status, or
// the reason for which there is none.
func (converter *converter) convert(element Element, diagnostics *diagnostic.List) (*directory.Place, SkipReason) {
	tags := element.Tags
	place := &directory.Place{ID: element.PlaceID, Name: readName(tags)}
	place.Category, place.Subcategory = classifyTags(tags)
	isMosque := place.Category == api.CategoryMosque
	if !isMosque {
		place.Badges = readBadges(tags)
	}
	switch {
	case place.ID == "":
		return nil, SkipNoID
	case place.Category == "":
		return nil, SkipUnknownKind
	// A known place that lost its claim continues, so that it returns to review.
	case !isMosque && len(place.Badges) == 0 && converter.sources[place.ID] == nil:
		return nil, SkipNoClaim
	case isClosed(tags):
		return nil, SkipClosed
	case element.Position == nil:
		return nil, SkipNoCoordinates
	}

	place.Lat, place.Lng = element.Position.Lat(), element.Position.Lon()
	location, found := converter.boundaries.Locate(place.Lat, place.Lng)
	switch {
	case !found:
		return nil, SkipOutsideCountry
	case place.Name == "" && !isMosque:
		return nil, SkipNoName
	case isMosque && utf8.RuneCountInString(place.Name) < 2:
		place.Name = generateName(place.Subcategory, location.City)
	}
	place.City, place.Province = location.City, api.Province(location.Province)
	converter.readDetails(place, tags, diagnostics)

	fieldErrors := directory.ValidatePlace(place)
	for _, fieldError := range fieldErrors {
		diagnostics.AddWarning(diagnostic.Position{Element: place.ID, Column: fieldError.Field}, "%s", fieldError.Message)
	}
	if len(fieldErrors) > 0 {
		return nil, SkipInvalid
	}
	return place, ""
}

func generateName(subcategory, city string) string {
	if subcategory == prayerRoom {
		return "Prayer room in " + city
	}
	return "Mosque in " + city
}

func (converter *converter) readDetails(place *directory.Place, tags map[string]string, diagnostics *diagnostic.List) {
	position := diagnostic.Position{Element: place.ID}
	phones := strings.Join([]string{tags["phone"], tags["contact:phone"], tags["mobile"], tags["contact:mobile"]}, ";")
	place.Phone = importer.ReadPhones(phones, position, diagnostics)
	links, _ := importer.ReadLinks(
		readFirstValue(tags, "website", "contact:website", "url"), readFirstValue(tags, "contact:facebook", "facebook"), position, diagnostics)
	place.Website, place.Facebook = links.Website, links.Facebook
	place.Address = readAddress(tags)
	place.HoursText = directory.CleanLine(tags["opening_hours"])
	place.Tags = readCuisines(tags)
	place.SourceLabel = sourceLabel
	place.SourceCheckedAt = readCheckDate(tags, converter.getSourceDate(place.ID))
}

// getSourceDate keeps the previous date for an undated extract, so that importing
// it on another day changes nothing.
func (converter *converter) getSourceDate(placeID string) directory.Date {
	if previous := converter.sources[placeID]; previous != nil {
		return cmp.Or(converter.extractDate, previous.SourceCheckedAt)
	}
	return cmp.Or(converter.extractDate, converter.today)
}
