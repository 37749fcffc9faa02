package placesheet

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/fold"
	"gabayhalal/server/internal/importer"
)

var categoriesByKey = map[string]api.Category{
	"food": api.CategoryFood, "restaurant": api.CategoryFood, "restaurants": api.CategoryFood, "cafe": api.CategoryFood,
	"mosque": api.CategoryMosque, "mosques": api.CategoryMosque, "masjid": api.CategoryMosque,
	"stay": api.CategoryStay, "stays": api.CategoryStay, "hotel": api.CategoryStay, "hotels": api.CategoryStay,
	"business": api.CategoryBusiness, "businesses": api.CategoryBusiness, "shop": api.CategoryBusiness,
}

var badgesByKey = map[string]api.Badge{
	"allhalal":     api.BadgeAllHalal,
	"halaloptions": api.BadgeHalalOptions,
	"muslimowned":  api.BadgeMuslimOwned,
	"vegetarian":   api.BadgeVegetarian,
}

var sexagesimalDegrees = regexp.MustCompile(`^(\d+) ?[°º] ?([0-5]?\d) ?['′’] ?([0-5]?\d(?:\.\d+)?) ?["″”] ?[NE]?$`)

// parseCategory returns unknown text as it is, for validation to report.
func parseCategory(cell string) api.Category {
	if category, found := categoriesByKey[fold.Key(cell)]; found {
		return category
	}
	return api.Category(cell)
}

// parseBadges returns unknown text as it is, for validation to report.
func parseBadges(cell string) []api.Badge {
	badges := []api.Badge{}
	for _, text := range directory.SplitList(cell) {
		badge, found := badgesByKey[fold.Key(text)]
		if !found {
			badge = api.Badge(text)
		}
		if !slices.Contains(badges, badge) {
			badges = append(badges, badge)
		}
	}
	return badges
}

// parseCoordinate reads decimal degrees with a point or a comma, or degrees,
// minutes and seconds.
func parseCoordinate(cell string) (float64, error) {
	text := strings.Replace(cell, ",", ".", 1)
	// Trimming N and E also leaves "NaN" unparsable; validation refuses an infinity.
	if degrees, err := strconv.ParseFloat(strings.Trim(text, "NEne°º "), 64); err == nil {
		return degrees, nil
	}
	if match := sexagesimalDegrees.FindStringSubmatch(text); match != nil {
		degrees, _ := strconv.ParseFloat(match[1], 64)
		minutes, _ := strconv.ParseFloat(match[2], 64)
		seconds, _ := strconv.ParseFloat(match[3], 64)
		return importer.RoundCoordinate(degrees + minutes/60 + seconds/3600), nil
	}
	return 0, fmt.Errorf("%q is not a coordinate in decimal degrees, such as 14.5958", cell)
}
