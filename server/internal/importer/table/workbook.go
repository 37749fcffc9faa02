package table

import (
	"archive/zip"
	"bytes"
	"fmt"
	"regexp"
	"slices"
	"strconv"

	"github.com/xuri/excelize/v2"

	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

// exponentNumber matches how some programs store a long number, such as a phone.
var exponentNumber = regexp.MustCompile(`^\d\.\d+E[+-]?\d{1,2}$`)

func parseWorkbook(content []byte, options Options, diagnostics *diagnostic.List) (*Table, error) {
	archive, err := openArchive(content)
	if err != nil {
		return nil, err
	}
	workbook, err := excelize.OpenReader(bytes.NewReader(content),
		excelize.Options{UnzipSizeLimit: input.MaxBytes, UnzipXMLSizeLimit: input.MaxBytes})
	if err != nil {
		return nil, fmt.Errorf("the file is not a readable XLSX workbook: %w", err)
	}
	defer func() { _ = workbook.Close() }()

	rows, err := readTableSheet(workbook, archive, options)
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

// readTableSheet returns the rows, from the header on, of options.Sheet or of
// the only visible sheet that has a header.
func readTableSheet(workbook *excelize.File, archive *zip.Reader, options Options) ([]Row, error) {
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
		sheetXML, err := readSheetXML(archive, sheet)
		if err != nil {
			return nil, err
		}
		if countValueRows(sheetXML) > input.MaxRowCount+headerSearchRowCount {
			return nil, input.ErrTooManyRows
		}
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
		tableRows, tableSheet = trimToHeader(rows, headerIndex, options), sheet
		if err := fillMergedCells(sheetXML, tableRows[1:]); err != nil {
			return nil, err
		}
	}
	if tableRows == nil {
		return nil, errNoHeader
	}
	return tableRows, nil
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
		if len(cells) > maxColumnCount {
			return nil, newColumnLimitError(number)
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
