import { isSameDay, startOfISOWeek, endOfISOWeek } from 'date-fns';

import { formatShortDate, formatWeekRange, listSevenDates, type ClockFormat } from '../dates';
import { listEntriesNearRange } from '../events/schedule';
import { getDateInEventZone } from '../events/time-zones';
import { compareByDueAt } from '../ordering';
import type { RowView } from '../row-view';
import {
  formatDirectionTitle,
  formatDriveTitle,
  formatRiderNames,
  formatVenueArrivalTime,
} from './drive-text';
import type { Drive } from './drives';
import { formatRideNeed } from './riders';
import { getTripStatus, hasDriver, type Trip } from './trips';

export type RecapScope = 'everyone' | 'mine';

export interface RecapDay {
  date: Date;
  drives: Drive[];
  /** The unsettled rides that no drive shows: a kid in no car, or an event without a time. */
  warnings: string[];
}

export interface WeekRecap {
  scope: RecapScope;
  /** "Jan 11–17". */
  rangeText: string;
  /** Only the days that have a drive or a warning. */
  days: RecapDay[];
  driveCount: number;
  unsettledCount: number;
}

/** An open drive lists only the riders who have no driver in another circle. */
function listTripDrives(trip: Trip): Drive[] {
  if (trip.kind !== 'drive') return [];
  return [hasDriver(trip) ? trip.drive : { ...trip.drive, riders: trip.kids }];
}

function listTripWarnings({ kind, event, direction, kids }: Trip): string[] {
  if (kind === 'drive') return [];
  if (kind === 'timeNotSet') return [`${event.title}: time not set`];
  return [`${formatDirectionTitle(event, direction)}: ${formatRideNeed(kids)}`];
}

function buildRecapDay(date: Date, trips: Trip[]): RecapDay {
  const dayTrips = trips.filter(({ dueAt }) => isSameDay(dueAt, date));
  return { date, drives: dayTrips.flatMap(listTripDrives), warnings: dayTrips.flatMap(listTripWarnings) };
}

/** Covers Monday to Sunday, whatever the device's first weekday. A past trip counts only if it was settled. */
export function buildWeekRecap(
  rows: RowView,
  dateInWeek: Date,
  scope: RecapScope,
  userId: string,
  now: Date,
): WeekRecap {
  const monday = startOfISOWeek(dateInWeek);
  const trips = listEntriesNearRange(rows, monday, endOfISOWeek(monday), userId)
    .flatMap((entry) => entry.trips)
    .filter((trip) => trip.endAt >= now || getTripStatus(trip) === 'confirmed')
    .filter((trip) => scope === 'everyone' || (trip.kind === 'drive' && trip.drive.isMine))
    .sort(compareByDueAt);
  const days = listSevenDates(monday)
    .map((date) => buildRecapDay(date, trips))
    .filter(({ drives, warnings }) => drives.length + warnings.length > 0);
  const drives = days.flatMap((day) => day.drives);
  const warningCount = days.flatMap((day) => day.warnings).length;
  return {
    scope,
    rangeText: formatWeekRange(monday),
    days,
    driveCount: drives.length,
    unsettledCount: drives.filter(({ status }) => status !== 'confirmed').length + warningCount,
  };
}

/** Names the user like any other driver, because someone else reads the text. */
function formatDriveLine(drive: Drive, clock: ClockFormat): string {
  const driverTexts = {
    open: 'NEEDS DRIVER',
    unconfirmed: `${drive.driverName} (unconfirmed)`,
    covering: `${drive.driverName} (needs cover)`,
    confirmed: drive.driverName,
  };
  const venueDate = getDateInEventZone(drive.event, drive.arriveAt);
  const datePrefix = isSameDay(venueDate, drive.arriveAt) ? '' : `${formatShortDate(venueDate)} at `;
  const time = datePrefix + formatVenueArrivalTime(drive, clock);
  return `${time} ${formatDriveTitle(drive)} (${formatRiderNames(drive)}): ${driverTexts[drive.status]}`;
}

export function formatRecapText({ scope, rangeText, days }: WeekRecap, clock: ClockFormat): string {
  const dayTexts = days.map(({ date, drives, warnings }) =>
    [formatShortDate(date), ...drives.map((drive) => formatDriveLine(drive, clock)), ...warnings].join('\n'),
  );
  return [`${scope === 'mine' ? 'My drives' : 'Drives'} for ${rangeText}`, ...dayTexts].join('\n\n');
}
