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
		rows = replaceEffectiveRows(rows, row)
	}
	proposal.iqamahTimes = rows
	proposal.IqamahChanges = directory.DiffIqamahTimes(currentRows, rows)
	return nil
}

// replaceEffectiveRows puts submitted in place of the rule that was in effect on
// submitted.ValidFrom, and gives it that rule's validity range. So a correction
// to a Ramadan time leaves the rest of the year alone, and the reverse.
func replaceEffectiveRows(rows []directory.IqamahTime, submitted directory.IqamahTime) []directory.IqamahTime {
	isCandidate := func(row directory.IqamahTime) bool {
		return row.Prayer == submitted.Prayer && row.SessionIndex == submitted.SessionIndex &&
			row.ValidFrom <= submitted.ValidFrom && submitted.ValidFrom <= row.GetLastDate()
	}
	candidates := slices.DeleteFunc(slices.Clone(rows), func(row directory.IqamahTime) bool { return !isCandidate(row) })
	if len(candidates) > 0 {
		effective := slices.MinFunc(candidates, comparePrecedence)
		rows = slices.DeleteFunc(rows, func(row directory.IqamahTime) bool {
			return isCandidate(row) && row.ValidFrom == effective.ValidFrom && row.ValidTo == effective.ValidTo
		})
		submitted.ValidFrom, submitted.ValidTo = effective.ValidFrom, effective.ValidTo
	}
	return append(rows, submitted)
}

// comparePrecedence sorts the shorter validity range first, then the later validFrom.
func comparePrecedence(first, second directory.IqamahTime) int {
	getLength := func(row directory.IqamahTime) int64 {
		return row.GetLastDate().Time().Unix() - row.ValidFrom.Time().Unix()
	}
	return cmp.Or(cmp.Compare(getLength(first), getLength(second)), cmp.Compare(second.ValidFrom, first.ValidFrom))
}
