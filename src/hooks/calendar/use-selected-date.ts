import { isSameDay } from 'date-fns';
import { useState } from 'react';

import { getPeriodStart, type CalendarPeriod } from '../../domain/calendar/calendar-period';
import { useLocale } from '../device/use-locale';
import { useToday } from '../device/use-today';

export interface DateSelection {
  today: Date;
  selectedDate: Date;
  /** Takes a local midnight. */
  selectDate: (date: Date) => void;
  selectToday: () => void;
  /** Moves by `offset` periods, to today if that period has it, or else to its first day. */
  shiftPeriod: (offset: number) => void;
}

/** Until a date is picked, the selection is today and follows it across midnight. */
export function useSelectedDate(period: CalendarPeriod, initialDate?: Date): DateSelection {
  const today = useToday();
  const locale = useLocale();
  const [pickedDate, setPickedDate] = useState(initialDate);
  const selectedDate = pickedDate ?? today;

  function shiftPeriod(offset: number): void {
    const periodStart = getPeriodStart(period, selectedDate, offset, locale);
    setPickedDate(isSameDay(periodStart, getPeriodStart(period, today, 0, locale)) ? undefined : periodStart);
  }

  return {
    today,
    selectedDate,
    selectDate: setPickedDate,
    selectToday: () => setPickedDate(undefined),
    shiftPeriod,
  };
}
