import type { SendRequest } from './client';
import type * as Api from './types';

/** Creates an event or, with recurrenceRule, a series whose first event has the given id. */
export function createEvent(
  send: SendRequest,
  { circleId, input }: { circleId: string; input: Api.CreateEventInput },
): Promise<void> {
  return send({ method: 'POST', url: `/circles/${circleId}/events`, data: input });
}

/** Changes the given fields. */
export function updateEvent(
  send: SendRequest,
  { eventId, applyTo, input }: { eventId: string; applyTo?: Api.ApplyTo; input: Api.UpdateEventInput },
): Promise<void> {
  return send({ method: 'PATCH', url: `/events/${eventId}`, params: { applyTo }, data: input });
}

/** Deletes the event with its drives. */
export function deleteEvent(
  send: SendRequest,
  { eventId, applyTo }: { eventId: string; applyTo?: Api.ApplyTo },
): Promise<void> {
  return send({ method: 'DELETE', url: `/events/${eventId}`, params: { applyTo } });
}
