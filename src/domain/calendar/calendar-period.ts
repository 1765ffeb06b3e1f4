import { addMonths, addWeeks, lastDayOfMonth, startOfMonth, startOfWeek } from 'date-fns';

import type { LocaleSettings } from '../../services/device/runtime';

export type CalendarPeriod = 'month' | 'week';

type WeekSettings = Pick<LocaleSettings, 'weekStartsOn'>;

/** Returns the whole weeks that cover the period of `date`. `to` is exclusive. */
export function getVisibleRange(
  period: CalendarPeriod,
  date: Date,
  { weekStartsOn }: WeekSettings,
): { from: Date; to: Date } {
  const [firstDate, lastDate] =
    period === 'month' ? [startOfMonth(date), lastDayOfMonth(date)] : [date, date];
  return {
    from: startOfWeek(firstDate, { weekStartsOn }),
    to: addWeeks(startOfWeek(lastDate, { weekStartsOn }), 1),
  };
}

/** Returns the first day of the period that is `offset` periods after that of `date`. */
export function getPeriodStart(
  period: CalendarPeriod,
  date: Date,
  offset: number,
  { weekStartsOn }: WeekSettings,
): Date {
  return period === 'month'
    ? addMonths(startOfMonth(date), offset)
    : addWeeks(startOfWeek(date, { weekStartsOn }), offset);
}
