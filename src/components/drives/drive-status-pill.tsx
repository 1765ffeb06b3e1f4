import type { ReactElement } from 'react';

import { formatDriveStatus } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { ItemPendingPill, StatusPill } from '../shared';

/** Shows Pending in place of a status that the server has not confirmed. */
export function DriveStatusPill({ drive }: { drive: Drive }): ReactElement {
  return (
    <ItemPendingPill itemId={drive.slot.id}>
      <StatusPill
        label={formatDriveStatus(drive)}
        tone={drive.status === 'confirmed' ? 'primary' : 'warning'}
      />
    </ItemPendingPill>
  );
}
