import type { ReactElement } from 'react';

import { listCircles } from '../../domain/circles/people';
import { useRows } from '../../hooks/data/use-rows';
import { Chip, ScrollingChipRow } from '../shared';

interface CircleSwitcherProps {
  circleId: string;
  onChange: (circleId: string) => void;
}

/** Renders nothing for a user with one circle. */
export function CircleSwitcher({ circleId, onChange }: CircleSwitcherProps): ReactElement | null {
  const circles = listCircles(useRows());
  if (circles.length < 2) return null;
  return (
    <ScrollingChipRow label="Circle">
      {circles.map(({ id, name }) => (
        <Chip key={id} role="radio" label={name} isSelected={id === circleId} onPress={() => onChange(id)} />
      ))}
    </ScrollingChipRow>
  );
}
