// Package carpool holds the rules of events and their drives as pure functions.
package carpool

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
)

// Directions lists both directions in the order in which they happen.
var Directions = []store.Direction{store.DirectionTo, store.DirectionFrom}

// Plan is an event with its drive slots, ordered by direction and position.
type Plan struct {
	Event store.Event
	Slots []store.DriveSlot
}

// Clone returns a copy whose fields can be assigned without changing the original. The id lists
// stay shared: replace them, never edit them in place.
func (plan *Plan) Clone() *Plan {
	clone := Plan{Event: plan.Event, Slots: slices.Clone(plan.Slots)}
	clone.Event.NotRidingKidIDs = maps.Clone(plan.Event.NotRidingKidIDs)
	return &clone
}

// FindSlot returns the slot with the id, or nil. A nil plan has no slots.
func (plan *Plan) FindSlot(slotID uuid.UUID) *store.DriveSlot {
	if plan == nil {
		return nil
	}
	for index := range plan.Slots {
		if plan.Slots[index].ID == slotID {
			return &plan.Slots[index]
		}
	}
	return nil
}

// ListSlots returns the slots of the given directions, for reading or editing.
func (plan *Plan) ListSlots(directions ...store.Direction) []*store.DriveSlot {
	var slots []*store.DriveSlot
	for index := range plan.Slots {
		if slices.Contains(directions, plan.Slots[index].Direction) {
			slots = append(slots, &plan.Slots[index])
		}
	}
	return slots
}

// ListFutureSlots returns the slots whose driver is due at the venue after now.
func (plan *Plan) ListFutureSlots(now time.Time) []*store.DriveSlot {
	return slices.DeleteFunc(plan.ListSlots(Directions...), func(slot *store.DriveSlot) bool {
		return !GetVenueTime(slot.Direction, plan.Event).After(now)
	})
}

// Change is one event before and after a write. Old is nil for a created event, New for a deleted one.
type Change struct {
	Old *Plan
	New *Plan
}

// GetEvent returns the latest version of the event.
func (change Change) GetEvent() store.Event {
	if change.New == nil {
		return change.Old.Event
	}
	return change.New.Event
}
