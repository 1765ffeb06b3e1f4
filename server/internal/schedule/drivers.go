package schedule

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// LoadUsersByID returns the users whose homes and buffers carpool.SetDeparture needs. It omits the ids of stand-ins.
func LoadUsersByID(ctx context.Context, tx *writes.Tx, driverIDs []uuid.UUID) (map[uuid.UUID]*store.User, error) {
	users, err := tx.ListUsers(ctx, driverIDs)
	if err != nil {
		return nil, fmt.Errorf("list drivers: %w", err)
	}
	usersByID := make(map[uuid.UUID]*store.User, len(users))
	for _, user := range users {
		usersByID[user.ID] = &user
	}
	return usersByID, nil
}

func listDriverUserIDs(changes []carpool.Change) []uuid.UUID {
	userIDs := ids.Set{}
	for _, change := range changes {
		for _, slot := range change.New.Slots {
			userIDs.AddOptional(slot.DriverUserID)
		}
	}
	return userIDs.ListIDs()
}

// reopenDrivesOfFormerDrivers handles a past event that was rescheduled. Its drives can name people
// who have left the circle since, because leaving reopens only future drives.
func reopenDrivesOfFormerDrivers(ctx context.Context, tx *writes.Tx, change carpool.Change) error {
	for _, slot := range change.New.ListFutureSlots(tx.Now) {
		if slot.State == store.DriveStateOpen || carpool.GetVenueTime(slot.Direction, change.Old.Event).After(tx.Now) {
			continue
		}
		_, err := tx.GetMember(ctx, store.GetMemberParams{CircleID: slot.CircleID, UserID: *carpool.GetResponsibleUserID(slot)})
		if err == nil && slot.StandInDriverID != nil {
			_, err = tx.GetStandInDriver(ctx, *slot.StandInDriverID)
		}
		if errors.Is(err, pgx.ErrNoRows) {
			carpool.ReopenSlot(slot)
		} else if err != nil {
			return fmt.Errorf("check the driver of drive slot %s: %w", slot.ID, err)
		}
	}
	return nil
}
