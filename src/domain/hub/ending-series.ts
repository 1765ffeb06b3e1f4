import { addDays, differenceInCalendarDays, parseISO } from 'date-fns';

import type { Event, Series } from '../../services/api/types';
import { isGuardianOfAny } from '../circles/people';
import type { RowView } from '../row-view';

const WARNING_DAY_COUNT = 14;
/** A shorter series is a camp or a course, whose end the user has in mind. */
const MIN_SERIES_DAY_COUNT = 28;

function isEndingSoon({ startDate, rule }: Series, now: Date): boolean {
  const untilDate = parseISO(rule.until);
  const remainingDayCount = differenceInCalendarDays(untilDate, now);
  const isLong = differenceInCalendarDays(untilDate, parseISO(startDate)) >= MIN_SERIES_DAY_COUNT;
  return isLong && remainingDayCount >= 0 && remainingDayCount <= WARNING_DAY_COUNT;
}

function findLastEvent(rows: RowView, series: Series): Event | undefined {
  return rows
    .listRowsBy('events', 'seriesId', series.id)
    .sort((first, second) => Date.parse(first.start) - Date.parse(second.start))
    .at(-1);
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
    .flatMap((series) => findLastEvent(rows, series) ?? [])
    .filter((event) => isGuardianOfAny(rows, event.kidIds, userId) && !hasSuccessor(rows, event));
}
