import type { ReactElement } from 'react';

import { formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { useDrivePermissions } from '../../hooks/drives/use-drive-permissions';
import { useAppNavigation } from '../../navigation/use-app-navigation';
import { Button } from '../shared';

interface AskForCoverButtonProps {
  drive: Drive;
  label?: string;
  variant?: 'outline' | 'tonal';
  /** The members whom the form preselects. */
  targetUserIds?: string[];
}

export function AskForCoverButton({
  drive,
  label = 'Ask for cover',
  variant = 'outline',
  targetUserIds,
}: AskForCoverButtonProps): ReactElement | null {
  const navigation = useAppNavigation();
  if (!useDrivePermissions(drive).canAskForCover) return null;
  return (
    <Button
      label={label}
      aria-label={`${label}: ${formatDriveTitle(drive)}`}
      variant={variant}
      onPress={() => navigation.navigate('CoverageRequest', { driveSlotId: drive.slot.id, targetUserIds })}
    />
  );
}
