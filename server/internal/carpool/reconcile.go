package carpool

import (
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
)

// ReconcilePlan derives in change.New everything that follows from an edit: cars, riders,
// confirmations and departure times. usersByID holds the members who drive.
func ReconcilePlan(change Change, usersByID map[uuid.UUID]*store.User, actorID uuid.UUID) {
	plan := change.New
	normalizeEvent(&plan.Event)

	var oldKidIDs []uuid.UUID
	if change.Old != nil {
		oldKidIDs = change.Old.Event.KidIDs
		unconfirmMovedDrives(change.Old.Event, plan, actorID)
		unconfirmRestoredDrives(change.Old.Event, plan, actorID)
	}
	for _, direction := range Directions {
		plan.reconcileCars(direction, oldKidIDs)
	}
	for _, slot := range plan.ListSlots(Directions...) {
		SetDeparture(slot, plan.Event, usersByID[GetDriverID(slot)])
	}
}

// normalizeEvent gives the event the form in which PostgreSQL returns it, so that an unchanged
// event compares equal to its stored copy.
func normalizeEvent(event *store.Event) {
	event.StartAt = event.StartAt.UTC().Truncate(time.Microsecond)
	event.EndAt = event.EndAt.UTC().Truncate(time.Microsecond)
	event.UTCOffsetMinutes = int(timezone.GetUTCOffset(timezone.ToLocal(event.StartAt, event.TimeZone)).Minutes())

	event.KidIDs = ids.Merge(event.KidIDs)
	event.NoRideDirections = append([]store.Direction{}, event.NoRideDirections...)
	event.EditedFields = append([]string{}, event.EditedFields...)
	event.NotRidingKidIDs = store.KidIDsByDirection{
		store.DirectionTo:   ids.Merge(event.NotRidingKidIDs[store.DirectionTo]),
		store.DirectionFrom: ids.Merge(event.NotRidingKidIDs[store.DirectionFrom]),
	}
}
