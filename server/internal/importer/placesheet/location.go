package placesheet

import (
	"cmp"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
)

var latitudeSchema, longitudeSchema = api.GetSchema("Latitude"), api.GetSchema("Longitude")

func isInDirectoryBounds(lat, lng float64) bool {
	return lat >= *latitudeSchema.Min && lat <= *latitudeSchema.Max && lng >= *longitudeSchema.Min && lng <= *longitudeSchema.Max
}

func (reader *rowReader) checkCoordinateOrder() {
	if place := reader.place; isInDirectoryBounds(place.Lng, place.Lat) {
		reader.diagnostics.AddError(reader.getPosition("lat"), "lat %v and lng %v are probably swapped", place.Lat, place.Lng)
		// Continue with the likely position, so that the cause is reported once.
		place.Lat, place.Lng = place.Lng, place.Lat
	}
}

// resolveLocation fills a missing city or province from the polygons, and warns
// of one that contradicts them.
func (reader *rowReader) resolveLocation() {
	place := reader.place
	if !reader.isEdited("lat", "lng", "city", "province") || !isInDirectoryBounds(place.Lat, place.Lng) {
		return
	}
	if reader.options.Boundaries == nil {
		reader.requireProvince()
		return
	}
	location, found := reader.options.Boundaries.Locate(place.Lat, place.Lng)
	if !found {
		report := reader.diagnostics.AddWarning
		if place.Province == "" {
			report = reader.diagnostics.AddError
		}
		report(reader.getPosition("lat"), "%v, %v is over 10 km from Philippine land", place.Lat, place.Lng)
		return
	}

	_, isProvinceName := boundary.ParseProvince(place.City)
	switch {
	case place.City == "" || boundary.SameCity(place.City, location.City):
		place.City = location.City
	case isProvinceName:
		reader.diagnostics.AddWarning(reader.getPosition("city"), "%q is a province; the coordinates give %s", place.City, location.City)
		place.City = location.City
	default:
		reader.diagnostics.AddWarning(reader.getPosition("city"), "%q contradicts the coordinates, which lie in %s", place.City, location.City)
	}
	place.Province = cmp.Or(place.Province, api.Province(location.Province))
	if string(place.Province) != location.Province {
		reader.diagnostics.AddWarning(reader.getPosition("province"), "%q contradicts the coordinates, which lie in %s", place.Province, location.Province)
	}
}

// requireProvince applies without boundaries, where nothing can replace a blank cell.
func (reader *rowReader) requireProvince() {
	if reader.stored != nil {
		reader.place.City = cmp.Or(reader.place.City, reader.stored.City)
		reader.place.Province = cmp.Or(reader.place.Province, reader.stored.Province)
	}
	position := reader.getPosition("province")
	if reader.place.Province == "" && reader.sheet.Has("province") && !reader.diagnostics.HasError(position) {
		reader.diagnostics.AddError(position, "a value is required unless BOUNDARIES_DIRECTORY is set")
	}
}
