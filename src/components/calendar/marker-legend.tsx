import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARKER_KINDS, type MarkerKind } from '../../domain/calendar/calendar-markers';
import { Row, Text } from '../shared';
import { MarkerIcon } from './marker-icon';
import { useStyles } from './marker-legend.styles';

const MARKER_LABELS: Record<MarkerKind, string> = {
  drive: 'I drive',
  duty: 'My duty',
  event: 'My kid',
  lookAhead: 'Look-ahead',
};

/** Hidden from screen readers, for which each day's label states its markers. */
export function MarkerLegend(): ReactElement {
  return (
    <View aria-hidden style={useStyles().legend}>
      {MARKER_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <MarkerIcon kind={kind} />
          <Text variant="label" color="textSecondary">
            {MARKER_LABELS[kind]}
          </Text>
        </Row>
      ))}
    </View>
  );
}
