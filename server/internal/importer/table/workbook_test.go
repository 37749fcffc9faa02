package table

import (
	"archive/zip"
	"bytes"
	"fmt"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/input"
)

const firstSheet = "Sheet1"

func addSheet(t *testing.T, workbook *excelize.File, sheet string, rows ...[]any) {
	t.Helper()
	_, err := workbook.NewSheet(sheet)
	require.NoError(t, err)
	for index, row := range rows {
		require.NoError(t, workbook.SetSheetRow(sheet, fmt.Sprintf("A%d", index+1), &row))
	}
}

func saveWorkbook(t *testing.T, workbook *excelize.File) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "places.xlsx")
	require.NoError(t, workbook.SaveAs(path))
	return path
}

func TestReadReturnsStoredRatherThanDisplayedNumbers(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, firstSheet, []any{"name", "city"}, []any{14.595812})
	twoDecimals, err := workbook.NewStyle(&excelize.Style{NumFmt: 2})
	require.NoError(t, err)
	require.NoError(t, workbook.SetCellStyle(firstSheet, "A2", "A2", twoDecimals))
	require.NoError(t, workbook.SetCellDefault(firstSheet, "A3", "6.391755501E11"))

	table, _ := requireRead(t, saveWorkbook(t, workbook))

	assert.Equal(t, []string{"14.595812", "639175550100"}, listColumn(table, "name"))
}

func TestReadParsesWorkbookDatesInBothEpochs(t *testing.T) {
	for _, uses1904Dates := range []bool{false, true} {
		workbook := excelize.NewFile()
		require.NoError(t, workbook.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: &uses1904Dates}))
		addSheet(t, workbook, firstSheet, []any{"date", "name"}, []any{time.Date(2027, time.January, 15, 0, 0, 0, 0, time.UTC)})
		table, diagnostics := requireRead(t, saveWorkbook(t, workbook))

		date, err := table.NewDateParser("", &diagnostics, "date").Parse(listColumn(table, "date")[0])

		require.NoError(t, err)
		assert.Equal(t, directory.Date("2027-01-15"), date)
	}
}

func TestReadSkipsASheetWithoutAHeader(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, firstSheet, []any{"How to fill this in"})
	addSheet(t, workbook, "Sulu", []any{"name", "city"}, []any{"Satti", "Jolo"})
	table, _ := requireRead(t, saveWorkbook(t, workbook))
	assert.Equal(t, []string{"Jolo"}, listColumn(table, "city"))
}

func TestReadNeedsASheetNameWhenTwoHoldATable(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, firstSheet, []any{"name", "city"}, []any{"Amina", "Pasay"})
	addSheet(t, workbook, "Sulu", []any{"name", "city"}, []any{"Satti", "Jolo"})
	path := saveWorkbook(t, workbook)
	assert.ErrorContains(t, getReadError(path), "--sheet")

	options := testOptions
	options.Sheet = "Sulu"
	table, err := Read(path, options, &diagnostic.List{})
	require.NoError(t, err)
	assert.Equal(t, []string{"Jolo"}, listColumn(table, "city"))
}

func TestReadRepeatsAVerticallyMergedCell(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, firstSheet, []any{"name", "city"}, []any{"Satti", "Jolo"}, []any{"Kahawa"}, []any{"Amina"})
	require.NoError(t, workbook.MergeCell(firstSheet, "B2", "B3"))
	table, _ := requireRead(t, saveWorkbook(t, workbook))
	assert.Equal(t, []string{"Jolo", "Jolo", ""}, listColumn(table, "city"))
}

func TestReadRefusesAWorkbookThatExpandsPastTheSizeLimit(t *testing.T) {
	var content bytes.Buffer
	archive := zip.NewWriter(&content)
	_, err := archive.CreateRaw(&zip.FileHeader{Name: "xl/worksheets/sheet1.xml", UncompressedSize64: input.MaxBytes + 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	assert.ErrorIs(t, getReadError(writeFile(t, "places.xlsx", content.String())), input.ErrTooLarge)
}

func TestReadRefusesACellPastTheColumnLimit(t *testing.T) {
	workbook := excelize.NewFile()
	addSheet(t, workbook, firstSheet, []any{"name", "city"})
	require.NoError(t, workbook.SetCellStr(firstSheet, "XFD2", " "))
	assert.EqualError(t, getReadError(saveWorkbook(t, workbook)), "row 2 exceeds the limit of 256 columns")
}

func TestCountValueRowsIgnoresRowsThatOnlyHaveFormatting(t *testing.T) {
	assert.Equal(t, 2, countValueRows([]byte(`<row><c><v>1</v></c></row><row><c s="1"/></row><row><c><is><t>a</t></is></c></row>`)))
}
