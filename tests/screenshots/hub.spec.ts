import { failSync, pressButton, rejectWrites, selectOption, setOffline, test } from './support';

test('filled @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await captureState(page, 'filled', 'Coming up');

  await pressButton(page, 'Week recap');
  await captureState(page, 'week-recap', 'Text the recap');
});

test('empty', async ({ newUser, openApp, captureState }) => {
  await captureState(await openApp(newUser), 'empty', 'Nothing needs you today');
});

test('empty week recap', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.marcus);
  await pressButton(page, 'Week recap');
  await selectOption(page, 'Mine');
  await captureState(page, 'week-recap-empty', 'You’re not driving');
});

test('offline and pending', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await page.getByText('Coming up').waitFor();
  await setOffline(page, true);
  await pressButton(page, 'Take it');
  await captureState(page, 'offline-pending', 'will sync');
});

test('rejected, and error', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await page.getByText('Coming up').waitFor();
  await rejectWrites(page, { code: 'already_covered', message: 'Already covered' });
  await pressButton(page, 'Take it');
  await captureState(page, 'rejected', 'Not saved');

  await pressButton(page, /^(Discard|Dismiss)/);
  await failSync(page);
  await captureState(page, 'error', 'Retry');
});
