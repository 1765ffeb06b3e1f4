import type { Page } from '@playwright/test';
import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { assignDriver, setRideNeeded } from '../../src/services/api/drives';
import { updateEvent } from '../../src/services/api/events';
import { createStandInDriver } from '../../src/services/api/stand-in-drivers';
import {
  arrangeCircle,
  arrangeEvent,
  arrangeKid,
  evaluateFakes,
  expect,
  resumeApp,
  test,
  type TestUser,
} from './support';

function getLastText(page: Page) {
  return evaluateFakes(page, (fakes) => fakes.smsComposer.drafts.at(-1)?.body ?? '');
}

test('a stand-in is texted a drive and its change, and their “I can’t” reaches the Hub', async ({
  createUser,
  openApp,
  openPage,
}) => {
  const dana = await createUser('Dana');
  const circle = await arrangeCircle(dana);
  const { event } = await arrangeEvent(dana, await arrangeKid(dana, circle));
  await setRideNeeded(dana.send, { eventId: event.id, direction: 'from', input: { isRideNeeded: false } });
  const input = { id: randomUUID(), name: 'Grandma Jo', phone: '312-555-0142' };
  await createStandInDriver(dana.send, { circleId: circle.id, input });
  const { linkUrl } = (await dana.listRows('standInDrivers'))[0]!;
  const page = await openApp(dana);

  await test.step('the assignment text carries the link', async () => {
    await page.getByRole('button', { name: /^Assign/ }).click();
    await page.getByRole('button', { name: /Grandma Jo/ }).click();

    await expect.poll(() => getLastText(page)).toContain(linkUrl);
    await expect(page.getByText('Pending')).toHaveCount(0);
  });

  await test.step('a moved drive stays on the Hub until it is marked as told', async () => {
    const times = {
      start: addHours(event.start, 1).toISOString(),
      end: addHours(event.end, 1).toISOString(),
    };
    await updateEvent(dana.send, { eventId: event.id, input: times });
    await resumeApp(page);

    await page.getByRole('button', { name: 'Send the text to Grandma Jo' }).click();
    await expect.poll(() => getLastText(page)).toMatch(/Moved: Soccer practice drop-off, .* at 6:00 PM/);
    await page.getByRole('button', { name: 'Mark as told' }).click();

    await expect.poll(() => dana.listRows('standInNotices')).toEqual([]);
  });

  await test.step('“I can’t” on the texted page reopens the drive', async () => {
    const standInPage = await openPage();
    await standInPage.goto((await getLastText(page)).split('\n').at(-1)!);
    await standInPage.getByText('I can’t').click();
    await standInPage.getByRole('button', { name: 'Yes, tell the parents' }).click();
    await expect(standInPage.getByRole('status')).toContainText('That drive is off your list.');
    await resumeApp(page);

    await expect(page.getByRole('button', { name: /^Take it/ })).toBeVisible();
  });
});

/** In `guardian`'s only circle, Grandma Jo has tomorrow's pick-up. */
async function arrangeStandInPickUp(guardian: TestUser) {
  const circle = (await guardian.listRows('circles'))[0]!;
  const { event, fromSlot } = await arrangeEvent(guardian, await arrangeKid(guardian, circle));
  const input = { id: randomUUID(), name: 'Grandma Jo', phone: '312-555-0142' };
  await createStandInDriver(guardian.send, { circleId: circle.id, input });
  await assignDriver(guardian.send, {
    driveSlotId: fromSlot.id,
    input: { standInDriverId: input.id, expectedDriverId: null },
  });
  return { event, linkUrl: (await guardian.listRows('standInDrivers'))[0]!.linkUrl };
}

async function confirmAsStandIn(standInPage: Page, linkUrl: string) {
  await standInPage.goto(linkUrl);
  await standInPage.getByRole('button', { name: 'I’ll drive' }).click();
  await expect(standInPage.getByRole('status')).toContainText('You’re confirmed.');
}

test('a restored event corrects the text of its cancellation', async ({ createUser, openApp, openPage }) => {
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const { event, linkUrl } = await arrangeStandInPickUp(dana);
  await confirmAsStandIn(await openPage(), linkUrl);
  await updateEvent(dana.send, { eventId: event.id, input: { cancelled: true } });
  const page = await openApp(dana);
  await page.getByRole('button', { name: 'Send the text to Grandma Jo' }).click();
  await expect.poll(() => getLastText(page)).toContain('Cancelled: Soccer practice pick-up');

  await updateEvent(dana.send, { eventId: event.id, input: { cancelled: false } });
  await resumeApp(page);

  await expect(page.getByText('Still on: Soccer practice pick-up')).toBeVisible();
  await expect(page.getByRole('button', { name: /^They’ll drive/ })).toBeVisible();
});

test('the editor has the card until the stand-in confirms the new time', async ({
  createUser,
  openApp,
  openPage,
}) => {
  const [dana, sam] = [await createUser('Dana'), await createUser('Sam')];
  await arrangeCircle(sam, [dana]);
  const { event, linkUrl } = await arrangeStandInPickUp(dana);
  await updateEvent(sam.send, { eventId: event.id, input: { end: addHours(event.end, 1).toISOString() } });
  const page = await openApp(sam);
  await expect(page.getByText('Tell Grandma Jo')).toBeVisible();

  await confirmAsStandIn(await openPage(), linkUrl);
  await resumeApp(page);

  await expect(page.getByText('Tell Grandma Jo')).toBeHidden();
});
