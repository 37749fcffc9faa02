package boundary

import (
	"maps"
	"regexp"
	"strings"

	"gabayhalal/server/internal/fold"
)

// provinceAliases maps the keys of former and colloquial names to provinces.
var provinceAliases = map[string]string{
	"ncr":                   "Metro Manila",
	"nationalcapitalregion": "Metro Manila",
	"metropolitanmanila":    "Metro Manila",
	"kalakhangmaynila":      "Metro Manila",
	"northcotabato":         "Cotabato",
	"specialgeographicarea": "Cotabato",
	"compostelavalley":      "Davao de Oro",
	"comval":                "Davao de Oro",
	"westernsamar":          "Samar",
	"mtprovince":            "Mountain Province",
	"dinagat":               "Dinagat Islands",
	"dinagatisland":         "Dinagat Islands",
	"mindorooccidental":     "Occidental Mindoro",
	"mindorooriental":       "Oriental Mindoro",
	"saranggani":            "Sarangani",
}

var (
	provinceByKey = indexProvinces()
	cityAffix     = regexp.MustCompile(`(?i)^(?:(?:science|island garden) )?city of | city$`)
	cityParticles = strings.NewReplacer(" De ", " de ", " Del ", " del ")
)

func indexProvinces() map[string]string {
	provinces := maps.Clone(provinceAliases)
	for _, province := range provinceByCode {
		key := fold.Key(province)
		provinces[key] = province
		provinces[key+"province"] = province
		provinces["provinceof"+key] = province
	}
	return provinces
}

// ParseProvince returns the directory's name of the province that text names,
// in any case or by a former name.
func ParseProvince(text string) (string, bool) {
	province, found := provinceByKey[fold.Key(text)]
	return province, found
}

// NormalizeCity drops "City of" and "City" from a name. A city whose name
// starts a province's name ends in "City", as in Davao City.
func NormalizeCity(text string) string {
	name := cityAffix.ReplaceAllString(text, "")
	if name != text && startsProvinceName(name) {
		name += " City"
	}
	return cityParticles.Replace(name)
}

// SameCity reports whether two spellings name one city.
func SameCity(first, second string) bool {
	return first == second ||
		fold.Key(cityAffix.ReplaceAllString(first, "")) == fold.Key(cityAffix.ReplaceAllString(second, ""))
}

func startsProvinceName(name string) bool {
	for _, province := range provinceByCode {
		if len(province) >= len(name) && strings.EqualFold(province[:len(name)], name) &&
			(len(province) == len(name) || province[len(name)] == ' ') {
			return true
		}
	}
	return false
}
