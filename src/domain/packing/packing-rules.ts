import { getTimes } from 'suncalc';

import type { Event, EventSetting, Forecast } from '../../services/api/types';
import { formatTime, type ClockFormat } from '../dates';
import { isTimedEvent } from '../events/events';
import { formatPrecipitation, formatTemperature, type TemperatureFormat } from './forecast';
import { findActivity } from './packing-activities';

const BASE_ITEM_TEXTS = ['Water bottle', 'Uniform', 'Shoes'];
const OUTDOOR_ITEM_TEXTS = ['Sunscreen', 'Chair'];
const RAIN_JACKET_MIN_PERCENT = 40;
const WARM_LAYER_MAX_CELSIUS = 10;
const EXTRA_WATER_MIN_CELSIUS = 27;

export interface SuggestedItem {
  text: string;
  reason?: string;
}

interface PackingConditions {
  sport: string;
  setting: EventSetting;
  event?: Event;
  forecast?: Forecast;
  /** Replace the base and sport items. */
  templateTexts?: string[];
}

function listWeatherItems(forecast: Forecast, format: TemperatureFormat): SuggestedItem[] {
  const items = [];
  if (forecast.precipProb >= RAIN_JACKET_MIN_PERCENT) {
    items.push({ text: 'Rain jacket', reason: formatPrecipitation(forecast) });
  }
  if (forecast.lowC <= WARM_LAYER_MAX_CELSIUS) {
    items.push({ text: 'Warm layer', reason: `Low ${formatTemperature(forecast.lowC, format)}` });
  }
  if (forecast.highC >= EXTRA_WATER_MIN_CELSIUS) {
    items.push({ text: 'Extra water', reason: `High ${formatTemperature(forecast.highC, format)}` });
  }
  return items;
}

/** Needs the event's coordinates and times, but no forecast. */
function listSunsetItems(event: Event, clock: ClockFormat): SuggestedItem[] {
  if (event.lat === null || event.lng === null || !isTimedEvent(event)) return [];
  // Without a UTC offset, getTimes uses the solar day, whose sunset can be after midnight.
  const { sunset, alwaysDown } = getTimes(new Date(event.start), event.lat, event.lng);
  if (alwaysDown) return [{ text: 'Flashlight', reason: 'No daylight' }];
  if (!sunset || new Date(event.end) <= sunset) return [];
  return [{ text: 'Flashlight', reason: `Sunset ${formatTime(sunset, clock)}` }];
}

export function listSuggestedItems(
  { sport, setting, event, forecast, templateTexts }: PackingConditions,
  locale: ClockFormat & TemperatureFormat,
): SuggestedItem[] {
  const texts = templateTexts ?? [...BASE_ITEM_TEXTS, ...(findActivity(sport)?.itemTexts ?? [])];
  const isOutdoor = setting === 'outdoor';
  return [
    ...texts.map((text) => ({ text })),
    ...(isOutdoor ? OUTDOOR_ITEM_TEXTS.map((text) => ({ text, reason: 'Outdoor' })) : []),
    ...(forecast ? listWeatherItems(forecast, locale) : []),
    ...(isOutdoor && event ? listSunsetItems(event, locale) : []),
  ];
}
