package table

import (
	"fmt"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"

	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

var testOptions = Options{
	ExpectedHeaders: "name, city",
	ResolveHeaders: func(headers []string) []string {
		columns := make([]string, len(headers))
		for index, header := range headers {
			if key := fold.Key(header); slices.Contains([]string{"name", "city", "date"}, key) {
				columns[index] = key
			}
		}
		return columns
	},
}

func writeFile(t *testing.T, name, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), name)
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func requireRead(t *testing.T, path string) (*Table, diagnostic.List) {
	t.Helper()
	var diagnostics diagnostic.List
	table, err := Read(path, testOptions, &diagnostics)
	require.NoError(t, err)
	return table, diagnostics
}

func getReadError(path string) error {
	_, err := Read(path, testOptions, &diagnostic.List{})
	return err
}

func listColumn(table *Table, column string) []string {
	var cells []string
	for _, row := range table.Rows {
		cells = append(cells, table.Get(row, column))
	}
	return cells
}

func TestReadGivesOneResultForEveryLayout(t *testing.T) {
	for name, content := range map[string]string{
		"comma":                 "name,city\n\"Rice, Beef\",Pasay\n",
		"semicolon":             "name;city\nRice, Beef;Pasay\n",
		"tab":                   "name\tdate\tcity\nRice, Beef\t\tPasay\n",
		"CRLF":                  "name,city\r\n\"Rice, Beef\",Pasay\r\n",
		"CR":                    "name,city\r\"Rice, Beef\",Pasay\r",
		"no final newline":      "name,city\n\"Rice, Beef\",Pasay",
		"title and empty rows":  "Halal places, January\n\n,,\nname,city\n\n\"Rice, Beef\",Pasay\n,\n",
		"header case and space": " NAME , City \n \"Rice, Beef\", Pasay \n",
		"repeated header":       "name,city\nname,city\n\"Rice, Beef\",Pasay\n",
	} {
		t.Run(name, func(t *testing.T) {
			table, diagnostics := requireRead(t, writeFile(t, "places.csv", content))
			assert.Equal(t, []string{"Rice, Beef"}, listColumn(table, "name"))
			assert.Equal(t, []string{"Pasay"}, listColumn(table, "city"))
			assert.Zero(t, diagnostics)
		})
	}
}

func TestReadLeavesOutNotesUnderTheTable(t *testing.T) {
	table, diagnostics := requireRead(t, writeFile(t, "places.csv", "name,city\nSatti,Jolo\nRice House\n\nChecked in January\n,Prepared by the editors\n"))
	assert.Equal(t, []string{"Satti", "Rice House"}, listColumn(table, "name"))
	assert.Len(t, diagnostics.Warnings, 2)
}

func TestCountRecordsSkipsEmptyRowsAndQuotedLineBreaks(t *testing.T) {
	assert.Equal(t, 2, countRecords([]byte("name,city\r\n,\r\n\r\n\"Rice\nand\nBeef\",Pasay\r\n")))
}

func TestReadDecodesEveryEncoding(t *testing.T) {
	for name, fileEncoding := range map[string]encoding.Encoding{
		"UTF-8":          unicode.UTF8,
		"UTF-8 with BOM": unicode.UTF8BOM,
		"UTF-16LE":       unicode.UTF16(unicode.LittleEndian, unicode.UseBOM),
		"UTF-16BE":       unicode.UTF16(unicode.BigEndian, unicode.UseBOM),
		"Windows-1252":   charmap.Windows1252,
	} {
		for _, asciiRowCount := range []int{0, 498} {
			t.Run(fmt.Sprintf("%s after %d ASCII rows", name, asciiRowCount), func(t *testing.T) {
				text := "name,city\n" + strings.Repeat("Beef and Rice,Pasay\n", asciiRowCount) + "Amina's Kitchen,Parañaque\n"
				content, err := fileEncoding.NewEncoder().String(text)
				require.NoError(t, err)

				table, _ := requireRead(t, writeFile(t, "places.csv", content))

				assert.Equal(t, "Parañaque", listColumn(table, "city")[asciiRowCount])
			})
		}
	}
}

func TestReadKeepsAQuotationMarkInsideACell(t *testing.T) {
	table, _ := requireRead(t, writeFile(t, "places.csv", "name,city\n12\" Pizza,Pasay\n"))
	assert.Equal(t, []string{`12" Pizza`}, listColumn(table, "name"))
}

func TestReadRefusesAnUnclosedQuotationMark(t *testing.T) {
	for _, rows := range []string{"\"Amina,Pasay\nSatti,Jolo\n", "\"Amina,Pasay\n\"Satti\",Jolo\n", "Amina,\"Pasay"} {
		assert.ErrorContains(t, getReadError(writeFile(t, "places.csv", "name,city\n"+rows)), "row 2 has an unclosed")
	}
}

func TestReadNumbersRowsAsASpreadsheetDoes(t *testing.T) {
	table, _ := requireRead(t, writeFile(t, "places.csv", "Title\nname,city\n\"Two\nlines\",Pasay\n\nSatti,Jolo\n"))
	assert.Equal(t, 5, table.Rows[1].Number)
}

func TestReadWarnsOfAnUnknownColumn(t *testing.T) {
	_, diagnostics := requireRead(t, writeFile(t, "places.csv", "name,Rating,city\nSatti,5,Jolo\n"))
	assert.Equal(t, `[row 1, column "Rating": unknown column; its values are left out]`, fmt.Sprint(diagnostics.Warnings))
}

func TestReadReportsARepeatedColumn(t *testing.T) {
	_, diagnostics := requireRead(t, writeFile(t, "places.csv", "name,city,City\nSatti,Jolo,Pasay\n"))
	assert.Contains(t, fmt.Sprint(diagnostics.Errors), "a second column for city")
}

func TestReadReportsAnUnquotedDelimiter(t *testing.T) {
	_, diagnostics := requireRead(t, writeFile(t, "places.csv", "name,city\nRice, Beef,Pasay\n"))
	assert.Contains(t, fmt.Sprint(diagnostics.Errors), "row 2: 3 values for 2 headers")
}

func TestReadRefusesAFileWithoutAHeader(t *testing.T) {
	assert.EqualError(t, getReadError(writeFile(t, "places.csv", "Satti,Jolo\n")), "no header row was found; expected at least two headers such as name, city")
}

func TestReadRefusesAnotherExtension(t *testing.T) {
	assert.ErrorContains(t, getReadError("places.xls"), `".xls" is not supported`)
}

func TestReadRefusesAFileOverTheSizeLimit(t *testing.T) {
	path := writeFile(t, "places.csv", "name,city\n")
	require.NoError(t, os.Truncate(path, input.MaxBytes+1))
	assert.ErrorIs(t, getReadError(path), input.ErrTooLarge)
}

func TestReadAppliesTheRowLimitExactly(t *testing.T) {
	content := "name,city\n" + strings.Repeat("a,b\n", input.MaxRowCount)
	assert.NoError(t, getReadError(writeFile(t, "places.csv", content)))
	assert.ErrorIs(t, getReadError(writeFile(t, "places.csv", content+"a,b\n")), input.ErrTooManyRows)
}

func FuzzParseDelimited(f *testing.F) {
	f.Add([]byte("Title\r\nname;city\r\n\"Two\nlines\";Para\xf1aque\r\n12\" Pizza;'=1"))
	f.Fuzz(func(t *testing.T, content []byte) {
		if table, err := parseDelimited(content, testOptions, &diagnostic.List{}); err == nil {
			assert.True(t, slices.IsSortedFunc(table.Rows, func(left, right Row) int { return left.Number - right.Number }))
		}
	})
}
