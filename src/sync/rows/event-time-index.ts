import { millisecondsInDay } from 'date-fns/constants';
import type { Event } from '../../services/api/types';
import type { IndexDefinition, RowTable } from './row-table';

// An event is filed under its start, in the narrowest bucket width that is at least its duration.
// It therefore ends in its own bucket or in the next one.
const BUCKET_WIDTHS_DAYS = [1, 32, 1024, Infinity];

const TIME_INDEX: IndexDefinition<'events'> = {
  name: 'timeRange',
  getKey(event) {
    const startDay = Date.parse(event.start) / millisecondsInDay;
    const durationDays = Date.parse(event.end) / millisecondsInDay - startDay;
    const widthDays = BUCKET_WIDTHS_DAYS.find((width) => width >= durationDays) ?? Infinity;
    return formatBucketKey(widthDays, Math.floor(startDay / widthDays));
  },
};

function formatBucketKey(widthDays: number, bucket: number): string {
  return `${widthDays}:${bucket}`;
}

/** Returns every event that overlaps the range, and some that are only near it. */
export function listEventsNearRange(table: RowTable<'events'>, from: Date, to: Date): Event[] {
  const fromDay = from.getTime() / millisecondsInDay;
  const toDay = to.getTime() / millisecondsInDay;
  // An open-ended range has more buckets than the table has rows.
  if (toDay - fromDay > table.rowCount) return table.listRows();

  const keys: string[] = [];
  for (const widthDays of BUCKET_WIDTHS_DAYS) {
    for (let bucket = Math.floor(fromDay / widthDays) - 1; bucket <= toDay / widthDays; bucket += 1) {
      keys.push(formatBucketKey(widthDays, bucket));
    }
  }
  return keys.flatMap((key) => table.listRowsByIndex(TIME_INDEX, key));
}

/** Returns the events that overlap the range, ordered by start and then id. */
export function selectEventsInRange(events: Event[], from: Date, to: Date): Event[] {
  // Instants are parsed because their text does not sort when only some have fractional seconds.
  return events
    .map((event) => ({ event, startMs: Date.parse(event.start) }))
    .filter(({ event, startMs }) => startMs < to.getTime() && Date.parse(event.end) > from.getTime())
    .sort((first, second) => first.startMs - second.startMs || (first.event.id < second.event.id ? -1 : 1))
    .map(({ event }) => event);
}
