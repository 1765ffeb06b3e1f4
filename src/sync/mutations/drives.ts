import { getDriverId, listDirectionSlots } from '../../domain/drives/drives';
import { DEFAULT_SEATS } from '../../domain/drives/riders';
import * as api from '../../services/api/drives';
import { defineMutation } from './definition';
import { describeDirection, describeDrive } from './descriptions';
import { assignToSelf, confirmDrive, deleteDrive, reopenDrive, setAssignment } from './drive-writes';
import { getNextPosition } from './position';

// A reducer shows no change that the server is going to refuse because the driver has changed.
export const driveMutations = {
  takeDriveSlot: defineMutation({
    send: api.takeDriveSlot,
    reduce(draft, { driveSlotId, input }, { userId }) {
      const slot = draft.getRow('driveSlots', driveSlotId);
      if (!slot) return;
      if (getDriverId(slot) === null) assignToSelf(draft, driveSlotId, userId, input);
      else if (slot.driverUserId === userId) confirmDrive(draft, driveSlotId, input);
    },
    getItemIds: ({ driveSlotId }) => [driveSlotId],
    describe: ({ driveSlotId }, rows) => `Take ${describeDrive(rows, driveSlotId)}`,
  }),

  assignDriver: defineMutation({
    send: api.assignDriver,
    reduce(draft, { driveSlotId, input }, { userId }) {
      const slot = draft.getRow('driveSlots', driveSlotId);
      if (!slot || getDriverId(slot) !== input.expectedDriverId) return;
      if (input.userId === userId) {
        assignToSelf(draft, driveSlotId, userId, input);
      } else if (input.userId || input.standInDriverId) {
        setAssignment(draft, driveSlotId, {
          driverUserId: input.userId ?? null,
          standInDriverId: input.standInDriverId ?? null,
          assignedByUserId: userId,
          isConfirmed: false,
        });
      } else {
        reopenDrive(draft, driveSlotId);
      }
    },
    getItemIds: ({ driveSlotId }) => [driveSlotId],
    describe: ({ driveSlotId }, rows) => `Change the driver of ${describeDrive(rows, driveSlotId)}`,
  }),

  answerAssignment: defineMutation({
    send: api.answerAssignment,
    reduce(draft, { driveSlotId, input }) {
      const slot = draft.getRow('driveSlots', driveSlotId);
      if (!slot || getDriverId(slot) !== input.expectedDriverId) return;
      if (input.isAccepted) confirmDrive(draft, driveSlotId, input);
      else reopenDrive(draft, driveSlotId);
    },
    getItemIds: ({ driveSlotId }) => [driveSlotId],
    describe: ({ driveSlotId, input }, rows) =>
      `${input.isAccepted ? 'Confirm' : 'Decline'} ${describeDrive(rows, driveSlotId)}`,
  }),

  createDriveSlot: defineMutation({
    send: api.createDriveSlot,
    reduce(draft, { eventId, input }) {
      const slots = listDirectionSlots(draft, eventId, input.direction);
      // Another car of the direction supplies the times until the server has calculated them.
      const [otherSlot] = slots;
      if (!otherSlot || draft.getRow('driveSlots', input.id)) return;
      draft.insertRow('driveSlots', {
        ...otherSlot,
        id: input.id,
        position: getNextPosition(slots),
        seats: input.seats ?? DEFAULT_SEATS,
        riderKidIds: [],
        rotationId: null,
      });
      reopenDrive(draft, input.id);
    },
    getItemIds: ({ eventId, input }) => [input.id, eventId],
    describe: ({ eventId, input }, rows) =>
      `Add a car to ${describeDirection(rows, eventId, input.direction)}`,
  }),

  updateDriveSlot: defineMutation({
    send: api.updateDriveSlot,
    reduce: (draft, { driveSlotId, input }) => draft.updateRow('driveSlots', driveSlotId, input),
    getItemIds: ({ driveSlotId }) => [driveSlotId],
    describe: ({ driveSlotId }, rows) => `Change the seats of ${describeDrive(rows, driveSlotId)}`,
  }),

  deleteDriveSlot: defineMutation({
    send: api.deleteDriveSlot,
    reduce: (draft, { driveSlotId }) => deleteDrive(draft, driveSlotId),
    getItemIds: ({ driveSlotId }) => [driveSlotId],
    describe: ({ driveSlotId }, rows) => `Remove a car from ${describeDrive(rows, driveSlotId)}`,
  }),
};
