import { subMinutes } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';

import { getArriveAt } from '../../../src/domain/drives/drives';
import type { Direction, DriveSlot, Event, User } from '../../../src/services/api/types';

export const DEFAULT_LEAD_BUFFER_MINUTES = 15;
const FALLBACK_TRAVEL_MINUTES = 20;
const MIN_TRAVEL_MINUTES = 10;
const KM_PER_DEGREE = 111.195;
const ROAD_DISTANCE_FACTOR = 1.4;
const AVERAGE_SPEED_KM_PER_HOUR = 40;

type Departure = Pick<DriveSlot, 'departAt' | 'travelMinutes' | 'isTravelFallback'>;

/** Uses the equirectangular approximation. Returns undefined when either location is unknown. */
function estimateTravelMinutes({ lat, lng }: Event, { homeLat, homeLng }: User): number | undefined {
  if (lat === null || lng === null || homeLat === null || homeLng === null) return undefined;
  const longitudeScale = Math.cos((lat * Math.PI) / 180);
  const distanceKm = Math.hypot(lat - homeLat, (lng - homeLng) * longitudeScale) * KM_PER_DEGREE;
  const hours = (distanceKm * ROAD_DISTANCE_FACTOR) / AVERAGE_SPEED_KM_PER_HOUR;
  return Math.max(MIN_TRAVEL_MINUTES, Math.ceil(hours * minutesInHour));
}

/** `driver` is undefined for an open or stand-in drive. */
export function calculateDeparture(event: Event, direction: Direction, driver?: User): Departure {
  const knownMinutes = event.travelDurationMinutes ?? (driver && estimateTravelMinutes(event, driver));
  const travelMinutes = knownMinutes ?? FALLBACK_TRAVEL_MINUTES;
  const leadBufferMinutes = direction === 'to' ? (driver?.leadBufferMin ?? DEFAULT_LEAD_BUFFER_MINUTES) : 0;
  const departAt = subMinutes(getArriveAt(event, direction), travelMinutes + leadBufferMinutes);
  return { departAt: departAt.toISOString(), travelMinutes, isTravelFallback: knownMinutes === undefined };
}
