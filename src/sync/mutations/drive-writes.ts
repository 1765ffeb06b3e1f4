import { findPendingRequest } from '../../domain/drives/coverage';
import { getDriverId } from '../../domain/drives/drives';
import type { DriveSlot } from '../../services/api/types';
import type { RowDraft } from '../rows/row-overlay';

type Assignment = Pick<DriveSlot, 'driverUserId' | 'standInDriverId' | 'assignedByUserId' | 'isConfirmed'>;

/** A new driver covers a pending request. A drive that reopens keeps it. */
export function setAssignment(draft: RowDraft, driveSlotId: string, assignment: Assignment): void {
  draft.updateRow('driveSlots', driveSlotId, {
    ...assignment,
    state: getDriverId(assignment) ? 'assigned' : 'open',
  });
  const request = findPendingRequest(draft, driveSlotId);
  if (request && getDriverId(assignment))
    draft.updateRow('coverageRequests', request.id, { state: 'covered' });
}

export function assignToSelf(draft: RowDraft, driveSlotId: string, userId: string): void {
  setAssignment(draft, driveSlotId, {
    driverUserId: userId,
    standInDriverId: null,
    assignedByUserId: userId,
    isConfirmed: true,
  });
}

export function reopenDrive(draft: RowDraft, driveSlotId: string): void {
  setAssignment(draft, driveSlotId, {
    driverUserId: null,
    standInDriverId: null,
    assignedByUserId: null,
    isConfirmed: false,
  });
}

export function deleteDrive(draft: RowDraft, driveSlotId: string): void {
  draft.deleteRow('driveSlots', driveSlotId);
  for (const request of draft.listRowsBy('coverageRequests', 'driveSlotId', driveSlotId)) {
    draft.deleteRow('coverageRequests', request.id);
  }
}
