import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { SignupSheet, SignupSlotPatch, UpdateSheetInput } from '../../services/api/types';
import { listCircles } from '../circles/people';
import { hasFields, pickChangedFields } from '../forms/changed-fields';
import { createRequiredTextSchema, createTextSchema } from '../forms/field-schemas';
import type { RowView } from '../row-view';
import { listSheetSlots } from './signups';
import { getDefaultTeamId, teamFieldsSchema } from './team-form';

export const MAX_SLOT_COUNT = LIMITS.CreateSheetInput.slots.maxItems;

export const sheetTitleSchema = createRequiredTextSchema(LIMITS.Title, 'Give the sheet a title.');
export const slotLabelSchema = createRequiredTextSchema(LIMITS.Title, 'Say what to bring or do.');

export const sheetFormSchema = teamFieldsSchema.safeExtend({
  title: sheetTitleSchema,
  note: createTextSchema(LIMITS.LongNote),
  slots: z.array(z.object({ id: z.string(), date: z.string(), label: slotLabelSchema, needed: z.number() })),
});

export type SheetFormValues = z.infer<typeof sheetFormSchema>;

export function buildNewSheetValues(rows: RowView, userId: string): SheetFormValues {
  const circleId = listCircles(rows)[0]?.id ?? '';
  return {
    circleId,
    teamId: getDefaultTeamId(rows, circleId, userId),
    teamName: '',
    title: '',
    note: '',
    slots: [],
  };
}

export function toSheetFormValues(rows: RowView, sheet: SignupSheet): SheetFormValues {
  const { circleId, teamId, title, note } = sheet;
  const slots = listSheetSlots(rows, sheet.id).map(({ id, date, label, needed }) => ({
    id,
    date,
    label,
    needed,
  }));
  return { circleId, teamId, teamName: '', title, note, slots };
}

/** Names only the edited fields, so that a slot keeps following a game that moved in the meantime. */
export function buildSheetUpdate(saved: SheetFormValues, edited: SheetFormValues): UpdateSheetInput {
  const savedSlotsById = new Map(saved.slots.map((slot) => [slot.id, slot]));
  const keptSlotIds = new Set(edited.slots.map((slot) => slot.id));
  const slots = edited.slots.filter(({ id }) => !savedSlotsById.has(id));
  const slotPatches = edited.slots.flatMap((slot): SignupSlotPatch[] => {
    const changedFields = pickChangedFields(savedSlotsById.get(slot.id) ?? slot, slot);
    return hasFields(changedFields) ? [{ id: slot.id, ...changedFields }] : [];
  });
  const deletedSlotIds = saved.slots.map((slot) => slot.id).filter((id) => !keptSlotIds.has(id));
  return pickChangedFields<UpdateSheetInput>(
    { title: saved.title, note: saved.note, slots: [], slotPatches: [], deletedSlotIds: [] },
    { title: edited.title, note: edited.note, slots, slotPatches, deletedSlotIds },
  );
}

/** The inverse of `buildSheetUpdate`, which refills the form from a rejected write. */
export function applySheetUpdate(saved: SheetFormValues, input: UpdateSheetInput): SheetFormValues {
  const { title = saved.title, note = saved.note, slots = [], slotPatches = [], deletedSlotIds = [] } = input;
  const patchedSlots = saved.slots
    .filter(({ id }) => !deletedSlotIds.includes(id))
    .map((slot) => ({ ...slot, ...slotPatches.find(({ id }) => id === slot.id) }));
  return { ...saved, title, note, slots: [...patchedSlots, ...slots] };
}
