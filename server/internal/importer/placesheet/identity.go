package placesheet

import (
	"crypto/sha256"
	"fmt"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

const (
	generatedIDPrefix = "place-"
	// maxMatchMeters is how far a row without an id may lie from a stored place
	// of the same name and still describe it.
	maxMatchMeters = 30
)

// anonymousRow is a row without an id.
type anonymousRow struct {
	index   int
	nameKey string
	point   orb.Point
}

// assignIDs returns the place id of each row. A row without one takes the id of
// a nearby stored place of the same name, or else a hash of its name and
// position, so that a second import finds the same place.
func assignIDs(sheet *table.Table, storedByID map[string]*directory.Place, diagnostics *diagnostic.List) []string {
	ids := make([]string, len(sheet.Rows))
	rowNumberByID := make(map[string]int, len(ids))
	var unmatched []anonymousRow
	for index, row := range sheet.Rows {
		id := sheet.Get(row, "id")
		position := diagnostic.Position{Row: row.Number, Column: "id"}
		if table.IsBlank(id) {
			anonymous, isComplete := newAnonymousRow(sheet, index)
			id, position.Column = anonymous.generateID(), "name"
			if !isComplete {
				ids[index] = id // The missing value is reported with the row.
				continue
			}
			if storedByID[id] == nil {
				unmatched = append(unmatched, anonymous)
			}
		}
		if earlierNumber, isRepeated := rowNumberByID[id]; isRepeated {
			diagnostics.AddError(position, "%q is the same place as row %d", sheet.Get(row, position.Column), earlierNumber)
		} else {
			rowNumberByID[id] = row.Number
		}
		ids[index] = id
	}
	if len(unmatched) == 0 {
		return ids
	}

	storedByName := map[string][]*directory.Place{}
	for id, place := range storedByID {
		if _, isTaken := rowNumberByID[id]; !isTaken {
			nameKey := fold.Key(place.Name)
			storedByName[nameKey] = append(storedByName[nameKey], place)
		}
	}
	for _, anonymous := range unmatched {
		candidates := storedByName[anonymous.nameKey]
		if nearest := anonymous.findNearest(candidates); nearest >= 0 {
			ids[anonymous.index] = candidates[nearest].ID
			storedByName[anonymous.nameKey] = slices.Delete(candidates, nearest, nearest+1)
		}
	}
	return ids
}

func newAnonymousRow(sheet *table.Table, index int) (anonymous anonymousRow, isComplete bool) {
	row := sheet.Rows[index]
	lat, latErr := parseCoordinate(sheet.Get(row, "lat"))
	lng, lngErr := parseCoordinate(sheet.Get(row, "lng"))
	name := sheet.Get(row, "name")
	return anonymousRow{index: index, nameKey: fold.Key(name), point: orb.Point{lng, lat}}, name != "" && latErr == nil && lngErr == nil
}

// generateID must stay stable: changing it would change how stored places are found.
func (anonymous anonymousRow) generateID() string {
	digest := sha256.Sum256(fmt.Appendf(nil, "%s,%.5f,%.5f", anonymous.nameKey, anonymous.point.Lat(), anonymous.point.Lon()))
	return fmt.Sprintf("%s%x", generatedIDPrefix, digest[:6])
}

// findNearest returns an index into candidates, or -1 if none is within
// maxMatchMeters. A removed place matches only when no other does.
func (anonymous anonymousRow) findNearest(candidates []*directory.Place) int {
	nearest, bestScore := -1, math.Inf(1)
	for index, place := range candidates {
		score := geo.Distance(anonymous.point, orb.Point{place.Lng, place.Lat})
		if score > maxMatchMeters {
			continue
		}
		if place.Status == directory.StatusRemoved {
			score += maxMatchMeters
		}
		if score < bestScore || score == bestScore && place.ID < candidates[nearest].ID {
			nearest, bestScore = index, score
		}
	}
	return nearest
}
