import { addMinutes, subDays, subMinutes, addDays } from 'date-fns';

import type { Direction, DriveSlot, Event, Kid } from '../../services/api/types';
import { getMemberName, listKidsByIds } from '../circles/people';
import { isTimedEvent } from '../events/events';
import { compareByPosition } from '../ordering';
import type { RowView } from '../row-view';

export const DIRECTIONS: readonly Direction[] = ['to', 'from'];

/** A kid can still arrive late, and waits at the venue until someone comes. The server has the same values. */
const OVERDUE_MINUTES: Record<Direction, number> = { to: 30, from: 120 };

/** Only `confirmed` is settled. `covering` has a driver who asked for a replacement. */
export type DriveStatus = 'open' | 'unconfirmed' | 'covering' | 'confirmed';

/** A drive slot joined with the rows that describe it, as one user sees it. */
export interface Drive {
  slot: DriveSlot;
  event: Event;
  riders: Kid[];
  status: DriveStatus;
  /** Undefined while the drive is open. */
  driverName: string | undefined;
  isMine: boolean;
  /** When the car must be at the venue. */
  arriveAt: Date;
  /** When the riders get out: at the venue for "to", at home for "from". */
  endAt: Date;
  /** Until then, the drive can still get a driver. */
  expiresAt: Date;
}

export function getDriveStatus(slot: DriveSlot): DriveStatus {
  if (slot.state !== 'assigned') return slot.state;
  return slot.isConfirmed ? 'confirmed' : 'unconfirmed';
}

/** An open car with no riders needs no driver. */
export function isUnusedCar({ slot }: Drive): boolean {
  return slot.state === 'open' && slot.riderKidIds.length === 0;
}

/** Returns the member's user id or the stand-in's id, and null while the drive is open. */
export function getDriverId(slot: Pick<DriveSlot, 'driverUserId' | 'standInDriverId'>): string | null {
  return slot.driverUserId ?? slot.standInDriverId;
}

function getDriverName(rows: RowView, slot: DriveSlot): string | undefined {
  if (slot.state === 'open') return undefined;
  if (slot.driverUserId) return getMemberName(rows, slot.circleId, slot.driverUserId);
  return rows.getRow('standInDrivers', slot.standInDriverId)?.name ?? 'Former stand-in';
}

/** Returns when the car must be at the venue. */
export function getArriveAt(event: Event, direction: Direction): Date {
  return direction === 'to' ? subMinutes(event.start, event.arrivalOffsetMinutes) : new Date(event.end);
}

export function buildDrive(rows: RowView, event: Event, slot: DriveSlot, userId: string): Drive {
  const arriveAt = getArriveAt(event, slot.direction);
  const endAt = slot.direction === 'to' ? arriveAt : addMinutes(arriveAt, slot.travelMinutes);
  return {
    slot,
    event,
    riders: listKidsByIds(rows, slot.riderKidIds),
    status: getDriveStatus(slot),
    driverName: getDriverName(rows, slot),
    isMine: slot.driverUserId === userId,
    arriveAt,
    endAt,
    expiresAt: addMinutes(endAt, OVERDUE_MINUTES[slot.direction]),
  };
}

export function findDrive(rows: RowView, driveSlotId: string, userId: string): Drive | undefined {
  const slot = rows.getRow('driveSlots', driveSlotId);
  const event = rows.getRow('events', slot?.eventId);
  return slot && event && buildDrive(rows, event, slot, userId);
}

/** Returns the slots of the directions that need a ride: "to" before "from", then by position. */
export function listEventDriveSlots(rows: RowView, event: Event): DriveSlot[] {
  if (!isTimedEvent(event)) return [];
  const slots = rows.listRowsBy('driveSlots', 'eventId', event.id).sort(compareByPosition);
  return DIRECTIONS.filter((direction) => !event.noRideDirections.includes(direction)).flatMap((direction) =>
    slots.filter((slot) => slot.direction === direction),
  );
}

export function listEventDrives(rows: RowView, event: Event, userId: string): Drive[] {
  return listEventDriveSlots(rows, event).map((slot) => buildDrive(rows, event, slot, userId));
}

/** Returns the drives of uncancelled events with `endAt >= from` and `arriveAt < to`, ordered by `arriveAt`. */
export function listDrivesInRange(rows: RowView, from: Date, to: Date, userId: string): Drive[] {
  // Travel and the arrival offset place a drive at most one day outside its event.
  return rows
    .listEventsInRange(subDays(from, 1), addDays(to, 1))
    .filter((event) => !event.cancelled)
    .flatMap((event) => listEventDrives(rows, event, userId))
    .filter((drive) => drive.endAt >= from && drive.arriveAt < to)
    .sort(compareByArriveAt);
}

/** Returns the driver, or for a stand-in, whoever assigned them. */
export function getResponsibleUserId(slot: DriveSlot): string | null {
  return slot.standInDriverId ? slot.assignedByUserId : slot.driverUserId;
}

export function compareByArriveAt(first: Drive, second: Drive): number {
  return first.arriveAt.getTime() - second.arriveAt.getTime();
}

export function compareByDepartAt(first: Drive, second: Drive): number {
  return Date.parse(first.slot.departAt) - Date.parse(second.slot.departAt);
}

/** Returns the stored slots, unordered. */
export function listDirectionSlots(rows: RowView, eventId: string, direction: Direction): DriveSlot[] {
  return rows.listRowsBy('driveSlots', 'eventId', eventId).filter((slot) => slot.direction === direction);
}

export function selectSlotsDepartingAfter(slots: DriveSlot[], instant: string): DriveSlot[] {
  return slots.filter((slot) => Date.parse(slot.departAt) > Date.parse(instant));
}
