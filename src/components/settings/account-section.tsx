import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/use-sign-out';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow, RowGroup, SectionHeader } from '../shared';

export function AccountSection({ email }: { email: string }): ReactElement {
  const navigation = useAppNavigation();
  const confirmSignOut = useSignOut();
  return (
    <>
      <SectionHeader title="Account" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="log-out-outline" />}
          title="Sign out"
          subtitle={email}
          onPress={confirmSignOut}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
