import { endOfDay, isAfter, parseISO, subMinutes } from 'date-fns';

import { formatShortDate, formatTime } from '../../../src/domain/dates';
import { isEqualJson } from '../../../src/domain/json';
import { isKindEnabled } from '../../../src/domain/notifications';
import { getDutyReminderTime } from '../../../src/domain/signups/duties';
import type { Notification, User } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';
import { requireRow } from '../scopes';
import { buildDriveSubject, type NotificationContent } from './notifications';

const DRIVE_REMINDER_LEAD_MINUTES = 60;

type Reminder = NotificationContent & Pick<Notification, 'sendAt' | 'expiresAt'>;

function listDriveReminders(context: HandlerContext, user: User): Reminder[] {
  return context.rows
    .listRowsBy('driveSlots', 'driverUserId', user.id)
    .filter((slot) => !requireRow(context.rows, 'events', slot.eventId).cancelled)
    .map((slot) => ({
      ...buildDriveSubject(context, slot),
      kind: 'drive_reminder',
      title: `Leave by ${formatTime(slot.departAt, user)}`,
      sendAt: subMinutes(slot.departAt, DRIVE_REMINDER_LEAD_MINUTES).toISOString(),
      expiresAt: slot.departAt,
    }));
}

function listDutyReminders({ rows, userId }: HandlerContext): Reminder[] {
  const slotIds = rows.listRowsBy('claims', 'claimantUserId', userId).map((claim) => claim.slotId);
  return rows
    .listRows('signupSlots')
    .filter((slot) => slotIds.includes(slot.id))
    .map((slot) => {
      const date = parseISO(slot.date);
      return {
        kind: 'duty_reminder',
        refId: slot.id,
        title: `You signed up for ${slot.label}`,
        body: `${requireRow(rows, 'signupSheets', slot.sheetId).title}, ${formatShortDate(date)}.`,
        targetType: 'sheet',
        targetId: slot.sheetId,
        sendAt: getDutyReminderTime(slot).toISOString(),
        expiresAt: endOfDay(date).toISOString(),
      };
    });
}

/** Makes the caller's reminder rows match their upcoming drives and duties. */
export function reconcileReminders(context: HandlerContext): void {
  const { rows, userId, now, generateId } = context;
  const user = requireRow(rows, 'users', userId);
  const reminders = [...listDriveReminders(context, user), ...listDutyReminders(context)].filter(
    ({ kind, expiresAt }) => isKindEnabled(user, kind) && isAfter(expiresAt, now),
  );
  const storedRows = rows
    .listRowsBy('notifications', 'userId', userId)
    .filter(({ kind }) => kind === 'drive_reminder' || kind === 'duty_reminder');

  for (const row of storedRows) {
    const reminder = reminders.find(({ refId }) => refId === row.refId);
    if (!reminder) {
      rows.deleteRow('notifications', row.id);
    } else if (!isEqualJson(row, { ...row, ...reminder })) {
      rows.updateRow('notifications', row.id, { ...reminder, version: row.version + 1 });
    }
  }
  for (const reminder of reminders) {
    if (storedRows.some(({ refId }) => refId === reminder.refId)) continue;
    rows.insertRow('notifications', {
      ...reminder,
      id: generateId(),
      userId,
      version: 1,
      sentAt: null,
      readAt: null,
    });
  }
}
