import type { ReactElement } from 'react';

import { formatDriveStatus, formatRiderNames } from '../../domain/drive-text';
import type { Drive } from '../../domain/drives';
import { formatCount, joinDetails } from '../../domain/text';
import { Avatar, IconTile, ItemPendingPill, KidAvatarStack, ListRow } from '../shared';
import { DriveMenu } from './drive-menu';

function formatDriverTitle(drive: Drive): string {
  if (drive.status === 'confirmed') return drive.isMine ? 'You’re driving' : `${drive.driverName} is driving`;
  return joinDetails(drive.isMine ? 'You' : drive.driverName, formatDriveStatus(drive));
}

/** Who drives whom. */
export function DriverRow({ drive }: { drive: Drive }): ReactElement {
  const { slot, riders, driverName, status } = drive;
  return (
    <ListRow
      leading={driverName ? <Avatar name={driverName} /> : <IconTile icon="alert-circle" tone="warning" />}
      title={formatDriverTitle(drive)}
      titleColor={status === 'confirmed' ? 'textPrimary' : 'warning'}
      subtitle={joinDetails(
        formatRiderNames(drive),
        `${riders.length} of ${formatCount(slot.seats, 'seat')}`,
      )}
      trailing={
        <ItemPendingPill itemId={slot.id}>
          <KidAvatarStack kids={riders} />
        </ItemPendingPill>
      }
      action={<DriveMenu drive={drive} />}
    />
  );
}
