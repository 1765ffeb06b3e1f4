import { isFuture } from 'date-fns';

import type { Notification, ReminderAcknowledgment } from '../services/api/types';
import type { LocalNotification, LocalNotifications } from '../services/device/notifications';
import { createSerialRunner } from '../sync/serial-tasks';

/** The device's copy of the reminder rows. Its operations run one at a time, in call order. */
interface ReminderMirror {
  /** Makes the device hold exactly `reminders`. It calls no adapter if it already does, and never rejects. */
  replaceReminders(reminders: Notification[]): Promise<void>;
  /** Also dismisses the delivered notifications. */
  clearReminders(): Promise<void>;
  /** Returns the reminders that the system has accepted, or null before the first replacement. */
  listAccepted(): ReminderAcknowledgment[] | null;
}

function getVersionKey({ id, version }: ReminderAcknowledgment): string {
  return `${id}/${version}`;
}

function buildLocalNotification(reminder: Notification): LocalNotification {
  const { id, title, body, sendAt, targetType, targetId } = reminder;
  // A pushed message has the same keys, except for versionKey.
  const data = {
    notificationId: id,
    targetType,
    ...(targetId && { targetId }),
    versionKey: getVersionKey(reminder),
  };
  return { id, title, body, fireAt: new Date(sendAt), data };
}

export function createReminderMirror(device: LocalNotifications): ReminderMirror {
  const runSerially = createSerialRunner();
  let acceptedReminders: Notification[] | null = null;
  /** The version keys of the latest replacement that completed. */
  let appliedSignature: string | null = null;

  /** Returns the version keys of the notifications that stay scheduled. */
  async function cancelOutdated(currentKeys: string[]): Promise<string[]> {
    const remainingKeys: string[] = [];
    for (const { id, data } of await device.listScheduled()) {
      if (data.versionKey && currentKeys.includes(data.versionKey)) remainingKeys.push(data.versionKey);
      else await device.cancelNotification(id);
    }
    return remainingKeys;
  }

  async function replaceReminders(reminders: Notification[]): Promise<void> {
    const currentKeys = reminders.map(getVersionKey);
    if (currentKeys.join() === appliedSignature) return;

    // A reminder that has fired stays accepted, or the server would send it a second time.
    const firedKeys = (acceptedReminders ?? []).filter(({ sendAt }) => !isFuture(sendAt)).map(getVersionKey);
    const accepted: Notification[] = [];
    try {
      const heldKeys = [...firedKeys, ...(await cancelOutdated(currentKeys))];
      for (const reminder of reminders) {
        const isHeld = heldKeys.includes(getVersionKey(reminder));
        if (isHeld || (await device.scheduleNotification(buildLocalNotification(reminder)))) {
          accepted.push(reminder);
        }
      }
      appliedSignature = currentKeys.join();
    } catch {
      // The server delivers what was not accepted, and the next call tries again.
      appliedSignature = null;
    }
    acceptedReminders = accepted;
  }

  function clearReminders(): Promise<void> {
    acceptedReminders = null;
    appliedSignature = null;
    return device.clearNotifications();
  }

  return {
    replaceReminders: (reminders) => runSerially(() => replaceReminders(reminders)),
    clearReminders: () => runSerially(clearReminders),
    listAccepted: () => acceptedReminders?.map(({ id, version }) => ({ id, version })) ?? null,
  };
}
