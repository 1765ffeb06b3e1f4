import type { ReactElement } from 'react';

import { formatDriveStatus } from '../../domain/drives/drive-text';
import { isUnusedCar, type Drive } from '../../domain/drives/drives';
import type { Tone } from '../../theme';
import { ItemPendingPill, StatusPill } from '../shared';

function getStatusTone(drive: Drive): Tone {
  if (isUnusedCar(drive)) return 'neutral';
  return drive.status === 'confirmed' ? 'primary' : 'warning';
}

/** Shows Pending in place of a status that the server has not confirmed. */
export function DriveStatusPill({ drive }: { drive: Drive }): ReactElement {
  return (
    <ItemPendingPill itemId={drive.slot.id}>
      <StatusPill label={formatDriveStatus(drive)} tone={getStatusTone(drive)} />
    </ItemPendingPill>
  );
}
