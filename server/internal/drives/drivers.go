package drives

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/access"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/schedule"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// Rejections that coverage requests share.
var (
	ErrAlreadyCovered = apperror.New(apperror.Conflict, "already_covered", "Already covered")
	ErrEventCancelled = apperror.New(apperror.Conflict, "event_cancelled", "This event was cancelled, so it needs no driver.")
)

var (
	errDriverChanged = apperror.New(apperror.Conflict, "driver_changed", "This drive’s driver has changed. Take another look.")
	errCannotAnswer  = apperror.NewForbidden("Only the driver can answer for this drive.")
)

// TakeDriveSlot makes the caller the driver, unless someone else holds the drive.
func (s *Service) TakeDriveSlot(ctx context.Context, slotID uuid.UUID, expected carpool.ExpectedDrive) error {
	return s.editSlot(ctx, slotID, func(edit planEdit, slot *store.DriveSlot) error {
		if edit.plan.Event.Cancelled {
			return ErrEventCancelled
		}
		if slot.State != store.DriveStateOpen && !ids.IsEqual(slot.DriverUserID, edit.actor.UserID) {
			return ErrAlreadyCovered
		}
		AssignToActor(edit.tx, edit.plan.Event, slot, expected)
		return nil
	})
}

// AssignDriver sets, replaces or removes the driver whom the caller saw.
func (s *Service) AssignDriver(ctx context.Context, slotID uuid.UUID, input api.AssignDriverInput) error {
	driver := carpool.Driver{UserID: input.UserID, StandInDriverID: input.StandInDriverID}
	expectedDriverID, _ := input.ExpectedDriverID.Get() // Null is uuid.Nil, which is no driver.
	expected := carpool.ExpectedDrive{ArriveAt: input.ExpectedArriveAt, LocationText: input.ExpectedLocationText}

	return s.editSlot(ctx, slotID, func(edit planEdit, slot *store.DriveSlot) error {
		if carpool.GetDriverID(slot) == driver.GetID() {
			return nil
		}
		if err := checkExpectedDriver(slot, expectedDriverID); err != nil {
			return err
		}
		if err := access.CheckCanChangeDriver(ctx, edit.tx, edit.actor, slot); err != nil {
			return err
		}
		if driver == (carpool.Driver{}) {
			carpool.ReopenSlot(slot)
			return nil
		}
		if edit.plan.Event.Cancelled {
			return ErrEventCancelled
		}
		if ids.IsEqual(driver.UserID, edit.actor.UserID) {
			AssignToActor(edit.tx, edit.plan.Event, slot, expected)
		} else {
			carpool.AssignDriver(slot, driver, edit.actor.UserID)
		}
		return access.CheckDriver(ctx, edit.tx, slot.CircleID, driver)
	})
}

// AnswerAssignment records "I'll drive" or "I can't", from the driver or from whoever assigned a stand-in.
func (s *Service) AnswerAssignment(ctx context.Context, slotID uuid.UUID, input api.AnswerAssignmentInput) error {
	expected := carpool.ExpectedDrive{ArriveAt: input.ExpectedArriveAt, LocationText: input.ExpectedLocationText}

	return s.editSlot(ctx, slotID, func(edit planEdit, slot *store.DriveSlot) error {
		if err := checkExpectedDriver(slot, input.ExpectedDriverID); err != nil {
			return err
		}
		if !ids.IsEqual(carpool.GetResponsibleUserID(slot), edit.actor.UserID) {
			return errCannotAnswer
		}
		if !input.IsAccepted {
			edit.tx.Changes.DeclinedSlotID = slotID
			carpool.RecordAnswer(slot, false)
		} else if !slot.IsConfirmed {
			RecordAgreement(edit.tx, edit.plan.Event, slot, expected)
		}
		return nil
	})
}

// checkExpectedDriver keeps an old queued write from replacing a newer one.
func checkExpectedDriver(slot *store.DriveSlot, expectedDriverID uuid.UUID) error {
	switch driverID := carpool.GetDriverID(slot); driverID {
	case expectedDriverID:
		return nil
	case uuid.Nil:
		return fmt.Errorf("expectedDriverId=%s, but the drive is open: %w", expectedDriverID, errDriverChanged)
	default:
		return fmt.Errorf("expectedDriverId=%s, but the driver is %s: %w", expectedDriverID, driverID, ErrAlreadyCovered)
	}
}

// ReopenFutureDrives reopens a former member's drives. The organizer takes over the stand-ins whom
// the member assigned, so that someone still gets their reminders.
func ReopenFutureDrives(ctx context.Context, tx *writes.Tx, member writes.FormerMember) error {
	return schedule.UpdateFutureSlotsOf(ctx, tx, member.CircleID, member.UserID, func(slot *store.DriveSlot) error {
		if slot.DriverUserID != nil {
			carpool.ReopenSlot(slot)
		} else {
			slot.AssignedByUserID = &member.OrganizerID
		}
		return nil
	})
}
