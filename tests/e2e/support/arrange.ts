import { addDays, set, startOfDay } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { createCircle, joinCircle } from '../../../src/services/api/circles';
import { createEvent } from '../../../src/services/api/events';
import { createKid } from '../../../src/services/api/kids';
import type * as Api from '../../../src/services/api/types';
import type { TestUser } from './test-user';
import { TIME_ZONE } from './time-zone';

async function getRow<Type extends Api.EntityType>(user: TestUser, entityType: Type, id: string) {
  const row = (await user.listRows(entityType)).find((candidate) => candidate.id === id);
  if (!row) throw new Error(`get row: entityType=${entityType} id=${id} is not readable by ${user.email}`);
  return row;
}

/** Creates a circle, named Northside by default, which `members` then join. */
export async function arrangeCircle(organizer: TestUser, members: TestUser[] = [], name = 'Northside') {
  const id = randomUUID();
  await createCircle(organizer.send, { input: { id, name, timeZone: TIME_ZONE } });
  const circle = await getRow(organizer, 'circles', id);
  for (const member of members) await joinCircle(member.send, { input: { inviteCode: circle.inviteCode } });
  return circle;
}

/** Creates a kid, named Maya by default. */
export async function arrangeKid(
  guardian: TestUser,
  circle: Api.Circle,
  overrides: Partial<Api.CreateKidInput> = {},
) {
  const input = { id: randomUUID(), name: 'Maya', color: '#2F6FDE', ...overrides };
  await createKid(guardian.send, { circleId: circle.id, input });
  return getRow(guardian, 'kids', input.id);
}

/**
 * Creates an event for `kid`, and returns it with a drive slot of each direction. The default is
 * Soccer practice, 17:00 to 18:30 tomorrow in real time: after `setClock`, pass `start` and `end`.
 */
export async function arrangeEvent(
  creator: TestUser,
  kid: Api.Kid,
  overrides: Partial<Api.CreateEventInput> = {},
) {
  const tomorrow = addDays(startOfDay(new Date()), 1);
  const input: Api.CreateEventInput = {
    id: randomUUID(),
    title: 'Soccer practice',
    type: 'practice',
    kidIds: [kid.id],
    start: set(tomorrow, { hours: 17 }).toISOString(),
    end: set(tomorrow, { hours: 18, minutes: 30 }).toISOString(),
    timeZone: TIME_ZONE,
    ...overrides,
  };
  await createEvent(creator.send, { circleId: kid.circleId, input });
  const driveSlots = (await creator.listRows('driveSlots')).filter(({ eventId }) => eventId === input.id);
  return {
    event: await getRow(creator, 'events', input.id),
    toSlot: driveSlots.find(({ direction }) => direction === 'to')!,
    fromSlot: driveSlots.find(({ direction }) => direction === 'from')!,
  };
}
