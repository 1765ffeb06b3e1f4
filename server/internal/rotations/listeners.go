package rotations

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/rotations/planner"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// AssignNewDrives is the writes.Listener that shares the drives which a write added to a rotation's
// series or feed. It changes no other drive.
func AssignNewDrives(ctx context.Context, tx *writes.Tx) error {
	var sourceIDs []uuid.UUID
	isNewBySlotID := map[uuid.UUID]bool{}
	for _, change := range tx.Changes.Plans {
		sourceID := cmp.Or(change.GetEvent().SeriesID, change.GetEvent().FeedID)
		if sourceID == nil {
			continue
		}
		for _, slot := range listNewSlots(change, tx.Now) {
			sourceIDs = ids.Merge(sourceIDs, *sourceID)
			isNewBySlotID[slot.ID] = true
		}
	}
	if len(sourceIDs) == 0 {
		return nil
	}

	rotations, err := tx.ListRotationsOfSources(ctx, sourceIDs)
	if err != nil {
		return err
	}
	selection := driveSelection{from: tx.Now, isSelected: func(slot *store.DriveSlot) bool { return isNewBySlotID[slot.ID] }}
	for _, rotation := range rotations {
		_, err := applyPlan(ctx, tx, rotation, selection, rotation.CreatedByUserID)
		// Over the limit, the drives stay open: the import that added them must still succeed.
		if err != nil && !errors.Is(err, errTooManyDrives) {
			return err
		}
	}
	return nil
}

// listNewSlots returns the open future slots of each direction that needed no driver before the
// change. A further car is left to whoever added it.
func listNewSlots(change carpool.Change, now time.Time) []*store.DriveSlot {
	if change.New == nil || change.New.Event.Cancelled {
		return nil
	}
	return slices.DeleteFunc(change.New.ListFutureSlots(now), func(slot *store.DriveSlot) bool {
		wasNeeded := change.Old != nil && !change.Old.Event.Cancelled && len(change.Old.ListSlots(slot.Direction)) > 0
		return wasNeeded || slot.State != store.DriveStateOpen
	})
}

// RemoveFormerMember takes the member out of the circle's rotations. The organizer inherits those
// that the member created.
func RemoveFormerMember(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	err := tx.TransferRotations(ctx, store.TransferRotationsParams{
		CircleID: member.CircleID, OldUserID: member.UserID, NewUserID: member.OrganizerID,
	})
	if err != nil {
		return err
	}
	return removeDriver(ctx, tx, member.CircleID, member.UserID)
}

// RemoveDeletedStandIns is the writes.Listener that takes deleted stand-ins out of their rotations.
func RemoveDeletedStandIns(ctx context.Context, tx *writes.Tx) error {
	for _, standIn := range tx.Changes.DeletedStandIns {
		if err := removeDriver(ctx, tx, standIn.CircleID, standIn.ID); err != nil {
			return err
		}
	}
	return nil
}

// removeDriver deletes a rotation that has no other driver.
func removeDriver(ctx context.Context, tx *writes.Tx, circleID, driverID uuid.UUID) error {
	rotations, err := tx.ListRotationsOfCircle(ctx, circleID)
	if err != nil {
		return err
	}
	for _, rotation := range rotations {
		index := findDriverIndex(rotation.Drivers, driverID)
		if index == planner.NoDriver {
			continue
		}
		rotation.Drivers = slices.Delete(rotation.Drivers, index, index+1)
		if len(rotation.Drivers) == 0 {
			err = tx.DeleteRotation(ctx, rotation.ID)
		} else {
			err = updateRotation(ctx, tx, rotation)
		}
		if err != nil {
			return err
		}
	}
	return nil
}
