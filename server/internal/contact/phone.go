// Package contact normalises phone numbers and links as people type them.
package contact

import (
	"regexp"
	"slices"
	"strings"

	"github.com/nyaruka/phonenumbers"

	"gabayhalal/server/internal/directory"
)

const phoneRegion = "PH"

var (
	phoneSeparator = regexp.MustCompile(`(?i)[;,/|&\n]|##|\s(?:or|and)\s`)
	phoneExtension = regexp.MustCompile(`(?i)\(?\b(?:local|loc|ext)\b.*$`)
)

// NormalizePhones returns the valid Philippine numbers of a list in E.164,
// separated by ";", and the entries that are not valid.
func NormalizePhones(text string) (phones string, rejected []string) {
	var numbers []string
	for _, entry := range phoneSeparator.Split(text, -1) {
		entry = strings.TrimSpace(entry)
		if entry == "" {
			continue
		}
		number, valid := normalizePhone(entry)
		if !valid {
			rejected = append(rejected, entry)
		} else if !slices.Contains(numbers, number) {
			numbers = append(numbers, number)
		}
	}
	return strings.Join(numbers, ";"), rejected
}

func normalizePhone(entry string) (string, bool) {
	// The library would read a trailing label such as "(Globe)" as keypad letters.
	entry = strings.TrimRightFunc(phoneExtension.ReplaceAllString(entry, ""), func(character rune) bool {
		return character < '0' || character > '9'
	})
	number, err := phonenumbers.Parse(entry, phoneRegion)
	if err != nil || !phonenumbers.IsValidNumberForRegion(number, phoneRegion) {
		return "", false
	}
	formatted := phonenumbers.Format(number, phonenumbers.E164)
	// The library also accepts short and toll-free numbers, which the directory does not.
	return formatted, directory.IsValidPhone(formatted)
}
