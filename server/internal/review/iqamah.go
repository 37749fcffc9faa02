package review

import (
	"cmp"
	"context"
	"slices"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/store"
	"gabayhalal/server/internal/submission"
)

const daysPerWeek = 7

func (proposal *Proposal) applyIqamahTimes(ctx context.Context, database *store.Store, record *submission.Record) error {
	entries := getValueOr(record.IqamahTimes, nil)
	if len(entries) == 0 {
		return nil
	}
	if proposal.Place.Category != api.CategoryMosque {
		proposal.addWarning("the iqamah times are left out, because the category is %s", proposal.Place.Category)
		return nil
	}
	currentRows, err := database.ListIqamahTimes(ctx, proposal.Place.ID)
	if err != nil {
		return err
	}
	rows := slices.Clone(currentRows)
	for _, entry := range entries {
		row := directory.IqamahTime{
			PlaceID:       proposal.Place.ID,
			Prayer:        entry.Prayer,
			Time:          getValueOr(entry.Time, ""),
			OffsetMinutes: entry.OffsetMinutes,
			SessionIndex:  getValueOr(entry.SessionIndex, 0),
			Days:          directory.GetDefaultDays(entry.Prayer),
			ValidFrom:     getSentDate(record),
		}
		if fieldErrors := directory.ValidateIqamahTime(&row); len(fieldErrors) > 0 {
			proposal.addWarning("the %s iqamah is left out: %s", row.Prayer, fieldErrors[0])
			continue
		}
		rows = replaceEffectiveRow(rows, row)
	}
	proposal.iqamahTimes = rows
	proposal.IqamahChanges = directory.DiffIqamahTimes(currentRows, rows)
	return nil
}

// replaceEffectiveRow gives submitted's time to the rule that the form showed:
// the first one in effect in the week from submitted.ValidFrom. The rule keeps its
// dates and weekdays, so a Ramadan or weekend time changes no other. Without such
// a rule, submitted is added.
func replaceEffectiveRow(rows []directory.IqamahTime, submitted directory.IqamahTime) []directory.IqamahTime {
	for dayOffset := range daysPerWeek {
		date := submitted.ValidFrom.AddDays(dayOffset)
		var effective *directory.IqamahTime
		for index, row := range rows {
			isSameSeries := row.Prayer == submitted.Prayer && row.SessionIndex == submitted.SessionIndex
			if isSameSeries && row.AppliesOn(date) && (effective == nil || comparePrecedence(row, *effective) < 0) {
				effective = &rows[index]
			}
		}
		if effective != nil {
			effective.Time, effective.OffsetMinutes = submitted.Time, submitted.OffsetMinutes
			return rows
		}
	}
	return append(rows, submitted)
}

// comparePrecedence sorts the shorter validity range first, then the later validFrom.
func comparePrecedence(first, second directory.IqamahTime) int {
	return cmp.Or(cmp.Compare(first.GetDayCount(), second.GetDayCount()), cmp.Compare(second.ValidFrom, first.ValidFrom))
}
