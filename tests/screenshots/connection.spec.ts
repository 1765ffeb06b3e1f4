import { readdirSync } from 'node:fs';

import { expect } from '../e2e/support';
import { failSync, openScreen, setOffline, stallRequests, test } from './support';
import { ONBOARDING_SCREEN_NAMES, SCREEN_PATHS, type ScreenName } from './support/screens';

test('the catalog has every screen', () => {
  const screenNames = readdirSync('src/screens').map((fileName) => fileName.replace('-screen.tsx', ''));

  expect([...ONBOARDING_SCREEN_NAMES, ...Object.keys(SCREEN_PATHS)].sort()).toEqual(screenNames.sort());
});

for (const screenName of Object.keys(SCREEN_PATHS) as ScreenName[]) {
  test(screenName, async ({ scenario, openApp, captureState }) => {
    const page = await openApp(scenario.dana);
    // Opening the inbox marks it read, which would change the bell in other pictures.
    await stallRequests(page, '**/notifications/read');
    await openScreen(page, screenName);

    await failSync(page);
    await captureState(page, `${screenName}-error`, 'We couldn’t check for updates.');

    await setOffline(page, true);
    await captureState(page, `${screenName}-offline`, 'You’re offline.');
  });
}
