import type { ReactElement } from 'react';

import { listCircles } from '../../domain/circles/people';
import { useRows } from '../../hooks/data/use-rows';
import { ChipSelect } from './chip-select';

interface CircleSelectProps {
  circleId: string;
  onChange: (circleId: string) => void;
}

/** Renders nothing for a user with one circle. */
export function CircleSelect({ circleId, onChange }: CircleSelectProps): ReactElement | null {
  const options = listCircles(useRows()).map((circle) => ({ value: circle.id, label: circle.name }));
  if (options.length < 2) return null;
  return <ChipSelect label="Circle" options={options} value={circleId} onChange={onChange} />;
}
