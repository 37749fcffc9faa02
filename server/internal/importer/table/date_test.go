package table

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
)

func newDateParser(order DateOrder, cells ...string) (DateParser, diagnostic.List) {
	table := Table{indexByColumn: map[string]int{"date": 0}}
	for index, cell := range cells {
		table.Rows = append(table.Rows, Row{Number: index + 2, cells: []string{cell}})
	}
	var diagnostics diagnostic.List
	parser := table.NewDateParser(order, &diagnostics, "date")
	return parser, diagnostics
}

func TestParseReadsEverySpellingOfADate(t *testing.T) {
	for _, cell := range []string{
		"2027-01-15", "2027/1/15", "20270115", "15 Jan 2027", "15-Jan-27", "January 15, 2027", "Friday, 15th January 2027",
		"01/15/2027", "1/15/27", "15.01.2027", "46402", "46402.5", "2027-01-15T00:00:00Z", "1/15/2027 0:00",
	} {
		parser, diagnostics := newDateParser("", cell)
		date, err := parser.Parse(cell)
		require.NoError(t, err, cell)
		assert.Equal(t, directory.Date("2027-01-15"), date, cell)
		assert.Empty(t, diagnostics.Errors, cell)
	}
}

func TestParseRefusesWhatIsNotADate(t *testing.T) {
	for _, cell := range []string{"", "15", "2027", "15 Jan", "Jan 2027", "2027-02-30", "13/13/2027", "soon"} {
		parser, _ := newDateParser("", cell)
		_, err := parser.Parse(cell)
		assert.Error(t, err, cell)
	}
}

func TestAColumnThatFitsBothOrdersIsAnError(t *testing.T) {
	_, diagnostics := newDateParser("", "01/01/2027", "01/02/2027")
	assert.Contains(t, fmt.Sprint(diagnostics.Errors), `row 3, column date: "01/02/2027" fits both day-first and month-first; pass --date-format`)
}

func TestOneDateDecidesTheOrderOfItsColumn(t *testing.T) {
	parser, _ := newDateParser("", "01/02/2027", "13/02/2027")
	date, err := parser.Parse("01/02/2027")
	require.NoError(t, err)
	assert.Equal(t, directory.Date("2027-02-01"), date)
}

func TestAColumnThatMixesOrdersIsAnError(t *testing.T) {
	parser, _ := newDateParser("", "13/02/2027", "02/14/2027")
	_, err := parser.Parse("02/14/2027")
	assert.ErrorContains(t, err, "--date-format")
}

func TestAGivenOrderResolvesAnAmbiguousColumn(t *testing.T) {
	order, err := ParseDateOrder("DD/MM/YYYY")
	require.NoError(t, err)
	parser, diagnostics := newDateParser(order, "01/02/2027")

	date, err := parser.Parse("01/02/2027")

	require.NoError(t, err)
	assert.Equal(t, directory.Date("2027-02-01"), date)
	assert.Empty(t, diagnostics.Errors)
}

func FuzzParseDate(f *testing.F) {
	f.Add("Fri, 15th Jan 2027 5:20")
	f.Add("46402")
	f.Fuzz(func(t *testing.T, cell string) {
		parser, _ := newDateParser("", cell)
		if date, err := parser.Parse(cell); err == nil {
			assert.True(t, date.IsValid(), date)
		}
	})
}
