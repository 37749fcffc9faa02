package snapshot

import (
	"maps"

	"gabayhalal/server/internal/directory"
)

// Diff is the difference between two contents. It ignores updatedAt.
type Diff struct {
	Added   []*directory.Place
	Changed []PlaceChange
	Removed []*directory.Place
	// Merged holds the places that left the directory and redirect to another.
	Merged             []Merge
	HasRedirectChanges bool
}

// PlaceChange is a place in both contents whose fields or timetable differ.
type PlaceChange struct {
	Place  *directory.Place
	Fields []directory.FieldChange
	Iqamah directory.IqamahDiff
}

// Merge is a place that KeptID replaces.
type Merge struct {
	Place  *directory.Place
	KeptID string
}

// IsEmpty reports whether phones would see no difference.
func (diff *Diff) IsEmpty() bool {
	return len(diff.Added)+len(diff.Changed)+len(diff.Removed)+len(diff.Merged) == 0 && !diff.HasRedirectChanges
}

// DiffContents returns what changes from before to after.
func DiffContents(before, after *Content) *Diff {
	diff := &Diff{HasRedirectChanges: !maps.Equal(before.PlaceRedirects, after.PlaceRedirects)}
	unmatchedPlaces := directory.IndexPlaces(before.Places)
	timesBefore := directory.GroupIqamahTimes(before.IqamahTimes)
	timesAfter := directory.GroupIqamahTimes(after.IqamahTimes)
	for index := range after.Places {
		place := &after.Places[index]
		previous := unmatchedPlaces[place.ID]
		if previous == nil {
			diff.Added = append(diff.Added, place)
			continue
		}
		delete(unmatchedPlaces, place.ID)
		change := PlaceChange{
			Place:  place,
			Fields: directory.DiffPlaces(previous, place),
			Iqamah: directory.DiffIqamahTimes(timesBefore[place.ID], timesAfter[place.ID]),
		}
		if len(change.Fields) > 0 || !change.Iqamah.IsEmpty() {
			diff.Changed = append(diff.Changed, change)
		}
	}
	for index := range before.Places {
		place := unmatchedPlaces[before.Places[index].ID]
		if place == nil {
			continue
		}
		if keptID, isMerged := after.PlaceRedirects[place.ID]; isMerged {
			diff.Merged = append(diff.Merged, Merge{place, keptID})
		} else {
			diff.Removed = append(diff.Removed, place)
		}
	}
	return diff
}
