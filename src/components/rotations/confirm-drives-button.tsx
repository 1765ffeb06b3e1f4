import type { ReactElement } from 'react';

import { buildExpectedDrive } from '../../domain/drives/expected-drive';
import { listDrivesToConfirm, type ConfirmationTarget } from '../../domain/rotations/rotations';
import { formatCount } from '../../domain/text';
import { useCurrentUser } from '../../hooks/data/use-current-user';
import { useMutate } from '../../hooks/data/use-mutate';
import { useRows } from '../../hooks/data/use-rows';
import { useDevice } from '../../hooks/device/use-device';
import { useNow } from '../../hooks/device/use-now';
import { Button } from '../shared';

interface ConfirmDrivesButtonProps {
  target: ConfirmationTarget;
  driveCount: number;
  size?: 'medium' | 'large';
}

/** The write names each drive's time and venue, so that it confirms none that the user did not see. */
export function ConfirmDrivesButton({ target, driveCount, size }: ConfirmDrivesButtonProps): ReactElement {
  const mutate = useMutate();
  const { haptics } = useDevice();
  const { rotationId, standInDriverId } = target;
  const drives = listDrivesToConfirm(useRows(), target, useCurrentUser().id, useNow());

  function confirmDrives(): void {
    const expectedDrives = drives.map(({ slot, event }) => ({
      driveSlotId: slot.id,
      ...buildExpectedDrive(event, slot.direction),
    }));
    mutate('confirmRotationDrives', { rotationId, input: { standInDriverId, expectedDrives } });
    haptics.playFeedback('success');
  }

  return <Button label={`Confirm ${formatCount(driveCount, 'drive')}`} size={size} onPress={confirmDrives} />;
}
