import { LIMITS } from '../../services/api/limits';
import type { Direction, Event, Kid } from '../../services/api/types';
import { listKidsByIds } from '../circles/people';
import { formatKidNames } from '../names';
import type { RowView } from '../row-view';
import { formatCount } from '../text';
import { listEventDrives, type Drive } from './drives';

export const DEFAULT_SEATS = 4;
const MAX_CARS_PER_DIRECTION = 30;

/** Where each kid is for one direction of an event. */
export interface Seating {
  event: Event;
  direction: Direction;
  isRideNeeded: boolean;
  /** Empty until the server has created the direction's first car. */
  cars: Drive[];
  /** The event's kids who are in no car and are not marked "Not riding". */
  unseatedKids: Kid[];
  notRidingKids: Kid[];
}

export function buildSeating(rows: RowView, event: Event, direction: Direction, userId: string): Seating {
  const cars = listEventDrives(rows, event, userId).filter(({ slot }) => slot.direction === direction);
  const isInNoCar = (kidId: string): boolean => cars.every(({ slot }) => !slot.riderKidIds.includes(kidId));
  const isNotRiding = (kid: Kid): boolean => event.notRidingKidIds[direction].includes(kid.id);
  const kidsInNoCar = cars.length > 0 ? listKidsByIds(rows, event.kidIds.filter(isInNoCar)) : [];
  return {
    event,
    direction,
    isRideNeeded: !event.noRideDirections.includes(direction),
    cars,
    unseatedKids: kidsInNoCar.filter((kid) => !isNotRiding(kid)),
    notRidingKids: kidsInNoCar.filter(isNotRiding),
  };
}

export function canAddCar({ cars }: Seating): boolean {
  return cars.length > 0 && cars.length < MAX_CARS_PER_DIRECTION;
}

export function countFreeSeats({ slot }: Drive): number {
  return slot.seats - slot.riderKidIds.length;
}

/** Returns the seat counts that hold the car's current riders. */
export function listSeatCounts({ slot }: Drive): number[] {
  const minimum = Math.max(LIMITS.Seats.minimum, slot.riderKidIds.length);
  return Array.from({ length: LIMITS.Seats.maximum - minimum + 1 }, (_, index) => minimum + index);
}

/** "3 of 4 seats". */
export function formatSeatUsage({ slot, riders }: Drive): string {
  return `${riders.length} of ${formatCount(slot.seats, 'seat')}`;
}

/** "Car 2". */
export function formatCarName({ cars }: Seating, car: Drive): string {
  return `Car ${cars.indexOf(car) + 1}`;
}

/** "Maya needs a ride", "Leo and Maya need a ride". */
export function formatRideNeed(kids: Kid[]): string {
  return `${formatKidNames(kids)} ${kids.length === 1 ? 'needs' : 'need'} a ride`;
}

/** "In Car 1", "Needs a ride", "Not riding" or "Not on this event". */
export function formatKidSeat(seating: Seating, kid: Kid): string {
  const car = seating.cars.find(({ slot }) => slot.riderKidIds.includes(kid.id));
  if (car) return `In ${formatCarName(seating, car)}`;
  if (seating.unseatedKids.includes(kid)) return 'Needs a ride';
  return seating.notRidingKids.includes(kid) ? 'Not riding' : 'Not on this event';
}
