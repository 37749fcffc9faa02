package timetable

import (
	"cmp"
	"errors"
	"fmt"
	"slices"
	"strconv"
	"strings"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/table"
)

// FormatRecords returns a header and one record for each rule.
func FormatRecords(rules []directory.IqamahTime) [][]string {
	records := [][]string{{"placeId", "prayer", "time", "offsetMinutes", "sessionIndex", "days", "validFrom", "validTo"}}
	for _, rule := range rules {
		var offset, session, days string
		if rule.OffsetMinutes != nil {
			offset = strconv.Itoa(*rule.OffsetMinutes)
		}
		if rule.SessionIndex > 0 {
			session = strconv.Itoa(rule.SessionIndex)
		}
		if !slices.Equal(rule.Days, directory.GetDefaultDays(rule.Prayer)) {
			days = formatDays(rule.Days)
		}
		records = append(records, []string{rule.PlaceID, string(rule.Prayer), rule.Time, offset, session, days, string(rule.ValidFrom), string(rule.ValidTo)})
	}
	return records
}

// readRules returns the rules of the rows that have no error.
func (reader *sheetReader) readRules() []directory.IqamahTime {
	if !reader.checkRuleColumns() {
		return nil
	}
	dates := reader.sheet.NewDateParser(reader.options.DateOrder, reader.diagnostics, "validFrom", "validTo")
	var rules []directory.IqamahTime
	var rowNumbers []int
	for _, row := range reader.sheet.Rows {
		errorCount := len(reader.diagnostics.Errors)
		rule := reader.readRule(row, dates)
		if len(reader.diagnostics.Errors) == errorCount {
			rules, rowNumbers = append(rules, rule), append(rowNumbers, row.Number)
		}
	}
	for _, conflict := range directory.FindIqamahConflicts(rules) {
		reader.diagnostics.AddError(diagnostic.Position{Row: rowNumbers[conflict[1]], Column: "prayer"},
			"conflicts with row %d: same place, prayer, sessionIndex, validity range and day", rowNumbers[conflict[0]])
	}
	return rules
}

func (reader *sheetReader) checkRuleColumns() bool {
	isComplete := true
	for _, column := range []string{"placeId", "prayer", "time", "validFrom"} {
		hasSubstitute := column == "placeId" && reader.options.PlaceID != "" || column == "time" && reader.sheet.Has("offsetMinutes")
		if !reader.sheet.Has(column) && !hasSubstitute {
			reader.diagnostics.AddError(diagnostic.Position{Column: column}, "the column is missing")
			isComplete = false
		}
	}
	return isComplete
}

func (reader *sheetReader) readRule(row table.Row, dates table.DateParser) directory.IqamahTime {
	report := func(column string, err error) {
		if position := (diagnostic.Position{Row: row.Number, Column: column}); err != nil && !reader.diagnostics.HasError(position) {
			reader.diagnostics.AddError(position, "%v", err)
		}
	}
	getCell := func(column string) string { return reader.sheet.GetValue(row, column) }

	rule := directory.IqamahTime{PlaceID: cmp.Or(getCell("placeId"), reader.options.PlaceID)}
	report("placeId", reader.checkPlace(rule.PlaceID))
	var err error
	rule.ValidFrom, err = dates.Parse(getCell("validFrom"))
	report("validFrom", err)
	if cell := getCell("validTo"); cell != "" {
		rule.ValidTo, err = dates.Parse(cell)
		report("validTo", err)
	}

	parsed, found := parseHeading(getCell("prayer"))
	if !found || parsed.isAdhan {
		report("prayer", fmt.Errorf("%q is not fajr, dhuhr, asr, maghrib, isha or jumuah", getCell("prayer")))
		return rule
	}
	rule.Prayer, rule.SessionIndex, rule.Days = parsed.prayer, parsed.sessionIndex, directory.GetDefaultDays(parsed.prayer)
	if cell := getCell("sessionIndex"); cell != "" {
		rule.SessionIndex, err = parseWholeNumber(cell)
		report("sessionIndex", err)
	}
	if cell := getCell("days"); cell != "" {
		rule.Days, err = parseDays(cell)
		report("days", err)
	}
	report(readRuleTime(&rule, getCell("time"), getCell("offsetMinutes")))

	for _, fieldError := range directory.ValidateIqamahTime(&rule) {
		report(fieldError.Field, errors.New(fieldError.Message))
	}
	return rule
}

// readRuleTime returns the column to which an error belongs.
func readRuleTime(rule *directory.IqamahTime, timeCell, offsetCell string) (column string, err error) {
	var value iqamahValue
	switch {
	case (timeCell == "") == (offsetCell == ""):
		return "time", errors.New("exactly one of time and offsetMinutes is required")
	case timeCell == "":
		column = "offsetMinutes"
		value.offsetMinutes, err = parseWholeNumber(offsetCell)
	default:
		column = "time"
		value, err = parseIqamahValue(timeCell, rule.Prayer)
	}
	value.assignTo(rule)
	return column, err
}

func parseWholeNumber(cell string) (int, error) {
	number, err := strconv.ParseFloat(strings.Replace(cell, ",", ".", 1), 64)
	if err != nil || number != float64(int32(number)) {
		return 0, fmt.Errorf("%q is not a whole number", cell)
	}
	return int(number), nil
}
