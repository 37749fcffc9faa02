package directory

import (
	"slices"
	"strings"

	"golang.org/x/text/unicode/norm"
)

// CleanLine composes accents and reduces each run of white space to one space.
func CleanLine(text string) string {
	return strings.Join(strings.Fields(norm.NFC.String(text)), " ")
}

// CleanLines is CleanLine for text whose line breaks are significant.
func CleanLines(text string) string {
	var lines []string
	for line := range strings.Lines(text) {
		if line = CleanLine(line); line != "" {
			lines = append(lines, line)
		}
	}
	return strings.Join(lines, "\n")
}

// SplitList returns the distinct elements of a list separated by ";", ",", "|"
// or line breaks.
func SplitList(text string) []string {
	elements := []string{}
	for element := range strings.FieldsFuncSeq(text, func(character rune) bool { return strings.ContainsRune(";,|\n", character) }) {
		if element = CleanLine(element); element != "" && !slices.Contains(elements, element) {
			elements = append(elements, element)
		}
	}
	return elements
}
