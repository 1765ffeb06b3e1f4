import { addMilliseconds, differenceInMilliseconds } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from '../../domain/event-form';
import { DateTimeRow, RowGroup } from '../shared';

export function EventTimeFields(): ReactElement {
  const { control, setValue } = useFormContext<EventFormValues>();
  const { field: startField } = useController({ control, name: 'start' });
  const { field: endField, fieldState: endState } = useController({ control, name: 'end' });

  function changeEnd(end: Date): void {
    setValue('end', end, { shouldDirty: true, shouldValidate: true });
  }

  /** Keeps the event's duration. */
  function changeStart(start: Date): void {
    const durationMs = differenceInMilliseconds(endField.value, startField.value);
    startField.onChange(start);
    changeEnd(addMilliseconds(start, durationMs));
  }

  return (
    <RowGroup>
      <DateTimeRow label="Starts" icon="time-outline" value={startField.value} onChange={changeStart} />
      <DateTimeRow
        label="Ends"
        icon="flag-outline"
        value={endField.value}
        onChange={changeEnd}
        error={endState.error?.message}
      />
    </RowGroup>
  );
}
