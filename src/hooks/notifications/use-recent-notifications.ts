import { useEffect, useMemo, useRef, useState } from 'react';

import { listRecentNotifications } from '../../domain/notifications';
import type { Notification } from '../../services/api/types';
import { useMutate } from '../data/use-mutate';
import { useNow } from '../device/use-now';
import { useRows } from '../data/use-rows';

function useRecentNotifications(now: Date): Notification[] {
  const rows = useRows();
  return useMemo(() => listRecentNotifications(rows, now), [rows, now]);
}

export function useUnreadNotificationCount(): number {
  return useRecentNotifications(useNow()).filter(({ readAt }) => readAt === null).length;
}

interface NotificationInbox {
  now: Date;
  /** `isNew` holds for the whole visit, although the notification is marked read as soon as it shows. */
  entries: { notification: Notification; isNew: boolean }[];
}

export function useNotificationInbox(): NotificationInbox {
  const mutate = useMutate();
  const now = useNow();
  const notifications = useRecentNotifications(now);
  const [readIdsAtMount] = useState(
    () => new Set(notifications.filter(({ readAt }) => readAt !== null).map(({ id }) => id)),
  );
  // Each id is sent once, so that a rejected write cannot start a loop.
  const sentIdsRef = useRef(new Set<string>());

  useEffect(() => {
    const sentIds = sentIdsRef.current;
    const ids = notifications
      .filter(({ id, readAt }) => readAt === null && !sentIds.has(id))
      .map(({ id }) => id);
    if (ids.length === 0) return;
    ids.forEach((id) => sentIds.add(id));
    mutate('markNotificationsRead', { input: { ids } });
  }, [notifications, mutate]);

  return {
    now,
    entries: notifications.map((notification) => ({
      notification,
      isNew: !readIdsAtMount.has(notification.id),
    })),
  };
}
