import { addHours, startOfHour } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '../services/api/limits';
import type { CreateEventInput, UpdateEventInput } from '../services/api/types';
import { createRequiredTextSchema, createTextSchema } from './field-schemas';
import { listCircleKids } from './people';
import type { RowView } from './row-view';

export const eventFormSchema = z
  .object({
    circleId: z.string(),
    title: createRequiredTextSchema(LIMITS.Title, 'Give the event a title.'),
    kidIds: z.array(z.string()),
    type: z.enum(['practice', 'game', 'school', 'other']),
    start: z.date(),
    end: z.date(),
    locationText: createTextSchema(LIMITS.LocationText),
  })
  .refine(({ start, end }) => end > start, { path: ['end'], error: 'The end must be after the start.' });

export type EventFormValues = z.infer<typeof eventFormSchema>;

/** Preselects the user's kid when they have exactly one in the circle. */
export function getDefaultKidIds(rows: RowView, circleId: string, userId: string): string[] {
  const ownKids = listCircleKids(rows, circleId).filter((kid) => kid.guardianUserIds.includes(userId));
  return ownKids.length === 1 ? ownKids.map((kid) => kid.id) : [];
}

/** Fills the form from an event or a request body. Without times, it lasts an hour from the next full hour. */
export function toEventFormValues(circleId: string, fields: UpdateEventInput, now: Date): EventFormValues {
  const start = fields.start ? new Date(fields.start) : addHours(startOfHour(now), 1);
  return {
    circleId,
    title: fields.title ?? '',
    kidIds: fields.kidIds ?? [],
    type: fields.type ?? 'practice',
    start,
    end: fields.end ? new Date(fields.end) : addHours(start, 1),
    locationText: fields.locationText ?? '',
  };
}

export function toEventFields({
  circleId,
  start,
  end,
  ...fields
}: EventFormValues): Omit<CreateEventInput, 'id' | 'timeZone'> {
  return { ...fields, start: start.toISOString(), end: end.toISOString() };
}
