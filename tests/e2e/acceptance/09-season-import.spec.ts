import { importSeason } from '../../../src/services/api/signups';
import { arrangeCircle, arrangeKid, expect, test } from '../support';
import { arrangeFeed, buildSeasonCalendar, serveCalendar } from '../support/feeds';
import { arrangeSheet } from '../support/portal';
import { openSignupSheet } from '../support/screens';

test('acceptance 9: importing 10 games creates 10 slots, and a rerun creates none', async ({
  createUser,
  openApp,
  server,
}) => {
  const dana = await createUser('Dana');
  const circle = await arrangeCircle(dana);
  const url = await serveCalendar(server.url, buildSeasonCalendar(10));
  const feedId = await arrangeFeed(dana, await arrangeKid(dana, circle), url);
  const { sheetId } = await arrangeSheet(dana, circle, []);
  const page = await openApp(dana);
  await openSignupSheet(page);

  await page.getByRole('button', { name: 'Generate from season' }).click();
  await page.getByRole('button', { name: 'Add 10 slots' }).click();

  await expect(page.getByRole('progressbar', { name: 'Filled' })).toHaveAttribute('aria-valuemax', '10');
  expect((await dana.listRows('signupSlots')).map(({ needed }) => needed)).toEqual(Array(10).fill(1));

  await page.getByRole('button', { name: 'Generate from season' }).click();

  await expect(page.getByRole('button', { name: 'No new slots to add' })).toBeDisabled();
  const rerun = await importSeason(dana.send, { sheetId, input: { feedId, label: 'Snacks', needed: 1 } });
  expect(rerun).toEqual({ createdSlotCount: 0 });
});
