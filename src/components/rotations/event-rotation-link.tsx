import type { ReactElement } from 'react';

import { getRotationSource } from '../../domain/rotations/rotations';
import type { Event } from '../../services/api/types';
import { RowGroup } from '../shared';
import { RotationLink } from './rotation-link';

export function EventRotationLink({ event }: { event: Event }): ReactElement | null {
  const source = getRotationSource(event);
  if (!source) return null;
  return (
    <RowGroup>
      <RotationLink circleId={event.circleId} source={source} from={event.start} />
    </RowGroup>
  );
}
