import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';

import { formatIsoDate } from '../../domain/dates';
import type { SlotListField } from '../../hooks/signups/use-slot-list-field';
import { DateTimeRow, RowGroup } from '../shared';

/** Moves the slots of a one-day sheet together. It renders nothing unless several slots share one date. */
export function SharedDateRow({
  slotList: { slots, moveAllSlots },
}: {
  slotList: SlotListField;
}): ReactElement | null {
  const [firstSlot, ...otherSlots] = slots;
  if (!firstSlot || otherSlots.length === 0 || otherSlots.some(({ date }) => date !== firstSlot.date))
    return null;
  return (
    <RowGroup>
      <DateTimeRow
        label="All slots"
        icon="calendar-outline"
        modes={['date']}
        value={parseISO(firstSlot.date)}
        onChange={(date) => moveAllSlots(formatIsoDate(date))}
      />
    </RowGroup>
  );
}
