import type { ReactElement } from 'react';

import { describeHome } from '../../domain/account/home-location';
import { isKindEnabled } from '../../domain/notifications';
import { useHasPendingAccountChange } from '../../hooks/account/use-has-pending-account-change';
import { useNotificationPermission } from '../../hooks/notifications/use-notification-permission';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { User } from '../../services/api/types';
import { KIND_GROUPS } from '../notifications/notification-kinds';
import { IconTile, ListRow, PendingPill, RowGroup, SectionHeader } from '../shared';
import { LeadBufferRow } from './lead-buffer-row';

function describeEnabledKinds(user: User): string {
  const kinds = KIND_GROUPS.flatMap((group) => group.kinds);
  const enabledCount = kinds.filter((kind) => isKindEnabled(user, kind)).length;
  return enabledCount === kinds.length ? 'All on' : `${enabledCount} of ${kinds.length} on`;
}

export function RemindersSection({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const isGranted = useNotificationPermission().permission === 'granted';
  const isHomePending = useHasPendingAccountChange((input) => 'homeLat' in input);
  return (
    <>
      <SectionHeader title="Leaving on time" />
      <RowGroup>
        <ListRow
          leading={
            isGranted ? (
              <IconTile icon="notifications-outline" />
            ) : (
              <IconTile icon="notifications-off-outline" tone="warning" />
            )
          }
          title="Notifications"
          subtitle={isGranted ? describeEnabledKinds(user) : 'Off on this phone'}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <ListRow
          leading={<IconTile icon="home-outline" />}
          title="Home location"
          subtitle={describeHome(user)}
          trailing={isHomePending && <PendingPill />}
          onPress={() => navigation.navigate('HomeLocation')}
        />
        <LeadBufferRow leadBufferMin={user.leadBufferMin} />
      </RowGroup>
    </>
  );
}
