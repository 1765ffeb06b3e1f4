import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useStyles } from './progress-bar.styles';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  value: number;
  max: number;
}

export function ProgressBar({ label, value, max }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = max > 0 ? (100 * value) / max : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
