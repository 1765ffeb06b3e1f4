import { showToast } from '../../components/shared';
import { findOverlappingDrive } from '../../domain/drives/driver-options';
import { formatDriveSchedule, formatDriveTitle } from '../../domain/drives/drive-text';
import type { Drive } from '../../domain/drives/drives';
import { buildExpectedDrive } from '../../domain/drives/expected-drive';
import { useAppServices } from '../data/use-app-services';
import { useCurrentUser } from '../data/use-current-user';
import { useConfirm } from '../device/use-confirm';
import { useLocale } from '../device/use-locale';

interface DriveTaking {
  takeOpenDrive: () => void;
  acceptCoverageRequest: (coverageRequestId: string) => void;
}

/** Each function makes the user the driver in one tap, unless they have another drive at that time. */
export function useTakeDrive(drive: Drive): DriveTaking {
  const { adapters, mutate, getRows } = useAppServices();
  const userId = useCurrentUser().id;
  const confirm = useConfirm();
  const locale = useLocale();
  const input = buildExpectedDrive(drive.event, drive.slot.direction);

  function takeDrive(queueMutation: () => void): void {
    const now = new Date();

    function completeTaking(): void {
      queueMutation();
      adapters.haptics.playFeedback('success');
      showToast(`Added to your drives: ${formatDriveSchedule(drive, now, locale)}`);
    }

    const otherDrive = findOverlappingDrive(getRows(), drive, userId);
    if (!otherDrive) return completeTaking();
    const dialog = {
      title: 'You’re already driving then',
      message: `${formatDriveTitle(otherDrive)}: ${formatDriveSchedule(otherDrive, now, locale)}`,
      confirmLabel: 'Take it anyway',
      isDestructive: false,
    };
    void confirm(dialog, completeTaking);
  }

  return {
    takeOpenDrive: () => takeDrive(() => mutate('takeDriveSlot', { driveSlotId: drive.slot.id, input })),
    acceptCoverageRequest: (coverageRequestId) =>
      takeDrive(() => mutate('acceptCoverageRequest', { coverageRequestId, input })),
  };
}
