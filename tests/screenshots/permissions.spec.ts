// What a member sees where they may not edit, and where the phone has denied a permission.
import { evaluateFakes, openScreen, pressButton, test } from './support';
import { SCREEN_PATHS } from './support/screens';

test('event and rotation', async ({ scenario: { priya, events }, openApp, captureState }) => {
  const page = await openApp(priya, { path: `/events/${events.schoolRun.id}` });
  await captureState(page, 'event-detail-read-only', 'Rotation of 2 drivers');

  await pressButton(page, 'Rotation of 2 drivers');
  await captureState(page, 'rotation-read-only', 'can change it');
});

for (const screenName of ['circle', 'schedule-feeds', 'signup-sheet', 'signup-slot'] as const) {
  test(screenName, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.priya);
    await openScreen(page, screenName);
    await captureState(page, `${screenName}-read-only`, SCREEN_PATHS[screenName].expectedText);
  });
}

test('calendar access for a drive', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScreen(page, 'event-detail');
  await evaluateFakes(page, ({ calendar }) => void (calendar.promptAnswer = 'denied'));
  await pressButton(page, 'Add to calendar');
  await captureState(page, 'event-detail-denied', 'Open settings');
});

test('calendar access for a duty', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScreen(page, 'signup-sheet');
  await pressButton(page, 'Orange slices');
  await evaluateFakes(page, ({ calendar }) => void (calendar.promptAnswer = 'denied'));
  await pressButton(page, 'Add to calendar');
  await captureState(page, 'signup-slot-denied', 'Open settings');
});

test('location access', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana);
  await openScreen(page, 'home-location');
  await evaluateFakes(page, ({ location }) => void (location.failure = 'permissionDenied'));
  await pressButton(page, 'Use my current location');
  await captureState(page, 'home-location-denied', 'Location access is off');
});
