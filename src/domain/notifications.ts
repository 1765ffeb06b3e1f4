import { compareAsc, compareDesc, isAfter } from 'date-fns';

import type { Notification, NotificationKind, User } from '../services/api/types';
import { compareText } from './ordering';
import type { RowView } from './row-view';

/** iOS keeps at most 64 pending notifications. */
const MAX_LOCAL_REMINDER_COUNT = 60;
const MAX_RECENT_NOTIFICATION_COUNT = 100;
const REMINDER_KINDS: readonly NotificationKind[] = ['drive_reminder', 'duty_reminder'];

export function isKindEnabled(user: User, kind: NotificationKind): boolean {
  return user.notifyPrefs[kind] ?? true;
}

/**
 * Returns the reminders that the device should hold, nearest first. One that is due or marked as sent stays
 * until it expires: its alarm may not have fired yet, because Android delays it or the device clock is behind.
 */
export function listLocalReminders(rows: RowView, user: User, now: Date): Notification[] {
  return REMINDER_KINDS.filter((kind) => isKindEnabled(user, kind))
    .flatMap((kind) => rows.listRowsBy('notifications', 'kind', kind))
    .filter((reminder) => isAfter(reminder.expiresAt, now))
    .sort((first, second) => compareAsc(first.sendAt, second.sendAt) || compareText(first.id, second.id))
    .slice(0, MAX_LOCAL_REMINDER_COUNT);
}

/** Returns the notifications whose time has come, newest first. */
export function listRecentNotifications(rows: RowView, now: Date): Notification[] {
  return rows
    .listRows('notifications')
    .filter(({ sentAt, sendAt }) => sentAt !== null || !isAfter(sendAt, now))
    .sort((first, second) => compareDesc(first.sendAt, second.sendAt))
    .slice(0, MAX_RECENT_NOTIFICATION_COUNT);
}
