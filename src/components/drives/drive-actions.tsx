import type { ReactElement } from 'react';

import type { Drive } from '../../domain/drives';
import { useNow } from '../../hooks/use-now';
import { ButtonRow } from '../shared';
import { TakeDriveButton } from './take-drive-button';

/** The buttons under a drive, on its card and on the Hub. A finished drive has none. */
export function DriveActions({ drive }: { drive: Drive }): ReactElement | null {
  const now = useNow();
  if (drive.endAt < now || drive.status !== 'open') return null;
  return (
    <ButtonRow>
      <TakeDriveButton drive={drive} />
    </ButtonRow>
  );
}
