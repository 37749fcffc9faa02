package timetable

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer/table"
)

// series identifies the rules that can override each other at one mosque.
type series struct {
	prayer       api.Prayer
	sessionIndex int
}

// String returns the calendar column of the series, such as "isha" or "jumuah 2".
func (series series) String() string {
	if series.sessionIndex == 0 {
		return string(series.prayer)
	}
	return fmt.Sprintf("%s %d", series.prayer, series.sessionIndex+1)
}

// prayerSpellings match folded Arabic, South Asian, Malay and Philippine spellings.
var prayerSpellings = []struct {
	prayer  api.Prayer
	pattern *regexp.Regexp
}{
	{api.PrayerFajr, regexp.MustCompile(`^(faj[aei]?r|s[uo]b[uo]?h|subu)$`)},
	{api.PrayerDhuhr, regexp.MustCompile(`^((dh?|dz|zh?|th|l)[uo]h[auo]?r)$`)},
	{api.PrayerAsr, regexp.MustCompile(`^(as[ae]?r|ashar)$`)},
	{api.PrayerMaghrib, regexp.MustCompile(`^(magh?r(i|ee?)b)$`)},
	{api.PrayerIsha, regexp.MustCompile(`^((a?i|ei?)s[hy]a+h?)$`)},
	{api.PrayerJumuah, regexp.MustCompile(`^(j[uo]m+[uoa]+[ht]?|friday)$`)},
}

var (
	iqamahMarker = regexp.MustCompile(`i[qk]ama+[ht]?|jam+a+[ht]?|congregation`)
	adhanMarker  = regexp.MustCompile(`a(dh|z|th|dz)a+n|beginning|begins?|starts?|entry`)
	fillerWords  = regexp.MustCompile(`times?|prayers?|sala+[ht]|session`)
	// sessionNumber counts from 1, as a notice board does.
	sessionNumber = regexp.MustCompile(`[1-5](st|nd|rd|th)?`)
)

var ruleColumnsByKey = map[string]string{
	"placeid": "placeId", "prayer": "prayer", "time": "time", "iqamah": "time", "iqamahtime": "time",
	"offsetminutes": "offsetMinutes", "offset": "offsetMinutes", "sessionindex": "sessionIndex",
	"days": "days", "day": "days", "validfrom": "validFrom", "from": "validFrom", "validto": "validTo", "to": "validTo",
}

var calendarColumnsByKey = map[string]string{
	"date": "date", "ddate": "date", "gregorian": "date", "gregoriandate": "date", "petsa": "date",
	"day": table.Ignored, "weekday": table.Ignored, "hijri": table.Ignored, "hijridate": table.Ignored,
	"sunrise": table.Ignored, "shuruq": table.Ignored, "sunset": table.Ignored, "imsak": table.Ignored,
}

// heading is a parsed text that names a prayer.
type heading struct {
	series
	isIqamah bool
	isAdhan  bool
}

// parseHeading reads text such as "Esha", "Zohar Jama'at", "fajr_begins" or "2nd Jumu'ah".
func parseHeading(text string) (heading, bool) {
	key := fillerWords.ReplaceAllString(fold.Key(text), "")
	parsed := heading{isIqamah: iqamahMarker.MatchString(key), isAdhan: adhanMarker.MatchString(key)}
	key = adhanMarker.ReplaceAllString(iqamahMarker.ReplaceAllString(key, ""), "")
	if span := sessionNumber.FindStringIndex(key); span != nil {
		parsed.sessionIndex, key = int(key[span[0]]-'1'), key[:span[0]]+key[span[1]:]
	}
	for _, spelling := range prayerSpellings {
		if spelling.pattern.MatchString(key) {
			parsed.prayer = spelling.prayer
			return parsed, parsed.sessionIndex == 0 || parsed.prayer == api.PrayerJumuah
		}
	}
	return heading{}, false
}

// resolveHeaders reads a rule header if it has a prayer column, and else a calendar header.
func resolveHeaders(headers []string) []string {
	columns := make([]string, len(headers))
	for index, header := range headers {
		columns[index] = ruleColumnsByKey[fold.Key(header)]
	}
	if slices.Contains(columns, "prayer") || slices.Contains(columns, "validFrom") {
		return columns
	}
	return resolveCalendarHeaders(headers)
}

func resolveCalendarHeaders(headers []string) []string {
	columns := make([]string, len(headers))
	headings := make([]heading, len(headers))
	for index, header := range headers {
		key := fold.Key(header)
		if parsed, found := parseHeading(header); found {
			headings[index] = parsed
		} else if marker := strings.TrimSuffix(key, "time"); marker != "" && index > 0 && iqamahMarker.FindString(marker) == marker {
			// "Fajr, Iqamah, Dhuhr, Iqamah": the column belongs to the prayer on its left.
			headings[index] = heading{series: headings[index-1].series, isIqamah: true}
		} else {
			columns[index] = calendarColumnsByKey[key]
		}
	}
	for index, parsed := range headings {
		// Beside an iqamah column, a prayer's bare name is its adhan.
		hasIqamahColumn := slices.Contains(headings, heading{series: parsed.series, isIqamah: true})
		switch {
		case parsed.prayer == "":
		case parsed.isAdhan, hasIqamahColumn && !parsed.isIqamah:
			columns[index] = table.Ignored
		default:
			columns[index] = parsed.String()
		}
	}
	if dayIndex := slices.IndexFunc(headers, func(header string) bool { return fold.Key(header) == "day" }); dayIndex >= 0 && !slices.Contains(columns, "date") {
		columns[dayIndex] = "date"
	}
	return columns
}
