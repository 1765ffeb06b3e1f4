import { addDays, eachDayOfInterval, subDays } from 'date-fns';

import type { Kid, SignupSlot } from '../../services/api/types';
import { listUniqueBy } from '../arrays';
import { isGuardian, listKidsByIds } from '../circles/people';
import { listConflicts, type Conflict } from '../conflicts/conflicts';
import { formatIsoDate } from '../dates';
import { getLocalTimes } from '../events/events';
import { listEntriesNearRange, type ScheduleEntry } from '../events/schedule';
import { hasOverlap, toTimeInterval } from '../intervals';
import { compareByName, compareByPosition } from '../ordering';
import type { RowView } from '../row-view';
import { isMyDuty } from '../signups/duties';

/** A signup slot that the user has claimed, with the kids of its game. */
export interface CalendarDuty {
  slot: SignupSlot;
  kids: Kid[];
}

export interface CalendarDay {
  date: Date;
  /** An event that spans several days is an entry of each. */
  entries: ScheduleEntry[];
  duties: CalendarDuty[];
  conflicts: Conflict[];
}

interface CalendarQuery {
  userId: string;
  /** Local midnights. `to` is exclusive. */
  from: Date;
  to: Date;
  /** Conflicts that ended before this date are left out. */
  today: Date;
  /** Keeps only what involves this kid, in any circle. */
  profileId?: string;
}

function listDuties(rows: RowView, date: Date, userId: string): CalendarDuty[] {
  return rows
    .listRowsBy('signupSlots', 'date', formatIsoDate(date))
    .filter((slot) => isMyDuty(rows, slot, userId))
    .sort(compareByPosition)
    .map((slot) => ({ slot, kids: listKidsByIds(rows, rows.getRow('events', slot.eventId)?.kidIds ?? []) }));
}

export function listCalendarDays(
  rows: RowView,
  { userId, from, to, today, profileId }: CalendarQuery,
): CalendarDay[] {
  const matchesFilter = ({ kids }: { kids: Kid[] }): boolean =>
    !profileId || kids.some((kid) => kid.profileId === profileId);
  const entries = listEntriesNearRange(rows, from, to, userId);
  const conflicts = listConflicts(entries, today, to).filter((conflict) =>
    conflict.kids.length > 0
      ? matchesFilter(conflict)
      : conflict.sides.some(({ entry }) => matchesFilter(entry)),
  );
  const entryIntervals = entries.filter(matchesFilter).map((entry) => {
    const { start, end } = getLocalTimes(entry.event);
    return { entry, ...toTimeInterval(start, end) };
  });

  return eachDayOfInterval({ start: from, end: subDays(to, 1) }).map((date) => {
    const day = toTimeInterval(date, addDays(date, 1));
    return {
      date,
      entries: entryIntervals.filter((interval) => hasOverlap(interval, day)).map(({ entry }) => entry),
      duties: listDuties(rows, date, userId).filter(matchesFilter),
      conflicts: conflicts.filter(({ overlap }) => hasOverlap(overlap, day)),
    };
  });
}

/** Returns each kid of the user's circles once: the user's own first, then by name. */
export function listFilterKids(rows: RowView, userId: string): Kid[] {
  const getRank = (kid: Kid): number => (isGuardian(kid, userId) ? 0 : 1);
  const kids = rows
    .listRows('kids')
    .sort((first, second) => getRank(first) - getRank(second) || compareByName(first, second));
  return listUniqueBy(kids, (kid) => kid.profileId);
}
