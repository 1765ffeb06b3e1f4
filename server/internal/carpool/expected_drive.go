package carpool

import (
	"slices"
	"strings"
	"time"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

// ExpectedDrive is what a driver saw when they agreed to a drive. A nil field matches any value.
type ExpectedDrive struct {
	ArriveAt     *time.Time
	LocationText *string
}

// IsOutdated reports whether the drive has since moved so far that its driver must agree again.
func (expected ExpectedDrive) IsOutdated(direction store.Direction, event store.Event) bool {
	return expected.HasOutdatedTime(direction, event) || expected.HasOutdatedVenue(event)
}

// HasOutdatedTime reports whether the drive is on another date, or has shifted by reconfirmationShift or more.
func (expected ExpectedDrive) HasOutdatedTime(direction store.Direction, event store.Event) bool {
	if expected.ArriveAt == nil {
		return false
	}
	arriveAt := GetVenueTime(direction, event)
	hasSameDate := timezone.GetLocalDate(arriveAt, event.TimeZone).Equal(timezone.GetLocalDate(*expected.ArriveAt, event.TimeZone))
	return !hasSameDate || arriveAt.Sub(*expected.ArriveAt).Abs() >= reconfirmationShift
}

// HasOutdatedVenue ignores case, and whitespace, which a browser's form rewrites.
func (expected ExpectedDrive) HasOutdatedVenue(event store.Event) bool {
	return expected.LocationText != nil &&
		!slices.EqualFunc(strings.Fields(*expected.LocationText), strings.Fields(event.LocationText), strings.EqualFold)
}
