package timetable

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/importertest"
)

const ruleHeader = "placeId,prayer,time,days,validFrom,validTo"

// mosque holds the stored rules of the place "noor" across imports.
type mosque struct {
	t       *testing.T
	options Options
	rules   []directory.IqamahTime
}

func newMosque(t *testing.T) *mosque {
	return &mosque{t: t, options: Options{PlaceID: "noor"}}
}

func (mosque *mosque) planImport(lines ...string) (changes []Change, errors []string) {
	mosque.t.Helper()
	var diagnostics diagnostic.List
	sheet, err := Read(importertest.WriteFile(mosque.t, "iqamah.csv", lines...), "", &diagnostics)
	require.NoError(mosque.t, err)
	places := []directory.Place{directorytest.NewMosque("noor"), directorytest.NewPlace("amina")}
	changes = PlanImport(sheet, places, mosque.rules, mosque.options, &diagnostics)
	return changes, importertest.FormatEntries(diagnostics.Errors)
}

// requireImport returns the whole timetable afterwards, in a short form.
func (mosque *mosque) requireImport(lines ...string) []string {
	mosque.t.Helper()
	changes, errors := mosque.planImport(lines...)
	require.Empty(mosque.t, errors)
	for _, change := range changes {
		mosque.rules = change.Rules
	}
	var descriptions []string
	for _, rule := range mosque.rules {
		text := fmt.Sprintf("%s %s %s..%s", series{rule.Prayer, rule.SessionIndex}, rule.FormatTime(), rule.ValidFrom, rule.ValidTo)
		if len(rule.Days) < daysPerWeek {
			text += " " + formatDays(rule.Days)
		}
		descriptions = append(descriptions, strings.ReplaceAll(text, "2027-", ""))
	}
	return descriptions
}

func TestRuleRowsTakeDefaultDays(t *testing.T) {
	assert.Equal(t, []string{"maghrib +5 01-01..", "jumuah 2 13:15 01-01.. Fri", "dhuhr 13:00 01-15..03-09 Sun Sat"},
		newMosque(t).requireImport(ruleHeader,
			"noor,Maghrib,+5,,2027-01-01,", "noor,Jumu'ah 2,1:15,,2027-01-01,", "noor,dhuhr,1:00,Sat Sun,15 Jan 2027,2027-03-09"))
}

func TestARuleWithAnotherRangeIsAdded(t *testing.T) {
	mosque := newMosque(t)
	mosque.requireImport(ruleHeader, "noor,isha,19:30,,2027-01-01,")
	assert.ElementsMatch(t, []string{"isha 19:30 01-01..", "isha 20:00 02-08..03-09"},
		mosque.requireImport(ruleHeader, "noor,isha,20:00,,2027-02-08,2027-03-09"))
}

func TestARuleWithTheSameRangeReplacesItsDays(t *testing.T) {
	mosque := newMosque(t)
	mosque.requireImport(ruleHeader, "noor,isha,19:30,,2027-01-01,")
	assert.ElementsMatch(t, []string{"isha 19:30 01-01.. Mon Tue Wed Thu Fri", "isha 20:00 01-01.. Sun Sat"},
		mosque.requireImport(ruleHeader, "noor,isha,20:00,weekends,2027-01-01,"))
}

func TestReplaceDeletesTheOtherRules(t *testing.T) {
	mosque := newMosque(t)
	mosque.requireImport(ruleHeader, "noor,isha,19:30,,2027-01-01,", "noor,fajr,5:20,,2027-01-01,")
	mosque.options.Replace = true
	assert.Equal(t, []string{"isha 19:30 01-01.."}, mosque.requireImport(ruleHeader, "noor,isha,19:30,,2027-01-01,"))
}

func TestReplaceWithoutRowsClearsTheNamedMosque(t *testing.T) {
	mosque := newMosque(t)
	mosque.requireImport(ruleHeader, "noor,isha,19:30,,2027-01-01,")
	mosque.options.Replace = true
	assert.Empty(t, mosque.requireImport(ruleHeader))
}

