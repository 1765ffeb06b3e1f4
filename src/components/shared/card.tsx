import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { useStyles } from './card.styles';

interface CardProps extends ViewProps {
  /** `dashed` marks a look-ahead entry. */
  variant?: 'warning' | 'danger' | 'dashed';
}

export function Card({ variant, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, variant && styles[variant], style]} {...viewProps} />;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}
