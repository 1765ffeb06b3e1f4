import {
  addDays,
  addMinutes,
  differenceInCalendarDays,
  format,
  getISODay,
  isSameDay,
  parseISO,
  startOfDay,
} from 'date-fns';

import type { Event, UpdateEventInput } from '../services/api/types';
import type { Instant } from './dates';
import { getMaxUntilDate, listRuleDates } from './recurrence';
import type { RowView } from './row-view';
import { formatCount } from './text';

/** Returns how far the event's time zone is ahead of the device's. */
export function getZoneDifferenceMinutes(event: Event): number {
  return event.utcOffsetMinutes + new Date(event.start).getTimezoneOffset();
}

/** Returns the date that `instant` has in the event's time zone, as a local midnight. Rules use that zone. */
export function getDateInEventZone(event: Event, instant: Instant = event.start): Date {
  return startOfDay(addMinutes(instant, getZoneDifferenceMinutes(event)));
}

/** Returns `event` and the later events of its series. */
export function listFutureEvents(rows: RowView, event: Event): Event[] {
  if (!event.seriesId) return [event];
  return rows
    .listRowsBy('events', 'seriesId', event.seriesId)
    .filter((other) => Date.parse(other.start) >= Date.parse(event.start));
}

/** Returns the events that the server deletes when `input` applies to all future events. */
export function listDroppedEvents(rows: RowView, event: Event, input: UpdateEventInput): Event[] {
  if (!event.seriesId || input.recurrenceRule === undefined) return [];
  const newDate = getDateInEventZone(event, input.start);
  const shiftDays = differenceInCalendarDays(newDate, getDateInEventZone(event));
  const ruleDates = input.recurrenceRule ? listRuleDates(input.recurrenceRule, newDate) : [newDate];
  const freeTimes = new Set(ruleDates.map((date) => date.getTime()));
  const takeDate = (date: Date): boolean => freeTimes.delete(date.getTime());

  let candidates = listFutureEvents(rows, event);
  if (shiftDays !== 0) {
    takeDate(newDate);
    candidates = candidates.filter(({ id }) => id !== event.id);
  }
  // An event keeps its date, or else moves as far as the edited one did, or else stays if it was edited alone.
  return candidates
    .filter((other) => !takeDate(getDateInEventZone(other)))
    .filter((other) => !takeDate(addDays(getDateInEventZone(other), shiftDays)))
    .filter((other) => other.editedFields.length === 0);
}

/** The server refuses to move a series to a date from which its unchanged rule is over or too long. */
export function canApplyToFuture(rows: RowView, event: Event, input: UpdateEventInput): boolean {
  const series = rows.getRow('series', event.seriesId);
  const oldDate = getDateInEventZone(event);
  const newDate = getDateInEventZone(event, input.start);
  if (!series || input.recurrenceRule !== undefined || isSameDay(oldDate, newDate)) return true;
  const untilDate = parseISO(series.rule.until);
  return oldDate <= untilDate && untilDate <= getMaxUntilDate(newDate);
}

/** Tells the user what applying `input` to all future events does. */
export function describeFutureEdit(rows: RowView, event: Event, input: UpdateEventInput): string {
  const oldDate = getDateInEventZone(event);
  const newDate = getDateInEventZone(event, input.start);
  const isWeekdayMoved = input.recurrenceRule === undefined && getISODay(oldDate) !== getISODay(newDate);
  const droppedCount = listDroppedEvents(rows, event, input).length;
  const hasEventsEditedAlone = listFutureEvents(rows, event).some(
    (other) => other.id !== event.id && other.editedFields.length > 0,
  );
  const sentences = [
    isWeekdayMoved && `${format(oldDate, 'EEEE')}s move to ${format(newDate, 'EEEE')}s.`,
    droppedCount > 0
      ? `Deletes ${formatCount(droppedCount, 'event and its drives', 'events and their drives')}.`
      : 'Drivers and riders stay.',
    hasEventsEditedAlone && 'Events you changed one by one stay as they are.',
  ];
  return sentences.filter(Boolean).join(' ');
}
