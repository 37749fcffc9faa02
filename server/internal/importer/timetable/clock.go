package timetable

import (
	"fmt"
	"math"
	"regexp"
	"strconv"
	"strings"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

const minutesPerDay = 24 * 60

var (
	offsetPattern = regexp.MustCompile(`^(?:(?:adhan|azan)?\+(\d{1,3})(?:min(?:ut[eo])?s?\.?)?|(\d{1,3})min(?:ut[eo])?s?\.?)(?:after(?:the)?(?:adhan|azan))?$|^(?:at)?(?:adhan|azan)$`)
	// dayFraction is how a workbook stores a time of day, alone or after a date serial.
	dayFraction = regexp.MustCompile(`^(?:0|\d{5})[.,](\d+)$`)
	// A spreadsheet turns 5.20 into the number 5.2, so one decimal means tens of minutes.
	clockPattern    = regexp.MustCompile(`^(\d{1,2})(?:[:h](\d\d)(?::\d\d(?:\.\d+)?)?|[.,](\d\d?)|(\d\d))?(?:([ap])\.?m?\.?|(nn|noon))?$`)
	bareSmallNumber = regexp.MustCompile(`^(\d\d?|1[01]\d|120)$`)
	isoDatePrefix   = regexp.MustCompile(`^\d{4}-\d\d-\d\d[T ]`)
)

// iqamahValue has a clock time or, if that is empty, an offset.
type iqamahValue struct {
	clockTime     string
	offsetMinutes int
}

func (value iqamahValue) assignTo(rule *directory.IqamahTime) {
	rule.Time = value.clockTime
	if value.clockTime == "" {
		rule.OffsetMinutes = &value.offsetMinutes
	}
}

// parseIqamahValue reads an offset such as "+5", or a time of day. A time without
// AM or PM takes the half of the day in which prayer falls.
func parseIqamahValue(cell string, prayer api.Prayer) (iqamahValue, error) {
	text := strings.ToLower(strings.Join(strings.Fields(isoDatePrefix.ReplaceAllString(cell, "")), ""))
	if prayer == api.PrayerMaghrib {
		// An offset counts from the prayer's own time, which is sunset only for Maghrib.
		text = strings.ReplaceAll(text, "sunset", "adhan")
	}
	if match := offsetPattern.FindStringSubmatch(text); match != nil {
		minutes, _ := strconv.Atoi("0" + match[1] + match[2])
		if maxMinutes := int(*api.GetSchema("OffsetMinutes").Max); minutes > maxMinutes {
			return iqamahValue{}, fmt.Errorf("%q is outside the range +0 to +%d", cell, maxMinutes)
		}
		return iqamahValue{offsetMinutes: minutes}, nil
	}
	if bareSmallNumber.MatchString(text) {
		return iqamahValue{}, fmt.Errorf(`%q may be a time or an offset, since spreadsheets drop a leading "+"; write a time such as 5:00, or "%s min"`, cell, text)
	}
	minutes, hasMeridiem, isTime := parseTimeOfDay(text)
	if !isTime {
		return iqamahValue{}, fmt.Errorf("%q is not a time such as 5:20 or 7:30 PM, or an offset such as +5", cell)
	}
	clockRange := directory.PlausibleClockRanges[prayer]
	if !hasMeridiem && minutes >= 60 && minutes < minutesPerDay/2 && !clockRange.Contains(formatClockTime(minutes)) {
		minutes += minutesPerDay / 2
	}
	if !clockRange.Contains(formatClockTime(minutes)) {
		return iqamahValue{}, fmt.Errorf("%q is outside the range %s to %s for %s", cell, clockRange.Earliest, clockRange.Latest, prayer)
	}
	return iqamahValue{clockTime: formatClockTime(minutes)}, nil
}

// parseTimeOfDay returns the minutes since midnight.
func parseTimeOfDay(text string) (minutes int, hasMeridiem, isTime bool) {
	if match := dayFraction.FindStringSubmatch(text); match != nil {
		fraction, err := strconv.ParseFloat("0."+match[1], 64)
		return int(math.Round(fraction * minutesPerDay)), false, err == nil
	}
	match := clockPattern.FindStringSubmatch(text)
	if match == nil {
		return 0, false, false
	}
	hour, _ := strconv.Atoi(match[1])
	minute, _ := strconv.Atoi((match[2] + match[3] + match[4] + "00")[:2])
	meridiem := match[5] + match[6]
	switch {
	case meridiem == "a" && hour == 12:
		hour = 0
	case meridiem == "a" && hour > 12:
		return 0, false, false
	case meridiem != "" && meridiem != "a" && hour < 12:
		hour += 12
	}
	return hour*60 + minute, meridiem != "", hour < 24 && minute < 60
}

func formatClockTime(minutes int) string {
	return fmt.Sprintf("%02d:%02d", minutes/60, minutes%60)
}
