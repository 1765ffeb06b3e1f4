package events

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

var errIncompleteCoordinates = apperror.NewInvalidInput("We couldn’t save that location. Please enter it again.")

// applyVenue drops the coordinates of a venue that changed. If input gives none, it takes those of
// another event of the circle with the same location text.
func applyVenue(ctx context.Context, tx *writes.Tx, event *store.Event, input api.UpdateEventInput) error {
	hasNewText := input.LocationText != nil && *input.LocationText != event.LocationText
	if hasNewText {
		event.LocationText, event.Lat, event.Lng = *input.LocationText, nil, nil
	}
	patch.ApplyNullable(&event.Lat, input.Lat)
	patch.ApplyNullable(&event.Lng, input.Lng)
	if (event.Lat == nil) != (event.Lng == nil) {
		return fmt.Errorf("lat and lng must be set or cleared together: %w", errIncompleteCoordinates)
	}
	if !hasNewText || event.LocationText == "" || event.Lat != nil {
		return nil
	}

	venue, err := tx.FindVenueCoordinates(ctx, store.FindVenueCoordinatesParams{CircleID: event.CircleID, LocationText: event.LocationText})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	event.Lat, event.Lng = venue.Lat, venue.Lng
	return err
}

// copyCoordinatesWithinFeed gives source's coordinates to its feed's upcoming events that have the same
// location text and no coordinates.
func copyCoordinatesWithinFeed(ctx context.Context, tx *writes.Tx, source store.Event) error {
	if source.FeedID == nil || source.Lat == nil {
		return nil
	}
	events, err := tx.ListEventsOfFeed(ctx, store.ListEventsOfFeedParams{FeedID: *source.FeedID, EndsAfter: tx.Now})
	if err != nil {
		return err
	}
	events = slices.DeleteFunc(events, func(event store.Event) bool {
		return event.Lat != nil || event.LocationText != source.LocationText
	})
	return schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		plan.Event.Lat, plan.Event.Lng = source.Lat, source.Lng
		return nil
	})
}
