import type { PropsWithChildren, ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { useFontScale } from '../../hooks/use-font-scale';
import { useTheme, type Theme } from '../../theme';

interface FlexProps extends ViewProps {
  gap?: keyof Theme['spacing'] | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap = 'md', align, justify, flex, style, ...viewProps }: FlexProps): ReactElement {
  const { spacing } = useTheme();
  const layout = { gap: gap === 'none' ? 0 : spacing[gap], alignItems: align, justifyContent: justify, flex };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  canWrap,
  style,
  ...flexProps
}: FlexProps & { canWrap?: boolean }): ReactElement {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...flexProps}
    />
  );
}

/**
 * Fills the free width of a row that can wrap. Its neighbors wrap when they would leave it less than
 * `minWidth`, which grows with the text size.
 */
export function FlexItem({ minWidth, children }: PropsWithChildren<{ minWidth: number }>): ReactElement {
  const flexBasis = minWidth * useFontScale();
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis }}>{children}</View>;
}
