package boundary_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"gabayhalal/server/internal/boundary"
)

func TestLocate(t *testing.T) {
	index, err := boundary.Load("testdata")
	require.NoError(t, err)
	sitangkai := boundary.Location{City: "Sitangkai", Province: "Tawi-Tawi"}

	for _, test := range []struct {
		name     string
		lat, lng float64
		expected boundary.Location
	}{
		{"inside a polygon", 14.59, 120.98, boundary.Location{City: "Manila", Province: "Metro Manila"}},
		{"inside a second island", 5.05, 119.35, sitangkai},
		{"5 km offshore", 4.65, 119.255, sitangkai},
		{"nearer to one of two polygons", 14.53, 120.94, boundary.Location{City: "Parañaque", Province: "Metro Manila"}},
		{"27 km offshore", 4.65, 119.055, boundary.Location{}},
	} {
		t.Run(test.name, func(t *testing.T) {
			location, found := index.Locate(test.lat, test.lng)
			assert.Equal(t, test.expected, location)
			assert.Equal(t, test.expected.City != "", found)
		})
	}
}

func TestLoadRefusesADirectoryWithoutPolygons(t *testing.T) {
	_, err := boundary.Load(t.TempDir())
	assert.ErrorContains(t, err, "holds no GeoJSON polygons")
}

func TestLoadRefusesAnUnknownProvinceCode(t *testing.T) {
	directory := t.TempDir()
	content := `{"features": [{"properties": {"adm2_psgc": 42, "adm3_en": "Tubod"}}]}`
	require.NoError(t, os.WriteFile(filepath.Join(directory, "cities.json"), []byte(content), 0o600))

	_, err := boundary.Load(directory)

	assert.ErrorContains(t, err, "adm2_psgc 42")
}

func TestParseProvince(t *testing.T) {
	for input, expected := range map[string]string{
		"NCR":               "Metro Manila",
		"north cotabato":    "Cotabato",
		"Compostela Valley": "Davao de Oro",
		"TAWI TAWI":         "Tawi-Tawi",
		"Quezon Province":   "Quezon",
		"Maguindanao":       "",
	} {
		province, found := boundary.ParseProvince(input)
		assert.Equal(t, expected, province, input)
		assert.Equal(t, expected != "", found, input)
	}
}

func TestNormalizeCity(t *testing.T) {
	for input, expected := range map[string]string{
		"City of Manila":              "Manila",
		"Pasay City":                  "Pasay",
		"City of Cebu":                "Cebu City",
		"City of Davao":               "Davao City",
		"Quezon City":                 "Quezon City",
		"Quezon":                      "Quezon",
		"City of Cagayan De Oro":      "Cagayan de Oro",
		"Island Garden City of Samal": "Samal",
	} {
		assert.Equal(t, expected, boundary.NormalizeCity(input))
	}
}

func TestSameCityIgnoresSpelling(t *testing.T) {
	assert.True(t, boundary.SameCity("paranaque city", "Parañaque"))
	assert.False(t, boundary.SameCity("Pasay", "Pasig"))
}
