import type { Page } from '@playwright/test';

import { takeDriveSlot } from '../../src/services/api/drives';
import { updateEvent } from '../../src/services/api/events';
import { arrangeCircle, arrangeEvent, arrangeKid, evaluateFakes, expect, resumeApp, test } from './support';

function listEntries(page: Page) {
  return evaluateFakes(page, ({ calendar }) => [...calendar.entries.values()]);
}

test('an exported entry and its alarm follow a move by another member', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock(new Date('2027-03-08T15:00:00Z'));
  const dana = await createUser('Dana');
  const sam = await createUser('Sam');
  const kid = await arrangeKid(dana, await arrangeCircle(dana, [sam]));
  const { event, toSlot } = await arrangeEvent(dana, kid, {
    start: '2027-03-09T22:00:00Z',
    end: '2027-03-09T23:00:00Z',
  });
  await takeDriveSlot(sam.send, { driveSlotId: toSlot.id });
  const page = await openApp(sam, { path: `/events/${event.id}` });
  await page.getByRole('button', { name: 'Add to calendar' }).click();
  await expect(page.getByRole('button', { name: 'In your calendar' })).toBeVisible();

  await updateEvent(dana.send, {
    eventId: event.id,
    input: { start: '2027-03-10T20:00:00Z', end: '2027-03-10T21:00:00Z' },
  });
  await resumeApp(page);

  await expect
    .poll(() => listEntries(page))
    .toMatchObject([
      { start: new Date('2027-03-10T20:00:00Z'), alarmTimes: [new Date('2027-03-10T19:10:00Z')] },
    ]);
});
