import type { Kid } from '../../services/api/types';
import { listUniqueBy } from '../arrays';
import { isGuardian } from '../circles/people';
import { formatLongDate } from '../dates';
import type { ScheduleEntry } from '../events/schedule';
import { formatCount } from '../text';
import type { CalendarDay } from './calendar';

/** In order of importance: a crowded day hides the last ones. */
export const MARKER_KINDS = ['drive', 'duty', 'event', 'lookAhead'] as const;

export type MarkerKind = (typeof MARKER_KINDS)[number];

export interface Marker {
  kind: MarkerKind;
  /** Undefined for an entry that has no kid. */
  kidColor?: string;
}

/** Whose calendar it is, and the kid by whom it is filtered. */
export interface CalendarViewer {
  userId: string;
  profileId?: string;
}

const COUNT_NOUNS: Record<MarkerKind, [singular: string, plural: string]> = {
  drive: ['event you drive for', 'events you drive for'],
  duty: ['duty', 'duties'],
  event: ['event', 'events'],
  lookAhead: ['look-ahead event', 'look-ahead events'],
};

function getEntryKind({ myDrives, isMine }: ScheduleEntry): MarkerKind {
  if (myDrives.length > 0) return 'drive';
  return isMine ? 'event' : 'lookAhead';
}

function listMarkedItems({ entries, duties }: CalendarDay): { kind: MarkerKind; kids: Kid[] }[] {
  return [
    ...entries
      .filter(({ event }) => !event.cancelled)
      .map((entry) => ({ kind: getEntryKind(entry), kids: entry.kids })),
    ...duties.map(({ kids }) => ({ kind: 'duty' as const, kids })),
  ];
}

/** Returns the kids whose colors stand for an entry: the filtered kid, the user's own, or else the first. */
export function listFeaturedKids(kids: Kid[], { userId, profileId }: CalendarViewer): Kid[] {
  const featuredKids = kids.filter((kid) =>
    profileId ? kid.profileId === profileId : isGuardian(kid, userId),
  );
  return featuredKids.length > 0 ? featuredKids : kids.slice(0, 1);
}

/** Returns a day's distinct markers, the most important first. A cancelled event has none. */
export function listDayMarkers(day: CalendarDay, viewer: CalendarViewer): Marker[] {
  const markers = listMarkedItems(day)
    .flatMap(({ kind, kids }): Marker[] => {
      const [firstKid, ...siblings] = listFeaturedKids(kids, viewer);
      return [
        { kind, kidColor: firstKid?.color },
        ...siblings.map((kid): Marker => ({ kind: 'event', kidColor: kid.color })),
      ];
    })
    .sort((first, second) => MARKER_KINDS.indexOf(first.kind) - MARKER_KINDS.indexOf(second.kind));
  return listUniqueBy(markers, getMarkerKey);
}

export function getMarkerKey({ kind, kidColor }: Marker): string {
  return `${kind}/${kidColor}`;
}

/** States a day's markers for screen readers: "Tuesday, March 9, 1 duty, 2 events, double booked". */
export function formatDayLabel(day: CalendarDay): string {
  const items = listMarkedItems(day);
  const counts = MARKER_KINDS.flatMap((kind) => {
    const count = items.filter((item) => item.kind === kind).length;
    return count > 0 ? formatCount(count, ...COUNT_NOUNS[kind]) : [];
  });
  return [formatLongDate(day.date), ...counts, ...(day.conflicts.length > 0 ? ['double booked'] : [])].join(
    ', ',
  );
}
