import { addHours } from 'date-fns';
import { randomUUID } from 'node:crypto';

import { assignDriver, setRide } from '../../src/services/api/drives';
import { updateEvent } from '../../src/services/api/events';
import { updateFeed } from '../../src/services/api/feeds';
import { createSheet, createTeam, importSeason, publishSheet } from '../../src/services/api/signups';
import { arrangeCircle, arrangeEvent, arrangeKid, expect } from '../e2e/support';
import { arrangeFeed, serveCalendar } from '../e2e/support/feeds';
import { pressButton, restartAppAt, test } from './support';
import { arrangeStandInDrive } from './support/arrange-stand-in-drive';
import { NOW } from './support/datasets';

/** Each of `starts` is a game's DTSTART property, without the name. */
function buildCalendar(...starts: string[]) {
  const games = starts.flatMap((start, index) => [
    'BEGIN:VEVENT',
    `UID:game-${index}`,
    `DTSTART${start}`,
    'SUMMARY:Otters vs Herons',
    'END:VEVENT',
  ]);
  return ['BEGIN:VCALENDAR', 'X-WR-CALNAME:Otters U10', ...games, 'END:VCALENDAR', ''].join('\r\n');
}

test('stand-in notice, and a kid in no car', async ({ newUser, openApp, captureState }) => {
  const { event, kid } = await arrangeStandInDrive(newUser);
  await updateEvent(newUser.send, { eventId: event.id, input: { start: '2027-03-10T16:45:00-06:00' } });
  await setRide(newUser.send, {
    eventId: event.id,
    direction: 'from',
    kidId: kid.id,
    input: { driveSlotId: null },
  });

  await captureState(await openApp(newUser), 'stand-in-notice-and-unseated-kid', 'Tell Grandma Jo');
});

test('no time, new games and unclaimed duties', async ({ createUser, server, openApp, captureState }) => {
  const dana = await createUser('Dana Rivera');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  const untimedStart = ';VALUE=DATE:20270313';
  const feedId = await arrangeFeed(dana, kid, await serveCalendar(server.url, buildCalendar(untimedStart)));
  const [teamId, sheetId] = [randomUUID(), randomUUID()];
  await createTeam(dana.send, { circleId: kid.circleId, input: { id: teamId, name: 'Otters U10' } });
  await createSheet(dana.send, { teamId, input: { id: sheetId, title: 'Game-day snacks', slots: [] } });
  await importSeason(dana.send, { sheetId, input: { feedId, label: 'Snacks', needed: 2 } });
  await publishSheet(dana.send, { sheetId });
  const url = await serveCalendar(server.url, buildCalendar(untimedStart, ':20270327T090000'));
  await updateFeed(dana.send, { feedId, input: { url } });
  await expect.poll(() => dana.listRows('events')).toHaveLength(2);

  await captureState(await openApp(dana), 'time-games-and-duties', 'new game day');
});

test('several unanswered drives', async ({ createUser, openApp, captureState }) => {
  const [dana, sam] = await Promise.all([createUser('Dana Rivera'), createUser('Sam Rivera')]);
  const kid = await arrangeKid(sam, await arrangeCircle(sam, [dana]));
  const { toSlot, fromSlot } = await arrangeEvent(sam, kid, {
    start: '2027-03-18T17:00:00-05:00',
    end: '2027-03-18T18:30:00-05:00',
  });
  const input = { userId: dana.id, expectedDriverId: null };
  for (const slot of [toSlot, fromSlot]) await assignDriver(sam.send, { driveSlotId: slot.id, input });

  const page = await openApp(dana);
  await pressButton(page, 'Review drives');
  await captureState(page, 'unanswered-drives', 'Hide drives');
});

test('failing feed', async ({ createUser, server, openApp, captureState }) => {
  const dana = await createUser('Dana Rivera');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  await arrangeFeed(dana, kid, `${server.url}/dev/feeds/missing.ics`);

  const page = await openApp(dana);
  await restartAppAt(page, addHours(NOW, 26));
  await captureState(page, 'failing-feed', 'isn’t syncing');
});
