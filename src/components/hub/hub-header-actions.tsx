import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { NotificationBell } from '../notifications/notification-bell';
import { IconButton } from '../shared';

export function HubHeaderActions(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      <IconButton icon="add" label="New event" onPress={() => navigation.navigate('EventEditor', {})} />
      <NotificationBell />
    </>
  );
}
