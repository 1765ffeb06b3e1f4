import { addDays, subDays } from 'date-fns';

import type { Event } from '../../services/api/types';
import type { LocationResult } from '../../services/device/location';
import type { RowView } from '../row-view';

/** Bounds the search on both sides of today, so that its cost does not grow with a circle's history. */
const VENUE_WINDOW_DAYS = 180;
const MAX_SUGGESTION_COUNT = 3;

type Venue = Pick<Event, 'locationText' | 'lat' | 'lng'>;

function normalizeText(locationText: string): string {
  return locationText.trim().toLowerCase();
}

/** Returns the distinct venues of the circle's events, the most used first. */
export function listVenues(rows: RowView, circleId: string, now: Date): Venue[] {
  const usages = new Map<string, { venue: Venue; eventCount: number }>();
  for (const event of rows.listEventsInRange(
    subDays(now, VENUE_WINDOW_DAYS),
    addDays(now, VENUE_WINDOW_DAYS),
  )) {
    if (event.circleId !== circleId || !event.locationText) continue;
    const key = normalizeText(event.locationText);
    const { venue, eventCount } = usages.get(key) ?? { venue: event, eventCount: 0 };
    usages.set(key, { venue: event.lat === null ? venue : event, eventCount: eventCount + 1 });
  }
  return [...usages.values()]
    .sort((first, second) => second.eventCount - first.eventCount)
    .map(({ venue }) => venue);
}

export function findVenue(venues: Venue[], locationText: string): Venue | undefined {
  return venues.find((venue) => normalizeText(venue.locationText) === normalizeText(locationText));
}

/** Suggests nothing once `typedText` names a venue. */
export function listVenueSuggestions(venues: Venue[], typedText: string): string[] {
  if (findVenue(venues, typedText)) return [];
  return venues
    .map((venue) => venue.locationText)
    .filter((locationText) => normalizeText(locationText).includes(normalizeText(typedText)))
    .slice(0, MAX_SUGGESTION_COUNT);
}

/** Returns null for a venue without coordinates. */
export function toLocationResult({ lat = null, lng = null }: Partial<Venue> = {}): LocationResult | null {
  return lat === null || lng === null ? null : { status: 'found', coordinates: { lat, lng } };
}

/** An event with no location matches no other, so that a possible conflict is reported. */
export function isSameVenue(first: Event, second: Event): boolean {
  if (first.lat !== null && first.lat === second.lat && first.lng === second.lng) return true;
  const venueName = first.locationText.trim().toLowerCase();
  return venueName !== '' && venueName === second.locationText.trim().toLowerCase();
}
