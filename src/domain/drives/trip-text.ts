import type { ClockFormat } from '../dates';
import { formatEventTime } from '../events/events';
import { formatKidNames } from '../names';
import { formatDirectionTime, formatDrivePeople } from './drive-text';
import type { Drive } from './drives';
import { hasDriver, type Trip } from './trips';

/** When a car must be at the venue: "6:30 PM", "6:30 PM (a guess)" or "Time TBD". */
export function formatTripTime(
  { event, direction }: Pick<Trip, 'event' | 'direction'>,
  clock: ClockFormat,
): string {
  return direction ? formatDirectionTime(event, direction, clock) : formatEventTime(event, clock);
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
