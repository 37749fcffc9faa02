package timetable

import (
	"fmt"
	"regexp"
	"slices"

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
	"day": "weekday", "weekday": "weekday",
	"hijri": table.Ignored, "hijridate": table.Ignored, "ramadan": table.Ignored, "ramadhan": table.Ignored,
	"sunset": table.Ignored, "imsak": table.Ignored,
}

var (
	// monthHeader matches the key of a date column such as "February 2027" or "Feb/Mar".
	monthHeader   = regexp.MustCompile(`^(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|nov(ember)?|dec(ember)?)+(\d{4})?$`)
	sunriseHeader = regexp.MustCompile(`^(sunrise|sh[uo]r[uo]+[qk]|syuruk)$`)
)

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
	keys := make([]string, len(headers))
	for index, header := range headers {
		keys[index] = fold.Key(header)
	}
	headings := parseHeadings(keys)
	// A published table of prayer times has a sunrise column and marks no other.
	isAdhanTable := slices.ContainsFunc(keys, sunriseHeader.MatchString) &&
		!slices.ContainsFunc(headings, func(parsed heading) bool { return parsed.isIqamah || parsed.isAdhan })

	columns := make([]string, len(headers))
	for index, parsed := range headings {
		// Beside an iqamah column, a prayer's bare name is its adhan.
		hasIqamahColumn := slices.Contains(headings, heading{series: parsed.series, isIqamah: true})
		switch {
		case sunriseHeader.MatchString(keys[index]):
			columns[index] = table.Ignored
		case parsed.prayer == "":
			columns[index] = calendarColumnsByKey[keys[index]]
		case isAdhanTable, parsed.isAdhan, hasIqamahColumn && !parsed.isIqamah:
			columns[index] = table.Ignored
		default:
			columns[index] = parsed.String()
		}
	}
	// Without a date column, the days of the month stand under its name, or else under "Day".
	for _, index := range []int{slices.IndexFunc(keys, monthHeader.MatchString), slices.Index(keys, "day")} {
		if index >= 0 && !slices.Contains(columns, "date") {
			columns[index] = "date"
		}
	}
	// Beside "Weekday", "Day" counts the days of Ramadan.
	if index := slices.Index(keys, "day"); index >= 0 && columns[index] == "weekday" && slices.Contains(keys, "weekday") {
		columns[index] = table.Ignored
	}
	return columns
}

// parseHeadings returns the zero heading for a key that names no prayer. In
// "Fajr, Adhan, Iqamah", a bare marker belongs to the prayer on its left.
func parseHeadings(keys []string) []heading {
	headings := make([]heading, len(keys))
	for index, key := range keys {
		marker := fillerWords.ReplaceAllString(key, "")
		isIqamah, isAdhan := iqamahMarker.FindString(marker) == marker, adhanMarker.FindString(marker) == marker
		if parsed, found := parseHeading(key); found {
			headings[index] = parsed
		} else if marker != "" && index > 0 && (isIqamah || isAdhan) {
			headings[index] = heading{series: headings[index-1].series, isIqamah: isIqamah, isAdhan: isAdhan}
		}
	}
	return headings
}
