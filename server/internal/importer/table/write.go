package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"os"
	"path/filepath"
	"strings"

	"github.com/xuri/excelize/v2"
)

const (
	// Excel reads a text file as UTF-8 only when it starts with this mark.
	byteOrderMark = "\ufeff"
	// textNumberFormat keeps Excel from converting what an editor types later.
	textNumberFormat = 49
	columnWidth      = 22
)

// Write saves records, whose first is the header, in the format of path's
// extension. Every value stays text when a spreadsheet opens the file.
func Write(path string, records [][]string) error {
	var content []byte
	var err error
	switch extension := strings.ToLower(filepath.Ext(path)); extension {
	case ".csv":
		content, err = encodeDelimited(records, ',')
	case ".tsv", ".txt":
		content, err = encodeDelimited(records, '\t')
	case ".xlsx":
		content, err = encodeWorkbook(records)
	default:
		err = fmt.Errorf("the extension %q is not supported; use .csv, .tsv, .txt or .xlsx", extension)
	}
	if err != nil {
		return err
	}
	return os.WriteFile(path, content, 0o600)
}

func encodeDelimited(records [][]string, delimiter rune) ([]byte, error) {
	buffer := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(buffer)
	writer.Comma = delimiter
	for _, record := range records {
		escaped := make([]string, len(record))
		for index, text := range record {
			escaped[index] = escapeFormula(text)
		}
		if err := writer.Write(escaped); err != nil {
			return nil, err
		}
	}
	writer.Flush()
	return buffer.Bytes(), writer.Error()
}

func encodeWorkbook(records [][]string) ([]byte, error) {
	workbook := excelize.NewFile()
	defer func() { _ = workbook.Close() }()

	writer, err := newSheetWriter(workbook, len(records[0]))
	if err != nil {
		return nil, err
	}
	for index, record := range records {
		cells := make([]any, len(record))
		for columnIndex, text := range record {
			// A text cell is never evaluated; only Read's unescaping needs a guard.
			if strings.HasPrefix(text, "'") {
				text = escapeFormula(text)
			}
			if text != "" {
				cells[columnIndex] = text
			}
		}
		if err := writer.SetRow(fmt.Sprintf("A%d", index+1), cells); err != nil {
			return nil, err
		}
	}
	if err := writer.Flush(); err != nil {
		return nil, err
	}
	buffer, err := workbook.WriteToBuffer()
	if err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

// newSheetWriter prepares text columns below a frozen header.
func newSheetWriter(workbook *excelize.File, columnCount int) (*excelize.StreamWriter, error) {
	textStyle, err := workbook.NewStyle(&excelize.Style{NumFmt: textNumberFormat})
	if err != nil {
		return nil, err
	}
	writer, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return nil, err
	}
	return writer, errors.Join(
		writer.SetColStyle(1, columnCount, textStyle),
		writer.SetColWidth(1, columnCount, columnWidth),
		writer.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}),
	)
}
