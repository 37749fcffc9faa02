package table

import (
	"slices"
	"strconv"

	"gabayhalal/server/internal/importer/diagnostic"
)

// findHeader returns the index of the first row with the most recognised
// headers, and their count. The count is 0 when no row qualifies.
func findHeader(rows []Row, options Options) (headerIndex, columnCount int) {
	for index, row := range rows[:min(len(rows), headerSearchRowCount)] {
		recognized := slices.DeleteFunc(options.ResolveHeaders(row.cells), func(column string) bool { return column == "" })
		if len(recognized) >= minHeaderColumnCount && len(recognized) > columnCount {
			headerIndex, columnCount = index, len(recognized)
		}
	}
	return headerIndex, columnCount
}

// newTable builds a table whose header is rows[0].
func newTable(rows []Row, options Options, diagnostics *diagnostic.List) *Table {
	header := rows[0]
	table := &Table{indexByColumn: map[string]int{}}
	for index, column := range options.ResolveHeaders(header.cells) {
		position := diagnostic.Position{Row: header.Number, Column: strconv.Quote(header.cells[index])}
		switch {
		case column == Ignored:
		case column == "" && header.cells[index] == "":
			warnOfUnnamedColumn(rows, index, diagnostics)
		case column == "":
			diagnostics.AddWarning(position, "unknown column; its values are left out")
		case table.Has(column):
			diagnostics.AddError(position, "a second column for %s; remove or rename one", column)
		default:
			table.indexByColumn[column] = index
		}
	}
	// Concatenated files and paginated sheets repeat the header.
	table.Rows = slices.DeleteFunc(rows[1:], func(row Row) bool { return slices.Equal(row.cells, header.cells) })
	return table
}

func warnOfUnnamedColumn(rows []Row, columnIndex int, diagnostics *diagnostic.List) {
	for _, row := range rows {
		if columnIndex < len(row.cells) && row.cells[columnIndex] != "" {
			position := diagnostic.Position{Row: row.Number, Column: strconv.Itoa(columnIndex + 1)}
			diagnostics.AddWarning(position, "the column has no header; its values are left out")
			return
		}
	}
}
