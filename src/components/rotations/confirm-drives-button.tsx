import type { ReactElement } from 'react';

import type { ConfirmationTarget } from '../../domain/rotations/rotations';
import { formatCount } from '../../domain/text';
import { useDevice } from '../../hooks/device/use-device';
import { useMutate } from '../../hooks/data/use-mutate';
import { Button } from '../shared';

interface ConfirmDrivesButtonProps {
  target: ConfirmationTarget;
  driveCount: number;
  size?: 'medium' | 'large';
}

export function ConfirmDrivesButton({ target, driveCount, size }: ConfirmDrivesButtonProps): ReactElement {
  const mutate = useMutate();
  const { haptics } = useDevice();
  const { rotationId, standInDriverId } = target;

  function confirmDrives(): void {
    mutate('confirmRotationDrives', { rotationId, input: { standInDriverId } });
    haptics.playFeedback('success');
  }

  return <Button label={`Confirm ${formatCount(driveCount, 'drive')}`} size={size} onPress={confirmDrives} />;
}
