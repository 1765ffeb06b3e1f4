import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '../../domain/line-breaks';
import { MAX_FONT_SCALE, useTheme, type ColorName, type TextVariant } from '../../theme';

/** A title is already large. At the full scale, it would fit one word on a line. */
const MAX_TITLE_FONT_SCALE = 1.6;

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
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, typography } = useTheme();
  const textDecorationLine = isStruckThrough ? 'line-through' : 'none';
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      // Text ignores aria-live on a phone.
      accessibilityLiveRegion={textProps['aria-live']}
      style={[typography[variant], { color: colors[color], textAlign: align, textDecorationLine }, style]}
      {...textProps}
    >
      {variant === 'caption' && typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
