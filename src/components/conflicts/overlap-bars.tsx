import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { Conflict } from '../../domain/conflicts/conflicts';
import { getSpan, type TimeInterval } from '../../domain/intervals';
import { useTheme } from '../../theme';
import { useStyles } from './overlap-bars.styles';

function getPosition({ startMs, endMs }: TimeInterval, span: TimeInterval): ViewStyle {
  const percentPerMs = 100 / (span.endMs - span.startMs);
  return {
    left: `${(startMs - span.startMs) * percentPerMs}%`,
    width: `${(endMs - startMs) * percentPerMs}%`,
  };
}

/** Draws both sides on one time axis. Decorative: the card states the same times. */
export function OverlapBars({ conflict: { sides, kids, overlap } }: { conflict: Conflict }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const span = getSpan(sides);
  const backgroundColor = kids[0]?.color ?? colors.primary;
  return (
    <View aria-hidden style={styles.chart}>
      <View style={[styles.overlap, getPosition(overlap, span)]} />
      {sides.map((side) => (
        <View key={side.entry.event.id} style={[styles.bar, getPosition(side, span), { backgroundColor }]} />
      ))}
    </View>
  );
}
