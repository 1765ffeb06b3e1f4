import { format } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { uploadFeed } from '../../src/services/api/feeds';
import { arrangeCircle, arrangeKid, expect, test } from './support';
import { pickValue } from './support/pickers';

const ALL_DAY_CALENDAR = [
  'BEGIN:VCALENDAR',
  'VERSION:2.0',
  'X-WR-CALNAME:Otters U10',
  'BEGIN:VEVENT',
  'UID:game-1',
  'SUMMARY:Otters vs Tigers',
  'LOCATION:Juniper Park',
  'DTSTART;VALUE=DATE:20270313',
  'END:VEVENT',
  'END:VCALENDAR',
].join('\r\n');

test('a guardian sets the time of an all-day feed game, then corrects it', async ({
  createUser,
  openApp,
  setClock,
}) => {
  await setClock(new Date('2027-03-08T15:00:00Z'));
  const dana = await createUser('Dana');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await uploadFeed(dana.send, {
    circleId: kid.circleId,
    input: { id: randomUUID(), kidIds: [kid.id], color: kid.color, file: new Blob([ALL_DAY_CALENDAR]) },
  });
  const getGame = async () => (await dana.listRows('events'))[0]!;
  const page = await openApp(dana, { path: `/events/${(await getGame()).id}` });
  await page.getByRole('button', { name: 'Set a time', exact: true }).click();
  await page.getByRole('button', { name: 'Save event' }).click();
  await expect(page.getByRole('region', { name: 'Drop-off' })).toContainText('Needs driver');

  await page.getByRole('button', { name: 'Edit event' }).click();
  await pickValue(page, 'Starts time', '09:30');
  await page.getByRole('button', { name: 'Save event' }).click();

  await expect.poll(async () => format((await getGame()).start, 'MM-dd HH:mm')).toBe('03-13 09:30');
});
