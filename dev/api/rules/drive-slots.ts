import { DIRECTIONS, listDirectionSlots } from '../../../src/domain/drives/drives';
import { buildExpectedDrive, hasDriveMoved } from '../../../src/domain/drives/expected-drive';
import { DEFAULT_SEATS } from '../../../src/domain/drives/riders';
import { isTimedEvent } from '../../../src/domain/events/events';
import { isEqualJson } from '../../../src/domain/json';
import { applyKidChange } from '../../../src/domain/events/kid-change';
import type { Direction, Event } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';
import { applyReducer } from '../reducers';
import { requireRow } from '../scopes';
import { calculateDeparture } from './departure';

/** Creates as many open cars as the event's kids need. */
function createCars({ rows, generateId }: HandlerContext, event: Event, direction: Direction): void {
  const kidIds = event.kidIds.filter((kidId) => !event.notRidingKidIds[direction].includes(kidId));
  const carCount = Math.max(1, Math.ceil(kidIds.length / DEFAULT_SEATS));
  for (let position = 0; position < carCount; position++) {
    rows.insertRow('driveSlots', {
      id: generateId(),
      circleId: event.circleId,
      eventId: event.id,
      direction,
      position,
      seats: DEFAULT_SEATS,
      riderKidIds: kidIds.slice(position * DEFAULT_SEATS, (position + 1) * DEFAULT_SEATS),
      state: 'open',
      driverUserId: null,
      standInDriverId: null,
      assignedByUserId: null,
      isConfirmed: false,
      rotationId: null,
      ...calculateDeparture(event, direction),
    });
  }
}

export function createMissingCars(context: HandlerContext): void {
  const { rows } = context;
  const keys = new Set(rows.listRows('driveSlots').map((slot) => `${slot.eventId}/${slot.direction}`));
  for (const event of rows.listRows('events').filter(isTimedEvent)) {
    for (const direction of DIRECTIONS) {
      const hasCar = keys.has(`${event.id}/${direction}`);
      if (!hasCar && !event.noRideDirections.includes(direction)) createCars(context, event, direction);
    }
  }
}

export function updateDepartures({ rows }: HandlerContext): void {
  for (const slot of rows.listRows('driveSlots')) {
    const event = requireRow(rows, 'events', slot.eventId);
    const departure = calculateDeparture(event, slot.direction, rows.getRow('users', slot.driverUserId));
    if (!isEqualJson(slot, { ...slot, ...departure })) rows.updateRow('driveSlots', slot.id, departure);
  }
}

/** Every driver but the caller must agree again to a drive that moved or was restored. */
export function unconfirmChangedDrives({ rows, userId }: HandlerContext, oldEvent: Event): void {
  const event = requireRow(rows, 'events', oldEvent.id);
  const isRestored = oldEvent.cancelled && !event.cancelled;
  for (const { id, direction, driverUserId } of rows.listRowsBy('driveSlots', 'eventId', event.id)) {
    const hasChanged = isRestored || hasDriveMoved(event, direction, buildExpectedDrive(oldEvent, direction));
    if (hasChanged && driverUserId !== userId) rows.updateRow('driveSlots', id, { isConfirmed: false });
  }
}

/** A removed kid leaves the event's cars, and an added kid gets the first free seat, if there is one. */
export function setEventKids(context: HandlerContext, event: Event, kidIds: string[]): void {
  const removedKidIds = event.kidIds.filter((kidId) => !kidIds.includes(kidId));
  const addedKidIds = kidIds.filter((kidId) => !event.kidIds.includes(kidId));
  context.rows.updateRow('events', event.id, { kidIds });

  for (const direction of DIRECTIONS) {
    const setRide = (kidId: string, driveSlotId: string | null): void =>
      applyReducer(context, 'setRide', { eventId: event.id, direction, kidId, input: { driveSlotId } });
    for (const kidId of removedKidIds) setRide(kidId, null);
    for (const kidId of addedKidIds) {
      const slots = listDirectionSlots(context.rows, event.id, direction);
      setRide(kidId, slots.find((slot) => slot.riderKidIds.length < slot.seats)?.id ?? null);
    }
  }
}

/** Applies the difference between `oldKidIds` and `newKidIds` to the event's own kids. */
export function changeEventKids(
  context: HandlerContext,
  event: Event,
  oldKidIds: string[],
  newKidIds: string[],
): void {
  setEventKids(context, event, applyKidChange(event.kidIds, oldKidIds, newKidIds));
}
