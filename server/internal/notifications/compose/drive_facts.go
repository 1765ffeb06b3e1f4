package compose

import (
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/ids"
	"thirdrow/server/internal/store"
)

// driveChange is one car before and after a write. A car that did not exist, or no longer does, is
// an open slot with no riders.
type driveChange struct {
	oldSlot, newSlot *store.DriveSlot
	// ride is the car's latest state.
	ride      Ride
	isRemoved bool
}

// getExpiry counts the old driver's travel too, which decided whether the app still offered the change.
func (drive driveChange) getExpiry() time.Time {
	slot := *drive.ride.slot
	slot.TravelMinutes = max(drive.oldSlot.TravelMinutes, drive.newSlot.TravelMinutes)
	return carpool.GetDriveExpiry(&slot, drive.ride.event)
}

func listDriveChanges(change carpool.Change) []driveChange {
	absentSlot := &store.DriveSlot{State: store.DriveStateOpen}
	var drives []driveChange
	for _, slot := range change.New.ListSlots(carpool.Directions...) {
		oldSlot := cmp.Or(change.Old.FindSlot(slot.ID), absentSlot)
		drives = append(drives, driveChange{oldSlot: oldSlot, newSlot: slot, ride: newRide(change.New.Event, slot)})
	}
	oldPlan := cmp.Or(change.Old, &carpool.Plan{})
	for _, slot := range oldPlan.ListSlots(carpool.Directions...) {
		if change.New.FindSlot(slot.ID) == nil {
			drives = append(drives, driveChange{oldSlot: slot, newSlot: absentSlot, ride: newRide(oldPlan.Event, slot), isRemoved: true})
		}
	}
	return drives
}

// listDriveFacts returns the changes of driver and riders that concern the recipient.
func (r Recipient) listDriveFacts(write Write, change carpool.Change) []fact {
	if !isActive(change.New) {
		return nil
	}
	var facts []fact
	for _, drive := range listDriveChanges(change) {
		hasNewDriver := carpool.GetDriverID(drive.oldSlot) != carpool.GetDriverID(drive.newSlot)
		hasInheritedStandIn := r.isResponsibleFor(drive.newSlot) && !r.isResponsibleFor(drive.oldSlot)
		if hasNewDriver || hasInheritedStandIn {
			if kind, isConcerned := r.classifyDriverChange(write, drive); isConcerned {
				facts = append(facts, r.describeDriverChange(write, kind, drive))
			}
		} else if kind, isConcerned := r.classifyRiderChange(write, drive); isConcerned {
			facts = append(facts, r.describeRiderChange(write, kind, drive))
		}
	}
	return facts
}

func (r Recipient) classifyDriverChange(write Write, drive driveChange) (kind store.NotificationKind, isConcerned bool) {
	isGuardian := r.isGuardianOfAny(drive.ride.kidIDs)
	for _, request := range write.CoverageRequests {
		isCovered := request.DriveSlotID == drive.ride.slot.ID && request.State == store.CoverageStateCovered
		if isCovered && request.AcceptedBy != nil && (isGuardian || request.FromUserID == r.User.ID) {
			return store.NotificationKindCoverageAccepted, true
		}
		if isCovered && request.FromUserID == r.User.ID {
			return store.NotificationKindDriverChanged, true
		}
	}
	isResponsible := r.isResponsibleFor(drive.oldSlot) || r.isResponsibleFor(drive.newSlot)
	isUrgent := isAbandoned(write, drive) || isImminent(drive.ride, write.Now)
	return store.NotificationKindDriverChanged, isResponsible || (isGuardian && isUrgent)
}

// isAbandoned reports whether the driver left the circle, or is a stand-in who declined on their own page.
func isAbandoned(write Write, drive driveChange) bool {
	hasStandInDeclined := write.ActorID == uuid.Nil && drive.oldSlot.StandInDriverID != nil && drive.newSlot.State == store.DriveStateOpen
	return hasStandInDeclined || slices.Contains(write.FormerMemberIDs, carpool.GetDriverID(drive.oldSlot))
}

func isImminent(ride Ride, now time.Time) bool {
	return ride.getDeadline().Sub(now) <= alertWindow
}

