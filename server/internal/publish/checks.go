package publish

import (
	"errors"
	"fmt"
	"strings"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/snapshot"
)

const timetableNoticeDays = 30

// validateContent returns one error that lists every reason to refuse content.
func validateContent(content *snapshot.Content) error {
	if len(content.Places) == 0 {
		return errors.New("the directory has no live places; import places or approve drafts first")
	}
	var problems []string
	for index := range content.Places {
		place := &content.Places[index]
		for _, fieldError := range directory.ValidatePlace(place) {
			problems = append(problems, fmt.Sprintf("%s: %s", place.ID, fieldError))
		}
	}
	for _, row := range content.IqamahTimes {
		for _, fieldError := range directory.ValidateIqamahTime(&row) {
			problems = append(problems, fmt.Sprintf("%s: iqamah row %s: %s", row.PlaceID, &row, fieldError))
		}
	}
	for _, pair := range directory.FindIqamahConflicts(content.IqamahTimes) {
		first, second := &content.IqamahTimes[pair[0]], &content.IqamahTimes[pair[1]]
		problems = append(problems, fmt.Sprintf("%s: iqamah row %s conflicts with %s", first.PlaceID, first, second))
	}
	if len(problems) > 0 {
		return fmt.Errorf("nothing was published; correct these first:\n  %s", strings.Join(problems, "\n  "))
	}
	return nil
}

// listWarnings describes what an editor should check again. iqamahTimes holds
// every working row, including those that content leaves out.
func listWarnings(content *snapshot.Content, iqamahTimes []directory.IqamahTime, today directory.Date) []string {
	oneYearAgo := directory.NewDate(today.Time().AddDate(-1, 0, 0))
	noticeDate := today.AddDays(timetableNoticeDays)
	timetables := directory.GroupIqamahTimes(iqamahTimes)
	var warnings []string
	for index := range content.Places {
		place := &content.Places[index]
		addWarning := func(format string, arguments ...any) {
			warnings = append(warnings, fmt.Sprintf("%s (%s): %s", place.ID, place.Name, fmt.Sprintf(format, arguments...)))
		}
		if place.HasClaim() && place.SourceCheckedAt < oneYearAgo {
			addWarning("the claim was last checked on %s, over a year ago", place.SourceCheckedAt)
		}
		timetable := timetables[place.ID]
		if len(timetable) == 0 {
			continue
		}
		if place.Category != api.CategoryMosque {
			addWarning("its iqamah times are left out, because its category is %s", place.Category)
		} else if endDate := getTimetableEnd(timetable); endDate < today {
			addWarning("the timetable ended on %s", endDate)
		} else if endDate <= noticeDate {
			addWarning("the timetable ends on %s", endDate)
		}
	}
	return warnings
}

// getTimetableEnd returns the last date on which every prayer of timetable has a row.
func getTimetableEnd(timetable []directory.IqamahTime) directory.Date {
	endDates := map[api.Prayer]directory.Date{}
	for _, row := range timetable {
		endDates[row.Prayer] = max(endDates[row.Prayer], row.GetLastDate())
	}
	earliestEndDate := directory.MaxDate
	for _, endDate := range endDates {
		earliestEndDate = min(earliestEndDate, endDate)
	}
	return earliestEndDate
}
