package rotations

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// applyPlan computes a plan and stores it. A drive that keeps its driver is unchanged. assignerID
// becomes responsible for the drives that go to stand-ins.
func applyPlan(
	ctx context.Context, tx *writes.Tx, rotation store.Rotation, selection driveSelection, assignerID uuid.UUID,
) (api.RotationPlan, error) {
	plan, err := computePlan(ctx, tx, rotation, selection)
	if err != nil {
		return plan, err
	}
	driversBySlotID := map[uuid.UUID]carpool.Driver{}
	for _, assignment := range plan.Assignments {
		driversBySlotID[assignment.DriveSlotID] = convertToDriver(rotation.Drivers[findDriverIndex(rotation.Drivers, assignment.DriverID)])
	}
	for _, slotID := range plan.OpenDriveSlotIDs {
		driversBySlotID[slotID] = carpool.Driver{}
	}

	return plan, updateFutureSlots(ctx, tx, rotation, func(slot *store.DriveSlot) {
		driver, isPlanned := driversBySlotID[slot.ID]
		if !isPlanned || driver.GetID() == carpool.GetDriverID(slot) {
			return
		}
		if driver == (carpool.Driver{}) {
			carpool.ReopenSlot(slot)
			return
		}
		carpool.AssignDriver(slot, driver, assignerID)
		slot.RotationID = &rotation.ID
		slot.IsConfirmed = ids.IsEqual(driver.UserID, tx.ActorID)
	})
}

// updateFutureSlots calls edit on each future drive of the rotation's series or feed.
func updateFutureSlots(ctx context.Context, tx *writes.Tx, rotation store.Rotation, edit func(slot *store.DriveSlot)) error {
	events, err := listSourceEvents(ctx, tx, rotation, tx.Now)
	if err != nil {
		return err
	}
	return schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		for _, slot := range plan.ListFutureSlots(tx.Now) {
			edit(slot)
		}
		return nil
	})
}
