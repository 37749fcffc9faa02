package directory

import "gabayhalal/server/api"

// IqamahDiff is the difference between two timetables of one place.
type IqamahDiff struct {
	Removed []IqamahTime `json:"removed,omitempty"`
	Added   []IqamahTime `json:"added,omitempty"`
}

// IsEmpty reports whether the timetables have the same rows.
func (diff IqamahDiff) IsEmpty() bool {
	return len(diff.Removed)+len(diff.Added) == 0
}

// DiffIqamahTimes returns the rows that only one of before and after has.
func DiffIqamahTimes(before, after []IqamahTime) IqamahDiff {
	return IqamahDiff{Removed: subtractIqamahTimes(before, after), Added: subtractIqamahTimes(after, before)}
}

func subtractIqamahTimes(rows, excludedRows []IqamahTime) []IqamahTime {
	isExcluded := make(map[iqamahKey]bool, len(excludedRows))
	for _, row := range excludedRows {
		isExcluded[row.getKey()] = true
	}
	var remainingRows []IqamahTime
	for _, row := range rows {
		if !isExcluded[row.getKey()] {
			remainingRows = append(remainingRows, row)
		}
	}
	return remainingRows
}

// iqamahKey is a comparable form of an IqamahTime without its place.
type iqamahKey struct {
	prayer             api.Prayer
	time               string
	sessionIndex       int
	dayMask            uint
	validFrom, validTo Date
}

func (row *IqamahTime) getKey() iqamahKey {
	key := iqamahKey{row.Prayer, row.FormatTime(), row.SessionIndex, 0, row.ValidFrom, row.ValidTo}
	for _, day := range row.Days {
		key.dayMask |= 1 << uint(day)
	}
	return key
}
