package timetable

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

const daysPerWeek = 7

var (
	dayAliases = strings.NewReplacer(
		"every day", "0-6", "everyday", "0-6", "daily", "0-6", "all", "0-6",
		"weekdays", "1-5", "weekends", "6-0", "weekend", "6-0", " and ", ",")
	rangeSeparator = regexp.MustCompile(`\s*[-–]\s*|\s+to\s+`)
	listSeparator  = regexp.MustCompile(`[\s,;.|/&\[\]{}]+`)
)

// parseDays reads a list of weekday numbers, names and ranges. 0 is Sunday.
func parseDays(cell string) ([]int, error) {
	text := rangeSeparator.ReplaceAllString(dayAliases.Replace(strings.ToLower(cell)), "-")
	var days []int
	for _, element := range listSeparator.Split(text, -1) {
		if element == "" {
			continue
		}
		firstText, lastText, isRange := strings.Cut(element, "-")
		if !isRange {
			lastText = firstText
		}
		first, last := parseWeekday(firstText), parseWeekday(lastText)
		if first < 0 || last < 0 {
			return nil, fmt.Errorf("%q is not a list of day names, or of numbers from 0 (Sunday) to 6", cell)
		}
		for offset := range (last-first+daysPerWeek)%daysPerWeek + 1 {
			days = append(days, (first+offset)%daysPerWeek)
		}
	}
	slices.Sort(days)
	return slices.Compact(days), nil
}

// parseWeekday returns -1 for text that is not a weekday.
func parseWeekday(text string) int {
	for day := range daysPerWeek {
		name := strings.ToLower(time.Weekday(day).String()) + "s"
		if text == strconv.Itoa(day) || len(text) >= 2 && strings.HasPrefix(name, text) {
			return day
		}
	}
	return -1
}

// formatDays uses names, which a spreadsheet does not convert to a number or a date.
func formatDays(days []int) string {
	names := make([]string, len(days))
	for index, day := range days {
		names[index] = time.Weekday(day).String()[:3]
	}
	return strings.Join(names, " ")
}
