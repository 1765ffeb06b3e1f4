import type { ReactElement } from 'react';

import { NotificationPermissionBanner } from '../components/notifications/notification-permission-banner';
import { NotificationRow } from '../components/notifications/notification-row';
import { EmptyState, GroupedRow, IconButton, StackListScreen } from '../components/shared';
import { useNotificationInbox } from '../hooks/notifications/use-recent-notifications';
import type { ScreenProps } from '../navigation/routes';

export function NotificationsScreen({ navigation }: ScreenProps<'Notifications'>): ReactElement {
  const { now, entries } = useNotificationInbox();
  return (
    <StackListScreen
      title="Notifications"
      isRefreshable
      action={
        <IconButton
          icon="options-outline"
          label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
      data={entries}
      keyExtractor={({ notification }) => notification.id}
      renderItem={({ item, index }) => (
        <GroupedRow index={index} rowCount={entries.length}>
          <NotificationRow {...item} now={now} />
        </GroupedRow>
      )}
      emptyState={
        <EmptyState
          icon="notifications-outline"
          title="Nothing yet"
          message="Your reminders, cover requests and schedule changes will show up here."
        />
      }
    >
      <NotificationPermissionBanner isShownBeforeAsking />
    </StackListScreen>
  );
}
