package events

import (
	"context"
	"fmt"
	"time"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/timezone"
	"thirdrow/server/internal/writes"
)

// estimatedDuration applies when an all-day or time-TBD event is given only a start.
const estimatedDuration = time.Hour

var errEndNotAfterStart = apperror.New(apperror.Invalid, "end_not_after_start", "The end must be after the start.")

func convertToUpdateInput(input api.CreateEventInput) api.UpdateEventInput {
	return api.UpdateEventInput{
		Title: &input.Title, Type: &input.Type, KidIDs: input.KidIDs, Sport: input.Sport, Setting: input.Setting,
		Start: &input.Start, End: &input.End, TimeZone: &input.TimeZone,
		LocationText: input.LocationText, Lat: input.Lat, Lng: input.Lng,
		ArrivalOffsetMinutes: input.ArrivalOffsetMinutes, TravelDurationMinutes: input.TravelDurationMinutes,
	}
}

// buildEditedEvent returns event with input applied and validated.
func buildEditedEvent(ctx context.Context, tx *writes.Tx, event store.Event, input api.UpdateEventInput) (store.Event, error) {
	applyDetails(&event, input)
	if input.KidIDs != nil {
		event.KidIDs = input.KidIDs
	}
	if err := applyTimes(&event, input); err != nil {
		return event, err
	}
	if err := applyVenue(ctx, tx, &event, input); err != nil {
		return event, err
	}
	return event, access.CheckKids(ctx, tx, event.CircleID, event.KidIDs...)
}

func applyDetails(event *store.Event, input api.UpdateEventInput) {
	patch.Apply(&event.Title, input.Title)
	patch.Apply(&event.Type, (*store.EventType)(input.Type))
	patch.Apply(&event.Setting, (*store.EventSetting)(input.Setting))
	patch.Apply(&event.ArrivalOffsetMinutes, input.ArrivalOffsetMinutes)
	patch.Apply(&event.Cancelled, input.Cancelled)
	patch.ApplyNullableText(&event.Sport, input.Sport)
	patch.ApplyNullable(&event.TravelDurationMinutes, input.TravelDurationMinutes)
}

func applyTimes(event *store.Event, input api.UpdateEventInput) error {
	if input.Start != nil && !input.Start.Equal(event.StartAt) {
		if !carpool.IsTimed(*event) && input.End == nil {
			event.EndAt, event.IsEndEstimated = input.Start.Add(estimatedDuration), true
		}
		event.StartAt, event.AllDay, event.IsTimeTBD = *input.Start, false, false
	}
	if input.End != nil && !input.End.Equal(event.EndAt) {
		event.EndAt, event.IsEndEstimated = *input.End, false
	}
	if event.EndAt.Sub(event.StartAt) < time.Second {
		return fmt.Errorf("start=%s end=%s: %w", event.StartAt.Format(time.RFC3339), event.EndAt.Format(time.RFC3339), errEndNotAfterStart)
	}
	patch.Apply(&event.TimeZone, input.TimeZone)
	return timezone.Validate(event.TimeZone)
}
