package signups

import (
	"context"
	"fmt"
	"reflect"
	"slices"

	"github.com/google/uuid"

	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

// slotBatch writes any number of slots in a fixed number of round trips.
type slotBatch struct {
	inserts    []store.InsertSignupSlotParams
	updates    []store.UpdateSignupSlotParams
	deletedIDs []uuid.UUID
}

// addUpdate skips an unchanged slot, so that clients do not sync it again.
func (batch *slotBatch) addUpdate(oldSlot, slot store.SignupSlot) {
	if !reflect.DeepEqual(oldSlot, slot) {
		batch.updates = append(batch.updates, store.UpdateSignupSlotParams{
			ID: slot.ID, Date: slot.Date, Label: slot.Label, Needed: slot.Needed, EventID: slot.EventID, Cancelled: slot.Cancelled,
		})
	}
}

func (batch *slotBatch) writeRows(ctx context.Context, tx *writes.Tx) error {
	changedIDs := slices.Clone(batch.deletedIDs)
	for _, update := range batch.updates {
		changedIDs = append(changedIDs, update.ID)
	}
	claims, err := tx.ListClaimsOfSignupSlots(ctx, changedIDs)
	if err != nil {
		return err
	}
	for _, claim := range claims {
		recordClaimant(tx, claim.ClaimantUserID)
	}

	if err := tx.InsertSignupSlot(ctx, batch.inserts).Close(); err != nil {
		return fmt.Errorf("insert signup slots: rowCount=%d: %w", len(batch.inserts), err)
	}
	if err := tx.UpdateSignupSlot(ctx, batch.updates).Close(); err != nil {
		return fmt.Errorf("update signup slots: rowCount=%d: %w", len(batch.updates), err)
	}
	return tx.DeleteSignupSlots(ctx, batch.deletedIDs)
}
