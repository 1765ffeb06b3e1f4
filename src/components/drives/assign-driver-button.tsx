import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useDisclosure } from '../../hooks/use-disclosure';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { Button } from '../shared';
import { AssignDriverSheet } from './assign-driver-sheet';

export function AssignDriverButton({ drive }: { drive: Drive }): ReactElement | null {
  const sheet = useDisclosure();
  if (!useDrivePermissions(drive).canAssign) return null;
  const verb = drive.status === 'open' ? 'Assign' : 'Reassign';
  return (
    <>
      <Button
        label={`${verb}…`}
        aria-label={`${verb}: ${formatDriveTitle(drive)}`}
        variant="outline"
        onPress={sheet.open}
      />
      <AssignDriverSheet drive={drive} sheet={sheet} />
    </>
  );
}
