package notifications

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/notifications/compose"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

func loadClaimedDuties(ctx context.Context, tx *writes.Tx, userID uuid.UUID, firstDate time.Time) ([]compose.Duty, error) {
	rows, err := tx.ListClaimedDuties(ctx, store.ListClaimedDutiesParams{UserID: userID, FirstDate: firstDate})
	if err != nil {
		return nil, fmt.Errorf("list claimed duties: %w", err)
	}
	eventIDs := ids.Set{}
	for _, row := range rows {
		eventIDs.AddOptional(row.SignupSlot.EventID)
	}
	events, err := listByIDs(ctx, tx.ListEventsOfDuties, eventIDs.ListIDs())
	if err != nil {
		return nil, fmt.Errorf("list events of duties: %w", err)
	}
	eventsByID := map[uuid.UUID]*store.Event{}
	for _, event := range events {
		eventsByID[event.ID] = &event
	}

	duties := make([]compose.Duty, len(rows))
	for index, row := range rows {
		duties[index] = compose.Duty{Slot: row.SignupSlot, Sheet: row.SignupSheet}
		if eventID := row.SignupSlot.EventID; eventID != nil {
			duties[index].Event = eventsByID[*eventID]
		}
	}
	return duties, nil
}

func loadOpenDuties(ctx context.Context, tx *writes.Tx, userID uuid.UUID, week compose.Week) ([]compose.Duty, error) {
	rows, err := tx.ListOpenDuties(ctx, store.ListOpenDutiesParams{UserID: userID, FirstDate: week.FirstDate, LastDate: week.LastDate})
	if err != nil {
		return nil, fmt.Errorf("list open duties: %w", err)
	}
	duties := make([]compose.Duty, len(rows))
	for index, row := range rows {
		duties[index] = compose.Duty{Slot: row.SignupSlot, Sheet: row.SignupSheet}
	}
	return duties, nil
}
