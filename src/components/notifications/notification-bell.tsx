import type { ReactElement } from 'react';

import { useUnreadNotificationCount } from '../../hooks/notifications/use-recent-notifications';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconButton } from '../shared';

export function NotificationBell(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
