import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale, LocaleSettings } from '../runtime';

function readSettings(): LocaleSettings {
  const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
  const [{ temperatureUnit, regionCode }] = getLocales();
  return {
    timeZone: timeZone ?? 'UTC',
    uses24HourClock: uses24hourClock ?? false,
    weekStartsOn: ((firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY) as LocaleSettings['weekStartsOn'],
    temperatureUnit: temperatureUnit ?? 'fahrenheit',
    regionCode: regionCode ?? 'US',
  };
}

let cachedSettings: LocaleSettings | undefined;

export const locale: Locale = {
  // A read makes two blocking native calls, and every row of a list asks. One render pass shares one read.
  getSettings() {
    if (!cachedSettings) {
      cachedSettings = readSettings();
      queueMicrotask(() => {
        cachedSettings = undefined;
      });
    }
    return cachedSettings;
  },
};
