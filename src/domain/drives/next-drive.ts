import { addDays, addMinutes, isSameDay, subHours, subMinutes } from 'date-fns';

import type { RowView } from '../row-view';
import { compareByDepartAt, listDrivesInRange, type Drive } from './drives';

const IMMINENT_HOURS = 2;
/** How long after its planned end a driver may still be on the way. */
const GRACE_PERIOD_MINUTES = 30;
/** Exceeds IMMINENT_HOURS plus the longest travel time and buffer. */
const SEARCH_DAY_COUNT = 2;

function isCurrentDrive({ slot, endAt }: Drive, now: Date): boolean {
  return now >= subHours(slot.departAt, IMMINENT_HOURS) && now <= addMinutes(endAt, GRACE_PERIOD_MINUTES);
}

/** Also true for a current drive on the other side of midnight. */
export function isDriveToday(drive: Drive, now: Date): boolean {
  return isSameDay(drive.arriveAt, now) || isCurrentDrive(drive, now);
}

/**
 * Returns the user's first drive, from two hours before its departure until its grace period ends.
 * The grace period ends early once the following departure is that near.
 */
export function findNextDrive(rows: RowView, userId: string, now: Date): Drive | undefined {
  const from = subMinutes(now, GRACE_PERIOD_MINUTES);
  const drives = listDrivesInRange(rows, from, addDays(now, SEARCH_DAY_COUNT), userId)
    .filter((drive) => drive.isMine && isCurrentDrive(drive, now))
    .sort(compareByDepartAt);
  const departingDrive = drives.find(
    ({ slot, endAt }) => now >= subMinutes(slot.departAt, GRACE_PERIOD_MINUTES) && now <= endAt,
  );
  return departingDrive ?? drives[0];
}
