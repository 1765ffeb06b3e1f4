import type { ReactElement } from 'react';

import { useSignOut } from '../../hooks/account/use-sign-out';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow, Note, RowGroup, SectionHeader } from '../shared';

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

          onPress={confirmSignOut}
        />
        <ListRow
          leading={<IconTile icon="trash-outline" tone="danger" />}
          title="Delete account"
          titleColor="danger"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Note icon="mail-outline" text={`Signed in as ${email}`} />
    </>
  );
}