func (r Recipient) describeDriverChange(write Write, kind store.NotificationKind, drive driveChange) fact {
	ride, rideName := drive.ride, formatRideName(drive.ride)
	f := fact{
		kind: kind, subject: newEventSubject(ride.event), dueAt: ride.getDeadline(), expiresAt: drive.getExpiry(),
		namesActor:        ids.IsEqual(drive.newSlot.DriverUserID, write.ActorID),
		outdatesReminder:  r.isResponsibleFor(drive.oldSlot),
		needsConfirmation: r.isResponsibleFor(drive.newSlot) && !drive.newSlot.IsConfirmed,
	}
	isOpen := drive.newSlot.State == store.DriveStateOpen
	if isOpen && len(drive.newSlot.RiderKidIDs) > 0 && !slices.Contains(write.FormerMemberIDs, r.User.ID) {
		f.needsDriverAtText = r.formatVenueTime(ride.direction, ride.event)
	}
	switch {
	case r.isDriverOf(drive.newSlot):
		f.topic, f.title = topicAssigned, "Can you drive "+rideName+"?"
	case kind == store.NotificationKindCoverageAccepted && drive.newSlot.IsConfirmed:
		f.topic, f.title = topicDriver, r.getDriverName(drive.newSlot)+" is covering "+rideName
	case f.needsDriver() && r.isDriverOf(drive.oldSlot):
		f.topic, f.title = topicReopened, "You’re no longer driving "+rideName+", which needs a driver: "+f.needsDriverAtText
	case f.needsDriver():
		f.topic, f.title = topicReopened, rideName+" needs a driver: "+f.needsDriverAtText
	case r.isDriverOf(drive.oldSlot):
		f.topic, f.title = topicUnassigned, "You’re no longer driving "+rideName
	case isOpen:
		f.topic, f.title = topicDriver, r.getDriverName(drive.oldSlot)+" is no longer driving "+rideName
	default:
		f.topic, f.title = topicDriver, r.formatNewDriver(drive.newSlot)+" "+rideName
	}
	f.text = r.formatRide(ride) + " " + r.formatHandover(drive)
	if r.isResponsibleFor(drive.newSlot) {
		f.text += " " + r.formatDepartureSentence(ride, write.Now)
	} else if drive.oldSlot.State == store.DriveStateOpen {
		f.shortText = r.formatRide(ride)
	}
	return f
}

// formatNewDriver never says "is driving" of someone who has not agreed to.
func (r Recipient) formatNewDriver(slot *store.DriveSlot) string {
	switch {
	case r.isDriverOf(slot):
		return "You’ve been asked to drive"
	case slot.IsConfirmed:
		return r.getDriverName(slot) + " is driving"
	case ids.IsEqual(slot.AssignedByUserID, carpool.GetDriverID(slot)):
		return r.getDriverName(slot) + " has yet to confirm driving"
	default:
		return r.getDriverName(slot) + " has been asked to drive"
	}
}

func (r Recipient) formatHandover(drive driveChange) string {
	oldDriver, oldDriverClause := r.getDriverName(drive.oldSlot), r.getDriverName(drive.oldSlot)+" was"
	if r.isDriverOf(drive.oldSlot) {
		oldDriver, oldDriverClause = "you", "You were"
	}
	switch {
	case drive.isRemoved:
		return oldDriverClause + " driving, but that car was removed."
	case drive.newSlot.State == store.DriveStateOpen:
		return oldDriverClause + " driving, and now nobody is."
	case drive.oldSlot.State == store.DriveStateOpen:
		return r.formatNewDriver(drive.newSlot) + "."
	case carpool.GetDriverID(drive.oldSlot) == carpool.GetDriverID(drive.newSlot):
		return r.formatNewDriver(drive.newSlot) + ", and the reminder now comes to you."
	default:
		return r.formatNewDriver(drive.newSlot) + " instead of " + oldDriver + "."
	}
}

// classifyRiderChange treats a kid who enters or leaves a car as a change of that kid's driver.
func (r Recipient) classifyRiderChange(write Write, drive driveChange) (kind store.NotificationKind, isConcerned bool) {
	oldIDs, newIDs := drive.oldSlot.RiderKidIDs, drive.newSlot.RiderKidIDs
	movedKidIDs := slices.Concat(ids.Subtract(oldIDs, newIDs...), ids.Subtract(newIDs, oldIDs...))
	if r.isResponsibleFor(drive.newSlot) {
		return store.NotificationKindScheduleChanged, len(movedKidIDs) > 0
	}
	hasDriver := carpool.GetDriverID(drive.newSlot) != uuid.Nil
	return store.NotificationKindDriverChanged, hasDriver && r.isGuardianOfAny(movedKidIDs) && isImminent(drive.ride, write.Now)
}

func (r Recipient) describeRiderChange(write Write, kind store.NotificationKind, drive driveChange) fact {
	ride := drive.ride
	ride.kidIDs = nil
	car := r.getDriverName(drive.newSlot) + "’s car"
	if r.isDriverOf(drive.newSlot) {
		car = "Your car"
	}
	riders := cmp.Or(r.formatKidNames(drive.newSlot.RiderKidIDs), "no riders")
	oldRiders := cmp.Or(r.formatKidNames(drive.oldSlot.RiderKidIDs), "no riders")
	f := fact{
		kind: kind, topic: topicRiders, subject: newEventSubject(ride.event), dueAt: ride.getDeadline(), expiresAt: drive.getExpiry(),
		title: "Riders changed for " + formatRideName(ride),
		text:  fmt.Sprintf("%s %s now has %s. Before, it had %s.", r.formatRide(ride), car, riders, oldRiders),
	}
	hasNewRider := len(ids.Subtract(drive.newSlot.RiderKidIDs, drive.oldSlot.RiderKidIDs...)) > 0
	if hasNewRider && r.isResponsibleFor(drive.newSlot) && ride.isOverdue(write.Now) {
		f.text += " " + r.formatDepartureSentence(ride, write.Now)
	}
	return f
}
