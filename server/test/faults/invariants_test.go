package faults_test

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"thirdrow/server/api"
	"thirdrow/server/test/testserver"
)

// checkInvariants holds after every complete poll.
func checkInvariants(t assert.TestingT, rows testserver.Rows) {
	checkSeats(t, rows)
	checkDrivers(t, rows)
	checkClaims(t, rows)
	checkOrganizer(t, rows)
	checkOnlyMembersAreNamed(t, rows)
}

func checkSeats(t assert.TestingT, rows testserver.Rows) {
	isKid, isSeated := map[uuid.UUID]bool{}, map[string]bool{}
	for _, kid := range rows.Kids {
		isKid[kid.ID] = true
	}
	for _, slot := range rows.DriveSlots {
		assert.LessOrEqual(t, len(slot.RiderKidIDs), slot.Seats, "riders of slot %s", slot.ID)
		for _, kidID := range slot.RiderKidIDs {
			rideKey := fmt.Sprint(slot.EventID, slot.Direction, kidID)
			assert.True(t, isKid[kidID], "slot %s has a deleted rider", slot.ID)
			assert.False(t, isSeated[rideKey], "slot %s has a rider of another car", slot.ID)
			isSeated[rideKey] = true
		}
	}
}

func checkDrivers(t assert.TestingT, rows testserver.Rows) {
	isPerson, pendingCountsBySlotID := map[uuid.UUID]bool{}, map[uuid.UUID]int{}
	for _, member := range rows.Members {
		isPerson[member.UserID] = true
	}
	for _, standIn := range rows.StandInDrivers {
		isPerson[standIn.ID] = true
	}
	for _, request := range rows.CoverageRequests {
		if request.State == api.CoverageStatePending {
			pendingCountsBySlotID[request.DriveSlotID]++
		}
	}
	for _, slot := range rows.DriveSlots {
		hasOneDriver := isPerson[slot.DriverUserID.GetOrEmpty()] != isPerson[slot.StandInDriverID.GetOrEmpty()]
		pendingCount := pendingCountsBySlotID[slot.ID]
		assert.Equal(t, hasOneDriver, slot.State != api.DriveStateOpen, "driver of slot %s", slot.ID)
		assert.Equal(t, hasOneDriver && pendingCount > 0, slot.State == api.DriveStateCovering, "state of slot %s", slot.ID)
		assert.LessOrEqual(t, pendingCount, 1, "pending requests of slot %s", slot.ID)
	}
}

func checkClaims(t assert.TestingT, rows testserver.Rows) {
	claimCountsBySlotID := map[uuid.UUID]int{}
	for _, claim := range rows.Claims {
		claimCountsBySlotID[claim.SlotID]++
	}
	for _, slot := range rows.SignupSlots {
		assert.LessOrEqual(t, claimCountsBySlotID[slot.ID], slot.Needed, "claims of slot %s", slot.ID)
	}
}

func checkOrganizer(t assert.TestingT, rows testserver.Rows) {
	var ownerIDs, organizerIDs []uuid.UUID
	for _, circle := range rows.Circles {
		ownerIDs = append(ownerIDs, circle.OwnerID)
	}
	for _, member := range rows.Members {
		if member.Role == api.MemberRoleOrganizer {
			organizerIDs = append(organizerIDs, member.UserID)
		}
	}
	assert.Equal(t, ownerIDs, organizerIDs, "organizers")
}

// checkOnlyMembersAreNamed relies on all of the workload's drives and signup slots being in the future.
func checkOnlyMembersAreNamed(t assert.TestingT, rows testserver.Rows) {
	allowedIDs := []uuid.UUID{uuid.Nil}
	for _, member := range rows.Members {
		allowedIDs = append(allowedIDs, member.UserID)
	}
	checkUserIDs := func(entityType string, rowID uuid.UUID, userIDs ...uuid.UUID) {
		assert.Subset(t, allowedIDs, userIDs, "%s row %s names a non-member", entityType, rowID)
	}

	for _, slot := range rows.DriveSlots {
		checkUserIDs("driveSlots", slot.ID, getResponsibleUserID(slot))
	}
	for _, claim := range rows.Claims {
		checkUserIDs("claims", claim.ID, claim.ClaimantUserID.GetOrEmpty())
	}
	for _, kid := range rows.Kids {
		checkUserIDs("kids", kid.ID, kid.GuardianUserIDs...)
	}
	for _, team := range rows.Teams {
		checkUserIDs("teams", team.ID, team.OwnerUserID)
	}
	for _, request := range rows.CoverageRequests {
		if request.State == api.CoverageStatePending {
			checkUserIDs("coverageRequests", request.ID, request.FromUserID)
			checkUserIDs("coverageRequests", request.ID, request.TargetUserIDs...)
		}
	}
}

// getResponsibleUserID returns the driver, the assigner of a stand-in, or uuid.Nil for an open drive.
func getResponsibleUserID(slot api.DriveSlot) uuid.UUID {
	if slot.StandInDriverID.IsNull() {
		return slot.DriverUserID.GetOrEmpty()
	}
	return slot.AssignedByUserID.GetOrEmpty()
}

// checkReminders holds once the jobs have run: the user has one reminder for each drive that they answer for.
func checkReminders(t assert.TestingT, rows testserver.Rows, userID uuid.UUID) {
	var slotIDs, remindedSlotIDs []uuid.UUID
	for _, slot := range rows.DriveSlots {
		if getResponsibleUserID(slot) == userID && !rows.GetEvent(slot.EventID).Cancelled {
			slotIDs = append(slotIDs, slot.ID)
		}
	}
	for _, notification := range rows.Notifications {
		if notification.Kind == api.NotificationKindDriveReminder {
			remindedSlotIDs = append(remindedSlotIDs, notification.RefID)
		}
	}
	assert.ElementsMatch(t, slotIDs, remindedSlotIDs)
}
