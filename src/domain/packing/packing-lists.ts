import { addDays } from 'date-fns';

import type { Event, PackingItem, PackingList } from '../../services/api/types';
import type { SmsDraft } from '../../services/device/sharing';
import { isMyEvent } from '../events/ownership';
import { compareByPosition, compareNewestFirst } from '../ordering';
import type { RowView } from '../row-view';

export const PACKABLE_DAY_COUNT = 30;

interface PackingProgress {
  checkedCount: number;
  itemCount: number;
}

export function listPackingItems(rows: RowView, listId: string): PackingItem[] {
  return rows.listRowsBy('packingItems', 'listId', listId).sort(compareByPosition);
}

export function getPackingProgress(rows: RowView, listId: string): PackingProgress {
  const items = rows.listRowsBy('packingItems', 'listId', listId);
  return { checkedCount: items.filter((item) => item.checked).length, itemCount: items.length };
}

export function isFullyPacked({ checkedCount, itemCount }: PackingProgress): boolean {
  return itemCount > 0 && checkedCount === itemCount;
}

/** Returns the lists of events that are not over, soonest first, then the other lists and templates, newest first. */
export function listPackingLists(rows: RowView, now: Date): PackingList[] {
  function getDueTime(list: PackingList): number {
    const event = rows.getRow('events', list.eventId);
    return event && !event.cancelled && new Date(event.end) > now
      ? Date.parse(event.start)
      : Number.MAX_SAFE_INTEGER;
  }
  return rows
    .listRows('packingLists')
    .sort((first, second) => getDueTime(first) - getDueTime(second) || compareNewestFirst(first, second));
}

/** Returns the newest of the event's lists. */
export function findEventList(rows: RowView, eventId: string): PackingList | undefined {
  return rows
    .listRowsBy('packingLists', 'eventId', eventId)
    .sort(compareNewestFirst)
    .find((list) => !list.isTemplate);
}

/** Returns the user's own uncancelled events of the next PACKABLE_DAY_COUNT days, soonest first. */
export function listPackableEvents(rows: RowView, userId: string, now: Date): Event[] {
  return rows
    .listEventsInRange(now, addDays(now, PACKABLE_DAY_COUNT))
    .filter((event) => !event.cancelled && isMyEvent(rows, event, userId));
}

/** Returns the new order up to the last index that changes. The server leaves the other items in order. */
export function listReorderedIds(itemIds: readonly string[], fromIndex: number, toIndex: number): string[] {
  const reorderedIds = itemIds.slice(0, Math.max(fromIndex, toIndex) + 1);
  const movedIds = reorderedIds.splice(fromIndex, 1);
  reorderedIds.splice(toIndex, 0, ...movedIds);
  return reorderedIds;
}

/** Returns undefined when no item is unchecked. */
export function buildMissingItemsDraft(rows: RowView, list: PackingList): SmsDraft | undefined {
  const lines = listPackingItems(rows, list.id)
    .filter((item) => !item.checked)
    .map((item) => `- ${item.text}`);
  if (lines.length === 0) return undefined;
  return { recipients: [], body: [`Still to pack for ${list.title}:`, ...lines].join('\n') };
}
