import type { ReactElement } from 'react';

import { formatShortDate } from '../../domain/dates';
import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useDriverAssignment } from '../../hooks/drives/use-driver-assignment';
import { Button, RejectionList } from '../shared';
import { RotationDriveRow } from './rotation-drive-row';

export function UnconfirmedDriveRow({ drive }: { drive: Drive }): ReactElement {
  const { declineAssignment } = useDriverAssignment(drive);
  const label = drive.isMine ? 'I can’t' : 'They can’t';
  return (
    <>
      <RotationDriveRow
        drive={drive}
        action={
          <Button
            label={label}
            aria-label={`${label}: ${formatDriveTitle(drive)}, ${formatShortDate(drive.arriveAt)}`}
            variant="outline"
            onPress={declineAssignment}
          />
        }
      />
      <RejectionList itemId={drive.slot.id} mutationNames={['answerAssignment']} />
    </>
  );
}
