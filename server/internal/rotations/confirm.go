package rotations

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/drives"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// ConfirmDrives confirms the unexpired drives that the rotation gave to the caller or, with
// input.StandInDriverID, those of that stand-in for which the caller is responsible. A drive that
// input.ExpectedDrives omits, or that has moved since, stays Unconfirmed.
func (s *Service) ConfirmDrives(ctx context.Context, rotationID uuid.UUID, input api.ConfirmRotationDrivesInput) error {
	return s.Writes.Run(ctx, func(tx *writes.Tx) error {
		_, rotation, err := lockRotation(ctx, tx, rotationID)
		if err != nil {
			return err
		}
		driver := carpool.Driver{UserID: &tx.ActorID}
		if input.StandInDriverID != nil {
			driver = carpool.Driver{StandInDriverID: input.StandInDriverID}
		}
		if err := access.CheckDriver(ctx, tx, rotation.CircleID, driver); err != nil {
			return err
		}
		return confirmExpectedDrives(ctx, tx, rotation, driver.GetID(), input.ExpectedDrives)
	})
}

// confirmExpectedDrives treats nil expectedDrives as every drive, at any time and venue.
func confirmExpectedDrives(
	ctx context.Context, tx *writes.Tx, rotation store.Rotation, driverID uuid.UUID, expectedDrives []api.ExpectedRotationDrive,
) error {
	expectedBySlotID := map[uuid.UUID]carpool.ExpectedDrive{}
	for _, expected := range expectedDrives {
		expectedBySlotID[expected.DriveSlotID] = carpool.ExpectedDrive{
			ArriveAt: expected.ExpectedArriveAt, LocationText: expected.ExpectedLocationText,
		}
	}
	events, err := listSourceEvents(ctx, tx, rotation, tx.Now.Add(-carpool.MaxExpiryDelay))
	if err != nil {
		return err
	}
	return schedule.UpdatePlans(ctx, tx, events, func(plan *carpool.Plan) error {
		for _, slot := range plan.ListUnexpiredSlots(tx.Now) {
			isDriversTurn := ids.IsEqual(slot.RotationID, rotation.ID) && carpool.GetDriverID(slot) == driverID
			if !isDriversTurn || slot.IsConfirmed || !ids.IsEqual(carpool.GetResponsibleUserID(slot), tx.ActorID) {
				continue
			}
			if expected, isExpected := expectedBySlotID[slot.ID]; isExpected || expectedDrives == nil {
				drives.RecordAgreement(tx, plan.Event, slot, expected)
			}
		}
		return nil
	})
}
