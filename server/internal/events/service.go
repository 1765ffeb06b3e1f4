// Package events creates, edits and deletes events and series.
package events

import (
	"context"
	"reflect"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// Service implements the event operations.
type Service struct{ Writes *writes.Runner }

// CreateEvent creates one event, or a series whose first event has input.ID.
func (s *Service) CreateEvent(ctx context.Context, circleID uuid.UUID, input api.CreateEventInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		if _, err := tx.LockCircle(ctx, circleID); err != nil {
			return err
		}
		if err := schedule.CheckIDUnused(ctx, tx, input.ID); err != nil {
			return err
		}
		blankEvent := store.Event{ID: input.ID, CircleID: circleID, CreatedByUserID: tx.ActorID, Setting: store.EventSettingUnknown}
		event, err := buildEditedEvent(ctx, tx, blankEvent, convertToUpdateInput(input))
		if err != nil {
			return err
		}
		if input.RecurrenceRule != nil {
			return createSeries(ctx, tx, event, *input.RecurrenceRule)
		}
		return schedule.CreateEvents(ctx, tx, []store.Event{event})
	})
}

// UpdateEvent changes the event and, with api.ApplyToFuture, the later events of its series.
func (s *Service) UpdateEvent(ctx context.Context, eventID uuid.UUID, applyTo api.ApplyTo, input api.UpdateEventInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, oldEvent, err := lockEvent(ctx, tx, eventID)
		if err != nil {
			return err
		}
		kidChange := carpool.NewKidChange(oldEvent.KidIDs, input.ExpectedKidIDs, input.KidIDs)
		if hasOnlyKidIDs(input) {
			err = access.CheckCanChangeKids(ctx, tx, actor, oldEvent.CreatedByUserID, oldEvent.KidIDs, kidChange)
		} else {
			err = access.CheckCanEdit(ctx, tx, actor, oldEvent.CreatedByUserID, oldEvent.KidIDs)
		}
		if err != nil {
			return err
		}
		input.KidIDs = kidChange.ApplyTo(oldEvent.KidIDs)
		newEvent, err := buildEditedEvent(ctx, tx, oldEvent, input)
		if err != nil {
			return err
		}
		if applyTo == api.ApplyToFuture && oldEvent.SeriesID != nil {
			return updateFutureEvents(ctx, tx, oldEvent, newEvent, input, kidChange)
		}
		if rule, err := input.RecurrenceRule.Get(); err == nil {
			return repeatEvent(ctx, tx, newEvent, rule)
		}
		if err := recordEditedFields(oldEvent, &newEvent); err != nil {
			return err
		}
		if err := saveEvent(ctx, tx, newEvent); err != nil || !input.Lat.IsSpecified() {
			return err
		}
		return copyCoordinatesWithinFeed(ctx, tx, newEvent)
	})
}

// DeleteEvent deletes the event and, with api.ApplyToFuture, the later events of its series.
func (s *Service) DeleteEvent(ctx context.Context, eventID uuid.UUID, applyTo api.ApplyTo) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, event, err := lockEvent(ctx, tx, eventID)
		if err != nil {
			return err
		}
		if err := access.CheckCanEdit(ctx, tx, actor, event.CreatedByUserID, event.KidIDs); err != nil {
			return err
		}
		if event.SeriesID != nil {
			return deleteOccurrences(ctx, tx, event, applyTo)
		}
		return schedule.DeleteEvents(ctx, tx, []store.Event{event})
	})
}

func hasOnlyKidIDs(input api.UpdateEventInput) bool {
	return input.KidIDs != nil && reflect.DeepEqual(input, api.UpdateEventInput{KidIDs: input.KidIDs, ExpectedKidIDs: input.ExpectedKidIDs})
}

func lockEvent(ctx context.Context, tx *writes.Tx, eventID uuid.UUID) (store.Member, store.Event, error) {
	actor, err := tx.LockCircleOf(ctx, writes.Events, eventID)
	if err != nil {
		return store.Member{}, store.Event{}, err
	}
	event, err := tx.GetEvent(ctx, eventID)
	return actor, event, err
}

func saveEvent(ctx context.Context, tx *writes.Tx, event store.Event) error {
	return schedule.UpdatePlan(ctx, tx, event.ID, func(plan *carpool.Plan) error {
		plan.Event = event
		return nil
	})
}
