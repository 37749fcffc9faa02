// Package importer holds what the place importers share. Each importer is a
// pure function from a file and the stored rows to a plan, which the command
// prints or saves.
package importer

import "gabayhalal/server/internal/directory"

// Change is a place to save.
type Change struct {
	Place *directory.Place
	IsNew bool
	// Fields lists what differs from the stored place.
	Fields []directory.FieldChange
}

// Plan is the effect of an import on the places.
type Plan struct {
	Changes        []Change
	UnchangedCount int
}

// Add records that place replaces stored, which is nil for a new place.
func (plan *Plan) Add(stored, place *directory.Place) {
	if stored == nil {
		plan.Changes = append(plan.Changes, Change{Place: place, IsNew: true})
		return
	}
	fields := directory.DiffPlaces(stored, place)
	if stored.Status != place.Status {
		fields = append(fields, directory.FieldChange{Field: "status", Before: string(stored.Status), After: string(place.Status)})
	}
	if len(fields) == 0 {
		plan.UnchangedCount++
		return
	}
	plan.Changes = append(plan.Changes, Change{Place: place, Fields: fields})
}

// ListPlaces returns the places to save.
func (plan *Plan) ListPlaces() []directory.Place {
	places := make([]directory.Place, len(plan.Changes))
	for index, change := range plan.Changes {
		places[index] = *change.Place
	}
	return places
}
