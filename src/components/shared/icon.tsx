import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A kid's hex color, which overrides `color`. */
  kidColor?: string;
}

/** Decorative: the text beside it, or its control's label, carries the meaning. */
export function Icon({ name, size = 20, color = 'primary', kidColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={kidColor ?? colors[color]} />;
}
