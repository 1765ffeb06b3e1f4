import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import type { Event, Series } from '../../services/api/types';
import { isGuardianOfAny } from '../circles/people';
import type { RowView } from '../row-view';

const WARNING_DAY_COUNT = 14;
/** A shorter series is a camp or a course, whose end the user has in mind. */
const MIN_SERIES_DAY_COUNT = 28;

function isEndingSoon({ rule }: Series, now: Date): boolean {
  const remainingDayCount = differenceInCalendarDays(parseISO(rule.until), now);
  return remainingDayCount >= 0 && remainingDayCount <= WARNING_DAY_COUNT;
}

/** Measures the series by its events, because an edit to all future events moves its `startDate`. */
function findLastEventOfLongSeries(rows: RowView, series: Series): Event | undefined {
  const events = rows
    .listRowsBy('events', 'seriesId', series.id)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start));
  const [firstEvent] = events;
  const lastEvent = events.at(-1);
  if (!firstEvent || !lastEvent) return undefined;
  return differenceInCalendarDays(lastEvent.start, firstEvent.start) >= MIN_SERIES_DAY_COUNT
    ? lastEvent
    : undefined;
}

function hasSuccessor(rows: RowView, { circleId, title, end }: Event): boolean {
  return rows
    .listEventsInRange(new Date(end), addDays(end, MIN_SERIES_DAY_COUNT))
    .some((event) => event.circleId === circleId && event.title === title);
}

/** Returns the last event of each series of the user's kids that ends soon with nothing to follow it. */
export function listEndingSeriesEvents(rows: RowView, userId: string, now: Date): Event[] {
  return rows
    .listRows('series')
    .filter((series) => isEndingSoon(series, now))
    .flatMap((series) => findLastEventOfLongSeries(rows, series) ?? [])
    .filter((event) => isGuardianOfAny(rows, event.kidIds, userId) && !hasSuccessor(rows, event));
}
