import { addDays, subHours } from 'date-fns';

import { listDrivesInRange, type Drive } from './drives';
import type { RowView } from './row-view';

const IMMINENT_HOURS = 2;
/** Exceeds IMMINENT_HOURS plus the longest travel time and buffer. */
const SEARCH_DAY_COUNT = 2;

export function isDepartureImminent({ slot }: Drive, now: Date): boolean {
  return now >= subHours(slot.departAt, IMMINENT_HOURS);
}

/** Returns the user's first drive that has not ended, from two hours before its departure. */
export function findNextDrive(rows: RowView, userId: string, now: Date): Drive | undefined {
  return listDrivesInRange(rows, now, addDays(now, SEARCH_DAY_COUNT), userId)
    .sort((first, second) => Date.parse(first.slot.departAt) - Date.parse(second.slot.departAt))
    .find((drive) => drive.isMine && isDepartureImminent(drive, now));
}
