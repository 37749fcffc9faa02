package table

import (
	"archive/zip"
	"bytes"
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"github.com/xuri/excelize/v2"

	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

// Reading merged ranges loads the whole worksheet. They occur in timetables
// laid out for print, which are short.
const maxMergedSheetRowCount = 2000

// exponentNumber matches how some programs store a long number, such as a phone.
var exponentNumber = regexp.MustCompile(`^\d\.\d+E[+-]?\d{1,2}$`)

func parseWorkbook(content []byte, options Options, diagnostics *diagnostic.List) (*Table, error) {
	if err := checkExpandedSize(content); err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: input.MaxBytes, UnzipXMLSizeLimit: input.MaxBytes})
	if err != nil {
		return nil, fmt.Errorf("the file is not a readable XLSX workbook: %w", err)
	}
	defer func() { _ = workbook.Close() }()

	rows, err := readTableSheet(workbook, options)
	if err != nil {
		return nil, err
	}
	properties, err := workbook.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	columnCount := 0
	for _, row := range rows {
		columnCount = max(columnCount, len(row.cells))
	}
	for index := len(rows[0].cells); index < columnCount; index++ {
		warnOfUnnamedColumn(rows, index, diagnostics)
	}
	table := newTable(rows, options, diagnostics)
	table.Uses1904Dates = properties.Date1904 != nil && *properties.Date1904
	return table, nil
}

func checkExpandedSize(content []byte) error {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return fmt.Errorf("the file is not an XLSX workbook, or has a password: %w", err)
	}
	var byteCount uint64
	for _, file := range archive.File {
		if byteCount += min(file.UncompressedSize64, input.MaxBytes+1); byteCount > input.MaxBytes {
			return fmt.Errorf("when decompressed, %w", input.ErrTooLarge)
		}
	}
	return nil
}

// readTableSheet returns the rows, from the header on, of options.Sheet or of
// the only visible sheet that has a header.
func readTableSheet(workbook *excelize.File, options Options) ([]Row, error) {
	sheets := []string{options.Sheet}
	if options.Sheet == "" {
		sheets = slices.DeleteFunc(workbook.GetSheetList(), func(sheet string) bool {
			visible, err := workbook.GetSheetVisible(sheet)
			return err == nil && !visible
		})
	}
	var tableRows []Row
	var tableSheet string
	for _, sheet := range sheets {
		rows, err := readSheet(workbook, sheet)
		if err != nil {
			return nil, err
		}
		headerIndex, columnCount := findHeader(rows, options)
		if columnCount == 0 {
			continue
		}
		if tableRows != nil {
			return nil, fmt.Errorf("the sheets %q and %q both hold a table; choose one with --sheet", tableSheet, sheet)
		}
		tableRows, tableSheet = rows[headerIndex:], sheet
	}
	if tableRows == nil {
		return nil, errNoHeader
	}
	if len(tableRows) > maxMergedSheetRowCount {
		return tableRows, nil
	}
	return tableRows, fillMergedCells(workbook, tableSheet, tableRows[1:])
}

func readSheet(workbook *excelize.File, sheet string) ([]Row, error) {
	iterator, err := workbook.Rows(sheet)
	if err != nil {
		return nil, err
	}
	defer func() { _ = iterator.Close() }()

	var rows []Row
	for number := 1; iterator.Next(); number++ {
		// Displayed text would round coordinates and localise dates.
		cells, err := iterator.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return nil, err
		}
		for index, cell := range cells {
			cells[index] = expandExponent(cell)
		}
		if rows, err = appendRow(rows, number, cells); err != nil {
			return nil, err
		}
	}
	return rows, iterator.Error()
}

func expandExponent(cell string) string {
	if !exponentNumber.MatchString(cell) {
		return cell
	}
	number, err := strconv.ParseFloat(cell, 64)
	if err != nil {
		return cell
	}
	return strconv.FormatFloat(number, 'f', -1, 64)
}

// fillMergedCells copies the value of a vertically merged range to each of its rows.
func fillMergedCells(workbook *excelize.File, sheet string, rows []Row) error {
	ranges, err := workbook.GetMergeCells(sheet, true)
	if err != nil {
		return err
	}
	for _, merged := range ranges {
		column, firstNumber, startErr := excelize.CellNameToCoordinates(merged.GetStartAxis())
		_, lastNumber, endErr := excelize.CellNameToCoordinates(merged.GetEndAxis())
		if err := errors.Join(startErr, endErr); err != nil {
			return err
		}
		first := slices.IndexFunc(rows, func(row Row) bool { return row.Number == firstNumber })
		if first < 0 || len(rows[first].cells) < column {
			continue
		}
		for index := first + 1; index < len(rows) && rows[index].Number <= lastNumber; index++ {
			row := &rows[index]
			row.cells = append(row.cells, make([]string, max(0, column-len(row.cells)))...)
			row.cells[column-1] = rows[first].cells[column-1]
		}
	}
	return nil
}
