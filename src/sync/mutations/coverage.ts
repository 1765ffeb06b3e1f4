import { setIncluded } from '../../domain/arrays';
import { listAskableUserIds } from '../../domain/drives/coverage';
import { getDriverId } from '../../domain/drives/drives';
import type { RowView } from '../../domain/row-view';
import * as api from '../../services/api/coverage';
import { defineMutation } from './definition';
import { describeDrive } from './descriptions';
import { assignToSelf } from './drive-writes';

function getRequestItemIds({ coverageRequestId }: { coverageRequestId: string }, rows: RowView): string[] {
  const request = rows.getRow('coverageRequests', coverageRequestId);
  return request ? [request.id, request.driveSlotId] : [coverageRequestId];
}

function describeRequestedDrive(rows: RowView, coverageRequestId: string): string {
  return describeDrive(rows, rows.getRow('coverageRequests', coverageRequestId)?.driveSlotId);
}

export const coverageMutations = {
  createCoverageRequest: defineMutation({
    send: api.createCoverageRequest,
    reduce(draft, { driveSlotId, input }, { userId, createdAt }) {
      const slot = draft.getRow('driveSlots', driveSlotId);
      const requests = draft.listRowsBy('coverageRequests', 'driveSlotId', driveSlotId);
      if (!slot || requests.some(({ id, state }) => id === input.id || state === 'pending')) return;
      draft.insertRow('coverageRequests', {
        id: input.id,
        circleId: slot.circleId,
        driveSlotId,
        fromUserId: userId,
        note: input.note ?? '',
        targetUserIds: input.targetUserIds?.length
          ? input.targetUserIds
          : listAskableUserIds(draft, slot, userId),
        declinedUserIds: [],
        state: 'pending',
        acceptedBy: null,
        createdAt,
      });
      if (getDriverId(slot)) draft.updateRow('driveSlots', driveSlotId, { state: 'covering' });
    },
    getItemIds: ({ driveSlotId, input }) => [input.id, driveSlotId],
    describe: ({ driveSlotId }, rows) => `Ask for cover on ${describeDrive(rows, driveSlotId)}`,
  }),

  acceptCoverageRequest: defineMutation({
    send: api.acceptCoverageRequest,
    reduce(draft, { coverageRequestId, input }, { userId }) {
      const request = draft.getRow('coverageRequests', coverageRequestId);
      if (request?.state !== 'pending') return;
      draft.updateRow('coverageRequests', request.id, { state: 'covered', acceptedBy: userId });
      assignToSelf(draft, request.driveSlotId, userId, input);
    },
    getItemIds: getRequestItemIds,
    describe: ({ coverageRequestId }, rows) => `Cover ${describeRequestedDrive(rows, coverageRequestId)}`,
  }),

  declineCoverageRequest: defineMutation({
    send: api.declineCoverageRequest,
    reduce(draft, { coverageRequestId }, { userId }) {
      const request = draft.getRow('coverageRequests', coverageRequestId);
      if (request?.state !== 'pending') return;
      draft.updateRow('coverageRequests', request.id, {
        declinedUserIds: setIncluded(request.declinedUserIds, userId, true),
      });
    },
    getItemIds: getRequestItemIds,
    describe: ({ coverageRequestId }, rows) =>
      `Decline to cover ${describeRequestedDrive(rows, coverageRequestId)}`,
  }),

  withdrawCoverageRequest: defineMutation({
    send: api.withdrawCoverageRequest,
    reduce(draft, { coverageRequestId }) {
      const request = draft.getRow('coverageRequests', coverageRequestId);
      if (request?.state !== 'pending') return;
      draft.updateRow('coverageRequests', request.id, { state: 'withdrawn' });
      const slot = draft.getRow('driveSlots', request.driveSlotId);
      if (slot?.state === 'covering') draft.updateRow('driveSlots', slot.id, { state: 'assigned' });
    },
    getItemIds: getRequestItemIds,
    describe: ({ coverageRequestId }, rows) =>
      `Stop asking for cover on ${describeRequestedDrive(rows, coverageRequestId)}`,
  }),
};
