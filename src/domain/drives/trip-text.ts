import type { Kid } from '../../services/api/types';
import { formatTime, type ClockFormat } from '../dates';
import { formatRiderNames } from './drive-text';
import type { Drive } from './drives';
import { formatEventTime } from '../events/events';
import { formatNameList } from '../names';
import type { Trip } from './trips';

export function formatKidNames(kids: readonly Kid[]): string {
  return formatNameList(kids.map((kid) => kid.name));
}

/** When a car must be at the venue: "6:30 PM", "6:30 PM (a guess)" or "Time TBD". */
export function formatTripTime(
  { event, direction, dueAt }: Pick<Trip, 'event' | 'direction' | 'dueAt'>,
  clock: ClockFormat,
): string {
  if (!direction) return formatEventTime(event, clock);
  return formatTime(dueAt, clock) + (direction === 'from' && event.isEndEstimated ? ' (a guess)' : '');
}

/** Names the riders, and also the driver where the status pill does not: "Maya with Sam Okafor". */
export function formatTripPeople(trip: Trip): string {
  if (trip.kind !== 'drive' || trip.drive.status === 'open') return formatKidNames(trip.kids);
  const { status, isMine, driverName } = trip.drive;
  const riderNames = formatRiderNames(trip.drive);
  return status === 'confirmed' ? riderNames : `${riderNames} with ${isMine ? 'you' : driverName}`;
}

/** Says what a drive that is not settled is waiting for. */
export function formatUnsettledReason({ status, isMine, driverName }: Drive): string {
  if (status === 'open') return 'Needs driver';
  if (status === 'covering') return isMine ? 'No cover yet, so you still drive' : `${driverName} needs cover`;
  return isMine ? 'Unconfirmed · can you drive?' : `Unconfirmed · waiting for ${driverName}`;
}
