import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { eventFormSchema, type EventFormValues } from '../../domain/event-form';
import { EVENT_TYPE_LABELS } from '../../domain/events';
import { SegmentedControl } from '../shared';

const TYPE_OPTIONS = eventFormSchema.shape.type.options.map((value) => ({
  value,
  label: EVENT_TYPE_LABELS[value],
}));

export function EventTypeField(): ReactElement {
  const { field } = useController<EventFormValues, 'type'>({ name: 'type' });
  return (
    <SegmentedControl label="Type" options={TYPE_OPTIONS} value={field.value} onChange={field.onChange} />
  );
}
