package compose

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

// Ride is a group of kids who travel together to or from an event.
type Ride struct {
	event store.Event
	// direction is empty for an event that has no time yet.
	direction store.Direction
	// slot is nil for kids who are in no car.
	slot   *store.DriveSlot
	kidIDs []uuid.UUID
}

// rideStatus is ordered from the most to the least settled.
type rideStatus int

const (
	statusSettled rideStatus = iota
	statusUnconfirmed
	statusCovering
	statusOpen
	statusUnseated
	statusTimeNotSet
)

func newRide(event store.Event, slot *store.DriveSlot) Ride {
	return Ride{event: event, direction: slot.Direction, slot: slot, kidIDs: slot.RiderKidIDs}
}

// GetKey identifies the ride across edits of its event.
func (ride Ride) GetKey() string {
	if ride.slot != nil {
		return ride.slot.ID.String()
	}
	return ride.event.ID.String() + "/" + string(ride.direction)
}

func (ride Ride) getStatus() rideStatus {
	switch {
	case !carpool.IsTimed(ride.event):
		return statusTimeNotSet
	case ride.slot == nil:
		return statusUnseated
	case ride.slot.State == store.DriveStateOpen:
		return statusOpen
	case ride.slot.State == store.DriveStateCovering:
		return statusCovering
	case !ride.slot.IsConfirmed:
		return statusUnconfirmed
	default:
		return statusSettled
	}
}

// getDeadline returns when the ride is due at the venue, or the end of an event that has no time.
func (ride Ride) getDeadline() time.Time {
	if !carpool.IsTimed(ride.event) {
		return ride.event.EndAt
	}
	return carpool.GetVenueTime(ride.direction, ride.event)
}

// getExpiry returns until when a message about the ride goes out.
func (ride Ride) getExpiry() time.Time {
	if ride.slot == nil {
		return ride.getDeadline()
	}
	return carpool.GetDriveExpiry(ride.slot, ride.event)
}

func (ride Ride) isOverdue(now time.Time) bool {
	return !ride.getDeadline().After(now) && !ride.isExpired(now)
}

func (ride Ride) isExpired(now time.Time) bool {
	return !ride.getExpiry().After(now)
}

func sortRides(rides []Ride) {
	slices.SortStableFunc(rides, func(a, b Ride) int { return a.getDeadline().Compare(b.getDeadline()) })
}

func listRides(plan *carpool.Plan) []Ride {
	event := plan.Event
	if needsTime(event) {
		return []Ride{{event: event, kidIDs: event.KidIDs}}
	}
	var rides []Ride
	for _, direction := range carpool.Directions {
		for _, slot := range plan.ListSlots(direction) {
			rides = append(rides, newRide(event, slot))
		}
		if kidIDs := plan.ListUnseatedKidIDs(direction); len(kidIDs) > 0 {
			rides = append(rides, Ride{event: event, direction: direction, kidIDs: kidIDs})
		}
	}
	return rides
}

func needsTime(event store.Event) bool {
	return !carpool.IsTimed(event) && (event.Type == store.EventTypeGame || event.Type == store.EventTypePractice)
}

// tripKey is equal for the copies of one kid's ride in several circles.
type tripKey struct {
	profileID uuid.UUID
	title     string
	startUnix int64
	direction store.Direction
}

func (r Recipient) getTripKey(ride Ride, kidID uuid.UUID) tripKey {
	return tripKey{r.KidsByID[kidID].ProfileID, strings.ToLower(ride.event.Title), ride.event.StartAt.Unix(), ride.direction}
}

// listUnsettledRides returns the rides that are not settled and not over at now, soonest first. Of
// a kid's copies of one ride in several circles, only the most settled counts.
func (r Recipient) listUnsettledRides(plans []*carpool.Plan, now time.Time) []Ride {
	var rides, unsettledRides []Ride
	for _, plan := range plans {
		rides = append(rides, listRides(plan)...)
	}
	slices.SortStableFunc(rides, func(a, b Ride) int { return cmp.Compare(a.getStatus(), b.getStatus()) })

	isCounted := map[tripKey]bool{}
	for _, ride := range rides {
		var uncountedKidIDs []uuid.UUID
		for _, kidID := range ride.kidIDs {
			if key := r.getTripKey(ride, kidID); !isCounted[key] {
				isCounted[key] = true
				uncountedKidIDs = append(uncountedKidIDs, kidID)
			}
		}
		if len(uncountedKidIDs) > 0 && ride.getStatus() != statusSettled && ride.getDeadline().After(now) {
			ride.kidIDs = uncountedKidIDs
			unsettledRides = append(unsettledRides, ride)
		}
	}
	sortRides(unsettledRides)
	return unsettledRides
}
