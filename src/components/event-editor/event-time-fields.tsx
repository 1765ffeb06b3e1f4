import { addDays, addMilliseconds, differenceInMilliseconds, isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import type { EventFormValues } from '../../domain/events/event-form';
import { isTimedEvent } from '../../domain/events/events';
import { listFeedOwnedFields } from '../../domain/events/feed-event-fields';
import { moveRuleStart } from '../../domain/events/recurrence';
import type { Event } from '../../services/api/types';
import { Chip, Column, DateTimeRow, Row, RowGroup, SwitchRow } from '../shared';
import { TimeZoneNote } from './time-zone-note';

export function EventTimeFields({ event }: { event: Event | undefined }): ReactElement {
  const { control, setValue } = useFormContext<EventFormValues>();
  const { field: hasTimeField } = useController({ control, name: 'hasTime' });
  const { field: startField } = useController({ control, name: 'start' });
  const { field: endField, fieldState: endState } = useController({ control, name: 'end' });
  const { field: ruleField } = useController({ control, name: 'recurrenceRule' });
  const canEditStart = hasTimeField.value && !listFeedOwnedFields(event).includes('start');
  const mayBeOvernight = endField.value <= startField.value && isSameDay(endField.value, startField.value);

  function changeEnd(end: Date): void {
    setValue('end', end, { shouldDirty: true, shouldValidate: true });
  }

  /** Keeps the event's duration. The rule of a series that is not saved yet follows the start too. */
  function changeStart(start: Date): void {
    const durationMs = differenceInMilliseconds(endField.value, startField.value);
    const rule = ruleField.value;
    if (rule && !event?.seriesId) ruleField.onChange(moveRuleStart(rule, startField.value, start));
    startField.onChange(start);
    changeEnd(durationMs > 0 ? addMilliseconds(start, durationMs) : endField.value);
  }

  return (
    <>
      <RowGroup>
        {event && !isTimedEvent(event) && (
          <SwitchRow
            title="Set a time"
            subtitle={event.feedId ? 'It holds until the feed gives one.' : 'Drives need a time.'}
            icon="alarm-outline"
            value={hasTimeField.value}
            onChange={hasTimeField.onChange}
          />
        )}
        {canEditStart && (
          <DateTimeRow label="Starts" icon="time-outline" value={startField.value} onChange={changeStart} />
        )}
        {hasTimeField.value && (
          <Column gap="xs">
            <DateTimeRow
              label="Ends"
              icon="flag-outline"
              value={endField.value}
              onChange={changeEnd}
              error={endState.error?.message}
            />
            {mayBeOvernight && (
              <Row>
                <Chip
                  role="button"
                  icon="moon-outline"
                  label="It ends the next day"
                  onPress={() => changeEnd(addDays(endField.value, 1))}
                />
              </Row>
            )}
          </Column>
        )}
      </RowGroup>
      <TimeZoneNote event={event} />
    </>
  );
}
