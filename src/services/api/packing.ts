import type { SendRequest } from './client';
import type * as Api from './types';

/** Creates a list or a template. */
export function createPackingList(
  send: SendRequest,
  { input }: { input: Api.CreatePackingListInput },
): Promise<void> {
  return send({ method: 'POST', url: '/packing-lists', data: input });
}

/** Renames or reorders. */
export function updatePackingList(
  send: SendRequest,
  { listId, input }: { listId: string; input: Api.UpdatePackingListInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/packing-lists/${listId}`, data: input });
}

/** Deletes the list with its items. */
export function deletePackingList(send: SendRequest, { listId }: { listId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/packing-lists/${listId}` });
}

/** Unchecks every item. */
export function uncheckPackingList(send: SendRequest, { listId }: { listId: string }): Promise<void> {
  return send({ method: 'POST', url: `/packing-lists/${listId}/uncheck` });
}

/** Appends an item. */
export function createPackingItem(
  send: SendRequest,
  { listId, input }: { listId: string; input: Api.PackingItemInput },
): Promise<void> {
  return send({ method: 'POST', url: `/packing-lists/${listId}/items`, data: input });
}

/** Changes the given fields. */
export function updatePackingItem(
  send: SendRequest,
  { itemId, input }: { itemId: string; input: Api.UpdatePackingItemInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/packing-items/${itemId}`, data: input });
}

/** Removes the item. */
export function deletePackingItem(send: SendRequest, { itemId }: { itemId: string }): Promise<void> {
  return send({ method: 'DELETE', url: `/packing-items/${itemId}` });
}
