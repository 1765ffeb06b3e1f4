import type { DriveSlot, Event, Rotation, RotationPlan } from '../../services/api/types';
import {
  compareByArriveAt,
  findDrive,
  getDriverId,
  getDriveStatus,
  getResponsibleUserId,
  type Drive,
} from '../drives/drives';
import { isTimedEvent } from '../events/events';
import { compareByStart } from '../ordering';
import type { RowView } from '../row-view';

/** The series or feed whose drives a rotation shares. */
export type RotationSource = { seriesId: string } | { feedId: string };

/** The drives of one rotation that a stand-in has, or that the user has without `standInDriverId`. */
export interface ConfirmationTarget {
  rotationId: string;
  standInDriverId?: string;
}

/** Returns undefined for a single event, and for a pending series, which has its first event's id. */
export function getRotationSource({ id, seriesId, feedId }: Event): RotationSource | undefined {
  if (feedId) return { feedId };
  return seriesId && seriesId !== id ? { seriesId } : undefined;
}

export function isSourceDeleted(rows: RowView, source: RotationSource): boolean {
  return 'feedId' in source
    ? !rows.getRow('scheduleFeeds', source.feedId)
    : rows.listRowsBy('events', 'seriesId', source.seriesId).length === 0;
}

export function findRotation(rows: RowView, source: RotationSource): Rotation | undefined {
  return 'feedId' in source
    ? rows.listRowsBy('rotations', 'feedId', source.feedId)[0]
    : rows.listRowsBy('rotations', 'seriesId', source.seriesId)[0];
}

/** Returns the uncancelled events, past ones included, ordered by start. */
export function listSourceEvents(rows: RowView, source: RotationSource): Event[] {
  const events =
    'feedId' in source
      ? rows.listRowsBy('events', 'feedId', source.feedId)
      : rows.listRowsBy('events', 'seriesId', source.seriesId);
  return events.filter((event) => !event.cancelled).sort(compareByStart);
}

/** Returns the name of the event's feed, or else its own title. */
export function getSourceTitle(rows: RowView, event: Event): string {
  return rows.getRow('scheduleFeeds', event.feedId)?.name || event.title;
}

/** Returns the drives that the device has, soonest first. */
export function listDrivesByIds(rows: RowView, driveSlotIds: string[], userId: string): Drive[] {
  return driveSlotIds
    .flatMap((driveSlotId) => findDrive(rows, driveSlotId, userId) ?? [])
    .sort(compareByArriveAt);
}

/** Counts the drives that `plan` would give another driver, or reopen. */
export function countChangedDrives(rows: RowView, plan: RotationPlan): number {
  const openings = plan.openDriveSlotIds.map((driveSlotId) => ({ driveSlotId, driverId: null }));
  return [...plan.assignments, ...openings].filter(({ driveSlotId, driverId }) => {
    const slot = rows.getRow('driveSlots', driveSlotId);
    return !slot || getDriverId(slot) !== driverId;
  }).length;
}

/** True if `userId` can confirm `slot` through a running rotation: as its driver, or for a stand-in whom they assigned. */
export function isAwaitingRotationAnswer(rows: RowView, slot: DriveSlot, userId: string, now: Date): boolean {
  return (
    getResponsibleUserId(slot) === userId &&
    getDriveStatus(slot) === 'unconfirmed' &&
    new Date(slot.departAt) > now &&
    rows.getRow('rotations', slot.rotationId) !== undefined
  );
}

/** Returns the drives that one confirmation covers, soonest first. */
export function listDrivesToConfirm(
  rows: RowView,
  { rotationId, standInDriverId }: ConfirmationTarget,
  userId: string,
  now: Date,
): Drive[] {
  const slots = standInDriverId
    ? rows
        .listRowsBy('driveSlots', 'rotationId', rotationId)
        .filter((slot) => slot.standInDriverId === standInDriverId)
    : rows.listUnconfirmedDriveSlots(userId).filter((slot) => slot.rotationId === rotationId);
  const slotIds = slots
    .filter((slot) => isAwaitingRotationAnswer(rows, slot, userId, now))
    .map(({ id }) => id);
  return listDrivesByIds(rows, slotIds, userId).filter(
    ({ event }) => isTimedEvent(event) && !event.cancelled,
  );
}
