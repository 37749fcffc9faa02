package osm

import (
	"slices"

	"gabayhalal/server/internal/directory"
)

// guardFields lists, for a field, the other fields whose editing also protects
// it. A position moves as a whole, and a claim stays with its attribution.
var guardFields = map[string][]string{
	"subcategory":     {"category"},
	"lat":             {"lng"},
	"lng":             {"lat"},
	"city":            {"lat", "lng", "province"},
	"province":        {"lat", "lng", "city"},
	"badges":          {"halalStatement", "sourceLabel"},
	"sourceCheckedAt": {"badges", "halalStatement", "sourceLabel"},
}

// mergeSource returns stored with each field that no editor changed taken from
// source. A field is edited when it differs from previous, the source at the
// last import, so edits in the database console count too.
func mergeSource(stored, previous, source *directory.Place) *directory.Place {
	var editedFields []string
	for _, field := range directory.Fields {
		if !field.Equal(stored, previous) {
			editedFields = append(editedFields, field.Name)
		}
	}
	isEdited := func(name string) bool { return slices.Contains(editedFields, name) }

	merged := *stored
	for _, field := range directory.Fields {
		if !isEdited(field.Name) && !slices.ContainsFunc(guardFields[field.Name], isEdited) {
			field.Copy(&merged, source)
		}
	}
	return &merged
}
