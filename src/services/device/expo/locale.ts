import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { Locale, LocaleSettings } from '../runtime';

export const locale: Locale = {
  getSettings() {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    const [{ temperatureUnit, regionCode }] = getLocales();
    return {
      timeZone: timeZone ?? 'UTC',
      uses24HourClock: uses24hourClock ?? false,
      weekStartsOn: ((firstWeekday ?? Weekday.SUNDAY) - Weekday.SUNDAY) as LocaleSettings['weekStartsOn'],
      temperatureUnit: temperatureUnit ?? 'fahrenheit',
      regionCode: regionCode ?? 'US',
    };
  },
};
