package compose

import (
	"fmt"
	"time"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
)

// formatEvent returns "Soccer practice: Tue, Mar 9 at 5:00 PM, Lincoln Park."
func (r Recipient) formatEvent(event store.Event) string {
	return fmt.Sprintf("%s: %s.", event.Title, wording.JoinNonEmpty(", ", r.formatStart(event), event.LocationText))
}

// formatRideName returns "Soccer practice drop-off".
func formatRideName(ride Ride) string {
	return wording.JoinNonEmpty(" ", ride.event.Title, wording.FormatDirection(ride.direction))
}

// formatRide returns "Soccer practice drop-off for Maya: Tue, Mar 9 at 5:00 PM, Lincoln Park."
func (r Recipient) formatRide(ride Ride) string {
	name := formatRideName(ride)
	if len(ride.kidIDs) > 0 {
		name += " for " + r.formatKidNames(ride.kidIDs)
	}
	timeText := r.formatVenueTime(ride.direction, ride.event)
	if ride.getStatus() == statusTimeNotSet {
		timeText = r.formatStart(ride.event)
	}
	return fmt.Sprintf("%s: %s.", name, wording.JoinNonEmpty(", ", timeText, ride.event.LocationText))
}

// formatOwnDrive is formatRide with the departure time, for the member who is responsible for the drive.
func (r Recipient) formatOwnDrive(drive Ride) string {
	return fmt.Sprintf("%s %s.", r.formatRide(drive), r.formatLeaveBy(drive))
}

// formatLeaveBy returns "Leave by 4:25 PM", or "Grandma should leave by 4:25 PM".
func (r Recipient) formatLeaveBy(drive Ride) string {
	departure := r.formatDeparture(drive.slot, drive.event)
	if r.isDriverOf(drive.slot) {
		return "Leave by " + departure
	}
	return r.getDriverName(drive.slot) + " should leave by " + departure
}

// formatDueTime returns "was due at 6:30 PM".
func (r Recipient) formatDueTime(drive Ride) string {
	return "was due at " + r.formatTime(drive.getDeadline(), drive.event, carpool.IsVenueTimeGuess(drive.direction, drive.event))
}

// formatLeaveNow returns "was due at 6:30 PM, so leave now", or "was due at 6:30 PM, so Grandma should leave now".
func (r Recipient) formatLeaveNow(drive Ride) string {
	if r.isDriverOf(drive.slot) {
		return r.formatDueTime(drive) + ", so leave now"
	}
	return r.formatDueTime(drive) + ", so " + r.getDriverName(drive.slot) + " should leave now"
}

// formatDepartureSentence says when to leave, and gives no departure time once the drive was due.
func (r Recipient) formatDepartureSentence(drive Ride, now time.Time) string {
	switch {
	case drive.isExpired(now):
		return "That time has passed."
	case drive.isOverdue(now):
		return "It " + r.formatLeaveNow(drive) + "."
	default:
		return r.formatLeaveBy(drive) + "."
	}
}

// formatUnsettledRide is formatRide with what is still missing.
func (r Recipient) formatUnsettledRide(ride Ride) string {
	return r.formatRide(ride) + " " + r.formatProblem(ride)
}

func (r Recipient) formatProblem(ride Ride) string {
	switch ride.getStatus() {
	case statusUnconfirmed:
		return r.formatDriveStatus(ride.slot)
	case statusCovering:
		return "Nobody has taken the request for cover."
	case statusUnseated:
		return "Not in a car yet."
	case statusTimeNotSet:
		return "Set a time so that someone can drive."
	default:
		return "No driver yet."
	}
}
