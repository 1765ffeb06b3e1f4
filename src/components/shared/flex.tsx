import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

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
