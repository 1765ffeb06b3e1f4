import type { Page } from '@playwright/test';

import { arrangeCircle, arrangeKid, evaluateFakes, expect, test } from './support';
import { arrangeFeed, buildSeasonCalendar, serveCalendar } from './support/feeds';
import { openScheduleFeeds } from './support/screens';

async function uploadCalendar(page: Page, calendar: string) {
  await page.getByRole('button', { name: 'Add a schedule' }).click();
  await page.getByRole('radio', { name: 'Upload a file' }).click();
  await evaluateFakes(
    page,
    ({ documentPicker }, text) => {
      const file = new File([text], 'otters.ics');
      documentPicker.document = { name: file.name, sizeBytes: file.size, formDataValue: file };
    },
    calendar,
  );
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await expect(page.getByText('Tap to choose another')).toBeVisible();
  await page.getByRole('button', { name: 'Import schedule' }).click();
}

test('a pasted link is imported, and its card says what was found', async ({
  createUser,
  openApp,
  server,
}) => {
  const dana = await createUser('Dana');
  await arrangeKid(dana, await arrangeCircle(dana));
  const page = await openApp(dana);
  await openScheduleFeeds(page);

  await page.getByRole('button', { name: 'Add a schedule' }).click();
  await page.getByLabel('Calendar link').fill(`${server.url}/dev/feeds/otters.ics`);
  await page.getByRole('button', { name: 'Import schedule' }).click();

  await expect(page.getByText('12 games, 8 practices')).toBeVisible({ timeout: 15_000 });
});

test('uploading a file with the same name again updates its feed', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeKid(dana, await arrangeCircle(dana));
  const page = await openApp(dana);
  await openScheduleFeeds(page);
  await uploadCalendar(page, buildSeasonCalendar(2));
  await expect(page.getByText('2 games')).toBeVisible();

  await uploadCalendar(page, buildSeasonCalendar(3));

  await expect(page.getByText('3 games')).toBeVisible();
  expect(await dana.listRows('scheduleFeeds')).toHaveLength(1);
  expect(await dana.listRows('events')).toHaveLength(3);
});

test('four taps lead from a feed to a texted snack sheet', async ({ createUser, openApp, server }) => {
  const dana = await createUser('Dana');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await arrangeFeed(dana, kid, await serveCalendar(server.url, buildSeasonCalendar(3)));
  const page = await openApp(dana);
  await openScheduleFeeds(page);

  await page.getByRole('button', { name: 'Snack sheet' }).click();
  await page.getByRole('button', { name: 'Add 3 slots' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: 'Text the link' }).click();

  const [sheet] = await dana.listRows('signupSheets');
  expect(await evaluateFakes(page, (fakes) => fakes.smsComposer.drafts)).toEqual([
    { recipients: [], body: `Otters U10: Game-day snacks\nPick a slot, no app needed:\n${sheet!.portalUrl}` },
  ]);
  expect(await dana.listRows('signupSlots')).toHaveLength(3);
});
