package timetable

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// readDates returns the date of each row. It is empty after an error, and for a
// row without a time, such as a note or the heading of a month.
func (reader *sheetReader) readDates(allSeries []series) []directory.Date {
	parser := reader.sheet.NewDateParser(reader.options.DateOrder, reader.diagnostics, "date")
	dates := make([]directory.Date, len(reader.sheet.Rows))
	rowNumberByDate := map[directory.Date]int{}
	var previous directory.Date
	for index, row := range reader.sheet.Rows {
		cell := reader.sheet.Get(row, "date")
		position := diagnostic.Position{Row: row.Number, Column: "date"}
		date, err := reader.parseCalendarDate(cell, parser, previous)
		hasTime := slices.ContainsFunc(allSeries, func(series series) bool { return reader.sheet.GetValue(row, series.String()) != "" })
		if err != nil && !hasTime {
			reader.diagnostics.AddWarning(position, "the row has neither a date nor a time; it is left out")
			continue
		}
		if err == nil {
			previous = date
			err = checkWeekday(date, cell+" "+reader.sheet.Get(row, "weekday"))
		}
		if earlierNumber, isRepeated := rowNumberByDate[date]; err == nil && isRepeated {
			err = fmt.Errorf("%s is also in row %d", date, earlierNumber)
		}
		if err != nil {
			reader.diagnostics.AddError(position, "%v", err)
			continue
		}
		dates[index], rowNumberByDate[date] = date, row.Number
	}
	return dates
}

// parseCalendarDate takes what cell omits from previous, the date of the row
// above, or in the first row from --month.
func (reader *sheetReader) parseCalendarDate(cell string, parser table.DateParser, previous directory.Date) (directory.Date, error) {
	month, day, isPartial := table.ParsePartialDate(cell)
	switch {
	case !isPartial:
		return parser.Parse(cell)
	case previous == "" && reader.options.Month == "":
		return "", fmt.Errorf("%q has no year; pass the month of the first row as --month YYYY-MM", cell)
	}
	reference := directory.Date(reader.options.Month + "-01")
	if previous != "" {
		// The next day may be in the next month or year, as in a Ramadan calendar.
		reference = previous.AddDays(1)
	}
	year := reference.Time().Year()
	if month == 0 {
		month = reference.Time().Month()
	}
	date := directory.Date(fmt.Sprintf("%d-%02d-%02d", year, month, day))
	switch {
	case !date.IsValid():
		return "", fmt.Errorf("%s %d has no day %d", month, year, day)
	case date < reference:
		return "", fmt.Errorf("%q would be %s, but a date from %s on is expected; check --month, or write the dates in full", cell, date, reference)
	}
	return date, nil
}

// checkWeekday compares date with the weekday that text names, if any. That
// reveals a wrong --month or --date-format, or Hijri days in the date column.
func checkWeekday(date directory.Date, text string) error {
	for _, word := range fold.Words(text) {
		if _, err := strconv.Atoi(word); err == nil {
			continue
		}
		if weekday, expected := parseWeekday(word), date.Time().Weekday(); weekday >= 0 && time.Weekday(weekday) != expected {
			return fmt.Errorf("%s is a %s, not a %s; check the date, --month and --date-format", date, expected, time.Weekday(weekday))
		}
	}
	return nil
}

// warnOfSkippedDates covers a table that lists only the dates on which a time changes.
func (reader *sheetReader) warnOfSkippedDates(dates []directory.Date) {
	sorted := slices.DeleteFunc(slices.Sorted(slices.Values(dates)), func(date directory.Date) bool { return date == "" })
	for index := 1; index < len(sorted); index++ {
		if expected := sorted[index-1].AddDays(1); sorted[index] != expected {
			reader.diagnostics.AddWarning(diagnostic.Position{Column: "date"},
				"no time is imported for dates without a row, first %s; for date ranges, import rules with validFrom and validTo", expected)
			return
		}
	}
}
