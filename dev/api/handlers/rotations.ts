import { getDriverId } from '../../../src/domain/drives/drives';
import { findRotation } from '../../../src/domain/rotations/rotations';
import type { RotationPlan } from '../../../src/services/api/types';
import { reopenDrive, setAssignment } from '../../../src/sync/mutations/drive-writes';
import { createError } from '../errors';
import type { HandlerContext, Handlers } from '../operations';
import { reuseReducer } from '../reducers';
import { deleteRotation } from '../rules/cascades';
import { planRotation, toRotationSource } from '../rules/rotation-plan';
import { requireRow } from '../scopes';

/** Plans and assigns the rotation's drives. A drive that keeps its driver keeps its confirmation. */
function assignDrives(context: HandlerContext, rotationId: string, from?: string): RotationPlan {
  const { rows, userId } = context;
  const plan = planRotation(context, { ...requireRow(rows, 'rotations', rotationId), from });
  for (const driveSlotId of plan.openDriveSlotIds) reopenDrive(rows, driveSlotId);
  for (const { driveSlotId, driverId } of plan.assignments) {
    if (getDriverId(requireRow(rows, 'driveSlots', driveSlotId)) === driverId) continue;
    const isStandIn = rows.getRow('standInDrivers', driverId) !== undefined;
    setAssignment(rows, driveSlotId, {
      driverUserId: isStandIn ? null : driverId,
      standInDriverId: isStandIn ? driverId : null,
      assignedByUserId: userId,
      isConfirmed: driverId === userId,
    });
    rows.updateRow('driveSlots', driveSlotId, { rotationId });
  }
  return plan;
}

export const rotationHandlers = {
  confirmRotationDrives: reuseReducer('confirmRotationDrives'),
  previewRotation: (context, { input }) => planRotation(context, input),

  createRotation(context, { circleId, input }) {
    const { rows, userId } = context;
    if (findRotation(rows, toRotationSource(input))) throw createError('rotation_exists');
    rows.insertRow('rotations', {
      seriesId: null,
      feedId: null,
      ...input,
      circleId,
      createdByUserId: userId,
    });
    return assignDrives(context, input.id);
  },

  rebalanceRotation(context, { rotationId, input: { drivers, from } }) {
    if (drivers) context.rows.updateRow('rotations', rotationId, { drivers });
    return assignDrives(context, rotationId, from);
  },

  deleteRotation: (context, { rotationId }) => deleteRotation(context, rotationId),
} satisfies Partial<Handlers>;
