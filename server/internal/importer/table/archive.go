package table

import (
	"archive/zip"
	"bytes"
	"encoding/xml"
	"errors"
	"fmt"
	"io/fs"
	"path"
	"regexp"
	"slices"
	"strings"

	"github.com/xuri/excelize/v2"

	"gabayhalal/server/internal/importer/input"
)

// This file reads the workbook's parts directly where excelize would first load
// every cell, which takes gigabytes for a small sheet with distant cells.

var mergedRange = regexp.MustCompile(`mergeCell\s+ref="([A-Z]+\d+):([A-Z]+\d+)"`)

func openArchive(content []byte) (*zip.Reader, error) {
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("the file is not an XLSX workbook, or has a password: %w", err)
	}
	var byteCount uint64
	for _, file := range archive.File {
		if byteCount += min(file.UncompressedSize64, input.MaxBytes+1); byteCount > input.MaxBytes {
			return nil, fmt.Errorf("when decompressed, %w", input.ErrTooLarge)
		}
	}
	return archive, nil
}

// readSheetXML returns the part that holds the worksheet called sheet.
func readSheetXML(archive *zip.Reader, sheet string) ([]byte, error) {
	var workbook struct {
		Sheets []struct {
			Name           string `xml:"name,attr"`
			RelationshipID string `xml:"id,attr"`
		} `xml:"sheets>sheet"`
	}
	var relationships struct {
		Items []struct {
			ID     string `xml:"Id,attr"`
			Target string `xml:"Target,attr"`
		} `xml:"Relationship"`
	}
	if err := errors.Join(decodePart(archive, "xl/workbook.xml", &workbook), decodePart(archive, "xl/_rels/workbook.xml.rels", &relationships)); err != nil {
		return nil, err
	}
	for _, entry := range workbook.Sheets {
		for _, relationship := range relationships.Items {
			if strings.EqualFold(entry.Name, sheet) && relationship.ID == entry.RelationshipID {
				return fs.ReadFile(archive, path.Join("xl", strings.TrimPrefix(relationship.Target, "/xl/")))
			}
		}
	}
	return nil, fmt.Errorf("the workbook has no sheet called %q", sheet)
}

func decodePart(archive *zip.Reader, name string, value any) error {
	content, err := fs.ReadFile(archive, name)
	if err != nil {
		return err
	}
	return xml.Unmarshal(content, value)
}

// countValueRows lets a sheet past the row limit be refused without parsing it.
func countValueRows(sheetXML []byte) int {
	rowCount := 0
	for row := range bytes.SplitSeq(sheetXML, []byte("</row>")) {
		if bytes.Contains(row, []byte("</v>")) || bytes.Contains(row, []byte("</is>")) {
			rowCount++
		}
	}
	return rowCount
}

// fillMergedCells copies the value of a vertically merged range to each of its rows.
func fillMergedCells(sheetXML []byte, rows []Row) error {
	for _, match := range mergedRange.FindAllSubmatch(sheetXML, -1) {
		column, firstNumber, startErr := excelize.CellNameToCoordinates(string(match[1]))
		_, lastNumber, endErr := excelize.CellNameToCoordinates(string(match[2]))
		if err := errors.Join(startErr, endErr); err != nil {
			return err
		}
		first, found := slices.BinarySearchFunc(rows, firstNumber, func(row Row, number int) int { return row.Number - number })
		if !found || len(rows[first].cells) < column {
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
