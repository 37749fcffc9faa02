package duplicate

import (
	"slices"
	"strings"

	"gabayhalal/server/internal/fold"
)

const (
	minDiceCoefficient = 0.6
	minContainedLength = 4
)

// genericWords describe the kind of a place and do not identify it.
var genericWords = []string{
	"mosque", "masjid", "masjed", "masgid", "musalla", "prayer", "room", "islamic", "center", "centre",
	"restaurant", "eatery", "cafe", "hotel", "inn", "store", "shop", "halal", "the", "and", "al",
}

// toDistinctiveKey returns the folded name without generic words. It is empty
// for a generated name such as "Mosque in Palimbang".
func toDistinctiveKey(name string) string {
	var key strings.Builder
	for _, word := range fold.Words(name) {
		if word == "in" && key.Len() == 0 {
			return ""
		}
		if !slices.Contains(genericWords, word) {
			key.WriteString(word)
		}
	}
	return key.String()
}

func isGenericName(name string) bool {
	return toDistinctiveKey(name) == ""
}

// HaveSimilarNames reports whether two names are likely to name one place. It
// is false when either is generic, such as "Mosque".
func HaveSimilarNames(firstName, secondName string) bool {
	first, second := toDistinctiveKey(firstName), toDistinctiveKey(secondName)
	if first == "" || second == "" {
		return false
	}
	if len(first) > len(second) {
		first, second = second, first
	}
	if first == second || len(first) >= minContainedLength && strings.Contains(second, first) {
		return true
	}
	return computeDiceCoefficient([]rune(first), []rune(second)) >= minDiceCoefficient
}

// computeDiceCoefficient returns the share of character bigrams that two keys
// have in common, from 0 to 1.
func computeDiceCoefficient(first, second []rune) float64 {
	bigramCounts := map[[2]rune]int{}
	for index := 1; index < len(first); index++ {
		bigramCounts[[2]rune{first[index-1], first[index]}]++
	}
	sharedCount := 0
	for index := 1; index < len(second); index++ {
		if bigram := [2]rune{second[index-1], second[index]}; bigramCounts[bigram] > 0 {
			bigramCounts[bigram]--
			sharedCount++
		}
	}
	return float64(2*sharedCount) / float64(max(1, len(first)+len(second)-2))
}
