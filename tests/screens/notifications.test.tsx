import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../dev/fakes';
import { navigationRef } from '../../src/navigation/navigation-ref';
import { buildEvent, buildKid, buildNotification } from '../support/builders';
import { getButton, renderApp } from '../support/render-app';
import { createGrantedAdapters } from '../support/started-services';

const TAP_DATA = { notificationId: 'notice-1', targetType: 'event', targetId: 'event-1' };
const SETTINGS_ROUTE = { name: 'NotificationSettings', params: undefined } as const;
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

function renderWithDeniedPermission() {
  const adapters = createFakeAdapters();
  adapters.notifications.permission = 'denied';
  return renderApp({ adapters });
}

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
  const { adapters } = await renderApp({ route: SETTINGS_ROUTE });

  await act(async () => adapters.notifications.tapNotification({ targetType, targetId: 'circle-1' }));

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedName);
});

test('leads from the Hub banner to the system settings after a denial', async () => {
  const { user, adapters } = await renderWithDeniedPermission();

  await user.press(getButton(/Notifications are off/));

  expect(adapters.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('removes the Hub banner when the app resumes with the permission', async () => {
  const { adapters } = await renderWithDeniedPermission();
  adapters.notifications.permission = 'granted';

  await act(async () => adapters.appLifecycle.setForeground(true));

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
});

test('requests the permission from the Hub banner after “Not now”', async () => {
  const adapters = createFakeAdapters();
  adapters.dialogs.confirmAnswer = false;
  const { user } = await renderApp({ rows, adapters });

  await user.press(getButton(/Notifications are off/));

  expect(adapters.notifications.permission).toBe('granted');
});

test('has a toggle for each of the nine kinds', async () => {
  await renderApp({ route: SETTINGS_ROUTE });

  expect(screen.getAllByRole('switch')).toHaveLength(9);
});

test('sends only the toggled kind', async () => {
  const { transport } = await renderApp({ route: SETTINGS_ROUTE });

  await act(async () => fireEvent(screen.getByLabelText('The week ahead'), 'valueChange', false));

  expect(transport.listBodies('PATCH /me')).toEqual([{ notifyPrefs: { weekly_overview: false } }]);
});

test('links to the exact-alarm setting where delivery may be late', async () => {
  const adapters = createGrantedAdapters();
  adapters.notifications.hasExactDelivery = false;
  const { user } = await renderApp({ adapters, route: SETTINGS_ROUTE });

  await user.press(getButton(/Alarms & reminders/));

  expect(adapters.notifications.exactAlarmSettingsOpenCount).toBe(1);
});
