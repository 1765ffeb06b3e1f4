import { addDays, eachDayOfInterval, subDays } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

import type { Event, Kid, SignupSlot } from '../../services/api/types';
import {
  hasOverlap,
  listConflicts,
  toTimeInterval,
  type Conflict,
  type TimeInterval,
} from '../conflicts/conflicts';
import { getEventDate, isTimedEvent } from '../events/events';
import { listKidsByIds } from '../circles/people';
import { formatIsoDate } from '../events/recurrence';
import type { RowView } from '../row-view';
import { listEntriesNearRange, type ScheduleEntry } from '../events/schedule';
import { listUniqueBy } from '../unique';
import { compareByName } from '../text';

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

/** An untimed event takes whole local days, so it stays on its dates in every time zone. */
function getLocalInterval(event: Event): TimeInterval {
  const interval = { startMs: Date.parse(event.start), endMs: Date.parse(event.end) };
  if (isTimedEvent(event)) return interval;
  // Rounding absorbs a daylight-saving change.
  const dayCount = Math.max(1, Math.round((interval.endMs - interval.startMs) / millisecondsInDay));
  const firstDate = getEventDate(event);
  return toTimeInterval(firstDate, addDays(firstDate, dayCount));
}

function listDuties(rows: RowView, date: Date, userId: string): CalendarDuty[] {
  const isClaimedByUser = (slot: SignupSlot): boolean =>
    rows.listRowsBy('claims', 'slotId', slot.id).some((claim) => claim.claimantUserId === userId);
  return rows
    .listRowsBy('signupSlots', 'date', formatIsoDate(date))
    .filter((slot) => !slot.cancelled && isClaimedByUser(slot))
    .sort((first, second) => first.position - second.position)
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
  const entryIntervals = entries
    .filter(matchesFilter)
    .map((entry) => ({ entry, ...getLocalInterval(entry.event) }));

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
  const getRank = (kid: Kid): number => (kid.guardianUserIds.includes(userId) ? 0 : 1);
  const kids = rows
    .listRows('kids')
    .sort((first, second) => getRank(first) - getRank(second) || compareByName(first, second));
  return listUniqueBy(kids, (kid) => kid.profileId);
}
