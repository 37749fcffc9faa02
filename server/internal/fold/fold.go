// Package fold reduces names to keys that ignore case, accents and punctuation.
package fold

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// Words returns the lowercase words of text without accents. An apostrophe
// does not split a word, so "Jumu'ah" is one word.
func Words(text string) []string {
	return strings.Fields(strings.Map(foldRune, norm.NFD.String(text)))
}

// Key returns the concatenated Words of text.
func Key(text string) string {
	return strings.Join(Words(text), "")
}

func foldRune(character rune) rune {
	switch {
	case character >= 'a' && character <= 'z':
		return character
	case unicode.Is(unicode.Mn, character), strings.ContainsRune("'’‘`´ʼʿ", character):
		return -1
	case unicode.IsLetter(character), unicode.IsDigit(character):
		return unicode.ToLower(character)
	default:
		return ' '
	}
}
