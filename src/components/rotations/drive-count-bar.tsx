import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Row, Text } from '../shared';
import { useStyles } from './drive-count-bar.styles';

interface DriveCountBarProps {
  existingCount: number;
  plannedCount: number;
  /** The total that fills the bar. */
  maxTotal: number;
}

/** Decorative: the row that holds it states both counts. */
export function DriveCountBar({ existingCount, plannedCount, maxTotal }: DriveCountBarProps): ReactElement {
  const styles = useStyles();
  const getWidth = (count: number): DimensionValue => `${(100 * count) / maxTotal}%`;
  return (
    <View aria-hidden style={styles.track}>
      {existingCount > 0 && <View style={[styles.existing, { width: getWidth(existingCount) }]} />}
      {plannedCount > 0 && <View style={[styles.planned, { width: getWidth(plannedCount) }]} />}
    </View>
  );
}

export function DriveCountLegend(labels: { existing: string; planned: string }): ReactElement {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="lg" justify="center" canWrap>
      {(['existing', 'planned'] as const).map((segment) => (
        <Row key={segment} gap="xs">
          <View style={[styles.swatch, styles[segment]]} />
          <Text variant="caption" color="textSecondary">
            {labels[segment]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
