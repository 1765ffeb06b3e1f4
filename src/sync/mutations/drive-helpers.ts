import { findPendingRequest } from '../../domain/drives/coverage';
import { getDriverId } from '../../domain/drives/drives';
import type { RowView } from '../../domain/row-view';
import type { Direction, DriveSlot } from '../../services/api/types';
import type { RowDraft } from '../rows/row-overlay';

type Assignment = Pick<DriveSlot, 'driverUserId' | 'standInDriverId' | 'assignedByUserId' | 'isConfirmed'>;

const DIRECTION_NAMES: Record<Direction, string> = { to: 'drop-off', from: 'pick-up' };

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

export function selectDrivesAfter(slots: DriveSlot[], instant: string): DriveSlot[] {
  return slots.filter((slot) => Date.parse(slot.departAt) > Date.parse(instant));
}

export function deleteDrive(draft: RowDraft, driveSlotId: string): void {
  draft.deleteRow('driveSlots', driveSlotId);
  for (const request of draft.listRowsBy('coverageRequests', 'driveSlotId', driveSlotId)) {
    draft.deleteRow('coverageRequests', request.id);
  }
}

export function listDirectionSlots(rows: RowView, eventId: string, direction: Direction): DriveSlot[] {
  return rows.listRowsBy('driveSlots', 'eventId', eventId).filter((slot) => slot.direction === direction);
}

export function describeEvent(rows: RowView, eventId: string): string {
  return rows.getRow('events', eventId)?.title ?? 'an event';
}

export function describeDirection(rows: RowView, eventId: string, direction: Direction): string {
  return `the ${DIRECTION_NAMES[direction]} for ${describeEvent(rows, eventId)}`;
}

export function describeDrive(rows: RowView, driveSlotId: string | undefined): string {
  const slot = rows.getRow('driveSlots', driveSlotId);
  return slot ? describeDirection(rows, slot.eventId, slot.direction) : 'a drive';
}
