import { addDays } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Event, Kid } from '../../services/api/types';
import type { Drive } from '../drives/drives';
import { isTimedEvent } from '../events/events';
import { listEntriesNearRange, listSharedKids, type ScheduleEntry } from '../events/schedule';
import { isSameVenue } from '../events/venues';
import { getSpan, hasOverlap, toTimeInterval, type TimeInterval } from '../intervals';
import type { RowView } from '../row-view';

/** The time that an event takes, or, with `drive`, the time that one of the user's drives takes. */
export interface ConflictSide extends TimeInterval {
  entry: ScheduleEntry;
  drive?: Drive;
}

export interface Conflict {
  id: string;
  /** Ordered by start. */
  sides: [ConflictSide, ConflictSide];
  /** The kids at both events. It is empty when only the user, as the driver, is double booked. */
  kids: Kid[];
  overlap: TimeInterval;
  /** Rounded up. */
  overlapMinutes: number;
}

function buildEventSide(entry: ScheduleEntry): ConflictSide {
  return { entry, startMs: Date.parse(entry.event.start), endMs: Date.parse(entry.event.end) };
}

function listDriveSides(entry: ScheduleEntry): ConflictSide[] {
  return entry.myDrives.map((drive) => ({
    entry,
    drive,
    startMs: Date.parse(drive.slot.departAt),
    endMs: drive.endAt.getTime(),
  }));
}

function buildConflict(first: ConflictSide, second: ConflictSide, kids: Kid[]): Conflict {
  const overlap = {
    startMs: Math.max(first.startMs, second.startMs),
    endMs: Math.min(first.endMs, second.endMs),
  };
  return {
    id: `${first.entry.event.id}/${second.entry.event.id}`,
    sides: first.startMs <= second.startMs ? [first, second] : [second, first],
    kids,
    overlap,
    overlapMinutes: Math.ceil((overlap.endMs - overlap.startMs) / millisecondsInMinute),
  };
}

/** Two events conflict when they overlap, and share a kid or both have the user as a driver. */
function findEventConflict(first: ScheduleEntry, second: ScheduleEntry): Conflict | undefined {
  const [firstSide, secondSide] = [buildEventSide(first), buildEventSide(second)];
  if (!hasOverlap(firstSide, secondSide)) return undefined;
  const kids = listSharedKids(first.kids, second.kids);
  const isDrivingBoth = first.myDrives.length > 0 && second.myDrives.length > 0;
  return kids.length > 0 || isDrivingBoth ? buildConflict(firstSide, secondSide, kids) : undefined;
}

/** Two of the user's drives conflict when they overlap and go to different venues. */
function findDriveConflict(first: ScheduleEntry, second: ScheduleEntry): Conflict | undefined {
  if (isSameVenue(first.event, second.event)) return undefined;
  for (const firstSide of listDriveSides(first)) {
    const secondSide = listDriveSides(second).find((side) => hasOverlap(firstSide, side));
    if (secondSide) return buildConflict(firstSide, secondSide, []);
  }
  return undefined;
}

/** Sweeps the entries by start, and pairs only those whose events or drives can overlap. */
function listCandidatePairs(entries: ScheduleEntry[]): [ScheduleEntry, ScheduleEntry][] {
  const spans = entries
    .map((entry) => ({ entry, ...getSpan([buildEventSide(entry), ...listDriveSides(entry)]) }))
    .sort((first, second) => first.startMs - second.startMs);
  const pairs: [ScheduleEntry, ScheduleEntry][] = [];
  let activeSpans: typeof spans = [];
  for (const span of spans) {
    activeSpans = activeSpans.filter(({ endMs }) => endMs > span.startMs);
    activeSpans.forEach(({ entry }) => pairs.push([entry, span.entry]));
    activeSpans.push(span);
  }
  return pairs;
}

/** Returns at most one conflict for each pair of entries: those that overlap within the range, soonest first. */
export function listConflicts(entries: ScheduleEntry[], from: Date, to: Date): Conflict[] {
  const range = toTimeInterval(from, to);
  return listCandidatePairs(entries.filter(({ event }) => isTimedEvent(event) && !event.cancelled))
    .flatMap(([first, second]) => findEventConflict(first, second) ?? findDriveConflict(first, second) ?? [])
    .filter(({ overlap }) => hasOverlap(overlap, range))
    .sort((first, second) => first.overlap.startMs - second.overlap.startMs);
}

/** Returns the conflicts of `event` that are not over. */
export function listEventConflicts(rows: RowView, event: Event, userId: string, now: Date): Conflict[] {
  const entries = listEntriesNearRange(rows, new Date(event.start), new Date(event.end), userId);
  // A pick-up lasts up to a day after its event.
  return listConflicts(entries, now, addDays(event.end, 1)).filter(({ sides }) =>
    sides.some(({ entry }) => entry.event === event || entry.otherCopies.includes(event)),
  );
}
