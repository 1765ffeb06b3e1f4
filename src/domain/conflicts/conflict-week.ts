import { addDays, addWeeks, max } from 'date-fns';

import { listSevenDates } from '../dates';
import { listEntriesNearRange } from '../events/schedule';
import { hasOverlap, toTimeInterval } from '../intervals';
import type { RowView } from '../row-view';
import { listConflicts, type Conflict } from './conflicts';

/** How far past the visible week to look for further conflicts. */
const LATER_WEEK_COUNT = 4;

export interface ConflictWeek {
  days: { date: Date; isDoubleBooked: boolean }[];
  conflicts: Conflict[];
  laterConflicts: Conflict[];
}

/** Leaves out the conflicts that ended before `today`. */
export function buildConflictWeek(rows: RowView, userId: string, weekStart: Date, today: Date): ConflictWeek {
  const weekEnd = addWeeks(weekStart, 1);
  const from = max([weekStart, today]);
  const to = addWeeks(weekEnd, LATER_WEEK_COUNT);
  const allConflicts = listConflicts(listEntriesNearRange(rows, from, to, userId), from, to);
  const conflicts = allConflicts.filter(({ overlap }) => overlap.startMs < weekEnd.getTime());
  const days = listSevenDates(weekStart).map((date) => {
    const interval = toTimeInterval(date, addDays(date, 1));
    return { date, isDoubleBooked: conflicts.some(({ overlap }) => hasOverlap(overlap, interval)) };
  });
  return { days, conflicts, laterConflicts: allConflicts.slice(conflicts.length) };
}
