import type { PermissionGate } from './permission';
import type { Unsubscribe } from './subscription';

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Scheduling an `id` that is pending replaces that notification. */
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** Returned by `listScheduled` and passed to tap listeners. */
  data: NotificationData;
}

export type ScheduledNotification = Pick<LocalNotification, 'id' | 'data'>;

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

/** The adapter creates the Android channel itself. */
export interface LocalNotifications extends PermissionGate {
  listScheduled(): Promise<ScheduledNotification[]>;
  /** Returns false, and schedules nothing, when `fireAt` has passed. iOS keeps at most 64 pending. */
  scheduleNotification(notification: LocalNotification): Promise<boolean>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  clearNotifications(): Promise<void>;
  /** Calls `listener` once for each tap, including a tap that launched the app before the call. */
  subscribeToTaps(listener: (data: NotificationData) => void): Unsubscribe;
  /** Returns the APNs or FCM token, or null when the build or the device cannot get one. */
  getPushToken(): Promise<PushToken | null>;
  /** False where the system may deliver late and cannot be asked: Android 12 and later. */
  isDeliveryKnownExact(): boolean;
  /** Opens Android's "Alarms & reminders" setting. Call only when `isDeliveryKnownExact` is false. */
  openExactAlarmSettings(): Promise<void>;
}
