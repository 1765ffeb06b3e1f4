import type { ReactElement } from 'react';

import { isKindEnabled } from '../../domain/notifications';
import { useHasPendingAccountChange } from '../../hooks/account/use-has-pending-account-change';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import type { NotificationKind } from '../../services/api/types';
import { SwitchRow } from '../shared';
import { KIND_APPEARANCES } from './notification-kinds';

export function KindSwitchRow({ kind }: { kind: NotificationKind }): ReactElement {
  const user = useCurrentUser();
  const mutate = useMutate();
  const isPending = useHasPendingAccountChange(({ notifyPrefs = {} }) => kind in notifyPrefs);
  const { title, description, icon } = KIND_APPEARANCES[kind];
  return (
    <SwitchRow
      title={title}
      subtitle={description}
      icon={icon}
      isPending={isPending}
      value={isKindEnabled(user, kind)}
      onChange={(isEnabled) => mutate('updateAccount', { input: { notifyPrefs: { [kind]: isEnabled } } })}
    />
  );
}
