import type { Page } from '@playwright/test';

import { takeDriveSlot } from '../../src/services/api/drives';
import { arrangeCircle, arrangeEvent, arrangeKid, evaluateFakes, expect, setOffline, test } from './support';
import { listReminderTimes } from './support/reminders';
import type { TestUser } from './support/test-user';

const REMINDER_TIME = '2027-03-09 15:25';

let organizer: TestUser;
let driver: TestUser;
let driverPage: Page;

async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Circle' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

function getLastConfirmation(page: Page) {
  return evaluateFakes(page, ({ dialogs }) => dialogs.confirmations.at(-1));
}

async function listDriveStates() {
  return (await organizer.listRows('driveSlots')).map(({ state }) => state);
}

test.beforeEach(async ({ createUser, openApp, setClock }) => {
  await setClock('2027-03-08T09:00:00-06:00');
  organizer = await createUser('Dana Rivera');
  driver = await createUser('Sam Okafor');
  const kid = await arrangeKid(organizer, await arrangeCircle(organizer, [driver]));
  const { toSlot } = await arrangeEvent(organizer, kid, {
    start: '2027-03-09T17:00:00-06:00',
    end: '2027-03-09T18:30:00-06:00',
  });
  await takeDriveSlot(driver.send, { driveSlotId: toSlot.id });
  driverPage = await openApp(driver);
  await expect.poll(() => listReminderTimes(driverPage)).toEqual([REMINDER_TIME]);
});

test('removing a member reopens their drive and clears the circle from their device', async ({ openApp }) => {
  const page = await openApp(organizer);

  await page.getByRole('tab', { name: 'Circle' }).click();
  await page.getByRole('button', { name: 'Sam Okafor', exact: true }).click();
  await page.getByRole('button', { name: 'Remove from circle' }).click();

  expect((await getLastConfirmation(page))?.message).toContain('1 upcoming drive will need a new driver.');
  await expect.poll(listDriveStates).toEqual(['open', 'open']);
  await expect.poll(() => listReminderTimes(driverPage)).toEqual([]);
  await expect(driverPage.getByRole('button', { name: 'Create circle' })).toBeVisible();
});

test('leaving a circle reopens the drive and cancels its reminder', async () => {
  await driverPage.getByRole('tab', { name: 'Circle' }).click();

  await driverPage.getByRole('button', { name: 'Leave circle' }).click();

  await expect.poll(listDriveStates).toEqual(['open', 'open']);
  await expect.poll(() => listReminderTimes(driverPage)).toEqual([]);
});

test('a longer buffer moves the reminder', async () => {
  await openSettings(driverPage);

  await driverPage.getByRole('button', { name: 'Time buffer' }).click();
  await driverPage.getByRole('radio', { name: '30 min' }).click();

  await expect.poll(() => listReminderTimes(driverPage)).toEqual(['2027-03-09 15:10']);
});

test('signing out warns of an unsent change and then clears the device', async () => {
  await openSettings(driverPage);
  await setOffline(driverPage, true);
  await driverPage.getByRole('button', { name: 'Time buffer' }).click();
  await driverPage.getByRole('radio', { name: '30 min' }).click();

  await driverPage.getByRole('button', { name: 'Sign out' }).click();

  expect((await getLastConfirmation(driverPage))?.title).toBe('Sign out and lose 1 unsent change?');
  await expect(driverPage.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect.poll(() => driverPage.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect.poll(() => listReminderTimes(driverPage)).toEqual([]);
});

test('deleting the account revokes its token and reopens its drive', async () => {
  await openSettings(driverPage);

  await driverPage.getByRole('button', { name: 'Delete account' }).click();
  await driverPage.getByRole('button', { name: 'Delete my account' }).click();

  await expect(driverPage.getByRole('button', { name: 'Email me a code' })).toBeVisible();
  await expect(driver.listRows('users')).rejects.toMatchObject({ status: 401 });
  expect(await listDriveStates()).toEqual(['open', 'open']);
});
