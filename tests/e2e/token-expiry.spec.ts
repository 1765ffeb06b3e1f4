import { arrangeCircle, arrangeEvent, arrangeKid, expect, setOffline, test } from './support';
import { listReminderTimes } from './support/reminders';

test('sends a write that was queued when the token expired, after the next sign-in', async ({
  createUser,
  openApp,
  server,
  setClock,
}) => {
  await setClock('2026-03-08T10:00:00-06:00'); // A token lasts 365 days.
  const dana = await createUser('Dana');
  await setClock('2027-03-08T09:00:00-06:00');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await arrangeEvent(dana, kid, { start: '2027-03-09T17:00:00-06:00', end: '2027-03-09T18:30:00-06:00' });
  const page = await openApp(dana);
  const takeButton = page.getByRole('button', { name: 'Take it: Soccer practice drop-off' });
  await expect(takeButton).toBeVisible();
  await setOffline(page, true);
  await takeButton.click();
  await setClock('2027-03-08T11:00:00-06:00');
  await setOffline(page, false);
  await expect(page.getByText('Please sign in again.')).toBeVisible();

  await page.getByRole('button', { name: 'Email me a code' }).click();
  const codeField = page.getByLabel('Sign-in code');
  await expect(codeField).toBeAttached();
  await codeField.fill(await server.getSignInCode(dana.email));

  // The server stores a reminder only for the drive's driver.
  await expect.poll(() => listReminderTimes(page)).toEqual(['2027-03-09 15:25']);
});
