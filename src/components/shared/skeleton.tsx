import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Column, Row } from './flex';
import { useStyles } from './skeleton.styles';

/** Placeholder cards for data that the device does not have yet. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={{ opacity: 1 - index / (rowCount + 1) }}>
          <Row>
            <View style={styles.tile} />
            <Column flex={1} gap="sm">
              <View style={[styles.line, styles.titleLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
