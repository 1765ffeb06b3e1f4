import { addMinutes, startOfDay } from 'date-fns';

import type { Event } from '../../services/api/types';
import type { Instant } from '../dates';

export function getDeviceUtcOffsetMinutes(instant: string): number {
  return -new Date(instant).getTimezoneOffset();
}

/** Returns how far the event's time zone is ahead of the device's. */
export function getZoneDifferenceMinutes(event: Event): number {
  return event.utcOffsetMinutes - getDeviceUtcOffsetMinutes(event.start);
}

/** Returns the date that `instant` has in the event's time zone, as a local midnight. Rules use that zone. */
export function getDateInEventZone(event: Event, instant: Instant = event.start): Date {
  return startOfDay(addMinutes(instant, getZoneDifferenceMinutes(event)));
}

/** Returns a Date whose device-local fields are the wall clock of `instant` in the event's own zone. */
export function getWallClockTime(event: Event, instant: Instant = event.start): Date {
  // An ISO string without its "Z" is parsed as device time.
  return new Date(addMinutes(instant, event.utcOffsetMinutes).toISOString().slice(0, -1));
}
