import { act, screen } from '@testing-library/react-native';

import { buildEvent, buildRotation, buildScheduleFeed, buildSeries } from '../support/builders';
import { buildCarpoolRows } from '../support/carpool-rows';
import { deferReply } from '../support/deferred-reply';
import { getButton, renderApp } from '../support/render-app';
import { buildErrorReply } from '../support/test-transport';

const PREVIEW_ROUTE = 'POST /circles/circle-1/rotation-preview';
const CREATE_ROUTE = 'POST /circles/circle-1/rotations';
const REBALANCE_ROUTE = 'POST /rotations/rotation-1/rebalance';
const PLAN = {
  totals: [{ driverId: 'user-1', existingCount: 0, plannedCount: 1 }],
  assignments: [{ driveSlotId: 'drive-slot-1', driverId: 'user-1' }],
  openDriveSlotIds: [] as string[],
};
const UNFILLED_PLAN = { totals: [], assignments: [], openDriveSlotIds: ['drive-slot-1'] };

/** Opens the planner from an event of Dana's and Sam's kids, two days before it. */
async function openPlanner({ rows = {}, plan = PLAN, isOnline = true } = {}) {
  const events = [buildEvent({ seriesId: 'series-1', kidIds: ['kid-1', 'kid-2'] })];
  const app = await renderApp({
    rows: buildCarpoolRows({ series: [buildSeries()], events, ...rows }),
    route: { name: 'EventDetail', params: { eventId: 'event-1' } },
    now: '2027-01-10T15:00:00Z',
    isOnline,
  });
  for (const route of [PREVIEW_ROUTE, CREATE_ROUTE, REBALANCE_ROUTE]) {
    app.transport.reply(route, { status: 200, body: plan });
  }
  await app.user.press(getButton(/Share the driving|See the turns/));
  return app;
}

test('shares a series among the riders’ families by default', async () => {
  const { user, transport } = await openPlanner();

  await user.press(getButton('Share 1 drive'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([
    { body: { seriesId: 'series-1', drivers: [{ userId: 'user-1' }, { userId: 'user-2' }] } },
  ]);
});

test('plans the feed of a feed event', async () => {
  const { transport } = await openPlanner({
    rows: { scheduleFeeds: [buildScheduleFeed()], events: [buildEvent({ feedId: 'feed-1' })] },
  });

  expect(transport.listRequests(PREVIEW_ROUTE)).toMatchObject([{ body: { feedId: 'feed-1' } }]);
});

test('opens from a feed’s card', async () => {
  const { user, transport } = await renderApp({
    rows: { scheduleFeeds: [buildScheduleFeed({ lastSyncAt: '2027-01-12T14:00:00Z' })] },
    route: { name: 'ScheduleFeeds', params: { circleId: 'circle-1' } },
  });

  await user.press(getButton(/Share the driving/));

  expect(transport.listRequests(PREVIEW_ROUTE)).toMatchObject([{ body: { feedId: 'feed-1' } }]);
});

test('“I always drive this” makes a rotation of one', async () => {
  const { user, transport } = await openPlanner();
  await user.press(getButton('I always drive this'));

  await user.press(getButton('Take 1 drive'));

  expect(transport.listRequests(CREATE_ROUTE)).toMatchObject([{ body: { drivers: [{ userId: 'user-1' }] } }]);
});

test('previews a driver’s weekdays and direction', async () => {
  const { user, transport } = await openPlanner();
  await user.press(getButton('When can Sam drive?'));

  await user.press(await screen.findByRole('checkbox', { name: 'Tuesday' }));
  await user.press(screen.getByRole('radio', { name: 'Pick-ups' }));

  expect(transport.listRequests(PREVIEW_ROUTE).at(-1)?.body).toMatchObject({
    drivers: [{ userId: 'user-1' }, { userId: 'user-2', weekdays: [1, 3, 4, 5, 6, 7], directions: ['from'] }],
  });
});

test('ignores a late preview of an earlier choice', async () => {
  const { user, transport } = await openPlanner();
  const { respond } = deferReply(transport, PREVIEW_ROUTE);
  await user.press(screen.getByRole('checkbox', { name: 'Priya' }));
  await user.press(screen.getByRole('checkbox', { name: 'Grandma Jo' }));

  await act(async () => respond({ status: 200, body: UNFILLED_PLAN }));

  expect(screen.getByText('Every drive gets a driver.')).toBeOnTheScreen();
});

test('lists the drives that stay open', async () => {
  await openPlanner({ plan: UNFILLED_PLAN });

  expect(getButton('Drop-off')).toHaveTextContent(/Tue 5:00 PM/);
});

test('says that planning needs a connection', async () => {
  await openPlanner({ isOnline: false });

  expect(screen.getByText('Planning needs a connection.')).toBeOnTheScreen();
});

test('shows why the server refused the plan', async () => {
  const { user, transport } = await openPlanner();
  transport.reply(CREATE_ROUTE, buildErrorReply(409, 'rotation_exists', 'This already has a rotation.'));

  await user.press(getButton('Share 1 drive'));

  expect(await screen.findByText('This already has a rotation.')).toBeOnTheScreen();
});

test('rebalances from the day of the event', async () => {
  const { user, transport } = await openPlanner({ rows: { rotations: [buildRotation()] } });

  await user.press(getButton('Rebalance from here'));

  expect(transport.listBodies(REBALANCE_ROUTE)).toEqual([
    {
      drivers: [{ userId: 'user-1' }],
      from: '2027-01-12T06:00:00.000Z',
    },
  ]);
});

test('stops a rotation', async () => {
  const { user, transport } = await openPlanner({ rows: { rotations: [buildRotation()] } });

  await user.press(getButton('Stop rotation'));

  expect(transport.listRequests('DELETE /rotations/rotation-1')).toHaveLength(1);
});

test('is read-only for a member without a kid in the rotation', async () => {
  await openPlanner({
    rows: {
      events: [buildEvent({ seriesId: 'series-1', kidIds: ['kid-2'] })],
      rotations: [buildRotation({ createdByUserId: 'user-2' })],
    },
  });

  expect(screen.getByText(/^Only the riders’ parents/)).toBeOnTheScreen();
});

test('drops the plan when someone deletes the series', async () => {
  const { publishRows } = await openPlanner();

  await publishRows({}, [{ entityType: 'events', id: 'event-1' }]);

  expect(screen.getByText('This schedule isn’t here')).toBeOnTheScreen();
});
