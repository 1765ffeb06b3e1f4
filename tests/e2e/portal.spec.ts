import { AxeBuilder } from '@axe-core/playwright';
import type { BrowserContextOptions, Page } from '@playwright/test';

import { arrangeCircle, expect, test as baseTest, type TestUser } from './support';
import { arrangeSheet, claimAsGuest } from './support/portal';

const LABELS = ['Orange slices', ...Array.from({ length: 39 }, (_, index) => `Snack ${index + 2}`)];

interface PortalFixtures {
  owner: TestUser;
  /** Opens a sheet of 40 slots in a new browser, with JavaScript off unless `options` turns it on. */
  openPortal(options?: BrowserContextOptions): Promise<Page>;
}

const test = baseTest.extend<PortalFixtures>({
  owner: async ({ createUser }, provide) => provide(await createUser('Dana')),
  async openPortal({ owner, openPage }, provide) {
    const { portalUrl } = await arrangeSheet(owner, await arrangeCircle(owner), LABELS);
    await provide(async (options) => {
      const page = await openPage({ javaScriptEnabled: false, ...options });
      await page.goto(portalUrl);
      return page;
    });
  },
});

async function listGuestNames(owner: TestUser) {
  return (await owner.listRows('claims')).map(({ guestName }) => guestName);
}

test('a guest types a name once, then claims with one tap', async ({ owner, openPortal }) => {
  const page = await openPortal();
  await claimAsGuest(page, 'Tom');

  await page.getByRole('button', { name: 'Claim Snack 2,' }).click();

  await expect(page.getByRole('button', { name: 'Release' })).toHaveCount(2);
  expect(await listGuestNames(owner)).toEqual(['Tom', 'Tom']);
});

test('a guest releases their claim', async ({ owner, openPortal }) => {
  const page = await openPortal();
  await claimAsGuest(page, 'Tom');

  await page.getByRole('button', { name: 'Release Orange slices' }).click();

  await expect(page.getByRole('status')).toContainText('is released.');
  expect(await listGuestNames(owner)).toEqual([]);
});

test('another browser sees a name as typed', async ({ openPortal }) => {
  await claimAsGuest(await openPortal(), '<b>ليلى</b> & Jo 🍊');

  const page = await openPortal();

  await expect(page.getByText('<b>ليلى</b> & Jo 🍊', { exact: true })).toBeVisible();
});

test('another browser cannot release a guest’s claim', async ({ openPortal }) => {
  await claimAsGuest(await openPortal(), 'Tom');

  const page = await openPortal();

  await expect(page.getByText('Tom', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Release' })).toHaveCount(0);
});

test('Enter in the name field claims nothing', async ({ owner, openPortal }) => {
  const page = await openPortal();
  await page.getByLabel('Your name').fill('Tom');

  await page.getByLabel('Your name').press('Enter');
  await claimAsGuest(page, 'Aiko', 'Snack 2');

  await expect(page.getByRole('status')).toBeVisible();
  expect(await listGuestNames(owner)).toEqual(['Aiko']);
});

test('Claim without a name returns to the name field', async ({ openPortal }) => {
  const page = await openPortal();

  await claimAsGuest(page, '', 'Snack 30');

  await expect(page.getByLabel('Your name')).toBeFocused();
  await expect(page.getByLabel('Your name')).toBeInViewport();
});

test('a double tap makes one claim', async ({ owner, openPortal }) => {
  const page = await openPortal();
  await page.getByLabel('Your name').fill('Tom');

  await page.getByRole('button', { name: 'Claim Orange slices' }).dblclick();

  await expect(page.getByRole('status')).toContainText('You’re down for');
  expect(await listGuestNames(owner)).toEqual(['Tom']);
});

test('a claim far down the sheet shows its confirmation and its row', async ({ openPortal }) => {
  const page = await openPortal();

  await claimAsGuest(page, 'Tom', 'Snack 30');

  await expect(page.getByRole('button', { name: 'Release Snack 30' })).toBeInViewport();
  await expect(page.getByRole('status')).toBeInViewport();
});

test('a slot that filled after the page loaded says so and keeps the name', async ({ openPortal }) => {
  const page = await openPortal();
  await claimAsGuest(await openPortal(), 'Aiko', 'Snack 30');
  await claimAsGuest(await openPortal(), 'Ben', 'Snack 30');

  await claimAsGuest(page, 'Tom', 'Snack 30');

  await expect(page.getByRole('alert')).toHaveText('Slot just filled');
  await expect(page.getByRole('listitem').filter({ hasText: 'Full' })).toBeInViewport();
  await expect(page.getByLabel('Your name')).toHaveValue('Tom');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the ${colorScheme} page has no accessibility violation`, async ({ openPortal }) => {
    const page = await openPortal({ colorScheme, javaScriptEnabled: true });
    await claimAsGuest(page, 'Tom');
    await expect(page.getByRole('status')).toBeVisible();

    expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  });
}
