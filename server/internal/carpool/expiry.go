package carpool

import (
	"slices"
	"time"

	"thirdrow/server/internal/store"
)

// A kid can still arrive late, and waits at the venue until someone comes. OVERDUE_MINUTES in the app has the same values.
const (
	dropOffOverduePeriod = 30 * time.Minute
	pickUpOverduePeriod  = 2 * time.Hour
)

// MaxExpiryDelay is how long after its event's end a drive with a day of travel expires. It bounds a query for unexpired drives.
const MaxExpiryDelay = 24*time.Hour + pickUpOverduePeriod

// GetDriveExpiry returns until when the drive can be changed and answered, and its messages go out.
func GetDriveExpiry(slot *store.DriveSlot, event store.Event) time.Time {
	dueAt := GetVenueTime(slot.Direction, event)
	if slot.Direction == store.DirectionFrom {
		return dueAt.Add(time.Duration(slot.TravelMinutes)*time.Minute + pickUpOverduePeriod)
	}
	return dueAt.Add(dropOffOverduePeriod)
}

// GetExpiry returns when the event has ended and all of its drives have expired.
func (plan *Plan) GetExpiry() time.Time {
	instants := []time.Time{plan.Event.EndAt}
	for _, slot := range plan.ListSlots(Directions...) {
		instants = append(instants, GetDriveExpiry(slot, plan.Event))
	}
	return slices.MaxFunc(instants, time.Time.Compare)
}

// ListUnexpiredSlots returns the future and the overdue slots.
func (plan *Plan) ListUnexpiredSlots(now time.Time) []*store.DriveSlot {
	return slices.DeleteFunc(plan.ListSlots(Directions...), func(slot *store.DriveSlot) bool {
		return !GetDriveExpiry(slot, plan.Event).After(now)
	})
}
