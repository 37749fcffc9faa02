package boundary

import (
	"fmt"
	"os"
	"path/filepath"
	"runtime"
	"slices"

	"github.com/goccy/go-json"
	"github.com/paulmach/orb"
	"golang.org/x/sync/errgroup"
)

type featureCollection struct {
	Features []struct {
		Geometry struct {
			Type        string          `json:"type"`
			Coordinates json.RawMessage `json:"coordinates"`
		} `json:"geometry"`
		Properties struct {
			ProvinceCode int    `json:"adm2_psgc"`
			City         string `json:"adm3_en"`
		} `json:"properties"`
	} `json:"features"`
}

// Load indexes the city and municipality polygons of every .json and .geojson
// file in directory.
func Load(directory string) (*Index, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read boundaries: %w", err)
	}
	areasByFile := make([][]area, len(entries))
	var group errgroup.Group
	group.SetLimit(runtime.GOMAXPROCS(0))
	for index, entry := range entries {
		if extension := filepath.Ext(entry.Name()); extension != ".json" && extension != ".geojson" {
			continue
		}
		group.Go(func() (err error) {
			path := filepath.Join(directory, entry.Name())
			if areasByFile[index], err = readAreas(path); err != nil {
				return fmt.Errorf("read boundaries from %s: %w", path, err)
			}
			return nil
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	areas := slices.Concat(areasByFile...)
	if len(areas) == 0 {
		return nil, fmt.Errorf("read boundaries: %s holds no GeoJSON polygons", directory)
	}
	return newIndex(areas), nil
}

func readAreas(path string) ([]area, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, err
	}
	var collection featureCollection
	if err := json.Unmarshal(content, &collection); err != nil {
		return nil, err
	}
	var areas []area
	for _, feature := range collection.Features {
		properties := feature.Properties
		province, known := provinceByCode[properties.ProvinceCode]
		if !known || properties.City == "" {
			return nil, fmt.Errorf("adm3_en %q with adm2_psgc %d is not a city of a known province", properties.City, properties.ProvinceCode)
		}
		polygons := make(orb.MultiPolygon, 1)
		if feature.Geometry.Type == "Polygon" {
			err = json.Unmarshal(feature.Geometry.Coordinates, &polygons[0])
		} else {
			err = json.Unmarshal(feature.Geometry.Coordinates, &polygons)
		}
		if err != nil {
			return nil, fmt.Errorf("geometry of %q: %w", properties.City, err)
		}
		location := Location{City: NormalizeCity(properties.City), Province: province}
		for _, polygon := range polygons {
			if len(polygon) > 0 && len(polygon[0]) > 0 {
				areas = append(areas, area{location: location, polygon: polygon, bound: polygon.Bound()})
			}
		}
	}
	return areas, nil
}
