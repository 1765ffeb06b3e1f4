package carpool

import (
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

// reconfirmationShift is the smallest move in time that a driver must agree to again.
const reconfirmationShift = 30 * time.Minute

// Driver is a member or a stand-in. The zero value is no driver.
type Driver struct {
	UserID          *uuid.UUID
	StandInDriverID *uuid.UUID
}

// GetID returns the member's or stand-in's id, or uuid.Nil for no driver.
func (driver Driver) GetID() uuid.UUID {
	switch {
	case driver.UserID != nil:
		return *driver.UserID
	case driver.StandInDriverID != nil:
		return *driver.StandInDriverID
	default:
		return uuid.Nil
	}
}

// GetDriverID returns the id of the slot's member or stand-in, or uuid.Nil for an open slot.
func GetDriverID(slot *store.DriveSlot) uuid.UUID {
	return Driver{UserID: slot.DriverUserID, StandInDriverID: slot.StandInDriverID}.GetID()
}

// GetResponsibleUserID returns the member who answers for the drive and gets its reminder: the
// driver, or whoever assigned the stand-in. It is nil for an open slot.
func GetResponsibleUserID(slot *store.DriveSlot) *uuid.UUID {
	if slot.StandInDriverID != nil {
		return slot.AssignedByUserID
	}
	return slot.DriverUserID
}

// AssignDriver makes a hand-made assignment, which is confirmed only if the driver made it.
func AssignDriver(slot *store.DriveSlot, driver Driver, assignerID uuid.UUID) {
	slot.State = store.DriveStateAssigned
	slot.DriverUserID = driver.UserID
	slot.StandInDriverID = driver.StandInDriverID
	slot.AssignedByUserID = &assignerID
	slot.IsConfirmed = ids.IsEqual(driver.UserID, assignerID)
	slot.RotationID = nil
}

// RecordAnswer confirms the drive, or reopens it if its driver cannot do it.
func RecordAnswer(slot *store.DriveSlot, isAccepted bool) {
	if isAccepted {
		slot.IsConfirmed = true
	} else {
		slot.DeclinedDriverIDs = ids.Merge(slot.DeclinedDriverIDs, GetDriverID(slot))
		ReopenSlot(slot)
	}
}

// ReopenSlot removes the driver.
func ReopenSlot(slot *store.DriveSlot) {
	slot.State = store.DriveStateOpen
	slot.DriverUserID = nil
	slot.StandInDriverID = nil
	slot.AssignedByUserID = nil
	slot.IsConfirmed = false
	slot.RotationID = nil
}

// unconfirmMovedDrives asks every driver but the actor to agree to a drive that moved, and clears
// the refusals of its old time and venue.
func unconfirmMovedDrives(oldEvent store.Event, plan *Plan, actorID uuid.UUID) {
	hasNewDateOrVenue := HasNewDate(oldEvent, plan.Event) || HasNewVenue(oldEvent, plan.Event)
	for _, slot := range plan.ListSlots(Directions...) {
		shift := GetVenueTime(slot.Direction, plan.Event).Sub(GetVenueTime(slot.Direction, oldEvent)).Abs()
		hasMoved := hasNewDateOrVenue || shift >= reconfirmationShift
		if hasMoved {
			slot.DeclinedDriverIDs = nil
		}
		if hasMoved && !ids.IsEqual(slot.DriverUserID, actorID) {
			slot.IsConfirmed = false
		}
	}
}

// unconfirmRestoredDrives asks every driver but the actor to agree again, because one who heard of the
// cancellation can have made other plans.
func unconfirmRestoredDrives(oldEvent store.Event, plan *Plan, actorID uuid.UUID) {
	if !oldEvent.Cancelled || plan.Event.Cancelled {
		return
	}
	for _, slot := range plan.ListSlots(Directions...) {
		if !ids.IsEqual(slot.DriverUserID, actorID) {
			slot.IsConfirmed = false
		}
	}
}
