import type { Direction, Event, Kid } from '../../services/api/types';
import { isGuardian, listKidsByIds } from '../circles/people';
import { getEventDate, isTimedEvent, needsTime } from '../events/events';
import { compareByDueAt } from '../ordering';
import type { RowView } from '../row-view';
import { DIRECTIONS, type Drive } from './drives';
import { buildSeating, type Seating } from './riders';

interface TripFields {
  id: string;
  event: Event;
  kids: Kid[];
  /** When a car must be at the venue, or the event's date while it has no time. */
  dueAt: Date;
  /** When the trip no longer needs anyone. */
  endAt: Date;
}

/** Kids who travel together: in one car, in no car yet, or to a game or practice that has no time. */
export type Trip = TripFields &
  (
    | { kind: 'drive'; direction: Direction; drive: Drive }
    | { kind: 'unseated'; direction: Direction }
    | { kind: 'timeNotSet'; direction?: undefined }
  );

/** From the most to the least settled. The server's alerts use the same order. */
const TRIP_STATUSES = ['confirmed', 'unconfirmed', 'covering', 'open', 'unseated', 'timeNotSet'] as const;

export function getTripStatus(trip: Trip): (typeof TRIP_STATUSES)[number] {
  return trip.kind === 'drive' ? trip.drive.status : trip.kind;
}

export function hasDriver(trip: Trip): boolean {
  return trip.kind === 'drive' && trip.drive.status !== 'open';
}

export function isUnsettled(trip: Trip): boolean {
  return trip.kids.length > 0 && getTripStatus(trip) !== 'confirmed';
}

function buildDriveTrip(drive: Drive): Trip {
  const { slot, event, riders, status, arriveAt, endAt, expiresAt } = drive;
  return {
    kind: 'drive',
    id: slot.id,
    event,
    direction: slot.direction,
    drive,
    kids: riders,
    dueAt: arriveAt,
    endAt: status === 'confirmed' ? endAt : expiresAt,
  };
}

function listDirectionTrips({ event, direction, cars, unseatedKids: kids }: Seating): Trip[] {
  const trips = cars.map(buildDriveTrip);
  if (!cars[0] || kids.length === 0) return trips;
  const { arriveAt: dueAt, expiresAt: endAt } = cars[0];
  return [
    ...trips,
    { kind: 'unseated', id: `${event.id}/${direction}`, event, direction, kids, dueAt, endAt },
  ];
}

/** Returns "to" before "from". A cancelled event has no trips. */
export function listEventTrips(rows: RowView, event: Event, userId: string): Trip[] {
  if (event.cancelled) return [];
  if (isTimedEvent(event)) {
    return DIRECTIONS.flatMap((direction) =>
      listDirectionTrips(buildSeating(rows, event, direction, userId)),
    );
  }
  if (!needsTime(event)) return [];
  const kids = listKidsByIds(rows, event.kidIds);
  return [
    { kind: 'timeNotSet', id: event.id, event, kids, dueAt: getEventDate(event), endAt: new Date(event.end) },
  ];
}

function compareBySettlement(first: Trip, second: Trip): number {
  return TRIP_STATUSES.indexOf(getTripStatus(first)) - TRIP_STATUSES.indexOf(getTripStatus(second));
}

function mergeGuardians(kid: Kid, trips: Trip[]): Kid {
  const copies = trips.flatMap((trip) => trip.kids).filter(({ profileId }) => profileId === kid.profileId);
  return { ...kid, guardianUserIds: [...new Set(copies.flatMap((copy) => copy.guardianUserIds))] };
}

/**
 * Takes the trips of every copy of one event, and keeps each kid only in their most settled trip of
 * a direction, with the guardians of all their copies. A trip that is left with no kid and no driver
 * is dropped.
 */
export function mergeTrips(trips: Trip[]): Trip[] {
  const rankedTrips = [...trips].sort(compareBySettlement);
  const findBestTrip = ({ profileId }: Kid, direction: Trip['direction']): Trip | undefined =>
    rankedTrips.find(
      (trip) => trip.direction === direction && trip.kids.some((kid) => kid.profileId === profileId),
    );
  const spansCircles = new Set(trips.map((trip) => trip.event.circleId)).size > 1;
  const listKeptKids = (trip: Trip): Kid[] =>
    trip.kids
      .filter((kid) => findBestTrip(kid, trip.direction) === trip)
      .map((kid) => (spansCircles ? mergeGuardians(kid, trips) : kid));
  return trips
    .map((trip) => ({ ...trip, kids: listKeptKids(trip) }))
    .filter((trip) => trip.kids.length > 0 || hasDriver(trip))
    .sort(compareByDueAt);
}

export function isResponsibleForTrip(trip: Trip, userId: string): boolean {
  if (trip.kids.some((kid) => isGuardian(kid, userId))) return true;
  return trip.kind === 'drive' && (trip.drive.isMine || trip.drive.slot.assignedByUserId === userId);
}
