import { addYears, endOfMonth, startOfMonth, subYears } from 'date-fns';

import type { Event } from '../../services/api/types';
import { getDriverId, listEventDrives } from '../drives/drives';
import { listCircleDrivers, type CircleDriver } from './rotation-drivers';
import type { RowView } from '../row-view';

/** Exceeds the longest series. */
const PLANNED_YEAR_COUNT = 3;

/** `year` is the past 12 months and everything planned. */
export type TallyPeriod = 'month' | 'year';

interface DriverTally extends CircleDriver {
  doneCount: number;
  plannedCount: number;
}

interface DrivingTally {
  /** The circle's current members and stand-ins, highest total first. */
  drivers: DriverTally[];
  /** The upcoming drives without a driver. */
  openCount: number;
}

export function getTallyTotal({ doneCount, plannedCount }: DriverTally): number {
  return doneCount + plannedCount;
}

export function listTallyEvents(rows: RowView, period: TallyPeriod, today: Date): Event[] {
  return period === 'month'
    ? rows.listEventsInRange(startOfMonth(today), endOfMonth(today))
    : rows.listEventsInRange(subYears(today, 1), addYears(today, PLANNED_YEAR_COUNT));
}

/** A drive is done once it has ended. Cancelled events do not count. */
export function buildDrivingTally(
  rows: RowView,
  circleId: string,
  events: Event[],
  userId: string,
  now: Date,
): DrivingTally {
  const drives = events
    .filter((event) => event.circleId === circleId && !event.cancelled)
    .flatMap((event) => listEventDrives(rows, event, userId));
  const drivers = listCircleDrivers(rows, circleId, userId).map((driver) => {
    const ownDrives = drives.filter(({ slot }) => getDriverId(slot) === driver.id);
    const doneCount = ownDrives.filter(({ endAt }) => endAt < now).length;
    return { ...driver, doneCount, plannedCount: ownDrives.length - doneCount };
  });
  return {
    drivers: drivers.sort((first, second) => getTallyTotal(second) - getTallyTotal(first)),
    openCount: drives.filter(({ status, endAt }) => status === 'open' && endAt >= now).length,
  };
}
