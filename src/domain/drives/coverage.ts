import { addDays } from 'date-fns';
import { z } from 'zod';

import { LIMITS } from '../../services/api/limits';
import type { CoverageRequest, DriveSlot } from '../../services/api/types';
import { listMembers } from '../circles/people';
import { createTextSchema } from '../forms/field-schemas';
import { compareNewestFirst } from '../ordering';
import type { RowView } from '../row-view';
import { listDrivesInRange, type Drive } from './drives';

const COVERABLE_DAY_COUNT = 14;

export const coverageFormSchema = z
  .object({
    note: createTextSchema(LIMITS.Note),
    audience: z.enum(['everyone', 'chosen']),
    targetUserIds: z.array(z.string()),
  })
  .refine(({ audience, targetUserIds }) => audience === 'everyone' || targetUserIds.length > 0, {
    path: ['targetUserIds'],
    error: 'Choose at least one person to ask.',
  });

export type CoverageFormValues = z.infer<typeof coverageFormSchema>;

export function findPendingRequest(rows: RowView, driveSlotId: string): CoverageRequest | undefined {
  return rows
    .listRowsBy('coverageRequests', 'driveSlotId', driveSlotId)
    .find((request) => request.state === 'pending');
}

/** Returns the pending request, or else the latest one that the slot's current driver accepted. */
export function findCurrentRequest(rows: RowView, slot: DriveSlot): CoverageRequest | undefined {
  return (
    findPendingRequest(rows, slot.id) ??
    rows
      .listRowsBy('coverageRequests', 'driveSlotId', slot.id)
      .sort(compareNewestFirst)
      .find(({ acceptedBy }) => acceptedBy !== null && acceptedBy === slot.driverUserId)
  );
}

/** Returns the members whom `userId` can ask: everyone else except the slot's driver. */
export function listAskableUserIds(rows: RowView, slot: DriveSlot, userId: string): string[] {
  return listMembers(rows, slot.circleId)
    .map((member) => member.userId)
    .filter((memberUserId) => memberUserId !== userId && memberUserId !== slot.driverUserId);
}

/** Returns the user's drives of the next two weeks for which they can still ask for cover. */
export function listCoverableDrives(rows: RowView, userId: string, now: Date): Drive[] {
  return listDrivesInRange(rows, now, addDays(now, COVERABLE_DAY_COUNT), userId).filter(
    ({ isMine, status, slot }) =>
      isMine && status !== 'covering' && listAskableUserIds(rows, slot, userId).length > 0,
  );
}
