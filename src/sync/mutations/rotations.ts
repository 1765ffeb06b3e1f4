import { getDriverId, selectSlotsDepartingAfter } from '../../domain/drives/drives';
import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/rotations';
import type { ConfirmRotationDrivesInput, DriveSlot } from '../../services/api/types';
import { defineMutation } from './definition';
import { confirmDrive } from './drive-writes';

/** Returns the driver's unconfirmed slots, without those that `expectedDrives` omits. */
function listSlotsToConfirm(
  rows: RowView,
  rotationId: string,
  { standInDriverId, expectedDrives }: ConfirmRotationDrivesInput,
  userId: string | undefined,
): DriveSlot[] {
  return rows
    .listRowsBy('driveSlots', 'rotationId', rotationId)
    .filter((slot) => getDriverId(slot) === (standInDriverId ?? userId) && !slot.isConfirmed)
    .filter((slot) => !expectedDrives || expectedDrives.some(({ driveSlotId }) => driveSlotId === slot.id));
}

export const rotationMutations = {
  confirmRotationDrives: defineMutation({
    send: api.confirmRotationDrives,
    reduce(draft, { rotationId, input }, { userId, createdAt }) {
      const slots = listSlotsToConfirm(draft, rotationId, input, userId);
      for (const slot of selectSlotsDepartingAfter(slots, createdAt)) {
        const expectedDrive = input.expectedDrives?.find(({ driveSlotId }) => driveSlotId === slot.id);
        confirmDrive(draft, slot.id, expectedDrive);
      }
    },
    getItemIds({ rotationId, input }, rows) {
      // A device holds only its own user's row.
      const slots = listSlotsToConfirm(rows, rotationId, input, rows.listRows('users')[0]?.id);
      return [rotationId, ...slots.map((slot) => slot.id)];
    },
    describe: () => 'Confirm the drives of a rotation',
  }),

  deleteRotation: defineMutation({
    send: api.deleteRotation,
    reduce: (draft, { rotationId }) => draft.deleteRow('rotations', rotationId),
    getItemIds: ({ rotationId }) => [rotationId],
    describe: () => 'Stop a rotation',
  }),
};
