import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/signups';
import type { ImportSeasonInput, SignupSlotInput } from '../../services/api/types';
import type { RowDraft } from '../rows/row-overlay';
import { defineMutation } from './definition';
import { getNextPosition } from './position';

function upsertSlots(draft: RowDraft, circleId: string, sheetId: string, slots: SignupSlotInput[]): void {
  const firstPosition = getNextPosition(draft.listRowsBy('signupSlots', 'sheetId', sheetId));
  slots.forEach((slot, index) => {
    if (draft.getRow('signupSlots', slot.id)) {
      draft.updateRow('signupSlots', slot.id, slot);
    } else {
      draft.insertRow('signupSlots', {
        ...slot,
        circleId,
        sheetId,
        position: firstPosition + index,
        eventId: null,
        cancelled: false,
      });
    }
  });
}

function deleteSlot(draft: RowDraft, slotId: string): void {
  for (const claim of draft.listRowsBy('claims', 'slotId', slotId)) draft.deleteRow('claims', claim.id);
  draft.deleteRow('signupSlots', slotId);
}

function describeSheet(rows: RowView, sheetId: string): string {
  return rows.getRow('signupSheets', sheetId)?.title ?? 'a signup sheet';
}

function describeSlot(rows: RowView, slotId: string | undefined): string {
  return rows.getRow('signupSlots', slotId)?.label ?? 'a slot';
}

export const signupMutations = {
  createTeam: defineMutation({
    send: api.createTeam,
    reduce: (draft, { circleId, input }, { userId }) =>
      draft.insertRow('teams', { ...input, circleId, ownerUserId: userId }),
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Add the team ${input.name}`,
  }),

  createSheet: defineMutation({
    send: api.createSheet,
    reduce(draft, { teamId, input: { id, title, note = '', slots } }, { createdAt }) {
      const circleId = draft.getRow('teams', teamId)?.circleId;
      if (!circleId || draft.getRow('signupSheets', id)) return;
      draft.insertRow('signupSheets', {
        id,
        circleId,
        teamId,
        title,
        note,
        state: 'draft',
        portalToken: '',
        portalUrl: '',
        createdAt,
      });
      upsertSlots(draft, circleId, id, slots);
    },
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Create ${input.title}`,
  }),

  updateSheet: defineMutation({
    send: api.updateSheet,
    reduce(draft, { sheetId, input: { slots = [], slotPatches = [], deletedSlotIds = [], ...fields } }) {
      const sheet = draft.getRow('signupSheets', sheetId);
      if (!sheet) return;
      draft.updateRow('signupSheets', sheetId, fields);
      upsertSlots(draft, sheet.circleId, sheetId, slots);
      for (const patch of slotPatches) draft.updateRow('signupSlots', patch.id, patch);
      for (const slotId of deletedSlotIds) deleteSlot(draft, slotId);
    },
    getItemIds: ({ sheetId }) => [sheetId],
    describe: ({ sheetId }, rows) => `Edit ${describeSheet(rows, sheetId)}`,
  }),

  deleteSheet: defineMutation({
    send: api.deleteSheet,
    reduce(draft, { sheetId }) {
      for (const slot of draft.listRowsBy('signupSlots', 'sheetId', sheetId)) deleteSlot(draft, slot.id);
      draft.deleteRow('signupSheets', sheetId);
    },
    getItemIds: ({ sheetId }) => [sheetId],
    describe: ({ sheetId }, rows) => `Delete ${describeSheet(rows, sheetId)}`,
  }),

  importSeason: defineMutation({
    async send(sendRequest, params: { sheetId: string; input: ImportSeasonInput }) {
      await api.importSeason(sendRequest, params);
    },
    getItemIds: ({ sheetId }) => [sheetId],
    describe: ({ sheetId }, rows) => `Add game days to ${describeSheet(rows, sheetId)}`,
  }),

  closeSheet: defineMutation({
    send: api.closeSheet,
    reduce: (draft, { sheetId }) => draft.updateRow('signupSheets', sheetId, { state: 'finished' }),
    getItemIds: ({ sheetId }) => [sheetId],
    describe: ({ sheetId }, rows) => `Close ${describeSheet(rows, sheetId)}`,
  }),

  createClaim: defineMutation({
    send: api.createClaim,
    reduce(draft, { slotId, input }, { userId, createdAt }) {
      const slot = draft.getRow('signupSlots', slotId);
      if (!slot || draft.listRowsBy('claims', 'slotId', slotId).length >= slot.needed) return;
      draft.insertRow('claims', {
        id: input.id,
        circleId: slot.circleId,
        slotId,
        claimantUserId: input.guestName ? null : (input.claimantUserId ?? userId),
        guestName: input.guestName ?? null,
        createdAt,
      });
    },
    getItemIds: ({ slotId, input }) => [input.id, slotId],
    describe: ({ slotId }, rows) => `Claim ${describeSlot(rows, slotId)}`,
  }),

  deleteClaim: defineMutation({
    send: api.deleteClaim,
    reduce: (draft, { claimId }) => draft.deleteRow('claims', claimId),
    getItemIds({ claimId }, rows) {
      const claim = rows.getRow('claims', claimId);
      return claim ? [claimId, claim.slotId] : [claimId];
    },
    describe: ({ claimId }, rows) => `Release ${describeSlot(rows, rows.getRow('claims', claimId)?.slotId)}`,
  }),
};
