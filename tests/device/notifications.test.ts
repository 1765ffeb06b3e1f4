import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications } from '../../src/services/device/expo/notifications';

jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.thirdrow' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const reminder = {
  id: 'reminder-1',
  title: 'Leave by 4:25 PM',
  body: 'Soccer practice',
  fireAt: new Date('2100-01-01T21:25:00Z'),
  data: { eventId: 'event-1' },
};
const request = { identifier: 'reminder-1', content: { data: { eventId: 'event-1' } } };

beforeEach(() => jest.resetAllMocks());

test('creates the channel before the permission prompt, on Android only', async () => {
  const calls = [];
  library.setNotificationChannelAsync.mockImplementation(async () => calls.push('channel'));
  library.requestPermissionsAsync.mockImplementation(async () => {
    calls.push('prompt');
    return { status: 'granted' };
  });

  await createLocalNotifications().requestPermission();

  expect(calls).toEqual(Platform.select({ ios: ['prompt'], android: ['channel', 'prompt'] }));
});

test('schedules a notification under its own id', async () => {
  await createLocalNotifications().scheduleNotification(reminder);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: {
      title: 'Leave by 4:25 PM',
      body: 'Soccer practice',
      data: { eventId: 'event-1' },
      sound: true,
    },
    trigger: { type: 'date', date: new Date('2100-01-01T21:25:00Z'), channelId: 'reminders' },
  });
});

test('skips a notification whose time has passed', async () => {
  const isScheduled = await createLocalNotifications().scheduleNotification({
    ...reminder,
    fireAt: new Date(0),
  });

  expect(isScheduled).toBe(false);
  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('lists pending notifications with their data', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([request]);

  expect(await createLocalNotifications().listScheduled()).toEqual([
    { id: 'reminder-1', data: { eventId: 'event-1' } },
  ]);
});

test('clears both pending and delivered notifications', async () => {
  await createLocalNotifications().clearNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('shows a notification that is due while the app is open', async () => {
  createLocalNotifications();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createLocalNotifications().subscribeToTaps(listener);

  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({ notification: { request } });

  expect(listener.mock.calls).toEqual([[{ eventId: 'event-1' }]]);
});

test('reports the tap that launched the app to the first subscription only', () => {
  library.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  library.clearLastNotificationResponse.mockImplementation(() =>
    library.getLastNotificationResponse.mockReturnValue(null),
  );
  const notifications = createLocalNotifications();
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ eventId: 'event-1' }]]);
});

test('returns the push token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'fcm-token' });

  expect(await createLocalNotifications().getPushToken()).toEqual({
    platform: 'android',
    token: 'fcm-token',
  });
});

test('returns no push token when the library throws', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

  expect(await createLocalNotifications().getPushToken()).toBeNull();
});

test.each([
  { version: 30, expected: { ios: true, android: true } },
  { version: 31, expected: { ios: true, android: false } },
])('knows whether delivery is exact at system version $version', ({ version, expected }) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(createLocalNotifications().isDeliveryKnownExact()).toBe(Platform.select(expected));
});

test("opens the exact alarm setting on this app's page", async () => {
  await createLocalNotifications().openExactAlarmSettings();

  expect(startActivityAsync).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
    data: 'package:app.thirdrow',
  });
});
