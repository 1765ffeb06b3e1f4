package carpool

import (
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

const defaultSeats = 4

// AddSlot appends an open, empty car. The pointer is valid until the next AddSlot.
func (plan *Plan) AddSlot(slotID uuid.UUID, direction store.Direction) *store.DriveSlot {
	position := 0
	for _, slot := range plan.ListSlots(direction) {
		position = max(position, slot.Position+1)
	}
	plan.Slots = append(plan.Slots, store.DriveSlot{
		ID:          slotID,
		CircleID:    plan.Event.CircleID,
		EventID:     plan.Event.ID,
		Direction:   direction,
		Position:    position,
		Seats:       defaultSeats,
		RiderKidIDs: []uuid.UUID{},
		State:       store.DriveStateOpen,
	})
	return &plan.Slots[len(plan.Slots)-1]
}

// RemoveRider takes the kid out of the direction's cars, and clears the kid's "Not riding" mark.
func (plan *Plan) RemoveRider(direction store.Direction, kidID uuid.UUID) {
	for _, slot := range plan.ListSlots(direction) {
		slot.RiderKidIDs = ids.Subtract(slot.RiderKidIDs, kidID)
	}
	plan.Event.NotRidingKidIDs[direction] = ids.Subtract(plan.Event.NotRidingKidIDs[direction], kidID)
}

// ListKidIDs returns the kids who are on the event or ride in one of its cars.
func (plan *Plan) ListKidIDs() []uuid.UUID {
	return ids.Merge(plan.Event.KidIDs, plan.ListRiderIDs(Directions...)...)
}

// ListRiderIDs returns the kids in the cars of the given directions.
func (plan *Plan) ListRiderIDs(directions ...store.Direction) []uuid.UUID {
	var kidIDs []uuid.UUID
	for _, slot := range plan.ListSlots(directions...) {
		kidIDs = append(kidIDs, slot.RiderKidIDs...)
	}
	return kidIDs
}

// ListUnseatedKidIDs returns the event's kids who need a ride in the direction and are in no car.
func (plan *Plan) ListUnseatedKidIDs(direction store.Direction) []uuid.UUID {
	if !isRideNeeded(plan.Event, direction) {
		return nil
	}
	kidIDs := ids.Subtract(plan.Event.KidIDs, plan.Event.NotRidingKidIDs[direction]...)
	return ids.Subtract(kidIDs, plan.ListRiderIDs(direction)...)
}

func isRideNeeded(event store.Event, direction store.Direction) bool {
	return IsTimed(event) && !slices.Contains(event.NoRideDirections, direction)
}

// reconcileCars makes the direction's cars follow the event. It seats only kids who are new to the
// event or to the direction, so that a kid whom someone took out of a car stays out.
func (plan *Plan) reconcileCars(direction store.Direction, oldKidIDs []uuid.UUID) {
	for _, kidID := range ids.Subtract(oldKidIDs, plan.Event.KidIDs...) {
		plan.RemoveRider(direction, kidID)
	}
	if !isRideNeeded(plan.Event, direction) {
		plan.Slots = slices.DeleteFunc(plan.Slots, func(slot store.DriveSlot) bool { return slot.Direction == direction })
		return
	}

	newRiderIDs := plan.ListUnseatedKidIDs(direction)
	if len(plan.ListSlots(direction)) == 0 {
		plan.AddSlot(uuid.New(), direction)
	} else {
		newRiderIDs = ids.Subtract(newRiderIDs, oldKidIDs...)
	}
	for _, kidID := range newRiderIDs {
		slot := plan.findOrAddSlotWithFreeSeat(direction)
		slot.RiderKidIDs = ids.Merge(slot.RiderKidIDs, kidID)
	}
}

func (plan *Plan) findOrAddSlotWithFreeSeat(direction store.Direction) *store.DriveSlot {
	for _, slot := range plan.ListSlots(direction) {
		if len(slot.RiderKidIDs) < slot.Seats {
			return slot
		}
	}
	return plan.AddSlot(uuid.New(), direction)
}
