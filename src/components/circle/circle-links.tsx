import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow, RowGroup } from '../shared';

export function CircleLinks(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="add" />}
        title="Add another circle"
        subtitle="Start one, or join with a code"
        onPress={() => navigation.navigate('CircleSetup')}
      />
    </RowGroup>
  );
}
