import type { Event } from '../../services/api/types';
import { isGuardianOfAny } from '../circles/people';
import { listEventDriveSlots } from '../drives/drives';
import type { RowView } from '../row-view';
import { isClaimedBy } from '../signups/signups';

/** Returns the event's own kids, and those who only ride to or from it. */
export function listAttendingKidIds(rows: RowView, event: Event): string[] {
  const riderKidIds = listEventDriveSlots(rows, event).flatMap((slot) => slot.riderKidIds);
  return [...new Set([...event.kidIds, ...riderKidIds])];
}

export function isDrivingForEvent(rows: RowView, event: Event, userId: string): boolean {
  return listEventDriveSlots(rows, event).some((slot) => slot.driverUserId === userId);
}

function hasClaimForEvent(rows: RowView, event: Event, userId: string): boolean {
  return rows.listRowsBy('signupSlots', 'eventId', event.id).some((slot) => isClaimedBy(rows, slot, userId));
}

/** An event that is not "mine" is look-ahead: it is shown, and causes no notification. */
export function isMyEvent(rows: RowView, event: Event, userId: string): boolean {
  return (
    isGuardianOfAny(rows, listAttendingKidIds(rows, event), userId) ||
    isDrivingForEvent(rows, event, userId) ||
    hasClaimForEvent(rows, event, userId)
  );
}
