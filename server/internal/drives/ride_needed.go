package drives

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// SetRideNeeded marks a direction as "No ride needed", which deletes its cars, or undoes that.
// With api.ApplyToFuture it also changes the later events of the series.
func (s *Service) SetRideNeeded(
	ctx context.Context, eventID uuid.UUID, direction store.Direction, applyTo api.ApplyTo, isRideNeeded bool,
) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		actor, err := tx.LockCircleOf(ctx, writes.Events, eventID)
		if err != nil {
			return err
		}
		events, err := listTargetEvents(ctx, tx, eventID, applyTo)
		if err != nil {
			return err
		}
		return schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
			return applyRideNeeded(ctx, planEdit{tx, actor, plan}, direction, isRideNeeded)
		})
	})
}

func listTargetEvents(ctx context.Context, tx *writes.Tx, eventID uuid.UUID, applyTo api.ApplyTo) ([]store.Event, error) {
	event, err := tx.GetEvent(ctx, eventID)
	if err != nil {
		return nil, err
	}
	if applyTo != api.ApplyToFuture || event.SeriesID == nil {
		return []store.Event{event}, nil
	}
	events, err := tx.ListEventsOfSeries(ctx, *event.SeriesID)
	return slices.DeleteFunc(events, func(other store.Event) bool { return other.StartAt.Before(event.StartAt) }), err
}

func applyRideNeeded(ctx context.Context, edit planEdit, direction store.Direction, isRideNeeded bool) error {
	event := &edit.plan.Event
	isSameDirection := func(other store.Direction) bool { return other == direction }
	event.NoRideDirections = slices.DeleteFunc(slices.Clone(event.NoRideDirections), isSameDirection)
	if isRideNeeded {
		return nil
	}
	event.NoRideDirections = append(event.NoRideDirections, direction)
	for _, slot := range edit.plan.ListSlots(direction) {
		if err := access.CheckCanChangeDriver(ctx, edit.tx, edit.actor, slot); err != nil {
			return err
		}
	}
	return nil
}
