package directory

import (
	"slices"
	"strconv"
	"strings"

	"gabayhalal/server/api"
)

// Field gives access by name to one editable field of Place.
type Field struct {
	// Name is the field's name in the API.
	Name string
	// Format returns the value as text. Lists are joined with "; ".
	Format func(place *Place) string
	// Equal compares the values. It ignores the order of list elements.
	Equal func(first, second *Place) bool
	// Copy assigns the value of source to target.
	Copy func(target, source *Place)
}

// Fields lists every field of Place except ID, UpdatedAt, Status and MergedIntoID.
var Fields = []Field{
	newTextField("category", func(place *Place) *api.Category { return &place.Category }),
	newTextField("subcategory", func(place *Place) *string { return &place.Subcategory }),
	newTextField("name", func(place *Place) *string { return &place.Name }),
	newTextField("address", func(place *Place) *string { return &place.Address }),
	newTextField("city", func(place *Place) *string { return &place.City }),
	newTextField("province", func(place *Place) *api.Province { return &place.Province }),
	newCoordinateField("lat", func(place *Place) *float64 { return &place.Lat }),
	newCoordinateField("lng", func(place *Place) *float64 { return &place.Lng }),
	newTextField("phone", func(place *Place) *string { return &place.Phone }),
	newTextField("website", func(place *Place) *string { return &place.Website }),
	newTextField("facebook", func(place *Place) *string { return &place.Facebook }),
	newListField("badges", func(place *Place) *[]api.Badge { return &place.Badges }),
	newTextField("halalStatement", func(place *Place) *string { return &place.HalalStatement }),
	newTextField("sourceLabel", func(place *Place) *string { return &place.SourceLabel }),
	newTextField("sourceCheckedAt", func(place *Place) *Date { return &place.SourceCheckedAt }),
	newTextField("hoursText", func(place *Place) *string { return &place.HoursText }),
	newListField("tags", func(place *Place) *[]string { return &place.Tags }),
}

// FieldChange is the formatted value of one field before and after an edit.
type FieldChange struct {
	Field  string `json:"field"`
	Before string `json:"before"`
	After  string `json:"after"`
}

// DiffPlaces returns the Fields whose values differ between before and after.
func DiffPlaces(before, after *Place) []FieldChange {
	var changes []FieldChange
	for _, field := range Fields {
		if !field.Equal(before, after) {
			changes = append(changes, FieldChange{field.Name, field.Format(before), field.Format(after)})
		}
	}
	return changes
}

func newScalarField[T comparable](name string, getPointer func(*Place) *T, format func(T) string) Field {
	return Field{
		Name:   name,
		Format: func(place *Place) string { return format(*getPointer(place)) },
		Equal:  func(first, second *Place) bool { return *getPointer(first) == *getPointer(second) },
		Copy:   func(target, source *Place) { *getPointer(target) = *getPointer(source) },
	}
}

func newTextField[T ~string](name string, getPointer func(*Place) *T) Field {
	return newScalarField(name, getPointer, func(value T) string { return string(value) })
}

func newCoordinateField(name string, getPointer func(*Place) *float64) Field {
	return newScalarField(name, getPointer, func(value float64) string {
		// No position in the Philippines has a coordinate of 0, so it means no value.
		if value == 0 {
			return ""
		}
		return strconv.FormatFloat(value, 'f', -1, 64)
	})
}

func newListField[T ~string](name string, getPointer func(*Place) *[]T) Field {
	return Field{
		Name:   name,
		Format: func(place *Place) string { return JoinList(*getPointer(place)) },
		Equal:  func(first, second *Place) bool { return hasSameElements(*getPointer(first), *getPointer(second)) },
		Copy:   func(target, source *Place) { *getPointer(target) = slices.Clone(*getPointer(source)) },
	}
}

func hasSameElements[T ~string](first, second []T) bool {
	return slices.Equal(first, second) ||
		slices.Equal(slices.Sorted(slices.Values(first)), slices.Sorted(slices.Values(second)))
}

// ConvertStrings converts each element to Target. It never returns nil.
func ConvertStrings[Target, Source ~string](values []Source) []Target {
	converted := make([]Target, len(values))
	for index, value := range values {
		converted[index] = Target(value)
	}
	return converted
}

// JoinList joins values with "; ".
func JoinList[T ~string](values []T) string {
	return strings.Join(ConvertStrings[string](values), "; ")
}
