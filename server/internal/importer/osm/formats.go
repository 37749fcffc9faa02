package osm

import (
	"cmp"
	"fmt"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"
)

// overpassElement has a position in a field that depends on the query's "out" statement.
type overpassElement struct {
	Type   string            `json:"type"`
	ID     int64             `json:"id"`
	Tags   map[string]string `json:"tags"`
	Lat    *float64          `json:"lat"`
	Lon    *float64          `json:"lon"`
	Center *struct {
		Lat float64 `json:"lat"`
		Lon float64 `json:"lon"`
	} `json:"center"`
	Bounds *struct {
		MinLat float64 `json:"minlat"`
		MinLon float64 `json:"minlon"`
		MaxLat float64 `json:"maxlat"`
		MaxLon float64 `json:"maxlon"`
	} `json:"bounds"`
	NodeIDs []int64 `json:"nodes"`
}

type turboFeature struct {
	ID         any               `json:"id"`
	Properties map[string]any    `json:"properties"`
	Geometry   *geojson.Geometry `json:"geometry"`
}

// convertOverpassElements drops untagged elements, which only give a way its shape.
func convertOverpassElements(sources []overpassElement) []Element {
	pointsByNodeID := map[int64]orb.Point{}
	for _, source := range sources {
		if source.Type == "node" && source.Lat != nil && source.Lon != nil {
			pointsByNodeID[source.ID] = orb.Point{*source.Lon, *source.Lat}
		}
	}
	var elements []Element
	for _, source := range sources {
		if len(source.Tags) > 0 {
			position := getCenter(source.listPoints(pointsByNodeID))
			elements = append(elements, Element{PlaceID: formatPlaceID(source.Type, source.ID), Position: position, Tags: source.Tags})
		}
	}
	return elements
}

func (source *overpassElement) listPoints(pointsByNodeID map[int64]orb.Point) orb.MultiPoint {
	switch {
	case source.Lat != nil && source.Lon != nil:
		return orb.MultiPoint{{*source.Lon, *source.Lat}}
	case source.Center != nil:
		return orb.MultiPoint{{source.Center.Lon, source.Center.Lat}}
	case source.Bounds != nil:
		return orb.MultiPoint{{source.Bounds.MinLon, source.Bounds.MinLat}, {source.Bounds.MaxLon, source.Bounds.MaxLat}}
	}
	var points orb.MultiPoint
	for _, nodeID := range source.NodeIDs {
		if point, found := pointsByNodeID[nodeID]; found {
			points = append(points, point)
		}
	}
	return points
}

func convertTurboFeatures(features []turboFeature) []Element {
	elements := make([]Element, len(features))
	for index, feature := range features {
		element := &elements[index]
		element.Tags = map[string]string{}
		for key, value := range feature.Properties {
			if text, isText := value.(string); isText {
				element.Tags[key] = text
			}
		}
		// Both fields have the form "way/174249107".
		elementType, idText, _ := strings.Cut(cmp.Or(element.Tags["@id"], fmt.Sprint(feature.ID)), "/")
		if id, err := strconv.ParseInt(idText, 10, 64); err == nil {
			element.PlaceID = formatPlaceID(elementType, id)
		}
		if feature.Geometry != nil && feature.Geometry.Coordinates != nil {
			element.Position = getCenter(feature.Geometry.Coordinates)
		}
	}
	return elements
}
