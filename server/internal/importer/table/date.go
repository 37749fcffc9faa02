package table

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/diagnostic"
)

// DateOrder is the order of day and month in a date such as 01/02/2027.
type DateOrder string

// Values of --date-format. The empty order is detected from the file.
const (
	DayFirst   DateOrder = "dmy"
	MonthFirst DateOrder = "mdy"
)

// Serial numbers from 1982 to 2119. A day of the month or a year is smaller.
const (
	minDateSerial = 30_000
	maxDateSerial = 80_000
)

var (
	numericDate = regexp.MustCompile(`^(\d{1,2}) (\d{1,2}) (\d{2}|\d{4})$`)
	// dateNoise matches a time of day, a weekday and an ordinal suffix.
	dateNoise = regexp.MustCompile(`(?i)[T ]\d{1,2}:\d\d.*$|\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(\d)(?:st|nd|rd|th)\b`)

	unambiguousLayouts = []string{
		"2006 1 2", "20060102", "2 Jan 2006", "2 January 2006", "Jan 2 2006", "January 2 2006", "2 Jan 06", "2 January 06",
	}
	layoutsByOrder = map[DateOrder][]string{DayFirst: {"2 1 2006", "2 1 06"}, MonthFirst: {"1 2 2006", "1 2 06"}}
)

// ParseDateOrder reads "dmy", "mdy", or a pattern such as "DD/MM/YYYY".
func ParseDateOrder(text string) (DateOrder, error) {
	order := DateOrder(slices.Compact([]rune(fold.Key(text))))
	if layoutsByOrder[order] == nil {
		return "", fmt.Errorf("expected %s or %s", DayFirst, MonthFirst)
	}
	return order, nil
}

// DateParser reads the dates of one table.
type DateParser struct {
	order         DateOrder
	uses1904Dates bool
}

// NewDateParser returns a parser for columns. Without an order, it detects one
// from all their cells, and adds an error to diagnostics when both or neither fit.
func (table *Table) NewDateParser(order DateOrder, diagnostics *diagnostic.List, columns ...string) DateParser {
	if order == "" {
		order = table.detectDateOrder(columns, diagnostics)
	}
	return DateParser{order: order, uses1904Dates: table.Uses1904Dates}
}

func (table *Table) detectDateOrder(columns []string, diagnostics *diagnostic.List) DateOrder {
	var order DateOrder
	var ambiguous diagnostic.Entry
	for _, row := range table.Rows {
		for _, column := range columns {
			cell := table.Get(row, column)
			if directory.Date(cell).IsValid() {
				continue
			}
			match := numericDate.FindStringSubmatch(simplifyDate(cell))
			if match == nil {
				continue
			}
			first, _ := strconv.Atoi(match[1])
			second, _ := strconv.Atoi(match[2])
			switch {
			case order == "" && first > 12 && second <= 12:
				order = DayFirst
			case order == "" && second > 12 && first <= 12:
				order = MonthFirst
			case first != second && max(first, second) <= 12 && ambiguous.Row == 0:
				ambiguous = diagnostic.Entry{Position: diagnostic.Position{Row: row.Number, Column: column}, Message: cell}
			}
		}
	}
	if order == "" && ambiguous.Row > 0 {
		diagnostics.AddError(ambiguous.Position, "%q fits both day-first and month-first; pass --date-format %s or --date-format %s",
			ambiguous.Message, DayFirst, MonthFirst)
	}
	return cmp.Or(order, MonthFirst)
}

// Parse returns the date in cell.
func (parser DateParser) Parse(cell string) (directory.Date, error) {
	if date := directory.Date(cell); date.IsValid() {
		return date, nil
	}
	if serial, err := strconv.ParseFloat(cell, 64); err == nil && serial >= minDateSerial && serial <= maxDateSerial {
		date, err := excelize.ExcelDateToTime(serial, parser.uses1904Dates)
		return directory.NewDate(date), err
	}
	text := simplifyDate(cell)
	for _, layout := range slices.Concat(unambiguousLayouts, layoutsByOrder[parser.order]) {
		if date, err := time.Parse(layout, text); err == nil {
			return directory.NewDate(date), nil
		}
	}
	if numericDate.MatchString(text) {
		return "", fmt.Errorf("%q is not a date in the file's order, %s; correct it or pass --date-format", cell, parser.order)
	}
	return "", fmt.Errorf("%q is not a date with a day, a month and a year, such as 2027-01-15", cell)
}

// ParsePartialDate reads a date without a year, such as "1-Feb", "Mon 1" or "2nd".
// month is 0 if cell has only a day.
func ParsePartialDate(cell string) (month time.Month, day int, isPartial bool) {
	text := simplifyDate(cell)
	if day, err := strconv.Atoi(text); err == nil {
		return 0, day, day <= 31
	}
	for _, layout := range []string{"2 Jan", "2 January", "Jan 2", "January 2"} {
		if date, err := time.Parse(layout, text); err == nil {
			return date.Month(), date.Day(), true
		}
	}
	return 0, 0, false
}

// simplifyDate leaves the day, month and year, separated by single spaces.
func simplifyDate(cell string) string {
	words := fold.Words(dateNoise.ReplaceAllString(cell, "$1"))
	if index := slices.Index(words, "sept"); index >= 0 {
		words[index] = "sep"
	}
	return strings.Join(words, " ")
}
