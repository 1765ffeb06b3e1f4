import { max, parseISO } from 'date-fns';
import { useMemo } from 'react';

import { getPeriodStart } from '../../domain/calendar/calendar-period';
import { buildConflictWeek, type ConflictWeek } from '../../domain/conflicts/conflict-week';
import { useCurrentUser } from '../data/use-current-user';
import { useLocale } from '../device/use-locale';
import { useRows } from '../data/use-rows';
import { useSelectedDate, type DateSelection } from '../calendar/use-selected-date';

interface Conflicts extends ConflictWeek, DateSelection {
  weekStart: Date;
}

/** Opens on the week of `initialDate` (`YYYY-MM-DD`), and never shows a week before today's. */
export function useConflicts(initialDate: string): Conflicts {
  const rows = useRows();
  const userId = useCurrentUser().id;
  const selection = useSelectedDate('week', parseISO(initialDate));
  const { today, selectedDate } = selection;
  const weekStartMs = getPeriodStart('week', max([selectedDate, today]), 0, useLocale()).getTime();
  const week = useMemo(
    () => buildConflictWeek(rows, userId, new Date(weekStartMs), today),
    [rows, userId, weekStartMs, today],
  );
  return { ...selection, ...week, weekStart: new Date(weekStartMs) };
}
