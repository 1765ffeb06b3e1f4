import { closeSheet, openScreen, pressButton, pressSheetButton, selectOption, test } from './support';

test('sheets @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await page.getByText('You’re driving').waitFor();
  await pressButton(page, 'Assign:');
  await captureState(page, 'assign-sheet', 'Who’s driving?');
  await closeSheet(page);

  await pressButton(page, 'More:');
  await captureState(page, 'menu-sheet', 'Riders and parents');

  await pressSheetButton(page, 'Riders and parents');
  await captureState(page, 'contacts-sheet', '555-0163');
});

test('riders @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await pressButton(page, 'Edit riders');
  await captureState(page, 'riders', 'Add a car');

  await pressButton(page, 'Move Maya');
  await captureState(page, 'move-rider-sheet', 'Not riding');
});

test('adding a rider', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScreen(page, 'riders');
  await pressButton(page, 'Add a rider');
  await captureState(page, 'add-rider-sheet', 'Leo');
});

test('unconfirmed stand-in @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.mathClub.id}` });
  await captureState(page, 'unconfirmed', 'Edit riders');
});

test('asking for cover @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.practice.id}` });
  await page.getByText('You’re driving').waitFor();
  await pressButton(page, 'Ask for cover');
  await pressButton(page, 'Change drive');
  await captureState(page, 'cover-drive-sheet', 'Your next two weeks');
  await closeSheet(page);

  await selectOption(page, 'Choose people');
  await captureState(page, 'cover-form', 'Send request');
});

test('asked for cover @extreme', async ({ scenario: { dana, events }, openApp, captureState }) => {
  const page = await openApp(dana, { path: `/events/${events.swimLesson.id}` });
  await captureState(page, 'cover-requested', 'Edit riders');

  await pressButton(page, /cover/i);
  await captureState(page, 'cover-status', 'Who was asked');
});
