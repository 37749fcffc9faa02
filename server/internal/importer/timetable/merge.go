package timetable

import (
	"slices"

	"gabayhalal/server/internal/directory"
)

func isSameSeries(first, second directory.IqamahTime) bool {
	return first.Prayer == second.Prayer && first.SessionIndex == second.SessionIndex
}

// mergeRules adds imported to the stored rules of one place. A stored rule with
// the same series and validity range loses the days that an imported rule covers.
func mergeRules(stored, imported []directory.IqamahTime) []directory.IqamahTime {
	merged := slices.Clone(imported)
	for _, rule := range stored {
		rule.Days = slices.DeleteFunc(slices.Clone(rule.Days), func(day int) bool {
			return slices.ContainsFunc(imported, func(other directory.IqamahTime) bool {
				return isSameSeries(rule, other) && rule.ValidFrom == other.ValidFrom && rule.ValidTo == other.ValidTo && slices.Contains(other.Days, day)
			})
		})
		if len(rule.Days) > 0 {
			merged = append(merged, rule)
		}
	}
	return merged
}

// mergeCalendar adds runs, which are in date order within a series, to the stored
// rules of one place, so that the calendar decides each of its dates.
func mergeCalendar(stored, runs []directory.IqamahTime) []directory.IqamahTime {
	merged := slices.Clone(runs)
	for _, rule := range stored {
		merged = append(merged, trimRule(rule, runs)...)
	}
	return merged
}

// trimRule returns rule without the dates of runs. A rule that is longer than
// every run it overlaps already loses to them, and stays whole unless they cover it.
func trimRule(rule directory.IqamahTime, runs []directory.IqamahTime) []directory.IqamahTime {
	if rule.ValidTo == "" {
		return []directory.IqamahTime{rule}
	}
	var remainders []directory.IqamahTime
	keep := func(from, to directory.Date) {
		remainder := rule
		remainder.ValidFrom, remainder.ValidTo = from, to
		if appliesOnSomeDate(remainder) {
			remainders = append(remainders, remainder)
		}
	}
	overridesRun := false
	nextDate := rule.ValidFrom
	for _, run := range runs {
		if isSameSeries(rule, run) && run.ValidFrom <= rule.ValidTo && run.ValidTo >= rule.ValidFrom {
			overridesRun = overridesRun || rule.GetDayCount() <= run.GetDayCount()
			keep(nextDate, run.ValidFrom.AddDays(-1))
			nextDate = run.ValidTo.AddDays(1)
		}
	}
	keep(nextDate, rule.ValidTo)
	if isUntouched := nextDate == rule.ValidFrom; isUntouched || !overridesRun && len(remainders) > 0 {
		return []directory.IqamahTime{rule}
	}
	return remainders
}

func appliesOnSomeDate(rule directory.IqamahTime) bool {
	for date := rule.ValidFrom; date <= rule.ValidTo; date = date.AddDays(1) {
		if rule.AppliesOn(date) {
			return true
		}
	}
	return false
}
