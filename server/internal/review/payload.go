package review

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/boundary"
	"gabayhalal/server/internal/contact"
	"gabayhalal/server/internal/directory"
)

// applyPayload returns place with the values of payload. An absent field is
// empty, except for subcategory, tags, lat and lng, which keep their values.
func applyPayload(place directory.Place, payload *api.SubmissionPayload) directory.Place {
	place.Category = payload.Category
	place.Subcategory = getValueOr(payload.Subcategory, place.Subcategory)
	place.Name = payload.Name
	place.Address = getValueOr(payload.Address, "")
	place.City = getValueOr(payload.City, "")
	place.Province = payload.Province
	place.Lat = getValueOr(payload.Lat, place.Lat)
	place.Lng = getValueOr(payload.Lng, place.Lng)
	place.Phone = getValueOr(payload.Phone, "")
	place.Website = getValueOr(payload.Website, "")
	place.Facebook = getValueOr(payload.Facebook, "")
	place.Badges = getValueOr(payload.Badges, nil)
	place.HalalStatement = getValueOr(payload.HalalStatement, "")
	place.SourceLabel = getValueOr(payload.SourceLabel, "")
	place.HoursText = getValueOr(payload.HoursText, "")
	place.Tags = getValueOr(payload.Tags, place.Tags)
	return place
}

// normalizePlace gives typed values their published form, and returns a warning
// for each phone number or link that it leaves out.
func normalizePlace(place *directory.Place) []string {
	place.Subcategory = directory.NormalizeSubcategory(place.Subcategory)
	place.Name = normalizeLine(place.Name)
	place.Address = normalizeLine(place.Address)
	place.City = boundary.NormalizeCity(normalizeLine(place.City))
	place.SourceLabel = normalizeLine(place.SourceLabel)
	place.HalalStatement = normalizeText(place.HalalStatement)
	place.HoursText = normalizeText(place.HoursText)
	var tags []string
	for _, tag := range place.Tags {
		if tag = normalizeLine(tag); tag != "" && !slices.Contains(tags, tag) {
			tags = append(tags, tag)
		}
	}
	place.Tags = tags

	var warnings []string
	phone, rejectedNumbers := contact.NormalizePhones(place.Phone)
	for _, number := range rejectedNumbers {
		warnings = append(warnings, fmt.Sprintf("phone %q is not a real Philippine number, and is left out", number))
	}
	links, problems := contact.NormalizeLinks(place.Website, place.Facebook)
	for _, problem := range problems {
		warnings = append(warnings, fmt.Sprintf("%s %q %s, and is left out", problem.Field, problem.Value, problem.Reason))
	}
	place.Phone, place.Website, place.Facebook = phone, links.Website, links.Facebook
	return warnings
}

func normalizeText(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		// A direction override would reorder the text around it on phones.
		if directory.IsForbiddenCharacter(character) || unicode.Is(unicode.Bidi_Control, character) {
			return -1
		}
		return character
	}, text))
}

func normalizeLine(text string) string {
	return directory.CleanLine(normalizeText(text))
}

func getValueOr[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}
