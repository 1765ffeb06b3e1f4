package drives

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
)

const maxCarsPerDirection = 30

var (
	errSeatsExceeded = apperror.New(apperror.Conflict, "seats_exceeded", "That car doesn’t have enough seats. Add a seat or another car.")
	errNoRideNeeded  = apperror.New(apperror.Conflict, "no_ride_needed", "This event has no drives that way.")
	errLastCar       = apperror.New(apperror.Conflict, "last_car", "This is the only car. Choose “No ride needed” instead.")
	errTooManyCars   = apperror.NewLimitExceeded("A drive can have up to 30 cars.")
)

// CreateDriveSlot adds an empty car.
func (s *Service) CreateDriveSlot(ctx context.Context, eventID uuid.UUID, input api.CreateDriveSlotInput) error {
	direction := store.Direction(input.Direction)
	return s.editPlan(ctx, eventID, func(edit planEdit) error {
		carCount := len(edit.plan.ListSlots(direction))
		if carCount == 0 {
			return fmt.Errorf("direction=%s: %w", direction, errNoRideNeeded)
		}
		if carCount >= maxCarsPerDirection {
			return fmt.Errorf("direction=%s carCount=%d: %w", direction, carCount, errTooManyCars)
		}
		slot := edit.plan.AddSlot(input.ID, direction)
		patch.Apply(&slot.Seats, input.Seats)
		return schedule.CheckIDUnused(ctx, edit.tx, input.ID)
	})
}

// UpdateDriveSlot changes a car's seats.
func (s *Service) UpdateDriveSlot(ctx context.Context, slotID uuid.UUID, input api.UpdateDriveSlotInput) error {
	return s.editSlot(ctx, slotID, func(_ planEdit, slot *store.DriveSlot) error {
		slot.Seats = input.Seats
		return checkSeats(slot)
	})
}

func checkSeats(slot *store.DriveSlot) error {
	if riderCount := len(slot.RiderKidIDs); riderCount > slot.Seats {
		return fmt.Errorf("update drive slot %s: riderCount=%d exceeds seats=%d: %w", slot.ID, riderCount, slot.Seats, errSeatsExceeded)
	}
	return nil
}

// DeleteDriveSlot removes a car. Its riders then need a ride.
func (s *Service) DeleteDriveSlot(ctx context.Context, slotID uuid.UUID) error {
	return s.editSlot(ctx, slotID, func(edit planEdit, slot *store.DriveSlot) error {
		if len(edit.plan.ListSlots(slot.Direction)) == 1 {
			return errLastCar
		}
		if err := access.CheckCanChangeDriver(ctx, edit.tx, edit.actor, slot); err != nil {
			return err
		}
		edit.plan.Slots = slices.DeleteFunc(edit.plan.Slots, func(other store.DriveSlot) bool { return other.ID == slotID })
		return nil
	})
}
