import type { ReactElement } from 'react';

import { findRotation } from '../../domain/rotations/rotations';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useRowSelector } from '../../hooks/data/use-row-selector';
import type { RootStackParamList } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Rotation } from '../../services/api/types';
import { IconTile, ListRow } from '../shared';

function formatRotationTitle({ drivers }: Rotation, userId: string): string {
  if (drivers.every((driver) => driver.userId === userId)) return 'You always drive this';
  return `Rotation of ${formatCount(drivers.length, 'driver')}`;
}

export function RotationLink(params: RootStackParamList['Rotation']): ReactElement {
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const rotation = useRowSelector((rows) => findRotation(rows, params.source));
  return (
    <ListRow
      leading={<IconTile icon="repeat" />}
      title={rotation ? formatRotationTitle(rotation, userId) : 'Share the driving'}
      subtitle={rotation ? 'See the turns, or rebalance' : 'Fair turns all season'}
      onPress={() => navigation.navigate('Rotation', params)}
    />
  );
}
