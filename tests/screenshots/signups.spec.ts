import { openSignupSheet } from '../e2e/support/screens';
import { openTab, pressBack, pressButton, pressSheetButton, selectOption, test } from './support';

test('published sheet @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Signups');
  await captureState(page, 'filled', 'Season party');

  await pressButton(page, 'Game-day snacks');
  await captureState(page, 'sheet', 'Text the link');

  await pressButton(page, 'Juice boxes');
  await captureState(page, 'slot', 'Sign someone up');
  await pressBack(page);

  await pressButton(page, 'Manage sheet');
  await captureState(page, 'menu-sheet', 'Edit sheet');

  await pressSheetButton(page, 'Edit sheet');
  await pressButton(page, 'Edit Granola bars');
  await captureState(page, 'editor', 'People needed');
});

test('draft and finished sheets', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openSignupSheet(page, 'Season party');
  await captureState(page, 'sheet-empty', 'No slots yet');
  await pressBack(page);

  await selectOption(page, 'Finished');
  await pressButton(page, 'Winter potluck');
  await captureState(page, 'sheet-finished', 'Cornbread');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Signups');
  await captureState(page, 'empty', 'Who’s bringing snacks?');

  await selectOption(page, 'Finished');
  await captureState(page, 'finished-empty', 'No finished sheets');

  await pressButton(page, 'New sheet');
  await captureState(page, 'editor-empty', 'Save sheet');

  await page.getByLabel('Title').fill('Game-day snacks');
  await page.getByRole('textbox', { name: 'Team' }).fill('Otters U10');
  await pressButton(page, 'Generate from season');
  await captureState(page, 'season-import-empty', 'No games to import yet');
});
