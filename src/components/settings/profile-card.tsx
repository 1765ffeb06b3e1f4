import type { ReactElement } from 'react';

import { formatPhone } from '../../domain/phone';
import { useHasPendingAccountChange } from '../../hooks/account/use-has-pending-account-change';
import { useLocale } from '../../hooks/device/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { User } from '../../services/api/types';
import { Avatar, Card, ListRow, PendingPill } from '../shared';

export function ProfileCard({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  const { regionCode } = useLocale();
  const isPending = useHasPendingAccountChange((input) => 'displayName' in input);
  return (
    <Card>
      <ListRow
        aria-label={`${user.displayName}, edit name and phone`}
        leading={<Avatar name={user.displayName} size="large" />}
        title={user.displayName}
        subtitle={user.phone ? formatPhone(user.phone, regionCode) : 'Add your number for drivers’ texts'}
        trailing={isPending && <PendingPill />}
        onPress={() => navigation.navigate('ProfileEditor')}
      />
    </Card>
  );
}
