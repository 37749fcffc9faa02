// Package diagnostic collects the errors and warnings of an import.
package diagnostic

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// Position locates a value in an input file. The zero value is the whole file.
type Position struct {
	// Row is the row number that a spreadsheet shows.
	Row int
	// Element identifies an OpenStreetMap element, by its place id.
	Element string
	Column  string
}

// Entry is one error or warning.
type Entry struct {
	Position
	Message string
}

// String formats the entry as "row 3, column lat: message".
func (entry Entry) String() string {
	var parts []string
	if entry.Row > 0 {
		parts = append(parts, fmt.Sprintf("row %d", entry.Row))
	}
	switch {
	case entry.Element != "":
		parts = append(parts, strings.TrimSpace(entry.Element+" "+entry.Column))
	case entry.Column != "":
		parts = append(parts, "column "+entry.Column)
	}
	if len(parts) == 0 {
		return entry.Message
	}
	return strings.Join(parts, ", ") + ": " + entry.Message
}

// List holds the entries of one import. Any error prevents the whole import.
type List struct {
	Errors   []Entry
	Warnings []Entry
}

// AddError records a problem that prevents the import.
func (list *List) AddError(position Position, format string, arguments ...any) {
	list.Errors = append(list.Errors, Entry{position, fmt.Sprintf(format, arguments...)})
}

// AddWarning records a value that is left out or needs an editor's attention.
func (list *List) AddWarning(position Position, format string, arguments ...any) {
	list.Warnings = append(list.Warnings, Entry{position, fmt.Sprintf(format, arguments...)})
}

// HasError reports whether the latest row with errors has one at position.
func (list *List) HasError(position Position) bool {
	for _, entry := range slices.Backward(list.Errors) {
		if entry.Row != position.Row {
			break
		}
		if entry.Position == position {
			return true
		}
	}
	return false
}

// Append adds the entries of other.
func (list *List) Append(other List) {
	list.Errors = append(list.Errors, other.Errors...)
	list.Warnings = append(list.Warnings, other.Warnings...)
}

// Sort orders the entries by row, keeping the order within a row.
func (list *List) Sort() {
	compareRows := func(left, right Entry) int { return cmp.Compare(left.Row, right.Row) }
	slices.SortStableFunc(list.Errors, compareRows)
	slices.SortStableFunc(list.Warnings, compareRows)
}
