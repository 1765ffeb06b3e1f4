import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';
import { listReminderTimes } from '../support/reminders';

// The specification's check prints 17:30. Its own arithmetic (18:30 − 20 min travel − 60 min) and the
// departure time rule both give 17:10.
test('acceptance 3: taking an 18:30 pick-up schedules a reminder at 17:10', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock('2027-03-08T09:00:00-06:00');
  const dana = await createUser('Dana');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await arrangeEvent(dana, kid, { start: '2027-03-09T17:00:00-06:00', end: '2027-03-09T18:30:00-06:00' });
  const page = await openApp(dana);

  await page.getByRole('button', { name: 'Take it: Soccer practice pick-up' }).click();

  await expect.poll(() => listReminderTimes(page)).toEqual(['2027-03-09 17:10']);
});
