import { isSameDay } from 'date-fns';

import type { CalendarDay, CalendarDuty } from './calendar';
import type { CalendarPeriod } from './calendar-period';
import type { ScheduleEntry } from '../events/schedule';

/** A row of the list under the calendar's grid. */
export type AgendaItem = { id: string; day: CalendarDay } & (
  | { kind: 'heading' }
  | { kind: 'empty' }
  | { kind: 'entry'; entry: ScheduleEntry }
  | { kind: 'duty'; duty: CalendarDuty }
);

function hasEntryOrDuty({ entries, duties }: CalendarDay): boolean {
  return entries.length > 0 || duties.length > 0;
}

function listDayItems(day: CalendarDay): AgendaItem[] {
  const dayId = day.date.toISOString();
  const heading: AgendaItem = { kind: 'heading', id: dayId, day };
  if (!hasEntryOrDuty(day)) return [heading, { kind: 'empty', id: `${dayId}/empty`, day }];
  return [
    heading,
    ...day.entries.map((entry): AgendaItem => ({
      kind: 'entry',
      id: `${dayId}/${entry.event.id}`,
      day,
      entry,
    })),
    ...day.duties.map((duty): AgendaItem => ({ kind: 'duty', id: duty.slot.id, day, duty })),
  ];
}

/** Lists the selected day. The week view goes on to the week's later days that have an entry or a duty. */
export function listAgendaItems(
  days: CalendarDay[],
  selectedDate: Date,
  period: CalendarPeriod,
): AgendaItem[] {
  return days
    .filter(
      (day) =>
        isSameDay(day.date, selectedDate) ||
        (period === 'week' && day.date > selectedDate && hasEntryOrDuty(day)),
    )
    .flatMap(listDayItems);
}
