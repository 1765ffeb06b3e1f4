import {
  addDays,
  addWeeks,
  compareAsc,
  differenceInCalendarDays,
  differenceInWeeks,
  format,
  getISODay,
  isSameDay,
  max,
  min,
  parseISO,
} from 'date-fns';

import type { Event, RecurrenceRule, UpdateEventInput } from '../../services/api/types';
import { formatIsoDate } from '../dates';
import type { RowView } from '../row-view';
import { formatCount } from '../text';
import { getMaxUntilDate, listRuleDates } from './recurrence';
import { getDateInEventZone } from './time-zones';

const MAX_LISTED_DATE_COUNT = 3;

/** Returns `event` and the later events of its series. */
export function listFutureEvents(rows: RowView, event: Event): Event[] {
  if (!event.seriesId) return [event];
  return rows
    .listRowsBy('events', 'seriesId', event.seriesId)
    .filter((other) => Date.parse(other.start) >= Date.parse(event.start));
}

/** Such an event is skipped by "all future" edits. A change of its kids does not count. */
export function isEditedAlone(event: Event): boolean {
  return event.editedFields.some((field) => field !== 'kidIds');
}

/** Replaces the weekday of `oldDate` with that of `newDate`, and extends the rule to fit its last event. */
function moveWeekday(rule: RecurrenceRule, oldDate: Date, newDate: Date): RecurrenceRule {
  const untilDate = parseISO(rule.until);
  const lastMovedDate = addWeeks(newDate, differenceInWeeks(untilDate, oldDate));
  return {
    ...rule,
    weekdays: [...rule.weekdays.filter((weekday) => weekday !== getISODay(oldDate)), getISODay(newDate)],
    until: formatIsoDate(max([untilDate, lastMovedDate])),
  };
}

/** Returns the series' rule once `input` applies to all future events, or undefined if no date changes. */
export function getNextRule(
  rows: RowView,
  event: Event,
  input: UpdateEventInput,
): RecurrenceRule | undefined {
  const series = rows.getRow('series', event.seriesId);
  const oldDate = getDateInEventZone(event);
  const newDate = getDateInEventZone(event, input.start);
  if (!series) return undefined;
  if (input.recurrenceRule) return input.recurrenceRule;
  const movedRule = moveWeekday(series.rule, oldDate, newDate);
  if (input.recurrenceRule === null) return { ...movedRule, until: formatIsoDate(newDate) };
  return isSameDay(oldDate, newDate) ? undefined : movedRule;
}

/** Returns the events that the server deletes when `input` applies to all future events. */
export function listDroppedEvents(rows: RowView, event: Event, input: UpdateEventInput): Event[] {
  const rule = getNextRule(rows, event, input);
  if (!rule) return [];
  const oldDate = getDateInEventZone(event);
  const newDate = getDateInEventZone(event, input.start);
  const shiftDays = differenceInCalendarDays(newDate, oldDate);
  const ruleDates = listRuleDates(rule, newDate, min([oldDate, newDate]));
  const unreservedTimes = new Set(ruleDates.map((date) => date.getTime()));
  const reserveDate = (date: Date): boolean => unreservedTimes.delete(date.getTime());

  let candidates = listFutureEvents(rows, event);
  if (shiftDays !== 0) {
    reserveDate(newDate);
    candidates = candidates.filter(({ id }) => id !== event.id);
  }
  // An event keeps its date, or else moves as far as the edited one did, or else stays if it was edited alone.
  return candidates
    .filter((other) => !reserveDate(getDateInEventZone(other)))
    .filter((other) => !reserveDate(addDays(getDateInEventZone(other), shiftDays)))
    .filter((other) => !isEditedAlone(other));
}

/** The server refuses to move a series to a date from which its rule is over or too long. */
export function canApplyToFuture(rows: RowView, event: Event, input: UpdateEventInput): boolean {
  const rule = getNextRule(rows, event, input);
  if (!rule) return true;
  const newDate = getDateInEventZone(event, input.start);
  const untilDate = parseISO(rule.until);
  return newDate <= untilDate && untilDate <= getMaxUntilDate(newDate);
}

/** "Mar 9, Mar 16, Apr 6 and 2 more". */
function formatEventDates(events: Event[]): string {
  const dates = events.map((event) => new Date(event.start)).sort(compareAsc);
  const listedText = dates
    .slice(0, MAX_LISTED_DATE_COUNT)
    .map((date) => format(date, 'MMM d'))
    .join(', ');
  const omittedCount = dates.length - MAX_LISTED_DATE_COUNT;
  return omittedCount > 0 ? `${listedText} and ${omittedCount} more` : listedText;
}

/** Tells the user what applying `input` to all future events does. */
export function describeFutureEdit(rows: RowView, event: Event, input: UpdateEventInput): string {
  const oldDate = getDateInEventZone(event);
  const newDate = getDateInEventZone(event, input.start);
  const isWeekdayMoved = input.recurrenceRule === undefined && getISODay(oldDate) !== getISODay(newDate);
  const droppedCount = listDroppedEvents(rows, event, input).length;
  const eventsEditedAlone = listFutureEvents(rows, event).filter(
    (other) => other.id !== event.id && isEditedAlone(other),
  );
  const changesOnlyKids = Object.keys(input).every((field) => field === 'kidIds');
  const sentences = [
    isWeekdayMoved && `${format(oldDate, 'EEEE')}s move to ${format(newDate, 'EEEE')}s.`,
    droppedCount > 0
      ? `Deletes ${formatCount(droppedCount, 'event and its drives', 'events and their drives')}.`
      : 'Drivers and riders stay.',
    eventsEditedAlone.length > 0 &&
      !changesOnlyKids &&
      `Events changed one by one stay as they are: ${formatEventDates(eventsEditedAlone)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
