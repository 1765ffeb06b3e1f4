import { findPendingRequest } from '../../domain/drives/coverage';
import { getDriverId } from '../../domain/drives/drives';
import { hasDriveMoved } from '../../domain/drives/expected-drive';
import type { DriveSlot, ExpectedDriveInput } from '../../services/api/types';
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

/** Changes nothing if the drive has moved since the user saw it as `expected`. */
export function confirmDrive(draft: RowDraft, driveSlotId: string, expected?: ExpectedDriveInput): void {
  const slot = draft.getRow('driveSlots', driveSlotId);
  const event = draft.getRow('events', slot?.eventId);
  const hasMoved = slot && event && hasDriveMoved(event, slot.direction, expected);
  if (!hasMoved) draft.updateRow('driveSlots', driveSlotId, { isConfirmed: true });
}

export function assignToSelf(
  draft: RowDraft,
  driveSlotId: string,
  userId: string,
  expected?: ExpectedDriveInput,
): void {
  setAssignment(draft, driveSlotId, {
    driverUserId: userId,
    standInDriverId: null,
    assignedByUserId: userId,
    isConfirmed: false,
  });
  confirmDrive(draft, driveSlotId, expected);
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
