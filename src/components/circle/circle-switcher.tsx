import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { listCircles } from '../../domain/circles/people';
import { useRows } from '../../hooks/data/use-rows';
import { Chip, Row } from '../shared';
import { useStyles } from './circle-switcher.styles';

interface CircleSwitcherProps {
  circleId: string;
  onChange: (circleId: string) => void;
}

/** One scrolling line of chips. Renders nothing for a user with one circle. */
export function CircleSwitcher({ circleId, onChange }: CircleSwitcherProps): ReactElement | null {
  const styles = useStyles();
  const circles = listCircles(useRows());
  if (circles.length < 2) return null;
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scrollView}>
      <Row role="radiogroup" aria-label="Circle" gap="sm" style={styles.chips}>
        {circles.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === circleId}
            onPress={() => onChange(id)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}
