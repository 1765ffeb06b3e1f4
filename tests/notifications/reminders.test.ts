import { addHours } from 'date-fns';

import { buildNotification } from '../support/builders';
import { flushPromises, startServices } from '../support/started-services';
import { buildErrorReply } from '../support/test-transport';

const ROWS = { notifications: [buildNotification()] };

function listScheduledIds(adapters) {
  return adapters.notifications.scheduled.map(({ id }) => id);
}

test('schedules a reminder with its text, time and target', async () => {
  const { adapters } = await startServices(ROWS);

  expect(adapters.notifications.scheduled).toMatchObject([
    {
      title: 'Leave by 4:25 PM',
      body: 'Drop-off for Soccer practice',
      fireAt: new Date('2027-01-12T21:25:00Z'),
      data: { notificationId: 'notification-1', targetType: 'event', targetId: 'event-1' },
    },
  ]);
});

test('schedules duty reminders and no other kind', async () => {
  const { adapters } = await startServices({
    notifications: [
      buildNotification({ id: 'duty', kind: 'duty_reminder' }),
      buildNotification({ id: 'overview', kind: 'weekly_overview' }),
    ],
  });

  expect(listScheduledIds(adapters)).toEqual(['duty']);
});

test('schedules the nearest 60 of 70 reminders', async () => {
  const notifications = Array.from({ length: 70 }, (_, index) =>
    buildNotification({
      id: `reminder-${index}`,
      sendAt: addHours('2027-01-13T00:00:00Z', index).toISOString(),
      expiresAt: '2027-02-01T00:00:00Z',
    }),
  );

  const { adapters } = await startServices({ notifications: notifications.reverse() });

  expect(listScheduledIds(adapters).slice(58)).toEqual(['reminder-58', 'reminder-59']);
});

test('moves a reminder whose version changed', async () => {
  const { adapters, publishRows } = await startServices(ROWS);

  await publishRows({ notifications: [buildNotification({ version: 2, sendAt: '2027-01-12T21:55:00Z' })] });

  expect(adapters.notifications.scheduled).toMatchObject([{ fireAt: new Date('2027-01-12T21:55:00Z') }]);
});

test('cancels a reminder that moved into the past', async () => {
  const { adapters, publishRows } = await startServices(ROWS);

  await publishRows({ notifications: [buildNotification({ version: 2, sendAt: '2027-01-12T14:59:00Z' })] });

  expect(listScheduledIds(adapters)).toEqual([]);
});

test('cancels a deleted reminder', async () => {
  const { adapters, publishRows } = await startServices(ROWS);

  await publishRows({}, [{ entityType: 'notifications', id: 'notification-1' }]);

  expect(listScheduledIds(adapters)).toEqual([]);
});

test('keeps an alarm that is late after the server marks it sent', async () => {
  const { adapters, publishRows, restartApp } = await startServices(ROWS);
  jest.setSystemTime(new Date('2027-01-12T21:30:00Z'));

  await publishRows({ notifications: [buildNotification({ sentAt: '2027-01-12T21:25:00Z' })] });
  await restartApp();

  expect(listScheduledIds(adapters)).toEqual(['notification-1']);
});

test('cancels a kind that is turned off while offline', async () => {
  const { adapters, services } = await startServices(ROWS);
  adapters.connectivity.setOnline(false);

  services.mutate('updateAccount', { input: { notifyPrefs: { drive_reminder: false } } });
  await flushPromises();

  expect(listScheduledIds(adapters)).toEqual([]);
});

test('makes no adapter call on an idle poll', async () => {
  const { adapters, pollChanges } = await startServices(ROWS);
  const methodNames = ['listScheduled', 'scheduleNotification', 'getPermission', 'getPushToken'] as const;
  const spies = methodNames.map((methodName) => jest.spyOn(adapters.notifications, methodName));

  await pollChanges();

  expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0, 0, 0]);
});

test('does not reschedule an unchanged reminder after a restart', async () => {
  const { adapters, restartApp } = await startServices(ROWS);
  const scheduleNotification = jest.spyOn(adapters.notifications, 'scheduleNotification');

  await restartApp();

  expect(scheduleNotification).not.toHaveBeenCalled();
});

test('keeps reminders when the app starts offline without its cache', async () => {
  const { adapters, transport, restartApp } = await startServices(ROWS);
  adapters.keyValueStorage.values.delete('cache/manifest');
  transport.isReachable = false;

  await restartApp();

  expect(listScheduledIds(adapters)).toEqual(['notification-1']);
});

test('keeps reminders when the token expires', async () => {
  const { adapters, transport, pollChanges } = await startServices(ROWS);
  transport.reply('GET /sync', buildErrorReply(401, 'unauthorized', 'Please sign in again.'));

  await pollChanges();

  expect(listScheduledIds(adapters)).toEqual(['notification-1']);
});

test('cancels every reminder on sign-out', async () => {
  const { adapters, services } = await startServices(ROWS);

  await services.signOut();
  await flushPromises();

  expect(listScheduledIds(adapters)).toEqual([]);
});
