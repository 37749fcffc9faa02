package table

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"
)

func TestWriteThenReadKeepsEveryValue(t *testing.T) {
	names := []string{`=HYPERLINK("x")`, "+639175550100", "-1", "@amina", "'=1", "'Quoted'", "Two\nlines", "Niño, مسجد", "007"}
	records := [][]string{{"name", "city"}}
	for _, name := range names {
		records = append(records, []string{name, ""})
	}
	for _, fileName := range []string{"places.csv", "places.tsv", "places.xlsx"} {
		path := filepath.Join(t.TempDir(), fileName)
		require.NoError(t, Write(path, records))
		table, _ := requireRead(t, path)
		assert.Equal(t, names, listColumn(table, "name"), fileName)
	}
}

func TestWriteEscapesFormulasInCSV(t *testing.T) {
	path := filepath.Join(t.TempDir(), "places.csv")
	require.NoError(t, Write(path, [][]string{{"=1+1", "+639175550100"}}))
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	assert.Equal(t, byteOrderMark+"'=1+1,'+639175550100\n", string(content))
}

func TestWriteStoresAFormulaAsTextInXLSX(t *testing.T) {
	path := filepath.Join(t.TempDir(), "places.xlsx")
	require.NoError(t, Write(path, [][]string{{`=HYPERLINK("x")`}}))
	workbook, err := excelize.OpenFile(path)
	require.NoError(t, err)
	cellType, err := workbook.GetCellType(firstSheet, "A1")
	require.NoError(t, err)
	assert.Equal(t, excelize.CellTypeInlineString, cellType)
}

func FuzzEscapeFormula(f *testing.F) {
	f.Add("''=1")
	f.Fuzz(func(t *testing.T, text string) {
		assert.Equal(t, text, unescapeFormula(escapeFormula(text)))
		assert.NotRegexp(t, `^\s*[=+@-]`, escapeFormula(text))
	})
}
