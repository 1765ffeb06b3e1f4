import { addMilliseconds, differenceInMilliseconds, differenceInMinutes, format } from 'date-fns';

import { formatIsoDate } from '../../domain/dates';
import { getArriveAt } from '../../domain/drives/drives';
import { resolveKidIds } from '../../domain/events/kid-change';
import { listFutureEvents } from '../../domain/events/series';
import {
  getDateInEventZone,
  getDeviceUtcOffsetMinutes,
  getZoneDifferenceMinutes,
} from '../../domain/events/time-zones';
import * as api from '../../services/api/events';
import type { Event, RecurrenceRule, UpdateEventInput } from '../../services/api/types';
import type { RowDraft } from '../rows/row-overlay';
import { defineMutation } from './definition';
import { describeEvent } from './descriptions';
import { deleteDrive } from './drive-writes';

const EVENT_DEFAULTS = {
  sport: null,
  setting: 'unknown',
  allDay: false,
  isTimeTbd: false,
  isEndEstimated: false,
  locationText: '',
  lat: null,
  lng: null,
  arrivalOffsetMinutes: 0,
  travelDurationMinutes: null,
  noRideDirections: [],
  notRidingKidIds: { to: [], from: [] },
  cancelled: false,
  seriesId: null,
  feedId: null,
  externalUid: null,
  teamId: null,
  editedFields: [],
} satisfies Partial<Event>;

function mergeEventInput(event: Event, { recurrenceRule, ...fields }: UpdateEventInput): Event {
  const merged = { ...event, ...fields };
  if (event.feedId) merged.editedFields = [...new Set([...event.editedFields, ...Object.keys(fields)])];
  if (fields.end) merged.isEndEstimated = false;
  if (Date.parse(merged.start) === Date.parse(event.start)) return merged;

  const isInDeviceZone = getZoneDifferenceMinutes(event) === 0;
  if (isInDeviceZone) merged.utcOffsetMinutes = getDeviceUtcOffsetMinutes(merged.start);
  return { ...merged, allDay: false, isTimeTbd: false };
}

/** Moves each `departAt` with the event, so that an old leave-by time never shows beside a new start. */
function shiftDepartures(draft: RowDraft, previous: Event, next: Event): void {
  for (const slot of draft.listRowsBy('driveSlots', 'eventId', next.id)) {
    const shiftMs = differenceInMilliseconds(
      getArriveAt(next, slot.direction),
      getArriveAt(previous, slot.direction),
    );
    if (shiftMs === 0) continue;
    draft.updateRow('driveSlots', slot.id, {
      departAt: addMilliseconds(slot.departAt, shiftMs).toISOString(),
    });
  }
}

/** Until the server assigns an id, a new series has that of its first event. */
function applyRecurrenceRule(draft: RowDraft, eventId: string, rule: RecurrenceRule): void {
  const event = draft.getRow('events', eventId);
  if (!event) return;
  if (event.seriesId) return draft.updateRow('series', event.seriesId, { rule });
  draft.insertRow('series', {
    id: eventId,
    circleId: event.circleId,
    rule,
    startDate: formatIsoDate(getDateInEventZone(event)),
    startTime: format(event.start, 'HH:mm'),
    durationMin: differenceInMinutes(event.end, event.start),
    timeZone: event.timeZone,
  });
  draft.updateRow('events', eventId, { seriesId: eventId });
}

// The server derives an event's drives and a series' other dates. They appear once the write has synced.
export const eventMutations = {
  createEvent: defineMutation({
    send: api.createEvent,
    reduce(draft, { circleId, input: { recurrenceRule, ...fields } }, { userId }) {
      draft.insertRow('events', {
        ...EVENT_DEFAULTS,
        ...fields,
        circleId,
        createdByUserId: userId,
        utcOffsetMinutes: getDeviceUtcOffsetMinutes(fields.start),
      });
      if (recurrenceRule) applyRecurrenceRule(draft, fields.id, recurrenceRule);
    },
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Add ${input.title}`,
  }),

  updateEvent: defineMutation({
    send: api.updateEvent,
    reduce(draft, { eventId, input }) {
      const event = draft.getRow('events', eventId);
      if (!event) return;
      const updatedEvent = mergeEventInput(event, resolveKidIds(input, event.kidIds));
      draft.updateRow('events', eventId, updatedEvent);
      shiftDepartures(draft, event, updatedEvent);
      if (input.recurrenceRule) applyRecurrenceRule(draft, eventId, input.recurrenceRule);
    },
    getItemIds: ({ eventId }) => [eventId],
    describe: ({ eventId }, rows) => `Edit ${describeEvent(rows, eventId)}`,
  }),

  deleteEvent: defineMutation({
    send: api.deleteEvent,
    reduce(draft, { eventId, applyTo }) {
      const event = draft.getRow('events', eventId);
      if (!event) return;
      for (const { id } of applyTo === 'future' ? listFutureEvents(draft, event) : [event]) {
        for (const slot of draft.listRowsBy('driveSlots', 'eventId', id)) deleteDrive(draft, slot.id);
        draft.deleteRow('events', id);
      }
    },
    getItemIds: ({ eventId }) => [eventId],
    describe: ({ eventId }, rows) => `Delete ${describeEvent(rows, eventId)}`,
  }),
};
