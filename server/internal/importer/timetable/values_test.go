package timetable

import (
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
)

func TestParseIqamahValueReadsEverySpelling(t *testing.T) {
	for _, test := range []struct {
		prayer   api.Prayer
		cells    []string
		expected iqamahValue
	}{
		{api.PrayerFajr, []string{"5:20", "5.20", "5.2", "5,2", "0520", "5:20:00 AM", "5:20 a.m.", "0.22222222222222221"}, iqamahValue{clockTime: "05:20"}},
		{api.PrayerIsha, []string{"7:30", "7:30 PM", "7:30\u202fpm", "19:30", "0.3125", "0.8125", "46424.8125"}, iqamahValue{clockTime: "19:30"}},
		{api.PrayerDhuhr, []string{"12:00", "12 NN", "12pm"}, iqamahValue{clockTime: "12:00"}},
		{api.PrayerDhuhr, []string{"1:05", "1.05"}, iqamahValue{clockTime: "13:05"}},
		{api.PrayerMaghrib, []string{"+5", "+ 5 mins", "5 min", "5 minutes after adhan", "Sunset + 5"}, iqamahValue{offsetMinutes: 5}},
		{api.PrayerMaghrib, []string{"+0", "Sunset", "At adhan"}, iqamahValue{}},
	} {
		for _, cell := range test.cells {
			value, err := parseIqamahValue(cell, test.prayer)
			require.NoError(t, err, cell)
			assert.Equal(t, test.expected, value, cell)
		}
	}
}

func TestParseIqamahValueNamesTheCauseOfAnError(t *testing.T) {
	for cell, expected := range map[string]string{
		"12:33 AM":            "outside the range 11:00 to 15:30",
		"0.0229":              "outside the range 11:00 to 15:30",
		"+121":                "outside the range +0 to +120",
		"12":                  "may be a time or an offset",
		"12:60":               "is not a time",
		"90 min after sunset": "is not a time",
		"10 min before asr":   "is not a time",
		"noonish":             "is not a time",
	} {
		_, err := parseIqamahValue(cell, api.PrayerDhuhr)
		assert.ErrorContains(t, err, expected, cell)
	}
}

func TestParseDays(t *testing.T) {
	for cell, expected := range map[string][]int{
		"6,0":            {0, 6},
		"Sat and Sunday": {0, 6},
		"weekends":       {0, 6},
		"Mon - Wed; Fr":  {1, 2, 3, 5},
		"Sat to Mon":     {0, 1, 6},
		"Daily":          {0, 1, 2, 3, 4, 5, 6},
		"7":              nil,
		"T":              nil,
	} {
		days, err := parseDays(cell)
		assert.Equal(t, expected, days, cell)
		assert.Equal(t, expected == nil, err != nil, cell)
	}
}

func TestResolveHeadersReadsIqamahColumnsAndIgnoresAdhanColumns(t *testing.T) {
	for headers, expected := range map[string]string{
		"Date,Fajr Adhan,Fajr Iqamah,Zohar Jama'at,Esha,Jumma": "date,-,fajr,dhuhr,isha,jumuah",
		"d_date,fajr_begins,fajr_jamah,sunrise,asr_jamah":      "date,-,fajr,-,asr",
		"Date,Day,Fajr,Fajr Iqamah,Maghrib":                    "date,weekday,-,fajr,maghrib",
		"Date,Isha Adhan,Isha Jamaat Time,Jumma Time":          "date,-,isha,jumuah",
		"Date,Fajr,Adhan,Iqamah":                               "date,-,-,fajr",
		"Ramadan,Day,Feb/Mar 2027,Isha":                        "-,weekday,date,isha",
		"Day,Weekday,Date,Isha":                                "-,weekday,date,isha",
		"Day,Subuh,Iqamah,Luhur,Iqamah":                        "date,-,fajr,-,dhuhr",
		"Date,Jumu'ah 1,2nd Jumu'ah,Jumu'ah Khutbah,Asr Mithl": "date,jumuah,jumuah 2,,",
	} {
		assert.Equal(t, expected, strings.Join(resolveHeaders(strings.Split(headers, ",")), ","))
	}
}

func FuzzParseIqamahValue(f *testing.F) {
	f.Add("7:30:00 p.m.")
	f.Add("+5 min")
	f.Fuzz(func(t *testing.T, cell string) {
		if value, err := parseIqamahValue(cell, api.PrayerIsha); err == nil {
			rule := directorytest.NewIqamahTime("noor", api.PrayerIsha, "")
			value.assignTo(&rule)
			assert.Empty(t, directory.ValidateIqamahTime(&rule))
		}
	})
}

func FuzzParseDays(f *testing.F) {
	f.Add("Sat to Mon, 3")
	f.Fuzz(func(t *testing.T, cell string) {
		if days, err := parseDays(cell); err == nil {
			repeated, err := parseDays(formatDays(days))
			require.NoError(t, err)
			assert.True(t, slices.Equal(days, repeated))
		}
	})
}

func FuzzResolveHeaders(f *testing.F) {
	f.Add("Date,Fajr,Iqamah,2nd Jumu'ah")
	f.Fuzz(func(t *testing.T, line string) {
		headers := strings.Split(line, ",")
		assert.Len(t, resolveHeaders(headers), len(headers))
	})
}
