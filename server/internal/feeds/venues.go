package feeds

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// fillCoordinates gives each event without GEO the coordinates of another event, in the feed or in the
// circle, that has the same location text.
func fillCoordinates(ctx context.Context, tx *writes.Tx, circleID uuid.UUID, events []store.Event) error {
	venuesByText := map[string]store.FindVenueCoordinatesRow{}
	for _, event := range events {
		if event.Lat != nil {
			venuesByText[strings.ToLower(event.LocationText)] = store.FindVenueCoordinatesRow{Lat: event.Lat, Lng: event.Lng}
		}
	}
	for index, event := range events {
		if event.Lat != nil || event.LocationText == "" {
			continue
		}
		text := strings.ToLower(event.LocationText)
		if _, isKnown := venuesByText[text]; !isKnown {
			venue, err := tx.FindVenueCoordinates(ctx, store.FindVenueCoordinatesParams{
				CircleID: circleID, LocationText: event.LocationText,
			})
			if err != nil && !errors.Is(err, pgx.ErrNoRows) {
				return fmt.Errorf("find venue coordinates: %w", err)
			}
			venuesByText[text] = venue
		}
		events[index].Lat, events[index].Lng = venuesByText[text].Lat, venuesByText[text].Lng
	}
	return nil
}
