import type { Page } from '@playwright/test';

import { arrangeCircle, arrangeEvent, arrangeKid, expect, setOffline, test } from './support';

/** The clock is paused, so that a slow machine cannot separate the two taps. */
async function doubleTapButton(page: Page, name: RegExp) {
  await page
    .getByRole('button', { name })
    .first()
    .hover({ position: { x: 40, y: 20 } });
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    await page.mouse.down();
    await page.mouse.up();
    await page.clock.runFor(150);
  }
  await page.clock.resume();
}

test.beforeEach(({ setClock }) => setClock(new Date()));

test('a double tap on Take it takes one drive', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)));
  const page = await openApp(dana);
  await page.getByText('2 things need you').waitFor();
  await setOffline(page, true);

  await doubleTapButton(page, /^Take it/);

  await expect(page.getByText('You’re offline. 1 change will sync.')).toBeVisible();
});

test('a double tap on Save does not press the next screen’s button', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeCircle(dana);
  const page = await openApp(dana);
  await page.getByRole('button', { name: 'Add an event' }).click();
  await page.getByLabel('Title').fill('Piano');

  await doubleTapButton(page, /^Save event/);

  await page
    .getByRole('button', { name: /^Take it/ })
    .first()
    .waitFor();
  await expect(page.getByRole('button', { name: 'Add to calendar' })).toBeVisible();
});
