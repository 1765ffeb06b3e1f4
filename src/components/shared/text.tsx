import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { MAX_FONT_SCALE, useTheme, type ColorName, type TextVariant } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  isStruckThrough?: boolean;
  'aria-live'?: 'polite';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isStruckThrough,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const textDecorationLine = isStruckThrough ? 'line-through' : 'none';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Text ignores aria-live on a phone.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[typography[variant], { color: colors[color], textAlign: align, textDecorationLine }, style]}
      {...textProps}
    />
  );
}
