import { differenceInCalendarDays } from 'date-fns';

import type { Event, Forecast } from '../../services/api/types';
import type { LocaleSettings } from '../../services/device/runtime';
import { formatIsoDate } from '../dates';
import { getDateInEventZone } from '../events/time-zones';

const MAX_DAYS_AHEAD = 7;

export type TemperatureFormat = Pick<LocaleSettings, 'temperatureUnit'>;

export type UnavailableReason = 'noEvent' | 'noCoordinates' | 'past' | 'tooFarAhead' | 'offline' | 'noData';

export type ForecastState =
  | { status: 'ready'; forecast: Forecast }
  | { status: 'loading'; forecast?: undefined }
  | { status: 'unavailable'; forecast?: undefined; reason: UnavailableReason };

type ForecastLookup =
  | { query: { date: string; lat: number; lng: number }; reason?: undefined }
  | { query?: undefined; reason: UnavailableReason };

/** Returns the query for the event's first day in its own time zone, or the reason why none can succeed. */
export function buildForecastLookup(event: Event | undefined, now: Date): ForecastLookup {
  if (!event) return { reason: 'noEvent' };
  if (event.lat === null || event.lng === null) return { reason: 'noCoordinates' };
  const eventDate = getDateInEventZone(event);
  const daysAhead = differenceInCalendarDays(eventDate, getDateInEventZone(event, now));
  if (daysAhead < 0) return { reason: 'past' };
  if (daysAhead > MAX_DAYS_AHEAD) return { reason: 'tooFarAhead' };
  return { query: { date: formatIsoDate(eventDate), lat: event.lat, lng: event.lng } };
}

/** "46°F" or "8°C". */
export function formatTemperature(celsius: number, { temperatureUnit }: TemperatureFormat): string {
  return temperatureUnit === 'celsius' ? `${Math.round(celsius)}°C` : `${Math.round(celsius * 1.8 + 32)}°F`;
}

/** "60% rain" or "60% snow". */
export function formatPrecipitation({ precipProb, summary }: Forecast): string {
  return `${precipProb}% ${/snow/i.test(summary) ? 'snow' : 'rain'}`;
}

/** "46°F, 60% rain". */
export function formatForecastLine(forecast: Forecast, format: TemperatureFormat): string {
  return `${formatTemperature(forecast.highC, format)}, ${formatPrecipitation(forecast)}`;
}
