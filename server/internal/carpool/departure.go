package carpool

import (
	"math"
	"time"

	"thirdrow/server/internal/store"
)

const (
	earthRadiusKm         = 6371
	roadDistanceFactor    = 1.4
	averageSpeedKmPerHour = 40
	minTravelMinutes      = 10
	fallbackTravelMinutes = 20
	defaultLeadBuffer     = 15 * time.Minute
)

// GetVenueTime returns when the driver must be at the venue.
func GetVenueTime(direction store.Direction, event store.Event) time.Time {
	if direction == store.DirectionFrom {
		return event.EndAt
	}
	return event.StartAt.Add(-time.Duration(event.ArrivalOffsetMinutes) * time.Minute)
}

// IsVenueTimeGuess reports whether GetVenueTime depends on an estimated end.
func IsVenueTimeGuess(direction store.Direction, event store.Event) bool {
	return direction == store.DirectionFrom && event.IsEndEstimated
}

// IsDepartureGuess reports whether the slot's departAt depends on the fallback travel time or an estimated end.
func IsDepartureGuess(slot *store.DriveSlot, event store.Event) bool {
	return slot.IsTravelFallback || IsVenueTimeGuess(slot.Direction, event)
}

// SetDeparture computes the slot's departAt and travel time. driver is nil for an open or stand-in drive.
func SetDeparture(slot *store.DriveSlot, event store.Event, driver *store.User) {
	slot.TravelMinutes, slot.IsTravelFallback = estimateTravelMinutes(event, driver)
	slot.DepartAt = GetVenueTime(slot.Direction, event).Add(-time.Duration(slot.TravelMinutes) * time.Minute)
	if slot.Direction == store.DirectionTo {
		slot.DepartAt = slot.DepartAt.Add(-getLeadBuffer(driver))
	}
}

func getLeadBuffer(driver *store.User) time.Duration {
	if driver == nil {
		return defaultLeadBuffer
	}
	return time.Duration(driver.LeadBufferMin) * time.Minute
}

func estimateTravelMinutes(event store.Event, driver *store.User) (minutes int, isFallback bool) {
	if event.TravelDurationMinutes != nil {
		return *event.TravelDurationMinutes, false
	}
	if driver == nil || driver.HomeLat == nil || event.Lat == nil {
		return fallbackTravelMinutes, true
	}
	roadKm := calculateDistanceKm(*driver.HomeLat, *driver.HomeLng, *event.Lat, *event.Lng) * roadDistanceFactor
	return max(minTravelMinutes, int(math.Ceil(roadKm/averageSpeedKmPerHour*60))), false
}

// calculateDistanceKm is the haversine formula.
func calculateDistanceKm(fromLat, fromLng, toLat, toLng float64) float64 {
	const radiansPerDegree = math.Pi / 180
	latSine := math.Sin((toLat - fromLat) * radiansPerDegree / 2)
	lngSine := math.Sin((toLng - fromLng) * radiansPerDegree / 2)
	haversine := latSine*latSine + math.Cos(fromLat*radiansPerDegree)*math.Cos(toLat*radiansPerDegree)*lngSine*lngSine
	return 2 * earthRadiusKm * math.Asin(math.Sqrt(min(1, haversine)))
}
