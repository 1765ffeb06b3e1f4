import { openSignupSheet } from '../e2e/support/screens';
import {
  openTab,
  pressBack,
  pressButton,
  pressSheetButton,
  rejectWrites,
  selectOption,
  setOffline,
  test,
} from './support';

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

  await pressButton(page, 'Make a sheet');
  await captureState(page, 'editor-empty', 'Save sheet');
});

test('rejected, offline and pending', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openSignupSheet(page);
  await rejectWrites(page, { code: 'slot_full', message: 'Slot just filled' });
  await pressButton(page, 'Claim Juice boxes');
  await captureState(page, 'sheet-rejected', 'Not saved');

  await pressButton(page, /^(Discard|Dismiss)/);
  await setOffline(page, true);
  await pressButton(page, 'Claim Fruit cups');
  await captureState(page, 'sheet-offline-pending', 'Pending');
});
