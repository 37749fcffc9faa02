package directory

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
	isExcluded := make(map[string]bool, len(excludedRows))
	for _, row := range excludedRows {
		isExcluded[row.String()] = true
	}
	var remainingRows []IqamahTime
	for _, row := range rows {
		if !isExcluded[row.String()] {
			remainingRows = append(remainingRows, row)
		}
	}
	return remainingRows
}
