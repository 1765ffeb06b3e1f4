import {
  addDays,
  addMonths,
  areIntervalsOverlapping,
  format,
  isSameMonth,
  max,
  startOfMonth,
} from 'date-fns';

import { listMembers } from '../circles/people';
import { formatTime, type ClockFormat } from '../dates';
import { isSameVenue } from '../events/venues';
import { compareByName } from '../ordering';
import type { RowView } from '../row-view';
import { formatCount } from '../text';
import { getDriverId, listDrivesInRange, type Drive } from './drives';

interface Candidate {
  /** A member's user id, or a stand-in's id. */
  id: string;
  name: string;
}

/** Someone who could take a drive. The figures come only from drives that the viewer can see. */
export interface DriverOption extends Candidate {
  /** The drives that they hold in the month of the drive. */
  monthDriveCount: number;
  /** The end of their overlapping drives. Undefined when they are free. */
  busyUntil: Date | undefined;
}

/** The two directions of one event never conflict, because the driver can stay at the venue. */
function isConflicting(drive: Drive, other: Drive): boolean {
  if (drive.event.id === other.event.id)
    return drive.slot.direction === other.slot.direction && drive.slot.id !== other.slot.id;
  return areIntervalsOverlapping(
    { start: drive.slot.departAt, end: drive.endAt },
    { start: other.slot.departAt, end: other.endAt },
  );
}

function listConflictingDrives(rows: RowView, drive: Drive, userId: string): Drive[] {
  const nearbyDrives = listDrivesInRange(
    rows,
    new Date(drive.slot.departAt),
    addDays(drive.endAt, 1),
    userId,
  );
  return nearbyDrives.filter((other) => isConflicting(drive, other));
}

/** Returns a drive of the user's that rules out `drive`. One trip can serve two events at one venue. */
export function findOverlappingDrive(rows: RowView, drive: Drive, userId: string): Drive | undefined {
  return listConflictingDrives(rows, drive, userId)
    .filter((other) => other.isMine)
    .find(({ event }) => event.id === drive.event.id || !isSameVenue(event, drive.event));
}

function compareOptions(first: DriverOption, second: DriverOption): number {
  return (
    Number(Boolean(first.busyUntil)) - Number(Boolean(second.busyUntil)) ||
    first.monthDriveCount - second.monthDriveCount ||
    compareByName(first, second)
  );
}

function buildOptions(rows: RowView, drive: Drive, userId: string, candidates: Candidate[]): DriverOption[] {
  const monthStart = startOfMonth(drive.arriveAt);
  const monthDrives = listDrivesInRange(rows, monthStart, addMonths(monthStart, 1), userId);
  const conflictingDrives = listConflictingDrives(rows, drive, userId);
  return candidates
    .map(({ id, name }) => {
      const isHeld = ({ slot }: Drive): boolean => getDriverId(slot) === id;
      const endTimes = conflictingDrives.filter(isHeld).map(({ endAt }) => endAt);
      const busyUntil = endTimes.length > 0 ? max(endTimes) : undefined;
      return { id, name, busyUntil, monthDriveCount: monthDrives.filter(isHeld).length };
    })
    .sort(compareOptions);
}

/** Returns the circle's members: the free ones first, then by fewest drives. */
export function listMemberOptions(rows: RowView, drive: Drive, userId: string): DriverOption[] {
  const members = listMembers(rows, drive.slot.circleId);
  const candidates = members.map((member) => ({ id: member.userId, name: member.displayName }));
  return buildOptions(rows, drive, userId, candidates);
}

export function listStandInOptions(rows: RowView, drive: Drive, userId: string): DriverOption[] {
  return buildOptions(
    rows,
    drive,
    userId,
    rows.listRowsBy('standInDrivers', 'circleId', drive.slot.circleId),
  );
}

/** "Driving until about 6:50 PM", "2 drives this month" or "2 drives in March". */
export function formatAvailability(
  option: DriverOption,
  drive: Drive,
  now: Date,
  clock: ClockFormat,
): string {
  if (option.busyUntil) return `Driving until about ${formatTime(option.busyUntil, clock)}`;
  const month = isSameMonth(drive.arriveAt, now) ? 'this month' : `in ${format(drive.arriveAt, 'MMMM')}`;
  return `${formatCount(option.monthDriveCount, 'drive')} ${month}`;
}
