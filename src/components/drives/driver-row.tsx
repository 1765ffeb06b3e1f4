import type { ReactElement } from 'react';

import { formatDriveStatus, formatRiderNames } from '../../domain/drives/drive-text';
import { isUnusedCar, type Drive } from '../../domain/drives/drives';
import { formatSeatUsage } from '../../domain/drives/riders';
import { Avatar, Column, IconTile, ItemPendingPill, KidsLine, ListRow, Text } from '../shared';
import { DriveMenu } from './drive-menu';

function formatDriverTitle(drive: Drive): string {
  if (drive.status === 'confirmed') return drive.isMine ? 'You’re driving' : `${drive.driverName} is driving`;
  return drive.isMine ? 'You' : (drive.driverName ?? formatDriveStatus(drive));
}

/** Who drives whom. */
export function DriverRow({ drive }: { drive: Drive }): ReactElement {
  const { slot, riders, driverName, status } = drive;
  const isDriverUnsettled = status === 'unconfirmed' || status === 'covering';
  const needsDriver = status === 'open' && !isUnusedCar(drive);
  const openTile = needsDriver ? (
    <IconTile icon="alert-circle" tone="warning" />
  ) : (
    <IconTile icon="car-outline" tone="neutral" />
  );
  return (
    <Column gap="sm">
      <ListRow
        leading={driverName ? <Avatar name={driverName} /> : openTile}
        title={formatDriverTitle(drive)}
        subtitle={formatSeatUsage(drive)}
        titleColor={needsDriver ? 'warning' : 'textPrimary'}
        trailing={<ItemPendingPill itemId={slot.id} />}
        action={<DriveMenu drive={drive} />}
      >
        {isDriverUnsettled && (
          <Text variant="captionStrong" color="warning">
            {formatDriveStatus(drive)}
          </Text>
        )}
      </ListRow>
      <KidsLine kids={riders} text={formatRiderNames(drive)} numberOfLines={6} />
    </Column>
  );
}
