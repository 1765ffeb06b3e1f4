package signups

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"thirdrow/server/api"
	"thirdrow/server/internal/apperror"
	"thirdrow/server/internal/patch"
	"thirdrow/server/internal/store"
	"thirdrow/server/internal/wording"
	"thirdrow/server/internal/writes"
)

const maxSlotsPerSheet = 500

var errTooManySlots = apperror.NewLimitExceeded("A sheet can have up to 500 slots.")

// slotEditor collects changes to the slots of one sheet.
type slotEditor struct {
	sheet        store.SignupSheet
	rowsByID     map[uuid.UUID]store.ListSignupSlotsOfSheetRow
	nextPosition int
	slotCount    int
	inserts      []store.InsertSignupSlotParams
	changes      slotChanges
}

func loadSlotEditor(ctx context.Context, tx *writes.Tx, sheet store.SignupSheet) (*slotEditor, error) {
	rows, err := tx.ListSignupSlotsOfSheet(ctx, sheet.ID)
	if err != nil {
		return nil, fmt.Errorf("list slots of sheet %s: %w", sheet.ID, err)
	}
	editor := &slotEditor{
		sheet: sheet, rowsByID: map[uuid.UUID]store.ListSignupSlotsOfSheetRow{},
		slotCount: len(rows), changes: slotChanges{},
	}
	for _, row := range rows {
		editor.rowsByID[row.SignupSlot.ID] = row
		editor.nextPosition = max(editor.nextPosition, row.SignupSlot.Position+1)
	}
	return editor, nil
}

// editSlots adds, replaces, patches and deletes slots by id. It ignores a patched or deleted id that is not on the sheet.
func editSlots(ctx context.Context, tx *writes.Tx, sheet store.SignupSheet, edits api.UpdateSheetInput) error {
	editor, err := loadSlotEditor(ctx, tx, sheet)
	if err != nil {
		return err
	}
	for _, input := range edits.Slots {
		row, isStored := editor.rowsByID[input.ID]
		if !isStored {
			editor.addSlot(store.SignupSlot{ID: input.ID, Date: input.Date.Time, Label: input.Label, Needed: input.Needed})
			continue
		}
		if err := editor.patchSlot(row, api.SignupSlotPatch{Date: &input.Date, Label: &input.Label, Needed: &input.Needed}); err != nil {
			return err
		}
	}
	for _, slotPatch := range edits.SlotPatches {
		if row, isStored := editor.rowsByID[slotPatch.ID]; isStored {
			if err := editor.patchSlot(row, slotPatch); err != nil {
				return err
			}
		}
	}
	for _, slotID := range edits.DeletedSlotIDs {
		if row, isStored := editor.rowsByID[slotID]; isStored {
			editor.deleteSlot(row.SignupSlot)
		}
	}
	return editor.saveSlots(ctx, tx)
}

func (editor *slotEditor) addSlot(slot store.SignupSlot) {
	slot.CircleID, slot.SheetID, slot.Position = editor.sheet.CircleID, editor.sheet.ID, editor.nextPosition
	editor.nextPosition++
	editor.slotCount++
	editor.inserts = append(editor.inserts, store.InsertSignupSlotParams(slot))
}

func (editor *slotEditor) deleteSlot(slot store.SignupSlot) {
	editor.slotCount--
	editor.changes.addDeletion(slot)
}

// patchSlot detaches a slot from its game when it gets another date.
func (editor *slotEditor) patchSlot(row store.ListSignupSlotsOfSheetRow, input api.SignupSlotPatch) error {
	slot := row.SignupSlot
	patch.Apply(&slot.Needed, input.Needed)
	if slot.Needed < int(row.ClaimCount) {
		dateText := slot.Date.Format(wording.LongDateLayout)
		message := fmt.Sprintf("%d people have claimed “%s” on %s. Remove a claim first.", row.ClaimCount, slot.Label, dateText)
		cause := apperror.New(apperror.Conflict, "needed_below_claims", message)
		return fmt.Errorf("update slot %s: needed=%d is below claimCount=%d: %w", slot.ID, slot.Needed, row.ClaimCount, cause)
	}
	if input.Date != nil && !slot.Date.Equal(input.Date.Time) {
		slot.Date, slot.EventID, slot.Cancelled = input.Date.Time, nil, false
	}
	patch.Apply(&slot.Label, input.Label)
	editor.changes.addUpdate(row.SignupSlot, slot)
	return nil
}

func (editor *slotEditor) saveSlots(ctx context.Context, tx *writes.Tx) error {
	if editor.slotCount > maxSlotsPerSheet {
		return fmt.Errorf("save sheet %s: slotCount=%d: %w", editor.sheet.ID, editor.slotCount, errTooManySlots)
	}
	if err := tx.InsertSignupSlot(ctx, editor.inserts).Close(); err != nil {
		return fmt.Errorf("insert signup slots: rowCount=%d: %w", len(editor.inserts), err)
	}
	return editor.changes.writeRows(ctx, tx, editor.sheet.CircleID)
}
