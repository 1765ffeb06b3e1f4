import { findPendingRequest } from '../../../src/domain/drives/coverage';
import { getDriverId } from '../../../src/domain/drives/drives';
import { createError } from '../errors';
import type { HandlerContext, Handlers } from '../operations';
import { applyReducer, reuseReducer } from '../reducers';
import { buildDriveSubject, getCallerName, sendNotification } from '../rules/notifications';
import { requireRow } from '../scopes';

/** A rebalance leaves a drive without a `rotationId` alone. */
function detachFromRotation({ rows }: HandlerContext, driveSlotId: string): void {
  rows.updateRow('driveSlots', driveSlotId, { rotationId: null });
}

export const driveHandlers = {
  createDriveSlot: reuseReducer('createDriveSlot'),
  updateDriveSlot: reuseReducer('updateDriveSlot'),
  deleteDriveSlot: reuseReducer('deleteDriveSlot'),
  setRide: reuseReducer('setRide'),
  setRideNeeded: reuseReducer('setRideNeeded'),
  answerAssignment: reuseReducer('answerAssignment'),
  declineCoverageRequest: reuseReducer('declineCoverageRequest'),
  withdrawCoverageRequest: reuseReducer('withdrawCoverageRequest'),

  takeDriveSlot(context, params) {
    const driverId = getDriverId(requireRow(context.rows, 'driveSlots', params.driveSlotId));
    if (driverId && driverId !== context.userId) throw createError('already_covered');
    applyReducer(context, 'takeDriveSlot', params);
    if (!driverId) detachFromRotation(context, params.driveSlotId);
  },

  assignDriver(context, params) {
    const { expectedDriverId, userId } = params.input;
    const slot = requireRow(context.rows, 'driveSlots', params.driveSlotId);
    if (getDriverId(slot) !== expectedDriverId) throw createError('already_covered');
    applyReducer(context, 'assignDriver', params);
    detachFromRotation(context, slot.id);
    if (!userId) return;
    sendNotification(context, [userId], {
      ...buildDriveSubject(context, slot),
      kind: 'driver_changed',
      title: `${getCallerName(context)} asked you to drive`,
    });
  },

  createCoverageRequest(context, params) {
    const slot = requireRow(context.rows, 'driveSlots', params.driveSlotId);
    applyReducer(context, 'createCoverageRequest', params);
    sendNotification(context, findPendingRequest(context.rows, slot.id)?.targetUserIds ?? [], {
      ...buildDriveSubject(context, slot),
      kind: 'coverage_requested',
      title: `${getCallerName(context)} needs cover`,
    });
  },

  acceptCoverageRequest(context, params) {
    const request = requireRow(context.rows, 'coverageRequests', params.coverageRequestId);
    if (request.state === 'covered') throw createError('already_covered');
    if (request.state === 'withdrawn') throw createError('coverage_withdrawn');
    applyReducer(context, 'acceptCoverageRequest', params);
    detachFromRotation(context, request.driveSlotId);
    sendNotification(context, [request.fromUserId], {
      ...buildDriveSubject(context, requireRow(context.rows, 'driveSlots', request.driveSlotId)),
      kind: 'coverage_accepted',
      title: `${getCallerName(context)} will drive`,
    });
  },
} satisfies Partial<Handlers>;
