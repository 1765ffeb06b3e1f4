package ical

import (
	"cmp"
	"math"
	"strconv"
	"strings"
)

// Coordinates is a position in decimal degrees.
type Coordinates struct {
	Latitude, Longitude float64
}

// readCoordinates reads GEO, or the "geo:" URI that iCloud writes instead. It
// returns nil for an invalid position and for 0;0, which stands for unknown.
func readCoordinates(source *component) *Coordinates {
	_, appleValue, _ := strings.Cut(source.getValue("X-APPLE-STRUCTURED-LOCATION"), "geo:")
	fields := splitList(cmp.Or(source.getValue("GEO"), appleValue))
	if len(fields) != 2 {
		return nil
	}
	latitude, latitudeErr := strconv.ParseFloat(fields[0], 64)
	longitude, longitudeErr := strconv.ParseFloat(fields[1], 64)
	isInRange := math.Abs(latitude) <= 90 && math.Abs(longitude) <= 180
	if latitudeErr != nil || longitudeErr != nil || !isInRange || (latitude == 0 && longitude == 0) {
		return nil
	}
	return &Coordinates{Latitude: latitude, Longitude: longitude}
}
