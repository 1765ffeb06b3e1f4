import { buildStandInDraft } from '../../domain/drives/drive-messages';
import { formatDriveTitle } from '../../domain/drives/drive-text';
import { getDriverId, type Drive } from '../../domain/drives/drives';
import { buildExpectedDrive } from '../../domain/drives/expected-drive';
import type { AssignDriverInput } from '../../services/api/types';
import { useAppServices } from '../data/use-app-services';
import { useComposeText } from '../device/use-compose-text';
import { useConfirm } from '../device/use-confirm';
import { useLocale } from '../device/use-locale';

interface DriverAssignment {
  assignMember: (userId: string) => void;
  /** Also offers a text with the drive's details. */
  assignStandIn: (standIn: { id: string; name: string }) => void;
  textStandIn: (standInDriverId: string) => void;
  removeDriver: () => void;
  acceptAssignment: () => void;
  declineAssignment: () => void;
}

/** Each write names the driver, time and venue shown in `drive`, so that it cannot act on newer ones. */
export function useDriverAssignment(drive: Drive): DriverAssignment {
  const { adapters, mutate, getRows } = useAppServices();
  const confirm = useConfirm();
  const composeText = useComposeText();
  const locale = useLocale();
  const driveSlotId = drive.slot.id;
  const expectedDriverId = getDriverId(drive.slot);
  const expectedDrive = buildExpectedDrive(drive.event, drive.slot.direction);
  const reopenMessage = `${formatDriveTitle(drive)} will need a driver.`;

  function assignDriver(driver: Omit<AssignDriverInput, 'expectedDriverId'>): void {
    mutate('assignDriver', { driveSlotId, input: { ...driver, ...expectedDrive, expectedDriverId } });
    adapters.haptics.playFeedback('selection');
  }

  function answerAssignment(isAccepted: boolean): void {
    if (!expectedDriverId) return;
    mutate('answerAssignment', { driveSlotId, input: { isAccepted, ...expectedDrive, expectedDriverId } });
    adapters.haptics.playFeedback(isAccepted ? 'success' : 'selection');
  }

  function textStandIn(standInDriverId: string): void {
    // A new stand-in's link can arrive while the dialog is open, so this reads the latest rows.
    const rows = getRows();
    const standIn = rows.getRow('standInDrivers', standInDriverId);
    if (standIn) void composeText(buildStandInDraft(rows, drive, standIn, locale, new Date()));
  }

  return {
    assignMember: (userId) => assignDriver({ userId }),
    assignStandIn({ id, name }) {
      assignDriver({ standInDriverId: id });
      const dialog = {
        title: `Text ${name} the details?`,
        message: 'Stand-ins have no app, so they only hear about this drive from you.',
        confirmLabel: 'Write the text',
        cancelLabel: 'Not now',
        isDestructive: false,
      };
      void confirm(dialog, () => textStandIn(id));
    },
    textStandIn,
    removeDriver() {
      const title = `Remove ${drive.isMine ? 'yourself' : drive.driverName} as the driver?`;
      void confirm({ title, message: reopenMessage, confirmLabel: 'Remove' }, () => assignDriver({}));
    },
    acceptAssignment: () => answerAssignment(true),
    declineAssignment() {
      const dialog = { title: 'Turn down this drive?', message: reopenMessage, confirmLabel: 'Turn it down' };
      void confirm(dialog, () => answerAssignment(false));
    },
  };
}
