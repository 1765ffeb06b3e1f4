import type { Event, Kid, ScheduleFeed } from '../../services/api/types';
import { isGuardian, listKidsByIds, listOwnKids } from '../circles/people';
import type { RowView } from '../row-view';
import { isDrivingForEvent } from './ownership';

/** Returns the user's kids who are in the circle of `row` and not on it. Any member can add those. */
export function listAddableKids(rows: RowView, row: Event | ScheduleFeed, userId: string): Kid[] {
  return listOwnKids(rows, row.circleId, userId).filter((kid) => !row.kidIds.includes(kid.id));
}

/** True if the event, or its feed, has a kid of another family. */
function isSharedEvent(rows: RowView, event: Event, userId: string): boolean {
  const feedKidIds = rows.getRow('scheduleFeeds', event.feedId)?.kidIds ?? [];
  return listKidsByIds(rows, [...event.kidIds, ...feedKidIds]).some((kid) => !isGuardian(kid, userId));
}

interface AttendanceOptions {
  addableKids: Kid[];
  removableKids: Kid[];
}

/** An event with only the user's own kids has no options, because Edit and Cancel cover it. */
export function getAttendanceOptions(
  rows: RowView,
  event: Event,
  userId: string,
  now: Date,
): AttendanceOptions {
  const attendingKids = listKidsByIds(rows, event.kidIds).filter((kid) => isGuardian(kid, userId));
  const isFamilyEvent = attendingKids.length > 0 && !isSharedEvent(rows, event, userId);
  if (isFamilyEvent || !isUpcomingEvent(event, now)) return { addableKids: [], removableKids: [] };
  return { addableKids: listAddableKids(rows, event, userId), removableKids: attendingKids };
}

export function isUpcomingEvent(event: Event, now: Date): boolean {
  return !event.cancelled && new Date(event.end) > now;
}

/** Tells the user what follows when they take their `kid` off `events`. */
export function describeAbsence(rows: RowView, events: Event[], kid: Kid, userId: string): string {
  const isDriving = events.some((event) => isDrivingForEvent(rows, event, userId));
  const driveNote = isDriving ? ' You’re still the driver: ask for cover if you can’t go.' : '';
  return `${kid.name} won’t get a ride, and the other kids’ plans stay. You can add ${kid.name} back later.${driveNote}`;
}
