import { addDays, format, isSameDay, isSameMonth, startOfISOWeek, endOfISOWeek } from 'date-fns';

import type { Event } from '../services/api/types';
import { formatShortDate, listWeekDates, type ClockFormat } from './dates';
import { DIRECTION_LABELS, formatArrivalTime, formatDriveTitle, formatRiderNames } from './drive-text';
import { DIRECTIONS, listDrivesInRange, type Drive } from './drives';
import { getEventDate } from './events';
import { buildSeating, formatRideNeed } from './riders';
import type { RowView } from './row-view';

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

function listEventWarnings(rows: RowView, event: Event, userId: string): string[] {
  if (event.isTimeTbd) return [`${event.title}: time not set`];
  return DIRECTIONS.flatMap((direction) => {
    const { unseatedKids } = buildSeating(rows, event, direction, userId);
    if (unseatedKids.length === 0) return [];
    return `${event.title} ${DIRECTION_LABELS[direction].toLowerCase()}: ${formatRideNeed(unseatedKids)}`;
  });
}

function buildRecapDay(rows: RowView, date: Date, scope: RecapScope, userId: string): RecapDay {
  const nextDate = addDays(date, 1);
  const drives = listDrivesInRange(rows, date, nextDate, userId).filter(({ arriveAt }) => arriveAt >= date);
  if (scope === 'mine') return { date, drives: drives.filter(({ isMine }) => isMine), warnings: [] };
  return {
    date,
    drives: drives.filter(({ status, riders }) => status !== 'open' || riders.length > 0),
    warnings: rows
      .listEventsInRange(date, nextDate)
      .filter((event) => !event.cancelled && isSameDay(getEventDate(event), date))
      .flatMap((event) => listEventWarnings(rows, event, userId)),
  };
}

function formatWeekRange(dateInWeek: Date): string {
  const monday = startOfISOWeek(dateInWeek);
  const sunday = endOfISOWeek(dateInWeek);
  return `${format(monday, 'MMM d')}–${format(sunday, isSameMonth(monday, sunday) ? 'd' : 'MMM d')}`;
}

/** Covers Monday to Sunday, whatever the device's first weekday. */
export function buildWeekRecap(
  rows: RowView,
  dateInWeek: Date,
  scope: RecapScope,
  userId: string,
): WeekRecap {
  const days = listWeekDates(dateInWeek, { weekStartsOn: 1 })
    .map((date) => buildRecapDay(rows, date, scope, userId))
    .filter(({ drives, warnings }) => drives.length + warnings.length > 0);
  const drives = days.flatMap((day) => day.drives);
  const warningCount = days.flatMap((day) => day.warnings).length;
  return {
    scope,
    rangeText: formatWeekRange(dateInWeek),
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
  const time = formatArrivalTime(drive, clock);
  return `${time} ${formatDriveTitle(drive)} (${formatRiderNames(drive)}): ${driverTexts[drive.status]}`;
}

export function formatRecapText({ scope, rangeText, days }: WeekRecap, clock: ClockFormat): string {
  const dayTexts = days.map(({ date, drives, warnings }) =>
    [formatShortDate(date), ...drives.map((drive) => formatDriveLine(drive, clock)), ...warnings].join('\n'),
  );
  return [`${scope === 'mine' ? 'My drives' : 'Drives'} for ${rangeText}`, ...dayTexts].join('\n\n');
}
