import { reloadAppAsync } from 'expo';

import type { AppLifecycle, Locale } from '../runtime';

/**
 * Reloads the app when it resumes in another time zone. Hermes caches the zone's offsets, and React Native
 * never resets that cache, so `Date` would show the previous zone's times.
 */
export function reloadOnTimeZoneChange(appLifecycle: AppLifecycle, locale: Locale): void {
  const launchTimeZone = locale.getSettings().timeZone;
  appLifecycle.subscribe((isForeground) => {
    const { timeZone } = locale.getSettings();
    if (isForeground && timeZone !== launchTimeZone) {
      void reloadAppAsync(`timeZone changed from ${launchTimeZone} to ${timeZone}`);
    }
  });
}
