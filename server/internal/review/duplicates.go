package review

import (
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/duplicate"
)

// Duplicate is a working place that resembles the proposed one.
type Duplicate struct {
	ID     string           `json:"id"`
	Name   string           `json:"name"`
	City   string           `json:"city"`
	Status directory.Status `json:"status"`
	// DistanceMeters is nil if the places match by name and province only.
	DistanceMeters *int `json:"distanceMeters,omitempty"`
}

// findDuplicates includes removed places, so that an approval does not bring one
// back unnoticed. A pin placed by hand can be far off, so a similar name in the
// same city also matches, or in the same province if there is no pin.
func (proposal *Proposal) findDuplicates(places []directory.Place) {
	proposed := &proposal.Place
	for index := range places {
		place := &places[index]
		if place.ID == proposed.ID || place.MergedIntoID != "" {
			continue
		}
		match := Duplicate{ID: place.ID, Name: place.Name, City: place.City, Status: place.Status}
		pairs := duplicate.FindMatches(duplicate.NewCandidate(proposed), []duplicate.Candidate{duplicate.NewCandidate(place)})
		isSameArea := place.Province == proposed.Province && (place.City == proposed.City || !hasPin(proposed))
		if len(pairs) > 0 {
			match.DistanceMeters = &pairs[0].DistanceMeters
		} else if !isSameArea || !duplicate.HaveSimilarNames(proposed.Name, place.Name) {
			continue
		}
		proposal.LikelyDuplicates = append(proposal.LikelyDuplicates, match)
	}
}
