import { canChangeDriver } from '../permissions';
import type { RowView } from '../row-view';
import { findPendingRequest, listAskableUserIds } from './coverage';
import { getResponsibleUserId, type Drive } from './drives';
import { isDriveToday } from './next-drive';

/** What the server would accept from one user. An expired or cancelled drive allows no write. */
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

export function getDrivePermissions(
  rows: RowView,
  drive: Drive,
  userId: string,
  now: Date,
): DrivePermissions {
  const { slot, event, status, isMine, riders } = drive;
  const request = findPendingRequest(rows, slot.id);
  const isActive = !event.cancelled && drive.expiresAt >= now;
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
