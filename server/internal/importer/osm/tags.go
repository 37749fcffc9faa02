package osm

import (
	"cmp"
	"slices"
	"strings"

	"gabayhalal/server/api"
	"gabayhalal/server/internal/directory"
)

const prayerRoom = "prayer_room"

var (
	foodAmenities = []string{"restaurant", "cafe", "fast_food", "food_court", "ice_cream"}
	foodShops     = []string{"bakery", "pastry"}
	stayTourisms  = []string{"hotel", "guest_house", "hostel", "motel", "apartment", "chalet", "resort"}
	// shopSubcategories renames shop values; the others are kept.
	shopSubcategories = map[string]string{"yes": "shop", "general": "grocery", "greengrocer": "grocery"}
)

// classifyTags returns the category and subcategory of an element, or an empty category.
func classifyTags(tags map[string]string) (api.Category, string) {
	amenity, shop := tags["amenity"], tags["shop"]
	isMuslim := tags["religion"] == "muslim"
	switch {
	case isMuslim && (amenity == prayerRoom || amenity == "place_of_worship" && tags["place_of_worship"] == "musalla"):
		return api.CategoryMosque, prayerRoom
	case isMuslim && amenity == "place_of_worship",
		tags["building"] == "mosque" && (isMuslim || tags["religion"] == "") && (amenity == "" || amenity == "place_of_worship") && shop == "":
		return api.CategoryMosque, "mosque"
	case slices.Contains(stayTourisms, tags["tourism"]):
		return api.CategoryStay, tags["tourism"]
	case tags["leisure"] == "resort" || tags["leisure"] == "beach_resort":
		return api.CategoryStay, "resort"
	case slices.Contains(foodAmenities, amenity):
		return api.CategoryFood, amenity
	case slices.Contains(foodShops, shop):
		return api.CategoryFood, "bakery"
	case shop != "":
		firstShop, _, _ := strings.Cut(shop, ";")
		return api.CategoryBusiness, cmp.Or(shopSubcategories[firstShop], directory.NormalizeSubcategory(firstShop))
	case amenity == "marketplace":
		return api.CategoryBusiness, amenity
	case amenity == "bank" || tags["craft"] != "" || tags["office"] != "":
		return api.CategoryBusiness, "service"
	}
	return "", ""
}

// readBadges returns no badge unless diet:halal states a claim.
func readBadges(tags map[string]string) []api.Badge {
	var badges []api.Badge
	switch strings.ToLower(strings.TrimSpace(tags["diet:halal"])) {
	case "only":
		badges = []api.Badge{api.BadgeAllHalal}
	case "yes", "limited":
		badges = []api.Badge{api.BadgeHalalOptions}
	default:
		return nil
	}
	if tags["diet:vegetarian"] == "only" || tags["diet:vegan"] == "only" {
		badges = append(badges, api.BadgeVegetarian)
	}
	return badges
}

func isClosed(tags map[string]string) bool {
	return tags["disused"] == "yes" || tags["abandoned"] == "yes" || tags["opening_hours"] == "closed" ||
		tags["shop"] == "vacant" || strings.HasPrefix(tags["disused:amenity"]+tags["abandoned:amenity"], "place_of_worship") && tags["amenity"] == ""
}

func readName(tags map[string]string) string {
	for _, key := range []string{"name", "name:en", "name:tl", "official_name", "name:ar", "brand"} {
		if name := directory.CleanLine(tags[key]); name != "" {
			return name
		}
	}
	return ""
}

// readAddress leaves out the city and province, which a place shows separately.
func readAddress(tags map[string]string) string {
	parts := []string{
		directory.CleanLine(tags["addr:housename"]),
		directory.CleanLine(tags["addr:housenumber"] + " " + cmp.Or(tags["addr:street"], tags["addr:place"])),
		directory.CleanLine(cmp.Or(tags["addr:barangay"], tags["addr:quarter"], tags["addr:village"], tags["addr:suburb"])),
	}
	address := strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), ", ")
	return cmp.Or(directory.CleanLine(tags["addr:full"]), address)
}

func readCuisines(tags map[string]string) []string {
	return directory.SplitList(strings.ToLower(strings.ReplaceAll(tags["cuisine"], "_", " ")))
}

// readCheckDate prefers the date of a mapper's survey to the date of the extract.
func readCheckDate(tags map[string]string, extractDate directory.Date) directory.Date {
	if date := directory.Date(cmp.Or(tags["check_date:diet:halal"], tags["check_date"])); date.IsValid() && date <= extractDate {
		return date
	}
	return extractDate
}

// readFirstValue returns the first element of the first tag among keys that has one.
func readFirstValue(tags map[string]string, keys ...string) string {
	for _, key := range keys {
		if value, _, _ := strings.Cut(tags[key], ";"); value != "" {
			return value
		}
	}
	return ""
}
