import { addDays, addHours, addWeeks, nextSaturday, setHours, startOfDay } from 'date-fns';

import type { ScheduleFeed } from '../../../src/services/api/types';
import type { HandlerContext } from '../operations';
import { applyReducer } from '../reducers';
import { requireRow } from '../scopes';

const HOME_FIELD = { locationText: 'Juniper Park, Field 1', lat: 42.03, lng: -87.75 };
const AWAY_FIELD = { locationText: 'Riverside Sports Complex', lat: 41.9, lng: -87.79 };

/** One game each Saturday. A null `hour` is a game whose time is not known. */
export const SAMPLE_GAMES = [
  { title: 'Otters vs Foxes', venue: HOME_FIELD, hour: 9, cancelled: false },
  { title: 'Otters at Hawks', venue: AWAY_FIELD, hour: 11, cancelled: false },
  { title: 'Otters vs Comets', venue: HOME_FIELD, hour: 9, cancelled: false },
  { title: 'Otters at Badgers', venue: AWAY_FIELD, hour: 13, cancelled: true },
  { title: 'Otters vs Rockets', venue: HOME_FIELD, hour: 10, cancelled: false },
  { title: 'Otters playoff game', venue: AWAY_FIELD, hour: null, cancelled: false },
];

/** Creates the games as events of `feed`, from the coming Saturday on. */
export function importSampleSeason(context: HandlerContext, feed: ScheduleFeed): void {
  const { rows, now, generateId } = context;
  const { circleId, kidIds } = feed;
  const { timeZone } = requireRow(rows, 'circles', circleId);

  SAMPLE_GAMES.forEach(({ title, venue, hour, cancelled }, weekIndex) => {
    const id = generateId();
    const isTimeTbd = hour === null;
    const start = setHours(addWeeks(nextSaturday(startOfDay(now)), weekIndex), hour ?? 0);
    const end = isTimeTbd ? addDays(start, 1) : addHours(start, 1);
    const times = { start: start.toISOString(), end: end.toISOString(), timeZone };
    applyReducer(context, 'createEvent', {
      circleId,
      input: { id, title, kidIds, type: 'game', sport: 'Soccer', setting: 'outdoor', ...venue, ...times },
    });
    rows.updateRow('events', id, { feedId: feed.id, externalUid: `game-${weekIndex}`, isTimeTbd, cancelled });
  });
}
