import { addDays, startOfDay } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Event, EventSetting, EventType } from '../../services/api/types';
import {
  formatDayWithTime,
  formatRelativeDay,
  formatTime,
  formatTimeRange,
  type ClockFormat,
} from '../dates';
import { joinDetails } from '../text';
import { getWallClockTime, getZoneDifferenceMinutes } from './time-zones';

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

/** Returns local midnight of the event's first day. An untimed event keeps its date in every time zone. */
export function getEventDate(event: Event): Date {
  return startOfDay(isTimedEvent(event) ? event.start : getWallClockTime(event));
}

/** An untimed event takes whole local days, so it stays on its dates in every time zone. `end` is exclusive. */
export function getLocalTimes(event: Event): { start: Date; end: Date } {
  if (isTimedEvent(event)) return { start: new Date(event.start), end: new Date(event.end) };
  const start = getEventDate(event);
  // Rounding absorbs a daylight-saving change.
  const dayCount = Math.round((Date.parse(event.end) - Date.parse(event.start)) / millisecondsInDay);
  return { start, end: addDays(start, Math.max(1, dayCount)) };
}

/** Formats device time. It labels a guessed end, and adds the event's own time where the offset differs. */
export function formatEventTime(event: Event, clock: ClockFormat): string {
  if (event.isTimeTbd) return 'Time TBD';
  if (event.allDay) return 'All day';
  const isInOtherZone = getZoneDifferenceMinutes(event) !== 0;
  return joinDetails(
    formatTimeRange(event.start, event.end, clock) + (event.isEndEstimated ? ' (end is a guess)' : ''),
    isInOtherZone && `${formatTime(getWallClockTime(event), clock)} at the venue`,
  );
}

/** "Tomorrow 9:00 AM". */
export function formatEventStart(event: Event, now: Date, clock: ClockFormat): string {
  if (event.cancelled) return 'Cancelled';
  if (!isTimedEvent(event)) return formatRelativeDay(getEventDate(event), now);
  return formatDayWithTime(event.start, now, formatTime(event.start, clock));
}

export function listEventKidIds(events: Event[]): string[] {
  return [...new Set(events.flatMap((event) => event.kidIds))];
}
