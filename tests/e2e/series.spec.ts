import type { Page } from '@playwright/test';
import { format } from 'date-fns';

import { arrangeCircle, arrangeEvent, arrangeKid, expect, test } from './support';
import { pickValue } from './support/pickers';
import type { TestUser } from './support/test-user';

// Tuesdays from March 9 to 23. Daylight saving time starts on March 14 and ends on November 7.
const MARCH_SERIES = {
  start: '2027-03-09T23:00:00Z',
  end: '2027-03-10T00:30:00Z',
  recurrenceRule: { weekdays: [2], until: '2027-03-23' },
};

async function listStartTimes(user: TestUser) {
  const events = await user.listRows('events');
  return events.map(({ start }) => format(start, 'MM-dd HH:mm')).sort();
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function chooseRepeat(page: Page, option: string) {
  await page.getByRole('button', { name: /^Repeat:/ }).click();
  await pressButton(page, option);
}

async function fillWeeklySeries(page: Page, until: string) {
  await pressButton(page, 'Add an event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Soccer practice');
  await pickValue(page, 'Starts date', '2027-03-09');
  await pickValue(page, 'Starts time', '17:00');
  await chooseRepeat(page, 'Every week');
  await pickValue(page, 'Until date', until);
}

async function saveAllFuture(page: Page) {
  await pressButton(page, 'Save event');
  await pressButton(page, 'This and all future events');
}

test.beforeEach(({ setClock }) => setClock(new Date('2027-03-08T15:00:00Z')));

test('a series created in the editor keeps its driver through an all-future edit', async ({
  createUser,
  openApp,
}) => {
  const dana = await createUser('Dana');
  const kid = await arrangeKid(dana, await arrangeCircle(dana));
  const page = await openApp(dana);
  await fillWeeklySeries(page, '2027-03-23');
  await pressButton(page, 'Save event');
  await page.getByRole('region', { name: 'Drop-off' }).getByRole('button', { name: 'Take it' }).click();

  await pressButton(page, 'Edit event');
  await pickValue(page, 'Starts time', '18:00');
  await saveAllFuture(page);

  await expect.poll(() => listStartTimes(dana)).toEqual(['03-09 18:00', '03-16 18:00', '03-23 18:00']);
  const assignedSlots = (await dana.listRows('driveSlots')).filter(({ state }) => state === 'assigned');
  expect(assignedSlots).toMatchObject([{ direction: 'to', riderKidIds: [kid.id] }]);
  await expect(page.getByRole('region', { name: 'Drop-off' })).toContainText(/5:25 PM.*You’re driving/);
});

test('a 17:00 series stays at 17:00 across both daylight-saving changes', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  await arrangeKid(dana, await arrangeCircle(dana));
  const page = await openApp(dana);
  await fillWeeklySeries(page, '2027-11-09');
  await pressButton(page, 'Add a break');
  await pickValue(page, 'First day date', '2027-03-17');
  await pickValue(page, 'Last day date', '2027-11-01');
  await expect(page.getByText('Until Nov 9 · 4 events')).toBeVisible();

  await pressButton(page, 'Save event');

  await expect
    .poll(() => listStartTimes(dana))
    .toEqual(['03-09 17:00', '03-16 17:00', '11-02 17:00', '11-09 17:00']);
});

test('ending a series keeps only the edited event', async ({ createUser, openApp }) => {
  const dana = await createUser('Dana');
  const { event } = await arrangeEvent(dana, await arrangeKid(dana, await arrangeCircle(dana)), MARCH_SERIES);
  const page = await openApp(dana, { path: `/events/${event.id}` });

  await pressButton(page, 'Edit event');
  await chooseRepeat(page, 'Ends with this event');
  await saveAllFuture(page);

  await expect.poll(() => listStartTimes(dana)).toEqual(['03-09 17:00']);
});
