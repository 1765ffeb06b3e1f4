import { findMember } from '../../domain/circles/people';
import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/circles';
import { defineMutation } from './definition';

function describeCircle(rows: RowView, circleId: string): string {
  return rows.getRow('circles', circleId)?.name ?? 'a circle';
}

export const circleMutations = {
  createCircle: defineMutation({
    send: api.createCircle,
    reduce(draft, { input }, { userId, createdAt }) {
      const user = draft.getRow('users', userId);
      if (!user || draft.getRow('circles', input.id)) return;
      // The server generates the invite code and the member's id.
      draft.insertRow('circles', { ...input, inviteCode: '', inviteUrl: '', ownerId: userId });
      draft.insertRow('members', {
        id: input.id,
        circleId: input.id,
        userId,
        role: 'organizer',
        joinedAt: createdAt,
        displayName: user.displayName,
        phone: user.phone,
      });
    },
    getItemIds: ({ input }) => [input.id],
    describe: ({ input }) => `Create ${input.name}`,
  }),

  renameCircle: defineMutation({
    send: api.renameCircle,
    reduce: (draft, { circleId, input }) => draft.updateRow('circles', circleId, input),
    getItemIds: ({ circleId }) => [circleId],
    describe: ({ circleId, input }, rows) => `Rename ${describeCircle(rows, circleId)} to ${input.name}`,
  }),

  rotateInviteCode: defineMutation({
    send: api.rotateInviteCode,
    getItemIds: ({ circleId }) => [circleId],
    describe: ({ circleId }, rows) => `Get a new invite code for ${describeCircle(rows, circleId)}`,
  }),

  // No reducer: a member is responsible for their drives until the server has reopened them.
  removeMember: defineMutation({
    send: api.removeMember,
    getItemIds: ({ circleId, userId }, rows) => [findMember(rows, circleId, userId)?.id ?? circleId],
    describe({ circleId, userId }, rows) {
      const circleName = describeCircle(rows, circleId);
      const isLeaving = rows.getRow('users', userId) !== undefined;
      if (isLeaving) return `Leave ${circleName}`;
      return `Remove ${findMember(rows, circleId, userId)?.displayName ?? 'a member'} from ${circleName}`;
    },
  }),
};
