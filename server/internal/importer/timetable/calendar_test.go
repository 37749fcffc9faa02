package timetable

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/directorytest"
	"gabayhalal/server/internal/importer/diagnostic"
	"gabayhalal/server/internal/importer/importertest"
)

func newMosqueWithMonth(t *testing.T, month string) *mosque {
	mosque := newMosque(t)
	mosque.options.Month = month
	return mosque
}

func TestDatesWithoutAYearContinueIntoTheNextMonth(t *testing.T) {
	for _, cells := range [][2]string{{"28", "1"}, {"28-Feb", "1-Mar"}, {"Sun 28", "Mon 1"}, {"February 28th", "1st"}} {
		assert.Equal(t, []string{"isha 19:30 02-28..03-01"},
			newMosqueWithMonth(t, "2027-02").requireImport("Date,Isha", cells[0]+",7:30", cells[1]+",7:30"), cells)
	}
}

func TestDaysOfTheMonthMustAscend(t *testing.T) {
	_, errors := newMosqueWithMonth(t, "2027-02").planImport("Date,Isha", "20,7:30", "3,7:30")
	require.Len(t, errors, 1)
	assert.Contains(t, errors[0], "a date from 2027-02-21 on is expected")
}

func TestAWeekdayColumnRevealsAWrongMonth(t *testing.T) {
	_, errors := newMosqueWithMonth(t, "2027-04").planImport("Date,Day,Isha", "1,Mon,7:30")
	require.Len(t, errors, 1)
	assert.Contains(t, errors[0], "2027-04-01 is a Thursday, not a Monday")
}

func TestRamadanDayNumbersAreNotDates(t *testing.T) {
	assert.Equal(t, []string{"isha 20:00 02-08..02-08"}, newMosqueWithMonth(t, "2027-02").requireImport("Day,Feb/Mar,Isha", "1,8,8:00"))
}

func TestACalendarSkipsHeadingsAndNotes(t *testing.T) {
	assert.Equal(t, []string{"isha 19:30 01-31..02-01"},
		newMosque(t).requireImport("Date,Isha", "2027-01-31,7:30", "February", "2027-02-01,-do-", "Times may change"))
}

func TestACalendarMayGroupPrayersUnderAdhanAndIqamah(t *testing.T) {
	for _, header := range []string{",Adhan,,Iqamah\nDate,Fajr,Isha,Fajr,Isha", "Date,Adhan,,Iqamah\n,Fajr,Isha,Fajr,Isha"} {
		assert.Equal(t, []string{"fajr 05:20 01-11..01-11", "isha 19:30 01-11..01-11"},
			newMosque(t).requireImport(header, "2027-01-11,5:05,7:00,5:20,7:30"), header)
	}
}

func TestATableOfAdhanTimesIsRefused(t *testing.T) {
	_, errors := newMosque(t).planImport("Date,Fajr,Sunrise,Isha", "2027-01-11,5:05,6:20,7:00")
	require.Len(t, errors, 1)
	assert.Contains(t, errors[0], "holds adhan times")
}

func TestACalendarWarnsOfSkippedDates(t *testing.T) {
	var diagnostics diagnostic.List
	sheet, err := Read(importertest.WriteFile(t, "iqamah.csv", "Date,Isha", "2027-01-11,7:30", "2027-01-18,7:45"), "", &diagnostics)
	require.NoError(t, err)

	PlanImport(sheet, []directory.Place{directorytest.NewMosque("noor")}, nil, Options{PlaceID: "noor"}, &diagnostics)

	require.Len(t, diagnostics.Warnings, 1)
	assert.Contains(t, diagnostics.Warnings[0].Message, "first 2027-01-12")
}
