// A write that needs the server's answer shows its progress and its failure on its own screen.
import type { Page } from '@playwright/test';

import { openScreen, pressButton, rejectWrites, selectOption, stallWrites, test } from './support';

const CALENDAR_URL = 'https://league.example/otters.ics';

const WRITES = {
  'join-circle': {
    buttonName: 'Join circle',
    rejectionMessage: 'That circle is full: it has 200 members.',
    async fillForm(page: Page) {
      await openScreen(page, 'circle-setup');
      await selectOption(page, 'I have a code');
      await page.getByLabel('Invite code', { exact: true }).fill('K7QM 2XHD');
    },
  },
  'new-feed': {
    buttonName: 'Import schedule',
    rejectionMessage: 'This circle has reached 50 schedule feeds. Delete an old one first.',
    async fillForm(page: Page) {
      await openScreen(page, 'new-feed');
      await page.getByRole('textbox', { name: 'Calendar link' }).fill(CALENDAR_URL);
      await page.getByRole('checkbox', { name: 'Leo' }).click();
    },
  },
  'feed-link': {
    buttonName: 'Save link',
    rejectionMessage: 'Another feed in this circle already uses that link.',
    async fillForm(page: Page) {
      await openScreen(page, 'feed-link');
      await page.getByRole('textbox', { name: 'Calendar link' }).fill(CALENDAR_URL);
    },
  },
  'publish-sheet': {
    buttonName: 'Publish',
    rejectionMessage: 'Only the team’s owner or the circle’s organizer can do that.',
    async fillForm(page: Page) {
      await openScreen(page, 'signups');
      await pressButton(page, 'Bake sale');
    },
  },
  rotation: {
    buttonName: /^(Share|Take) \d+ drive/,
    rejectionMessage: 'These drives are already shared. Rebalance them instead.',
    async fillForm(page: Page) {
      await openScreen(page, 'rotation');
      await page.getByText('Every drive gets a driver.').waitFor();
    },
  },
  'delete-account': {
    buttonName: 'Delete my account',
    rejectionMessage: 'Thirdrow is unavailable right now. Please try again shortly.',
    fillForm: (page: Page) => openScreen(page, 'delete-account'),
  },
};

for (const [writeName, { buttonName, rejectionMessage, fillForm }] of Object.entries(WRITES)) {
  test(writeName, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await fillForm(page);

    await rejectWrites(page, { code: 'conflict', message: rejectionMessage });
    await pressButton(page, buttonName);
    await captureState(page, `${writeName}-rejected`, rejectionMessage);

    await stallWrites(page);
    await pressButton(page, buttonName);
    await page.locator('[aria-busy=true]').waitFor();
    await captureState(page, `${writeName}-pending`, buttonName);
  });
}
