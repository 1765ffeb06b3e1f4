// Dates and daylight saving follow the device's time zone, whatever the event's is.
import { addDays, differenceInCalendarDays, getISODay, isSameDay, startOfDay } from 'date-fns';

import type { Instant } from '../../../src/domain/dates';
import { listRuleDates } from '../../../src/domain/events/recurrence';
import {
  getNextRule,
  isEditedAlone,
  listDroppedEvents,
  listFutureEvents,
} from '../../../src/domain/events/series';
import type { Event, RecurrenceRule, UpdateEventInput } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';
import { applyReducer } from '../reducers';
import { requireRow } from '../scopes';
import { changeEventKids, unconfirmChangedDrives } from './drive-slots';

/** Returns the times of `event`, moved to the day of `date`. */
function moveToDate(event: Event, date: Instant): Pick<Event, 'start' | 'end'> {
  const dayCount = differenceInCalendarDays(date, event.start);
  return {
    start: addDays(event.start, dayCount).toISOString(),
    end: addDays(event.end, dayCount).toISOString(),
  };
}

/** Copies the event to each later date of `rule` on which its series has no event. */
function expandSeries({ rows, generateId }: HandlerContext, eventId: string, rule: RecurrenceRule): void {
  const event = requireRow(rows, 'events', eventId);
  const existingEvents = listFutureEvents(rows, event);
  for (const date of listRuleDates(rule, startOfDay(event.start))) {
    if (existingEvents.some(({ start }) => isSameDay(start, date))) continue;
    rows.insertRow('events', { ...event, ...moveToDate(event, date), id: generateId(), editedFields: [] });
  }
}

/**
 * Completes the series that a reducer inserted under `eventId`, an id that the app reads as pending.
 * The first event moves to the first date of `rule`.
 */
export function startSeries(context: HandlerContext, eventId: string, rule: RecurrenceRule): void {
  const { rows } = context;
  const seriesId = context.generateId();
  rows.insertRow('series', { ...requireRow(rows, 'series', eventId), id: seriesId });
  rows.deleteRow('series', eventId);

  const event = requireRow(rows, 'events', eventId);
  const [firstDate = event.start] = listRuleDates(rule, startOfDay(event.start));
  rows.updateRow('events', eventId, { ...moveToDate(event, firstDate), seriesId });
  expandSeries(context, eventId, rule);
}

export function editEvent(context: HandlerContext, event: Event, input: UpdateEventInput): void {
  if (input.kidIds) changeEventKids(context, event, input.expectedKidIds ?? event.kidIds, input.kidIds);
  applyReducer(context, 'updateEvent', { eventId: event.id, input });
  unconfirmChangedDrives(context, event);
}

/** Edits `event` and the later events of its series. Those that were edited alone get only a change of kids. */
export function editFutureEvents(context: HandlerContext, event: Event, input: UpdateEventInput): void {
  const { rows } = context;
  const nextRule = getNextRule(rows, event, input);
  const droppedEvents = listDroppedEvents(rows, event, input);
  const laterEvents = listFutureEvents(rows, event).filter(({ id }) => id !== event.id);
  const { kidIds, expectedKidIds = event.kidIds, ...details } = input;

  editEvent(context, event, input);
  const editedEvent = requireRow(rows, 'events', event.id);
  const shiftDays = differenceInCalendarDays(editedEvent.start, event.start);
  for (const laterEvent of laterEvents) {
    if (kidIds) changeEventKids(context, laterEvent, expectedKidIds, kidIds);
    if (isEditedAlone(laterEvent)) continue;
    const keepsDate = nextRule?.weekdays.includes(getISODay(laterEvent.start)) ?? true;
    const date = addDays(laterEvent.start, keepsDate ? 0 : shiftDays);
    const times = input.start || input.end ? moveToDate(editedEvent, date) : {};
    editEvent(context, laterEvent, { ...details, ...times });
  }

  if (nextRule && event.seriesId) {
    rows.updateRow('series', event.seriesId, { rule: nextRule });
    expandSeries(context, event.id, nextRule);
  }
  for (const { id } of droppedEvents) applyReducer(context, 'deleteEvent', { eventId: id });
}
