import { getDriverId, selectSlotsDepartingAfter } from '../../domain/drives/drives';
import * as api from '../../services/api/rotations';
import { defineMutation } from './definition';

export const rotationMutations = {
  confirmRotationDrives: defineMutation({
    send: api.confirmRotationDrives,
    reduce(draft, { rotationId, input }, { userId, createdAt }) {
      const driverId = input.standInDriverId ?? userId;
      const slots = draft.listRowsBy('driveSlots', 'rotationId', rotationId);
      for (const slot of selectSlotsDepartingAfter(slots, createdAt)) {
        if (getDriverId(slot) === driverId) draft.updateRow('driveSlots', slot.id, { isConfirmed: true });
      }
    },
    getItemIds({ rotationId, input }, rows) {
      // A device holds only its own user's row.
      const driverId = input.standInDriverId ?? rows.listRows('users')[0]?.id;
      const unconfirmedSlots = rows
        .listRowsBy('driveSlots', 'rotationId', rotationId)
        .filter((slot) => getDriverId(slot) === driverId && !slot.isConfirmed);
      return [rotationId, ...unconfirmedSlots.map((slot) => slot.id)];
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
