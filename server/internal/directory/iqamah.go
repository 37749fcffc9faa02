package directory

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"time"

	"gabayhalal/server/api"
)

// IqamahTime is one rule of a mosque's timetable. It has exactly one of Time
// and OffsetMinutes.
type IqamahTime struct {
	PlaceID string     `json:"placeId"`
	Prayer  api.Prayer `json:"prayer"`
	// Time is HH:mm in Asia/Manila.
	Time string `json:"time,omitempty"`
	// OffsetMinutes counts from the calculated prayer time.
	OffsetMinutes *int `json:"offsetMinutes,omitempty"`
	SessionIndex  int  `json:"sessionIndex,omitempty"`
	// Days holds weekdays. 0 is Sunday.
	Days      []int `json:"days"`
	ValidFrom Date  `json:"validFrom"`
	// ValidTo is inclusive, and empty for an open-ended rule.
	ValidTo Date `json:"validTo,omitempty"`
}

// ClockRange is an inclusive range of HH:mm times.
type ClockRange struct {
	Earliest string
	Latest   string
}

// Contains reports whether the HH:mm time clockTime is within the range.
func (clockRange ClockRange) Contains(clockTime string) bool {
	return clockTime >= clockRange.Earliest && clockTime <= clockRange.Latest
}

// PlausibleClockRanges bounds the iqamah of each prayer anywhere in the
// Philippines. Each range is under 12 hours long, so it also resolves a time
// that lacks AM or PM.
var PlausibleClockRanges = readPlausibleClockRanges()

func readPlausibleClockRanges() map[api.Prayer]ClockRange {
	ranges := map[api.Prayer]ClockRange{}
	for prayer, value := range api.GetSchema("ClockTime").Extensions["x-plausible-ranges"].(map[string]any) {
		bounds := value.([]any)
		ranges[api.Prayer(prayer)] = ClockRange{Earliest: bounds[0].(string), Latest: bounds[1].(string)}
	}
	return ranges
}

var clockTimePattern = regexp.MustCompile(api.GetSchema("ClockTime").Pattern)

// GetDefaultDays returns Friday for Jumu'ah and every weekday for other prayers.
func GetDefaultDays(prayer api.Prayer) []int {
	if prayer == api.PrayerJumuah {
		return []int{int(time.Friday)}
	}
	return []int{0, 1, 2, 3, 4, 5, 6}
}

// GetLastDate returns ValidTo, or MaxDate for an open-ended rule.
func (row *IqamahTime) GetLastDate() Date {
	return cmp.Or(row.ValidTo, MaxDate)
}

// GetDayCount returns the length of the validity range. Where rules overlap, the shorter wins.
func (row *IqamahTime) GetDayCount() int64 {
	const secondsPerDay = 24 * 60 * 60
	return (row.GetLastDate().Time().Unix()-row.ValidFrom.Time().Unix())/secondsPerDay + 1
}

// AppliesOn reports whether date is within the validity range and on one of Days.
func (row *IqamahTime) AppliesOn(date Date) bool {
	return row.ValidFrom <= date && date <= row.GetLastDate() && slices.Contains(row.Days, int(date.Time().Weekday()))
}

// FormatTime returns the clock time, or the offset as "+5".
func (row *IqamahTime) FormatTime() string {
	if row.OffsetMinutes != nil {
		return fmt.Sprintf("+%d", *row.OffsetMinutes)
	}
	return row.Time
}

// String describes the rule without its place.
func (row *IqamahTime) String() string {
	text := fmt.Sprintf("%s %s", row.Prayer, row.FormatTime())
	if row.SessionIndex > 0 {
		text += fmt.Sprintf(" (sessionIndex %d)", row.SessionIndex)
	}
	text += fmt.Sprintf(" on days %v from %s", row.Days, row.ValidFrom)
	if row.ValidTo != "" {
		text += fmt.Sprintf(" to %s", row.ValidTo)
	}
	return text
}

// ValidateIqamahTime returns an error for each invalid field of row.
func ValidateIqamahTime(row *IqamahTime) []FieldError {
	var result fieldErrors
	clockRange, isKnownPrayer := PlausibleClockRanges[row.Prayer]
	switch {
	case !isKnownPrayer:
		result.add("prayer", "%q is not one of %v", row.Prayer, api.ListEnum[string]("Prayer"))
	case (row.Time == "") == (row.OffsetMinutes == nil):
		result.add("time", "exactly one of time and offsetMinutes is required")
	case row.OffsetMinutes != nil:
		result.checkRange("offsetMinutes", float64(*row.OffsetMinutes), api.GetSchema("OffsetMinutes"))
	case !clockTimePattern.MatchString(row.Time) || !clockRange.Contains(row.Time):
		result.add("time", "%q is outside the range %s to %s for %s", row.Time, clockRange.Earliest, clockRange.Latest, row.Prayer)
	}

	result.checkRange("sessionIndex", float64(row.SessionIndex), api.GetSchema("SessionIndex"))
	if row.SessionIndex > 0 && row.Prayer != api.PrayerJumuah {
		result.add("sessionIndex", "must be 0 for %s; only jumuah has sessions", row.Prayer)
	}
	allowedDays := GetDefaultDays(row.Prayer)
	if len(row.Days) == 0 || slices.ContainsFunc(row.Days, func(day int) bool { return !slices.Contains(allowedDays, day) }) {
		result.add("days", "%v must be a non-empty subset of %v for %s", row.Days, allowedDays, row.Prayer)
	}
	result.checkDate("validFrom", row.ValidFrom)
	if row.ValidTo != "" {
		result.checkDate("validTo", row.ValidTo)
		if row.ValidTo < row.ValidFrom {
			result.add("validTo", "%s is before validFrom %s", row.ValidTo, row.ValidFrom)
		}
	}
	return result
}

// FindIqamahConflicts returns the index pairs of rows that share a place,
// prayer, session, validity range and at least one weekday.
func FindIqamahConflicts(rows []IqamahTime) [][2]int {
	type conflictKey struct {
		placeID            string
		prayer             api.Prayer
		sessionIndex       int
		validFrom, validTo Date
	}
	var conflicts [][2]int
	indexesByKey := make(map[conflictKey][]int, len(rows))
	for index, row := range rows {
		key := conflictKey{row.PlaceID, row.Prayer, row.SessionIndex, row.ValidFrom, row.ValidTo}
		for _, earlierIndex := range indexesByKey[key] {
			if slices.ContainsFunc(rows[earlierIndex].Days, func(day int) bool { return slices.Contains(row.Days, day) }) {
				conflicts = append(conflicts, [2]int{earlierIndex, index})
				break
			}
		}
		indexesByKey[key] = append(indexesByKey[key], index)
	}
	return conflicts
}

// GroupIqamahTimes maps each place id to its rows, in their original order.
func GroupIqamahTimes(rows []IqamahTime) map[string][]IqamahTime {
	rowsByPlaceID := map[string][]IqamahTime{}
	for _, row := range rows {
		rowsByPlaceID[row.PlaceID] = append(rowsByPlaceID[row.PlaceID], row)
	}
	return rowsByPlaceID
}
