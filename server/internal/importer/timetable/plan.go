// Package timetable converts between iqamah times and spreadsheets. A file
// holds either rules, one a row, or one mosque's calendar, one date a row.
package timetable

import (
	"errors"
	"fmt"
	"maps"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// Options are the settings of one import.
type Options struct {
	// PlaceID names the mosque of a calendar, or of rules without a placeId.
	PlaceID   string
	DateOrder table.DateOrder
	// Month is the YYYY-MM of the first row, for a calendar whose dates have no year.
	Month string
	// Replace deletes the other stored rules of each place in the file.
	Replace bool
}

// Change is the new timetable of one place.
type Change struct {
	Place *directory.Place
	// Rules holds all the rules of the place, and Diff what differs from the stored ones.
	Rules []directory.IqamahTime
	Diff  directory.IqamahDiff
}

type sheetReader struct {
	sheet       *table.Table
	placesByID  map[string]*directory.Place
	options     Options
	diagnostics *diagnostic.List
}

// Read parses the spreadsheet at path.
func Read(path, sheetName string, diagnostics *diagnostic.List) (*table.Table, error) {
	return table.Read(path, table.Options{
		ResolveHeaders:  resolveHeaders,
		ExpectedHeaders: "placeId, prayer, time, validFrom (rules) or Date, Fajr Iqamah (calendar)",
		Sheet:           sheetName,
	}, diagnostics)
}

// PlanImport applies sheet to the stored rules. The changes are valid only if
// diagnostics has no error afterwards.
func PlanImport(sheet *table.Table, places []directory.Place, stored []directory.IqamahTime, options Options, diagnostics *diagnostic.List) []Change {
	reader := sheetReader{sheet: sheet, placesByID: directory.IndexPlaces(places), options: options, diagnostics: diagnostics}
	read, merge := reader.readCalendar, mergeCalendar
	if sheet.Has("prayer") || sheet.Has("validFrom") {
		read, merge = reader.readRules, mergeRules
	}
	importedByPlaceID, storedByPlaceID := directory.GroupIqamahTimes(read()), directory.GroupIqamahTimes(sortDays(stored))
	if len(diagnostics.Errors) > 0 {
		return nil
	}
	if options.PlaceID != "" && len(importedByPlaceID) == 0 {
		importedByPlaceID[options.PlaceID] = nil // With Replace, an empty file clears the timetable.
	}

	var changes []Change
	for _, placeID := range slices.Sorted(maps.Keys(importedByPlaceID)) {
		imported := importedByPlaceID[placeID]
		rules := imported
		if !options.Replace {
			rules = merge(storedByPlaceID[placeID], imported)
		}
		for _, conflict := range directory.FindIqamahConflicts(rules) {
			diagnostics.AddError(diagnostic.Position{}, "%s would have the conflicting rules %q and %q; export its timetable, correct it and import it with --replace",
				placeID, &rules[conflict[0]], &rules[conflict[1]])
		}
		diff := directory.DiffIqamahTimes(storedByPlaceID[placeID], rules)
		if len(diff.Added) > 0 || len(rules) != len(storedByPlaceID[placeID]) {
			changes = append(changes, Change{Place: reader.placesByID[placeID], Rules: rules, Diff: diff})
		}
	}
	return changes
}

// sortDays returns a copy of rules with days in the order that parseDays gives.
func sortDays(rules []directory.IqamahTime) []directory.IqamahTime {
	sorted := slices.Clone(rules)
	for index := range sorted {
		sorted[index].Days = slices.Compact(slices.Sorted(slices.Values(sorted[index].Days)))
	}
	return sorted
}

func (reader *sheetReader) checkPlace(placeID string) error {
	place := reader.placesByID[placeID]
	switch {
	case placeID == "":
		return errors.New("a value is required")
	case reader.options.PlaceID != "" && placeID != reader.options.PlaceID:
		return fmt.Errorf("%q differs from --place %s", placeID, reader.options.PlaceID)
	case place == nil:
		return fmt.Errorf("no place has the id %q; see `gabay places list`", placeID)
	case place.MergedIntoID != "":
		return fmt.Errorf("%q was merged into %q; use that id", placeID, place.MergedIntoID)
	case place.Category != api.CategoryMosque:
		return fmt.Errorf("%q is in the category %s; only a mosque has iqamah times", placeID, place.Category)
	}
	return nil
}
