package carpool

import (
	"strings"
	"time"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

// IsTimed reports whether the event has a time of day, and so has drives.
func IsTimed(event store.Event) bool {
	return !event.AllDay && !event.IsTimeTBD
}

// GetLocalDate returns the date on which the event starts in its own time zone.
func GetLocalDate(event store.Event) time.Time {
	return timezone.GetLocalDate(event.StartAt, event.TimeZone)
}

// HasNewDate reports whether the event starts on another local date than before.
func HasNewDate(oldEvent, newEvent store.Event) bool {
	return !GetLocalDate(oldEvent).Equal(GetLocalDate(newEvent))
}

// HasNewVenue reports whether the location text changed in more than its case.
func HasNewVenue(oldEvent, newEvent store.Event) bool {
	return !strings.EqualFold(oldEvent.LocationText, newEvent.LocationText)
}
