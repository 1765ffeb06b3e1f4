import { differenceInCalendarDays, format } from 'date-fns';

import { formatKidNames } from '../names';
import type { Conflict } from './conflicts';

/** "Maya is", "Maya and Leo are" or "You’re". */
function formatSubject({ kids }: Conflict): string {
  if (kids.length === 0) return 'You’re';
  return `${formatKidNames(kids)} ${kids.length === 1 ? 'is' : 'are'}`;
}

export function formatConflictTitle(conflict: Conflict): string {
  if (conflict.kids.length > 0) return `${formatSubject(conflict)} in two places`;
  return conflict.sides[0].drive ? 'You have two drives' : 'You drive for both';
}

/** "Maya is double booked". */
export function formatDoubleBooking(conflict: Conflict): string {
  return `${formatSubject(conflict)} double booked`;
}

/** "today", "tomorrow" or "Thursday", for a conflict that is less than a week ahead. */
export function formatConflictDay({ overlap }: Conflict, now: Date): string {
  const dayCount = differenceInCalendarDays(overlap.startMs, now);
  if (dayCount <= 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : format(overlap.startMs, 'EEEE');
}
