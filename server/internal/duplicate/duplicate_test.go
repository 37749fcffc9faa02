package duplicate_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/duplicate"
)

func newCandidate(id, name string, metersNorth float64) duplicate.Candidate {
	return duplicate.Candidate{ID: id, Name: name, Category: "mosque", Lat: 7.0019 + metersNorth/111_320, Lng: 124}
}

func TestFindPairs(t *testing.T) {
	for _, test := range []struct {
		name, firstName, secondName string
		meters                      float64
		expectedCount               int
	}{
		{"another spelling", "Masjid Al-Rahman", "Al Rahmaan Mosque", 100, 1},
		{"a longer name", "Amina's", "Aminas Kitchen Quiapo", 100, 1},
		{"a distant branch", "Amina's Kitchen", "Amina's Kitchen", 200, 0},
		{"adjacent with different names", "Masjid Al-Noor", "Masjid Taqwa", 5, 0},
		{"adjacent and unnamed", "Masjid Al-Noor", "Mosque in Palimbang", 20, 1},
		{"apart and unnamed", "Mosque in Palimbang", "Mosque in Palimbang", 100, 0},
	} {
		t.Run(test.name, func(t *testing.T) {
			pairs := duplicate.FindPairs([]duplicate.Candidate{
				newCandidate("a", test.firstName, 0), newCandidate("b", test.secondName, test.meters),
			})
			assert.Len(t, pairs, test.expectedCount)
		})
	}
}

func TestFindPairsIgnoresOtherCategories(t *testing.T) {
	hotel := newCandidate("b", "Salam Hotel", 0)
	hotel.Category = "stay"
	assert.Empty(t, duplicate.FindPairs([]duplicate.Candidate{newCandidate("a", "Salam Prayer Room", 0), hotel}))
}

func TestFindMatchesListsTheNearestFirst(t *testing.T) {
	pairs := duplicate.FindMatches(newCandidate("new", "Masjid Taqwa", 0), []duplicate.Candidate{
		newCandidate("far", "Taqwa Mosque", 90), newCandidate("near", "Taqwa Mosque", 10),
	})
	require.Len(t, pairs, 2)
	assert.Equal(t, "near", pairs[0].Second.ID)
	assert.Equal(t, 10, pairs[0].DistanceMeters)
}
