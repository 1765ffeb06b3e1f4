import { listPackingItems } from '../../domain/packing/packing-lists';
import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/packing';
import type { PackingItemInput } from '../../services/api/types';
import type { RowDraft } from '../rows/row-overlay';
import { defineMutation } from './definition';
import { getNextPosition } from './position';

function insertItem(draft: RowDraft, listId: string, item: PackingItemInput, position: number): void {
  draft.insertRow('packingItems', {
    id: item.id,
    listId,
    text: item.text,
    reason: item.reason ?? null,
    checked: false,
    position,
  });
}

/** The items that `itemIds` does not name follow in their old order. */
function reorderItems(draft: RowDraft, listId: string, itemIds: string[]): void {
  const items = listPackingItems(draft, listId);
  const orderedIds = [...new Set([...itemIds, ...items.map((item) => item.id)])];
  orderedIds.forEach((itemId, position) => draft.updateRow('packingItems', itemId, { position }));
}

function describeList(rows: RowView, listId: string): string {
  return rows.getRow('packingLists', listId)?.title ?? 'a packing list';
}

function describeItem(rows: RowView, itemId: string): string {
  return rows.getRow('packingItems', itemId)?.text ?? 'a packing item';
}

export const packingMutations = {
  createPackingList: defineMutation({
    send: api.createPackingList,
    reduce(draft, { input: { items, ...fields } }, { userId, createdAt }) {
      if (draft.getRow('packingLists', fields.id)) return;
      draft.insertRow('packingLists', {
        eventId: null,
        isTemplate: false,
        forecast: null,
        ...fields,
        ownerUserId: userId,
        createdAt,
      });
      items.forEach((item, position) => insertItem(draft, fields.id, item, position));
    },
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Create ${input.title}`,
  }),

  updatePackingList: defineMutation({
    send: api.updatePackingList,
    reduce(draft, { listId, input: { itemIds, ...fields } }) {
      draft.updateRow('packingLists', listId, fields);
      if (itemIds) reorderItems(draft, listId, itemIds);
    },
    getItemIds: ({ listId }) => [listId],
    describe: ({ listId }, rows) => `Edit ${describeList(rows, listId)}`,
  }),

  deletePackingList: defineMutation({
    send: api.deletePackingList,
    reduce(draft, { listId }) {
      for (const item of listPackingItems(draft, listId)) draft.deleteRow('packingItems', item.id);
      draft.deleteRow('packingLists', listId);
    },
    getItemIds: ({ listId }) => [listId],
    describe: ({ listId }, rows) => `Delete ${describeList(rows, listId)}`,
  }),

  uncheckPackingList: defineMutation({
    send: api.uncheckPackingList,
    reduce(draft, { listId }) {
      for (const item of listPackingItems(draft, listId)) {
        if (item.checked) draft.updateRow('packingItems', item.id, { checked: false });
      }
    },
    getItemIds: ({ listId }) => [listId],
    describe: ({ listId }, rows) => `Uncheck everything on ${describeList(rows, listId)}`,
  }),

  createPackingItem: defineMutation({
    send: api.createPackingItem,
    reduce(draft, { listId, input }) {
      if (!draft.getRow('packingLists', listId)) return;
      insertItem(draft, listId, input, getNextPosition(listPackingItems(draft, listId)));
    },
    getItemIds: ({ listId, input }) => [input.id, listId],
    describe: ({ listId, input }, rows) => `Add ${input.text} to ${describeList(rows, listId)}`,
  }),

  updatePackingItem: defineMutation({
    send: api.updatePackingItem,
    reduce: (draft, { itemId, input }) => draft.updateRow('packingItems', itemId, input),
    getItemIds: ({ itemId }) => [itemId],
    describe({ itemId, input }, rows) {
      if (input.checked === undefined) return `Edit ${describeItem(rows, itemId)}`;
      return `${input.checked ? 'Check' : 'Uncheck'} ${describeItem(rows, itemId)}`;
    },
  }),

  deletePackingItem: defineMutation({
    send: api.deletePackingItem,
    reduce: (draft, { itemId }) => draft.deleteRow('packingItems', itemId),
    getItemIds: ({ itemId }) => [itemId],
    describe: ({ itemId }, rows) => `Remove ${describeItem(rows, itemId)}`,
  }),
};
