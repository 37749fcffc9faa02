// Package directorytest builds valid, fictional values for tests.
package directorytest

import (
	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

// NewPlace returns a live restaurant in Manila, after applying each of edits.
func NewPlace(id string, edits ...func(place *directory.Place)) directory.Place {
	place := directory.Place{
		ID:              id,
		Category:        api.CategoryFood,
		Subcategory:     "restaurant",
		Name:            "Kitchen " + id,
		Address:         "12 Sample Street",
		City:            "Manila",
		Province:        api.ProvinceMetroManila,
		Lat:             14.5958,
		Lng:             120.9853,
		Badges:          []api.Badge{},
		SourceLabel:     "Site visit",
		SourceCheckedAt: "2027-01-04",
		Tags:            []string{},
		Status:          directory.StatusLive,
	}
	for _, edit := range edits {
		edit(&place)
	}
	return place
}

// NewMosque returns a live mosque in Manila.
func NewMosque(id string) directory.Place {
	return NewPlace(id, func(place *directory.Place) {
		place.Category, place.Subcategory, place.Name = api.CategoryMosque, "mosque", "Masjid "+id
	})
}

// NewIqamahTime returns an open-ended rule from 2027-01-01 on the prayer's default days.
func NewIqamahTime(placeID string, prayer api.Prayer, clockTime string) directory.IqamahTime {
	return directory.IqamahTime{
		PlaceID:   placeID,
		Prayer:    prayer,
		Time:      clockTime,
		Days:      directory.GetDefaultDays(prayer),
		ValidFrom: "2027-01-01",
	}
}
