package writes

import (
	"context"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
)

// ChangeSet tells the listeners what a write did, so that a module can react to another without
// being imported by it.
type ChangeSet struct {
	// Plans has one entry for each event whose row or drives changed. RecordPlan fills it.
	Plans []carpool.Change
	// CoverageRequests holds the requests that were created or ended, in their new state.
	CoverageRequests []store.CoverageRequest
	// DeclinedCoverageRequests holds the pending requests that lost the last member who could still answer.
	DeclinedCoverageRequests []store.CoverageRequest
	JoinedMembers            []store.Member
	// FormerMembers omits the last member of a circle, whose exit deletes the circle.
	FormerMembers   []FormerMember
	DeletedKids     []store.Kid
	DeletedStandIns []store.StandInDriver
	// DeclinedSlotID is the drive whose driver answered "I can't", and so knows that it is open.
	DeclinedSlotID uuid.UUID
	// OutdatedAgreements holds the drives that the actor agreed to, and that had moved since they saw them.
	OutdatedAgreements []OutdatedAgreement
	// UntoldStandInIDsByUserID names the stand-ins whom each member must tell of this write.
	UntoldStandInIDsByUserID map[uuid.UUID][]uuid.UUID
	Duties                   []DutyChange
	GuestDuties              []GuestDutyChange
	// ReminderUserIDs names users whose reminders are affected by something other than Plans.
	ReminderUserIDs []uuid.UUID
	// RenameCircleID is the circle in which a kid or stand-in got a new name, or uuid.Nil.
	RenameCircleID uuid.UUID
	// NewFeedCreatorID is the member who just added the feed that this write imports, or uuid.Nil.
	NewFeedCreatorID uuid.UUID
	// ClaimantIDsByEventID names the members who held a claim on an event when it changed.
	ClaimantIDsByEventID map[uuid.UUID][]uuid.UUID

	planIndexByEventID map[uuid.UUID]int
}

// FormerMember is a member who left, was removed or deleted their account.
type FormerMember struct {
	store.Member
	// DisplayName is copied here because account deletion erases the user before the listeners run.
	DisplayName string
	// OrganizerID is the user who organizes the circle now, and inherits what needs an owner.
	OrganizerID uuid.UUID
}

// DutyChange is a member's signup slot before and after a write. Old is nil for a new claim, and New
// for a claim or slot that was removed.
type DutyChange struct {
	UserID   uuid.UUID
	Old, New *store.SignupSlot
}

// GuestDutyChange is a signup slot that guests have claimed, before and after a write. New is nil for a deleted slot.
type GuestDutyChange struct {
	TeamOwnerID uuid.UUID
	GuestNames  []string
	Old, New    *store.SignupSlot
}

// OutdatedAgreement is a drive that stays Unconfirmed, and what the actor saw of it.
type OutdatedAgreement struct {
	SlotID   uuid.UUID
	Expected carpool.ExpectedDrive
}

// RecordPlan adds a change. A second change of one event is merged into the first.
func (set *ChangeSet) RecordPlan(change carpool.Change) {
	eventID := change.GetEvent().ID
	if index, isRecorded := set.planIndexByEventID[eventID]; isRecorded {
		set.Plans[index].New = change.New
		return
	}
	if set.planIndexByEventID == nil {
		set.planIndexByEventID = map[uuid.UUID]int{}
	}
	set.planIndexByEventID[eventID] = len(set.Plans)
	set.Plans = append(set.Plans, change)
}

// ForEachFormerMember returns a Listener that calls release for each member whom the write removed.
func ForEachFormerMember(release func(ctx context.Context, tx *Tx, member FormerMember) error) Listener {
	return func(ctx context.Context, tx *Tx) error {
		for _, member := range tx.Changes.FormerMembers {
			if err := release(ctx, tx, member); err != nil {
				return err
			}
		}
		return nil
	}
}
