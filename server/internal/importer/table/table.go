// Package table reads and writes spreadsheets: delimited text and XLSX.
package table

import (
	"errors"
	"fmt"
	"path/filepath"
	"slices"
	"strings"

	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

// Ignored is the column name of a header that is recognised but not read.
const Ignored = "-"

const (
	maxColumnCount = 256
	// headerSearchRowCount is the number of non-empty rows in which the header
	// must appear.
	headerSearchRowCount = 30
	minHeaderColumnCount = 2
)

var errNoHeader = errors.New("no header row was found")

// Options control how Read finds the table in a file.
type Options struct {
	// ResolveHeaders returns a column name for each header, or "" for an
	// unknown one.
	ResolveHeaders func(headers []string) []string
	// ExpectedHeaders is quoted in the error for a file without a header.
	ExpectedHeaders string
	// Sheet selects a worksheet. It may be empty when only one has a header.
	Sheet string
}

// Row is a non-empty row. Cells are trimmed, and trailing empty cells dropped.
type Row struct {
	// Number is the row number that a spreadsheet shows.
	Number int
	cells  []string
}

// Table holds the rows below a header.
type Table struct {
	Rows []Row
	// Uses1904Dates is true when date serial numbers count from 1904.
	Uses1904Dates bool

	indexByColumn map[string]int
}

// Has reports whether the header names column.
func (table *Table) Has(column string) bool {
	_, found := table.indexByColumn[column]
	return found
}

// Get returns a cell, which is empty when the column is absent.
func (table *Table) Get(row Row, column string) string {
	if index, found := table.indexByColumn[column]; found && index < len(row.cells) {
		return row.cells[index]
	}
	return ""
}

// GetValue is Get, but returns "" for a placeholder such as "N/A".
func (table *Table) GetValue(row Row, column string) string {
	if cell := table.Get(row, column); !IsBlank(cell) {
		return cell
	}
	return ""
}

// Read parses the file at path by its extension. It returns an error for an
// unreadable file, and adds problems of single rows and columns to diagnostics.
func Read(path string, options Options, diagnostics *diagnostic.List) (*Table, error) {
	var parse func([]byte, Options, *diagnostic.List) (*Table, error)
	switch extension := strings.ToLower(filepath.Ext(path)); extension {
	case ".csv", ".tsv", ".txt":
		parse = parseDelimited
	case ".xlsx":
		parse = parseWorkbook
	default:
		return nil, fmt.Errorf("the extension %q is not supported; save the file as .csv, .tsv, .txt or .xlsx", extension)
	}
	content, err := input.ReadFile(path)
	if err != nil {
		return nil, err
	}
	table, err := parse(content, options, diagnostics)
	switch {
	case errors.Is(err, errNoHeader):
		return nil, fmt.Errorf("%w; expected at least two headers such as %s", err, options.ExpectedHeaders)
	case err != nil:
		return nil, err
	case len(table.Rows) > input.MaxRowCount:
		return nil, input.ErrTooManyRows
	}
	return table, nil
}

// appendRow adds cells to rows unless all are empty.
func appendRow(rows []Row, number int, cells []string) ([]Row, error) {
	cellCount := 0
	for index, cell := range cells {
		if cells[index] = unescapeFormula(trimCell(cell)); cells[index] != "" {
			cellCount = index + 1
		}
	}
	switch {
	case cellCount == 0:
		return rows, nil
	case cellCount > maxColumnCount:
		return nil, newColumnLimitError(number)
	case len(rows) >= input.MaxRowCount+headerSearchRowCount:
		return nil, input.ErrTooManyRows
	}
	return append(rows, Row{Number: number, cells: slices.Clone(cells[:cellCount])}), nil
}

func newColumnLimitError(rowNumber int) error {
	return fmt.Errorf("row %d exceeds the limit of %d columns", rowNumber, maxColumnCount)
}

func trimCell(cell string) string {
	return strings.Trim(strings.TrimSpace(cell), "\u200b\u200e\u200f\ufeff")
}
