package schedule

import (
	"cmp"
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"thirdrow/server/internal/carpool"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/writes"
)

func saveChanges(ctx context.Context, tx *writes.Tx, changes []carpool.Change) error {
	driversByID, err := LoadUsersByID(ctx, tx, listDriverUserIDs(changes))
	if err != nil {
		return err
	}
	for _, change := range changes {
		if err := reopenDrivesOfFormerDrivers(ctx, tx, change); err != nil {
			return err
		}
		carpool.ReconcilePlan(change, driversByID, tx.ActorID)
	}
	if err := reconcileCoverage(ctx, tx, changes); err != nil {
		return err
	}

	var batch rowBatch
	for _, change := range changes {
		if !reflect.DeepEqual(change.Old, change.New) {
			batch.addChangedRows(change)
			tx.Changes.RecordPlan(change)
		}
	}
	return batch.writeRows(ctx, tx)
}

type rowBatch struct {
	events         []store.UpsertEventParams
	slots          []store.UpsertDriveSlotParams
	deletedSlotIDs []uuid.UUID
}

func (batch *rowBatch) addChangedRows(change carpool.Change) {
	oldPlan := cmp.Or(change.Old, &carpool.Plan{})
	if !reflect.DeepEqual(oldPlan.Event, change.New.Event) {
		batch.events = append(batch.events, store.UpsertEventParams(change.New.Event))
	}
	for _, slot := range change.New.Slots {
		if !reflect.DeepEqual(oldPlan.FindSlot(slot.ID), &slot) {
			batch.slots = append(batch.slots, store.UpsertDriveSlotParams(slot))
		}
	}
	for _, oldSlot := range oldPlan.Slots {
		if change.New.FindSlot(oldSlot.ID) == nil {
			batch.deletedSlotIDs = append(batch.deletedSlotIDs, oldSlot.ID)
		}
	}
}

// writeRows relies on Close, which runs a pgx batch to its end and returns its first error.
func (batch *rowBatch) writeRows(ctx context.Context, tx *writes.Tx) error {
	if len(batch.events) > 0 {
		if err := tx.UpsertEvent(ctx, batch.events).Close(); err != nil {
			return fmt.Errorf("upsert events: rowCount=%d: %w", len(batch.events), err)
		}
	}
	if len(batch.slots) > 0 {
		if err := tx.UpsertDriveSlot(ctx, batch.slots).Close(); err != nil {
			return fmt.Errorf("upsert drive slots: rowCount=%d: %w", len(batch.slots), err)
		}
	}
	if len(batch.deletedSlotIDs) > 0 {
		return tx.DeleteDriveSlots(ctx, batch.deletedSlotIDs)
	}
	return nil
}
