import { isSameDay, parseISO } from 'date-fns';

import type { Event, SignupSlot } from '../../services/api/types';
import type { RowView } from '../row-view';
import { formatCount } from '../text';
import { getDateInEventZone } from './time-zones';

function hasOtherGameOnDate(rows: RowView, event: Event, date: string): boolean {
  if (!event.feedId) return false;
  return rows
    .listRowsBy('events', 'feedId', event.feedId)
    .filter((other) => other.id !== event.id && other.type === 'game')
    .some((game) => isSameDay(getDateInEventZone(game), parseISO(date)));
}

/** A finished sheet keeps its slot, and a slot whose date has another game moves to that game. */
function isDeletedWithEvent(rows: RowView, event: Event, slot: SignupSlot): boolean {
  const isSheetFinished = rows.getRow('signupSheets', slot.sheetId)?.state === 'finished';
  return !isSheetFinished && !hasOtherGameOnDate(rows, event, slot.date);
}

function countDeletedClaims(rows: RowView, event: Event): number {
  return rows
    .listRowsBy('signupSlots', 'eventId', event.id)
    .filter((slot) => isDeletedWithEvent(rows, event, slot))
    .flatMap((slot) => rows.listRowsBy('claims', 'slotId', slot.id)).length;
}

/** Tells the user what goes with `events` when they are deleted. */
export function describeDeletion(rows: RowView, events: Event[]): string {
  const claimCount = events.reduce((total, event) => total + countDeletedClaims(rows, event), 0);
  const claims = claimCount > 0 ? ` and ${formatCount(claimCount, 'signup claim')}` : '';
  const feedNote = events.some((event) => event.feedId) ? ' The schedule feed won’t bring it back.' : '';
  return `${events.length === 1 ? 'Its' : 'Their'} drives${claims} are removed for everyone.${feedNote}`;
}
