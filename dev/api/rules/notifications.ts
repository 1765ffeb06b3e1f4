import { addWeeks } from 'date-fns';

import { formatShortDate } from '../../../src/domain/dates';
import { formatArrivalTime, formatDriveTitle, formatRiderNames } from '../../../src/domain/drives/drive-text';
import { buildDrive } from '../../../src/domain/drives/drives';
import { getFirstName } from '../../../src/domain/names';
import { isKindEnabled } from '../../../src/domain/notifications';
import type { DriveSlot, Notification } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';
import { requireRow } from '../scopes';

type NotificationSubject = Pick<Notification, 'refId' | 'body' | 'targetType' | 'targetId'>;
export type NotificationContent = NotificationSubject & Pick<Notification, 'kind' | 'title'>;

/** Stores `content` as sent to each of `recipientIds` except the caller. */
export function sendNotification(
  context: HandlerContext,
  recipientIds: string[],
  content: NotificationContent,
): void {
  const { rows, now } = context;
  for (const userId of recipientIds) {
    const recipient = rows.getRow('users', userId);
    if (userId === context.userId || !recipient || !isKindEnabled(recipient, content.kind)) continue;
    rows.insertRow('notifications', {
      ...content,
      id: context.generateId(),
      userId,
      version: 1,
      sendAt: now.toISOString(),
      sentAt: now.toISOString(),
      expiresAt: addWeeks(now, 1).toISOString(),
      readAt: null,
    });
  }
}

export function getCallerName({ rows, userId }: HandlerContext): string {
  return getFirstName(requireRow(rows, 'users', userId).displayName);
}

export function buildDriveSubject({ rows, userId }: HandlerContext, slot: DriveSlot): NotificationSubject {
  const drive = buildDrive(rows, requireRow(rows, 'events', slot.eventId), slot, userId);
  const time = formatArrivalTime(drive, requireRow(rows, 'users', userId));
  return {
    refId: slot.id,
    body: `${formatDriveTitle(drive)}, ${formatShortDate(drive.arriveAt)} at ${time}: ${formatRiderNames(drive)}.`,
    targetType: 'event',
    targetId: slot.eventId,
  };
}
