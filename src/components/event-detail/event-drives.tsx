import type { ReactNode } from 'react';

import { DIRECTIONS } from '../../domain/drives/drives';
import type { Event } from '../../services/api/types';
import { DirectionSection } from './direction-section';

export function EventDrives({ event }: { event: Event }): ReactNode {
  return DIRECTIONS.map((direction) => (
    <DirectionSection key={direction} event={event} direction={direction} />
  ));
}
