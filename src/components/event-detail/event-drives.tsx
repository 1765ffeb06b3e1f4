import type { ReactNode } from 'react';

import { DIRECTIONS, type Drive } from '../../domain/drives';
import { isTimedEvent } from '../../domain/events';
import type { Event } from '../../services/api/types';
import { Banner } from '../shared';
import { DirectionSection } from './direction-section';

export function EventDrives({ event }: { event: Event; drives: Drive[] }): ReactNode {
  if (event.cancelled)
    return (
      <Banner
        tone="danger"
        icon="close-circle-outline"
        message="This event is cancelled."
        detail="Nobody needs to drive."
      />
    );
  if (!isTimedEvent(event))
    return <Banner icon="time-outline" message="Drives appear once this event has a time." />;
  return DIRECTIONS.map((direction) => (
    <DirectionSection key={direction} event={event} direction={direction} />
  ));
}
