import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { buildEvent, buildKid, buildNotification } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';

const TAP_DATA = { notificationId: 'notice-1', targetType: 'event', targetId: 'event-1' };
const rows = {
  kids: [buildKid()],
  events: [buildEvent()],
  notifications: [
    buildNotification(),
    buildNotification({
      id: 'notice-1',
      kind: 'schedule_changed',
      title: 'Soccer practice moved',
      sendAt: '2027-01-12T14:00:00Z',
    }),
  ],
};

test('counts no future reminder on the bell', async () => {
  await renderApp({ rows });

  expect(getButton('Notifications, 1 unread')).toBeOnTheScreen();
});

test('marks the listed notifications read on opening', async () => {
  const { user, transport } = await renderApp({ rows });

  await user.press(getButton('Notifications, 1 unread'));

  expect(transport.listRequests('POST /notifications/read')).toMatchObject([{ body: { ids: ['notice-1'] } }]);
});

test('labels an unread notification as new for the whole visit', async () => {
  const { user } = await renderApp({ rows });

  await user.press(getButton('Notifications, 1 unread'));

  expect(getButton(/Soccer practice moved/)).toHaveTextContent(/New/);
});

test('expands a long notification on Show all', async () => {
  const body = 'Soccer practice moved to 5:30 PM. '.repeat(10).trim();
  const notifications = [
    buildNotification({ body, kind: 'schedule_changed', sendAt: '2027-01-12T14:00:00Z' }),
  ];
  const { user } = await renderApp({ rows: { notifications } });
  await user.press(getButton('Notifications, 1 unread'));
  expect(screen.getByText(body)).toHaveProp('numberOfLines', 3);

  await user.press(getButton(/^Show all/));

  expect(screen.getByText(body).props.numberOfLines).toBeUndefined();
});

test('opens the event of a listed notification', async () => {
  const { user } = await renderApp({ rows, route: { name: 'Notifications', params: undefined } });

  await user.press(await screen.findByText('Soccer practice moved'));

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'EventDetail',
    params: { eventId: 'event-1' },
  });
});

test('opens the event of the tap that launched the app', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.tapNotification(TAP_DATA);

  await renderApp({ rows, adapters });

  expect(await screen.findByRole('heading', { name: 'Soccer practice' })).toBeOnTheScreen();
});

test.each([
  ['circle', 'Circle'],
  ['week_recap', 'WeekRecap'],
  ['unknown_type', 'Hub'],
])('opens a tap with targetType=%s on %s', async (targetType, expectedName) => {
  const { adapters } = await renderApp({ route: { name: 'NotificationSettings', params: undefined } });

  await act(async () => adapters.notifications.tapNotification({ targetType, targetId: 'circle-1' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedName);
});
