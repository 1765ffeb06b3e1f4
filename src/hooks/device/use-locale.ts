import { useMemo } from 'react';

import type { LocaleSettings } from '../../services/device/runtime';
import { useDevice } from './use-device';

/** Reads the device's settings on each render. The result keeps its identity until one of them changes. */
export function useLocale(): LocaleSettings {
  const { timeZone, uses24HourClock, weekStartsOn, temperatureUnit, regionCode } =
    useDevice().locale.getSettings();
  return useMemo(
    () => ({ timeZone, uses24HourClock, weekStartsOn, temperatureUnit, regionCode }),
    [timeZone, uses24HourClock, weekStartsOn, temperatureUnit, regionCode],
  );
}
