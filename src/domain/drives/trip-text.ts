import { formatTime, type ClockFormat } from '../dates';
import { formatEventTime } from '../events/events';
import { formatKidNames } from '../names';
import { formatDrivePeople } from './drive-text';
import type { Drive } from './drives';
import { hasDriver, type Trip } from './trips';

/** When a car must be at the venue: "6:30 PM", "6:30 PM (a guess)" or "Time TBD". */
export function formatTripTime(
  { event, direction, dueAt }: Pick<Trip, 'event' | 'direction' | 'dueAt'>,
  clock: ClockFormat,
): string {
  if (!direction) return formatEventTime(event, clock);
  return formatTime(dueAt, clock) + (direction === 'from' && event.isEndEstimated ? ' (a guess)' : '');
}

/** Says what a drive that is not settled is waiting for. */
export function formatUnsettledReason({ status, isMine, driverName }: Drive): string {
  if (status === 'open') return 'Needs driver';
  if (status === 'covering') return isMine ? 'No cover yet, so you still drive' : `${driverName} needs cover`;
  return isMine ? 'Unconfirmed · can you drive?' : `Unconfirmed · waiting for ${driverName}`;
}

export function formatTripPeople(trip: Trip): string {
  return trip.kind === 'drive' && hasDriver(trip) ? formatDrivePeople(trip.drive) : formatKidNames(trip.kids);
}
