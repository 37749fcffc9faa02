package placesheet

import (
	"time"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"gabayhalal/server/internal/fold"
)

// maxRenameMeters is how far one row may move a place that it also renames.
const maxRenameMeters = 1000

// checkOverwrite refuses a change to a stored place that would destroy other
// work: the row predates an edit, or describes another place under the same id.
func (reader *rowReader) checkOverwrite() {
	stored, place := reader.stored, reader.place
	if exportedAt, err := time.Parse(time.RFC3339, reader.getCell("updatedAt")); err == nil && stored.UpdatedAt.After(exportedAt) {
		reader.diagnostics.AddError(reader.getPosition("updatedAt"),
			"%s was changed at %s, after this row was exported; export again, or empty this cell to overwrite the change",
			stored.ID, stored.UpdatedAt.Format(time.RFC3339))
	}
	distanceMeters := geo.Distance(orb.Point{stored.Lng, stored.Lat}, orb.Point{place.Lng, place.Lat})
	isRenamed := fold.Key(stored.Name) != fold.Key(place.Name)
	if isRenamed && isInDirectoryBounds(place.Lat, place.Lng) && distanceMeters > maxRenameMeters {
		reader.diagnostics.AddError(reader.getPosition("id"),
			"%q is the id of %q, %.0f km away; give a new place another id or none, or rename and move in separate imports",
			stored.ID, stored.Name, distanceMeters/1000)
	}
}
