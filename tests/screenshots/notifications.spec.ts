import { pressButton, stallRequests, test } from './support';

test('filled @extreme', async ({ scenario, openApp, captureState }) => {
  const page = await openApp(scenario.dana, {
    configureFakes: ({ notifications }) => void (notifications.permission = 'granted'),
  });
  // Opening the inbox marks it read, which would change the bell in other pictures.
  await stallRequests(page, '**/notifications/read');
  await pressButton(page, 'Notifications');
  await captureState(page, 'filled', 'joined');
});

test('empty, and permission denied', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser, {
    configureFakes: ({ notifications }) => void (notifications.permission = 'denied'),
  });
  await captureState(page, 'hub-permission-denied', 'Notifications are off');

  await pressButton(page, /^Notifications$/);
  await captureState(page, 'empty-permission-denied', 'Nothing yet');

  await pressButton(page, 'Notification settings');
  await captureState(page, 'settings', 'These apply to email too');
});

test('inexact alarms', async ({ newUser, openApp, captureState }) => {
  const page = await openApp(newUser, {
    configureFakes: ({ notifications }) => {
      notifications.permission = 'granted';
      notifications.hasExactDelivery = false;
    },
  });
  await pressButton(page, /^Notifications$/);
  await pressButton(page, 'Notification settings');
  await captureState(page, 'settings-inexact-alarms', 'Alarms & reminders');
});
