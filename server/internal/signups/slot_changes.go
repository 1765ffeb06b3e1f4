package signups

import (
	"context"
	"fmt"
	"maps"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// slotChange is a stored slot before and after a write. newSlot is nil for a deleted one.
type slotChange struct{ oldSlot, newSlot *store.SignupSlot }

// slotChanges holds changes by slot id, and writes them in a fixed number of round trips.
type slotChanges map[uuid.UUID]slotChange

// addUpdate skips an unchanged slot, so that clients do not sync it again.
func (changes slotChanges) addUpdate(oldSlot, newSlot store.SignupSlot) {
	if !reflect.DeepEqual(oldSlot, newSlot) {
		changes[oldSlot.ID] = slotChange{&oldSlot, &newSlot}
	}
}

func (changes slotChanges) addDeletion(slot store.SignupSlot) {
	changes[slot.ID] = slotChange{oldSlot: &slot}
}

func (changes slotChanges) writeRows(ctx context.Context, tx *writes.Tx, circleID uuid.UUID) error {
	if len(changes) == 0 {
		return nil
	}
	if err := changes.recordDuties(ctx, tx); err != nil {
		return err
	}

	var updates []store.UpdateSignupSlotParams
	var deletedIDs []uuid.UUID
	for slotID, change := range changes {
		if slot := change.newSlot; slot == nil {
			deletedIDs = append(deletedIDs, slotID)
		} else {
			updates = append(updates, store.UpdateSignupSlotParams{
				ID: slotID, Date: slot.Date, Label: slot.Label, Needed: slot.Needed, EventID: slot.EventID, Cancelled: slot.Cancelled,
			})
		}
	}
	if err := tx.UpdateSignupSlot(ctx, updates).Close(); err != nil {
		return fmt.Errorf("update signup slots: rowCount=%d: %w", len(updates), err)
	}
	if err := tx.DeleteSignupSlots(ctx, deletedIDs); err != nil {
		return err
	}
	// A past slot that was rescheduled can hold claims of people who have left the circle since.
	_, err := tx.DeleteFutureClaimsOfFormerMembers(ctx, store.DeleteFutureClaimsOfFormerMembersParams{CircleID: circleID, Now: tx.Now})
	return err
}

// recordDuties tells the listeners of the members and guests who have claimed the changed slots.
func (changes slotChanges) recordDuties(ctx context.Context, tx *writes.Tx) error {
	slotIDs := slices.Collect(maps.Keys(changes))
	claims, err := tx.ListMemberClaimsOfSignupSlots(ctx, slotIDs)
	if err != nil {
		return err
	}
	for _, claim := range claims {
		recordDuty(tx, claim.ClaimantUserID, changes[claim.SlotID].oldSlot, changes[claim.SlotID].newSlot)
	}
	guestRows, err := tx.ListGuestsOfSignupSlots(ctx, slotIDs)
	for _, row := range guestRows {
		tx.Changes.GuestDuties = append(tx.Changes.GuestDuties, writes.GuestDutyChange{
			TeamOwnerID: row.OwnerUserID, GuestNames: row.GuestNames, Old: changes[row.SlotID].oldSlot, New: changes[row.SlotID].newSlot,
		})
	}
	return err
}

// recordDuty tells the listeners of a member's duty. userID is nil for a guest, who cannot be notified.
func recordDuty(tx *writes.Tx, userID *uuid.UUID, oldSlot, newSlot *store.SignupSlot) {
	if userID != nil {
		tx.Changes.Duties = append(tx.Changes.Duties, writes.DutyChange{UserID: *userID, Old: oldSlot, New: newSlot})
		tx.Changes.ReminderUserIDs = append(tx.Changes.ReminderUserIDs, *userID)
	}
}
