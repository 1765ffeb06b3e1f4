import type { ReactElement } from 'react';

import { formatRelativeDay } from '../../domain/dates';
import { formatArrivalTime, formatDriveStatus, formatDriveTitle } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import { useLocale } from '../../hooks/use-locale';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { DriveActions } from '../drives/drive-actions';
import { Card, IconTile, KidAvatarStack, ListRow, Text } from '../shared';

export function OpenDriveCard({ drive, now }: { drive: Drive; now: Date }): ReactElement {
  const navigation = useAppNavigation();
  const arrivalText = `${formatRelativeDay(drive.arriveAt, now)} ${formatArrivalTime(drive, useLocale())}`;
  return (
    <Card variant="warning">
      <ListRow
        leading={<IconTile icon="car" tone="warning" />}
        title={formatDriveTitle(drive)}
        subtitle={arrivalText}
        trailing={<KidAvatarStack kids={drive.riders} />}
        onPress={() => navigation.navigate('EventDetail', { eventId: drive.event.id })}
      >
        <Text variant="captionStrong" color="warning">
          {formatDriveStatus(drive)}
        </Text>
      </ListRow>
      <DriveActions drive={drive} />
    </Card>
  );
}
