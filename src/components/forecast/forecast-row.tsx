import type { ReactElement, ReactNode } from 'react';

import { formatPrecipitation, formatTemperature } from '../../domain/packing/forecast';
import { joinDetails } from '../../domain/text';
import { useLocale } from '../../hooks/device/use-locale';
import type { Forecast } from '../../services/api/types';
import { IconTile, ListRow, type IconName } from '../shared';

/** The first pattern that matches the summary wins. */
const SUMMARY_ICONS: { pattern: RegExp; icon: IconName }[] = [
  { pattern: /thunder/i, icon: 'thunderstorm-outline' },
  { pattern: /snow/i, icon: 'snow-outline' },
  { pattern: /rain|drizzle|showers/i, icon: 'rainy-outline' },
  { pattern: /overcast|fog/i, icon: 'cloudy-outline' },
  { pattern: /clear/i, icon: 'sunny-outline' },
];

export function ForecastRow({
  forecast,
  trailing,
}: {
  forecast: Forecast;
  trailing?: ReactNode;
}): ReactElement {
  const locale = useLocale();
  const { summary, highC, lowC } = forecast;
  const icon = SUMMARY_ICONS.find(({ pattern }) => pattern.test(summary))?.icon ?? 'partly-sunny-outline';
  return (
    <ListRow
      leading={<IconTile icon={icon} />}
      title={[summary, formatTemperature(highC, locale)].filter(Boolean).join(', ')}
      subtitle={joinDetails(formatPrecipitation(forecast), `low ${formatTemperature(lowC, locale)}`)}
      trailing={trailing}
    />
  );
}
