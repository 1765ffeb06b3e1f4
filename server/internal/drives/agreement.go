package drives

import (
	"thirdrow/server/api"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// DecodeExpectedDrive converts an optional request body.
func DecodeExpectedDrive(input *api.ExpectedDriveInput) carpool.ExpectedDrive {
	if input == nil {
		return carpool.ExpectedDrive{}
	}
	return carpool.ExpectedDrive{ArriveAt: input.ExpectedArriveAt, LocationText: input.ExpectedLocationText}
}

// AssignToActor makes the actor the driver, confirmed unless expected is outdated.
func AssignToActor(tx *writes.Tx, event store.Event, slot *store.DriveSlot, expected carpool.ExpectedDrive) {
	hadConfirmed := slot.IsConfirmed && ids.IsEqual(slot.DriverUserID, tx.ActorID)
	carpool.AssignDriver(slot, carpool.Driver{UserID: &tx.ActorID}, tx.ActorID)
	if !hadConfirmed {
		RecordAgreement(tx, event, slot, expected)
	}
}

// RecordAgreement keeps a queued write from confirming a time or venue that the actor never saw.
func RecordAgreement(tx *writes.Tx, event store.Event, slot *store.DriveSlot, expected carpool.ExpectedDrive) {
	slot.IsConfirmed = !expected.IsOutdated(slot.Direction, event)
	if !slot.IsConfirmed && !event.Cancelled {
		tx.Changes.OutdatedAgreements = append(tx.Changes.OutdatedAgreements, writes.OutdatedAgreement{SlotID: slot.ID, Expected: expected})
	}
}
