import { screen } from '@testing-library/react-native';

import type { AppRoute } from '../../src/navigation/routes';
import type { SyncChanges } from '../../src/services/api/types';
import { buildEvent, buildScheduleFeed, buildSeries } from '../support/builders';
import { buildCarpoolRows, buildTakenSlot } from '../support/carpool-rows';
import { chooseFromSheet } from '../support/choose-from-sheet';
import { getButton, renderApp } from '../support/render-app';

const FOR_OMAR = { createdByUserId: 'user-2', kidIds: ['kid-2'] };
const WITH_MAYA = { kidIds: ['kid-2', 'kid-1'] };
const ADD_MAYA_INPUT = { ...WITH_MAYA, expectedKidIds: ['kid-2'] };
const NEXT_WEEK = { id: 'event-2', start: '2027-01-19T23:00:00Z', end: '2027-01-20T00:30:00Z' };
const LAST_WEEK = { start: '2027-01-05T23:00:00Z', end: '2027-01-06T00:30:00Z' };
const feed = buildScheduleFeed({ ...FOR_OMAR, name: 'Otters U10' });
const game = buildEvent({ ...FOR_OMAR, feedId: 'feed-1' });
const secondFeed = { ...feed, id: 'feed-2', name: 'Otters U12' };
const secondFeedGame = { ...game, ...NEXT_WEEK, feedId: 'feed-2' };

function renderTeam(rows: SyncChanges = {}, route?: AppRoute) {
  return renderApp({
    rows: buildCarpoolRows({ scheduleFeeds: [feed], events: [game], driveSlots: [], ...rows }),
    route,
  });
}

function renderEvent(rows: SyncChanges = {}) {
  return renderTeam(rows, { name: 'EventDetail', params: { eventId: 'event-1' } });
}

function renderSeries(kidIds: string[]) {
  const event = buildEvent({ ...FOR_OMAR, kidIds, seriesId: 'series-1' });
  return renderEvent({ series: [buildSeries()], events: [event, { ...event, ...NEXT_WEEK }] });
}

describe('the Hub’s prompt', () => {
  test('adds the kid to the only feed', async () => {
    const { user, transport } = await renderTeam();

    await user.press(getButton('Add Maya to Otters U10'));

    expect(transport.listBodies('PATCH /feeds/feed-1')).toEqual([ADD_MAYA_INPUT]);
  });

  test('leads to the feeds’ cards when there are several', async () => {
    const { user, transport } = await renderTeam({
      scheduleFeeds: [feed, secondFeed],
      events: [game, secondFeedGame],
    });

    await user.press(getButton('See schedules for Maya'));
    await user.press(getButton('Add Maya to Otters U12'));

    expect(transport.listBodies('PATCH /feeds/feed-2')).toEqual([ADD_MAYA_INPUT]);
  });

  test('keeps the Hub from saying that nothing needs the user', async () => {
    const { user } = await renderTeam({ driveSlots: [buildTakenSlot('user-2', { riderKidIds: ['kid-2'] })] });
    expect(screen.queryByText('Nothing needs you today')).not.toBeOnTheScreen();

    await user.press(getButton('No, Maya isn’t on Otters U10'));

    expect(screen.getByText('Nothing needs you today')).toBeOnTheScreen();
  });

  test('is dismissed by No', async () => {
    const { user } = await renderTeam();

    await user.press(getButton('No, Maya isn’t on Otters U10'));

    expect(screen.queryByText(/^Is Maya on/)).not.toBeOnTheScreen();
  });

  test('returns for a feed that is added after a dismissal', async () => {
    const { user, publishRows } = await renderTeam();
    await user.press(getButton('No, Maya isn’t on Otters U10'));

    await publishRows({ scheduleFeeds: [secondFeed], events: [secondFeedGame] });

    expect(screen.getByText('Is Maya on Otters U12?')).toBeOnTheScreen();
  });

  test.each([
    ['the kid is on another feed', { scheduleFeeds: [feed, { ...secondFeed, ...WITH_MAYA }] }],
    ['the kid has an upcoming event', { events: [game, buildEvent(NEXT_WEEK)] }],
    ['the feed’s season is over', { events: [{ ...game, ...LAST_WEEK }] }],
  ])('is absent when %s', async (_, rows) => {
    await renderTeam(rows);

    expect(screen.queryByText(/^Is \w+ on/)).not.toBeOnTheScreen();
  });
});

describe('Add Maya', () => {
  test.each([
    ['This event only', 'PATCH /events/event-1'],
    ['All upcoming events', 'PATCH /feeds/feed-1'],
  ])('on a team game, "%s" sends %s', async (optionName, route) => {
    const { user, transport } = await renderEvent();

    await chooseFromSheet(user, 'Add Maya', optionName);

    expect(transport.listBodies(route)).toMatchObject([WITH_MAYA]);
  });

  test('applies to the future events of another family’s series', async () => {
    const { user, transport } = await renderSeries(['kid-2']);

    await chooseFromSheet(user, 'Add Maya', 'This and all future events');

    expect(transport.listRequests('PATCH /events/event-1')).toMatchObject([
      { query: { applyTo: 'future' }, body: WITH_MAYA },
    ]);
  });

  test.each([
    ['past', LAST_WEEK],
    ['cancelled', { cancelled: true }],
  ])('is absent on a %s event', async (_, fields) => {
    await renderEvent({ events: [{ ...game, ...fields }] });

    expect(screen.queryByRole('button', { name: 'Add Maya' })).not.toBeOnTheScreen();
  });
});

describe('Maya isn’t going', () => {
  const teamRows = { scheduleFeeds: [{ ...feed, ...WITH_MAYA }], events: [{ ...game, ...WITH_MAYA }] };

  test('is undone by Add Maya', async () => {
    const { user, transport, setOnline } = await renderEvent(teamRows);
    await setOnline(false);

    await user.press(getButton('Maya isn’t going'));
    await user.press(getButton('Add Maya'));
    await setOnline(true);

    expect(transport.listBodies('PATCH /events/event-1')).toEqual([
      { kidIds: ['kid-2'], expectedKidIds: ['kid-2', 'kid-1'] },
      { kidIds: ['kid-2', 'kid-1'], expectedKidIds: ['kid-2'] },
    ]);
  });

  test('applies to the future events of a series', async () => {
    const { user, transport } = await renderSeries(WITH_MAYA.kidIds);

    await chooseFromSheet(user, 'Maya isn’t going', 'This and all future events');

    expect(transport.listRequests('PATCH /events/event-1')).toMatchObject([
      { query: { applyTo: 'future' }, body: { kidIds: ['kid-2'] } },
    ]);
  });

  test('warns a parent who drives that the drive stays', async () => {
    const { user, adapters } = await renderEvent({ ...teamRows, driveSlots: [buildTakenSlot('user-1')] });

    await user.press(getButton('Maya isn’t going'));

    expect(adapters.dialogs.confirmations[0]?.message).toContain('You’re still the driver');
  });

  test('is absent on an event of one family', async () => {
    await renderEvent({ events: [buildEvent()] });

    expect(screen.queryByRole('button', { name: 'Maya isn’t going' })).not.toBeOnTheScreen();
  });
});
