import * as api from '../../services/api/kids';
import { defineMutation } from './definition';
import { describeKid } from './descriptions';

export const kidMutations = {
  createKid: defineMutation({
    send: api.createKid,
    reduce(draft, { circleId, input }, { userId }) {
      draft.insertRow('kids', {
        id: input.id,
        circleId,
        profileId: draft.getRow('kids', input.sourceKidId)?.profileId ?? input.id,
        name: input.name,
        color: input.color,
        guardianUserIds: [...new Set([userId, ...(input.guardianUserIds ?? [])])],
        driverNotes: input.driverNotes ?? '',
      });
    },
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Add ${input.name}`,
  }),

  updateKid: defineMutation({
    send: api.updateKid,
    reduce: (draft, { kidId, input }) => draft.updateRow('kids', kidId, input),
    getItemIds: ({ kidId }) => [kidId],
    describe: ({ kidId }, rows) => `Edit ${describeKid(rows, kidId)}`,
  }),

  deleteKid: defineMutation({
    send: api.deleteKid,
    reduce: (draft, { kidId }) => draft.deleteRow('kids', kidId),
    getItemIds: ({ kidId }) => [kidId],
    describe: ({ kidId }, rows) => `Remove ${describeKid(rows, kidId)}`,
  }),
};
