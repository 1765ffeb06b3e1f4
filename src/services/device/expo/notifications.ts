import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Unsubscribe } from '../subscription';
import type { LocalNotification, LocalNotifications, NotificationData, PushToken } from '../notifications';
import { createPermissionGate } from './permission';

const CHANNEL_ID = 'reminders';
/** Android 12, from which exact alarms need a permission that expo-notifications cannot read. */
const EXACT_ALARM_PERMISSION_API_LEVEL = 31;

/** Idempotent. Android shows its permission prompt only once a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Drives and duties',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function requestPermission(): Promise<Notifications.NotificationPermissionsStatus> {
  await createChannel();
  return Notifications.requestPermissionsAsync();
}

function getData(request: Notifications.NotificationRequest): NotificationData {
  return (request.content.data ?? {}) as NotificationData;
}

async function scheduleNotification({ id, title, body, fireAt, data }: LocalNotification): Promise<boolean> {
  await createChannel();
  if (fireAt.getTime() <= Date.now()) return false;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
  });
  return true;
}

function subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe {
  const handleResponse = (response: Notifications.NotificationResponse): void => {
    // Without this, the next subscriber would receive the same tap.
    Notifications.clearLastNotificationResponse();
    listener(getData(response.notification.request));
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

async function getPushToken(): Promise<PushToken | null> {
  try {
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type === 'ios' ? 'ios' : 'android', token: data };
  } catch {
    // A build without Firebase or APNs credentials has no token.
    return null;
  }
}

export function createLocalNotifications(): LocalNotifications {
  // The default drops a notification that is due while the app is open.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionGate(Notifications.getPermissionsAsync, requestPermission),
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
    getPushToken,

    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => ({ id: request.identifier, data: getData(request) }));
    },

    async clearNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    isDeliveryKnownExact: () =>
      Platform.OS !== 'android' || Platform.Version < EXACT_ALARM_PERMISSION_API_LEVEL,

    async openExactAlarmSettings() {
      await startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    },
  };
}
