// Package duplicate finds places that are likely to be the same, by name and
// distance.
package duplicate

import (
	"cmp"
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geo"

	"gabayhalal/server/internal/directory"
)

const (
	// maxNamedMeters applies to places with similar names.
	maxNamedMeters = 150
	// maxUnnamedMeters applies when a name is generic, such as "Mosque".
	maxUnnamedMeters = 30
	// gridCellDegrees exceeds maxNamedMeters at every Philippine latitude.
	gridCellDegrees = 0.002
)

// Candidate holds the fields of a place that are compared.
type Candidate struct {
	ID       string  `json:"id"`
	Name     string  `json:"name"`
	Category string  `json:"category"`
	Lat      float64 `json:"lat"`
	Lng      float64 `json:"lng"`
}

// NewCandidate returns the compared fields of place.
func NewCandidate(place *directory.Place) Candidate {
	return Candidate{ID: place.ID, Name: place.Name, Category: string(place.Category), Lat: place.Lat, Lng: place.Lng}
}

// NewCandidates returns one candidate for each place.
func NewCandidates(places []directory.Place) []Candidate {
	candidates := make([]Candidate, len(places))
	for index := range places {
		candidates[index] = NewCandidate(&places[index])
	}
	return candidates
}

// Pair is two candidates that are likely to be one place.
type Pair struct {
	First          Candidate `json:"first"`
	Second         Candidate `json:"second"`
	DistanceMeters int       `json:"distanceMeters"`
}

// FindMatches returns the likely duplicates of subject, nearest first. Each is
// the Second of its pair.
func FindMatches(subject Candidate, candidates []Candidate) []Pair {
	return sortPairs(appendMatches([]Pair{}, subject, candidates))
}

// FindPairs returns every likely pair among candidates, nearest first.
func FindPairs(candidates []Candidate) []Pair {
	pairs := []Pair{}
	grid := map[[2]int][]Candidate{}
	for _, candidate := range slices.Backward(candidates) {
		row, column := int(candidate.Lat/gridCellDegrees), int(candidate.Lng/gridCellDegrees)
		for rowOffset := -1; rowOffset <= 1; rowOffset++ {
			for columnOffset := -1; columnOffset <= 1; columnOffset++ {
				pairs = appendMatches(pairs, candidate, grid[[2]int{row + rowOffset, column + columnOffset}])
			}
		}
		cell := [2]int{row, column}
		grid[cell] = append(grid[cell], candidate)
	}
	return sortPairs(pairs)
}

func appendMatches(pairs []Pair, subject Candidate, candidates []Candidate) []Pair {
	for _, candidate := range candidates {
		if candidate.ID == subject.ID || candidate.Category != subject.Category {
			continue
		}
		meters := geo.DistanceHaversine(orb.Point{subject.Lng, subject.Lat}, orb.Point{candidate.Lng, candidate.Lat})
		if meters <= maxNamedMeters && isLikelyPair(subject.Name, candidate.Name, meters) {
			pairs = append(pairs, Pair{First: subject, Second: candidate, DistanceMeters: int(math.Round(meters))})
		}
	}
	return pairs
}

func isLikelyPair(firstName, secondName string, meters float64) bool {
	return HaveSimilarNames(firstName, secondName) || meters <= maxUnnamedMeters && (isGenericName(firstName) || isGenericName(secondName))
}

func sortPairs(pairs []Pair) []Pair {
	slices.SortFunc(pairs, func(left, right Pair) int {
		return cmp.Or(
			cmp.Compare(left.DistanceMeters, right.DistanceMeters),
			cmp.Compare(left.First.ID, right.First.ID),
			cmp.Compare(left.Second.ID, right.Second.ID),
		)
	})
	return pairs
}
