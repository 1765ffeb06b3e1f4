import type { ReactElement } from 'react';

import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission';
import { Banner } from '../shared';

/** Shows once the user has declined notifications. With `isShownBeforeAsking`, it shows whenever they are off. */
export function NotificationPermissionBanner({
  isShownBeforeAsking = false,
}: {
  isShownBeforeAsking?: boolean;
}): ReactElement | null {
  const { permission, isDeclined, enableNotifications } = useNotificationPermission();
  const isVisible = isDeclined || (isShownBeforeAsking && permission === 'undetermined');
  if (!isVisible) return null;
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message="Notifications are off"
      detail="Reminders come by email only. Tap to turn them on for this phone."
      onPress={enableNotifications}
    />
  );
}
