import { openTab, pressButton, selectOption, test } from './support';

test('filled @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Calendar');
  await captureState(page, 'month', 'March 2027');

  await selectOption(page, /^Week$/);
  await captureState(page, 'week', 'Thursday, March 11');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await openTab(page, 'Calendar');
  await captureState(page, 'empty', 'Nothing planned');
});

test('conflicts @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await pressButton(page, 'double booked');
  await captureState(page, 'conflicts', 'min overlap');

  await pressButton(page, 'Next week');
  await captureState(page, 'conflicts-empty', 'No conflicts this week');
});
