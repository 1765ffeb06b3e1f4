import { openScheduleFeeds } from '../e2e/support/screens';
import { closeSheet, pressBack, pressButton, selectOption, test } from './support';

test('filled, and error @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScheduleFeeds(page);
  await captureState(page, 'filled-and-error', 'Not syncing');

  await pressButton(page, 'Delete Otters');
  await captureState(page, 'delete-sheet', 'Delete this feed?');
  await closeSheet(page);

  await pressButton(page, 'Edit Otters');
  await captureState(page, 'editor', 'Save feed');
  await pressBack(page);

  await pressButton(page, 'Snack sheet');
  await captureState(page, 'season-import', 'game days');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openScheduleFeeds(page);
  await captureState(page, 'empty', 'Skip the typing');

  await pressButton(page, 'Add a schedule');
  await captureState(page, 'new-link', 'Calendar link');

  await pressButton(page, 'Where do I find the link?');
  await captureState(page, 'help-sheet', 'Copy it there');
  await closeSheet(page);

  await selectOption(page, 'Upload a file');
  await pressButton(page, 'Import schedule');
  await captureState(page, 'new-file-invalid', 'Choose a file');
});

test('replace link', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScheduleFeeds(page);
  await pressButton(page, 'Replace link');
  await page.getByRole('textbox', { name: 'Calendar link' }).fill('otters');
  await pressButton(page, 'Save link');
  await captureState(page, 'replace-link-rejected', 'doesn’t look like a calendar link');
});
