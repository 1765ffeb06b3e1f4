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
    getItemIds: ({ rotationId }) => [rotationId],
    describe: () => 'Confirm the drives of a rotation',
  }),

  deleteRotation: defineMutation({
    send: api.deleteRotation,
    reduce: (draft, { rotationId }) => draft.deleteRow('rotations', rotationId),
    getItemIds: ({ rotationId }) => [rotationId],
    describe: () => 'Stop a rotation',
  }),
};
