import type { Unsubscribe } from '../../src/services/device/subscription';
import type {
  LocalNotification,
  LocalNotifications,
  NotificationData,
  PushToken,
  ScheduledNotification,
} from '../../src/services/device/notifications';
import { createEmitter } from '../../src/sync/emitter';
import { FakePermissionGate } from './permission';

export class FakeLocalNotifications extends FakePermissionGate implements LocalNotifications {
  scheduled: LocalNotification[] = [];
  pushToken: PushToken | null = null;
  hasExactDelivery = true;
  exactAlarmSettingsOpenCount = 0;
  private readonly taps = createEmitter<NotificationData>();
  private launchTap: NotificationData | null = null;

  listScheduled = async (): Promise<ScheduledNotification[]> =>
    this.scheduled.map(({ id, data }) => ({ id, data }));

  scheduleNotification = async (notification: LocalNotification): Promise<boolean> => {
    if (notification.fireAt.getTime() <= Date.now()) return false;
    this.scheduled = [...this.scheduled.filter(({ id }) => id !== notification.id), notification];
    return true;
  };

  cancelNotification = async (id: string): Promise<void> => {
    this.scheduled = this.scheduled.filter((notification) => notification.id !== id);
  };

  clearNotifications = async (): Promise<void> => {
    this.scheduled = [];
  };

  subscribeToTaps = (listener: (data: NotificationData) => void): Unsubscribe => {
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = null;
    return this.taps.subscribe(listener);
  };

  getPushToken = async (): Promise<PushToken | null> => this.pushToken;

  isDeliveryKnownExact = (): boolean => this.hasExactDelivery;

  openExactAlarmSettings = async (): Promise<void> => {
    this.exactAlarmSettingsOpenCount += 1;
  };

  /** Before the app has subscribed, this is the tap that launches it. */
  tapNotification = (data: NotificationData): void => {
    if (this.taps.hasListeners()) this.taps.emit(data);
    else this.launchTap = data;
  };
}
