import { addDays, addWeeks, format, nextTuesday, parse } from 'date-fns';

import type { Kid } from '../../../src/services/api/types';
import { arrangeEvent, type TestUser } from '../support';

/** Returns the instant of `time`, such as "17:00", `dayOffset` days after the coming Tuesday. */
export function buildInstant(time: string, dayOffset = 0) {
  return parse(time, 'HH:mm', addDays(nextTuesday(new Date()), dayOffset)).toISOString();
}

/** Creates Soccer practice, 17:00 to 18:30, on the coming three Tuesdays. */
export function arrangeSeries(creator: TestUser, kid: Kid) {
  const until = format(addWeeks(buildInstant('17:00'), 2), 'yyyy-MM-dd');
  return arrangeEvent(creator, kid, {
    start: buildInstant('17:00'),
    end: buildInstant('18:30'),
    recurrenceRule: { weekdays: [2], until },
  });
}

export async function listEvents(user: TestUser) {
  const events = await user.listRows('events');
  return events.sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
}

export async function getDriveSlot(user: TestUser, driveSlotId: string) {
  return (await user.listRows('driveSlots')).find(({ id }) => id === driveSlotId)!;
}
