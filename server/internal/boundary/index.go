// Package boundary finds the city and province of a position, and normalises
// their names.
package boundary

import (
	"math"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"
)

const (
	// maxOffshoreDegrees is 10 km of latitude. It admits stilt villages and
	// islets that the polygons omit, and excludes Sabah.
	maxOffshoreDegrees = 0.09
	gridCellDegrees    = 0.25
)

// Location is a city or municipality and its province.
type Location struct {
	City     string
	Province string
}

type area struct {
	location Location
	polygon  orb.Polygon
	bound    orb.Bound
}

type gridCell struct{ column, row int }

// Index finds polygons by position. It is safe for concurrent use.
type Index struct {
	areasByCell map[gridCell][]*area
}

func newIndex(areas []area) *Index {
	index := &Index{areasByCell: map[gridCell][]*area{}}
	for areaIndex := range areas {
		bound := areas[areaIndex].bound.Pad(maxOffshoreDegrees)
		first, last := toGridCell(bound.Min), toGridCell(bound.Max)
		for column := first.column; column <= last.column; column++ {
			for row := first.row; row <= last.row; row++ {
				cell := gridCell{column, row}
				index.areasByCell[cell] = append(index.areasByCell[cell], &areas[areaIndex])
			}
		}
	}
	return index
}

func toGridCell(point orb.Point) gridCell {
	return gridCell{int(math.Floor(point.Lon() / gridCellDegrees)), int(math.Floor(point.Lat() / gridCellDegrees))}
}

// Locate returns the location whose polygon contains the position, or else the
// nearest one within 10 km.
func (index *Index) Locate(lat, lng float64) (Location, bool) {
	point := orb.Point{lng, lat}
	candidates := index.areasByCell[toGridCell(point)]
	for _, candidate := range candidates {
		if candidate.bound.Contains(point) && planar.PolygonContains(candidate.polygon, point) {
			return candidate.location, true
		}
	}

	var nearest Location
	nearestDistance := maxOffshoreDegrees
	for _, candidate := range candidates {
		if !candidate.bound.Pad(nearestDistance).Contains(point) {
			continue
		}
		if distance := planar.DistanceFrom(candidate.polygon, point); distance < nearestDistance {
			nearest, nearestDistance = candidate.location, distance
		}
	}
	return nearest, nearest != Location{}
}
