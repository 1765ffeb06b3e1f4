import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useTakeDrive } from '../../hooks/drives/use-take-drive';
import { Button } from '../shared';

export function TakeDriveButton({ drive }: { drive: Drive }): ReactElement {
  const { takeOpenDrive } = useTakeDrive(drive);
  return (
    <Button label="Take it" aria-label={`Take it: ${formatDriveTitle(drive)}`} onPress={takeOpenDrive} />
  );
}
