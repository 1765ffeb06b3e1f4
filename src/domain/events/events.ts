import { addMinutes, startOfDay } from 'date-fns';

import type { Event, EventSetting, EventType } from '../../services/api/types';
import { formatTime, formatTimeRange, type ClockFormat } from '../dates';
import { joinDetails } from '../text';

export const EVENT_TYPE_LABELS: Record<EventType, string> = {
  practice: 'Practice',
  game: 'Game',
  school: 'School',
  other: 'Other',
};

export const SETTING_LABELS: Record<EventSetting, string | null> = {
  indoor: 'Indoor',
  outdoor: 'Outdoor',
  unknown: null,
};

export function isTimedEvent(event: Event): boolean {
  return !event.allDay && !event.isTimeTbd;
}

/** A game or practice without a time asks its guardians to set one. */
export function needsTime(event: Event): boolean {
  return !isTimedEvent(event) && (event.type === 'game' || event.type === 'practice');
}

/** Returns a Date whose device-local fields are the wall clock at the event's start, in its own zone. */
function getWallClockStart(event: Event): Date {
  // An ISO string without its "Z" is parsed as device time.
  return new Date(addMinutes(event.start, event.utcOffsetMinutes).toISOString().slice(0, -1));
}

/** Returns local midnight of the event's first day. An untimed event keeps its date in every time zone. */
export function getEventDate(event: Event): Date {
  return startOfDay(isTimedEvent(event) ? event.start : getWallClockStart(event));
}

/** Formats device time. It labels a guessed end, and adds the event's own time where the offset differs. */
export function formatEventTime(event: Event, clock: ClockFormat): string {
  if (event.isTimeTbd) return 'Time TBD';
  if (event.allDay) return 'All day';
  const isInOtherZone = event.utcOffsetMinutes !== -new Date(event.start).getTimezoneOffset();
  return joinDetails(
    formatTimeRange(event.start, event.end, clock) + (event.isEndEstimated ? ' (end is a guess)' : ''),
    isInOtherZone && `${formatTime(getWallClockStart(event), clock)} at the venue`,
  );
}