func TestEveryRuleErrorIsListedByRowAndColumn(t *testing.T) {
	_, errors := (&mosque{t: t}).planImport(ruleHeader,
		"noor,dhuhr,12:33 AM,,2027-01-01,", "amina,eid,7:00,,2027-01-01,", "unknown,jumuah,12:15,Mon,2027-02-01,2027-01-01",
		"noor,isha,19:30,,2027-01-01,", "noor,isha,19:45,Fri,2027-01-01,")
	assert.Equal(t, []string{
		`row 2, column time: "12:33 AM" is outside the range 11:00 to 15:30 for dhuhr`,
		`row 3, column placeId: "amina" is in the category food; only a mosque has iqamah times`,
		`row 3, column prayer: "eid" is not fajr, dhuhr, asr, maghrib, isha or jumuah`,
		"row 4, column placeId: no place has the id \"unknown\"; see `gabay places list`",
		"row 4, column days: [1] must be a non-empty subset of [5] for jumuah",
		"row 4, column validTo: 2027-01-01 is before validFrom 2027-02-01",
		"row 6, column prayer: conflicts with row 5: same place, prayer, sessionIndex, validity range and day",
	}, errors)
}

func TestACalendarCollapsesRunsOfEqualTimes(t *testing.T) {
	assert.Equal(t, []string{"fajr 05:20 01-11..01-12", "fajr 05:25 01-13..01-13", "maghrib +5 01-11..01-13"},
		newMosque(t).requireImport("Date,Fajr Adhan,Fajr Iqamah,Maghrib",
			"2027-01-11,5:05,5:20,+5", "2027-01-12,5:06,5:20,+5", `2027-01-13,5:07,5:25,""""`))
}

func TestACalendarMayHaveATwoRowHeader(t *testing.T) {
	assert.Equal(t, []string{"fajr 05:20 01-11..01-11", "isha 19:30 01-11..01-11"},
		newMosque(t).requireImport("Date,Fajr,,Sunrise,Isha,", ",Begins,Iqamah,,Adhan,Iqamah", "2027-01-11,5:05,5:20,6:20,7:00,7:30"))
}

func TestARunEndsAtAMissingDate(t *testing.T) {
	assert.Equal(t, []string{"isha 19:30 01-11..01-11", "isha 19:30 01-13..01-13"},
		newMosque(t).requireImport("Date,Isha", "2027-01-13,7:30", "2027-01-11,7:30"))
}

func TestAJumuahRunJoinsConsecutiveFridays(t *testing.T) {
	assert.Equal(t, []string{"jumuah 12:15 01-15..01-22 Fri"},
		newMosque(t).requireImport("Date,Jumma", "2027-01-15,12:15", "2027-01-16,12:15", "2027-01-22,12:15"))
}

func TestACorrectedCalendarOverridesShorterStoredRuns(t *testing.T) {
	mosque := newMosque(t)
	mosque.requireImport(ruleHeader, "noor,isha,19:00,,2027-01-01,", "noor,isha,19:15,,2027-01-10,2027-01-11", "noor,isha,19:45,,2027-01-12,2027-01-12")
	assert.ElementsMatch(t, []string{"isha 19:00 01-01..", "isha 19:15 01-10..01-10", "isha 19:30 01-11..01-13"},
		mosque.requireImport("Date,Isha", "2027-01-11,7:30", "2027-01-12,7:30", "2027-01-13,7:30"))
}

func TestACalendarChangesNothingTheSecondTime(t *testing.T) {
	mosque := newMosque(t)
	lines := []string{"Date,Isha,Jumma", "2027-01-14,7:30,", "2027-01-15,7:30,12:15", "2027-01-16,7:45,"}
	mosque.requireImport(ruleHeader, "noor,isha,19:00,,2027-01-01,2027-12-31")
	mosque.requireImport(lines...)
	changes, _ := mosque.planImport(lines...)
	assert.Empty(t, changes)
}

func TestDaysOfTheMonthNeedAMonth(t *testing.T) {
	mosque := newMosque(t)
	_, errors := mosque.planImport("Day,Isha", "1,7:30")
	assert.Contains(t, errors[0], "--month")

	mosque.options.Month = "2027-02"
	assert.Equal(t, []string{"isha 19:30 02-01..02-01"}, mosque.requireImport("Day,Isha", "1,7:30"))
}

func TestACalendarNeedsAPlace(t *testing.T) {
	_, errors := (&mosque{t: t}).planImport("Date,Isha", "2027-01-11,7:30")
	assert.Equal(t, []string{"the file is a calendar; name its mosque with --place ID"}, errors)
}

func TestACalendarNeedsAnIqamahColumn(t *testing.T) {
	_, errors := newMosque(t).planImport("Date,Isha Adhan", "2027-01-11,7:00")
	assert.Contains(t, errors[0], "no iqamah column")
}

func TestACalendarRefusesARepeatedDate(t *testing.T) {
	_, errors := newMosque(t).planImport("Date,Isha", "2027-01-11,7:30", "11 Jan 2027,7:45")
	assert.Equal(t, []string{"row 3, column date: 2027-01-11 is also in row 2"}, errors)
}
