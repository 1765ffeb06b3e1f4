// Each test makes one write, and captures the screens that then show it as pending or rejected.
import type { Page } from '@playwright/test';

import {
  openScreen,
  pressBack,
  pressButton,
  pressSheetButton,
  rejectWrites,
  selectOption,
  setOffline,
  test,
} from './support';

const ERRORS = {
  covered: { code: 'already_covered', message: 'Already covered' },
  forbidden: { code: 'forbidden', message: 'Only the circle’s organizer can do that.' },
  invalid: {
    code: 'invalid_input',
    message: 'That text holds a character that can’t be saved. Please retype it.',
  },
  missing: { code: 'not_found', message: 'We couldn’t find that. It may have been removed.' },
  slotFull: { code: 'slot_full', message: 'Slot just filled' },
};

const STATES = [
  { state: 'pending', expectedText: /pending/i, blockWrites: (page: Page) => setOffline(page, true) },
  { state: 'rejected', expectedText: 'Not saved', blockWrites: rejectWrites },
];

for (const { state, expectedText, blockWrites } of STATES) {
  test(`${state} drive`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'hub');
    await blockWrites(page, ERRORS.covered);
    await pressButton(page, 'Take it');
    await captureState(page, `hub-${state}`, expectedText);

    await openScreen(page, 'week-recap');
    await captureState(page, `week-recap-${state}`, expectedText);
    await pressBack(page);

    await openScreen(page, 'event-detail');
    await captureState(page, `event-detail-${state}`, expectedText);
  });

  test(`${state} rider`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'riders');
    await blockWrites(page, ERRORS.missing);
    await pressButton(page, 'Move Maya');
    await pressSheetButton(page, 'Needs a ride');
    await captureState(page, `riders-${state}`, expectedText);
  });

  test(`${state} coverage request`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'coverage-request');
    await blockWrites(page, ERRORS.covered);
    await pressButton(page, 'Send request');
    await captureState(page, `coverage-request-${state}`, /Waiting to sync|Not saved/);
  });

  test(`${state} turns`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'rotation-drives');
    await blockWrites(page, ERRORS.missing);
    await pressButton(page, /^Confirm/);
    await captureState(page, `rotation-drives-${state}`, expectedText);
  });

  test(`${state} new event`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'event-editor');
    await blockWrites(page, ERRORS.invalid);
    await page.getByLabel('Title').fill('Chess club');
    await page.getByRole('checkbox', { name: 'Leo' }).click();
    await pressButton(page, 'Save event');
    await captureState(page, `new-event-${state}`, expectedText);

    await pressBack(page);
    await captureState(page, `calendar-${state}`, expectedText);

    if (state === 'pending') return;
    await pressButton(page, /^Edit$/);
    await captureState(page, 'event-editor-rejected', expectedText);
  });

  test(`${state} edit of a conflict`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'conflicts');
    await blockWrites(page, ERRORS.invalid);
    await pressButton(page, 'Edit Math club');
    await page.getByLabel('Title').fill('Math team');
    await pressButton(page, 'Save event');
    await captureState(page, `conflicts-${state}`, expectedText);
  });

  test(`${state} claim`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'signup-sheet');
    await blockWrites(page, ERRORS.slotFull);
    await pressButton(page, 'Claim Juice boxes');
    await captureState(page, `signup-sheet-${state}`, expectedText);

    await pressButton(page, 'Juice boxes');
    await captureState(page, `signup-slot-${state}`, expectedText);
  });

  test(`${state} new sheet`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'sheet-editor');
    await blockWrites(page, ERRORS.invalid);
    await page.getByLabel('Title').fill('Spring tailgate');
    await pressButton(page, 'Save sheet');
    await captureState(page, `new-sheet-${state}`, expectedText);

    await pressBack(page);
    await captureState(page, `signups-${state}`, expectedText);

    if (state === 'pending') return;
    await pressButton(page, /^Edit$/);
    await captureState(page, 'sheet-editor-rejected', expectedText);
  });

  test(`${state} season import`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'season-import');
    await blockWrites(page, ERRORS.missing);
    await selectOption(page, 'Season party');
    await pressButton(page, /^Add \d+ slots/);
    await captureState(page, `season-import-${state}`, expectedText);
  });

  test(`${state} packing item`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'packing-list');
    await blockWrites(page, ERRORS.missing);
    await page.getByRole('checkbox', { name: 'Shin guards' }).click();
    await captureState(page, `packing-list-${state}`, expectedText);
  });

  test(`${state} new packing list`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'packing-wizard');
    await blockWrites(page, ERRORS.invalid);
    await pressButton(page, 'Save list');
    await captureState(page, `new-packing-list-${state}`, expectedText);

    await pressBack(page);
    await captureState(page, `packing-${state}`, expectedText);
  });

  test(`${state} new kid`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'kid-editor');
    await blockWrites(page, ERRORS.invalid);
    await page.getByRole('textbox', { name: 'Name' }).fill('Nina');
    await pressButton(page, 'Save kid');
    await captureState(page, `circle-${state}`, expectedText);

    if (state === 'pending') return;
    await pressButton(page, /^Edit$/);
    await captureState(page, 'kid-editor-rejected', expectedText);
  });

  test(`${state} stand-in link`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'stand-in-editor');
    await blockWrites(page, ERRORS.missing);
    await pressButton(page, 'new link');
    await captureState(page, `stand-in-editor-${state}`, /once your change syncs|Not saved/);
  });

  test(`${state} circle name`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'circle-name');
    await blockWrites(page, ERRORS.forbidden);
    await page.getByLabel('Circle name').fill('Alder Lane');
    await pressButton(page, /^Save$/);
    await captureState(page, `circle-name-${state}`, expectedText);
  });

  test(`${state} feed`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'feed-editor');
    await blockWrites(page, ERRORS.invalid);
    await page.getByRole('textbox', { name: 'Name' }).fill('Otters spring');
    await pressButton(page, 'Save feed');
    await captureState(page, `schedule-feeds-${state}`, expectedText);
  });

  test(`${state} profile`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'profile-editor');
    await blockWrites(page, ERRORS.invalid);
    await page.getByLabel('Your name').fill('Dana Okafor');
    await pressButton(page, /^Save$/);
    await captureState(page, `settings-${state}`, expectedText);

    if (state === 'pending') return;
    await pressButton(page, 'edit name and phone');
    await captureState(page, 'profile-editor-rejected', expectedText);
  });

  test(`${state} home location`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'home-location');
    await blockWrites(page, ERRORS.invalid);
    await pressButton(page, 'Use my current location');
    await captureState(page, `home-location-${state}`, expectedText);
  });

  test(`${state} notification setting`, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    await openScreen(page, 'notification-settings');
    await blockWrites(page, ERRORS.missing);
    await page.getByRole('switch').first().click();
    await captureState(page, `notification-settings-${state}`, /will sync|Not saved/);
  });
}
