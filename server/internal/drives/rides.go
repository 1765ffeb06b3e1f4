package drives

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

// SetRide puts any kid of the circle in one car of the direction, or in none.
func (s *Service) SetRide(
	ctx context.Context, eventID uuid.UUID, direction store.Direction, kidID uuid.UUID, input api.SetRideInput,
) error {
	return s.editPlan(ctx, eventID, func(edit planEdit) error {
		event := &edit.plan.Event
		if err := access.CheckKids(ctx, edit.tx, event.CircleID, kidID); err != nil {
			return err
		}
		edit.plan.RemoveRider(direction, kidID)

		if input.DriveSlotID.IsNull() {
			if input.IsNotRiding != nil && *input.IsNotRiding && slices.Contains(event.KidIDs, kidID) {
				event.NotRidingKidIDs[direction] = ids.Merge(event.NotRidingKidIDs[direction], kidID)
			}
			return nil
		}

		slotID := input.DriveSlotID.MustGet()
		slot := edit.plan.FindSlot(slotID)
		if slot == nil || slot.Direction != direction {
			return fmt.Errorf("driveSlotId=%s is not a car of direction=%s: %w", slotID, direction, apperror.ErrNotFound)
		}
		slot.RiderKidIDs = ids.Merge(slot.RiderKidIDs, kidID)
		return checkSeats(slot)
	})
}
