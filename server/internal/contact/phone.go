// Package contact normalises phone numbers and links as people type them.
package contact

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
)

const (
	phoneRegion      = "PH"
	phoneCountryCode = 63
)

var (
	phoneSeparators = strings.NewReplacer(",", ";", "/", ";", "|", ";", "&", ";", "\n", ";", "##", ";", " or ", ";", " OR ", ";", " and ", ";")
	phoneExtension  = regexp.MustCompile(`(?i)\b(?:local|loc|ext)\b`)
	// phoneDigits captures the national number after its optional prefixes.
	phoneDigits = regexp.MustCompile(`^(?:(?:\+|00)?63)?0?([1-9][0-9]{8,9})$`)
)

// NormalizePhones returns the valid Philippine numbers of a list in E.164,
// separated by ";", and the entries that are not valid.
func NormalizePhones(text string) (phones string, rejected []string) {
	var numbers []string
	for entry := range strings.SplitSeq(phoneSeparators.Replace(text), ";") {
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

// normalizePhone validates with the library, but does not use its Parse, which
// reads a label such as "Globe" as keypad letters and is the slowest step of an import.
func normalizePhone(entry string) (string, bool) {
	if strings.ContainsFunc(entry, unicode.IsLetter) {
		entry = strings.TrimFunc(phoneExtension.Split(entry, 2)[0], func(character rune) bool {
			return character != '+' && !unicode.IsDigit(character)
		})
	}
	match := phoneDigits.FindStringSubmatch(strings.Map(dropPhonePunctuation, entry))
	if match == nil {
		return "", false
	}
	nationalNumber, err := strconv.ParseUint(match[1], 10, 64)
	number := phonenumbers.PhoneNumber{CountryCode: new(int32(phoneCountryCode)), NationalNumber: &nationalNumber}
	return "+63" + match[1], err == nil && phonenumbers.IsValidNumberForRegion(&number, phoneRegion)
}

func dropPhonePunctuation(character rune) rune {
	if strings.ContainsRune(" ().:'", character) || !unicode.IsDigit(character) && unicode.In(character, unicode.Dash, unicode.White_Space, unicode.Cf) {
		return -1
	}
	return character
}
