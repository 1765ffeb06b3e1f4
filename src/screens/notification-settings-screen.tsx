import { Fragment, type ReactElement } from 'react';

import { ExactAlarmBanner } from '../components/notifications/exact-alarm-banner';
import { KIND_APPEARANCES, KIND_GROUPS } from '../components/notifications/notification-kinds';
import { NotificationPermissionBanner } from '../components/notifications/notification-permission-banner';
import { Note, RejectionList, RowGroup, SectionHeader, StackScreen, SwitchRow } from '../components/shared';
import { isKindEnabled } from '../domain/notifications';
import { useCurrentUser } from '../hooks/data/use-current-user';
import { useMutate } from '../hooks/data/use-mutate';

export function NotificationSettingsScreen(): ReactElement {
  const user = useCurrentUser();
  const mutate = useMutate();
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
              <SwitchRow
                key={kind}
                title={KIND_APPEARANCES[kind].title}
                subtitle={KIND_APPEARANCES[kind].description}
                icon={KIND_APPEARANCES[kind].icon}
                value={isKindEnabled(user, kind)}
                onChange={(isEnabled) =>
                  mutate('updateAccount', { input: { notifyPrefs: { [kind]: isEnabled } } })
                }
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
      <Note text="These apply to email too, and to every phone you’re signed in on." />
    </StackScreen>
  );
}
