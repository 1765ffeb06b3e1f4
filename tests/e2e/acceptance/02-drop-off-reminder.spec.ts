import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';
import { listReminderTimes } from '../support/reminders';

test('acceptance 2: taking a 17:00 drop-off with no home sets departAt 16:25 and a reminder at 15:25', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock('2027-03-08T09:00:00-06:00');
  const dana = await createUser('Dana');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await arrangeEvent(dana, kid, { start: '2027-03-09T17:00:00-06:00', end: '2027-03-09T18:30:00-06:00' });
  const page = await openApp(dana);

  await page.getByRole('button', { name: 'Take it: Soccer practice drop-off' }).click();

  await expect.poll(() => listReminderTimes(page)).toEqual(['2027-03-09 15:25']);
  await expect(page.getByRole('button', { name: 'Leave by 4:25 PM' })).toBeVisible();
});
