import type { DriveSlot } from '../../services/api/types';
import { findPendingRequest, listAskableUserIds } from './coverage';
import type { Drive } from './drives';
import { isDriveToday } from './next-drive';
import { canReplaceDriver } from '../circles/permissions';
import type { RowView } from '../row-view';

/** What the server would accept from one user. A finished or cancelled drive allows no write. */
export interface DrivePermissions {
  canTake: boolean;
  /** Covers assigning, replacing and removing the driver. */
  canAssign: boolean;
  canAnswerAssignment: boolean;
  canAskForCover: boolean;
  canAnswerCover: boolean;
  canWithdrawCover: boolean;
  /** Holds after the drive's planned end too, because the driver may be late. */
  canTextArrival: boolean;
}

export function canChangeDriver(rows: RowView, slot: DriveSlot, userId: string): boolean {
  return slot.state === 'open' || canReplaceDriver(rows, slot, userId);
}

/** Returns the driver, or for a stand-in, whoever assigned them. */
function getResponsibleUserId(slot: DriveSlot): string | null {
  return slot.standInDriverId ? slot.assignedByUserId : slot.driverUserId;
}

export function getDrivePermissions(
  rows: RowView,
  drive: Drive,
  userId: string,
  now: Date,
): DrivePermissions {
  const { slot, event, status, isMine, riders } = drive;
  const request = findPendingRequest(rows, slot.id);
  const isActive = !event.cancelled && drive.endAt >= now;
  const canAssign = isActive && canChangeDriver(rows, slot, userId);
  return {
    canTake: isActive && status === 'open',
    canAssign,
    canAnswerAssignment: isActive && !slot.isConfirmed && getResponsibleUserId(slot) === userId,
    canAskForCover: canAssign && !request && listAskableUserIds(rows, slot, userId).length > 0,
    canAnswerCover: isActive && request !== undefined && request.targetUserIds.includes(userId),
    canWithdrawCover: isActive && request?.fromUserId === userId,
    canTextArrival: !event.cancelled && isMine && isDriveToday(drive, now) && riders.length > 0,
  };
}
