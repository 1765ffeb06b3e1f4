import type { ReactElement } from 'react';

import { useAppNavigation } from '../../navigation/use-app-navigation';
import { FeedsLink } from '../feeds/feeds-link';
import { IconTile, ListRow, RowGroup } from '../shared';

export function CircleLinks({ circleId }: { circleId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <RowGroup>
      <FeedsLink circleId={circleId} />
      <ListRow
        leading={<IconTile icon="stats-chart-outline" />}
        title="Driving tally"
        subtitle="Drives done and planned"
        onPress={() => navigation.navigate('DrivingTally', { circleId })}
      />
    </RowGroup>
  );
}
