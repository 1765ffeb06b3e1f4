import { addDays } from 'date-fns';

import type { Event } from '../../services/api/types';
import type { RowView } from '../row-view';

/** A search widens through these ranges until it has enough results. The last covers the longest series. */
const SEARCH_DAY_COUNTS = [14, 90, 732];

/** Returns the first `count` results of `selectItems` over the events that end after `from`. */
export function searchUpcomingEvents<Item>(
  rows: RowView,
  from: Date,
  count: number,
  selectItems: (events: Event[]) => Item[],
): Item[] {
  let items: Item[] = [];
  for (const dayCount of SEARCH_DAY_COUNTS) {
    items = selectItems(
      rows.listEventsInRange(from, addDays(from, dayCount)).filter((event) => !event.cancelled),
    );
    if (items.length >= count) break;
  }
  return items.slice(0, count);
}
