import { isSameDay, parseISO } from 'date-fns';

import type { Event, SignupSlot } from '../../services/api/types';
import { isGuardian, listKidsByIds } from '../circles/people';
import { formatNameList } from '../names';
import type { RowView } from '../row-view';
import { formatCount } from '../text';
import { listAttendingKidIds } from './ownership';
import { getDateInEventZone } from './time-zones';

const MAX_NAMED_KID_COUNT = 6;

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

function describeOtherKids(rows: RowView, events: Event[], userId: string): string {
  const kidIds = new Set(events.flatMap((event) => listAttendingKidIds(rows, event)));
  const kids = listKidsByIds(rows, [...kidIds]).filter((kid) => !isGuardian(kid, userId));
  if (kids.length === 0) return '';
  const names = kids.slice(0, MAX_NAMED_KID_COUNT).map((kid) => kid.name);
  if (kids.length > names.length) names.push(`${kids.length - names.length} more`);
  return `, including ${formatNameList(names)}`;
}

/** Tells the user what goes with `events` when they are deleted. */
export function describeDeletion(rows: RowView, events: Event[], userId: string): string {
  const claimCount = events.reduce((total, event) => total + countDeletedClaims(rows, event), 0);
  const claims = claimCount > 0 ? ` and ${formatCount(claimCount, 'signup claim')}` : '';
  const feedNote = events.some((event) => event.feedId) ? ' The schedule feed won’t bring it back.' : '';
  const otherKids = describeOtherKids(rows, events, userId);
  return `${events.length === 1 ? 'Its' : 'Their'} drives${claims} are removed for everyone${otherKids}.${feedNote}`;
}
