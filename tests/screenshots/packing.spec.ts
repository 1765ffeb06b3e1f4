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

test('list @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Packing');
  await captureState(page, 'filled', 'Sleepover');

  await pressButton(page, 'Game bag');
  await captureState(page, 'list', 'Shin guards');

  await pressButton(page, 'More actions');
  await captureState(page, 'menu-sheet', 'Uncheck all');

  await pressSheetButton(page, 'Edit or reorder items');
  await selectOption(page, 'Uniform');
  await captureState(page, 'list-editing', 'Item 2 of');
});

test('wizard @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Packing');
  await pressButton(page, 'New packing list');
  await captureState(page, 'event-picker', 'What’s it for?');

  await pressButton(page, 'Soccer practice');
  await captureState(page, 'wizard', 'Rain jacket');
});

test('empty list and template', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Packing');
  await pressButton(page, 'Sleepover');
  await pressButton(page, 'Add an item');
  await captureState(page, 'list-empty', 'Nothing here yet');
  await pressBack(page);

  await selectOption(page, 'Templates');
  await pressButton(page, 'Soccer basics');
  await captureState(page, 'template', 'Start a list from this');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Packing');
  await captureState(page, 'empty', 'Nothing left behind');
});

test('rejected, offline and pending', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Packing');
  await pressButton(page, 'Game bag');
  await rejectWrites(page, { code: 'not_found', message: 'That item was removed.' });
  await page.getByRole('checkbox', { name: 'Shin guards' }).click();
  await captureState(page, 'list-rejected', 'Not saved');

  await pressButton(page, /^(Discard|Dismiss)/);
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: 'Shin guards' }).click();
  await captureState(page, 'list-offline-pending', 'Pending');
});
