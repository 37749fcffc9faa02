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

// countRecognized counts a repeated column once, since only one can be read.
func countRecognized(headers []string, options Options) int {
	columns := slices.Sorted(slices.Values(options.ResolveHeaders(headers)))
	columns = slices.CompactFunc(columns, func(first, second string) bool { return first == second && first != Ignored })
	return len(slices.DeleteFunc(columns, func(column string) bool { return column == "" }))
}

// trimToHeader returns rows from the header rows[headerIndex] on. The header
// takes in the row below it ("Fajr" above "Adhan" and "Iqamah") or the row above
// it ("Iqamah" above "Fajr" and "Isha") when that names its columns.
func trimToHeader(rows []Row, headerIndex int, options Options) []Row {
	header := rows[headerIndex].cells
	count := countRecognized(header, options)
	if headerIndex+1 < len(rows) {
		if joined := joinHeaders(header, rows[headerIndex+1].cells); countRecognized(joined, options) > count {
			rows[headerIndex+1].cells = joined
			return rows[headerIndex+1:]
		}
	}
	if headerIndex > 0 {
		joined := joinHeaders(rows[headerIndex-1].cells, header)
		if countRecognized(joined, options) >= count && !slices.Equal(options.ResolveHeaders(joined)[:len(header)], options.ResolveHeaders(header)) {
			rows[headerIndex].cells = joined
		}
	}
	return rows[headerIndex:]
}

// joinHeaders prefixes each cell of lower with the nearest cell of upper at or left of it.
func joinHeaders(upper, lower []string) []string {
	joined := make([]string, max(len(upper), len(lower)))
	copy(joined, upper)
	var group string
	for index, cell := range lower {
		group = cmp.Or(joined[index], group)
		if cell != "" {
			joined[index] = strings.TrimSpace(group + " " + cell)
		}
	}
	return joined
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
	table.Rows = trimNotes(table.Rows, diagnostics)
	return table
}

// trimNotes drops the notes under a table: final rows that follow an empty row
// and hold several words in one cell.
func trimNotes(rows []Row, diagnostics *diagnostic.List) []Row {
	rowCount := len(rows)
	for index := len(rows) - 1; index > 0 && isNote(rows[index]); index-- {
		if rows[index].Number > rows[index-1].Number+1 {
			rowCount = index
		}
	}
	for _, row := range rows[rowCount:] {
		diagnostics.AddWarning(diagnostic.Position{Row: row.Number}, "%q is a note under the table; it is left out", row.cells[len(row.cells)-1])
	}
	return rows[:rowCount]
}

func isNote(row Row) bool {
	lastIndex := len(row.cells) - 1
	return strings.Contains(row.cells[lastIndex], " ") && cmp.Or(row.cells[:lastIndex]...) == ""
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
