// Package schedule is the only writer of events and drive slots. Each function applies the carpool
// rules, stores the rows that changed, and records the change for the write's listeners.
// The caller holds the lock of every circle involved.
package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

const maxEventsPerCircle = 50_000

var errTooManyEvents = apperror.NewLimitExceeded("This circle has reached 50,000 events. Delete some old ones first.")

// LoadPlans returns the events with their drive slots, in the order of events.
func LoadPlans(ctx context.Context, queries *store.Queries, events []store.Event) ([]*carpool.Plan, error) {
	plans := make([]*carpool.Plan, len(events))
	eventIDs := make([]uuid.UUID, len(events))
	plansByEventID := make(map[uuid.UUID]*carpool.Plan, len(events))
	for index, event := range events {
		plans[index] = &carpool.Plan{Event: event}
		eventIDs[index] = event.ID
		plansByEventID[event.ID] = plans[index]
	}

	slots, err := queries.ListDriveSlotsOfEvents(ctx, eventIDs)
	if err != nil {
		return nil, fmt.Errorf("list drive slots: eventCount=%d: %w", len(events), err)
	}
	for _, slot := range slots {
		plan := plansByEventID[slot.EventID]
		plan.Slots = append(plan.Slots, slot)
	}
	return plans, nil
}

// ListEventsOfPerson returns the circle's events with a drive that a member or stand-in drives or is responsible for.
func ListEventsOfPerson(
	ctx context.Context, queries *store.Queries, circleID, personID uuid.UUID, endsAfter time.Time,
) ([]store.Event, error) {
	return queries.ListFutureEventsOfPerson(ctx, store.ListFutureEventsOfPersonParams{
		CircleIDs: []uuid.UUID{circleID}, PersonID: personID, Now: endsAfter,
	})
}

// CheckIDUnused must pass before a client's id names a new event or drive slot, because saving is an upsert.
func CheckIDUnused(ctx context.Context, tx *writes.Tx, id uuid.UUID) error {
	isUsed, err := tx.IsEventOrDriveSlotID(ctx, id)
	if err != nil {
		return err
	}
	if isUsed {
		return fmt.Errorf("id=%s: %w", id, writes.ErrIDInUse)
	}
	return nil
}

// CreateEvents stores new events of one circle, with their drives.
func CreateEvents(ctx context.Context, tx *writes.Tx, events []store.Event) error {
	if len(events) == 0 {
		return nil
	}
	eventCount, err := tx.CountEventsOfCircle(ctx, events[0].CircleID)
	if err != nil {
		return err
	}
	if int(eventCount)+len(events) > maxEventsPerCircle {
		return fmt.Errorf("create %d events: eventCount=%d: %w", len(events), eventCount, errTooManyEvents)
	}

	changes := make([]carpool.Change, len(events))
	for index, event := range events {
		changes[index].New = &carpool.Plan{Event: event}
	}
	return saveChanges(ctx, tx, changes)
}

// UpdatePlans calls edit on the plan of each event and stores the results. events must be current.
func UpdatePlans(ctx context.Context, tx *writes.Tx, events []store.Event, edit func(plan *carpool.Plan) error) error {
	plans, err := LoadPlans(ctx, tx.Queries, events)
	if err != nil {
		return err
	}
	changes := make([]carpool.Change, len(plans))
	for index, plan := range plans {
		changes[index] = carpool.Change{Old: plan, New: plan.Clone()}
		if err := edit(changes[index].New); err != nil {
			return err
		}
	}
	return saveChanges(ctx, tx, changes)
}

// RefreshPlans derives the events' drives again, after a change to a driver's profile or to a coverage request.
func RefreshPlans(ctx context.Context, tx *writes.Tx, events ...store.Event) error {
	return UpdatePlans(ctx, tx, events, func(*carpool.Plan) error { return nil })
}

// UpdatePlan is UpdatePlans for one event.
func UpdatePlan(ctx context.Context, tx *writes.Tx, eventID uuid.UUID, edit func(plan *carpool.Plan) error) error {
	event, err := tx.GetEvent(ctx, eventID)
	if err != nil {
		return err
	}
	return UpdatePlans(ctx, tx, []store.Event{event}, edit)
}

// UpdateSlot is UpdatePlans for the event of one drive slot.
func UpdateSlot(ctx context.Context, tx *writes.Tx, slotID uuid.UUID, edit func(plan *carpool.Plan, slot *store.DriveSlot) error) error {
	event, err := tx.GetEventOfDriveSlot(ctx, slotID)
	if err != nil {
		return err
	}
	return UpdatePlans(ctx, tx, []store.Event{event}, func(plan *carpool.Plan) error {
		return edit(plan, plan.FindSlot(slotID))
	})
}

// UpdateFutureSlotsOf calls edit on each future drive in the circle that a member or stand-in
// drives or is responsible for.
func UpdateFutureSlotsOf(ctx context.Context, tx *writes.Tx, circleID, personID uuid.UUID, edit func(slot *store.DriveSlot) error) error {
	events, err := ListEventsOfPerson(ctx, tx.Queries, circleID, personID, tx.Now)
	if err != nil {
		return err
	}
	return UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		for _, slot := range plan.ListFutureSlots(tx.Now) {
			if carpool.GetDriverID(slot) != personID && !ids.IsEqual(carpool.GetResponsibleUserID(slot), personID) {
				continue
			}
			if err := edit(slot); err != nil {
				return err
			}
		}
		return nil
	})
}

// DeleteEvents deletes the events with their drives and coverage requests.
func DeleteEvents(ctx context.Context, tx *writes.Tx, events []store.Event) error {
	plans, err := LoadPlans(ctx, tx.Queries, events)
	if err != nil {
		return err
	}
	eventIDs := make([]uuid.UUID, len(plans))
	for index, plan := range plans {
		eventIDs[index] = plan.Event.ID
		tx.Changes.RecordPlan(carpool.Change{Old: plan})
	}
	return tx.DeleteEvents(ctx, eventIDs)
}
