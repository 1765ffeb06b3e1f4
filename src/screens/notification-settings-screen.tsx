import { Fragment, type ReactElement } from 'react';

import { ExactAlarmBanner } from '../components/notifications/exact-alarm-banner';
import { KindSwitchRow } from '../components/notifications/kind-switch-row';
import { KIND_GROUPS } from '../components/notifications/notification-kinds';
import { NotificationPermissionBanner } from '../components/notifications/notification-permission-banner';
import { Note, RejectionList, RowGroup, SectionHeader, StackScreen } from '../components/shared';
import { useCurrentUser } from '../hooks/data/use-current-user';

export function NotificationSettingsScreen(): ReactElement {
  const user = useCurrentUser();
  return (
    <StackScreen title="Notification settings">
      <RejectionList itemId={user.id} />
      <NotificationPermissionBanner isShownBeforeAsking />
      <ExactAlarmBanner />
      {KIND_GROUPS.map(({ title, kinds }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {kinds.map((kind) => (
              <KindSwitchRow key={kind} kind={kind} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Note text="These apply to email too, and to every phone you’re signed in on." />
    </StackScreen>
  );
}
