// Converts the Event Editor's values to request bodies.
import { addDays, differenceInCalendarDays } from 'date-fns';

import type { CreateEventInput, UpdateEventInput } from '../../services/api/types';
import { pickChangedFields } from '../forms/changed-fields';
import { getRuleStartDate, type EventFormValues } from './event-form';
import { listRuleDates, normalizeRule } from './recurrence';

type NewEventFields = Omit<CreateEventInput, 'id' | 'timeZone'>;

function toDetailFields(values: EventFormValues): Omit<NewEventFields, 'start' | 'end' | 'recurrenceRule'> {
  const { title, kidIds, type, sport, setting, locationText, geocodeResult } = values;
  return {
    title,
    kidIds,
    type,
    sport: sport || null,
    setting,
    locationText,
    ...(geocodeResult?.status === 'found' ? geocodeResult.coordinates : { lat: null, lng: null }),
    arrivalOffsetMinutes: Number(values.arrivalOffsetText),
    travelDurationMinutes: Number(values.travelDurationText) || null,
  };
}

export function toEventFields(values: EventFormValues): UpdateEventInput {
  const { hasTime, start, end, recurrenceRule } = values;
  return {
    ...toDetailFields(values),
    ...(hasTime && { start: start.toISOString(), end: end.toISOString() }),
    recurrenceRule: recurrenceRule && normalizeRule(recurrenceRule),
  };
}

/** A series is sent with the times of its first event, so that the pending event shows on the right day. */
export function toNewEventFields(values: EventFormValues): NewEventFields {
  const { start, end, recurrenceRule: rule } = values;
  const [firstDate = start] = rule ? listRuleDates(rule, getRuleStartDate(rule, start, undefined)) : [];
  const shiftDays = differenceInCalendarDays(firstDate, start);
  return {
    ...toDetailFields(values),
    start: addDays(start, shiftDays).toISOString(),
    end: addDays(end, shiftDays).toISOString(),
    ...(rule && { recurrenceRule: normalizeRule(rule) }),
  };
}

export function toUpdateInput(savedValues: EventFormValues, values: EventFormValues): UpdateEventInput {
  const fields = toEventFields(values);
  const input = pickChangedFields(toEventFields(savedValues), fields);
  // The server clears the coordinates of a changed text, and takes `lat` and `lng` only as a pair.
  const hasNewVenue = 'locationText' in input || 'lat' in input || 'lng' in input;
  return hasNewVenue ? { ...input, lat: fields.lat, lng: fields.lng } : input;
}
