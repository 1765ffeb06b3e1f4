import { randomUUID } from 'node:crypto';

import type { Kid } from '../../src/services/api/types';
import { arrangeCircle, arrangeEvent, arrangeKid, expect, type TestUser } from '../e2e/support';
import { arrangeFeed, serveCalendar } from '../e2e/support/feeds';
import { openTab, pressButton, pressSheetButton, test as catalogTest } from './support';

interface Team {
  /** Has joined Sam's circle with Maya, who is on nothing yet. */
  dana: TestUser;
  sam: TestUser;
  maya: Kid;
  omar: Kid;
  /** Adds a feed for Omar, with one game on Saturday. */
  addFeed(name: string): Promise<string>;
}

function buildCalendar(name: string): string {
  const game = [
    `UID:${randomUUID()}`,
    'DTSTART:20270313T090000',
    'DURATION:PT1H',
    `SUMMARY:${name} vs Herons`,
    'LOCATION:Juniper Park',
  ];
  return [
    'BEGIN:VCALENDAR',
    `X-WR-CALNAME:${name}`,
    'BEGIN:VEVENT',
    ...game,
    'END:VEVENT',
    'END:VCALENDAR',
  ].join('\r\n');
}

const test = catalogTest.extend<{ team: Team }>({
  async team({ createUser, server }, provide) {
    const dana = await createUser('Dana Rivera');
    const sam = await createUser('Sam Haddad');
    const circle = await arrangeCircle(sam, [dana]);
    const maya = await arrangeKid(dana, circle);
    const omar = await arrangeKid(sam, circle, { name: 'Omar', color: '#2B8140' });
    const addFeed = async (name: string) =>
      arrangeFeed(sam, omar, await serveCalendar(server.url, buildCalendar(name)));
    await provide({ dana, sam, maya, omar, addFeed });
  },
});

test('one feed', async ({ team, openApp, captureState }) => {
  await team.addFeed('Otters U10');
  const page = await openApp(team.dana);
  await captureState(page, 'hub-prompt', 'Is Maya on Otters U10?');

  await pressButton(page, 'Add Maya');
  await captureState(page, 'hub-added', 'Maya and Omar');
});

test('several feeds', async ({ team, openApp, captureState }) => {
  await team.addFeed('Otters U10');
  await team.addFeed('Otters U12');
  const page = await openApp(team.dana);
  await captureState(page, 'hub-prompt-several', 'Is Maya on a schedule in Northside?');

  await pressButton(page, 'See schedules');
  await captureState(page, 'feed-cards', 'Add Maya');
});

test('a team game', async ({ team, openApp, captureState }) => {
  await team.addFeed('Otters U10');
  const listGameKidIds = async () => (await team.sam.listRows('events')).flatMap(({ kidIds }) => kidIds);
  const page = await openApp(team.dana);
  await pressButton(page, 'Otters U10 vs Herons');
  await pressButton(page, /^Add Maya$/);
  await captureState(page, 'game-add-sheet', 'Add Maya to which events?');

  await pressSheetButton(page, 'All upcoming events');
  await captureState(page, 'game-going', 'Maya and Omar');

  await pressButton(page, 'Maya isn’t going');
  await expect.poll(listGameKidIds).toEqual([team.omar.id]);
  await captureState(page, 'game-not-going', 'Add Maya');

  await pressButton(page, /^Add Maya$/);
  await expect.poll(listGameKidIds).toEqual([team.omar.id, team.maya.id]);
});

test('another family’s series', async ({ team, openApp, captureState }) => {
  await arrangeEvent(team.sam, team.omar, {
    start: '2027-03-11T22:00:00Z',
    end: '2027-03-11T23:00:00Z',
    recurrenceRule: { weekdays: [4], until: '2027-04-15' },
  });
  const page = await openApp(team.dana);
  await pressButton(page, 'Soccer practice');
  await pressButton(page, 'Add Maya');
  await captureState(page, 'series-add-sheet', 'Add Maya to which events?');

  await pressSheetButton(page, 'This and all future events');
  await page.getByText('Maya and Omar').filter({ visible: true }).first().waitFor();
  await pressButton(page, 'Maya isn’t going');
  await captureState(page, 'series-remove-sheet', 'Which events will Maya miss?');
});

test('a kid in three circles', async ({ team: { dana, maya }, openApp, captureState }) => {
  const sourceKidId = maya.id;
  await arrangeKid(dana, await arrangeCircle(dana, [], 'Swim club'), { sourceKidId });
  await arrangeKid(dana, await arrangeCircle(dana, [], 'School run'), { sourceKidId, driverNotes: 'Gate B' });
  const page = await openApp(dana);
  await openTab(page, 'Circle');
  await pressButton(page, 'Edit Maya');
  await captureState(page, 'kid-editor', 'Changes are also saved in School run and Swim club.');
});
