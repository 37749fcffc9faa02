package importer

import "math"

// RoundCoordinate rounds computed degrees to 7 decimals, about 1 cm.
func RoundCoordinate(degrees float64) float64 {
	return math.Round(degrees*1e7) / 1e7
}
