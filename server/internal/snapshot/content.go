// Package snapshot builds, encodes and compares published directories.
package snapshot

import (
	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

// Content is a published directory without its version.
type Content struct {
	Places         []directory.Place      `json:"places"`
	IqamahTimes    []directory.IqamahTime `json:"iqamahTimes"`
	PlaceRedirects map[string]string      `json:"placeRedirects"`
}

// BuildContent selects what phones see of the working tables: the live places,
// the iqamah times of live mosques, and the redirects that end at a live place.
func BuildContent(places []directory.Place, iqamahTimes []directory.IqamahTime) *Content {
	content := &Content{
		Places:         make([]directory.Place, 0, len(places)),
		IqamahTimes:    make([]directory.IqamahTime, 0, len(iqamahTimes)),
		PlaceRedirects: map[string]string{},
	}
	placesByID := directory.IndexPlaces(places)
	for _, place := range places {
		if place.Status == directory.StatusLive {
			place.Status = "" // The status is not part of the API.
			content.Places = append(content.Places, place)
		} else if kept := directory.ResolveMerges(placesByID, place.ID); kept != nil && kept.Status == directory.StatusLive {
			content.PlaceRedirects[place.ID] = kept.ID
		}
	}
	for _, row := range iqamahTimes {
		if place := placesByID[row.PlaceID]; place.Status == directory.StatusLive && place.Category == api.CategoryMosque {
			content.IqamahTimes = append(content.IqamahTimes, row)
		}
	}
	return content
}
