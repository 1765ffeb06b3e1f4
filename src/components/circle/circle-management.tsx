import type { ReactElement } from 'react';

import { useCircleActions } from '../../hooks/circles/use-circle-actions';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import type { Circle } from '../../services/api/types';
import { IconTile, ListRow, PendingPill, RowGroup } from '../shared';

export function CircleManagement({ circle }: { circle: Circle }): ReactElement {
  const navigation = useAppNavigation();
  const { canManage, isLeaving, confirmNewInviteCode, confirmLeaving } = useCircleActions(circle);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="add" />}
        title="Add another circle"
        subtitle="Start or join one"
        onPress={() => navigation.navigate('CircleSetup')}
      />
      {canManage && (
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title="Rename circle"
          onPress={() => navigation.navigate('CircleName', { circleId: circle.id })}
        />
      )}
      {canManage && (
        <ListRow
          leading={<IconTile icon="key-outline" />}
          title="Get a new invite code"
          onPress={confirmNewInviteCode}
        />
      )}
      <ListRow
        leading={<IconTile icon="exit-outline" tone="danger" />}
        title="Leave circle"
        titleColor="danger"
        subtitle={isLeaving ? 'Your drives stay yours until this syncs.' : undefined}
        trailing={isLeaving && <PendingPill />}
        onPress={isLeaving ? undefined : confirmLeaving}
      />
    </RowGroup>
  );
}
