import { AxeBuilder } from '@axe-core/playwright';
import type { BrowserContextOptions, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { assignDriver } from '../../src/services/api/drives';
import { createStandInDriver } from '../../src/services/api/stand-in-drivers';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, test as baseTest, type TestUser } from './support';

interface StandInFixtures {
  guardian: TestUser;
  /** Opens the page of a stand-in who has both of tomorrow's drives, with JavaScript off by default. */
  openStandInPage(options?: BrowserContextOptions): Promise<Page>;
}

const test = baseTest.extend<StandInFixtures>({
  guardian: async ({ createUser }, provide) => provide(await createUser('Dana', { phone: '312-555-0117' })),
  async openStandInPage({ guardian, openPage }, provide) {
    const circle = await arrangeCircle(guardian);
    const kid = await arrangeKid(guardian, circle, { driverNotes: 'Needs a booster seat.' });
    const { toSlot, fromSlot } = await arrangeEvent(guardian, kid, { locationText: 'Juniper Park' });
    const standIn = { id: randomUUID(), name: 'Grandma Jo', phone: '312-555-0142' };
    await createStandInDriver(guardian.send, { circleId: circle.id, input: standIn });
    const input = { standInDriverId: standIn.id, expectedDriverId: null };
    for (const slot of [toSlot, fromSlot]) await assignDriver(guardian.send, { driveSlotId: slot.id, input });
    const [standInRow] = await guardian.listRows('standInDrivers');

    await provide(async (options) => {
      const page = await openPage({ javaScriptEnabled: false, ...options });
      await page.goto(standInRow!.linkUrl);
      return page;
    });
  },
});

function getDropOff(page: Page) {
  return page.getByRole('article').filter({ hasText: 'Drop-off at 5:00 PM' });
}

async function getToSlot(guardian: TestUser) {
  return (await guardian.listRows('driveSlots')).find(({ direction }) => direction === 'to');
}

test('a drive shows its venue, its rider’s notes and a parent to call', async ({ openStandInPage }) => {
  const dropOff = getDropOff(await openStandInPage());

  await expect(dropOff).toContainText('Juniper Park');
  await expect(dropOff).toContainText('Maya: Needs a booster seat.');
  await expect(dropOff.getByRole('link', { name: 'Call Dana' })).toHaveAttribute('href', 'tel:+13125550117');
});

test('“I’ll drive” confirms the drive', async ({ guardian, openStandInPage }) => {
  const page = await openStandInPage();

  await getDropOff(page).getByRole('button', { name: 'I’ll drive' }).click();

  await expect(page.getByRole('status')).toHaveText('You’re confirmed. Thanks for driving!');
  expect(await getToSlot(guardian)).toMatchObject({ isConfirmed: true });
});

test('one tap confirms every drive', async ({ openStandInPage }) => {
  const page = await openStandInPage();

  await page.getByRole('button', { name: 'Confirm 2 drives' }).click();

  await expect(page.getByText('Confirmed', { exact: true })).toHaveCount(2);
});

test('“I can’t” asks first, then reopens the drive', async ({ guardian, openStandInPage }) => {
  const page = await openStandInPage();

  await getDropOff(page).getByText('I can’t').click();
  await page.getByRole('button', { name: 'Yes, tell the parents' }).click();

  await expect(page.getByRole('status')).toContainText('That drive is off your list.');
  expect(await getToSlot(guardian)).toMatchObject({ state: 'open' });
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} page has no accessibility violation`, async ({ openStandInPage }) => {
    const page = await openStandInPage({ colorScheme, javaScriptEnabled: true });
    await getDropOff(page).getByText('I can’t').click();

    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
