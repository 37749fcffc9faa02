// Package osm imports places from OpenStreetMap extracts.
package osm

import (
	"bytes"
	"cmp"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/paulmach/orb"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"gabayhalal/server/internal/directory"
	"gabayhalal/server/internal/importer"
	"gabayhalal/server/internal/importer/input"
)

// Element is a tagged node, way or relation.
type Element struct {
	// PlaceID has the form osm-way-174249107. It is empty for another kind of element.
	PlaceID string
	// Position is nil when the extract has no coordinates for the element.
	Position *orb.Point
	Tags     map[string]string
}

// Extract is the content of one file.
type Extract struct {
	Elements []Element
	// Date is the date of the map data, or empty when the file does not state it.
	Date directory.Date
}

// document has the top-level fields of both formats.
type document struct {
	Elements []overpassElement `json:"elements"`
	Remark   string            `json:"remark"`
	Metadata struct {
		Timestamp string `json:"timestamp_osm_base"`
	} `json:"osm3s"`

	Features  []turboFeature `json:"features"`
	Timestamp string         `json:"timestamp"`
}

// Read parses the Overpass JSON or overpass-turbo GeoJSON file at path.
func Read(path string) (*Extract, error) {
	content, err := input.ReadFile(path)
	if err != nil {
		return nil, err
	}
	return parseExtract(content)
}

func parseExtract(content []byte) (*Extract, error) {
	content, _, err := transform.Bytes(unicode.BOMOverride(transform.Nop), content)
	if err != nil {
		return nil, err
	}
	if bytes.HasPrefix(bytes.TrimSpace(content), []byte("<")) {
		return nil, errors.New("the file is XML or an HTML error page; start the Overpass query with [out:json] and download it again")
	}
	var parsed document
	if err := json.Unmarshal(content, &parsed); err != nil {
		return nil, fmt.Errorf("the file is not complete Overpass JSON or GeoJSON: %w", err)
	}
	switch {
	case strings.Contains(parsed.Remark, "error"):
		return nil, fmt.Errorf("the query did not finish, so the file is incomplete: %s", parsed.Remark)
	case parsed.Elements == nil && parsed.Features == nil:
		return nil, errors.New(`the file has neither "elements" (Overpass JSON) nor "features" (GeoJSON)`)
	case len(parsed.Elements)+len(parsed.Features) > input.MaxRowCount:
		return nil, input.ErrTooManyRows
	}

	extract := &Extract{Elements: append(convertOverpassElements(parsed.Elements), convertTurboFeatures(parsed.Features)...)}
	if timestamp, err := time.Parse(time.RFC3339, cmp.Or(parsed.Metadata.Timestamp, parsed.Timestamp)); err == nil {
		extract.Date = directory.GetManilaDate(timestamp)
	}
	return extract, nil
}

func formatPlaceID(elementType string, id int64) string {
	// Editors number objects that are not uploaded yet from -1, so such an id is not permanent.
	if id <= 0 || (elementType != "node" && elementType != "way" && elementType != "relation") {
		return ""
	}
	return fmt.Sprintf("osm-%s-%d", elementType, id)
}

// getCenter returns the centre of the bounding box, as Overpass's "out center" does.
func getCenter(geometry orb.Geometry) *orb.Point {
	bound := geometry.Bound()
	if bound.IsEmpty() {
		return nil
	}
	center := bound.Center()
	return &orb.Point{importer.RoundCoordinate(center.Lon()), importer.RoundCoordinate(center.Lat())}
}
