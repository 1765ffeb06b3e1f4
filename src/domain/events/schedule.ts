import { addDays, subDays } from 'date-fns';

import type { Event, Kid } from '../../services/api/types';
import type { Drive } from '../drives/drives';
import { isMyEvent, listAttendingKidIds } from './ownership';
import { listKidsByIds } from '../circles/people';
import type { RowView } from '../row-view';
import { hasDriver, listEventTrips, mergeTrips, type Trip } from '../drives/trips';
import { listUniqueBy } from '../arrays';

/** Travel, the arrival offset and the lead buffer place a drive less than this far outside its event. */
const RANGE_MARGIN_DAYS = 2;

/** An event as one user sees it. A kid's events with the same title and start are one entry. */
export interface ScheduleEntry {
  /** The first copy that has a driver, or else the first copy. */
  event: Event;
  otherCopies: Event[];
  /** The event's kids and its riders, once for each `profileId`. */
  kids: Kid[];
  trips: Trip[];
  myDrives: Drive[];
  /** False for a look-ahead entry. */
  isMine: boolean;
}

interface CopyGroup {
  events: [Event, ...Event[]];
  kids: Kid[];
}

export function listSharedKids(first: readonly Kid[], second: readonly Kid[]): Kid[] {
  return first.filter((kid) => second.some(({ profileId }) => profileId === kid.profileId));
}

function groupCopies(rows: RowView, events: Event[]): CopyGroup[] {
  const groupsByKey = new Map<string, CopyGroup[]>();
  for (const event of events) {
    const key = `${Date.parse(event.start)}/${event.cancelled}/${event.title.toLowerCase()}`;
    const kids = listKidsByIds(rows, listAttendingKidIds(rows, event));
    const groups = groupsByKey.get(key) ?? [];
    const group = groups.find((candidate) => listSharedKids(candidate.kids, kids).length > 0);
    if (group) {
      group.events.push(event);
      group.kids = listUniqueBy([...group.kids, ...kids], (kid) => kid.profileId);
    } else {
      groupsByKey.set(key, [...groups, { events: [event], kids }]);
    }
  }
  return [...groupsByKey.values()].flat();
}

function buildEntry(rows: RowView, { events, kids }: CopyGroup, userId: string): ScheduleEntry {
  const trips = mergeTrips(events.flatMap((copy) => listEventTrips(rows, copy, userId)));
  const event = trips.find(hasDriver)?.event ?? events[0];
  return {
    event,
    otherCopies: events.filter((copy) => copy !== event),
    kids,
    trips,
    myDrives: trips.flatMap((trip) => (trip.kind === 'drive' && trip.drive.isMine ? trip.drive : [])),
    isMine: events.some((copy) => isMyEvent(rows, copy, userId)),
  };
}

/**
 * Returns, ordered by start, every entry of the user's circles whose event or drives overlap the range,
 * and some that are only near it.
 */
export function listEntriesNearRange(rows: RowView, from: Date, to: Date, userId: string): ScheduleEntry[] {
  const events = rows.listEventsInRange(subDays(from, RANGE_MARGIN_DAYS), addDays(to, RANGE_MARGIN_DAYS));
  return groupCopies(rows, events).map((group) => buildEntry(rows, group, userId));
}
