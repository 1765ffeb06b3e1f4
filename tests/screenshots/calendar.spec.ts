import { openTab, pressButton, selectOption, setOffline, test } from './support';

test('filled @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openTab(page, 'Calendar');
  await captureState(page, 'month', 'March 2027');

  await selectOption(page, /^Week$/);
  await setOffline(page, true);
  await captureState(page, 'week-offline', 'Thursday, March 11');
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
