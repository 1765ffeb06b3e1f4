import type { ReactElement } from 'react';
import Svg, { Circle } from 'react-native-svg';

import type { Marker } from '../../domain/calendar/calendar-markers';
import { useTheme } from '../../theme';
import { Icon } from '../shared';

const ICON_SIZE = 13;

/** A car for my drive, a basket for my duty, a dot for my event and an outline for look-ahead. */
export function MarkerIcon({ kind, kidColor }: Marker): ReactElement {
  const { colors } = useTheme();
  if (kind === 'drive' || kind === 'duty') {
    return (
      <Icon
        name={kind === 'drive' ? 'car' : 'basket'}
        size={ICON_SIZE}
        color="textSecondary"
        kidColor={kidColor}
      />
    );
  }
  const color = kidColor ?? colors.textSecondary;
  return (
    <Svg width={9} height={9}>
      <Circle
        cx={4.5}
        cy={4.5}
        r={3.25}
        stroke={color}
        strokeWidth={1.5}
        fill={kind === 'event' ? color : 'none'}
      />
    </Svg>
  );
}
