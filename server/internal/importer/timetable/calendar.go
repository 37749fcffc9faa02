package timetable

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"time"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
)

var dittoMarks = []string{`"`, "''", "”", "“", "〃", `-"-`, "-do-", "do", "ditto", "same"}

// readCalendar returns one rule for each run of equal times.
func (reader *sheetReader) readCalendar() []directory.IqamahTime {
	allSeries := reader.listCalendarSeries()
	if err := reader.checkCalendar(allSeries); err != nil {
		reader.diagnostics.AddError(diagnostic.Position{}, "%v", err)
		return nil
	}
	dates := reader.readDates(allSeries)
	if hasDailyPrayer := allSeries[0].prayer != api.PrayerJumuah; hasDailyPrayer && len(reader.diagnostics.Errors) == 0 {
		reader.warnOfSkippedDates(dates)
	}
	var rules []directory.IqamahTime
	for _, series := range allSeries {
		rules = append(rules, collapseRuns(reader.options.PlaceID, series, reader.readSeries(series, dates))...)
	}
	return rules
}

func (reader *sheetReader) listCalendarSeries() []series {
	var allSeries []series
	for _, spelling := range prayerSpellings {
		for sessionIndex := range int(*api.GetSchema("SessionIndex").Max) + 1 {
			if candidate := (series{spelling.prayer, sessionIndex}); reader.sheet.Has(candidate.String()) {
				allSeries = append(allSeries, candidate)
			}
		}
	}
	return allSeries
}

func (reader *sheetReader) checkCalendar(allSeries []series) error {
	switch {
	case !reader.sheet.Has("date"):
		return errors.New("the header has neither a prayer column (rules) nor a date column (calendar)")
	case len(allSeries) == 0:
		return errors.New(`the calendar has no iqamah column, such as "Fajr Iqamah"; adhan columns are not read, and a table with Sunrise but no Iqamah header holds adhan times`)
	case reader.options.PlaceID == "":
		return errors.New("the file is a calendar; name its mosque with --place ID")
	}
	return reader.checkPlace(reader.options.PlaceID)
}

// readSeries returns the values of one column by date. Jumu'ah counts on Fridays only.
func (reader *sheetReader) readSeries(series series, dates []directory.Date) map[directory.Date]iqamahValue {
	values := map[directory.Date]iqamahValue{}
	column := series.String()
	var previousCell string
	var blankRowNumbers []int
	for index, row := range reader.sheet.Rows {
		cell := reader.sheet.GetValue(row, column)
		if slices.Contains(dittoMarks, strings.ToLower(cell)) && previousCell != "" {
			cell = previousCell
		}
		isFriday := dates[index].Time().Weekday() == time.Friday
		appliesOnDate := dates[index] != "" && (isFriday || series.prayer != api.PrayerJumuah)
		if cell == "" {
			if appliesOnDate && (!isFriday || series.prayer != api.PrayerDhuhr) {
				blankRowNumbers = append(blankRowNumbers, row.Number)
			}
			continue
		}
		previousCell = cell
		value, err := parseIqamahValue(cell, series.prayer)
		if err != nil {
			reader.diagnostics.AddError(diagnostic.Position{Row: row.Number, Column: column}, "%v", err)
		} else if appliesOnDate {
			values[dates[index]] = value
		}
	}
	if len(blankRowNumbers) > 0 {
		reader.diagnostics.AddWarning(diagnostic.Position{Row: blankRowNumbers[0], Column: column},
			"no time is imported for the blank cells of this column (%d in all)", len(blankRowNumbers))
	}
	return values
}

// collapseRuns joins consecutive dates, or consecutive Fridays, that have one value.
func collapseRuns(placeID string, series series, values map[directory.Date]iqamahValue) []directory.IqamahTime {
	stepDayCount := 1
	if series.prayer == api.PrayerJumuah {
		stepDayCount = daysPerWeek
	}
	var rules []directory.IqamahTime
	for _, date := range slices.Sorted(maps.Keys(values)) {
		if previous, found := values[date.AddDays(-stepDayCount)]; found && previous == values[date] {
			rules[len(rules)-1].ValidTo = date
			continue
		}
		rule := directory.IqamahTime{
			PlaceID: placeID, Prayer: series.prayer, SessionIndex: series.sessionIndex,
			Days: directory.GetDefaultDays(series.prayer), ValidFrom: date, ValidTo: date,
		}
		values[date].assignTo(&rule)
		rules = append(rules, rule)
	}
	return rules
}
