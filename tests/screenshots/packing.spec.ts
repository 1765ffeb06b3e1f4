import {
  openScreen,
  openTab,
  pressBack,
  pressButton,
  pressSheetButton,
  selectOption,
  stallRequests,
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

test('wizard without a forecast', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await stallRequests(page, '**/forecast*');
  await openScreen(page, 'packing-wizard');
  await captureState(page, 'wizard-loading', 'Checking the forecast');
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

  await selectOption(page, 'Templates');
  await captureState(page, 'templates-empty', 'No templates yet');

  await pressButton(page, 'New list');
  await captureState(page, 'event-picker-empty', 'has no events');

  await pressButton(page, 'Start without an event');
  await captureState(page, 'wizard-empty', 'Forecast unavailable');
});
