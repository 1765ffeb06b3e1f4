import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import type { EventFormValues } from '../../domain/events/event-form';
import { EVENT_TYPE_LABELS } from '../../domain/events/events';
import type { EventType } from '../../services/api/types';
import { SegmentedControl } from '../shared';

const EVENT_TYPES: EventType[] = ['practice', 'game', 'school', 'other'];
const TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_LABELS[value] }));

export function EventTypeField(): ReactElement {
  const { field } = useController<EventFormValues, 'type'>({ name: 'type' });
  return (
    <SegmentedControl label="Type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
  );
}
