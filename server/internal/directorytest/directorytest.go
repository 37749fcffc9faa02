// Package directorytest builds valid, fictional values for tests.
package directorytest

import (
	"time"

	"github.com/google/uuid"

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

// NewSubmission returns a new-place submission with a pin in Manila and a random id.
func NewSubmission() api.Submission {
	return api.Submission{
		ID:   uuid.NewString(),
		Kind: api.SubmissionKindNew,
		Payload: api.SubmissionPayload{
			Category: api.CategoryFood,
			Name:     "Pastil sa Kanto",
			Province: api.ProvinceMetroManila,
			Lat:      new(14.5958),
			Lng:      new(120.9853),
		},
		Consent:   true,
		CreatedAt: time.Date(2027, time.January, 15, 3, 0, 0, 0, time.UTC),
	}
}

// NewCorrection returns a correction that is prefilled from place and changes nothing.
func NewCorrection(place directory.Place, directoryVersion int) api.Submission {
	omitEmpty := func(text string) *string {
		if text == "" {
			return nil
		}
		return &text
	}
	correction := NewSubmission()
	correction.Kind = api.SubmissionKindCorrection
	correction.PlaceID, correction.DirectoryVersion = &place.ID, &directoryVersion
	correction.Payload = api.SubmissionPayload{
		Category:       place.Category,
		Name:           place.Name,
		Address:        omitEmpty(place.Address),
		City:           omitEmpty(place.City),
		Province:       place.Province,
		Lat:            &place.Lat,
		Lng:            &place.Lng,
		Phone:          omitEmpty(place.Phone),
		Website:        omitEmpty(place.Website),
		Facebook:       omitEmpty(place.Facebook),
		Badges:         new(append([]api.Badge{}, place.Badges...)),
		HalalStatement: omitEmpty(place.HalalStatement),
		SourceLabel:    omitEmpty(place.SourceLabel),
		HoursText:      omitEmpty(place.HoursText),
	}
	return correction
}
