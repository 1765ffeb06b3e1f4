import { addDays, endOfDay, parseISO, startOfDay, subDays } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { Event } from '../../services/api/types';
import { listConflicts, type Conflict } from '../conflicts/conflicts';
import { buildDrive, compareByDepartAt, listEventDriveSlots, type Drive } from '../drives/drives';
import { isResponsibleForTrip, isUnsettled, type Trip } from '../drives/trips';
import { listEntriesNearRange, type ScheduleEntry } from '../events/schedule';
import { compareByDueAt } from '../ordering';
import type { RowView } from '../row-view';
import { listClaimedDuties } from '../signups/duties';
import type { SlotSummary } from '../signups/signups';
import type { HubAction } from './action-types';
import { listEndingSeriesEvents } from './ending-series';
import { listHubActions } from './hub-actions';
import { searchUpcomingEvents } from './upcoming-events';

const MAX_COMMITMENT_COUNT = 5;

export type Commitment = { id: string; dueAt: Date } & (
  { kind: 'drive'; drive: Drive } | { kind: 'duty'; duty: SlotSummary }
);

export interface HubSummary {
  actions: HubAction[];
  /** The conflicts of the next seven days that involve an entry of the user's. */
  conflicts: Conflict[];
  /** The user's cancelled events of today and tomorrow that are not over. */
  cancelledEvents: Event[];
  endingSeriesEvents: Event[];
  commitments: Commitment[];
  /** The trips of the next seven days that are not over, soonest first. */
  weekTrips: Trip[];
  /** How many of `weekTrips` the user is responsible for and are not settled. */
  unsettledTripCount: number;
}

function listNextDrives(rows: RowView, userId: string, now: Date): Drive[] {
  const listMyDrives = (event: Event): Drive[] =>
    listEventDriveSlots(rows, event)
      .filter((slot) => slot.driverUserId === userId)
      .map((slot) => buildDrive(rows, event, slot, userId));
  // A pick-up lasts up to a day after its event.
  return searchUpcomingEvents(rows, subDays(now, 1), MAX_COMMITMENT_COUNT, (events) =>
    events
      .flatMap(listMyDrives)
      .filter((drive) => drive.endAt >= now)
      .sort(compareByDepartAt),
  );
}

/** A duty comes before the drives of its day, because it must be ready before leaving. */
function listCommitments(rows: RowView, userId: string, now: Date): Commitment[] {
  const drives = listNextDrives(rows, userId, now).map((drive): Commitment => ({
    kind: 'drive',
    id: drive.slot.id,
    dueAt: new Date(drive.slot.departAt),
    drive,
  }));
  const duties = listClaimedDuties(rows, { userId, today: now }).map((duty): Commitment => ({
    kind: 'duty',
    id: duty.slot.id,
    dueAt: parseISO(duty.slot.date),
    duty,
  }));
  return [...drives, ...duties].sort(compareByDueAt).slice(0, MAX_COMMITMENT_COUNT);
}

function listCancelledEvents(entries: ScheduleEntry[], now: Date): Event[] {
  const tomorrowEnd = endOfDay(addDays(now, 1));
  return entries
    .filter(({ event, isMine }) => event.cancelled && isMine)
    .map(({ event }) => event)
    .filter(({ start, end }) => new Date(end) > now && new Date(start) <= tomorrowEnd);
}

export function findNextEvent(rows: RowView, now: Date): Event | undefined {
  return searchUpcomingEvents(rows, now, 1, (events) =>
    events.filter((event) => new Date(event.start) > now),
  )[0];
}

export function buildHubSummary(rows: RowView, userId: string, now: Date): HubSummary {
  const weekEnd = addDays(startOfDay(now), daysInWeek);
  const entries = listEntriesNearRange(rows, now, weekEnd, userId);
  const weekTrips = entries
    .flatMap((entry) => entry.trips)
    .filter((trip) => trip.endAt >= now && trip.dueAt < weekEnd)
    .sort(compareByDueAt);
  return {
    actions: listHubActions({ rows, userId, now, weekTrips }),
    conflicts: listConflicts(entries, now, weekEnd).filter(({ sides }) =>
      sides.some(({ entry }) => entry.isMine),
    ),
    cancelledEvents: listCancelledEvents(entries, now),
    endingSeriesEvents: listEndingSeriesEvents(rows, userId, now),
    commitments: listCommitments(rows, userId, now),
    weekTrips,
    unsettledTripCount: weekTrips.filter((trip) => isUnsettled(trip) && isResponsibleForTrip(trip, userId))
      .length,
  };
}
