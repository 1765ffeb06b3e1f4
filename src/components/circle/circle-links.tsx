import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { IconTile, ListRow, RowGroup } from '../shared';

export function CircleLinks({ circleId }: { circleId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="stats-chart-outline" />}
        title="Driving tally"
        subtitle="Drives done and planned"
        onPress={() => navigation.navigate('DrivingTally', { circleId })}
      />
      <ListRow
        leading={<IconTile icon="add" />}
        title="Add another circle"
        subtitle="Start one, or join with a code"
        onPress={() => navigation.navigate('CircleSetup')}
      />
    </RowGroup>
  );
}
