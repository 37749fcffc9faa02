package placesheet

import (
	"slices"

	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// Options are the settings of one import.
type Options struct {
	// Boundaries may be nil; new rows then need a province.
	Boundaries *boundary.Index
	DateOrder  table.DateOrder
	Today      directory.Date
	// Advance receives counts of completed rows, from several goroutines.
	Advance func(rowCount int)
}

// PlanImport applies the rows of sheet to the stored places. The plan is valid
// only if diagnostics has no error afterwards.
func PlanImport(sheet *table.Table, stored []directory.Place, options Options, diagnostics *diagnostic.List) importer.Plan {
	storedByID := directory.IndexPlaces(stored)
	ids := assignIDs(sheet, storedByID, diagnostics)
	if newIndex := slices.IndexFunc(ids, func(id string) bool { return storedByID[id] == nil }); newIndex >= 0 {
		checkColumns(sheet, sheet.Rows[newIndex].Number, options, diagnostics)
	}
	dates := sheet.NewDateParser(options.DateOrder, diagnostics, "sourceCheckedAt")

	places := make([]directory.Place, len(ids))
	importer.ProcessInParallel(len(ids), diagnostics, options.Advance, func(index int, diagnostics *diagnostic.List) {
		reader := rowReader{
			sheet: sheet, row: sheet.Rows[index], dates: dates, options: options, diagnostics: diagnostics,
			stored: storedByID[ids[index]], place: &places[index],
		}
		reader.readPlace(ids[index])
	})

	var plan importer.Plan
	for index, id := range ids {
		plan.Add(storedByID[id], &places[index])
	}
	return plan
}

// checkColumns reports each missing column once, rather than in every new row.
func checkColumns(sheet *table.Table, newRowNumber int, options Options, diagnostics *diagnostic.List) {
	for _, column := range requiredColumns {
		if !sheet.Has(column) {
			diagnostics.AddError(diagnostic.Position{Column: column}, "the column is missing; a new place, as in row %d, needs it", newRowNumber)
		}
	}
	if !sheet.Has("province") && options.Boundaries == nil {
		diagnostics.AddError(diagnostic.Position{Column: "province"}, "the column is missing; add it or set BOUNDARIES_DIRECTORY")
	}
}
