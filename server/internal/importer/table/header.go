package table

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"gabayhalal/server/internal/importer/diagnostic"
)

// findHeader returns the index of the first row with the most recognised
// headers, and their count. The count is 0 when no row qualifies.
func findHeader(rows []Row, options Options) (headerIndex, columnCount int) {
	for index, row := range rows[:min(len(rows), headerSearchRowCount)] {
		if count := countRecognized(row.cells, options); count >= minHeaderColumnCount && count > columnCount {
			headerIndex, columnCount = index, count
		}
	}
	return headerIndex, columnCount
}

func countRecognized(headers []string, options Options) int {
	return len(slices.DeleteFunc(options.ResolveHeaders(headers), func(column string) bool { return column == "" }))
}

// joinSubheader joins the header rows[0] with rows[1] when that names more
// columns, as with "Fajr" above "Adhan" and "Iqamah".
func joinSubheader(rows []Row, options Options) []Row {
	if len(rows) < 2 {
		return rows
	}
	header, subheader := rows[0].cells, rows[1].cells
	joined := make([]string, max(len(header), len(subheader)))
	copy(joined, header)
	var group string
	for index, cell := range subheader {
		group = cmp.Or(joined[index], group)
		if cell != "" {
			joined[index] = strings.TrimSpace(group + " " + cell)
		}
	}
	if countRecognized(joined, options) <= countRecognized(header, options) {
		return rows
	}
	rows[1].cells = joined
	return rows[1:]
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
