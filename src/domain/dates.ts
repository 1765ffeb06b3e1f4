import {
  addDays,
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameDay,
  isSameMonth,
  isSameYear,
  setISODay,
  startOfWeek,
} from 'date-fns';
import { daysInWeek } from 'date-fns/constants';

import type { LocaleSettings } from '../services/device/runtime';

/** A Date or an RFC 3339 instant. Parse a `YYYY-MM-DD` date with `parseISO` first, which reads it as local. */
export type Instant = Date | string;

export type ClockFormat = Pick<LocaleSettings, 'uses24HourClock'>;

const RELATIVE_DAY_LABELS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "5:00 PM" or "17:00", in device time. */
export function formatTime(instant: Instant, { uses24HourClock }: ClockFormat): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a');
}

/** "5:00–6:30 PM". An end on another day is preceded by its date. */
export function formatTimeRange(start: Instant, end: Instant, clock: ClockFormat): string {
  const endTime = formatTime(end, clock);
  if (!isSameDay(start, end)) return `${formatTime(start, clock)} – ${formatShortDate(end)}, ${endTime}`;
  const sharesDayPeriod = !clock.uses24HourClock && format(start, 'a') === format(end, 'a');
  return `${sharesDayPeriod ? format(start, 'h:mm') : formatTime(start, clock)}–${endTime}`;
}

/** "Tue, Mar 9". */
export function formatShortDate(instant: Instant): string {
  return format(instant, 'EEE, MMM d');
}

/** "Tuesday, March 9". */
export function formatLongDate(instant: Instant): string {
  return format(instant, 'EEEE, MMMM d');
}

/** "Yesterday", "Today", "Tomorrow", or the short date, with the year when it is not that of `now`. */
export function formatRelativeDay(instant: Instant, now: Date): string {
  const yearSuffix = isSameYear(instant, now) ? '' : format(instant, ', yyyy');
  return RELATIVE_DAY_LABELS[differenceInCalendarDays(instant, now)] ?? formatShortDate(instant) + yearSuffix;
}

/** "Today 6:30 PM", or "Thu, Mar 11 at 6:30 PM", where "at" separates the two numbers. */
export function formatDayWithTime(instant: Instant, now: Date, timeText: string): string {
  const separator = differenceInCalendarDays(instant, now) in RELATIVE_DAY_LABELS ? ' ' : ' at ';
  return formatRelativeDay(instant, now) + separator + timeText;
}

/** Returns local midnight of each day in the week of `instant`, from the device's first weekday. */
export function listWeekDates(
  instant: Instant,
  { weekStartsOn }: Pick<LocaleSettings, 'weekStartsOn'>,
): Date[] {
  return listSevenDates(startOfWeek(instant, { weekStartsOn }));
}

export function listSevenDates(firstDate: Date): Date[] {
  return Array.from({ length: daysInWeek }, (_, index) => addDays(firstDate, index));
}

export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "Mar 8–14" or "Mar 29 – Apr 4". */
export function formatWeekRange(weekStart: Date): string {
  const lastDate = addDays(weekStart, daysInWeek - 1);
  return format(weekStart, 'MMM d') + format(lastDate, isSameMonth(weekStart, lastDate) ? '–d' : ' – MMM d');
}

/** "just now", "12 minutes ago". An instant that a clock difference puts after `now` is "just now". */
export function formatTimeAgo(instant: Instant, now: Date): string {
  if (differenceInMinutes(now, instant) < 1) return 'just now';
  return formatDistanceStrict(instant, now, { addSuffix: true, roundingMethod: 'floor' });
}

/** "Tue, Thu". Weekday 1 is Monday. */
export function formatWeekdays(weekdays: number[]): string {
  return weekdays.map((weekday) => format(setISODay(new Date(), weekday), 'EEE')).join(', ');
}
