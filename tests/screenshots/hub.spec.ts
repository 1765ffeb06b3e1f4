import {
  evaluateFakes,
  failRequests,
  pressButton,
  restartAppAt,
  selectOption,
  setOffline,
  test,
} from './support';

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

test('stalled queue', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await failRequests(page, '**/take');
  await pressButton(page, 'Take it');
  await captureState(page, 'stalled-queue', 'We’ll keep trying');
});

test('running late', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await restartAppAt(page, new Date('2027-03-09T17:05:00-06:00'));
  await captureState(page, 'running-late', 'Running late?');
});

test('overdue', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await restartAppAt(page, new Date('2027-03-09T18:55:00-06:00'));
  await captureState(page, 'overdue', 'Someone may be waiting');
});

test('ending series and cancelled event', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await restartAppAt(page, new Date('2027-03-26T09:00:00-05:00'));
  await captureState(page, 'ending-and-cancelled', 'stops repeating');
});

test('lost queue', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await page.getByText('Nothing needs you today').waitFor();
  await page.evaluate((userId) => localStorage.setItem(`queue/${userId}`, 'not JSON'), newUser.id);
  await page.reload();
  await captureState(page, 'lost-queue', 'may be lost');
});

test('storage full', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await page.getByText('Coming up').waitFor();
  await setOffline(page, true);
  await page.evaluate(() => {
    Storage.prototype.setItem = function () {
      if (this === localStorage) throw new DOMException('setItem: storage is full', 'QuotaExceededError');
    };
  });
  await pressButton(page, 'Take it');
  await captureState(page, 'storage-full', 'storage is full');
});

test('error boundary', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser);
  await page.getByText('Nothing needs you today').waitFor();
  // The inbox calls this while it renders.
  await evaluateFakes(page, ({ notifications }) => {
    notifications.isDeliveryKnownExact = () => {
      throw new Error('isDeliveryKnownExact: injected failure');
    };
  });
  await pressButton(page, /^Notifications$/);
  await captureState(page, 'error-boundary', 'couldn’t show that screen');
});
