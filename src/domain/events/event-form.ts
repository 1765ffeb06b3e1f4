import { addHours, isSameDay, setHours, startOfDay, startOfHour } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { Circle, Event, RecurrenceRule, UpdateEventInput } from '../../services/api/types';
import type { LocationResult } from '../../services/device/location';
import { getDefaultKidIds, listCircles, listOwnKids } from '../circles/people';
import { createRequiredTextSchema, createTextSchema } from '../forms/field-schemas';
import { isEqualJson } from '../json';
import type { RowView } from '../row-view';
import { getEventDate, isTimedEvent } from './events';
import { findRuleError, getFirstWeekdayDate, normalizeRule, type RuleError } from './recurrence';
import { getDateInEventZone } from './time-zones';
import { toLocationResult } from './venues';

const DEFAULT_START_HOUR = 16;

function createMinutesSchema({ minimum, maximum }: { minimum: number; maximum: number }): z.ZodString {
  const isInRange = (text: string): boolean =>
    /^\d+$/.test(text) && Number(text) >= minimum && Number(text) <= maximum;
  return z
    .string()
    .trim()
    .refine((text) => text === '' || isInRange(text), `Enter ${minimum} to ${maximum} minutes.`);
}

const fieldsSchema = z.object({
  circleId: z.string(),
  title: createRequiredTextSchema(LIMITS.Title, 'Give the event a title.'),
  kidIds: z.array(z.string()),
  type: z.custom<Event['type']>(),
  sport: createTextSchema(LIMITS.CreateEventInput.sport),
  setting: z.custom<Event['setting']>(),
  /** While false, `start` and `end` are a proposal and are not saved. */
  hasTime: z.boolean(),
  start: z.date(),
  end: z.date(),
  recurrenceRule: z.custom<RecurrenceRule | null>(),
  locationText: createTextSchema(LIMITS.LocationText),
  /** Null until `locationText` has been looked up. */
  geocodeResult: z.custom<LocationResult | null>(),
  arrivalOffsetText: createMinutesSchema(LIMITS.ArrivalOffsetMinutes),
  travelDurationText: createMinutesSchema(LIMITS.CreateEventInput.travelDurationMinutes),
});

export type EventFormValues = z.infer<typeof fieldsSchema>;

/** What the form started from. Both are undefined for a new event. */
export interface EditedRows {
  event?: Event;
  savedRule?: RecurrenceRule;
}

/** Returns the date from which the rule counts. A new series starts on its first chosen weekday. */
export function getRuleStartDate(rule: RecurrenceRule, start: Date, event: Event | undefined): Date {
  return event ? getDateInEventZone(event, start) : getFirstWeekdayDate(rule, startOfDay(start));
}

/** An unchanged rule is not checked, because one event may move outside its series' dates. */
export function findFormRuleError(
  rule: RecurrenceRule,
  start: Date,
  { event, savedRule }: EditedRows,
): RuleError | undefined {
  const isUnchanged = savedRule && isEqualJson(normalizeRule(rule), normalizeRule(savedRule));
  return isUnchanged ? undefined : findRuleError(rule, getRuleStartDate(rule, start, event));
}

export function createEventFormSchema(editedRows: EditedRows): typeof fieldsSchema {
  return fieldsSchema
    .refine(({ hasTime, start, end }) => !hasTime || end > start, {
      path: ['end'],
      error: 'The end must be after the start.',
    })
    .refine(
      ({ recurrenceRule, start }) => !recurrenceRule || !findFormRuleError(recurrenceRule, start, editedRows),
      {
        path: ['recurrenceRule'],
      },
    );
}

/** Returns the circle in which the user has the most kids. */
function getDefaultCircleId(rows: RowView, userId: string): string {
  const countOwnKids = ({ id }: Circle): number => listOwnKids(rows, id, userId).length;
  return listCircles(rows).sort((first, second) => countOwnKids(second) - countOwnKids(first))[0]?.id ?? '';
}

/** Fills the form from an event or a request body. Without times, it lasts an hour from `defaultStart`. */
export function toEventFormValues(
  circleId: string,
  fields: UpdateEventInput,
  defaultStart: Date,
): EventFormValues {
  const start = fields.start ? new Date(fields.start) : defaultStart;
  return {
    circleId,
    title: fields.title ?? '',
    kidIds: fields.kidIds ?? [],
    type: fields.type ?? 'practice',
    sport: fields.sport ?? '',
    setting: fields.setting ?? 'unknown',
    hasTime: fields.start !== undefined,
    start,
    end: fields.end ? new Date(fields.end) : addHours(start, 1),
    recurrenceRule: fields.recurrenceRule ? normalizeRule(fields.recurrenceRule) : null,
    locationText: fields.locationText ?? '',
    geocodeResult: toLocationResult(fields),
    arrivalOffsetText: String(fields.arrivalOffsetMinutes || ''),
    travelDurationText: String(fields.travelDurationMinutes ?? ''),
  };
}

/** The event starts at the next full hour, or in the afternoon when `date` is not today. */
export function buildNewEventValues(rows: RowView, userId: string, date: Date, now: Date): EventFormValues {
  const circleId = getDefaultCircleId(rows, userId);
  const start = isSameDay(date, now) ? addHours(startOfHour(now), 1) : setHours(date, DEFAULT_START_HOUR);
  const kidIds = getDefaultKidIds(rows, circleId, userId);
  return { ...toEventFormValues(circleId, { kidIds }, start), hasTime: true };
}

export function buildSavedEventValues(
  event: Event,
  recurrenceRule: RecurrenceRule | undefined,
): EventFormValues {
  const { start, end, ...fields } = event;
  return toEventFormValues(
    event.circleId,
    { ...fields, ...(isTimedEvent(event) && { start, end }), recurrenceRule },
    setHours(getEventDate(event), DEFAULT_START_HOUR),
  );
}
