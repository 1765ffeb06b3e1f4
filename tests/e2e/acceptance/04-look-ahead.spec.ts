import { takeDriveSlot } from '../../../src/services/api/drives';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from '../support';
import { listReminderTimes } from '../support/reminders';

test('acceptance 4: another member’s kid’s event has an outline marker and no notification is scheduled', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock('2027-03-09T09:00:00-06:00');
  const [dana, priya] = [await createUser('Dana'), await createUser('Priya')];
  const zoe = await arrangeKid(priya, await arrangeCircle(dana, [priya]), { name: 'Zoe', color: '#C9377E' });
  const { toSlot } = await arrangeEvent(priya, zoe, {
    title: 'Gymnastics',
    start: '2027-03-11T17:00:00-06:00',
    end: '2027-03-11T18:00:00-06:00',
  });
  await takeDriveSlot(priya.send, { driveSlotId: toSlot.id });
  // The driver's reminder proves that the server's job has run before the app syncs.
  await expect
    .poll(() => priya.listRows('notifications'))
    .toContainEqual(expect.objectContaining({ kind: 'drive_reminder' }));
  const page = await openApp(dana, {
    configureFakes: ({ notifications }) => {
      notifications.permission = 'granted';
    },
  });

  await page.getByRole('tab', { name: 'Calendar' }).click();
  const day = page.getByRole('radio', { name: 'Thursday, March 11, 1 look-ahead event' });
  await day.click();

  await expect(day.locator('circle')).toHaveAttribute('fill', 'none');
  await expect(day.locator('circle')).toHaveAttribute('stroke', '#C9377E');
  await expect(page.getByRole('button', { name: /^Gymnastics/ })).toContainText('Look-ahead');
  expect(await listReminderTimes(page)).toEqual([]);
});
