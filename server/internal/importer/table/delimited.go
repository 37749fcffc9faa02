package table

import (
	"bytes"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"math"
	"slices"
	"strings"

	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

// maxLineBytes bounds the memory that one record can allocate.
const maxLineBytes = 1 << 20

var delimiters = []rune{',', ';', '\t', '|'}

func parseDelimited(content []byte, options Options, diagnostics *diagnostic.List) (*Table, error) {
	if countRecords(content) > input.MaxRowCount+headerSearchRowCount {
		return nil, input.ErrTooManyRows
	}
	text, err := input.DecodeText(content)
	if err != nil {
		return nil, err
	}
	text = bytes.ReplaceAll(text, []byte("\r\n"), []byte("\n"))
	// The final newline makes an unclosed quote in the last row span lines.
	text = append(bytes.ReplaceAll(text, []byte("\r"), []byte("\n")), '\n')
	for line := range bytes.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, fmt.Errorf("a line exceeds the limit of %d MB", maxLineBytes>>20)
		}
	}

	delimiter, err := detectDelimiter(text, options)
	if err != nil {
		return nil, err
	}
	rows, err := readRecords(text, delimiter, math.MaxInt)
	if err != nil {
		return nil, err
	}
	headerIndex, _ := findHeader(rows, options)
	rows = trimToHeader(rows, headerIndex, options)
	table := newTable(rows, options, diagnostics)
	columnCount := len(rows[0].cells)
	for _, row := range table.Rows {
		if len(row.cells) > columnCount {
			diagnostics.AddError(diagnostic.Position{Row: row.Number},
				"%d values for %d headers; quote a value that contains %q, or add the missing header",
				len(row.cells), columnCount, delimiter)
		}
	}
	return table, nil
}

// countRecords lets a file past the row limit be refused before it is decoded,
// which takes seconds. It skips empty records and line breaks within quotes.
func countRecords(content []byte) int {
	recordCount, quoteCount := 0, 0
	for line := range bytes.Lines(content) {
		quoteCount += bytes.Count(line, []byte(`"`))
		if quoteCount%2 == 0 && len(bytes.TrimLeft(line, string(delimiters)+"\" \r\n\x00")) > 0 {
			recordCount++
		}
	}
	return recordCount
}

// detectDelimiter returns the delimiter that yields the most recognised headers.
func detectDelimiter(text []byte, options Options) (rune, error) {
	var bestDelimiter rune
	bestCount := 0
	for _, delimiter := range delimiters {
		// A wrong delimiter causes errors; the right one reports its own later.
		rows, _ := readRecords(text, delimiter, headerSearchRowCount)
		if _, columnCount := findHeader(rows, options); columnCount > bestCount {
			bestDelimiter, bestCount = delimiter, columnCount
		}
	}
	if bestCount == 0 {
		return 0, errNoHeader
	}
	return bestDelimiter, nil
}

// readRecords returns up to maxRowCount rows. With an error, it returns the
// rows that precede it.
func readRecords(text []byte, delimiter rune, maxRowCount int) ([]Row, error) {
	reader := newReader(text, delimiter)
	reader.LazyQuotes = true
	var rows []Row
	embeddedLineCount := 0
	for len(rows) < maxRowCount {
		startOffset := reader.InputOffset()
		record, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return rows, err
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line - embeddedLineCount
		source := bytes.Trim(text[startOffset:reader.InputOffset()], "\n")
		// With LazyQuotes, an unclosed quote consumes the following rows without
		// an error, so a record that spans lines must also parse strictly.
		if spansLines(record) {
			if _, err := newReader(source, delimiter).Read(); err != nil {
				return rows, fmt.Errorf("row %d has an unclosed or misplaced quotation mark", rowNumber)
			}
			embeddedLineCount += bytes.Count(source, []byte("\n"))
		}
		extended, err := appendRow(rows, rowNumber, record)
		if err != nil {
			return rows, err
		}
		rows = extended
	}
	return rows, nil
}

func newReader(text []byte, delimiter rune) *csv.Reader {
	reader := csv.NewReader(bytes.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// Trimming would also consume the tab after an empty cell.
	reader.TrimLeadingSpace = delimiter != '\t'
	return reader
}

func spansLines(record []string) bool {
	return slices.ContainsFunc(record, func(cell string) bool { return strings.Contains(cell, "\n") })
}
